import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { generate } from 'selfsigned';
import { Agent, request } from 'undici';
import { withStandIns } from '../../../bin/sandboxed.js';
import { buildApp } from '../../../server/app.js';
import { networkOf, QUOTAS } from '../../../server/platform/limits.js';
import { readSettings } from '../../../server/platform/settings/read.js';
import { call } from '../../support/clients.js';
import { startStack } from '../../support/stack.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://api@db.example.com/rides?sslmode=verify-full',
  MARKETS_FILE: 'markets.yaml',
  AUTH_SECRET: 'x'.repeat(32),
  TRUSTED_PROXY: '10.0.0.0/8, ::1',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'rides@example.com',
  OPENCAGE_KEY: 'key',
  GOOGLE_ROUTES_KEY: 'key',
  BRAINTREE_ENVIRONMENT: 'production',
  BRAINTREE_MERCHANT_ID: 'id',
  BRAINTREE_PUBLIC_KEY: 'key',
  BRAINTREE_PRIVATE_KEY: 'key',
  DISPATCH_URL: 'https://dispatch.example.com/rides',
  DISPATCH_SECRET: `whsec_${'A'.repeat(32)}`,
};

describe('settings', () => {
  test('a complete production set-up points at the real services', () => {
    const { opencage, routes, braintree } = readSettings(PRODUCTION);
    assert.deepEqual(
      [opencage.url, routes.url, braintree.live],
      ['https://api.opencagedata.com', 'https://routes.googleapis.com', true],
    );
  });

  test('production names each setting that is missing', () => {
    for (const name of Object.keys(PRODUCTION).slice(1)) {
      assert.throws(() => readSettings({ ...PRODUCTION, [name]: ' ' }), new RegExp(name));
    }
  });

  test('production names each stand-in, plain connection and weak secret', () => {
    for (const [name, value] of Object.entries({
      BRAINTREE_URL: 'http://127.0.0.1:3001',
      SANDBOX_URL: 'http://127.0.0.1:3001',
      BRAINTREE_SCRIPT_URL: 'http://127.0.0.1:3001/web/js',
      OPENCAGE_URL: 'HTTP://geocoder.example.com',
      GOOGLE_ROUTES_URL: 'http://127.0.0.1:3001',
      DISPATCH_URL: 'http://dispatch.example.com',
      SMTP_URL: 'smtp://127.0.0.1:2525',
      DATABASE_URL: 'postgres://api@db.example.com/rides',
      AUTH_SECRET: 'short',
      DISPATCH_SECRET: 'whsec_c2hvcnQ=',
      TRUSTED_PROXY: 'true',
      PORT: 'eighty',
    })) {
      assert.throws(() => readSettings({ ...PRODUCTION, [name]: value }), new RegExp(name));
    }
  });

  test('live Braintree keys are refused outside production', () => {
    assert.throws(
      () => readSettings({ ...PRODUCTION, NODE_ENV: 'development' }),
      /BRAINTREE_ENVIRONMENT=production needs NODE_ENV/,
    );
  });

  test("a service's own key switches that service alone", () => {
    const standIns = {
      opencage: { OPENCAGE_URL: 'local', OPENCAGE_KEY: 'fake' },
      mail: { SMTP_URL: 'local' },
    };
    assert.deepEqual(withStandIns({ OPENCAGE_KEY: 'real', SMTP_URL: '' }, standIns), {
      OPENCAGE_KEY: 'real',
      SMTP_URL: 'local',
    });
  });
});

describe('serving in production', () => {
  let stack;
  const apps = [];
  before(async () => (stack = await startStack()));
  after(async () => {
    await Promise.all(apps.map((app) => app.close()));
    await stack.close();
  });

  async function serve(changes) {
    const settings = { ...stack.context.settings, production: true, ...changes };
    const { app } = await buildApp({ ...stack.context, settings });
    apps.push(app);
    return app.listen({ host: '127.0.0.1', port: 0 });
  }
  const guess = (url, from) =>
    call(`${url}/auth/token`, 'POST', {
      body: { email: 'rider@example.com', code: '123456' },
      headers: { 'x-forwarded-proto': 'https', 'x-forwarded-for': from },
    });

  test('it serves TLS itself', async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'tls-'));
    t.after(() => rmSync(folder, { recursive: true }));
    const loopback = { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] };
    const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [loopback],
    });
    const [certFile, keyFile] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
    writeFileSync(certFile, pems.cert);
    writeFileSync(keyFile, pems.private);
    const dispatcher = new Agent({ connect: { ca: pems.cert } });
    const { statusCode, headers, body } = await request(
      `${await serve({ tls: { certFile, keyFile } })}/card-form`,
      { dispatcher },
    );
    assert.match(await body.text(), /hosted-fields\.min\.js/);
    assert.deepEqual([statusCode, headers['strict-transport-security']], [200, 'max-age=31536000']);
    await dispatcher.close();
  });

  test('forwarded headers from anyone but the declared proxy count for nothing', async () => {
    const url = await serve({ trustedProxies: ['127.0.0.2'] });
    assert.equal((await guess(url, '203.0.113.1')).body.code, 'HTTPS_REQUIRED');
    assert.equal((await call(`${url}/health`, 'GET')).status, 200);
  });

  test('behind the proxy, limits follow the address that the proxy added', async () => {
    const url = await serve({ trustedProxies: ['127.0.0.1'] });
    for (let sent = 0; sent < QUOTAS.guessesPerAddress.most; sent += 50)
      await Promise.all(
        Array.from({ length: 50 }, (_, each) => guess(url, `198.51.100.${each}, 203.0.113.1`)),
      );
    assert.equal((await guess(url, '203.0.113.1')).status, 429);
    assert.equal((await guess(url, '203.0.113.2')).status, 422);
  });

  test('an IPv6 subscriber is one address', () => {
    assert.equal(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:2:ffff::9'));
    assert.notEqual(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:3::1'));
    assert.equal(networkOf('::ffff:203.0.113.1'), '203.0.113.1');
  });
});
