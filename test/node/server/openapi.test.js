import Ajv from 'ajv/dist/2020.js';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { ok } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

const COPY = new URL('../../../docs/openapi.json', import.meta.url);

describe('the OpenAPI document', () => {
  const stack = useStack();
  const document = () => ok(stack.api('GET', '/openapi.json'));

  test('is what docs/openapi.json holds; UPDATE_OPENAPI=1 rewrites that', async () => {
    if (process.env.UPDATE_OPENAPI) writeFileSync(COPY, `${JSON.stringify(await document(), null, 2)}\n`);
    assert.deepEqual(JSON.parse(readFileSync(COPY, 'utf8')), await document());
  });

  test('has every route but pages, files and itself, with its replies and who may call it', async () => {
    const { paths } = await document();
    const routes = stack.server.routeTable.filter(
      ({ method, url }) =>
        method !== 'HEAD' && !/^\/(card-form|pages|r\/|delete-account|desk|\.well-known|openapi)/.test(url),
    );
    for (const { method, url, isPublic } of routes) {
      const { responses, security } = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      assert.ok(responses.default && Object.keys(responses).length > 1, url);
      assert.equal(security.length === 0, isPublic, url);
    }
  });

  test('describes real replies, refusals included', async () => {
    const { rider, ride } = await stack.booked();
    const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(await document(), 'api');
    const fits = (name, value) =>
      assert.ok(ajv.validate(`api#/components/schemas/${name}`, value), ajv.errorsText());
    fits('Reservation', await rider.ride(ride));
    fits('Problem', (await rider.cancel(ride)).body);
    assert.ok(!ajv.validate('api#/components/schemas/Reservation', { ...ride, extra: 1 }));
  });

  test('a reply holds only declared fields, whatever is stored', async () => {
    const { rider, ride } = await stack.booked();
    await sql`alter table users add secret text default 'hidden'`.execute(stack.db);
    await sql`update rides set record = jsonb_set(record::jsonb, '{pickup,secret}', '"hidden"')::json`.execute(
      stack.db,
    );
    const again = await stack.signIn(rider.email);
    const replies = [
      again.user,
      await ok(rider.api('GET', '/me')),
      await ok(rider.api('PATCH', '/me', {})),
      await rider.ride(ride),
    ];
    assert.doesNotMatch(JSON.stringify(replies), /hidden|switchedOff/);
  });
});
