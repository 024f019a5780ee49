import moment from 'moment-timezone';
import { spellingsOf, zoneOf } from './codes.js';
import { DAILY_NUMBERS, dailyFlights, DAY, MINUTE } from './timetable.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { Flight } from './timetable.js'
 */

/**
 * @typedef {object} News The body of `POST /flights`.
 * @property {string} ident
 * @property {string} destination
 * @property {string} scheduledIn
 * @property {string | null} [estimatedIn]
 * @property {boolean} [cancelled]
 * @property {boolean} [diverted]
 * @property {string} [origin]
 * @property {string | null} [terminal]
 * @property {string[]} [codeshares]
 * @property {string} [scheduledOut]
 * @property {boolean} [gateTimes] False leaves out `estimated_in` and `actual_in`.
 * @property {Record<string, unknown>} [fields]
 * @property {boolean} [replacement] Makes or changes a second record of the flight, under another id.
 */

const TRACKED_AHEAD = 3 * DAY;
const USUAL_ORIGIN = 'CDG';
const REPLACEMENT = '-airline-0002';
const USUAL_LENGTH = 120 * MINUTE;

export const FLIGHT_ID = /^(\w+)-(\d{1,11})-[a-z]+-\w+$/;

/** @param {Flight} flight */
export const numbersOf = ({ ident, codeshares }) => [ident, ...codeshares];

/** @param {Flight} flight */
export const idOf = ({ id, ident, destination, scheduledIn }) =>
  id ?? `${spellingsOf(ident).ident}-${Math.floor(scheduledIn / 1000)}-schedule-${destination}`;

/** @type {(flight: Flight, now: number) => boolean} */
export const isTracked = ({ id, scheduledOut }, now) => Boolean(id) || scheduledOut < now + TRACKED_AHEAD;

/** @type {(given: Flight, daily: Flight) => boolean} */
const replaces = (given, daily) =>
  given.id === idOf(daily) ||
  (given.ident === daily.ident &&
    given.destination === daily.destination &&
    moment.tz(given.scheduledIn, zoneOf(given.destination)).isSame(daily.scheduledIn, 'day'));

/**
 * The daily flights, under those that were added or changed.
 * @param {Context} context
 */
export function openFlights({ store }) {
  /** @type {Table<Flight>} */
  const given = store.table('flights');

  /** @type {typeof dailyFlights} */
  function* landing(isWanted, from, to) {
    const wanted = [...given.values()].filter((flight) => isWanted(numbersOf(flight)));
    yield* wanted.filter(({ scheduledIn }) => from <= scheduledIn && scheduledIn < to);
    for (const daily of dailyFlights(isWanted, from, to))
      if (!wanted.some((flight) => replaces(flight, daily))) yield daily;
  }

  /** @type {(number: string, destination: string, time: number, isReplacement: boolean) => Flight | undefined} */
  function nearest(number, destination, time, isReplacement) {
    const flights = [...landing((numbers) => numbers.includes(number), time - DAY / 2, time + DAY / 2)];
    // Those that were given come first, so a change finds the flight that an earlier call made.
    return flights.find(
      (flight) => flight.destination === destination && idOf(flight).endsWith(REPLACEMENT) === isReplacement,
    );
  }

  return {
    /** @type {(isWanted: (numbers: string[]) => boolean, from: number, to: number) => Flight[]} */
    departing: (isWanted, from, to) =>
      [...landing(isWanted, from, to + DAY)].filter(
        ({ scheduledOut }) => from <= scheduledOut && scheduledOut < to,
      ),

    /** @type {(after: number, until: number) => Flight[]} */
    arriving: (after, until) =>
      [...landing(() => true, after - DAY, until + DAY)].filter(
        ({ estimatedIn, cancelled }) => !cancelled && after < estimatedIn && estimatedIn <= until,
      ),

    /** @param {string} id */
    withId(id) {
      const time = Number(FLIGHT_ID.exec(id)?.[2]) * 1000;
      return given.get(id) ?? [...dailyFlights(() => true, time, time + 1)].find((each) => idOf(each) === id);
    },

    /**
     * Every number that a flight is sold under.
     * @param {string} number
     */
    synonymsOf: (number) => [
      number,
      ...[...DAILY_NUMBERS, ...Array.from(given.values(), numbersOf)]
        .filter((numbers) => numbers.includes(number))
        .flat(),
    ],

    /** @param {News} news */
    addOrChange({ ident, destination, cancelled = false, diverted = false, replacement = false, ...news }) {
      const number = spellingsOf(ident).iata;
      const scheduledIn = Date.parse(news.scheduledIn);
      const own = nearest(number, destination, scheduledIn, replacement);
      const known = own ?? nearest(number, destination, scheduledIn, false);
      const length = known ? known.scheduledIn - known.scheduledOut : USUAL_LENGTH;
      const flight = {
        ident: known?.ident ?? number,
        codeshares: news.codeshares?.map((each) => spellingsOf(each).iata) ?? known?.codeshares ?? [],
        origin: news.origin ?? known?.origin ?? USUAL_ORIGIN,
        destination,
        terminal: news.terminal === undefined ? (known?.terminal ?? null) : news.terminal,
        scheduledOut: news.scheduledOut ? Date.parse(news.scheduledOut) : scheduledIn - length,
        scheduledIn,
        estimatedIn: Date.parse(news.estimatedIn ?? news.scheduledIn),
        cancelled,
        diverted,
        fields: { ...(news.gateTimes === false && { estimated_in: null, actual_in: null }), ...news.fields },
      };
      const id = own
        ? idOf(own)
        : replacement
          ? idOf(flight).replace(/-schedule-.*/, REPLACEMENT)
          : idOf(flight);
      return given.set(id, { ...flight, id });
    },
  };
}
