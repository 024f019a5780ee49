// Flights that run every day. The numbers are borrowed from real airlines; the times are not theirs.
import moment from 'moment-timezone';
import { zoneOf } from './codes.js';

/**
 * @typedef {object} Flight Codes are IATA's, and times are in milliseconds.
 * @property {string} ident
 * @property {string[]} codeshares
 * @property {string} origin
 * @property {string} destination
 * @property {string | null} terminal
 * @property {number} scheduledOut
 * @property {number} scheduledIn
 * @property {number} estimatedIn
 * @property {boolean} cancelled
 * @property {boolean} diverted
 * @property {Record<string, unknown>} [fields] Of AeroAPI's own, given in place of those that are worked out.
 * @property {string} [id] Kept by a flight that was added or changed, whatever becomes of its times.
 *
 * @typedef {{ codeshares?: string[], minutesLate?: number, cancelled?: boolean, diverted?: boolean }} Habits
 */

/** @type {[ident: string, origin: string, destination: string, terminal: string, lands: string, minutes: number, habits?: Habits][]} */
const DAILY = [
  ['BA178', 'JFK', 'LHR', '5', '07:30', 420, { codeshares: ['AA6140', 'IB4218'] }],
  ['VS4', 'JFK', 'LHR', '3', '06:25', 415, { codeshares: ['DL5996'] }],
  ['JL43', 'HND', 'LHR', '3', '15:25', 875, { codeshares: ['BA4602'] }],
  ['EK15', 'DXB', 'LGW', 'N', '11:40', 470],
  ['BA117', 'LHR', 'JFK', '8', '11:20', 480, { codeshares: ['AA6131'] }],
  ['VS25', 'LHR', 'JFK', '4', '22:50', 475],
  ['UA15', 'LHR', 'EWR', 'B', '13:35', 485],
  ['AA1', 'JFK', 'LAX', '4', '11:15', 375],
  ['BA295', 'LHR', 'ORD', '5', '14:10', 530],
  ['JL44', 'LHR', 'HND', '3', '17:15', 835, { codeshares: ['BA4603'] }],
  ['NH5', 'LAX', 'NRT', '1', '16:25', 720],
  ['IB3166', 'MAD', 'LHR', '5', '17:40', 145, { minutesLate: 50 }],
  ['LH920', 'FRA', 'LHR', '2', '19:10', 100, { cancelled: true }],
  ['AF1280', 'CDG', 'LHR', '4', '18:25', 85, { diverted: true }],
];

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const DAILY_NUMBERS = DAILY.map(([ident, , , , , , habits]) => [ident, ...(habits?.codeshares ?? [])]);

/**
 * The flights due to land from `from` until `to`, of the lines whose numbers pass the test.
 * @param {(numbers: string[]) => boolean} isWanted
 * @param {number} from
 * @param {number} to
 * @returns {Generator<Flight>}
 */
export function* dailyFlights(isWanted, from, to) {
  for (const [
    index,
    [ident, origin, destination, terminal, lands, minutes, habits = {}],
  ] of DAILY.entries()) {
    if (!isWanted(DAILY_NUMBERS[index])) continue;
    const { codeshares = [], minutesLate = 0, cancelled = false, diverted = false } = habits;
    const [hour, minute] = lands.split(':').map(Number);
    const day = moment.tz(from, zoneOf(destination)).startOf('day').set({ hour, minute });
    for (; day.valueOf() < to; day.add(1, 'day')) {
      const scheduledIn = day.valueOf();
      if (scheduledIn < from) continue;
      yield {
        ident,
        codeshares,
        origin,
        destination,
        terminal,
        scheduledOut: scheduledIn - minutes * MINUTE,
        scheduledIn,
        estimatedIn: scheduledIn + minutesLate * MINUTE,
        cancelled,
        diverted,
      };
    }
  }
}
