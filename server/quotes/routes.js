/** @import { FastifyInstance } from 'fastify' */
/** @import { Quote } from '../../src/shared/rules/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Offer } from './store.js' */
import { object } from 'yup';
import { distanceProblem, pickupTimeProblem, QUOTE_LIFE } from '../../src/shared/rules/trip.js';
import { CLASS_CODES } from '../../src/shared/rules/vehicleClasses.js';
import { idParam, instantField, parse, placeSchema } from '../http/input.js';
import { inMarket, marketAt } from '../markets/coverage.js';
import { Problem, refuseIf } from '../problem.js';
import { findRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { iso } from '../time.js';
import { drivingRoute } from './directions.js';
import { fareFor } from './pricing.js';
import { newOfferId, quoteIdOf, saveOffer, spendQuote } from './store.js';

const quoteRequest = object({ pickup: placeSchema, dropoff: placeSchema, pickupAt: instantField.nullable() });

/**
 * @param {Context} context
 * @param {import('yup').InferType<typeof quoteRequest>} request
 * @returns {Promise<Offer>}
 */
async function makeOffer(context, { pickup, dropoff, pickupAt = null }) {
  const market = marketAt(context.markets, pickup);
  if (!market) throw new Problem('NO_MARKET');
  refuseIf(distanceProblem(pickup, dropoff) ?? pickupTimeProblem(pickupAt, context.now()));
  const route = await drivingRoute(context, pickup, dropoff);
  return {
    pickup: inMarket(pickup, market),
    dropoff: inMarket(dropoff, marketAt(context.markets, dropoff)),
    pickupAt: pickupAt && iso(Date.parse(pickupAt)),
    pickupTimezone: market.timezone,
    route,
    market: { id: market.id, merchantAccountId: market.merchantAccountId, operator: market.operator },
    fares: CLASS_CODES.map((classCode) => fareFor(market, classCode, route.distanceMeters)),
  };
}

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function quoteRoutes(api, context) {
  const { db, limits, locks, now } = context;

  api.post('/quotes', async ({ userId, body }) => {
    const request = parse(quoteRequest, body);
    await limits.spend('quotesPerRider', userId);
    const offer = await makeOffer(context, request);
    const id = newOfferId();
    const expiresAt = iso(now() + QUOTE_LIFE);
    await saveOffer(db, { id, userId, expiresAt, spent: [], offer });

    const { pickup, dropoff, pickupAt, route, fares } = offer;
    /** @type {Quote[]} */
    const quotes = CLASS_CODES.map((classCode, index) => ({
      id: quoteIdOf(id, index),
      pickup,
      dropoff,
      classCode,
      pickupAt,
      expiresAt,
      ...fares[index],
    }));
    return { quotes, route };
  });

  api.post('/quotes/:id/withdraw', (request) => {
    const quoteId = idParam(request);
    // The lock waits out a Confirm that is still at the gateway.
    return locks.acquire(quoteId, async () => {
      const ride = await findRide(db, quoteId);
      if (ride?.userId === request.userId) return { reservation: reservationOf(ride) };
      await spendQuote(db, request.userId, quoteId);
      return { reservation: null };
    });
  });
}
