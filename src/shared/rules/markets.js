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

/**
 * A ride keeps the id that its market had. Once that has left the file, the ride belongs to whichever market has its pickup.
 * @template {{ id: string, areas: Area[] }} Market
 * @param {Market[]} markets
 * @param {{ marketId: string, pickup: Point }} ride
 */
export const marketServing = (markets, { marketId, pickup }) =>
  markets.find(({ id }) => id === marketId) ?? marketAt(markets, pickup);
