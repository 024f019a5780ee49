/** @import { Api } from 'fastify' */
/** @import { MarketFacts } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { marketFactsShape } from '../../../src/shared/rules/shapes/markets.js';
import { shape } from '../../../src/shared/rules/shapes/parts.js';
import { classesOf } from './coverage.js';

const LIST = {
  operationId: 'listMarkets',
  response: { 200: shape({ markets: Type.Array(marketFactsShape) }) },
};

/**
 * @param {import('./load.js').Market} market
 * @param {boolean} followsFlights
 * @returns {MarketFacts}
 */
function factsOf(market, followsFlights) {
  const { id, operator, timezone, countryCode, areas, airports, onDemand, rates } = market;
  const classes = classesOf(market).map((code) => ({ code, models: null, ...rates[code] }));
  return { id, ...operator, timezone, countryCode, followsFlights, areas, airports, onDemand, classes };
}

/**
 * @param {Api} api
 * @param {Context} context
 */
export function marketRoutes(api, context) {
  const markets = context.markets.map((market) => factsOf(market, Boolean(context.settings.aeroApi)));
  api.get('/markets', { schema: LIST, config: { public: true } }, async () => ({ markets }));
}
