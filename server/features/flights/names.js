// What AeroAPI's records leave out: the airline's name and, in the timetable, the city and zone that a flight leaves from.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
/** @import { Call } from './reading.js' */

/** @type {Map<string, string | null>} By ICAO code. */
const airlines = new Map();
/** @type {Map<string, Flight['origin'] | null>} By IATA code. */
const origins = new Map();

/**
 * Looks up what has not been since the server started. A flight does without it rather than fail for it.
 * @param {Leg[]} legs
 * @param {Flight | null} known What the row that is being read says already.
 * @param {Call} call
 */
export async function learnNames(legs, known, call) {
  /** @type {<T>(kept: Map<string, T>, codes: (string | null)[], ask: (code: string) => Promise<T>) => Promise<unknown>[]} */
  const learn = (kept, codes, ask) =>
    [...new Set(codes)].flatMap((code) =>
      code && !kept.has(code) ? ask(code).then((answer) => kept.set(code, answer)) : [],
    );
  const operators = known?.airline ? [] : legs.map(({ operator }) => operator);
  const airports = known?.origin.timezone ? [] : legs.map(({ flight }) => flight.origin);
  await Promise.allSettled([
    ...learn(airlines, operators, (code) => call((aeroApi) => aeroApi.airlineName(code))),
    ...learn(
      origins,
      airports.map(({ code, timezone }) => (timezone ? null : code)),
      (code) => call((aeroApi) => aeroApi.airport(code)),
    ),
  ]);
}

/**
 * @param {Leg} leg
 * @param {Flight} [known]
 * @returns {Pick<Flight, 'airline' | 'origin'>}
 */
export function namesOf({ operator, flight: { origin } }, known) {
  const versions = [origin, known?.origin, origins.get(origin.code ?? '')];
  return {
    airline: known?.airline ?? airlines.get(operator ?? '') ?? null,
    origin: versions.find((each) => each?.timezone && each.code === (origin.code ?? each.code)) ?? origin,
  };
}
