// Everything about a ride that time decides.
/** @import { CancelReason, Deadlines } from '../../../src/shared/rules/types.js' */
/** @import { Outage } from '../../platform/uptime.js' */
/** @import { Ride } from './record.js' */
import { expiresBefore } from '../../../src/shared/rules/cards.js';
import { cancellationFee, deadlinesFor, LATE_AFTER } from '../../../src/shared/rules/changes.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { hasReached, isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { MIN_LEAD } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { isCatchingUp } from '../../platform/uptime.js';
import { awaitsItsEnding } from './bill/balance.js';
import { receiptDueAt } from './bill/receipts.js';
import { freeWaitingEnd, riderDueAt, waitingCostsFrom } from './waiting.js';

const LATE_WITHOUT_ETA = 30 * MINUTE;
const LONGEST_SILENCE = 6 * HOUR;
const EXTRAS_WINDOW = DAY;
const WARN_OF_WAITING = 5 * MINUTE;
const REMIND_AHEAD = 7 * DAY;
const TIME_TO_CHANGE_CARD = HOUR;
// The first leaves dispatch time to correct a slip of its own.
const REVIEW_REMINDERS = [HOUR, 7 * DAY, 13 * DAY];
export const REVIEW_LIFE = 14 * DAY;
// Google's terms let a route's coordinates be kept for 30 days.
const ROUTE_LIFE = 30 * DAY - HOUR;

/** @param {Ride} ride */
function onDemandLateAt({ status, timeline, schedule, dispatch: { assignment, firstEta } }) {
  if (!isOpen(status)) return null;
  const moved = Date.parse(schedule.pickupAt) + LATE_AFTER;
  if (firstEta) return iso(Math.max(moved, Date.parse(firstEta) + LATE_AFTER));
  return assignment && timeline.ASSIGNED
    ? iso(Math.max(moved, Date.parse(timeline.ASSIGNED) + LATE_WITHOUT_ETA))
    : null;
}

/**
 * @param {Ride} ride
 * @returns {Deadlines}
 */
export function deadlinesOf(ride) {
  const { pickupAt, waitsFrom, freeUntil, lateSince } = ride.schedule;
  const usual = deadlinesFor(ride.type, pickupAt);
  const { changeUntil } = waitsFrom > pickupAt ? deadlinesFor(ride.type, waitsFrom) : usual;
  const waitingEnd = freeWaitingEnd(ride);
  return {
    changeUntil: changeUntil && freeUntil && freeUntil > changeUntil ? freeUntil : changeUntil,
    carLateAt: lateSince ?? usual.carLateAt ?? onDemandLateAt(ride),
    freeWaitingUntil: waitingEnd === null ? null : iso(waitingEnd),
  };
}

/** @param {Ride} ride */
export const termsOf = (ride) => ({
  type: ride.type,
  status: ride.status,
  timeline: ride.timeline,
  fare: ride.bill.fare,
  assignment: ride.dispatch.assignment,
  flightNumber: ride.details.flightNumber,
  flight: ride.schedule.followed && {
    state: ride.schedule.followed.flight.state,
    freeToCancel: ride.schedule.followed.freeToCancel,
  },
  deadlines: deadlinesOf(ride),
});

/**
 * @param {Ride} ride
 * @param {number} now
 */
export const feeToCancel = (ride, now) => cancellationFee(termsOf(ride), now);

/**
 * A no-show costs what cancelling would have, once the rider had their free waiting time and a
 * car they could identify.
 * @param {Ride} ride
 * @param {number} reportedAt
 */
export const noShowFee = (ride, reportedAt) =>
  ride.dispatch.assignment !== null && reportedAt >= waitingCostsFrom(ride)
    ? feeToCancel(ride, reportedAt)
    : 0;

/**
 * Once cancelling is free for want of an ETA, a late one must not bring the fee back.
 * @param {Ride} ride
 * @param {number} now
 */
export const awaitsEta = (ride, now) =>
  ride.type === 'ON_DEMAND' &&
  ride.dispatch.firstEta === null &&
  (ride.status === 'ASSIGNED' || ride.status === 'EN_ROUTE') &&
  now < Date.parse(onDemandLateAt(ride) ?? '');

/** @param {Ride} ride */
export const cardExpiresFirst = ({ status, payment: { cardExpiry }, schedule }) =>
  isOpen(status) && cardExpiry !== null && expiresBefore(cardExpiry, schedule.pickupAt);

/**
 * Rides completed since then can still get extras. A window that closed during an outage stays open
 * while dispatch catches up.
 * @param {Outage} outage
 * @param {number} now
 */
export const extrasOpenSince = (outage, now) =>
  (isCatchingUp(outage, now) ? outage.from : now) - EXTRAS_WINDOW;

/** @param {Ride} ride */
const graceOf = ({ schedule: { followed } }) => (followed?.graceUntil ? Date.parse(followed.graceUntil) : 0);

/**
 * An early flight brings no lapse before the time that was booked.
 * @param {Ride} ride
 */
export const lapsesCountFrom = (ride) =>
  ride.schedule.followed ? Math.max(riderDueAt(ride), graceOf(ride)) : Date.parse(ride.schedule.pickupAt);

/**
 * After an assignment is taken back, dispatch has the same time again to find another.
 * @param {Ride} ride
 */
export const chauffeurDueAt = (ride) =>
  Math.max(lapsesCountFrom(ride), Date.parse(ride.dispatch.takenBack?.at ?? ride.schedule.pickupAt)) +
  LATE_AFTER;

/**
 * When the rider's time to replace a declined card ends, however late it declined. Only a decline
 * counts: nobody loses their ride because the gateway is down.
 * @param {Ride} ride
 */
export function cardDueAt(ride) {
  const { failure } = ride.payment;
  if (!failure) return Infinity;
  const told = Date.parse(ride.schedule.freeUntil ?? failure.since);
  return Math.max(
    lapsesCountFrom(ride) - MIN_LEAD,
    graceOf(ride),
    told,
    Date.parse(failure.since) + TIME_TO_CHANGE_CARD,
  );
}

/**
 * Whether to stand such a car down for want of payment is for a person to say.
 * @param {Ride} ride
 */
export const hasChauffeur = ({ status }) => hasReached(status, 'ASSIGNED');

/**
 * @typedef {{ at: number } & (
 *   | { to: 'cancel', reason: CancelReason }
 *   | { to: 'remindOfCard' | 'handCardToDesk' | 'warnOfWaiting' | 'forgetRoute' | 'remindDesk' | 'dropReview' | 'mailReceipt' }
 * )} Deadline
 */

/**
 * @param {Ride} ride
 * @returns {Deadline[]}
 */
function lapses(ride) {
  const { assignment, heardAt } = ride.dispatch;
  /** @type {[applies: boolean, CancelReason, at: number][]} */
  const all = [
    [ride.status === 'REQUESTED', 'NOT_ACCEPTED', Date.parse(ride.schedule.acceptBy)],
    [!hasChauffeur(ride), 'UNPAID', cardDueAt(ride)],
    [assignment === null, 'NO_CHAUFFEUR', chauffeurDueAt(ride)],
    [true, 'NO_WORD', Math.max(lapsesCountFrom(ride), Date.parse(heardAt)) + LONGEST_SILENCE],
  ];
  return all.filter(([applies]) => applies).map(([, reason, at]) => ({ to: 'cancel', reason, at }));
}

/**
 * How many reminders of a review are due by then. Several that are overdue make one email.
 * @param {string} since
 * @param {number} now
 */
export const remindersDue = (since, now) =>
  REVIEW_REMINDERS.filter((pause) => Date.parse(since) + pause <= now).length;

/**
 * What happens to the ride next, and when, if nothing changes.
 * @param {Ride} ride
 * @returns {Deadline | undefined}
 */
export function nextDeadline(ride) {
  const { status, payment, schedule } = ride;
  const { review } = ride.bill;
  const deadlines = isBeforeBoarding(status) && !awaitsItsEnding(ride) ? lapses(ride) : [];
  if (cardExpiresFirst(ride) && !payment.remindedOfCard)
    deadlines.push({ to: 'remindOfCard', at: Date.parse(schedule.pickupAt) - REMIND_AHEAD });
  if (isOpen(status) && hasChauffeur(ride) && payment.failure?.isWithDesk === false)
    deadlines.push({ to: 'handCardToDesk', at: lapsesCountFrom(ride) - MIN_LEAD });
  const waitingEnd = status === 'ARRIVED' && ride.dispatch.assignment ? waitingCostsFrom(ride) : Infinity;
  if (waitingEnd < Infinity && iso(waitingEnd) !== schedule.warnedOfWaiting)
    deadlines.push({ to: 'warnOfWaiting', at: waitingEnd - WARN_OF_WAITING });
  if (ride.itinerary.route?.polyline)
    deadlines.push({ to: 'forgetRoute', at: Date.parse(ride.quotedAt) + ROUTE_LIFE });
  if (review) {
    const pause = REVIEW_REMINDERS.at(review.reminders);
    deadlines.push({
      to: pause ? 'remindDesk' : 'dropReview',
      at: Date.parse(review.since) + (pause ?? REVIEW_LIFE),
    });
  }
  deadlines.push({ to: 'mailReceipt', at: receiptDueAt(ride) });
  return deadlines.filter(({ at }) => at < Infinity).sort((a, b) => a.at - b.at)[0];
}
