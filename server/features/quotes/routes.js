/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { orNull, shape } from '../../../src/shared/rules/shapes/parts.js';
import { quoteShape, routeShape } from '../../../src/shared/rules/shapes/quotes.js';
import { instantInput, placeInput } from '../../platform/http/fields.js';
import { issueQuotes } from './issueQuotes.js';
import { priceTrip } from './priceTrip.js';

const QUOTE = {
  operationId: 'quoteTrip',
  body: Type.Object({
    pickup: placeInput,
    dropoff: placeInput,
    pickupAt: Type.Optional(orNull(instantInput)),
  }),
  response: { 200: shape({ quotes: Type.Array(quoteShape), route: routeShape }) },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function quoteRoutes(api, context) {
  const { limits } = context;

  api.post('/quotes', { schema: QUOTE }, async ({ userId, email, body }) => {
    await limits.pace('quotesPerRider', userId);
    const priced = await priceTrip(context, body, () => limits.spend('quotesPerEmailDaily', email));
    return { quotes: await issueQuotes(context, userId, priced), route: priced.trip.route };
  });
}
