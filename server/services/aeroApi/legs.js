/** @import { Flight } from '../../../src/shared/rules/types.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { timezoneNamed } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';

/**
 * @typedef {object} Leg One flight from one airport to the next.
 * @property {Flight} flight Its airline is not named.
 * @property {string | null} id AeroAPI's, which a flight gets some days before it leaves.
 * @property {string[]} numbers All that it is sold under.
 * @property {boolean} isAtGate
 *
 * @typedef {Partial<Record<'code_iata' | 'name' | 'city' | 'timezone', string | null>>} Airfield
 * @typedef {Partial<Record<'fa_flight_id' | 'ident_iata' | 'ident_icao' | 'scheduled_out' | 'scheduled_in', string | null>> & { ident: string }} Common
 * @typedef {Common & Partial<Record<'actual_ident' | 'actual_ident_iata' | 'origin_iata' | 'destination_iata', string | null>>} Scheduled
 * @typedef {Common
 *   & Partial<Record<'scheduled_on' | 'estimated_in' | 'actual_on' | 'actual_in' | 'terminal_destination', string | null>>
 *   & Partial<Record<'codeshares' | 'codeshares_iata', string[] | null>>
 *   & Partial<Record<'origin' | 'destination', Airfield | null>>
 *   & Partial<Record<'cancelled' | 'diverted', boolean>>} Tracked
 */

/**
 * Estimates waver by seconds, which must not change a ride.
 * @param {string} time
 */
const toMinute = (time) => iso(Math.round(Date.parse(time) / MINUTE) * MINUTE);

/** @param {(string | null | undefined)[]} numbers */
const known = (numbers) => [...new Set(numbers.flatMap((number) => number || []))];

/**
 * @param {Tracked} entry
 * @returns {Flight['state']}
 */
function stateOf({ diverted, cancelled, actual_in: atGate, actual_on: onGround }) {
  if (diverted) return 'DIVERTED';
  // "Cancelled" means only that tracking stopped, which a landing outranks.
  if (atGate || onGround) return 'LANDED';
  return cancelled ? 'CANCELLED' : 'EXPECTED';
}

/**
 * Nearly every field can be null. An entry that says neither where nor when it lands gives nothing.
 * @param {Tracked} entry
 * @returns {Leg[]}
 */
export function trackedLegs(entry) {
  const { ident, origin, scheduled_out: departsAt } = entry;
  const airport = entry.destination?.code_iata;
  const scheduledAt = entry.scheduled_in ?? entry.scheduled_on;
  if (!airport || !scheduledAt) return [];
  const flight = {
    number: entry.ident_iata ?? ident,
    airline: null,
    origin: {
      code: origin?.code_iata ?? null,
      name: origin?.city ?? origin?.name ?? null,
      timezone: origin?.timezone ? timezoneNamed(origin.timezone) : null,
    },
    airport,
    terminal: entry.terminal_destination || null,
    departsAt: departsAt ? toMinute(departsAt) : null,
    scheduledAt: toMinute(scheduledAt),
    arrivalAt: toMinute(entry.actual_in ?? entry.estimated_in ?? scheduledAt),
    state: stateOf(entry),
  };
  const codeshares = [...(entry.codeshares ?? []), ...(entry.codeshares_iata ?? [])];
  return [
    {
      flight,
      id: entry.fa_flight_id ?? null,
      numbers: known([ident, entry.ident_iata, entry.ident_icao, ...codeshares]),
      isAtGate: flight.state === 'LANDED' && Boolean(entry.actual_in),
    },
  ];
}

/** @param {Scheduled} row */
export const scheduledLegs = (row) =>
  trackedLegs({
    ...row,
    ident: row.actual_ident ?? row.ident,
    ident_iata: row.actual_ident ? row.actual_ident_iata : row.ident_iata,
    codeshares: known([row.ident, row.ident_iata]),
    origin: { code_iata: row.origin_iata },
    destination: { code_iata: row.destination_iata },
  });
