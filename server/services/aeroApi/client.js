// FlightAware's AeroAPI. Each function is one request, since each is paid for.
/** @import { Settings } from '../../platform/settings/read.js' */
/** @import { HttpClient } from '../httpClient.js' */
/** @import { Leg } from './legs.js' */
import { outage } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { scheduledLegs, trackedLegs } from './legs.js';

/** @typedef {ReturnType<typeof createAeroApi>} AeroApi */

/** Delays and changes of gate come under the first two. */
const EVENTS = { departure: true, arrival: true, cancelled: true, diverted: true, in: true };

/** @param {number} time */
const toSecond = (time) => iso(time).replace(/\.\d+/, '');

/** @param {string} number */
export function partsOf(number) {
  const [, airline = '', digits = ''] = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(\d+)/.exec(number) ?? [];
  return { airline, digits };
}

/**
 * @param {Exclude<Settings['aeroApi'], false>} settings
 * @param {HttpClient} http
 */
export function createAeroApi({ url, key }, http) {
  /**
   * @param {'GET' | 'POST' | 'PUT' | 'DELETE'} method
   * @param {string[]} path
   * @param {{ query?: Record<string, string>, body?: object }} [request]
   */
  function call(method, path, { query, body } = {}) {
    const address = new URL(`${url}/${path.map(encodeURIComponent).join('/')}`);
    address.search = new URLSearchParams(query).toString();
    return http.call(method, address, { headers: { 'x-apikey': key }, body: body && JSON.stringify(body) });
  }

  /**
   * @template T
   * @param {number[]} statuses Those that are an answer, and no outage.
   * @param {T} meaning
   * @returns {(error: unknown) => T}
   */
  const unless = (statuses, meaning) => (error) =>
    statuses.includes(Object(error).code) ? meaning : outage('FLIGHTS_UNAVAILABLE')(error);

  /**
   * @param {string[]} path
   * @param {Record<string, string>} query
   * @param {(reply: any) => Leg[]} read
   * @returns {Promise<Leg[]>}
   */
  const legs = (path, query, read) =>
    call('GET', path, { query: { ...query, max_pages: '1' } })
      .then(({ text }) => read(JSON.parse(text)))
      .catch(unless([400, 404], []));

  /** @type {(ident: string, query: Record<string, string>) => Promise<Leg[]>} */
  const tracked = (ident, query) =>
    legs(['flights', ident], query, (reply) => reply.flights.flatMap(trackedLegs));

  return {
    /** @param {string} id */
    withId: (id) => tracked(id, { ident_type: 'fa_flight_id' }),

    /** @type {(number: string, from: number, to: number) => Promise<Leg[]>} Up to two days ahead. */
    departing: (number, from, to) =>
      tracked(number, { ident_type: 'designator', start: toSecond(from), end: toSecond(to) }),

    /** @type {(number: string, from: number, to: number) => Promise<Leg[]>} Up to a year ahead. */
    timetabled(number, from, to) {
      const { airline, digits } = partsOf(number);
      return legs(
        ['schedules', toSecond(from), toSecond(to)],
        { airline, flight_number: digits, include_codeshares: 'true' },
        (reply) => reply.scheduled.flatMap(scheduledLegs),
      );
    },

    /** @type {(code: string) => Promise<string | null>} */
    airlineName: (code) =>
      call('GET', ['operators', code])
        .then(({ text }) => JSON.parse(text))
        .then(({ shortname, name }) => shortname || name || null)
        .catch(unless([400, 404], null)),

    /**
     * Gives the alert's id, or null if it was refused, as all are until the account has an endpoint.
     * @param {{ ident: string, destination: string, start: string, end: string }} flight The dates are the origin's.
     * @param {string} target
     */
    addAlert: (flight, target) =>
      call('POST', ['alerts'], { body: { ...flight, target_url: target, events: EVENTS } })
        .then(({ headers }) => String(headers.location).replace(/.*\//, ''))
        .catch(unless([400], null)),

    /** @param {string} target */
    setAlertEndpoint: (target) =>
      call('PUT', ['alerts', 'endpoint'], { body: { url: target } }).catch(outage('FLIGHTS_UNAVAILABLE')),

    /** @param {string} id */
    removeAlert: (id) => call('DELETE', ['alerts', id]).catch(unless([404], null)),
  };
}
