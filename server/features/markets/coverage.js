/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Market } from './load.js' */
import { withAirportName } from '../../../src/shared/rules/airports.js';
import { marketAt } from '../../../src/shared/rules/markets.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';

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
  return { ...inMarket(withAirportName(markets, place), market), served: market !== undefined };
}

/**
 * What a ride keeps of its market, so that its receipt and its payments outlast a change to the file.
 * @param {Market} market
 */
export const keptOf = ({
  id,
  merchantAccountId,
  operator: { name, address, taxId, licence, translations },
}) => ({
  id,
  merchantAccountId,
  operator: { name, address, taxId, licence, ...(translations && { translations }) },
});

/** @param {Market} market */
export const classesOf = ({ rates }) => CLASS_CODES.filter((code) => rates[code]);
