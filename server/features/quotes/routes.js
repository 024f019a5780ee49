/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Trip } from './store.js' */
import { v7 as newId } from 'uuid';
import { object } from 'yup';
import { marketAt } from '../../../src/shared/rules/markets.js';
import { distanceProblem, pickupTimeProblem, QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { instantField, placeSchema } from '../../platform/http/input.js';
import { listOf, shape } from '../../platform/http/schemas.js';
import { Problem, refuseIf } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { classesOf, inMarket, keptOf } from '../markets/coverage.js';
import { fareFor, flatPriceFor } from './pricing.js';
import { quoteReply, routeReply } from './schemas.js';
import { saveQuotes } from './store.js';

const QUOTE = {
  body: object({
    pickup: placeSchema.required(),
    dropoff: placeSchema.required(),
    pickupAt: instantField.nullable(),
  }),
  response: { 200: shape({ quotes: listOf(quoteReply), route: routeReply }) },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function quoteRoutes(api, { db, limits, markets, roads, now }) {
  api.post('/quotes', { schema: QUOTE }, async ({ userId, email, body }) => {
    await limits.pace('quotesPerRider', userId);
    const market = marketAt(markets, body.pickup);
    if (!market) throw new Problem('NO_MARKET');
    const pickupAt = body.pickupAt ? iso(Date.parse(body.pickupAt)) : null;
    refuseIf(distanceProblem(body.pickup, body.dropoff) ?? pickupTimeProblem(pickupAt, now()));
    if (pickupAt === null && !market.onDemand) throw new Problem('NO_ON_DEMAND');
    await limits.spend('quotesPerEmailDaily', email);

    const route = await roads.between(body.pickup, body.dropoff);
    if (route.distanceMeters > market.longestTripKm * 1000)
      throw new Problem('TRIP_TOO_LONG', {
        message: `A trip from this pickup can be up to ${market.longestTripKm} km`,
      });
    const pickup = inMarket(body.pickup, market);
    const dropoff = inMarket(body.dropoff, marketAt(markets, body.dropoff));
    /** @type {Trip} */
    const trip = {
      pickup,
      dropoff,
      pickupAt,
      pickupTimezone: market.timezone,
      route,
      market: keptOf(market),
    };
    const expiresAt = iso(now() + QUOTE_LIFE);
    const prices = classesOf(market).map((classCode) => ({
      id: newId(),
      classCode,
      fare: fareFor(market, classCode, route.distanceMeters, flatPriceFor(market, classCode, body)),
    }));
    await saveQuotes(db, { userId, trip, expiresAt, prices });
    const quotes = prices.map(({ id, classCode, fare }) => ({
      id,
      pickup,
      dropoff,
      classCode,
      pickupAt,
      expiresAt,
      ...fare,
    }));
    return { quotes, route };
  });
}
