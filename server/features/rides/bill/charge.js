// The bill as its rider sees it.
/** @import { Charge, ChargeLine, LineKind } from '../../../../src/shared/rules/types.js' */
/** @import { Ride } from '../record.js' */
/** @import { Bill, Parts } from './record.js' */
import { chargeLine, EXTRA_KINDS, fareLines } from '../../../../src/shared/rules/lines.js';
import { sumOf } from '../../../../src/shared/rules/money.js';
import { isOpen } from '../../../../src/shared/rules/status.js';
import { receiptNumberOf } from '../reference.js';
import { minutesOverFree } from '../waiting.js';
import { awaitsItsEnding, balanceOf, feeKindOf, standing } from './balance.js';
import { documentsOf } from './documents.js';
import { entriesIn, less, partsBy, partsOfFare, totalOf } from './parts.js';

/**
 * The fare's lines as they were quoted, less what the desk has taken off them.
 * @param {Bill['fare']} fare
 * @param {Parts} shown
 */
function loweredFareLines(fare, shown) {
  const lines = fareLines(fare);
  const cuts = less(partsOfFare(fare), shown);
  if (totalOf(cuts) === 0) return lines;
  /** @type {(line: ChargeLine, part: keyof Parts) => void} */
  function lower(line, part) {
    const cut = Math.min(line.amount, cuts[part] ?? 0);
    line.amount -= cut;
    cuts[part] = (cuts[part] ?? 0) - cut;
  }
  const taxed = lines.filter(({ kind }) => kind === 'TAXES_FEES');
  // The tax is the line that bears its rate or, where the market gives it no name, part of the first.
  lower(taxed.find(({ name, amount }) => name?.endsWith('%') && amount === fare.tax) ?? taxed[0], 'TAX');
  for (const line of lines.toReversed()) lower(line, line.kind);
  return lines;
}

/**
 * A line that was waived is still shown, and comes off again with the other adjustments.
 * @param {Ride} ride
 */
function linesOf(ride) {
  const { status, bill } = ride;
  const { claimed, lines, owed, goodwill } = balanceOf(ride);
  const shown = partsBy((part) =>
    Math.min(claimed[part] ?? 0, (lines[part] ?? 0) + (bill.desk[part]?.waived ?? 0)),
  );
  /** @type {LineKind[]} */
  const others = [feeKindOf(ride), ...EXTRA_KINDS];
  const known = [
    ...(isOpen(status) || status === 'COMPLETED' ? loweredFareLines(bill.fare, shown) : []),
    ...others.flatMap((kind) => (shown[kind] ? chargeLine(kind, shown[kind]) : [])),
  ];
  const adjustment = owed + goodwill.made + goodwill.pending - sumOf(known);
  return adjustment === 0 ? known : [...known, chargeLine('ADJUSTMENT', adjustment)];
}

/**
 * @param {Ride} ride
 * @returns {Charge['paymentStatus']}
 */
export function paymentStatusOf(ride) {
  const { hold, declines } = ride.payment;
  if (awaitsItsEnding(ride)) return 'CAPTURED';
  const { due, paid, heldBack } = balanceOf(ride);
  if (!isOpen(ride.status) && due === 0) {
    if (standing(ride.bill.sales).length > 0) return paid > 0 ? 'CAPTURED' : 'REFUNDED';
    return heldBack > 0 ? 'AUTHORIZED' : 'VOIDED';
  }
  if (hold) return 'AUTHORIZED';
  if (declines > 0) return 'FAILED';
  return isOpen(ride.status) ? 'VOIDED' : 'AUTHORIZED';
}

/** @param {Parts} parts */
const kindsIn = (parts) => [
  ...new Set(entriesIn(parts).map(([part]) => (part === 'TAX' ? 'TAXES_FEES' : part))),
];

/**
 * @param {Ride} ride
 * @returns {Charge}
 */
export function chargeOf(ride) {
  const { bill } = ride;
  const { due, refundPending, isInReview } = balanceOf(ride);
  const lines = linesOf(ride);
  const sales = standing(bill.sales);
  const paymentStatus = paymentStatusOf(ride);
  const receiptNumber = receiptNumberOf(ride.id);
  return {
    reservationId: ride.id,
    receiptNumber,
    operator: ride.market.operator,
    customer: bill.customer,
    expenseReference: bill.expenseReference,
    lines,
    waitingMinutes: lines.some(({ kind }) => kind === 'WAITING') ? minutesOverFree(ride) : null,
    total: sumOf(lines),
    currency: bill.fare.currency,
    capturedAt: sales.at(-1)?.at ?? null,
    paymentStatus,
    needsAuthentication: paymentStatus === 'FAILED' && ride.payment.needsAuthentication,
    due: isOpen(ride.status) && paymentStatus !== 'FAILED' ? 0 : due,
    payments: sales.map(({ card, amount, parts }) => ({
      brand: card.brand,
      last4: card.last4,
      amount,
      paidFor: kindsIn(parts),
    })),
    refunds: standing(bill.refunds).map(({ amount, at, reason, via }) => ({
      amount,
      at,
      kind: reason === 'LINES' ? 'CORRECTION' : 'OPERATOR',
      toCard: via !== 'OTHER',
    })),
    refundPending,
    extrasInReview: isInReview,
    documents: documentsOf(bill).flatMap(({ type, number, cites, at, amount, parts }) =>
      number && number !== receiptNumber ? { type, number, cites, at, amount, tax: parts.TAX ?? 0 } : [],
    ),
  };
}
