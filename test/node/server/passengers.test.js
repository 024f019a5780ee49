import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { airportAt } from '../../../src/shared/rules/airports.js';
import { HOUR, LIMITS } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { GRAND_CENTRAL, JFK, PLAZA } from '../../support/places.js';
import { useStack } from '../../support/useStack.js';

const GRACE = { passengerName: 'Grace Hopper', passengerPhone: '+447400123456' };
const ALAN = { passengerName: 'Alan Turing', passengerPhone: '+12125550199' };
const ME = { passengerName: null, passengerPhone: null };
const LAGUARDIA = { address: 'LaGuardia Airport', lat: 40.7769, lng: -73.874 };

describe('guests and flights', () => {
  const stack = useStack();
  async function atDispatch(ride) {
    await stack.drain();
    return ok(stack.sandbox('GET', `/dispatch/${ride.id}`));
  }
  const guestsOf = async (rider) => (await ok(rider.api('GET', '/me/guests'))).guests;

  test('dispatch gets a tidied guest as the passenger and the rider as the booker, until an edit says "me"', async () => {
    const rider = await stack.signUp();
    const booker = { name: 'Ada Lovelace', phone: '+12125550123' };
    const typed = { passengerName: '  Grace\u00a0 Hopper ', passengerPhone: '0044 (0)7400 123456' };
    const ride = await rider.book({ pickupAt: stack.ahead(5 * HOUR) }, typed);
    const told = async () => {
      const { passengerName, passengerPhone, forGuest, booker } = (await atDispatch(ride)).ride;
      return { passengerName, passengerPhone, forGuest, booker };
    };
    assert.deepEqual(await told(), { ...GRACE, forGuest: true, booker });
    assert.equal((await ok(rider.edit(ride, { note: 'Two coats' }))).passengerName, 'Grace Hopper');
    assert.equal((await ok(rider.edit(ride, ME))).passengerName, null);
    assert.deepEqual(await told(), {
      passengerName: booker.name,
      passengerPhone: booker.phone,
      forGuest: false,
      booker,
    });
  });

  test('a guest needs a name and a mobile number, and nothing is held without them', async () => {
    const rider = await stack.signUp();
    const quote = await rider.quote();
    for (const [details, code, field] of [
      [{ passengerName: 'Grace' }, 'GUEST_INCOMPLETE', 'passengerPhone'],
      [{ ...GRACE, passengerName: ' ' }, 'GUEST_INCOMPLETE', 'passengerName'],
      [{ ...GRACE, passengerPhone: '+442079460100' }, 'PHONE_NOT_MOBILE', 'passengerPhone'],
      [{ ...GRACE, passengerName: 'x'.repeat(61) }, 'NAME_TOO_LONG', 'passengerName'],
    ])
      assert.equal((await refused(rider.confirm(quote, details), 422, code)).field, field);
    assert.deepEqual(await stack.ledger(quote), []);
  });

  test('recent guests come latest first, can be forgotten, and stay forgotten through an edit', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({}, GRACE);
    await Promise.all([rider.book({}, ALAN), rider.book({}, ALAN)]);
    await rider.book({}, GRACE);
    const guests = await guestsOf(rider);
    assert.deepEqual(
      guests.map(({ name }) => name),
      ['Grace Hopper', 'Alan Turing'],
    );
    await ok(rider.api('DELETE', `/me/guests/${guests[0].id}`));
    assert.equal((await ok(rider.edit(ride, { bags: 1 }))).passengerName, 'Grace Hopper');
    assert.deepEqual(await guestsOf(rider), [guests[1]]);

    for (let each = 0; each < LIMITS.recentGuests; each += 1)
      await ok(rider.edit(ride, { passengerName: `Guest ${each}` }));
    const kept = await stack.db
      .selectFrom('guests')
      .select('name')
      .where('userId', '=', rider.user.id)
      .execute();
    assert.deepEqual(
      [kept.length, kept.some(({ name }) => name === 'Alan Turing')],
      [LIMITS.recentGuests, false],
    );
  });

  test('both lists can be narrowed to one passenger', async () => {
    const rider = await stack.signUp();
    const [own, grace, alan] = [await rider.book(), await rider.book({}, GRACE), await rider.book({}, ALAN)];
    await ok(rider.cancel(alan));
    const listed = async (query) =>
      (await ok(rider.api('GET', `/reservations?${query}`))).reservations.map(({ id }) => id);
    assert.deepEqual(
      await Promise.all(
        [
          'scope=upcoming&own=true',
          'scope=upcoming&guest=Grace%20Hopper',
          'scope=past&guest=Alan+Turing',
          'scope=past&own=true',
        ].map(listed),
      ),
      [[own.id], [grace.id], [alan.id], []],
    );
  });

  test('a flight reaches dispatch, stays while the pickup is in its airport, and then goes', async () => {
    const rider = await stack.signUp();
    const trip = { pickup: JFK, dropoff: PLAZA, pickupAt: stack.ahead(5 * HOUR) };
    const ride = await rider.book(trip, { flightNumber: 'ｂａ 0117' });
    assert.equal((await atDispatch(ride)).ride.flightNumber, 'BA117');
    const moved = async (pickup, details) =>
      (await ok(rider.edit(ride, { quoteId: (await rider.quote({ ...trip, pickup })).id, ...details })))
        .flightNumber;
    assert.equal(await moved({ ...JFK, address: 'Terminal 7', lat: 40.6489, lng: -73.7829 }), 'BA117');
    assert.equal(await moved(LAGUARDIA), null);
    assert.equal(await moved(JFK, { flightNumber: 'u2 8' }), 'U28');
    assert.equal(await moved(GRAND_CENTRAL, { flightNumber: 'U28' }), null);
    assert.equal((await atDispatch(ride)).ride.flightNumber, null);
    await refused(rider.edit(ride, { flightNumber: 'BA117' }), 422, 'FLIGHT_NOT_AT_AIRPORT');
    assert.match(
      (await refused(rider.edit(ride, { flightNumber: 'tomorrow' }), 422, 'FLIGHT_INVALID')).message,
      /BA117/,
    );
  });

  test("anyone can read the markets' airports and numbers, and each airport that search finds is in its area", async () => {
    const { markets } = await ok(stack.api('GET', '/markets'));
    assert.deepEqual(
      [markets[0].id, markets[0].phone, airportAt(markets, PLAZA)],
      ['new-york', '+12125550100', undefined],
    );
    const rider = await stack.signIn();
    for (const { code } of markets.flatMap(({ airports }) => airports)) {
      const { places } = await ok(rider.api('GET', `/places/search?q=${code}`));
      assert.ok(
        places.some((place) => airportAt(markets, place)?.code === code),
        code,
      );
    }
  });
});
