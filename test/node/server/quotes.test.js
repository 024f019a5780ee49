import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { priceTrip } from '../../../server/features/quotes/priceTrip.js';
import { QUOTAS } from '../../../server/platform/limits.js';
import { createRoads } from '../../../server/services/googleRoutes.js';
import { DAY, HOUR, LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { CUPERTINO, HANEDA, JFK, PLAZA, SAVOY, TOKYO_STATION } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

describe('places and quotes', () => {
  const stack = useStack();
  const search = (rider, text) => rider.api('GET', `/places/search?q=${encodeURIComponent(text)}`);
  const ask = (rider, trip) =>
    rider.api('POST', '/quotes', { pickup: PLAZA, dropoff: JFK, pickupAt: null, ...trip });

  test('search says where rides can start, and when it finds nothing', async () => {
    const rider = await stack.signIn();
    const [tokyo] = (await ok(search(rider, ' 東京駅 '))).places;
    assert.deepEqual([tokyo.served, tokyo.timezone, tokyo.countryCode], [true, 'Asia/Tokyo', 'jp']);
    assert.equal((await ok(search(rider, '1 Infinite Loop'))).places[0].served, false);
    assert.deepEqual(await ok(search(rider, 'nowhere&key=x#')), { places: [], tooBroad: [] });
    await refused(search(rider, 'a'), 422, 'SEARCH_TOO_SHORT');
  });

  test('a whole town, region or country is named, but is not a place to book', async () => {
    const rider = await stack.signIn();
    for (const text of ['London', 'new york', 'California', 'Japan']) {
      const { places, tooBroad } = await ok(search(rider, text));
      assert.match(String(tooBroad), new RegExp(`^${text}`, 'i'));
      assert.ok(places.every(({ address }) => !tooBroad.includes(address)));
    }
  });

  test('a saved place can be renamed, to any name that no other has', async () => {
    const rider = await stack.signIn();
    const [home] = [
      await ok(rider.api('POST', '/me/places', { ...JFK, label: 'home' })),
      await ok(rider.api('POST', '/me/places', { ...JFK, label: 'Work' })),
    ];
    const rename = (label) => rider.api('PATCH', `/me/places/${home.id}`, { label });
    assert.deepEqual(await ok(rename(' Home ')), { ...home, label: 'Home' });
    await refused(rename('work'), 422, 'LABEL_TAKEN');
    assert.deepEqual(
      (await ok(rider.api('GET', '/me/places'))).places.map(({ label }) => label),
      ['Home', 'Work'],
    );
  });

  test('routes are asked for as stopovers', async () => {
    const sent = [];
    const http = {
      send: async (_url, { body }) => (sent.push(JSON.parse(body)), '{"routes": [{"distanceMeters": 1}]}'),
    };
    await createRoads(stack.context.settings.routes, http, stack.context.limits).between(PLAZA, JFK);
    assert.deepEqual([sent[0].origin.vehicleStopover, sent[0].destination.vehicleStopover], [true, true]);
  });

  test('a trip can be priced without a rider, at what a quote would cost, and no quote is stored', async () => {
    const { quotes, route } = await ok(ask(await stack.signIn()));
    const stored = () => stack.db.selectFrom('quotes').select('id').orderBy('id').execute();
    const before = await stored();
    const { trip, prices } = await priceTrip(stack.context, { pickup: PLAZA, dropoff: JFK });
    assert.deepEqual(trip.route, route);
    assert.deepEqual(
      prices.map(({ classCode, fare }) => [classCode, fare.total]),
      quotes.map(({ classCode, total }) => [classCode, total]),
    );
    assert.deepEqual(await stored(), before);
  });

  test('every market covers its airports', async () => {
    const rider = await stack.signIn();
    for (const code of 'JFK LGA EWR LAX BUR ORD MDW LHR LGW STN LTN LCY HND NRT'.split(' ')) {
      assert.equal((await ok(search(rider, code))).places[0]?.served, true, code);
    }
  });

  test('a reverse look-up keeps the spot where the rider stands', async () => {
    const rider = await stack.signIn();
    const { place } = await ok(rider.api('GET', '/places/reverse?lat=40.7647&lng=-73.9744'));
    assert.match(place.address, /Plaza/);
    assert.deepEqual([place.lat, place.lng, place.served], [40.7647, -73.9744, true]);
  });

  test("the geocoder's refusals, its 401 too, are 'Search unavailable'", async () => {
    const rider = await stack.signIn();
    for (const status of [401, 402, 403, 408, 429, 500]) {
      await stack.fault({ service: 'opencage', mode: 'refuse', status, times: 1 });
      assert.equal(
        (await refused(search(rider, 'JFK'), 503, 'SEARCH_UNAVAILABLE')).message,
        'Search unavailable',
      );
    }
    await ok(rider.api('GET', '/me'));
  });

  test('saved places keep their text and order, up to the limit', async () => {
    const rider = await stack.signIn();
    const save = (label) => rider.api('POST', '/me/places', { ...JFK, address: "<b>& '; --", label });
    const home = await ok(save(' Home '));
    assert.deepEqual([home.label, home.address, home.timezone], ['Home', "<b>& '; --", 'America/New_York']);
    await refused(save('home'), 422, 'LABEL_TAKEN');
    await refused(save('x'.repeat(31)), 422, 'LABEL_TOO_LONG');
    await Promise.all(Array.from({ length: LIMITS.savedPlaces + 5 }, (_, index) => save(`Place ${index}`)));
    await refused(save('One more'), 422, 'TOO_MANY_PLACES');
    const { places } = await ok(rider.api('GET', '/me/places'));
    assert.deepEqual([places.length, places[0]], [LIMITS.savedPlaces, home]);
    await ok(rider.api('DELETE', `/me/places/${home.id}`));
    await ok(save('One more'));
  });

  test('one request prices four classes, the same at any hour', async () => {
    const rider = await stack.signIn();
    const totalsAt = async (pickupAt) =>
      (await ok(ask(rider, { pickupAt }))).quotes.map((quote) => [quote.classCode, quote.total]);
    const now = await totalsAt(null);
    assert.deepEqual(
      now.map(([classCode]) => classCode),
      ['SEDAN', 'SUV', 'VAN', 'STRETCH'],
    );
    for (let hours = 2; hours < 50; hours += 5)
      assert.deepEqual(await totalsAt(stack.ahead(hours * HOUR)), now);
  });

  test("the pickup's zone and currency come from its market, and the drop-off may lie outside", async () => {
    const rider = await stack.signIn();
    const lying = { ...TOKYO_STATION, timezone: 'America/New_York', countryCode: 'us' };
    const tokyo = await rider.quote({ pickup: lying, dropoff: HANEDA });
    assert.deepEqual(
      [tokyo.currency, tokyo.pickup.timezone, tokyo.pickup.countryCode],
      ['JPY', 'Asia/Tokyo', 'jp'],
    );
    const philadelphia = { address: 'Philadelphia', lat: 39.9526, lng: -75.1652 };
    assert.equal((await rider.quote({ dropoff: philadelphia })).currency, 'USD');
  });

  test('a quote whose row cannot be written fails alone', async (t) => {
    await sql`alter table quotes add constraint bad check (trip -> 'pickup' ->> 'address' <> 'bad')`.execute(
      stack.db,
    );
    t.after(() => sql`alter table quotes drop constraint bad`.execute(stack.db));
    const rider = await stack.signIn();
    const addresses = Array.from({ length: 20 }, (_, index) => (index === 10 ? 'bad' : 'good'));
    const replies = await Promise.all(
      addresses.map((address) => ask(rider, { pickup: { ...PLAZA, address } })),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      addresses.map((address) => (address === 'bad' ? 500 : 200)),
    );
  });

  test("a market's rate card decides its classes, flat fares, minimum, named lines, hours and reach", async () => {
    const rider = await stack.signUp();
    const hotel = { address: 'The Langham', lat: 41.8886, lng: -87.6275 };
    const ohare = { address: "O'Hare", lat: 41.9786, lng: -87.9048 };
    const ask = (pickup, dropoff, pickupAt = stack.ahead(5 * HOUR)) =>
      rider.api('POST', '/quotes', { pickup, dropoff, pickupAt });
    const bases = async (...trip) =>
      (await ok(ask(...trip))).quotes.map(({ classCode, basis }) => `${classCode} ${basis}`);
    for (const trip of [
      [hotel, ohare],
      [ohare, hotel],
    ])
      assert.deepEqual(await bases(...trip), ['SEDAN FLAT_FARE', 'SUV FLAT_FARE', 'VAN undefined']);
    assert.deepEqual(await bases(hotel, { ...hotel, lat: 41.9 }), [
      'SEDAN MINIMUM_FARE',
      'SUV MINIMUM_FARE',
      'VAN MINIMUM_FARE',
    ]);

    const ride = await rider.book({ pickup: ohare, dropoff: hotel, pickupAt: stack.ahead(5 * HOUR) });
    assert.deepEqual(
      ride.charge.lines.map(({ label, amount }) => [label, amount]),
      [
        ['Flat fare', 9500],
        ['Gratuity', 1710],
        ['City ground transportation tax', 350],
        ['Booking fee', 400],
      ],
    );
    await stack.drive(ride, { status: 'COMPLETED', extras: [{ kind: 'STOP', amount: 15000 }] });
    assert.deepEqual(await stack.money(ride), ['captured 119.60', 'captured 150.00']);

    await refused(ask(hotel, ohare, null), 422, 'NO_ON_DEMAND');
    assert.match(
      (
        await refused(
          ask(PLAZA, { address: 'Pittsburgh', lat: 40.4406, lng: -79.9959 }),
          422,
          'TRIP_TOO_LONG',
        )
      ).message,
      /500 km/,
    );
    const { markets } = await ok(stack.api('GET', '/markets'));
    assert.deepEqual(markets[2].classes[0], {
      code: 'SEDAN',
      models: 'E-Class or similar',
      translations: { es: { models: 'Clase E o similar' }, ja: { models: 'Eクラスまたは同等車' } },
    });
  });

  test('each broken rule is named', async () => {
    const rider = await stack.signIn();
    for (const [trip, code] of [
      [{ pickup: CUPERTINO }, 'NO_MARKET'],
      [{ dropoff: SAVOY }, 'NO_ROUTE'],
      [{ dropoff: { ...PLAZA, lat: PLAZA.lat + 0.002 } }, 'TOO_CLOSE'],
      [{ pickupAt: stack.ahead(30 * MINUTE) }, 'PICKUP_TOO_SOON'],
      [{ pickupAt: stack.ahead(366 * DAY) }, 'PICKUP_TOO_FAR'],
      [{ pickupAt: stack.ahead(DAY).slice(0, 16) }, 'TIME_INVALID'],
      [{ pickupAt: '2027-02-30T08:00:00Z' }, 'TIME_INVALID'],
      [{ pickup: { ...PLAZA, lat: null } }, 'INVALID'],
      [{ pickup: { ...PLAZA, address: 'x'.repeat(301) } }, 'ADDRESS_TOO_LONG'],
    ]) {
      await refused(ask(rider, trip), 422, code);
    }
    await stack.fault({ service: 'routes', mode: 'refuse', status: 403 });
    await refused(ask(rider), 503, 'ROUTES_UNAVAILABLE');
  });
});

describe('daily caps on paid calls', () => {
  const stack = useStack({ env: { OPENCAGE_DAILY_CAP: '2', GOOGLE_ROUTES_DAILY_CAP: '2' } });

  for (const [call, quota, code] of [
    [(rider) => rider.api('GET', '/places/search?q=JFK'), 'searchesPerEmailDaily', 'SEARCH_UNAVAILABLE'],
    [
      (rider) => rider.api('POST', '/quotes', { pickup: PLAZA, dropoff: JFK }),
      'quotesPerEmailDaily',
      'ROUTES_UNAVAILABLE',
    ],
  ]) {
    test(`a rider stops at ${quota} without using up the service's cap, which ends in ${code} for a day`, async () => {
      const [greedy, other] = [await stack.signIn(), await stack.signIn()];
      await Promise.all(
        Array.from({ length: QUOTAS[quota].most }, () => stack.context.limits.spend(quota, greedy.email)),
      );
      await refused(call(greedy), 429, 'RATE_LIMITED');
      await ok(call(other));
      await ok(call(other));
      await refused(call(other), 503, code);
      assert.match(stack.logLines.at(-1), /DAILY_CAP/);
      await stack.advance(DAY);
      await ok(call(greedy));
    });
  }
});
