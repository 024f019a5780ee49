import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { PACES } from '../../../server/platform/limits.js';
import { ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { JFK, PLAZA } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /card-form',
  'GET /card-form/verify',
  'GET /delete-account',
  'GET /delete-account/*',
  'GET /desk/sign-in',
  'GET /health',
  'GET /markets',
  'GET /openapi.json',
  'GET /pages/card.css',
  'GET /pages/cards/form.js',
  'GET /pages/cards/page.js',
  'GET /pages/cards/verify.js',
  'GET /pages/desk.css',
  'GET /pages/follow.js',
  'GET /pages/jost.woff2',
  'GET /pages/page.css',
  'GET /pages/shared.css',
  'GET /r/:token',
  'GET /r/:token/live',
  'POST /auth/code',
  'POST /auth/passkey',
  'POST /auth/passkey/options',
  'POST /auth/token',
  'POST /delete-account/*',
  'POST /delete-account/code',
  'POST /delete-account/confirm',
  'POST /delete-account/review',
  'POST /desk/sign-in',
  'POST /dispatch/events',
  'POST /dispatch/rides',
  'POST /flights/alerts/:id',
];
const nameOf = ({ method, url }) => `${method} ${url}`;

describe('every route', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF[0] } });
  const routes = () => stack.server.routeTable.filter(({ method, isDesk }) => method !== 'HEAD' && !isDesk);

  /** A rider with one of everything, and a body that every route would accept from them. */
  async function furnished() {
    const rider = await stack.signUp();
    const place = await ok(rider.api('POST', '/me/places', { ...PLAZA, label: 'Home' }));
    const guest = { passengerName: 'Grace Hopper', passengerPhone: '+12125550199' };
    const ride = await rider.book({}, guest);
    const { guests } = await ok(rider.api('GET', '/me/guests'));
    await stack.drive(ride, { status: 'ASSIGNED', position: { ...JFK, heading: 0, etaMinutes: 5 } });
    const quote = await rider.quote();
    const body = {
      ...PLAZA,
      label: 'Work',
      email: rider.email,
      code: '123456',
      firstName: 'Ada',
      phoneE164: '+12125550123',
      nonce: 'fake-valid-nonce',
      pickup: PLAZA,
      dropoff: JFK,
      pickupAt: null,
      quoteId: quote.id,
      paymentMethodId: rider.card.id,
      version: 2,
      passengers: 1,
      bags: 0,
      note: '',
      expectedFee: 99_999,
      expectedFees: {},
      ...guest,
      flightNumber: null,
      id: crypto.randomUUID(),
      text: 'Hello',
      kind: 'CHARGE',
      token: 'a-token',
      platform: 'ios',
      language: 'en',
      phoneLocale: 'en-US',
      near: PLAZA,
      credential: { id: 'abc', response: { clientDataJSON: 'e30' } },
      pass: 'a.1.b',
    };
    return { rider, ride, quote, body, ids: [ride.id, quote.id, place.id, rider.card.id, guests[0].id] };
  }
  const send = (rider, { method, url }, id, body, query = '') =>
    rider.api(method, url.replace(':id', id) + query, method === 'GET' ? undefined : body);

  test('needs a token, but for the listed ones', async () => {
    assert.deepEqual(
      routes()
        .filter(({ isPublic }) => isPublic)
        .map(nameOf)
        .sort(),
      PUBLIC,
    );
    const { ride } = await furnished();
    for (const { method, url } of stack.server.routeTable.filter(
      ({ isPublic, isDesk }) => !isPublic && !isDesk,
    )) {
      for (const token of [undefined, 'made-up']) {
        assert.equal(
          (await stack.api(method, url.replace(':id', ride.id), { token })).status,
          401,
          `${method} ${url}`,
        );
      }
    }
  });

  const deskRoutes = () => stack.server.routeTable.filter(({ isDesk }) => isDesk);

  test("of the desk opens to nobody but staff: not to a rider's token, even one with a staff address", async () => {
    const { ride } = await furnished();
    const { token } = await stack.signIn(STAFF[0]);
    assert.ok(deskRoutes().length >= 15);
    assert.deepEqual(
      stack.server.routeTable.filter(
        ({ url, isDesk, isPublic }) => url.startsWith('/desk') && !isDesk && !isPublic,
      ),
      [],
    );
    for (const { method, url } of deskRoutes()) {
      for (const headers of [{}, { authorization: `Bearer ${token}`, cookie: `desk=${token}` }]) {
        const reply = await fetch(stack.apiUrl + url.replace(':id', ride.id).replace(':act', 'cancel'), {
          method,
          headers,
          redirect: 'manual',
        });
        assert.deepEqual(
          [reply.status, reply.headers.get('location').split('?')[0]],
          [303, '/desk/sign-in'],
          `${method} ${url}`,
        );
      }
    }
  });

  test("of the desk refuses a form without its CSRF token, survives malformed input, and is no rider's token", async () => {
    const [desk, { ride }] = [await signInAtDesk(stack), await furnished()];
    await refused(stack.api('GET', '/me', { token: desk.cookies.get('desk') }), 401, 'UNAUTHENTICATED');
    const { _csrf } = (await desk.open('/desk/sign-in-limit')).fields;
    const names = [
      'q',
      'day',
      'from',
      'to',
      'zone',
      'currency',
      'market',
      'only',
      'before',
      'done',
      'seen',
      'question',
      'email',
      'reason',
      'amount',
      'agreed',
      'confirmation',
    ];
    for (const { method, url } of deskRoutes().filter(
      ({ method, url }) => method !== 'HEAD' && !url.endsWith('sign-out'),
    )) {
      for (const odd of [
        '',
        "\0'\\:*&|!(",
        '2027-02-30',
        'constructor',
        '9'.repeat(3000),
        crypto.randomUUID(),
      ]) {
        const form = Object.fromEntries(
          names.map((name) => [name, odd.slice(0, method === 'GET' ? 300 : 3000)]),
        );
        const path = url
          .replace(':id', odd === '' ? 'x' : ride.id)
          .replace(':act', odd === 'constructor' ? odd : 'cancel');
        const page = await (method === 'GET'
          ? desk.open(`${path}?${new URLSearchParams(form)}`)
          : desk.open(path, { ...form, _csrf }));
        assert.ok(page.status < 500, `${method} ${url} ${odd.slice(0, 40)} ${stack.logLines.at(-1)}`);
        if (method === 'POST') assert.equal((await desk.open(path, form)).status, 403);
      }
    }
  });

  test("treats another rider's ids as missing, and changes nothing of theirs", async () => {
    const [owner, other] = [await furnished(), await furnished()];
    const belongings = () =>
      Promise.all(
        ['/me', '/me/guests', '/me/places', '/me/payment-methods', '/reservations?scope=upcoming'].map(
          (path) => ok(owner.rider.api('GET', path)),
        ),
      );
    const before = await belongings();
    const outcome = async (pending) => {
      const { status, body } = await pending;
      return { status, body };
    };

    const withIds = routes().filter(({ url, isPublic }) => url.includes(':id') && !isPublic);
    assert.ok(withIds.length >= 9);
    for (const route of withIds) {
      const missing = await outcome(send(other.rider, route, crypto.randomUUID(), other.body));
      assert.ok(missing.status === 404 || missing.body.reservation === null, nameOf(route));
      for (const id of owner.ids)
        assert.deepEqual(await outcome(send(other.rider, route, id, other.body)), missing, nameOf(route));
    }

    const editable = await other.rider.book();
    for (const theirs of [
      { quoteId: owner.quote.id },
      { quoteId: owner.ride.quoteId },
      { paymentMethodId: owner.rider.card.id },
    ]) {
      await refused(other.rider.confirm(other.quote, theirs), 404, 'NOT_FOUND');
      await refused(other.rider.edit(editable, theirs), 404, 'NOT_FOUND');
    }
    await refused(
      other.rider.api(
        'DELETE',
        `/me/payment-methods/${other.rider.card.id}?replacementId=${owner.rider.card.id}`,
      ),
      404,
      'NOT_FOUND',
    );
    assert.deepEqual(await belongings(), before);
    await ok(owner.rider.confirm(owner.quote));
  });

  test('answers malformed input with a refusal, never a 500', async () => {
    const odd = [
      null,
      '',
      ' ',
      '\0',
      '\ud800',
      -1,
      1.5,
      1e308,
      true,
      [],
      [[]],
      {},
      { toString: 1 },
      'x'.repeat(5000),
    ];
    const queries = [
      '?scope=past&cursor=9999999999999_x',
      '?scope=past&scope=upcoming',
      '?q=%00%00&lat=x',
      '?q[]=1&lat=1e999&lng=',
      '?after=x&version=-1',
      '?replacementId=%27',
      '?q=%E0%A4',
      '?scope=past&guest=%00&own=x&thread=x&language[]=1',
    ];
    const bodies = [...odd, '{', '{"__proto__":{"a":1}}', '{"constructor":1}'];
    let { rider, ride, body } = await furnished();
    let sent = 0;
    async function probe(route, id, probeBody, query) {
      const reply = await send(rider, route, id, probeBody, query);
      assert.ok(
        reply.status < 500,
        `${nameOf(route)} ${query ?? ''} ${JSON.stringify(probeBody)?.slice(0, 600)}`,
      );
      if (reply.status >= 400 && !reply.headers.get('content-type').includes('html'))
        assert.deepEqual([typeof reply.body.code, typeof reply.body.message], ['string', 'string']);
      sent += 1;
    }

    for (const [index, route] of routes().entries()) {
      if (route.url === '/auth/code') body = { ...body, email: 'odd' };
      for (const id of route.url.includes(':') ? ['x', '%00', '%', 'x'.repeat(300)] : [])
        await probe(route, id, body);
      for (const query of queries) await probe(route, ride.id, [], query);
      if (route.method === 'GET') continue;
      for (const probeBody of bodies) await probe(route, ride.id, probeBody);
      const changes = fc.sample(fc.tuple(fc.constantFrom(...Object.keys(body)), fc.constantFrom(...odd)), {
        seed: index,
        numRuns: 40,
      });
      for (const [field, value] of changes) await probe(route, ride.id, { ...body, [field]: value });
      ({ rider, ride, body } = await furnished());
    }
    assert.ok(sent > 1000);
  });

  test('refuses a large body, an unknown address and a rider who is too fast', async () => {
    const rider = await stack.signIn();
    await refused(rider.api('PATCH', '/me', { firstName: 'x'.repeat(17_000) }), 413, 'TOO_LARGE');
    await refused(rider.api('GET', '/nowhere'), 404, 'NOT_FOUND');
    for (let sent = 0; sent < PACES.searchesPerRider.most; sent += 1)
      await ok(rider.api('GET', '/places/search?q=JFK'));
    await refused(rider.api('GET', '/places/search?q=JFK'), 429, 'RATE_LIMITED');
    await ok((await stack.signIn()).api('GET', '/places/search?q=JFK'));
  });
});
