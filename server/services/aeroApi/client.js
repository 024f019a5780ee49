// FlightAware's AeroAPI. Each function is one request, since each is paid for.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Limits } from '../../platform/limits.js' */
/** @import { Settings } from '../../platform/settings/read.js' */
/** @import { HttpClient } from '../httpClient.js' */
/** @import { Leg } from './legs.js' */
import { coded, outage } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { originOf, scheduledLegs, trackedLegs } from './legs.js';

/** @typedef {ReturnType<typeof createAeroApi>} AeroApi */

/** All must be given. Delays and changes of gate come under the first two. */
const EVENTS = {
  ...{ departure: true, arrival: true, cancelled: true, diverted: true, in: true },
  ...{ filed: false, out: false, off: false, on: false, hold_start: false, hold_end: false },
};
const TOO_MANY_REQUESTS = 429;

/**
 * The call was turned away for the rate, by AeroAPI or before it was sent, and so costs nothing.
 * @param {unknown} error
 */
export const wasTooSoon = (error) => Object(error).cause?.code === TOO_MANY_REQUESTS;

/** @param {number} time */
const toSecond = (time) => iso(time).replace(/\.\d+/, '');

/** @param {string} number */
function partsOf(number) {
  const [, airline = '', digits = ''] = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(\d+)/.exec(number) ?? [];
  return { airline, digits };
}

/**
 * @param {Exclude<Settings['aeroApi'], false>} settings
 * @param {HttpClient} http
 * @param {Limits} limits
 */
export function createAeroApi({ url, key, perSecond }, http, limits) {
  /**
   * @param {'GET' | 'POST' | 'PUT' | 'DELETE'} method
   * @param {string[]} path
   * @param {{ query?: Record<string, string>, body?: object }} [request]
   */
  async function call(method, path, { query, body } = {}) {
    if (!(await limits.awaitCallTime('AeroAPI', perSecond))) throw coded(TOO_MANY_REQUESTS);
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
    // A second page exists, and is paid for, only where a number flies several legs a day.
    call('GET', path, { query: { ...query, max_pages: '2' } })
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

    /** @type {(code: string) => Promise<string | null>} By its ICAO code. */
    airlineName: (code) =>
      call('GET', ['operators', code])
        .then(({ text }) => JSON.parse(text))
        .then(({ shortname, name }) => shortname || name || null)
        .catch(unless([400, 404], null)),

    /** @type {(code: string) => Promise<Flight['origin'] | null>} */
    airport: (code) =>
      call('GET', ['airports', code])
        .then(({ text }) => originOf({ ...JSON.parse(text), code_iata: code }))
        .catch(unless([400, 404], null)),

    /**
     * Gives the alert's id, or AeroAPI's reason for refusing it.
     * @param {{ ident: string, destination: string, start: string, end: string }} flight The dates are the origin's.
     * @param {string} target A secret, which the reason does not repeat.
     * @returns {Promise<{ id?: string, refusal?: string }>}
     */
    addAlert: (flight, target) =>
      call('POST', ['alerts'], { body: { ...flight, target_url: target, events: EVENTS } }).then(
        ({ headers }) => ({ id: String(headers.location).replace(/.*\//, '') }),
        (error) =>
          error.code === 400
            ? { refusal: error.reply.text.replaceAll(target.replace(/.*\//, ''), '…').slice(0, 300) || '400' }
            : outage('FLIGHTS_UNAVAILABLE')(error),
      ),

    /** @type {() => Promise<string | null>} */
    alertEndpoint: () =>
      call('GET', ['alerts', 'endpoint'])
        .then(({ text }) => JSON.parse(text).url || null)
        .catch(outage('FLIGHTS_UNAVAILABLE')),

    /** @param {string} target */
    setAlertEndpoint: (target) =>
      call('PUT', ['alerts', 'endpoint'], { body: { url: target } }).catch(outage('FLIGHTS_UNAVAILABLE')),

    /** @param {string} id */
    removeAlert: (id) => call('DELETE', ['alerts', id]).catch(unless([404], null)),
  };
}
