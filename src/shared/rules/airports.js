/** @import { Airport, Point } from './types.js' */
import { isWithin } from './markets.js';

/**
 * @param {{ airports: Airport[] }[]} markets
 * @param {Point} point
 */
export const airportAt = (markets, point) =>
  markets.flatMap(({ airports }) => airports).find(({ area }) => isWithin(area, point));
