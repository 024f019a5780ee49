/** @import { Api } from 'fastify' */
import { object } from 'yup';
import { flightField } from '../../../src/shared/rules/inputs.js';
import { textField } from '../../platform/http/input.js';
import { shape } from '../../platform/http/schemas.js';
import { Problem } from '../../platform/problem.js';
import { flightFields } from '../rides/schemas.js';

const LOOK_UP = {
  params: object({ number: flightField.required('FLIGHT_INVALID') }),
  querystring: object({ airport: textField.required(), date: textField.required() }),
  response: { 200: shape(flightFields) },
};

/** @param {Api} api */
export function flightRoutes(api) {
  api.get('/flights/:number', { schema: LOOK_UP }, () => {
    throw new Problem('FLIGHTS_UNAVAILABLE');
  });
}
