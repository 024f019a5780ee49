/** @import { Quote, Reservation } from '../../shared/rules/types.js' */
/** @import { QuotedTrip } from '../../shared/types.js' */
/** @import { Outcome, Tools } from './perform.js' */
import { isQuoteExpired } from '../../shared/rules/trip.js';
import { ridesApi } from '../api/ridesApi.js';
import { serverNow } from '../selectors.js';
import { refused } from './perform.js';

/**
 * Sends a booking or an edit at the price the rider saw. A quote that has lapsed is renewed, and
 * goes ahead only if its total is the same.
 * @param {Tools} tools
 * @param {QuotedTrip} quoted
 * @param {(quote: Quote) => Promise<Outcome<Reservation>>} send
 * @returns {Promise<Outcome<Reservation>>}
 */
export async function atQuotedPrice({ once, getState }, { trip, quote }, send) {
  if (!isQuoteExpired(quote, serverNow(getState()))) {
    const outcome = await send(quote);
    if (outcome.problem?.code !== 'QUOTE_EXPIRED' && outcome.problem?.code !== 'QUOTE_USED') return outcome;
  }
  const { result, problem } = await once(ridesApi.endpoints.quotes, trip);
  if (problem) return { problem };
  const renewed = result.quotes.find(({ classCode }) => classCode === quote.classCode);
  const samePrice = renewed?.total === quote.total && renewed.currency === quote.currency;
  return samePrice ? send(renewed) : refused('PRICE_CHANGED');
}
