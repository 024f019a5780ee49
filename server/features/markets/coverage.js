/** @import { Place, Point } from '../../../src/shared/rules/types.js' */
/** @import { Market } from './load.js' */
import { distanceKm } from '../../../src/shared/rules/trip.js';

/**
 * @param {Market[]} markets
 * @param {Point} point
 */
export const marketAt = (markets, point) =>
  markets.find(({ areas }) => areas.some((area) => distanceKm(area, point) <= area.radiusKm));

/**
 * Inside a market, its zone and country outrank what a request or the geocoder said.
 * @template {Place} P
 * @param {P} place
 * @param {Market | undefined} market
 * @returns {P}
 */
export const inMarket = (place, market) =>
  market ? { ...place, timezone: market.timezone, countryCode: market.countryCode } : place;

/**
 * @template {Place} P
 * @param {Market[]} markets
 * @param {P} place
 */
export function withCoverage(markets, place) {
  const market = marketAt(markets, place);
  return { ...inMarket(place, market), served: market !== undefined };
}

/**
 * What a ride keeps of its market, so that its receipt and its payments outlast a change to the file.
 * @param {Market} market
 */
export const keptOf = ({ id, merchantAccountId, operator: { name, address } }) => ({
  id,
  merchantAccountId,
  operator: { name, address },
});
