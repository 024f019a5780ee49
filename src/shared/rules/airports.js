/** @import { Airport, Meeting, Place, Point, Terminal } from './types.js' */
import { isWithin } from './markets.js';
import { inEveryLanguage, READERS, translated } from './translations.js';
import { distanceKm } from './trip.js';

/**
 * @param {{ airports: Airport[] }[]} markets
 * @param {Point} point
 */
export const airportAt = (markets, point) =>
  markets.flatMap(({ airports }) => airports).find(({ area }) => isWithin(area, point));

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
 * @param {string} code As a flight gives it.
 */
const terminalNamed = ({ terminals }, code) =>
  terminals.find((terminal) => plainTerminalCode(terminal.code) === plainTerminalCode(code));

/**
 * @param {Pick<Place, 'timezone' | 'countryCode'>} market
 * @param {Airport} airport
 * @param {Terminal} [terminal]
 * @returns {Place}
 */
export function placeAtAirport({ timezone, countryCode }, airport, terminal) {
  const { lat, lng } = terminal ?? airport.area;
  const named = terminal ? [airport, terminal] : [airport];
  return {
    ...inEveryLanguage((reader) => ({
      address: `${named.map((each) => translated(reader, each).name).join(' ')} (${airport.code})`,
    })),
    lat,
    lng,
    timezone,
    countryCode,
  };
}

/**
 * A place that is named as `placeAtAirport` would name it, in any language, gets that name in every language.
 * @template {Place} P
 * @param {{ airports: Airport[] }[]} markets
 * @param {P} place
 * @returns {P}
 */
export function withAirportName(markets, place) {
  const airport = place.address.endsWith(')') && airportAt(markets, place);
  if (!airport) return place;
  const own = [undefined, ...airport.terminals]
    .map((terminal) => placeAtAirport(place, airport, terminal))
    .find((each) => READERS.some((reader) => translated(reader, each).address === place.address));
  return own ? { ...place, ...own, lat: place.lat, lng: place.lng } : place;
}

/**
 * Its words, with a space before and after each. Japanese has no spaces, so each of its characters counts as one.
 * @param {string} text
 */
const spaced = (text) =>
  ` ${text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u3040-\u30ff\u4e00-\u9fff]/g, ' $& ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

/**
 * The terminal that a place is: one that its name gives, or that is the operator's own point for it. Being near
 * one says nothing, since a geocoder's point for a whole airport is always near some terminal.
 * @param {Airport} airport
 * @param {Point & { address: string }} place
 */
function terminalChosen({ terminals, area }, place) {
  const placeName = spaced(place.address.split(',')[0]);
  /** @param {Terminal} terminal */
  const namesOf = (terminal) => [
    ...READERS.map((reader) => translated(reader, terminal).name),
    `Terminal ${terminal.code}`,
    `T${terminal.code}`,
  ];
  return (
    terminals.find((terminal) => namesOf(terminal).some((name) => placeName.includes(spaced(name)))) ??
    terminals.find((terminal) => distanceKm(terminal, place) === 0 && distanceKm(area, place) > 0)
  );
}

/**
 * Where a rider is met: at their flight's terminal, else at the one that they chose, else at none.
 * @template {Place} Chosen
 * @param {Airport} airport
 * @param {Chosen} chosen
 * @param {string | null} code The flight's terminal, which the markets file may lack.
 * @returns {{ pickup: Chosen | Place, terminal: Terminal | undefined, from: Meeting['terminalFrom'] }}
 */
export function meetingPlace(airport, chosen, code) {
  const own = terminalChosen(airport, chosen);
  if (code === null) return { pickup: chosen, terminal: own, from: own ? 'RIDER' : null };
  const listed = terminalNamed(airport, code);
  return {
    pickup: listed === own ? chosen : placeAtAirport(chosen, airport, listed),
    terminal: listed,
    from: 'FLIGHT',
  };
}
