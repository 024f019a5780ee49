/** @import { ClassCode, MarketFacts, Quote } from './rules/types.js' */
import { CLASS_CODES } from './rules/vehicleClasses.js';

/** @typedef {MarketFacts['classes']} Classes */

/**
 * The class with the cars that the market names for it, if any.
 * @param {MarketFacts | undefined} market
 * @param {ClassCode} code
 * @returns {Classes[number]}
 */
export const modelsOf = (market, code) =>
  market?.classes.find((each) => each.code === code) ?? { code, models: null };

/**
 * The classes to choose from. Prices are the API's latest word, where the phone's copy of the market may be old.
 * @param {MarketFacts | undefined} market
 * @param {Pick<Quote, 'classCode'>[] | undefined} priced
 * @returns {Classes}
 */
export function classesOf(market, priced) {
  const offered =
    priced?.map(({ classCode }) => classCode) ?? market?.classes.map(({ code }) => code) ?? CLASS_CODES;
  return CLASS_CODES.filter((code) => offered.includes(code)).map((code) => modelsOf(market, code));
}
