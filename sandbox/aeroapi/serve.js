import { randomUUID } from 'node:crypto';
import { CREDENTIALS } from '../credentials.js';
import { openAlerts } from './alerts.js';
import { airportOf, DESIGNATOR, iataAirport, operatorOf, spellingsOf } from './codes.js';
import { openFlights } from './flights.js';
import { FLIGHTS_QUERY, lookupsOf, SCHEDULES_QUERY } from './lookups.js';
import { refusal, toEntry } from './replies.js';

/**
 * @import { FastifyError, FastifyInstance, FastifyRequest } from 'fastify'
 * @import { Handler, Operation } from '../faults.js'
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 */

const LANDINGS_EVERY_MS = 500;

const NUMBER = { type: 'string', pattern: DESIGNATOR.source };
const AIRPORT = { type: 'string', pattern: '^[A-Z]{3}$' };
const TIME = { type: 'string', format: 'date-time' };
const DATE = { type: ['string', 'null'], format: 'date' };
const ADDRESS = { type: 'string', format: 'uri', pattern: '^https?://' };

const NEWS = {
  type: 'object',
  required: ['ident', 'destination', 'scheduledIn'],
  properties: {
    ident: NUMBER,
    codeshares: { type: 'array', items: NUMBER },
    origin: AIRPORT,
    destination: AIRPORT,
    terminal: { type: ['string', 'null'] },
    scheduledOut: TIME,
    scheduledIn: TIME,
    estimatedIn: { ...TIME, nullable: true },
    cancelled: { type: 'boolean' },
    diverted: { type: 'boolean' },
    gateTimes: { type: 'boolean' },
    replacement: { type: 'boolean' },
    fields: { type: 'object' },
  },
};

const ENDPOINT = { type: 'object', required: ['url'], properties: { url: ADDRESS } };

const EVENTS = 'arrival cancelled departure diverted filed out off on in hold_start hold_end'.split(' ');

const ALERT = {
  type: 'object',
  required: ['ident', 'events'],
  properties: {
    ident: NUMBER,
    destination: { type: ['string', 'null'], pattern: '^[A-Z]{3,4}$' },
    start: DATE,
    end: DATE,
    target_url: { ...ADDRESS, nullable: true },
    events: { type: 'object', required: EVENTS, additionalProperties: { type: 'boolean' } },
  },
};

/**
 * FlightAware's AeroAPI, and the controls that change its flights and count its calls.
 * @param {FastifyInstance} app
 * @param {Context} context
 */
export function serveAeroApi(app, context) {
  const { store, now, faults } = context;
  const flights = openFlights(context);
  const alerts = openAlerts(context);
  const lookups = lookupsOf(context, flights);
  /** @type {Table<{ number: string, call: { method: string, path: string, at: string } }>} */
  const calls = store.table('flightCalls');

  /**
   * The flight that a call is about, under whichever of its numbers.
   * @param {FastifyRequest} request
   */
  function numberIn({ params, query, body }) {
    const {
      ident,
      id,
      airline = '',
      flight_number: number = '',
    } = Object.assign(Object(), body, query, params);
    return spellingsOf(String(ident ?? alerts.get(id)?.ident ?? airline + number).split('-')[0]).iata;
  }

  /** @type {(operation: Operation, handler: Handler) => ReturnType<typeof faults.guard>} */
  const guard = (operation, handler) =>
    faults.guard(
      {
        service: 'aeroapi',
        operation,
        refuse: (reply, { status = 503 }) => refusal(reply, status, 'Refused'),
      },
      handler,
    );

  /** @param {FastifyInstance} api */
  async function serveApi(api) {
    api.setErrorHandler(async (/** @type {FastifyError} */ error, _request, reply) =>
      refusal(reply, error.statusCode ?? 500, error.message),
    );
    api.addHook('preValidation', async (request, reply) => {
      const call = { method: request.method, path: request.url, at: new Date(now()).toISOString() };
      calls.set(randomUUID(), { number: numberIn(request), call });
      if (request.headers['x-apikey'] !== CREDENTIALS.aeroApiKey)
        return reply.send(refusal(reply, 401, 'The API key is missing or not valid'));
    });

    api.get('/flights/:ident', { schema: { querystring: FLIGHTS_QUERY } }, guard('flights', lookups.flights));
    api.get(
      '/schedules/:start/:end',
      { schema: { querystring: SCHEDULES_QUERY } },
      guard('schedules', lookups.schedules),
    );
    api.get(
      '/operators/:code',
      guard(
        'operators',
        ({ params }, reply) =>
          operatorOf(Object(params).code) ?? refusal(reply, 404, 'No such operator exists'),
      ),
    );
    api.get(
      '/airports/:code',
      guard('airports', ({ params }, reply) => {
        const airport = airportOf(iataAirport(Object(params).code));
        return airport.timezone ? airport : refusal(reply, 404, 'No such airport exists');
      }),
    );
    api.get(
      '/alerts/endpoint',
      guard('alerts', () => ({ url: alerts.endpoint() ?? null })),
    );
    api.put(
      '/alerts/endpoint',
      { schema: { body: ENDPOINT } },
      guard('alerts', ({ body }, reply) => {
        alerts.setEndpoint(Object(body).url);
        reply.code(204);
        return '';
      }),
    );
    api.post(
      '/alerts',
      { schema: { body: ALERT } },
      guard('alerts', ({ body }, reply) => {
        if (!alerts.endpoint()) return refusal(reply, 400, 'Set an endpoint with PUT /alerts/endpoint first');
        reply.code(201).header('location', `/alerts/${alerts.add(Object(body)).id}`);
        return '';
      }),
    );
    api.delete(
      '/alerts/:id',
      guard('alerts', ({ params }, reply) => {
        const alert = alerts.get(Object(params).id);
        if (!alert || alert.isDeleted) return refusal(reply, 404, 'No such alert exists');
        alerts.remove(alert);
        reply.code(204);
        return '';
      }),
    );
  }
  app.register(serveApi, { prefix: '/aeroapi' });

  app.post('/flights', { schema: { body: NEWS } }, async ({ body }) => {
    const flight = flights.addOrChange(Object(body));
    await alerts.announce(flight);
    return toEntry(flight, now());
  });
  app.get('/flights/calls', async ({ query }) => {
    const { ident } = Object(query);
    const numbers = ident && flights.synonymsOf(spellingsOf(String(ident)).iata);
    return [...calls.values()]
      .filter(({ number }) => !ident || numbers.includes(number))
      .map(({ call }) => call);
  });

  let announcedUntil = now();
  const landings = setInterval(() => {
    const after = announcedUntil;
    announcedUntil = now();
    if (alerts.endpoint()) flights.arriving(after, announcedUntil).forEach(alerts.announce);
  }, LANDINGS_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(landings);
    await alerts.close();
  });
}
