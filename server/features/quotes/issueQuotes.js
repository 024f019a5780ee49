/** @import { Quote } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { PricedTrip } from './priceTrip.js' */
import { v7 as newId } from 'uuid';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { saveQuotes } from './store.js';

/**
 * Stores each of a trip's prices as a quote that the rider can book.
 * @param {Pick<Context, 'db' | 'now'>} context
 * @param {string} userId
 * @param {PricedTrip} priced
 * @returns {Promise<Quote[]>}
 */
export async function issueQuotes({ db, now }, userId, priced) {
  const { trip } = priced;
  const { pickup, dropoff, pickupAt } = trip;
  const expiresAt = iso(now() + QUOTE_LIFE);
  const prices = priced.prices.map(({ classCode, fare }) => ({ id: newId(), classCode, fare }));
  await saveQuotes(db, { userId, trip, expiresAt, prices });
  return prices.map(({ id, classCode, fare }) => ({
    id,
    pickup,
    dropoff,
    classCode,
    pickupAt,
    expiresAt,
    ...fare,
  }));
}
