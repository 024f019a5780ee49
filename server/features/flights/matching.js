// Which of AeroAPI's records is which of our legs. A leg may have several: a diverted flight's, a duplicate, or a
// cancelled one with the record that replaces it.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';

/** A record that is due further from a leg's own time is another day's flight. */
export const REPLACED_WITHIN = 12 * HOUR;
const REPLACED_AT_MOST_EARLY = 2 * HOUR;
const DUPLICATE_WITHIN = 30 * MINUTE;

/** @type {(one: Pick<Flight, 'scheduledAt'>, other: Pick<Flight, 'scheduledAt'>) => number} */
export const apart = (one, other) => Math.abs(Date.parse(one.scheduledAt) - Date.parse(other.scheduledAt));

/** @type {(one: Leg, other: Leg) => boolean} */
export const areOneLeg = (one, other) =>
  one.flight.airport === other.flight.airport &&
  ((one.trackingId !== null && one.trackingId === other.trackingId) ||
    apart(one.flight, other.flight) <= DUPLICATE_WITHIN);

/**
 * Of several records of one leg, the lowest says how it stands.
 * @param {Leg} leg
 */
function rankOf({ flight, isTracked, isEstimated }) {
  if (!isTracked) return 4;
  if (disruptionOf(flight)) return 3;
  if (flight.state === 'LANDED') return 0;
  return isEstimated ? 1 : 2;
}

/**
 * Each leg's records, its best first.
 * @param {Leg[]} records
 */
function byLeg(records) {
  /** @type {Leg[][]} */
  const legs = [];
  for (const record of records.toSorted((one, other) => rankOf(one) - rankOf(other))) {
    const own = legs.find((others) => others.some((other) => areOneLeg(record, other)));
    if (own) own.push(record);
    else legs.push([record]);
  }
  return legs;
}

/** @type {(lost: Leg, other: Leg) => boolean} */
const couldReplace = (lost, other) =>
  disruptionOf(lost.flight) !== null &&
  disruptionOf(other.flight) === null &&
  other.isTracked &&
  Date.parse(other.flight.scheduledAt) >= Date.parse(lost.flight.scheduledAt) - REPLACED_AT_MOST_EARLY &&
  apart(lost.flight, other.flight) <= REPLACED_WITHIN;

/**
 * Pairs rows with their records, first by AeroAPI's id and then by the timetable. A leg with no row is a new one.
 * @template {{ facts: Flight, trackingId: string | null }} Row
 * @param {Row[]} rows
 * @param {Leg[]} records Of one number, into one airport.
 * @returns {{ row?: Row, leg: Leg }[]}
 */
export function pairUp(rows, records) {
  const legs = byLeg(records);
  const candidates = rows
    .flatMap((row) =>
      legs.map((own) => {
        const hasId = row.trackingId !== null && own.some(({ trackingId }) => trackingId === row.trackingId);
        return { row, leg: own[0], distance: hasId ? -1 : apart(row.facts, own[0].flight) };
      }),
    )
    .filter(({ distance }) => distance <= REPLACED_WITHIN)
    .sort((one, other) => one.distance - other.distance);
  const unpaired = new Set(legs.map(([best]) => best));
  /** @type {Map<Row, Leg>} */
  const paired = new Map();
  for (const { row, leg } of candidates) if (!paired.has(row) && unpaired.delete(leg)) paired.set(row, leg);

  for (const [row, leg] of paired) {
    const [replacement] = [...unpaired]
      .filter((other) => couldReplace(leg, other))
      .sort((one, other) => apart(leg.flight, one.flight) - apart(leg.flight, other.flight));
    if (unpaired.delete(replacement)) paired.set(row, replacement);
  }
  const added = [...unpaired].filter((leg) => !records.some((other) => couldReplace(leg, other)));
  return [...Array.from(paired, ([row, leg]) => ({ row, leg })), ...added.map((leg) => ({ leg }))];
}
