/** @import { MarketFacts, Place } from '../../shared/rules/types.js' */
/** @import { Locale } from '../../shared/text/locale.js' */
import { suggestAirports } from '../../shared/airportSuggestions.js';
import { airportAt } from '../../shared/rules/airports.js';
import { addressLines } from '../../shared/text/format.js';

/**
 * The suggested airports and terminals that are not among the results. A result is one of them if it lies in that
 * airport and its own name would suggest it first, which a hotel's there would not.
 * @param {Locale} locale
 * @param {MarketFacts[]} markets
 * @param {Place[]} suggestions
 * @param {Place[]} results
 */
export function unlisted(locale, markets, suggestions, results) {
  const listed = results.map((result) => {
    const [named] = suggestAirports(locale, markets, addressLines(result.address).name, result);
    return named && airportAt(markets, named) === airportAt(markets, result) ? named.address : null;
  });
  return suggestions.filter(({ address }) => !listed.includes(address));
}
