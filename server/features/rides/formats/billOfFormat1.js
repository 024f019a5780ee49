// Format 1 kept amounts, but not what each was for. That is worked out here once, from the amounts.
/** @import { ExtraKind } from '../../../../src/shared/rules/types.js' */
/** @import { Bill, Claim, Parts, Refund, Sale } from '../bill/record.js' */
/** @import { Ride } from '../record.js' */
import { sumOf } from '../../../../src/shared/rules/money.js';
import { leftOf, partsToCharge } from '../bill/allocation.js';
import { balanceOf } from '../bill/balance.js';
import { forgiving, withBill, withGoodwill } from '../bill/facts.js';
import { added, areAllExtras, firstOf, less, partsBy, shareOf, totalOf } from '../bill/parts.js';
import { EXTRA_KINDS } from '../../../../src/shared/rules/lines.js';
import { receiptNumberOf } from '../reference.js';

/**
 * @typedef {Partial<Record<ExtraKind, { amount: number, sequence: number }>>} OldExtras
 * @typedef {Pick<Sale, 'transactionId' | 'amount' | 'card' | 'at'> & { refuses?: Sale['refuses'] }} OldCapture
 * @typedef {{ transactionId: string, refundedId: string, amount: number, at: string, kind: string }} OldRefund
 */

/**
 * What was charged stands whatever the limit, and what waited for review still does.
 * @param {OldExtras} charged
 * @param {OldExtras | null} inReview
 * @returns {Claim[]}
 */
function claimsOf(charged, inReview) {
  const amounts = Object.fromEntries(Object.entries(charged).map(([kind, { amount }]) => [kind, amount]));
  const limit = totalOf(amounts);
  const stated = Object.entries(inReview ?? charged).map(([kind, { amount, sequence }]) => ({
    sequence,
    amounts: { [kind]: amount },
    limit,
  }));
  if (stated.length === 0) return [];
  // Dispatch counts from 1, so this comes before any event of its own.
  return [{ sequence: 0, amounts, limit }, ...stated.sort((a, b) => a.sequence - b.sequence)];
}

/**
 * Any of them may be the desk's figure, so a higher claim goes to review.
 * @param {OldExtras} charged
 * @returns {Bill['desk']}
 */
const asSetByDesk = (charged) =>
  Object.fromEntries(
    Object.entries(charged).map(([kind, { amount }]) => [
      kind,
      { amount, claim: amount, forgiven: 0, waived: 0, isFinal: false },
    ]),
  );

/**
 * The fare or fee was always taken in one piece, though not always first.
 * @param {Ride} ride
 * @param {OldCapture[]} captures
 * @param {boolean} isAsCharged It was restored, and may have been charged at the price of an edit that was lost.
 * @returns {Sale[]}
 */
function salesOf(ride, captures, isAsCharged) {
  const { lines } = balanceOf(ride);
  let extras = partsBy((part) => lines[part], EXTRA_KINDS);
  const price = ride.closedAt === null ? {} : less(lines, extras);
  const ofPrice =
    captures.find(({ amount }) => amount === totalOf(price)) ??
    captures.find(({ amount }) => amount > totalOf(price) || isAsCharged);
  const lowered = isAsCharged
    ? undefined
    : EXTRA_KINDS.find((kind) => ride.bill.claims[0]?.amounts[kind] !== undefined);
  return captures.map((capture) => {
    const { transactionId, amount, card, at, refuses = null } = capture;
    const known = firstOf(capture === ofPrice ? added(price, extras) : extras, amount);
    extras = less(extras, known);
    const parts = added(known, { [lowered ?? 'ADJUSTMENT']: amount - totalOf(known) });
    return {
      transactionId,
      amount,
      card,
      at,
      refuses,
      parts,
      mail: 'QUEUED',
      number: receiptNumberOf(ride.id),
      undone: null,
    };
  });
}

/**
 * @param {Ride} ride
 * @param {Sale[]} sales
 * @param {OldRefund[]} old
 */
function refundsOf(ride, sales, old) {
  /** @type {Refund[]} */
  const refunds = [];
  for (const { transactionId, refundedId: saleId, amount, at, kind } of old) {
    const sale = sales.find((each) => each.transactionId === saleId);
    const left = sale ? leftOf({ ...ride.bill, refunds }, sale) : {};
    const reason = kind === 'CORRECTION' ? 'LINES' : 'GOODWILL';
    /** @type {Parts} */
    const parts =
      reason === 'LINES' ? less(left, firstOf(left, totalOf(left) - amount)) : shareOf(left, amount);
    const via = transactionId === saleId ? 'VOID' : 'CARD';
    refunds.push({
      transactionId,
      saleId,
      amount,
      at,
      reason,
      via,
      parts,
      number: receiptNumberOf(ride.id),
      undone: null,
    });
  }
  return refunds;
}

/**
 * @param {Ride} bare With a new ride's bill.
 * @param {Record<string, any>} old
 */
export function withBillOfFormat1(bare, old) {
  const { captures, refunds: oldRefunds = [], promised, waived = 0, asCharged } = old.payment;
  const billed = withBill(bare, {
    fee: old.cancelFee,
    claims: claimsOf(old.extras, old.extrasInReview),
    desk: bare.deskActs > 0 ? asSetByDesk(old.extras) : {},
    expenseReference: old.expenseReference ?? null,
  });
  const known = totalOf(balanceOf(billed).lines);
  const sales = salesOf(billed, captures, Boolean(asCharged));
  const refunds = refundsOf(billed, sales, oldRefunds);
  const gifts = refunds.filter(({ reason }) => reason === 'GOODWILL');
  const collected = sumOf(sales) - sumOf(refunds) + sumOf(gifts);

  // A sale of extras that the operator gave back whole, and dispatch then withdrew, has been put right once already.
  const wholeExtras = gifts.filter(({ saleId, amount }) =>
    sales.some((sale) => sale.transactionId === saleId && sale.amount === amount && areAllExtras(sale.parts)),
  );
  const countedTwice = Math.min(sumOf(wholeExtras), Math.max(0, collected - (asCharged?.total ?? known)));
  const paid = withBill(billed, { sales, refunds, goodwill: sumOf(gifts) - countedTwice });
  const forgiven = asCharged ? 0 : Math.min(waived, Math.max(0, known - collected));
  const ride = withGoodwill(
    forgiven > 0 ? forgiving(paid, partsToCharge(paid, forgiven), { isWaiver: true }) : paid,
    promised?.amount ?? 0,
  );
  if (!asCharged) return ride;
  return withBill(ride, {
    unexplained: bare.closedAt === null ? asCharged.total : Math.max(0, asCharged.total - known),
    restore: bare.closedAt !== null && asCharged.isAbove ? null : { at: old.updatedAt, hadEnded: true },
  });
}
