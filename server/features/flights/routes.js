/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { foundFlightShape } from '../../../src/shared/rules/shapes/flights.js';
import { ifText, shape, typed } from '../../../src/shared/rules/shapes/parts.js';
import { idInPath } from '../../platform/http/fields.js';
import { networkOf } from '../../platform/limits.js';
import { Problem } from '../../platform/problem.js';
import { ALERTS_PATH, noteAlert } from './alerts.js';
import { lookUp } from './search.js';

const LOOK_UP = {
  operationId: 'lookUpFlight',
  params: Type.Object({ number: typed(TEXT_RULES.flight) }),
  querystring: Type.Object({
    airport: Type.String({ minLength: 1, tidy: ifText((code) => code.toUpperCase()) }),
    date: Type.String({ format: 'date' }),
  }),
  response: { 200: foundFlightShape },
};
const ALERT = { operationId: 'sendFlightAlert', params: idInPath, response: { 200: shape({}) } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function flightRoutes(api, context) {
  const { limits, markets } = context;

  api.get('/flights/:number', { schema: LOOK_UP }, async ({ email, params, query: { airport, date } }) => {
    const market = markets.find(({ airports }) => airports.some(({ code }) => code === airport));
    if (!market) throw new Problem('FLIGHT_NOT_AT_AIRPORT', { field: 'airport' });
    await limits.spend('flightLookupsPerEmailDaily', email);
    return lookUp(context, { number: params.number, airport, day: date, timezone: market.timezone });
  });

  api.post(
    `${ALERTS_PATH}/:id`,
    { schema: ALERT, config: { public: true } },
    async ({ ip, params, body }) => {
      await limits.pace('alertsPerAddress', networkOf(ip));
      await noteAlert(context, params.id, body);
      return {};
    },
  );
}
