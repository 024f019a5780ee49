// Moving a pickup at the same price, which dispatch and flights both do. It never makes a
// cancellation or a wait that is free at that moment cost money.
/** @import { Ride } from './record.js' */
import { isCarLate } from '../../../src/shared/rules/changes.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { deadlinesOf, termsOf } from './deadlines.js';

/**
 * @param {Ride} ride
 * @param {number} now
 */
export function lateSinceOf(ride, now) {
  const terms = termsOf(ride);
  return isCarLate(terms, now) ? terms.deadlines.carLateAt : null;
}

/**
 * @param {Ride} ride
 * @param {string} pickupAt
 * @param {number} now
 * @returns {Ride}
 */
export const withPickupAt = (ride, pickupAt, now) => ({
  ...ride,
  pickupAt,
  pickupLocal: wallClockAt(pickupAt, ride.pickupTimezone),
  waitsFrom: pickupAt > ride.waitsFrom ? pickupAt : ride.waitsFrom,
  freeUntil: deadlinesOf(ride).changeUntil,
  lateSince: lateSinceOf(ride, now),
});

/**
 * The rider is told, and dispatch is sent the ride again, so that all hold the same time.
 * @param {Ride} ride
 * @returns {Ride}
 */
export function withMoveTold(ride) {
  const booked = ride.movedFrom ?? ride.toldPickupAt;
  return {
    ...ride,
    movedFrom: booked === ride.pickupAt ? null : booked,
    toldPickupAt: ride.pickupAt,
    dispatchSequence: ride.dispatchSequence + 1,
  };
}
