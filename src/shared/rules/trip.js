/** @import { Point } from './types.js' */
import { DAY, MINUTE } from './limits.js';

export const MIN_TRIP_KM = 0.3;
export const MIN_LEAD = 60 * MINUTE;
export const MAX_LEAD = 365 * DAY;
export const QUOTE_LIFE = 10 * MINUTE;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/**
 * Great-circle distance.
 * @param {Point} from
 * @param {Point} to
 */
export function distanceKm(from, to) {
  const halfChordSquared =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, halfChordSquared)));
}

/**
 * @param {Point} pickup
 * @param {Point} dropoff
 */
export const distanceProblem = (pickup, dropoff) =>
  distanceKm(pickup, dropoff) < MIN_TRIP_KM ? 'TOO_CLOSE' : null;

/**
 * @param {string | null} pickupAt Null for a ride now.
 * @param {number} now
 */
export function pickupTimeProblem(pickupAt, now) {
  if (pickupAt === null) return null;
  const lead = Date.parse(pickupAt) - now;
  if (lead < MIN_LEAD) return 'PICKUP_TOO_SOON';
  if (lead > MAX_LEAD) return 'PICKUP_TOO_FAR';
  return null;
}

/**
 * @param {{ expiresAt: string }} quote
 * @param {number} now
 */
export const isQuoteExpired = (quote, now) => now > Date.parse(quote.expiresAt);
