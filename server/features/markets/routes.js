/** @import { Api } from 'fastify' */
/** @import { MarketFacts } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { decimal, flag, listOf, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { classesOf } from './coverage.js';

const areaReply = shape({ lat: decimal, lng: decimal, radiusKm: decimal });
const marketReply = shape({
  id: text,
  name: text,
  phone: orNull(text),
  email: orNull(text),
  termsUrl: orNull(text),
  privacyUrl: orNull(text),
  areas: listOf(areaReply),
  airports: listOf(shape({ code: text, name: text, area: areaReply })),
  onDemand: flag,
  classes: listOf(shape({ code: oneOf(CLASS_CODES), models: orNull(text) })),
});
const LIST = { response: { 200: shape({ markets: listOf(marketReply) }) } };

/**
 * @param {import('./load.js').Market} market
 * @returns {MarketFacts}
 */
function factsOf(market) {
  const { id, operator, areas, airports, onDemand, rates } = market;
  const classes = classesOf(market).map((code) => ({ code, models: rates[code]?.models ?? null }));
  return { id, ...operator, areas, airports, onDemand, classes };
}

/**
 * @param {Api} api
 * @param {Context} context
 */
export function marketRoutes(api, context) {
  const markets = context.markets.map(factsOf);
  api.get('/markets', { schema: LIST, config: { public: true } }, async () => ({ markets }));
}
