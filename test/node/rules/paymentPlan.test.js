import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setBack } from '../../../server/features/payments/pace.js';
import { amountKept, amountPaid, totalOf } from '../../../server/features/rides/charge.js';
import {
  captured,
  held,
  notGivenBack,
  promiseOf,
  refunded,
  uncaptured,
  withPayment,
} from '../../../server/features/rides/payment.js';
import { isSettled, nextPaymentStep } from '../../../server/features/rides/plan.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { forAll } from '../../support/property.js';
import { bookedRide, completedRide } from '../../support/seed.js';

const BOOKED_AT = Date.parse('2027-01-05T12:00:00Z');

/** Takes the plan's steps at a gateway that grants all of them, but voids nothing that has settled. */
function follow(start, settledIds) {
  let ride = start;
  for (let steps = 0, step; (step = nextPaymentStep(ride)); steps += 1) {
    assert.ok(steps < 30, 'the plan goes round in circles');
    const { action, amount, hold, capture, byDesk } = step;
    const transactionId = crypto.randomUUID();
    if (action === 'hold') ride = held(ride, { transactionId, amount });
    else if (action === 'capture') ride = captured(ride, { transactionId: hold.transactionId, amount });
    else if (action === 'refund')
      ride = refunded(ride, {
        transactionId,
        refundedId: capture.transactionId,
        amount,
        kind: byDesk ? 'OPERATOR' : 'CORRECTION',
        byDesk,
      });
    else if (settledIds.includes(capture.transactionId))
      ride = notGivenBack(ride, capture.transactionId, 'void');
    else ride = uncaptured(ride, capture.transactionId);
  }
  return ride;
}

test('however a toll rises and falls, the rider ends up paying the receipt, and the fare is left alone', () => {
  const paid = completedRide({ bookedAt: BOOKED_AT });
  const [fare] = paid.payment.captures;
  forAll(
    fc.array(fc.record({ amount: fc.nat(30_000), afterSettlement: fc.boolean() }), { maxLength: 6 }),
    (tolls) => {
      let [ride, settledIds] = [paid, []];
      for (const { amount, afterSettlement } of tolls) {
        if (afterSettlement) settledIds = ride.payment.captures.map(({ transactionId }) => transactionId);
        ride = follow({ ...ride, extras: { TOLL: { amount } } }, settledIds);
        assert.deepEqual(
          [amountPaid(ride), isSettled(ride), ride.payment.captures[0]],
          [fare.amount + amount, true, fare],
        );
        assert.ok(ride.payment.refunds.every(({ refundedId }) => refundedId !== fare.transactionId));
      }
    },
  );
});

test('pauses never shrink, and in an outage never pass a minute', () => {
  const call = { createdAt: new Date(BOOKED_AT).toISOString(), request: {} };
  forAll(fc.constantFrom('outage', 'operator'), fc.integer({ min: 1, max: 2000 }), (reason, setbacks) => {
    const ride = bookedRide({ bookedAt: BOOKED_AT });
    const pauseAfter = (count) =>
      Date.parse(setBack({ ...ride, payment: { setbacks: count } }, call, reason).payment.pausedUntil) -
      BOOKED_AT;
    assert.ok(pauseAfter(setbacks) >= pauseAfter(setbacks - 1));
    assert.ok(reason !== 'outage' || pauseAfter(setbacks) <= MINUTE);
  });
});

test("among tolls that rise and fall, the desk's refunds are made in full, are never charged again, and never pass what was paid", () => {
  const paid = completedRide({ bookedAt: BOOKED_AT });
  forAll(fc.array(fc.tuple(fc.boolean(), fc.nat(20_000)), { maxLength: 8 }), (changes) => {
    let ride = paid;
    for (const [isRefund, amount] of changes) {
      const before = amountPaid(ride);
      const promised = promiseOf(Math.min(amount, amountKept(ride)));
      const changed = isRefund ? withPayment(ride, { promised }) : { ...ride, extras: { TOLL: { amount } } };
      ride = follow(
        changed,
        ride.payment.captures.map(({ transactionId }) => transactionId),
      );
      if (isRefund) assert.equal(amountPaid(ride), before - promised.amount);
      assert.ok(amountPaid(ride) >= 0 && amountPaid(ride) <= totalOf(ride) && isSettled(ride));
    }
  });
});

test("a desk refund that overtakes a toll's correction leaves the correction its share", () => {
  const paid = completedRide({ bookedAt: BOOKED_AT });
  const amounts = fc.tuple(fc.integer({ min: 1, max: 3000 }), fc.nat(3000), fc.nat(20_000));
  forAll(amounts, ([lowerBy, toll, wanted]) => {
    const tolled = follow({ ...paid, extras: { TOLL: { amount: toll + lowerBy } } }, []);
    const lowered = { ...tolled, extras: { TOLL: { amount: toll } } };
    const promised = promiseOf(Math.min(wanted, amountKept(lowered)));
    const ride = follow(
      withPayment(lowered, { promised, pausedUntil: new Date(BOOKED_AT).toISOString() }),
      tolled.payment.captures.map(({ transactionId }) => transactionId),
    );
    assert.equal(amountPaid(ride), paid.fare.total + toll - promised.amount);
  });
});
