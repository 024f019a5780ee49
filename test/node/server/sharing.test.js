import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { planOf } from '../../../server/features/sharing/plan.js';
import { POLL_LIMITS, VIEWER_LIMITS } from '../../../server/features/tracking/watchers.js';
import { networkOf, PACES } from '../../../server/platform/limits.js';
import { ETA_LIFE, STALE_AFTER } from '../../../src/shared/rules/approach.js';
import { HOUR, SECOND } from '../../../src/shared/rules/limits.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { call, eventually, fromNewNetwork, ok, refused } from '../../support/clients.js';
import { JFK, PLAZA } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

const GUEST = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147' };
const CAR = { chauffeurFirstName: 'Rafael', vehicleMake: 'Audi', vehicleModel: 'A8', plate: 'T167994C' };
const TERMINAL_4 = { address: 'JFK Airport', lat: 40.6441, lng: -73.7823 };
const at = (etaMinutes) => ({ lat: 40.75, lng: -73.98, heading: 28, etaMinutes });

const markIn = ({ body }) => /data-seen="(.*?)"/.exec(body)[1];
const view = (url, headers) => call(url, 'GET', { headers: { ...fromNewNetwork(), ...headers } });

function assertShows({ body }, ...texts) {
  for (const text of texts) assert.ok(body.includes(text), `No "${text}" in ${body}`);
}

function assertHides({ body }, ...texts) {
  for (const text of texts) assert.ok(!body.includes(text), `"${text}" in ${body}`);
}

describe('a shared ride', () => {
  const stack = useStack();
  const share = (rider, { id }) => rider.api('POST', `/reservations/${id}/share`);
  const stop = (rider, { id }) => rider.api('DELETE', `/reservations/${id}/share`);
  const waiting = ({ id }, count) =>
    eventually(() => assert.equal(stack.context.watchers.watching(id), count));

  async function sharedRide({ trip, details, events = [] } = {}) {
    const rider = await stack.signUp();
    const ride = await rider.book(trip, details);
    await stack.drive(ride, ...events);
    return { rider, ride, url: (await ok(share(rider, ride))).url };
  }

  /** Gives a poll, once it waits. It fails if only its own 25 s would end it. */
  async function follow(url, ride) {
    const seen = markIn(await view(url));
    const reply = call(`${url}/live?seen=${seen}`, 'GET', { signal: AbortSignal.timeout(20 * SECOND) });
    if (ride) await waiting(ride, 1);
    return { reply };
  }

  test('has one link until sharing stops, and then a new one; only its rider can do either', async () => {
    const [rider, other] = [await stack.signUp(), await stack.signIn()];
    const ride = await rider.book();
    await refused(share(other, ride), 404, 'NOT_FOUND');
    assert.equal((await rider.ride(ride)).isShared, false);

    const [{ url }, second] = await Promise.all([ok(share(rider, ride)), ok(share(rider, ride))]);
    assert.match(url, new RegExp(`^${stack.apiUrl}/r/[\\w-]{24,}$`));
    assert.deepEqual([second.url, (await rider.ride(ride)).isShared], [url, true]);
    await refused(stop(other, ride), 404, 'NOT_FOUND');
    await refused(stack.api('GET', '/me', { token: url.split('/').at(-1) }), 401, 'UNAUTHENTICATED');
    assert.equal((await view(url)).status, 200);

    assert.deepEqual([(await stop(rider, ride)).status, (await stop(rider, ride)).status], [204, 204]);
    assert.equal((await rider.ride(ride)).isShared, false);
    const renewed = await ok(share(rider, ride));
    assert.deepEqual([(await view(url)).status, (await view(renewed.url)).status], [404, 200]);
  });

  test('shows the car and where to meet it, and nothing of the rider, the price or the drop-off', async () => {
    const { rider, ride, url } = await sharedRide({
      trip: { pickup: TERMINAL_4, dropoff: PLAZA },
      details: { ...GUEST, note: 'Gate code 90210' },
      events: [{ status: 'EN_ROUTE', assignment: CAR, relay: { phone: '+12125550188' }, position: at(6.4) }],
    });
    for (const page of [await view(url), await view(`${url}/live`)]) {
      assertShows(page, 'En route', 'Rafael', 'Audi A8', 'T167994C', '6 min', 'New York time');
      assertShows(page, 'Terminal 4', 'beside the Welcome Center', 'The car is 20 km from the pickup');
      assertHides(page, ride.id, ride.reference, rider.user.id, rider.email, url.split('/').at(-1));
      assertHides(page, '$', (ride.fare.total / 100).toFixed(2), 'Visa', '55501', 'Lovelace', 'Hopper');
      assertHides(page, '90210', 'Plaza', 'http');
      assert.deepEqual(
        ['x-robots-tag', 'referrer-policy', 'cache-control', 'set-cookie'].map((name) =>
          page.headers.get(name),
        ),
        ['noindex, nofollow', 'no-referrer', 'no-store', null],
      );
      assert.match(page.headers.get('content-security-policy'), /^default-src 'none'/);
    }
    assertShows(await view(url), '<meta name="robots" content="noindex, nofollow">');
  });

  test("is in the viewer's language, and keeps what people wrote as text", async () => {
    const { url } = await sharedRide({
      trip: { pickup: { ...PLAZA, address: '<img src=x> Plaza' } },
      events: [{ status: 'ASSIGNED', assignment: { ...CAR, vehicleMake: '<b>', plate: '"><i>' } }],
    });
    const page = await view(url, { 'accept-language': 'fr-FR,es;q=0.8' });
    assertShows(page, 'lang="es"', 'Punto de encuentro', '&lt;img src=x&gt; Plaza', '&lt;b&gt;');
    assertHides(page, '<img', '<b>', '<i>');
    assertShows(await view(`${url}?language=ja`), '待ち合わせ場所');
  });

  test('shows no chauffeur or position until the chauffeur is verified, nor once the ride has ended', async () => {
    const { ride, url } = await sharedRide({
      events: [{ status: 'EN_ROUTE', assignment: CAR, backgroundCheckVerified: false, position: at(6) }],
    });
    assertShows(await view(url), 'Assignment pending');
    assertHides(await view(url), 'Rafael', 'T167994C', '6 min', '<svg');

    await stack.drive(ride, { status: 'ON_BOARD', assignment: CAR, position: at(31) });
    assertShows(await view(url), 'Rafael', '31 min', 'To drop-off', 'from the drop-off');
    await stack.drive(ride, { status: 'CANCELLED', cancelNote: 'Card trouble' });
    assertShows(await view(url), 'This ride was cancelled.');
    assertHides(await view(url), 'Rafael', 'Plaza', '<svg', 'Card trouble');
  });

  test('a poll waits through private changes, and answers when the car moves, its position goes stale or its ETA is too old', async () => {
    stack.setClock(stack.now(), true);
    const { rider, ride, url } = await sharedRide({ trip: { pickupAt: stack.ahead(5 * HOUR) } });
    const first = await follow(url, ride);
    await ok(rider.edit(ride, { note: 'Private' }));
    const seenAt = stack.now();
    await stack.drive(ride, {
      status: 'EN_ROUTE',
      assignment: CAR,
      position: at(9),
      occurredAt: stack.ahead(0),
    });
    assertShows(await first.reply, 'En route');

    const second = await follow(url, ride);
    await stack.drive(ride, { position: at(8), occurredAt: stack.ahead(0) });
    assertShows(await second.reply, '8 min');
    assertHides(await second.reply, 'Last updated');

    stack.setClock(seenAt + STALE_AFTER - SECOND, true);
    const third = await follow(url);
    stack.setClock(seenAt + STALE_AFTER - SECOND);
    assertShows(await third.reply, 'Last updated', '8 min');

    stack.setClock(seenAt + ETA_LIFE - SECOND, true);
    const fourth = await follow(url);
    stack.setClock(seenAt + ETA_LIFE - SECOND);
    assertShows(await fourth.reply, 'Last updated');
    assertHides(await fourth.reply, '8 min');
  });

  test('a link that was stopped, has lapsed or never was gives the same page', async () => {
    const [stopped, lapsed] = [await sharedRide(), await sharedRide({ events: ['COMPLETED'] })];
    const { reply } = await follow(stopped.url, stopped.ride);
    await ok(stop(stopped.rider, stopped.ride));
    assert.equal((await reply).status, 404);

    const endsAt = Date.parse((await lapsed.rider.ride(lapsed.ride)).timeline.COMPLETED) + HOUR;
    stack.setClock(endsAt - SECOND, true);
    assertShows(await view(lapsed.url), 'Completed');
    const last = await follow(lapsed.url);
    stack.setClock(endsAt - SECOND);
    assert.equal((await last.reply).status, 404);
    await refused(share(lapsed.rider, lapsed.ride), 409, 'SHARE_ENDED');

    const unknown = await view(`${stack.apiUrl}/r/${'A'.repeat(24)}`);
    assertShows(unknown, 'This link has ended');
    for (const url of [
      stopped.url,
      lapsed.url,
      `${stack.apiUrl}/r/%00'`,
      `${stack.apiUrl}/r/${lapsed.ride.id}`,
    ]) {
      const { status, body, headers } = await view(url);
      assert.deepEqual([status, body, headers.get('x-robots-tag')], [404, unknown.body, 'noindex, nofollow']);
    }
  });

  test('asking for deletion ends the link of a ride that goes on', async () => {
    const { rider, ride, url } = await sharedRide({ events: ['ON_BOARD'] });
    const { reply } = await follow(url, ride);
    await ok(rider.api('POST', '/me/deletion', { expectedFees: {} }));
    assert.deepEqual([(await reply).status, (await view(url)).status], [404, 404]);
  });

  test("a guest's link is the one that dispatch has, and dispatch hears when it ends", async () => {
    const { rider, ride, url } = await sharedRide({ details: GUEST });
    async function atDispatch() {
      await stack.drain();
      return (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride.shareUrl;
    }
    assert.equal(await atDispatch(), url);
    await ok(stop(rider, ride));
    assert.equal(await atDispatch(), null);
  });

  test("viewers take none of the rider's polls, and one too many is told when to ask again", async () => {
    const { rider, ride, url } = await sharedRide({ events: ['CONFIRMED'] });
    const live = `${url}/live?seen=${markIn(await view(url))}`;
    const viewers = Array.from({ length: VIEWER_LIMITS.each + 1 }, () => view(live));
    const turnedAway = await Promise.race(viewers);
    assert.deepEqual([turnedAway.status, turnedAway.headers.get('retry-after')], [204, '5']);
    assert.equal((await view(url)).status, 200);

    const { version } = await rider.ride(ride);
    const own = Array.from({ length: POLL_LIMITS.perRider }, () =>
      ok(rider.api('GET', `/reservations/${ride.id}/live?version=${version}`)),
    );
    await waiting(ride, VIEWER_LIMITS.each + POLL_LIMITS.perRider);
    await stack.drive(ride, 'ASSIGNED');
    await Promise.all(own);
    const told = (await Promise.all(viewers)).filter(({ body }) => body.includes('Assigned'));
    assert.equal(told.length, VIEWER_LIMITS.each);
  });

  test('a viewer who is too fast is slowed, and the rider on the same network is not', async () => {
    const { rider, ride, url } = await sharedRide();
    const network = rider.headers['x-forwarded-for'];
    for (let used = 0; used < PACES.viewsPerAddress.most; used += 1)
      await stack.context.limits.pace('viewsPerAddress', networkOf(network));
    const page = await view(url, rider.headers);
    assert.deepEqual([page.status, Number(page.headers.get('retry-after')) > 0], [429, true]);
    assertShows(page, 'This page will try again');
    assert.deepEqual([(await view(url)).status, (await rider.ride(ride)).id], [200, ride.id]);
  });

  test('a failure is a page that tries again, and its log line has no token', async () => {
    const { url } = await sharedRide();
    await sql`alter table positions rename fixes to away`.execute(stack.db);
    const page = await view(url).finally(() =>
      sql`alter table positions rename away to fixes`.execute(stack.db),
    );
    assert.equal(page.status, 500);
    assertShows(page, 'This page will try again');
    const log = { body: stack.logLines.join('') };
    assertShows(log, '/r/:token');
    assertHides(log, url.split('/').at(-1));
  });
});

test("the page's map keeps the car and both stops in view, north up, from the kerb to the far end of a trip", () => {
  for (const tag of ['en-US', 'ja-JP']) {
    for (let degrees = 0.00001; degrees < 3; degrees *= 1.3) {
      for (const dropoff of [null, JFK]) {
        const car = {
          at: { lat: PLAZA.lat + degrees, lng: PLAZA.lng - degrees },
          heading: 0,
          pickup: PLAZA,
          dropoff,
        };
        const plan = planOf(localeFor('en', tag), car);
        for (const { x, y } of [plan.car, plan.pickup, plan.dropoff ?? plan.pickup])
          assert.ok(
            x >= 20 && x <= plan.width - 20 && y >= 20 && y <= plan.height - 20,
            `${degrees} ${x} ${y}`,
          );
        assert.ok(plan.car.x <= plan.pickup.x && plan.car.y <= plan.pickup.y);
      }
    }
  }
});
