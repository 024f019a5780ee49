import moment from 'moment-timezone';
import { Agent, request } from 'undici';
import { LOOPBACK_ORIGIN } from '../loopback.js';
import { iataAirport, spellingsOf, zoneOf } from './codes.js';
import { numbersOf } from './flights.js';
import { departureOf, toEntry } from './replies.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { Flight } from './timetable.js'
 */

/**
 * @typedef {object} Wish The body of `POST /alerts`.
 * @property {string} ident
 * @property {string | null} [origin]
 * @property {string | null} [destination]
 * @property {string | null} [start] The first day, at the departure airport.
 * @property {string | null} [end] The last.
 * @property {string | null} [target_url]
 * @property {Record<string, boolean>} events
 *
 * @typedef {Wish & { id: number, isDeleted?: boolean }} Alert
 */

const REPLY_TIMEOUT_MS = 10_000;

/**
 * What an alert calls a flight's latest news, and the events that ask for it.
 * @type {(flight: Flight, now: number) => [code: string, events: string[]]}
 */
function eventOf(flight, now) {
  if (flight.cancelled) return ['cancelled', ['cancelled']];
  if (flight.diverted) return ['diverted', ['diverted']];
  if (flight.estimatedIn <= now) return ['arrival', ['arrival', 'on', 'in']];
  return ['change', [departureOf(flight) <= now ? 'arrival' : 'departure']];
}

/** @type {(alert: Alert, flight: Flight) => boolean} */
function watches({ ident, origin, destination, start, end, isDeleted }, flight) {
  if (isDeleted || !numbersOf(flight).includes(ident)) return false;
  const day = moment.tz(flight.scheduledOut, zoneOf(flight.origin)).format('YYYY-MM-DD');
  return (
    iataAirport(origin ?? flight.origin) === flight.origin &&
    iataAirport(destination ?? flight.destination) === flight.destination &&
    (start ?? day) <= day &&
    day <= (end ?? day)
  );
}

/** @param {Context} context */
export function openAlerts({ store, now, faults }) {
  /** @type {Table<Alert>} */
  const alerts = store.table('alerts');
  /** @type {Table<string>} */
  const account = store.table('alertAccount');
  const agent = new Agent({ headersTimeout: REPLY_TIMEOUT_MS, bodyTimeout: REPLY_TIMEOUT_MS });
  let lastId = [...alerts.values()].length;

  /**
   * One try, and only on this computer: a sandbox must never call a real server.
   * @param {string} url
   * @param {object} body
   */
  async function deliver(url, body) {
    if (!LOOPBACK_ORIGIN.test(URL.parse(url)?.origin ?? '')) return;
    const fault = await faults.strike('aeroapi', 'callback');
    if (fault && fault.mode !== 'stall') return;
    const headers = { 'content-type': 'application/json' };
    await request(url, { dispatcher: agent, method: 'POST', headers, body: JSON.stringify(body) })
      .then((response) => response.body.dump())
      .catch(() => {});
  }

  return {
    get: alerts.get,
    endpoint: () => account.get('endpoint'),
    /** @param {string} url */
    setEndpoint: (url) => account.set('endpoint', url),
    /** @param {Wish} wish */
    add: (wish) => alerts.set(String(++lastId), { ...wish, ident: spellingsOf(wish.ident).iata, id: lastId }),
    /** @param {Alert} alert */
    remove: (alert) => alerts.set(String(alert.id), { ...alert, isDeleted: true }),
    close: () => agent.destroy(),

    /** @param {Flight} flight */
    async announce(flight) {
      const [code, events] = eventOf(flight, now());
      const entry = toEntry(flight, now());
      const news = { event_code: code, summary: `${entry.ident}: ${entry.status}`, flight: entry };
      await Promise.all(
        [...alerts.values()]
          .filter((alert) => watches(alert, flight) && events.some((event) => alert.events[event]))
          .map(({ id, target_url: url }) =>
            deliver(url ?? account.get('endpoint') ?? '', { alert_id: id, ...news }),
          ),
      );
    },
  };
}
