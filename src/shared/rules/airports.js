/** @import { Airport, Point } from './types.js' */
import { distanceKm } from './trip.js';

/**
 * @param {{ airports: Airport[] }[]} markets
 * @param {Point} point
 */
export const airportAt = (markets, point) =>
  markets.flatMap(({ airports }) => airports).find(({ area }) => distanceKm(area, point) <= area.radiusKm);
