// What a ride costs and what has been paid. The receipt, emails, statement, export and next payment
// step are all read from here.
/** @import { Ride } from '../record.js' */
/** @import { Bill, Movement, Parts } from './record.js' */
import { sumOf } from '../../../../src/shared/rules/money.js';
import { isOpen } from '../../../../src/shared/rules/status.js';
import { minutesOverFree } from '../waiting.js';
import { extrasOf } from './extras.js';
import { partsBy, partsOfFare, totalOf } from './parts.js';

/**
 * @typedef {object} Balance
 * @property {Parts} claimed The fare or fee as it was fixed, and extras as dispatch states them.
 * @property {Parts} lines What stands of those.
 * @property {number} heldBack What would be charged, were it not for a restore.
 * @property {number} owed The lines, less goodwill and what is held back.
 * @property {number} paid
 * @property {number} due
 * @property {number} refundPending
 * @property {{ made: number, pending: number, setOff: number }} goodwill What is set off has lowered a charge instead.
 * @property {boolean} isInReview
 */

/**
 * @template {Movement} M
 * @param {M[]} movements
 */
export const standing = (movements) => movements.filter(({ undone }) => undone === null);

/**
 * Money moves only once a ride has ended, so this one's ending was lost with a restore.
 * @param {Ride} ride
 */
export const awaitsItsEnding = ({ status, bill }) => isOpen(status) && standing(bill.sales).length > 0;

/**
 * What the desk did to such a ride may have been lost, so only the desk can charge it more.
 * @param {Ride} ride
 */
export const endedBeforeRestore = (ride) => {
  const { restore } = ride.bill;
  if (!restore) return false;
  return ride.closedAt === null ? awaitsItsEnding(ride) : restore.hadEnded || ride.closedAt <= restore.at;
};

/** @param {Bill} bill */
const approvalSinceRestore = ({ approved, restore }) =>
  approved && restore && approved.at >= restore.at ? approved : null;

/**
 * It is open, but gave up its hold after the backup that was restored, and the desk has yet to say that it stands.
 * @param {Ride} ride
 */
export const mayHaveEnded = (ride) =>
  isOpen(ride.status) &&
  ride.bill.restore?.hadEnded === true &&
  !awaitsItsEnding(ride) &&
  !approvalSinceRestore(ride.bill);

/** @param {Pick<Ride, 'status'>} ride */
export const feeKindOf = ({ status }) => (status === 'NO_SHOW' ? 'NO_SHOW_FEE' : 'CANCEL_FEE');

/**
 * Extras count only on a ride that is, or may yet be, completed.
 * @param {Ride} ride
 */
export const liveExtrasOf = ({ status, bill }) =>
  isOpen(status) || status === 'COMPLETED' ? extrasOf(bill) : [];

/** @param {Ride} ride */
function linesOf(ride) {
  const { status, bill } = ride;
  const extras = liveExtrasOf(ride);
  /** @type {Parts} */
  const claimed =
    isOpen(status) || status === 'COMPLETED' ? partsOfFare(bill.fare) : { [feeKindOf(ride)]: bill.fee };
  const lines = partsBy((part) => Math.min(claimed[part] ?? 0, bill.desk[part]?.amount ?? Infinity));
  for (const { kind, claim, amount } of status === 'COMPLETED' ? extras : []) {
    if (kind === 'WAITING' && minutesOverFree(ride) === 0) continue;
    claimed[kind] = claim;
    if (amount > 0) lines[kind] = amount;
  }
  if (bill.unexplained > 0) lines.ADJUSTMENT = bill.unexplained;
  return { claimed, lines, hasExtrasInReview: extras.some(({ isInReview }) => isInReview) };
}

/**
 * @param {Ride} ride
 * @returns {Balance}
 */
function workOut(ride) {
  const { sales, refunds, goodwill } = ride.bill;
  const { claimed, lines, hasExtrasInReview } = linesOf(ride);
  const paid = sumOf(standing(sales)) - sumOf(standing(refunds));
  const given = Math.min(goodwill, totalOf(lines));
  const wanted = totalOf(lines) - given;
  const allowed = approvalSinceRestore(ride.bill)?.amount ?? 0;
  const owed = endedBeforeRestore(ride) ? Math.min(wanted, Math.max(0, paid, allowed)) : wanted;
  const refundPending = isOpen(ride.status) ? 0 : Math.max(0, paid - owed);
  const made = Math.min(given, sumOf(standing(refunds).filter(({ reason }) => reason === 'GOODWILL')));
  const pending = Math.min(given - made, refundPending);
  return {
    claimed,
    lines,
    heldBack: wanted - owed,
    owed,
    paid,
    due: Math.max(0, owed - paid),
    refundPending,
    goodwill: { made, pending, setOff: given - made - pending },
    isInReview: hasExtrasInReview || (wanted > owed && !isOpen(ride.status)),
  };
}

/** @type {WeakMap<Ride, Balance>} A ride is never changed in place, and one save asks a dozen times. */
const balances = new WeakMap();

/** @param {Ride} ride */
export function balanceOf(ride) {
  const balance = balances.get(ride) ?? workOut(ride);
  balances.set(ride, balance);
  return balance;
}

/**
 * The fee for cancelling or not showing up, less what the desk has taken off it.
 * @param {Ride} ride
 */
export const feeOf = (ride) => balanceOf(ride).lines[feeKindOf(ride)] ?? 0;
