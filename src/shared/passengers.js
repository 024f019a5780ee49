/** @import { Reservation } from './rules/types.js' */
import { MINUTE, SECOND } from './rules/limits.js';

/**
 * @typedef {Pick<Reservation, 'passengerName' | 'passengerPhone'>} Passenger
 * @typedef {{ own: true } | { guest: string }} PassengerFilter As the API takes it.
 */

/** @type {Passenger} */
export const ME = { passengerName: null, passengerPhone: null };

const SHORT_NAME = 20;

/**
 * For a sentence that has little room, and must keep its end.
 * @param {string} name
 */
export function shortName(name) {
  const letters = [...name];
  return letters.length > SHORT_NAME
    ? `${letters
        .slice(0, SHORT_NAME - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** Even a trip round the corner keeps its passenger this long. */
const SHORTEST_RIDE = 15 * MINUTE;

/**
 * @param {Reservation[]} rides
 * @param {PassengerFilter | null} filter
 */
export const ridesFor = (rides, filter) =>
  filter ? rides.filter((ride) => ride.passengerName === ('guest' in filter ? filter.guest : null)) : rides;

/**
 * A name can be spelled anew and a number replaced, so either is enough.
 * @param {Passenger} one
 * @param {Passenger} other
 */
const isSamePerson = (one, other) =>
  one.passengerPhone === other.passengerPhone ||
  one.passengerName?.toLowerCase() === other.passengerName?.toLowerCase();

/**
 * @param {number} start
 * @param {Reservation['route'] | undefined} route
 */
const spanFrom = (start, route) => ({
  start,
  end: start + Math.max(SHORTEST_RIDE, (route?.durationSeconds ?? 0) * SECOND),
});

/**
 * The upcoming ride that would have the same passenger in two cars at once.
 * @param {Reservation[]} upcoming
 * @param {Passenger & { id?: string, pickupAt: string | null, route: Reservation['route'] | undefined }} planned
 * @param {number} now
 */
export function clashingRide(upcoming, planned, now) {
  const wanted = spanFrom(planned.pickupAt ? Date.parse(planned.pickupAt) : now, planned.route);
  return upcoming.find((ride) => {
    const boarded = ride.timeline.ON_BOARD;
    // A ride whose car is late has not begun.
    const { start, end } = spanFrom(
      boarded ? Date.parse(boarded) : Math.max(Date.parse(ride.pickupAt), now),
      ride.route,
    );
    return ride.id !== planned.id && isSamePerson(ride, planned) && start < wanted.end && wanted.start < end;
  });
}
