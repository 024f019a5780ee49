// Makes a ride agree with what the gateway holds for it. The gateway does not go back in time with a
// restore, and people can act on it directly, so where the two differ it is right.
/** @import { Transaction } from '../../services/braintree/replies.js' */
/** @import { Refund } from '../rides/bill/record.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Call } from './calls.js' */
import { sumOf } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { leftOf, partsToRefund } from '../rides/bill/allocation.js';
import { balanceOf, endedBeforeRestore, standing } from '../rides/bill/balance.js';
import {
  forgiving,
  throughRestore,
  withFee,
  withGoodwill,
  withLineSet,
  withMovementUndone,
  withRefund,
} from '../rides/bill/facts.js';
import { areAllExtras, commonTo, shareOf, totalOf } from '../rides/bill/parts.js';
import { closedAs } from '../rides/lifecycle.js';
import { declined, held, withoutHold } from '../rides/payment.js';
import { isRefundRefused } from '../rides/plan.js';
import { isUnfinished } from './calls.js';
import { captured, needsHold, partsPaidBy } from './effects.js';
import { amountOf, asHold, reasonOf } from './orders.js';

/**
 * @param {Call} call
 * @param {Transaction} transaction
 */
const isAbout = ({ transactionId, request }, { id, orderId }) =>
  transactionId === id || request.orderId === orderId;

/**
 * A transaction that an unfinished call will account for is left to that call.
 * @param {Call[]} calls
 * @param {Transaction} transaction
 */
export const isInHand = (calls, transaction) =>
  calls.some((call) => isUnfinished(call) && isAbout(call, transaction));

/**
 * The call that moved a transaction's money.
 * @param {Call[]} calls
 * @param {Transaction} transaction
 */
const callBehind = (calls, transaction) =>
  calls.findLast(
    (call) =>
      call.kind === (transaction.type === 'sale' ? 'capture' : 'refund') && isAbout(call, transaction),
  );

/**
 * Money that went back in Braintree's panel. Out of a sale of extras it was for those, and otherwise it is goodwill.
 * @param {Ride} ride
 * @param {Pick<Refund, 'transactionId' | 'saleId' | 'amount' | 'at' | 'via'>} refund
 */
function withPanelRefund(ride, refund) {
  const sale = ride.bill.sales.find(({ transactionId }) => transactionId === refund.saleId);
  const reason = sale && areAllExtras(sale.parts) ? 'LINES' : 'GOODWILL';
  const parts = partsToRefund(ride, sale, refund.amount, reason);
  const { lines, refundPending, goodwill } = balanceOf(ride);
  // It is the refund that was owed already, if that was for a lowered line or would not go through.
  const isStuck = isRefundRefused(ride) || (ride.payment.refundWait?.failures ?? 0) > 0;
  const gift = Math.max(0, refund.amount - refundPending + (isStuck ? 0 : goodwill.pending));
  const cuts = reason === 'LINES' ? shareOf(commonTo(parts, lines), gift) : {};
  return withRefund(withGoodwill(forgiving(ride, cuts), gift - totalOf(cuts)), { ...refund, parts, reason });
}

/**
 * @param {Ride} ride
 * @param {Transaction} sale
 * @param {Call[]} calls
 * @param {number} now
 */
function withLedgersSale(ride, sale, calls, now) {
  const at = Math.min(Date.parse(sale.updatedAt), now);
  const isBeingVoided = calls.some(
    (call) => call.kind === 'void' && isUnfinished(call) && isAbout(call, sale),
  );
  if (isBeingVoided || sale.state === 'held' || sale.state === 'pending') return ride;
  if (sale.state === 'captured') {
    const call = callBehind(calls, sale);
    return captured(ride, sale, at, call ? partsPaidBy(ride, sale, call) : null);
  }
  if (ride.payment.hold?.transactionId === sale.id) return withoutHold(ride);
  const recorded = standing(ride.bill.sales).find(({ transactionId }) => transactionId === sale.id);
  if (!recorded) return ride;
  if (sale.state !== 'voided')
    return declined(withMovementUndone(ride, 'sales', sale.id, { at: iso(now), why: 'BOUNCED' }), now);
  const left = totalOf(leftOf(ride.bill, recorded));
  if (left === 0) return ride;
  // Someone who voids a capture in the panel means the rider to keep the money. After a restore, it may have been a server.
  return endedBeforeRestore(ride)
    ? withMovementUndone(ride, 'sales', sale.id, { at: iso(now), why: 'VOIDED' })
    : withPanelRefund(ride, {
        transactionId: sale.id,
        saleId: sale.id,
        amount: left,
        at: iso(at),
        via: 'VOID',
      });
}

/**
 * @param {Ride} ride
 * @param {Transaction} credit
 * @param {Call[]} calls
 * @param {number} now
 */
function withLedgersCredit(ride, credit, calls, now) {
  const { sales, refunds, goodwill, unexplained } = ride.bill;
  if (credit.state !== 'captured')
    return withMovementUndone(ride, 'refunds', credit.id, { at: iso(now), why: 'BOUNCED' });
  if (refunds.some(({ transactionId }) => transactionId === credit.id)) return ride;
  const refund = {
    transactionId: credit.id,
    saleId: String(credit.refundedId),
    amount: amountOf(credit),
    at: iso(Math.min(Date.parse(credit.createdAt), now)),
    via: /** @type {const} */ ('CARD'),
  };
  const reason = reasonOf(credit);
  if (!reason) return withPanelRefund(ride, refund);
  const sale = sales.find(({ transactionId }) => transactionId === refund.saleId);
  const call = callBehind(calls, credit);
  const parts = call?.request.parts ?? partsToRefund(ride, sale, refund.amount, reason);
  const refunded = withRefund(ride, { ...refund, parts, reason });
  if (call) return refunded;
  // Its cause was lost with a restore.
  if (reason === 'LINES') return withLineSet(refunded, 'ADJUSTMENT', unexplained - (parts.ADJUSTMENT ?? 0));
  const made = sumOf(standing(refunded.bill.refunds).filter((each) => each.reason === 'GOODWILL'));
  return withGoodwill(refunded, Math.max(0, made - goodwill));
}

/**
 * Only a completion captures the whole fare, and only a fee the base fare. Any other amount follows
 * an edit that was lost, and says nothing of how the ride ended.
 * @param {Ride} ride
 */
function withLostEnding(ride) {
  const { sales, fare } = ride.bill;
  const [first] = standing(sales);
  if (!isOpen(ride.status) || !first) return ride;
  const at = Date.parse(first.at);
  if (first.amount === fare.total) return closedAs(ride, 'COMPLETED', at);
  return first.amount === fare.baseFare ? withFee(closedAs(ride, 'CANCELLED', at), first.amount) : ride;
}

/**
 * Whether a server moved this money in a call that the database has no row for, which only a restore explains.
 * @param {Ride} ride
 * @param {Call[]} calls
 * @param {Transaction} transaction
 */
export const isForgotten = ({ bill }, calls, transaction) =>
  transaction.state === 'captured' &&
  (transaction.type === 'sale' || reasonOf(transaction) !== null) &&
  ![...bill.sales, ...bill.refunds].some(({ transactionId }) => transactionId === transaction.id) &&
  !callBehind(calls, transaction);

/**
 * A ride is charged, or gives up its last hold, only when it ends. Dispatch may have resent that ending already.
 * @param {Ride} ride
 * @param {Transaction[]} ledger
 * @param {Call[]} calls
 */
function showsLostEnding({ payment }, ledger, calls) {
  const sales = ledger.filter(({ type }) => type === 'sale');
  /** @param {Transaction} sale */
  const isNews = (sale) =>
    !calls.some(
      (call) => isAbout(call, sale) && (call.kind !== 'hold' || sale.id !== payment.hold?.transactionId),
    );
  return sales.some(isNews) && !sales.some(({ state }) => state === 'held');
}

/**
 * @param {Ride} before
 * @param {Transaction[]} ledger The ride's transactions, oldest first.
 * @param {{ calls: Call[], restoredAt: string | null, isReconciled: boolean }} known
 * @param {number} now
 * @returns {{ ride: Ride, strays: Transaction[] }} `ride` is `before` if they agree. Strays are holds to void.
 */
export function adopt(before, ledger, { calls, restoredAt, isReconciled }, now) {
  const isJustRestored = !isReconciled && restoredAt !== null && before.createdAt <= restoredAt;
  const hadEnded =
    ledger.some((each) => isForgotten(before, calls, each)) ||
    (isJustRestored && showsLostEnding(before, ledger, calls));
  // A restore that nobody recorded still shows in this ride's ledger.
  const start = throughRestore(before, hadEnded && !isJustRestored ? iso(now) : restoredAt, hadEnded);
  let ride = withLostEnding(
    ledger.reduce(
      (current, each) =>
        (each.type === 'sale' ? withLedgersSale : withLedgersCredit)(current, each, calls, now),
      start,
    ),
  );

  const strays = [];
  for (const sale of ledger) {
    if (sale.state !== 'held' || ride.payment.hold?.transactionId === sale.id || isInHand(calls, sale))
      continue;
    if (needsHold(ride, sale)) ride = held(ride, asHold(sale, Date.parse(sale.createdAt)));
    else strays.push(sale);
  }
  return { ride: ride === start && !hadEnded ? before : ride, strays };
}
