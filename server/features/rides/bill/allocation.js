// Which lines a sale pays for and a refund takes back. It is decided once, and then recorded with the money.
/** @import { Ride } from '../record.js' */
/** @import { Bill, Parts, Refund, Sale } from './record.js' */
import { sumOf } from '../../../../src/shared/rules/money.js';
import { balanceOf, standing } from './balance.js';
import { added, areAllExtras, commonTo, firstOf, less, shareOf, totalOf } from './parts.js';

/** @typedef {{ sale: Sale, amount: number, parts: Parts, reason: Refund['reason'] }} RefundPlan */

/** @param {{ parts: Parts }[]} movements */
const partsIn = (movements) => added(...movements.map(({ parts }) => parts));

/**
 * Goodwill is a gift, and leaves the lines paid.
 * @param {Bill} bill
 */
const paidPartsOf = ({ sales, refunds }) =>
  less(partsIn(standing(sales)), partsIn(standing(refunds).filter(({ reason }) => reason === 'LINES')));

/** @param {Ride} ride */
export const unpaidPartsOf = (ride) => less(balanceOf(ride).lines, paidPartsOf(ride.bill));

/**
 * What has not been refunded of a sale. A refund whose cause was lost with a restore names none of its parts.
 * @param {Bill} bill
 * @param {Sale} sale
 */
export function leftOf({ refunds }, { transactionId, amount, parts }) {
  const own = standing(refunds).filter(({ saleId }) => saleId === transactionId);
  return shareOf(less(parts, partsIn(own)), Math.max(0, amount - sumOf(own)));
}

/**
 * The first `amount` of what is still to be collected. Whatever the bill cannot account for is an adjustment.
 * @param {Ride} ride
 * @param {number} amount
 */
export function partsToCharge(ride, amount) {
  const { due, heldBack } = balanceOf(ride);
  const unpaid = unpaidPartsOf(ride);
  const setOff = firstOf(unpaid, Math.max(0, totalOf(unpaid) - due - heldBack));
  const parts = firstOf(less(unpaid, setOff), amount);
  return added(parts, { ADJUSTMENT: amount - totalOf(parts) });
}

/**
 * What a sale paid for lines that have since been lowered.
 * @param {Ride} ride
 * @param {Sale} sale
 */
const overpaidBy = (ride, sale) =>
  commonTo(leftOf(ride.bill, sale), less(paidPartsOf(ride.bill), balanceOf(ride).lines));

/**
 * Lowered lines come back first. Anything more is a share of all that is left of the sale, its tax included.
 * @param {Ride} ride
 * @param {Sale | undefined} sale
 * @param {number} amount
 * @param {Refund['reason']} reason
 * @returns {Parts}
 */
export function partsToRefund(ride, sale, amount, reason) {
  if (!sale) return { ADJUSTMENT: amount };
  const lowered = reason === 'LINES' ? shareOf(overpaidBy(ride, sale), amount) : {};
  const parts = added(lowered, shareOf(less(leftOf(ride.bill, sale), lowered), amount - totalOf(lowered)));
  return added(parts, { ADJUSTMENT: amount - totalOf(parts) });
}

/**
 * The next refund that is owed, out of one of `sales`. A lowered line goes back to the sale that paid it. The
 * rest comes from the fare's sale if it can, and in one piece, which is one line on the rider's statement.
 * @param {Ride} ride
 * @param {Sale[]} sales
 * @returns {RefundPlan | null}
 */
export function nextRefund(ride, sales) {
  const { refundPending, goodwill } = balanceOf(ride);
  const forLines = refundPending - goodwill.pending;
  const [reason, wanted] = /** @type {[Refund['reason'], number]} */ (
    forLines > 0 ? ['LINES', forLines] : ['GOODWILL', goodwill.pending]
  );
  /** @type {(sale: Sale, most: number) => RefundPlan} */
  function from(sale, most) {
    const amount = Math.min(wanted, most);
    return { sale, amount, reason, parts: partsToRefund(ride, sale, amount, reason) };
  }
  if (wanted === 0) return null;

  /** @param {Sale} sale */
  const roomIn = (sale) => totalOf(leftOf(ride.bill, sale));
  const overpaid = reason === 'LINES' ? sales.filter((sale) => totalOf(overpaidBy(ride, sale)) > 0) : [];
  const last = overpaid.pop();
  if (last) return from(last, overpaid.length > 0 ? totalOf(overpaidBy(ride, last)) : roomIn(last));
  const fareFirst = sales.toSorted((a, b) => Number(areAllExtras(a.parts)) - Number(areAllExtras(b.parts)));
  const sale = fareFirst.find((each) => roomIn(each) >= wanted) ?? fareFirst.find((each) => roomIn(each) > 0);
  return sale ? from(sale, roomIn(sale)) : null;
}
