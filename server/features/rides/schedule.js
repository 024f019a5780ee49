// The one module that writes a ride's schedule. A move at the same price, which dispatch and flights both
// make, never lets a cancellation or a wait that is free at that moment cost money.
/** @import { RideType } from '../../../src/shared/rules/types.js' */
/** @import { Trip } from '../quotes/store.js' */
/** @import { Ride, Schedule } from './record.js' */
import { isCarLate } from '../../../src/shared/rules/changes.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';
import { deadlinesOf, termsOf } from './deadlines.js';

/** @typedef {Pick<Schedule, 'freeWaitingMinutes' | 'flightRowId' | 'awaited' | 'followed'>} Arrival What the airport and the flight decide. */
/** @typedef {Pick<Trip, 'pickupAt' | 'pickupTimezone'>} When */

const ACCEPT_WITHIN = { ON_DEMAND: 5 * MINUTE, PRE_ARRANGED: 30 * MINUTE };

/** @type {(ride: Ride, changes: Partial<Schedule>) => Ride} */
const withSchedule = (ride, changes) => ({ ...ride, schedule: { ...ride.schedule, ...changes } });

/** @type {(trip: Pick<Trip, 'pickupAt'>) => RideType} */
export const typeOf = ({ pickupAt }) => (pickupAt === null ? 'ON_DEMAND' : 'PRE_ARRANGED');

/**
 * What earlier moves have promised lasts until the rider chooses another time.
 * @param {When} trip
 * @param {number} now
 * @param {Schedule} [kept]
 */
function timesFor(trip, now, kept) {
  const pickupAt = trip.pickupAt ?? kept?.pickupAt ?? iso(now);
  const fresh = { freeUntil: null, lateSince: null, waitsFrom: pickupAt };
  const { freeUntil, lateSince, waitsFrom } = kept?.pickupAt === pickupAt ? kept : fresh;
  return {
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, trip.pickupTimezone),
    timezone: trip.pickupTimezone,
    acceptBy: kept?.acceptBy ?? iso(now + ACCEPT_WITHIN[typeOf(trip)]),
    toldPickupAt: pickupAt,
    freeUntil,
    movedFrom: null,
    movedBy: null,
    lateSince,
    waitsFrom,
  };
}

/** @type {(trip: Trip, arrival: Arrival, now: number) => Schedule} */
export const newSchedule = (trip, arrival, now) =>
  Object.assign(timesFor(trip, now), arrival, { replans: 0, warnedOfWaiting: null });

/** @type {(ride: Ride, trip: When, now: number) => Ride} By the rider. Its clocks keep running if its type stays the same. */
export const rescheduled = (ride, trip, now) =>
  withSchedule(ride, {
    ...timesFor(trip, now, ride.type === typeOf(trip) ? ride.schedule : undefined),
    replans: ride.schedule.replans + 1,
  });

/** @type {(ride: Ride, arrival: Partial<Arrival>) => Ride} */
export const withArrival = (ride, arrival) => withSchedule(ride, arrival);

/**
 * A car that is late now stays late, whatever changes next.
 * @param {Ride} ride
 * @param {number} now
 */
export function withLatenessKept(ride, now) {
  const terms = termsOf(ride);
  return withSchedule(ride, { lateSince: isCarLate(terms, now) ? terms.deadlines.carLateAt : null });
}

/** @type {(ride: Ride, pickupAt: string) => Ride} */
export const withTime = (ride, pickupAt) =>
  withSchedule(ride, { pickupAt, pickupLocal: wallClockAt(pickupAt, ride.schedule.timezone) });

/**
 * What was free by the former time stays so, unless that came from an estimate that dispatch has now contradicted.
 * @param {Ride} ride
 * @param {string} pickupAt
 * @param {number} now
 */
export function movedByDispatch(ride, pickupAt, now) {
  const { waitsFrom, followed, pickupAt: former } = ride.schedule;
  const moved = withTime(withLatenessKept(ride, now), pickupAt);
  if (followed && pickupAt < followed.flight.arrivalAt) return moved;
  return withSchedule(moved, {
    waitsFrom: [waitsFrom, former, pickupAt].sort()[2],
    freeUntil: deadlinesOf(ride).changeUntil,
  });
}

/**
 * The rider and dispatch are both given the pickup's time as it now is.
 * @param {Ride} ride
 * @param {NonNullable<Schedule['movedBy']>} movedBy
 */
export function withMoveTold(ride, movedBy) {
  const { movedFrom, toldPickupAt, pickupAt } = ride.schedule;
  const booked = movedFrom ?? toldPickupAt;
  return withSchedule(ride, {
    movedFrom: booked === pickupAt ? null : booked,
    movedBy,
    toldPickupAt: pickupAt,
  });
}

/** @type {(ride: Ride, freeUntil: string) => Ride} */
export const withChangesFreeUntil = (ride, freeUntil) =>
  freeUntil > (ride.schedule.freeUntil ?? '') ? withSchedule(ride, { freeUntil }) : ride;

/** @param {Ride} ride */
export const warnedOfWaiting = (ride) =>
  withSchedule(ride, { warnedOfWaiting: deadlinesOf(ride).freeWaitingUntil });
