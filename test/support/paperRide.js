// A ride without a server: the real rules, effects and adoption, against a gateway that is a list.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ACTS } from '../../server/features/desk/acts/all.js';
import { applyEvent } from '../../server/features/dispatch/applyEvent.js';
import { adopt } from '../../server/features/payments/adopt.js';
import { EFFECTS } from '../../server/features/payments/effects.js';
import { newOrderId } from '../../server/features/payments/orders.js';
import { numbered } from '../../server/features/rides/bill/facts.js';
import { TOPICS } from '../../server/features/notices/topics.js';
import { noticesAfter } from '../../server/features/rides/news.js';
import { droppedHold, withConsequences } from '../../server/features/rides/consequences.js';
import { withoutHold } from '../../server/features/rides/payment.js';
import { nextPaymentStep } from '../../server/features/rides/plan.js';
import { Problem } from '../../server/platform/problem.js';
import { DAY } from '../../src/shared/rules/limits.js';
import { fromDecimal, toDecimal } from '../../src/shared/rules/money.js';
import { bookedRide } from './seed.js';

export const BOOKED_AT = Date.parse('2027-01-05T12:00:00Z');
const cents = ({ amount }) => fromDecimal(amount, 'USD');

export function paperRide() {
  const self = { ride: bookedRide({ bookedAt: BOOKED_AT }), ledger: [], mails: [] };
  const { ledger, mails } = self;
  const calls = [];
  const counts = { invoice: 0, creditNote: 0 };
  let now = BOOKED_AT;
  const find = (id) => ledger.find((each) => each.id === id);

  function transaction(fields) {
    const at = new Date(now).toISOString();
    const [{ card }, { merchantAccountId }] = [self.ride.payment, self.ride.market];
    const made = { id: randomUUID(), type: 'sale', currency: 'USD', card, merchantAccountId, ...fields };
    ledger.push(
      Object.assign(made, { amount: toDecimal(fields.amount, 'USD'), createdAt: at, updatedAt: at }),
    );
    return made;
  }
  const { transactionId: id, amount, orderId } = self.ride.payment.hold;
  transaction({ id, amount, orderId, state: 'held' });

  function save(changed) {
    const before = self.ride;
    self.ride = numbered(withConsequences(before, changed, now), {
      invoice: () => `INV-${(counts.invoice += 1)}`,
      creditNote: () => `CN-${(counts.creditNote += 1)}`,
    });
    const dropped = droppedHold(before, self.ride);
    if (dropped) find(dropped.transactionId).state = 'voided';
    mails.push(...noticesAfter(TOPICS, before, self.ride, now));
  }

  /** What the gateway does with a step. */
  function answer(step, request) {
    const sale = find((step.hold ?? step.sale)?.transactionId);
    const done = (made) => ({ is: 'done', transaction: { ...made } });
    if (step.action === 'hold') return done(transaction({ ...request, state: 'held' }));
    if (step.action === 'capture')
      return done(Object.assign(sale, { state: 'captured', amount: toDecimal(step.amount, 'USD') }));
    if (step.action === 'void') return done(sale.isSettled ? sale : Object.assign(sale, { state: 'voided' }));
    if (!sale.isSettled) return { is: 'refused', reason: 'unsettled', code: '91506' };
    const refunded = ledger.filter(({ refundedId }) => refundedId === sale.id).map(cents);
    assert.ok(
      refunded.reduce((sum, each) => sum + each, step.amount) <= cents(sale),
      'refunds pass their sale',
    );
    return done(transaction({ ...request, type: 'credit', state: 'captured', refundedId: sale.id }));
  }

  /** Takes the next step, whenever it is due. Gives false if there is none, or the gateway put it off. */
  function step() {
    const next = nextPaymentStep(self.ride);
    if (!next) return false;
    if (next.action === 'release') return (save(withoutHold(self.ride)), true);
    const { amount, parts, reason, action: kind } = next;
    const request = {
      amount,
      parts,
      orderId: newOrderId(self.ride.id, reason),
      cardId: self.ride.payment.methodId,
    };
    const transactionId = (next.hold ?? next.sale)?.transactionId ?? null;
    const call = { kind, request, transactionId, createdAt: new Date(now).toISOString(), dueAt: null };
    calls.push(call);
    const outcome = answer(next, request);
    save(EFFECTS[kind](call, outcome, self.ride, now).ride);
    return outcome.is === 'done';
  }

  function settle() {
    for (const each of ledger) if (each.state === 'captured') each.isSettled = true;
  }

  function run() {
    for (let steps = 0; step(); steps += 1) assert.ok(steps < 40, 'the plan goes round in circles');
  }

  return Object.assign(self, {
    step,
    run,
    settle,
    dispatch(event) {
      const occurredAt = new Date(BOOKED_AT).toISOString();
      save(applyEvent(self.ride, { occurredAt, ...event }, { now, extrasOpenSince: BOOKED_AT }));
    },
    /** Gives whether the desk offered and took it. Fields that are not typed keep what the form shows. */
    act(name, typed) {
      const act = ACTS[name];
      if (!act.isOffered(self.ride, now)) return false;
      const shown = Object.fromEntries(
        (act.fields?.(self.ride) ?? []).map((field) => [field.name, field.value]),
      );
      try {
        save(act.plan(self.ride, { ...shown, ...typed }, now).after);
        return true;
      } catch (error) {
        if (error instanceof Problem) return false;
        throw error;
      }
    },
    /** The bank refuses one of the sales that have yet to settle. */
    bounce(pick) {
      const sales = ledger.filter(
        ({ type, state, isSettled }) => type === 'sale' && state === 'captured' && !isSettled,
      );
      if (sales.length === 0) return;
      sales[pick % sales.length].state = 'bounced';
      save(adopt(self.ride, ledger, { calls, restoredAt: null, isReconciled: true }, now).ride);
    },
    /** Lets everything that is owed either way move. */
    finish() {
      for (const day of [1, 2, 3]) {
        now = BOOKED_AT + day * DAY;
        run();
        settle();
      }
    },
    /** Sales less refunds, as the gateway has them. */
    net: () =>
      ledger
        .filter(({ state }) => state === 'captured')
        .reduce((sum, each) => sum + cents(each) * (each.type === 'sale' ? 1 : -1), 0),
  });
}
