// Everything about a ride that time decides.
/** @import { CancelReason, Deadlines } from '../../../src/shared/rules/types.js' */
/** @import { Outage } from '../../platform/uptime.js' */
/** @import { Ride } from './record.js' */
import { expiresBefore } from '../../../src/shared/rules/cards.js';
import { cancellationFee, deadlinesFor, LATE_AFTER } from '../../../src/shared/rules/changes.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { MIN_LEAD } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { isCatchingUp } from '../../platform/uptime.js';
import { awaitsItsEnding } from './charge.js';
import { freeWaitingEnd, waitingCostsFrom } from './waiting.js';

const LATE_WITHOUT_ETA = 30 * MINUTE;
const LONGEST_SILENCE = 6 * HOUR;
const EXTRAS_WINDOW = DAY;
const WARN_OF_WAITING = 5 * MINUTE;
const REMIND_AHEAD = 7 * DAY;
// Google's terms let a route's coordinates be kept for 30 days.
const ROUTE_LIFE = 30 * DAY - HOUR;

/** @param {Ride} ride */
function onDemandLateAt({ status, assignment, timeline, firstEta, pickupAt }) {
  if (!isOpen(status)) return null;
  const moved = Date.parse(pickupAt) + LATE_AFTER;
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
  const { changeUntil, carLateAt } = deadlinesFor(ride.type, ride.pickupAt);
  const { freeUntil, lateSince } = ride;
  const waitingEnd = freeWaitingEnd(ride);
  return {
    changeUntil: changeUntil && freeUntil && freeUntil > changeUntil ? freeUntil : changeUntil,
    carLateAt: lateSince ?? carLateAt ?? onDemandLateAt(ride),
    freeWaitingUntil: waitingEnd === null ? null : iso(waitingEnd),
  };
}

/** @param {Ride} ride */
export const termsOf = (ride) => ({ ...ride, flight: ride.followed, deadlines: deadlinesOf(ride) });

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
  ride.assignment !== null && reportedAt >= waitingCostsFrom(ride) ? feeToCancel(ride, reportedAt) : 0;

/**
 * Once cancelling is free for want of an ETA, a late one must not bring the fee back.
 * @param {Ride} ride
 * @param {number} now
 */
export const awaitsEta = (ride, now) =>
  ride.type === 'ON_DEMAND' &&
  ride.firstEta === null &&
  (ride.status === 'ASSIGNED' || ride.status === 'EN_ROUTE') &&
  now < Date.parse(onDemandLateAt(ride) ?? '');

/** @param {Ride} ride */
export const cardExpiresFirst = ({ status, cardExpiry, pickupAt }) =>
  isOpen(status) && cardExpiry !== null && expiresBefore(cardExpiry, pickupAt);

/**
 * Rides completed since then can still get extras. A window that closed during an outage stays open
 * while dispatch catches up.
 * @param {Outage} outage
 * @param {number} now
 */
export const extrasOpenSince = (outage, now) =>
  (isCatchingUp(outage, now) ? outage.from : now) - EXTRAS_WINDOW;

/**
 * An early flight brings no lapse forward.
 * @param {Ride} ride
 */
const lapsesCountFrom = (ride) => Date.parse(ride.followed ? ride.waitsFrom : ride.pickupAt);

/**
 * After an assignment is taken back, dispatch has the same time again to find another.
 * @param {Ride} ride
 */
export const chauffeurDueAt = (ride) =>
  Math.max(lapsesCountFrom(ride), Date.parse(ride.takenBack?.at ?? ride.pickupAt)) + LATE_AFTER;

/**
 * @typedef {{ at: number } & ({ to: 'cancel', reason: CancelReason } | { to: 'remind' } | { to: 'warnOfWaiting' } | { to: 'forgetRoute' })} Deadline
 */

/**
 * @param {Ride} ride
 * @returns {Deadline[]}
 */
function lapses(ride) {
  const { status, acceptBy, assignment, payment, heardAt } = ride;
  const pickup = lapsesCountFrom(ride);
  /** @type {[applies: boolean, CancelReason, at: number][]} */
  const all = [
    [status === 'REQUESTED', 'NOT_ACCEPTED', Date.parse(acceptBy)],
    // Only a decline counts: nobody loses their ride because the gateway is down.
    [payment.declines > 0, 'UNPAID', pickup - MIN_LEAD],
    [assignment === null, 'NO_CHAUFFEUR', chauffeurDueAt(ride)],
    [true, 'NO_WORD', Math.max(pickup, Date.parse(heardAt)) + LONGEST_SILENCE],
  ];
  return all.filter(([applies]) => applies).map(([, reason, at]) => ({ to: 'cancel', reason, at }));
}

/**
 * What happens to the ride next, and when, if nothing changes.
 * @param {Ride} ride
 * @returns {Deadline | undefined}
 */
export function nextDeadline(ride) {
  const deadlines = isBeforeBoarding(ride.status) && !awaitsItsEnding(ride) ? lapses(ride) : [];
  if (cardExpiresFirst(ride) && !ride.remindedOfCard) {
    deadlines.push({ to: 'remind', at: Date.parse(ride.pickupAt) - REMIND_AHEAD });
  }
  const waitingEnd = ride.status === 'ARRIVED' && ride.assignment ? waitingCostsFrom(ride) : Infinity;
  if (waitingEnd < Infinity && iso(waitingEnd) !== ride.warnedOfWaiting)
    deadlines.push({ to: 'warnOfWaiting', at: waitingEnd - WARN_OF_WAITING });
  if (ride.route?.polyline) deadlines.push({ to: 'forgetRoute', at: Date.parse(ride.quotedAt) + ROUTE_LIFE });
  return deadlines.sort((a, b) => a.at - b.at)[0];
}
