/** @import { ClassCode, MarketFacts, Quote } from './rules/types.js' */
import { CLASS_CODES } from './rules/vehicleClasses.js';

/** @typedef {MarketFacts['classes']} Classes */

/**
 * @param {MarketFacts | undefined} market
 * @param {ClassCode} classCode
 */
export const modelsOf = (market, classCode) =>
  market?.classes.find(({ code }) => code === classCode)?.models ?? null;

/**
 * The classes to choose from. Prices are the API's latest word, where the phone's copy of the market may be old.
 * @param {MarketFacts | undefined} market
 * @param {Pick<Quote, 'classCode'>[] | undefined} priced
 * @returns {Classes}
 */
export function classesOf(market, priced) {
  const offered =
    priced?.map(({ classCode }) => classCode) ?? market?.classes.map(({ code }) => code) ?? CLASS_CODES;
  return CLASS_CODES.filter((code) => offered.includes(code)).map((code) => ({
    code,
    models: modelsOf(market, code),
  }));
}
