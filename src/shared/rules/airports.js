/** @import { Airport, Place, Point, Terminal } from './types.js' */
import { isWithin } from './markets.js';
import { distanceKm } from './trip.js';

/** A geocoder's point for a terminal is its middle, and the operator's is its kerb. */
const TERMINAL_REACH_KM = 0.3;

/**
 * @param {{ airports: Airport[] }[]} markets
 * @param {Point} point
 */
export const airportAt = (markets, point) =>
  markets.flatMap(({ airports }) => airports).find(({ area }) => isWithin(area, point));

/**
 * The airport's own point stands for no terminal, however near one is.
 * @param {Airport} airport
 * @param {Point} point
 * @returns {Terminal | undefined}
 */
export function terminalAt({ terminals, area }, point) {
  const reach = distanceKm(area, point) === 0 ? 0 : TERMINAL_REACH_KM;
  return terminals
    .filter((terminal) => distanceKm(terminal, point) <= reach)
    .sort((one, other) => distanceKm(one, point) - distanceKm(other, point))[0];
}

/**
 * "T5", "Terminal 5" and "5" are one terminal.
 * @param {string} code
 */
export const plainTerminalCode = (code) =>
  code
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^(TERMINAL(?=.)|T(?=\d))/, '');

/**
 * @param {Airport} airport
 * @param {string | null} code As a flight gives it.
 */
export const terminalNamed = ({ terminals }, code) =>
  terminals.find((terminal) => code !== null && plainTerminalCode(terminal.code) === plainTerminalCode(code));

/**
 * @param {Pick<Place, 'timezone' | 'countryCode'>} market
 * @param {Airport} airport
 * @param {Terminal} [terminal]
 * @returns {Place}
 */
export function placeAtAirport({ timezone, countryCode }, { code, name, area }, terminal) {
  const { lat, lng } = terminal ?? area;
  return {
    address: `${name}${terminal ? ` ${terminal.name}` : ''} (${code})`,
    lat,
    lng,
    timezone,
    countryCode,
  };
}
