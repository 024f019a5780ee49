/** @import { MarketFacts, Place, Point } from './rules/types.js' */
/** @import { Locale } from './text/locale.js' */
import { placeAtAirport } from './rules/airports.js';
import { marketAt } from './rules/markets.js';
import { READERS, translated } from './rules/translations.js';
import { distanceKm } from './rules/trip.js';
import { AIRPORT_ALIASES } from './text/airportAliases.js';
import { matchesStarts } from './text/matches.js';

const MOST_SUGGESTIONS = 8;

/** @param {{ name: string }} named In every language, since a ticket or a sign may be in another than the rider's. */
const namesOf = (named) => READERS.map((reader) => translated(reader, named).name).join(' ');

/**
 * The airports and terminals that begin as the rider has typed, nearest first, from the phone's own copy
 * of the markets. Before the first letter, they are the airports of the market that the rider is in.
 * @param {Locale} locale
 * @param {MarketFacts[]} markets
 * @param {string} typed
 * @param {Point | null} near
 * @returns {Place[]}
 */
export function suggestAirports({ t }, markets, typed, near) {
  const isBlank = typed.trim() === '';
  const local = near && marketAt(markets, near);
  const candidates = markets
    .filter((market) => !isBlank || market === local)
    .flatMap((market) =>
      market.airports.map((airport) => ({
        market,
        airport,
        words: [
          namesOf(airport),
          airport.code,
          AIRPORT_ALIASES[airport.code],
          market.id,
          t('airports.words'),
        ].join(' '),
        distance: near ? distanceKm(near, airport.area) : 0,
      })),
    )
    // Neighbouring markets may share an airport.
    .filter(
      ({ airport }, index, all) => all.findIndex((each) => each.airport.code === airport.code) === index,
    )
    .sort((one, other) => one.distance - other.distance);

  /** @param {(typeof candidates)[number]} candidate */
  const terminalsOf = ({ market, airport, words }) =>
    airport.terminals
      .filter((terminal) =>
        matchesStarts(
          `${words} ${namesOf(terminal)} ${t('airports.terminalWords', { code: terminal.code })}`,
          typed,
        ),
      )
      .map((terminal) => placeAtAirport(market, airport, terminal));

  const named = candidates.filter(({ words }) => matchesStarts(words, typed));
  // Terminals would crowd out the other airports that still match.
  const terminals = named.length > 1 ? [] : (named.length === 1 ? named : candidates).flatMap(terminalsOf);
  return [...named.map(({ market, airport }) => placeAtAirport(market, airport)), ...terminals].slice(
    0,
    MOST_SUGGESTIONS,
  );
}
