/** @import { Api } from 'fastify' */
/** @import { MarketFacts } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { decimal, flag, integer, listOf, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { classesOf } from './coverage.js';

const areaReply = shape({ lat: decimal, lng: decimal, radiusKm: decimal });
const airportReply = shape({
  code: text,
  name: text,
  area: areaReply,
  freeWaitingMinutes: integer,
  meetingInstructions: orNull(text),
  terminals: listOf(
    shape({ code: text, name: text, lat: decimal, lng: decimal, meetingInstructions: orNull(text) }),
  ),
});
const marketReply = shape({
  id: text,
  name: text,
  phone: orNull(text),
  email: orNull(text),
  termsUrl: orNull(text),
  privacyUrl: orNull(text),
  timezone: text,
  countryCode: text,
  followsFlights: flag,
  areas: listOf(areaReply),
  airports: listOf(airportReply),
  onDemand: flag,
  classes: listOf(shape({ code: oneOf(CLASS_CODES), models: orNull(text) })),
});
const LIST = { response: { 200: shape({ markets: listOf(marketReply) }) } };

/**
 * @param {import('./load.js').Market} market
 * @param {boolean} followsFlights
 * @returns {MarketFacts}
 */
function factsOf(market, followsFlights) {
  const { id, operator, timezone, countryCode, areas, airports, onDemand, rates } = market;
  const classes = classesOf(market).map((code) => ({ code, models: rates[code]?.models ?? null }));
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
