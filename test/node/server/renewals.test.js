import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { STAFF } from '../../support/desk.js';
import { HANEDA, TOKYO_STATION } from '../../support/places.js';
import { useBills } from '../../support/useBills.js';

describe('a hold for a later ride', () => {
  const stack = useBills();
  const standing = async (ride) =>
    (await stack.money(ride)).filter((each) => !each.startsWith('processor_declined'));

  /** Its Visa hold lasts 8 days, which a move of 25 minutes leaves short of a day after the pickup. */
  async function slipped() {
    const booked = await stack.booked({ lead: 7 * DAY - 10 * MINUTE });
    await stack.travelTo(booked.pickup - 3 * HOUR);
    const slip = () =>
      stack.drive(booked.ride, { pickupAt: new Date(booked.pickup + 25 * MINUTE).toISOString() });
    return { ...booked, slip };
  }

  test('goes once its successor stands', async () => {
    const { ride, total, slip } = await slipped();
    await slip();
    assert.deepEqual(await standing(ride), [`voided ${total}`, `authorized ${total}`]);
  });

  for (const code of ['soft_declined', 'hard_declined']) {
    test(`stays and pays for the ride if its successor is ${code}, and the rider is asked for nothing`, async () => {
      const { rider, ride, total, pickup, slip } = await slipped();
      await stack.decline(ride, 'sale', { code });
      await slip();
      await stack.travelTo(pickup + 30 * MINUTE);
      const { status, charge } = await rider.ride(ride);
      assert.deepEqual([status, charge.paymentStatus], ['ASSIGNED', 'AUTHORIZED']);
      await stack.drive(ride, 'COMPLETED');
      assert.deepEqual(await standing(ride), [`captured ${total}`]);
      assert.ok((await stack.mailAbout(rider, ride)).every(({ subject }) => !/card/.test(subject)));
    });
  }

  test('that is first declined at the last minute still leaves the rider an hour', async () => {
    const { rider, ride, pickup } = await stack.booked({ lead: 20 * DAY, events: ['CONFIRMED'] });
    await stack.decline(ride, 'sale');
    await stack.travelTo(pickup - 55 * MINUTE);
    await stack.advance(58 * MINUTE);
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');
    await stack.advance(3 * MINUTE);
    assert.equal((await rider.ride(ride)).cancelReason, 'UNPAID');
  });

  test('that is declined hands a ride with a chauffeur to the desk, and the rider still owes it', async () => {
    const { rider, ride, pickup } = await stack.booked({ lead: 20 * DAY });
    await stack.decline(ride, 'sale', { code: 'hard_declined' });
    await stack.travelTo(pickup - DAY);
    await stack.travelTo(pickup);
    assert.deepEqual(
      [(await rider.ride(ride)).status, await stack.isListed('PAYMENT_FAILED', ride.reference)],
      ['ASSIGNED', true],
    );
    assert.match(
      (await stack.mailAbout({ email: STAFF[1] }, ride)).map(({ subject }) => subject).join(),
      /^Ride \S+ has a chauffeur, and its card was declined$/,
    );
    assert.doesNotMatch((await stack.mailAbout(rider, ride)).at(-1).text, /will be cancelled/);
    await stack.drive(ride, 'COMPLETED');
    assert.match((await stack.mailAbout(rider, ride)).at(-1).text, /^We could not charge/);
  });

  test("is tried before a card is removed, so one that a later ride's market does not take changes nothing", async () => {
    const rider = await stack.signUp();
    const [amex, mastercard] = [
      await rider.addCard('fake-valid-amex-nonce'),
      await rider.addCard('fake-valid-mastercard-nonce'),
    ];
    const rides = [
      await rider.book({ pickupAt: stack.ahead(20 * DAY) }),
      await rider.book({ pickup: TOKYO_STATION, dropoff: HANEDA, pickupAt: stack.ahead(30 * DAY) }),
    ];
    await stack.drain();
    const cards = () => Promise.all(rides.map(async (ride) => (await rider.ride(ride)).card.brand));
    const replaceWith = ({ id }) =>
      rider.api('DELETE', `/me/payment-methods/${rider.card.id}?replacementId=${id}`);
    assert.equal((await refused(replaceWith(amex), 402, 'CARD_NOT_SUPPORTED')).moved, 0);
    assert.deepEqual(await cards(), ['Visa', 'Visa']);
    await ok(replaceWith(mastercard));
    assert.deepEqual(await cards(), ['MasterCard', 'MasterCard']);
    for (const ride of rides) assert.ok((await stack.money(ride)).every((each) => each.startsWith('voided')));
  });
});
