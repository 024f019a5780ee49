/** @import { Area, Point } from './types.js' */
import { distanceKm } from './trip.js';

/**
 * @param {Area} area
 * @param {Point} point
 */
export const isWithin = (area, point) => distanceKm(area, point) <= area.radiusKm;

/**
 * @template {{ areas: Area[] }} Market
 * @param {Market[]} markets
 * @param {Point} point
 */
export const marketAt = (markets, point) =>
  markets.find(({ areas }) => areas.some((area) => isWithin(area, point)));
