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

/** @typedef {Pick<Schedule, 'freeWaitingMinutes' | 'flightId' | 'followed'>} Arrival What the airport and the flight decide. */

const ACCEPT_WITHIN = { ON_DEMAND: 5 * MINUTE, PRE_ARRANGED: 30 * MINUTE };

/** @type {(ride: Ride, changes: Partial<Schedule>) => Ride} */
const withSchedule = (ride, changes) => ({ ...ride, schedule: { ...ride.schedule, ...changes } });

/** @type {(trip: Pick<Trip, 'pickupAt'>) => RideType} */
export const typeOf = ({ pickupAt }) => (pickupAt === null ? 'ON_DEMAND' : 'PRE_ARRANGED');

/**
 * What earlier moves have promised lasts until the rider chooses another time.
 * @param {Trip} trip
 * @param {number} now
 * @param {Schedule} [kept]
 */
function timesFor(trip, now, kept) {
  const pickupAt = trip.pickupAt ?? kept?.pickupAt ?? iso(now);
  const fresh = { freeUntil: null, movedFrom: null, lateSince: null, waitsFrom: pickupAt };
  const { freeUntil, movedFrom, lateSince, waitsFrom } = kept?.pickupAt === pickupAt ? kept : fresh;
  return {
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, trip.pickupTimezone),
    timezone: trip.pickupTimezone,
    acceptBy: kept?.acceptBy ?? iso(now + ACCEPT_WITHIN[typeOf(trip)]),
    toldPickupAt: pickupAt,
    freeUntil,
    movedFrom,
    lateSince,
    waitsFrom,
  };
}

/** @type {(trip: Trip, arrival: Arrival, now: number) => Schedule} */
export const newSchedule = (trip, arrival, now) =>
  Object.assign(timesFor(trip, now), arrival, { warnedOfWaiting: null });

/** @type {(ride: Ride, trip: Trip, now: number) => Ride} Its clocks keep running if its type stays the same. */
export const rescheduled = (ride, trip, now) =>
  withSchedule(ride, timesFor(trip, now, ride.type === typeOf(trip) ? ride.schedule : undefined));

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

/** @type {(ride: Ride, instant: string) => Ride} */
export const waitingNoEarlierThan = (ride, instant) =>
  instant > ride.schedule.waitsFrom ? withSchedule(ride, { waitsFrom: instant }) : ride;

/** @type {(ride: Ride, pickupAt: string, now: number) => Ride} */
export const withPickupAt = (ride, pickupAt, now) =>
  withSchedule(waitingNoEarlierThan(withLatenessKept(ride, now), pickupAt), {
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, ride.schedule.timezone),
    freeUntil: deadlinesOf(ride).changeUntil,
  });

/**
 * The rider and dispatch are both given the pickup's time as it now is.
 * @param {Ride} ride
 */
export function withMoveTold(ride) {
  const { movedFrom, toldPickupAt, pickupAt } = ride.schedule;
  const booked = movedFrom ?? toldPickupAt;
  return withSchedule(ride, { movedFrom: booked === pickupAt ? null : booked, toldPickupAt: pickupAt });
}

/** @type {(ride: Ride, freeUntil: string) => Ride} */
export const withChangesFreeUntil = (ride, freeUntil) =>
  freeUntil > (ride.schedule.freeUntil ?? '') ? withSchedule(ride, { freeUntil }) : ride;

/** @param {Ride} ride */
export const warnedOfWaiting = (ride) =>
  withSchedule(ride, { warnedOfWaiting: deadlinesOf(ride).freeWaitingUntil });
