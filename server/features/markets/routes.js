/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { decimal, listOf, orNull, shape, text } from '../../platform/http/schemas.js';

const airportReply = shape({
  code: text,
  name: text,
  area: shape({ lat: decimal, lng: decimal, radiusKm: decimal }),
});
const LIST = {
  response: {
    200: shape({ markets: listOf(shape({ id: text, phone: orNull(text), airports: listOf(airportReply) })) }),
  },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function marketRoutes(api, context) {
  const markets = context.markets.map(({ id, operator, airports }) => ({
    id,
    phone: operator.phone,
    airports,
  }));
  api.get('/markets', { schema: LIST, config: { public: true } }, async () => ({ markets }));
}
