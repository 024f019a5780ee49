import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { applyEvent } from '../../../server/features/dispatch/applyEvent.js';
import { balanceOf } from '../../../server/features/rides/bill/balance.js';
import { documentsOf } from '../../../server/features/rides/bill/documents.js';
import { totalOf } from '../../../server/features/rides/bill/parts.js';
import { nextPaymentStep } from '../../../server/features/rides/plan.js';
import { FORMAT } from '../../../server/features/rides/record.js';
import { upgraded } from '../../../server/features/rides/upgrade.js';
import { reservationOf } from '../../../server/features/rides/view.js';
import { asFarAs } from '../../support/asFarAs.js';

/** Rides as 0.2.0 stored them, each with the charge that it showed. */
const BILLS = JSON.parse(readFileSync(new URL('../../fixtures/0.2.0/bills.json', import.meta.url), 'utf8'));
const rideAfter = (story) => upgraded(BILLS[story].record);

/** Where 0.2.0 was wrong, or left a charge to chance. */
const PUT_RIGHT = {
  'goodwill that a correction swallowed': { charge: { refundPending: 1000 }, step: ['refund', 1000] },
  'a correction that a restore lost': { charge: { extrasInReview: true } },
};
const UNDER_WAY = { 'a refund that waits for settlement': ['refund', 1000], 'an unpaid toll': ['hold', 700] };

for (const [story, { reply }] of Object.entries(BILLS)) {
  test(`${story} reads as it did in 0.2.0, keeps its number, and moves no money unasked`, () => {
    const ride = rideAfter(story);
    const expected = { ...reply, charge: { ...reply.charge, ...PUT_RIGHT[story]?.charge } };
    assert.deepEqual(asFarAs(expected, reservationOf(ride)), expected);
    const step = nextPaymentStep(ride);
    assert.deepEqual(step && [step.action, step.amount], PUT_RIGHT[story]?.step ?? UNDER_WAY[story] ?? null);
    for (const { number, amount, parts } of documentsOf(ride.bill))
      assert.deepEqual([number, totalOf(parts)], [reply.charge.receiptNumber, amount]);
  });
}

test("0.2.0's sales are put down to what they paid for, whatever their order", () => {
  const isToll = (story) =>
    reservationOf(rideAfter(story)).charge.payments.map(({ paidFor }) => String(paidFor) === 'TOLL');
  assert.deepEqual(isToll('a fare that bounced and was charged again'), [true, false]);
  assert.deepEqual(isToll('a waived fare, and then a toll'), [true]);
  assert.deepEqual(isToll('a toll lowered after settlement'), [false, true]);
});

test("what the desk did in 0.2.0 outlasts dispatch's restating, or an older event", () => {
  const dueAfter = (story, amount, sequence) => {
    const ride = rideAfter(story);
    const event = { sequence, occurredAt: ride.closedAt, extras: [{ kind: 'TOLL', amount }] };
    const { due, refundPending } = balanceOf(
      applyEvent(ride, event, { now: Date.parse(ride.closedAt), extrasOpenSince: 0 }),
    );
    return due - refundPending;
  };
  assert.equal(dueAfter('a toll that the desk corrected', 6940, 99), 0);
  assert.equal(dueAfter('a waived toll', 700, 99), 0);
  assert.equal(dueAfter('a toll that the desk approved', 100, 1), 0);
  assert.equal(dueAfter('a toll that the desk approved', 15_000, 99), -5000);
});

test('a refund that 0.2.0 had promised is still made on a ride that has a waiver too', () => {
  const { record } = BILLS['a waived toll'];
  const ride = upgraded({ ...record, payment: { ...record.payment, promised: { amount: 700 } } });
  const { refundPending, total } = reservationOf(ride).charge;
  assert.deepEqual([refundPending, total], [700, record.fare.total]);
});

test("a record that lacks 0.2.0's fields is neither shared nor in review", () => {
  const { shareToken, extrasInReview, relay, thread, meeting, followed, customer, passengerName, ...older } =
    BILLS['a toll lowered after settlement'].record;
  const { isShared, charge, flight, passengerName: guest } = reservationOf(upgraded(older));
  assert.deepEqual([isShared, charge.extrasInReview, flight, guest], [false, false, null, null]);
});

test("the next release's record is used as it is, and one from further ahead is refused", () => {
  const next = { ...rideAfter('an unpaid toll'), format: FORMAT + 1 };
  assert.equal(upgraded(next), next);
  assert.throws(() => upgraded({ ...next, format: FORMAT + 2 }), { code: 'UNAVAILABLE' });
});
