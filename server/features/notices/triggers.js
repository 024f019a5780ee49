// Which change of a ride raises which topic.
/** @import { Ride } from '../rides/record.js' */
/** @import { Trigger } from './topic.js' */
import { isDeepStrictEqual } from 'node:util';
import { looksLikeSameCard } from '../../../src/shared/rules/cards.js';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { haveSameDetails } from '../../../src/shared/rules/rideDetails.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { balanceOf } from '../rides/bill/balance.js';
import { paymentStatusOf } from '../rides/bill/charge.js';

/** @typedef {(before: Ride, after: Ride) => boolean} Test */
/** @typedef {{ transactionId: string, amount: number }} Movement */

/** @param {Ride} ride */
export const isScheduled = ({ type }) => type === 'PRE_ARRANGED';

/** @type {Test} */
const isEdit = (before, after) =>
  after.schedule.replans !== before.schedule.replans || !haveSameDetails(before.details, after.details);

/** @type {(status: Ride['status']) => Test} */
export const reached = (status) => (before, after) => after.status === status && before.status !== status;

/** @param {Ride} ride */
const isRidersChoice = ({ cancelReason }) => cancelReason === 'RIDER' || cancelReason === 'ACCOUNT_DELETED';

/** @type {Test} */
export const edited = (before, after) => (isScheduled(before) || isScheduled(after)) && isEdit(before, after);

/** @type {Test} */
export const cancelledByRider = (before, after) =>
  reached('CANCELLED')(before, after) && isRidersChoice(after) && isScheduled(after);

/** @type {Test} */
export const cancelledForRider = (before, after) =>
  reached('CANCELLED')(before, after) && !isRidersChoice(after);

/** @type {Test} */
export const confirmed = (before, after) => before.status === 'REQUESTED' && after.status === 'CONFIRMED';

/** @type {Test} The first chauffeur. The news of an arrival names the car itself. */
export const assigned = (before, after) =>
  !before.dispatch.assignment &&
  after.dispatch.assignment !== null &&
  after.dispatch.changes.length === 0 &&
  isBeforeBoarding(after.status) &&
  !reached('ARRIVED')(before, after);

/** @type {Test} */
const hasNewChange = (before, after) => !isDeepStrictEqual(after.dispatch.changes, before.dispatch.changes);

/** @type {Test} */
export const unassigned = (before, after) => hasNewChange(before, after) && !after.dispatch.assignment;

/** @type {Test} */
export const reassigned = (before, after) =>
  hasNewChange(before, after) && after.dispatch.assignment !== null;

/** @type {Trigger} */
export const waitingEnds = (before, { schedule: { warnedOfWaiting } }, now) =>
  warnedOfWaiting !== before.schedule.warnedOfWaiting && now < Date.parse(String(warnedOfWaiting));

/** @type {Trigger} */
export const reply = (before, { thread: { lastReply } }) =>
  lastReply > before.thread.lastReply && [{ message: lastReply }];

/** @param {Ride} ride */
const lossOf = ({ schedule }) => disruptionOf(schedule.followed?.flight);

/** @type {Test} */
export const flightLost = (before, after) =>
  lossOf(after) !== null && lossOf(after) !== lossOf(before) && !isEdit(before, after);

/** @type {Test} */
export const flightBack = (before, after) =>
  lossOf(before) !== null && lossOf(after) === null && !isEdit(before, after);

/** @type {(mover: Ride['schedule']['movedBy']) => Test} The news that a flight is back gives the pickup's time itself. */
export const movedBy = (mover) => (before, after) =>
  after.schedule.toldPickupAt !== before.schedule.toldPickupAt &&
  after.schedule.movedBy === mover &&
  !isEdit(before, after) &&
  !flightBack(before, after);

/** @type {Test} */
export const newTerminal = (before, after) =>
  after.itinerary.meeting?.terminal !== before.itinerary.meeting?.terminal && !isEdit(before, after);

/** @type {Test} Tries stop when the bank wants the rider, who must hear of that even after an ordinary decline. */
export const cardFailed = ({ payment: was }, { payment: is }) =>
  (is.failure !== null && is.failure.since !== was.failure?.since) ||
  (is.needsAuthentication && !was.needsAuthentication);

/** @type {Test} */
export const cardExpires = (before, after) => after.payment.remindedOfCard && !before.payment.remindedOfCard;

/** @type {Test} What was unpaid has gone without being paid, at the desk's hand or after the rider was asked for it. */
export function letOff(before, after) {
  if (isOpen(before.status)) return false;
  const [was, is] = [before, after].map((ride) => balanceOf(ride).due + balanceOf(ride).heldBack);
  return (
    was > 0 &&
    is === 0 &&
    after.bill.sales.length === before.bill.sales.length &&
    (after.deskActs > before.deskActs || paymentStatusOf(before) === 'FAILED')
  );
}

/** @type {<M extends Movement>(list: M[], earlier: M[], isSo: (movement: M) => boolean) => M[]} */
const newly = (list, earlier, isSo) =>
  list.filter(
    (each) =>
      isSo(each) && !earlier.some((other) => other.transactionId === each.transactionId && isSo(other)),
  );

/** @type {(movements: Movement[]) => Movement} */
const together = (movements) => ({ transactionId: movements[0].transactionId, amount: sumOf(movements) });

/** @type {Trigger} One receipt for the sales that a card paid together. */
export function charges(before, after) {
  const paid = newly(after.bill.sales, before.bill.sales, ({ mail }) => mail === 'QUEUED');
  return paid
    .filter((sale) => sale === paid.find(({ card }) => looksLikeSameCard(card, sale.card)))
    .map((first) => together(paid.filter(({ card }) => looksLikeSameCard(card, first.card))));
}

/** @type {Trigger} */
export const refunds = (before, after) =>
  newly(after.bill.refunds, before.bill.refunds, () => true).map((refund) => together([refund]));

/** @type {Trigger} Voided after the rider had heard of them. One that failed at settlement is still owed, which the news of the card says. */
export const withdrawnCharges = (before, after) =>
  newly(
    after.bill.sales,
    before.bill.sales,
    ({ mail, undone }) => mail !== 'WAITING' && undone?.why === 'VOIDED',
  ).map((sale) => together([sale]));
