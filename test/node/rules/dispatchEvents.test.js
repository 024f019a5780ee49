import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEvent } from '../../../server/features/dispatch/applyEvent.js';
import { balanceOf } from '../../../server/features/rides/bill/balance.js';
import { extrasOf } from '../../../server/features/rides/bill/extras.js';
import { feeToCancel } from '../../../server/features/rides/deadlines.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { forAll } from '../../support/property.js';
import { bookedRide } from '../../support/seed.js';

const BOOKED_AT = Date.parse('2027-01-05T12:00:00Z');
const RIDE = bookedRide({ bookedAt: BOOKED_AT });
const amountOwed = (ride) => balanceOf(ride).due;
const chauffeur = (name) => ({ chauffeurFirstName: name, backgroundCheckVerified: true });
const EVENTS = [
  [0, { status: 'CONFIRMED' }],
  [1, { status: 'ASSIGNED', assignment: chauffeur('Marcus') }],
  [1, { assignment: chauffeur('Elena') }],
  [2, { status: 'EN_ROUTE' }],
  [10, { status: 'ARRIVED' }],
  [30, { status: 'ON_BOARD', extras: [{ kind: 'WAITING', amount: 900 }] }],
  [40, { extras: [{ kind: 'TOLL', amount: 650 }] }],
  [
    55,
    {
      status: 'COMPLETED',
      extras: [
        { kind: 'TOLL', amount: 650 },
        { kind: 'TOLL', amount: 300 },
      ],
    },
  ],
].map(([minute, event], index) => ({
  ...event,
  sequence: index + 1,
  occurredAt: new Date(BOOKED_AT + minute * MINUTE).toISOString(),
}));

const apply = (ride, event) =>
  applyEvent(ride, event, { now: BOOKED_AT + HOUR, extrasOpenSince: BOOKED_AT, extrasLimit: 200 });
const deliveries = fc
  .array(fc.constantFrom(...EVENTS), { maxLength: 8 })
  .chain((repeats) =>
    fc.shuffledSubarray([...EVENTS, ...repeats], { minLength: EVENTS.length + repeats.length }),
  );

test('events in any order, with any repeats, end in the same ride', () => {
  const inOrder = EVENTS.reduce(apply, RIDE);
  assert.equal(inOrder.dispatch.assignment.chauffeurFirstName, 'Elena');
  assert.equal(amountOwed(inOrder), RIDE.bill.fare.total + 900 + 950);
  forAll(deliveries, (events) => assert.deepEqual(events.reduce(apply, RIDE), inOrder));
});

test('a repeat is not a change', () => {
  forAll(deliveries, (events) => {
    events.reduce((ride, event) => {
      const next = apply(ride, event);
      assert.equal(apply(next, event), next);
      return next;
    }, RIDE);
  });
});

test('of the amounts stated for a toll the highest sequence wins, whenever the completion arrives', () => {
  const occurredAt = new Date(BOOKED_AT).toISOString();
  const stories = fc.array(fc.nat(20_000), { minLength: 1, maxLength: 5 }).chain((tolls) => {
    const events = [
      ...tolls.map((amount) => ({ extras: [{ kind: 'TOLL', amount }] })),
      { status: 'COMPLETED' },
    ];
    const numbered = events.map((event, index) => ({ ...event, sequence: index + 1, occurredAt }));
    return fc.tuple(fc.constant(tolls.at(-1)), fc.shuffledSubarray(numbered, { minLength: numbered.length }));
  });
  forAll(stories, ([toll, events]) =>
    assert.equal(amountOwed(events.reduce(apply, RIDE)), RIDE.bill.fare.total + toll),
  );
});

const numbered = (events) =>
  events.map((event, index) => ({
    ...event,
    sequence: index + 1,
    occurredAt: new Date(BOOKED_AT + index * MINUTE).toISOString(),
  }));
const shuffled = (events) => fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });

test('around an assignment that is taken back, any order ends with the right chauffeur and status', () => {
  const story = numbered([
    { assignment: chauffeur('Marcus') },
    { status: 'EN_ROUTE' },
    { status: 'ARRIVED' },
    { assignment: null },
    { assignment: chauffeur('Elena') },
    { status: 'EN_ROUTE' },
  ]);
  for (const [length, status, name] of [
    [4, 'CONFIRMED'],
    [5, 'ASSIGNED', 'Elena'],
    [6, 'EN_ROUTE', 'Elena'],
  ]) {
    forAll(shuffled(story.slice(0, length)), (events) => {
      const ride = events.reduce(apply, RIDE);
      assert.deepEqual(
        [ride.status, ride.dispatch.assignment?.chauffeurFirstName, ride.timeline.ARRIVED],
        [status, name, undefined],
      );
    });
  }
});

test('in any order, extras above the limit are never owed, and the last word under it is', () => {
  const stories = fc
    .array(fc.nat(60_000), { minLength: 1, maxLength: 5 })
    .chain((tolls) =>
      fc.tuple(
        fc.constant(tolls.at(-1)),
        shuffled(
          numbered(tolls.map((amount) => ({ status: 'COMPLETED', extras: [{ kind: 'TOLL', amount }] }))),
        ),
      ),
    );
  forAll(stories, ([last, events]) => {
    const ride = events.reduce((before, event) => {
      const after = apply(before, event);
      assert.ok(amountOwed(after) <= RIDE.bill.fare.total + 20_000);
      return after;
    }, RIDE);
    const [{ claim, isInReview }] = extrasOf(ride.bill);
    assert.equal(isInReview ? claim : amountOwed(ride) - RIDE.bill.fare.total, last);
    assert.equal(isInReview, last > 20_000);
  });
});

test('no move of the pickup makes a cancellation that is free at that moment cost money', () => {
  const minutes = fc.integer({ min: 0, max: 400 });
  const status = fc.constantFrom('CONFIRMED', 'EN_ROUTE', 'ARRIVED');
  forAll(
    fc.option(minutes),
    status,
    fc.array(fc.tuple(fc.nat(90), minutes), { maxLength: 4 }),
    (lead, reached, moves) => {
      const pickupAt = lead === null ? null : new Date(BOOKED_AT + (60 + lead) * MINUTE).toISOString();
      const [first] = numbered([
        { status: reached, ...(reached !== 'CONFIRMED' && { assignment: chauffeur('Elena') }) },
      ]);
      let [ride, now] = [apply(bookedRide({ bookedAt: BOOKED_AT, pickupAt }), first), BOOKED_AT];
      moves.forEach(([wait, ahead], index) => {
        now += wait * MINUTE;
        const event = {
          sequence: index + 2,
          occurredAt: new Date(now).toISOString(),
          pickupAt: new Date(now + ahead * MINUTE).toISOString(),
        };
        const moved = applyEvent(ride, event, { now, extrasOpenSince: BOOKED_AT });
        assert.ok(feeToCancel(moved, now) <= feeToCancel(ride, now));
        ride = moved;
      });
    },
  );
});
