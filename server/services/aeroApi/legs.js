/** @import { Flight } from '../../../src/shared/rules/types.js' */
import { timezoneNamed } from '../../../src/shared/rules/localTime.js';
import { timesOf } from './times.js';

/**
 * @typedef {object} Leg One flight from one airport to the next.
 * @property {Omit<Flight, 'id' | 'airline'>} flight
 * @property {string | null} trackingId AeroAPI's, which a flight gets some days before it leaves.
 * @property {string | null} operator The airline's ICAO code. Several airlines may share an IATA code.
 * @property {string[]} numbers All that it is sold under.
 * @property {boolean} isTracked If not, it is a line of the timetable.
 * @property {boolean} isEstimated If not, its arrival is only the timetable's.
 * @property {boolean} isAtGate
 *
 * @typedef {Partial<Record<'code_iata' | 'name' | 'city' | 'timezone', string | null>>} Airfield
 * @typedef {Partial<Record<'fa_flight_id' | 'ident_iata' | 'ident_icao', string | null>> & { ident: string }} Common
 * @typedef {Common & Partial<Record<
 *   'actual_ident' | 'actual_ident_iata' | 'actual_ident_icao' | 'origin_iata' | 'destination_iata', string | null
 * >>} Scheduled
 * @typedef {Common
 *   & Partial<Record<'operator_icao' | 'terminal_destination', string | null>>
 *   & Partial<Record<'codeshares' | 'codeshares_iata', string[] | null>>
 *   & Partial<Record<'origin' | 'destination', Airfield | null>>} Tracked
 */

/** @param {(string | null | undefined)[]} numbers */
const known = (numbers) => [...new Set(numbers.flatMap((number) => number || []))];

/**
 * @param {Airfield | null | undefined} airfield
 * @returns {Flight['origin']}
 */
export const originOf = (airfield) => ({
  code: airfield?.code_iata ?? null,
  name: airfield?.city ?? airfield?.name ?? null,
  timezone: airfield?.timezone ? timezoneNamed(airfield.timezone) : null,
});

/**
 * Nearly every field can be null. An entry that says neither where nor when it lands gives nothing.
 * @param {Tracked} entry
 * @returns {Leg[]}
 */
export function trackedLegs(entry) {
  const { ident } = entry;
  const [airport, times] = [entry.destination?.code_iata, timesOf(entry)];
  if (!airport || !times) return [];
  const { isEstimated, isAtGate, ...progress } = times;
  const codeshares = [...(entry.codeshares ?? []), ...(entry.codeshares_iata ?? [])];
  return [
    {
      flight: {
        number: entry.ident_iata ?? ident,
        origin: originOf(entry.origin),
        airport,
        terminal: entry.terminal_destination || null,
        ...progress,
      },
      trackingId: entry.fa_flight_id ?? null,
      operator: entry.operator_icao ?? /^[A-Z]{3}/.exec(entry.ident_icao ?? '')?.[0] ?? null,
      numbers: known([ident, entry.ident_iata, entry.ident_icao, ...codeshares]),
      isTracked: true,
      isEstimated,
      isAtGate,
    },
  ];
}

/** @param {Scheduled} row */
export const scheduledLegs = (row) =>
  trackedLegs({
    ...row,
    ...(row.actual_ident && {
      ident: row.actual_ident,
      ident_iata: row.actual_ident_iata,
      ident_icao: row.actual_ident_icao,
    }),
    codeshares: known([row.ident, row.ident_iata, row.ident_icao]),
    origin: { code_iata: row.origin_iata },
    destination: { code_iata: row.destination_iata },
  }).map((leg) => ({ ...leg, isTracked: false }));
