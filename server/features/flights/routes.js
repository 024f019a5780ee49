/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object, string } from 'yup';
import { flightField } from '../../../src/shared/rules/inputs.js';
import { dayField, idParams } from '../../platform/http/input.js';
import { shape } from '../../platform/http/schemas.js';
import { networkOf } from '../../platform/limits.js';
import { Problem } from '../../platform/problem.js';
import { flightReply } from '../rides/schemas.js';
import { lookUp } from './find.js';
import { ALERTS_PATH, noteAlert } from './watch.js';

const LOOK_UP = {
  params: object({ number: flightField.required('FLIGHT_INVALID') }),
  querystring: object({ airport: string().uppercase().required(), date: dayField.required() }),
  response: { 200: shape(flightReply) },
};
const ALERT = { params: idParams, response: { 200: shape({}) } };
const TRACKING_ID = /^[\w:-]{1,100}$/;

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
      const trackingId = String(Object(body).flight?.fa_flight_id ?? '');
      await noteAlert(context, params.id, TRACKING_ID.test(trackingId) ? trackingId : null);
      return {};
    },
  );
}
