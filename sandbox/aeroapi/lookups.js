import moment from 'moment-timezone';
import { iataAirline, iataAirport, spellingsOf } from './codes.js';
import { FLIGHT_ID, isTracked, numbersOf } from './flights.js';
import { refusal, toEntries, toScheduled } from './replies.js';
import { DAY } from './timetable.js';

/**
 * @import { FastifyReply, FastifyRequest } from 'fastify'
 * @import { Context } from '../types.js'
 * @import { openFlights } from './flights.js'
 */

const PAGE = 15;
const PAGING = {
  max_pages: { type: 'integer', minimum: 1, default: 1 },
  cursor: { type: 'integer', minimum: 0, default: 0 },
};

export const FLIGHTS_QUERY = {
  type: 'object',
  properties: { ...PAGING, ident_type: { enum: ['designator', 'registration', 'fa_flight_id'] } },
};

export const SCHEDULES_QUERY = {
  type: 'object',
  properties: {
    ...PAGING,
    airline: { type: 'string' },
    flight_number: { type: 'integer' },
    include_codeshares: { type: 'boolean', default: true },
  },
};

/**
 * A bare date is midnight UTC, and what is no date is NaN.
 * @param {string} text
 */
const timeOf = (text) => moment.utc(text, moment.ISO_8601, true).valueOf();

/** @type {(request: FastifyRequest, name: string, rows: object[]) => object} */
function paged({ url, query }, name, rows) {
  const { cursor, max_pages: pages } = Object(query);
  const end = cursor + pages * PAGE;
  const shown = rows.slice(cursor, end);
  const [path, search] = url.replace('/aeroapi', '').split('?');
  const next = new URLSearchParams(search);
  next.set('cursor', end);
  return {
    [name]: shown,
    links: end < rows.length ? { next: `${path}?${next}` } : null,
    num_pages: Math.max(1, Math.ceil(shown.length / PAGE)),
  };
}

/**
 * @param {Context} context
 * @param {ReturnType<typeof openFlights>} flights
 * @returns {Record<'flights' | 'schedules', (request: FastifyRequest, reply: FastifyReply) => object>}
 */
export const lookupsOf = (context, flights) => ({
  flights(request, reply) {
    const now = context.now();
    const { ident } = Object(request.params);
    const { ident_type: type = 'registration', start, end } = Object(request.query);
    const [earliest, latest] = [now - 10 * DAY, now + 2 * DAY];
    const [from, to] = [start ? timeOf(start) : earliest, end ? timeOf(end) : latest];
    if (!(earliest <= from && from < to && to <= latest))
      return refusal(reply, 400, 'start and end must lie between 10 days ago and 2 days ahead');
    if (type === 'fa_flight_id' && !FLIGHT_ID.test(ident))
      return refusal(reply, 400, 'ident is not in fa_flight_id format');

    const found = {
      registration: () => [],
      fa_flight_id: () => [flights.withId(ident) ?? []].flat(),
      designator: () => flights.departing((numbers) => numbers.includes(spellingsOf(ident).iata), from, to),
    }[/** @type {'registration' | 'fa_flight_id' | 'designator'} */ (type)]();
    const entries = found
      .filter((flight) => isTracked(flight, now))
      .sort((a, b) => b.scheduledOut - a.scheduledOut)
      .flatMap((flight) => toEntries(flight, now));
    return paged(request, 'flights', entries);
  },

  schedules(request, reply) {
    const now = context.now();
    const [from, to] = [timeOf(Object(request.params).start), timeOf(Object(request.params).end)];
    const earliest = moment.utc(now).subtract(3, 'months').valueOf();
    if (!(earliest <= from && from < to && to <= moment.utc(now).add(1, 'year').valueOf()))
      return refusal(reply, 400, 'The dates must lie between 3 months ago and 1 year ahead');
    if (to - from > 21 * DAY) return refusal(reply, 400, 'The dates must be at most 3 weeks apart');

    const query = Object(request.query);
    /** @param {string} soldAs */
    function isAskedFor(soldAs) {
      const { airline, number } = spellingsOf(soldAs);
      return (
        iataAirline(query.airline ?? airline) === airline &&
        (query.flight_number ?? parseInt(number)) === parseInt(number)
      );
    }
    const rows = flights
      .departing((numbers) => numbers.some(isAskedFor), from, to)
      .filter(({ origin }) => iataAirport(query.origin ?? origin) === origin)
      .filter(({ destination }) => iataAirport(query.destination ?? destination) === destination)
      .sort((a, b) => a.scheduledOut - b.scheduledOut)
      .flatMap((flight) =>
        (query.include_codeshares ? numbersOf(flight) : [flight.ident])
          .filter(isAskedFor)
          .map((soldAs) => toScheduled(flight, soldAs, now)),
      );
    return paged(request, 'scheduled', rows);
  },
});
