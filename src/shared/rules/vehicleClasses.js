/** @import { ClassCode } from './types.js' */

export const CLASS_CODES = /** @type {const} */ (['SEDAN', 'SUV', 'VAN', 'STRETCH']);

/** @type {Record<ClassCode, { maxPassengers: number, maxBags: number }>} */
export const CAPACITY = {
  SEDAN: { maxPassengers: 3, maxBags: 3 },
  SUV: { maxPassengers: 6, maxBags: 6 },
  VAN: { maxPassengers: 10, maxBags: 10 },
  STRETCH: { maxPassengers: 8, maxBags: 4 },
};

/**
 * @param {ClassCode} classCode
 * @param {{ passengers: number, bags: number }} party
 */
export function partyProblem(classCode, { passengers, bags }) {
  if (passengers > CAPACITY[classCode].maxPassengers) return 'TOO_MANY_PASSENGERS';
  if (bags > CAPACITY[classCode].maxBags) return 'TOO_MANY_BAGS';
  return null;
}
