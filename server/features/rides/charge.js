/** @import { Charge, ExtraKind } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from './record.js' */
import { chargeLine, fareLines } from '../../../src/shared/rules/lines.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { receiptNumberOf } from './reference.js';
import { minutesOverFree } from './waiting.js';

/** @type {ExtraKind[]} */
export const EXTRA_KINDS = ['TOLL', 'WAITING', 'STOP'];

/** @param {Ride} ride */
export function extraLines(ride) {
  return EXTRA_KINDS.filter((kind) => kind !== 'WAITING' || minutesOverFree(ride) > 0)
    .map((kind) => chargeLine(kind, ride.extras[kind]?.amount ?? 0))
    .filter((line) => line.amount > 0);
}

/** @param {Ride} ride */
function knownLines(ride) {
  if (isOpen(ride.status)) return fareLines(ride.fare);
  if (ride.status === 'COMPLETED') return [...fareLines(ride.fare), ...extraLines(ride)];
  if (ride.cancelFee === 0) return [];
  return [chargeLine(ride.status === 'NO_SHOW' ? 'NO_SHOW_FEE' : 'CANCEL_FEE', ride.cancelFee)];
}

/** @param {Ride} ride */
export const knownTotal = (ride) => sumOf(knownLines(ride));

/**
 * The one source of both the receipt and the amount taken from the card.
 * @param {Ride} ride
 */
function linesOf(ride) {
  const lines = knownLines(ride);
  const { asCharged, waived } = ride.payment;
  const known = sumOf(lines);
  // What was waived was never paid, so a later correction comes out of it before anything is refunded.
  const forgiven = Math.min(waived, Math.max(0, known - amountCollected(ride)));
  const adjustment = asCharged ? asCharged.total - known : -forgiven;
  return adjustment === 0 ? lines : [...lines, chargeLine('ADJUSTMENT', adjustment)];
}

/** @param {Ride} ride */
export const totalOf = (ride) => sumOf(linesOf(ride));

/**
 * The operator's own refunds are a gift, and make nothing owed again.
 * @param {Ride} ride
 */
export const amountCollected = ({ payment }) =>
  sumOf(payment.captures) - sumOf(payment.refunds.filter(({ kind }) => kind === 'CORRECTION'));

/** @param {Ride} ride */
export const amountPaid = ({ payment }) => sumOf(payment.captures) - sumOf(payment.refunds);

/**
 * Negative when too much has been taken.
 * @param {Ride} ride
 */
export const amountOwed = (ride) => totalOf(ride) - amountCollected(ride);

/**
 * What the rider has paid, less whatever a correction is about to give back.
 * @param {Ride} ride
 */
export const amountKept = (ride) => Math.max(0, amountPaid(ride) + Math.min(0, amountOwed(ride)));

/**
 * What is left of the desk's refund. It shrinks if the money has gone back some other way.
 * @param {Ride} ride
 */
export const refundPending = (ride) =>
  ride.payment.promised ? Math.min(ride.payment.promised.amount, amountKept(ride)) : 0;

/**
 * Extras count only on a ride that is, or may yet be, completed.
 * @param {Ride} ride
 */
export const hasExtrasInReview = ({ extrasInReview, status }) =>
  extrasInReview !== null && (isOpen(status) || status === 'COMPLETED');

/**
 * Money moves only once a ride has ended, so this one's ending was lost with a restore.
 * @param {Ride} ride
 */
export const awaitsItsEnding = (ride) => isOpen(ride.status) && ride.payment.captures.length > 0;

/**
 * @param {Ride} ride
 * @returns {Charge['paymentStatus']}
 */
export function paymentStatusOf(ride) {
  const { hold, captures, declines } = ride.payment;
  if (awaitsItsEnding(ride)) return 'CAPTURED';
  if (!isOpen(ride.status) && amountOwed(ride) <= 0) {
    if (captures.length === 0) return 'VOIDED';
    return amountPaid(ride) > 0 ? 'CAPTURED' : 'REFUNDED';
  }
  if (hold) return 'AUTHORIZED';
  if (declines > 0) return 'FAILED';
  return isOpen(ride.status) ? 'VOIDED' : 'AUTHORIZED';
}

/**
 * @param {Ride} ride
 * @returns {Charge}
 */
export function chargeOf(ride) {
  const lines = linesOf(ride);
  const total = sumOf(lines);
  const { captures, refunds } = ride.payment;
  const paymentStatus = paymentStatusOf(ride);
  return {
    reservationId: ride.id,
    receiptNumber: receiptNumberOf(ride.id),
    operator: ride.market.operator,
    customer: ride.customer,
    expenseReference: ride.expenseReference,
    lines,
    waitingMinutes: lines.some(({ kind }) => kind === 'WAITING') ? minutesOverFree(ride) : null,
    total,
    currency: ride.fare.currency,
    capturedAt: captures.at(-1)?.at ?? null,
    paymentStatus,
    needsAuthentication: paymentStatus === 'FAILED' && ride.payment.needsAuthentication,
    due: isOpen(ride.status) && paymentStatus !== 'FAILED' ? 0 : Math.max(0, total - amountCollected(ride)),
    payments: captures.map(({ card, amount }) => ({ brand: card.brand, last4: card.last4, amount })),
    refunds: refunds.map(({ amount, at, kind }) => ({ amount, at, kind })),
    refundPending: refundPending(ride),
    extrasInReview: hasExtrasInReview(ride),
  };
}
