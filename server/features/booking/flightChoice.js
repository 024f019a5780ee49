// The leg that a booking or an edit names. No fault of AeroAPI's stops either.
/** @import { Context } from '../../context.js' */
/** @import { Awaited, Schedule } from '../rides/record.js' */
import { SECOND } from '../../../src/shared/rules/limits.js';
import { Problem } from '../../platform/problem.js';
import { atMost } from '../../platform/time.js';
import { chooseLeg, dayOf } from '../flights/choosing.js';
import { searchFor } from '../flights/search.js';
import { legsAround } from '../flights/store.js';
import { isNear, startFollowing } from '../flights/timing.js';
import { legNamedBy } from '../rides/legId.js';

/**
 * @typedef {{ flightId?: string | null, minutesAfterLanding?: number | null }} FlightWish What a request says besides the number.
 * @typedef {Pick<Schedule, 'flightRowId' | 'awaited' | 'followed'>} FlightChoice
 */

/** After this a booking goes on without its flight, which a job then finds. */
const BOOKING_WAITS = 2 * SECOND;

/** @type {FlightChoice} */
export const NO_FLIGHT = { flightRowId: null, awaited: null, followed: null };

/** @param {string} why */
const wrongLeg = (why) => new Problem('INVALID', { field: 'flightId', message: `flightId ${why}` });

/**
 * An id alone will do, since it holds the number.
 * @template {FlightWish & { flightNumber?: string | null }} Request
 * @param {Request} request
 * @param {string} [followedId]
 * @returns {Request}
 */
export function withNumberFromId(request, followedId) {
  const { flightId, flightNumber } = request;
  if (!flightId) return request;
  const { number, due } = legNamedBy(flightId);
  if (Number.isNaN(due)) throw wrongLeg('is not the id of a flight');
  return flightNumber === undefined && flightId !== followedId
    ? { ...request, flightNumber: number }
    : request;
}

/**
 * @param {Awaited} awaited
 * @param {import('../../../src/shared/rules/types.js').Flight} flight The one that it names.
 */
export function refuseIfFarFromLeg(awaited, flight) {
  if (!isNear(flight, awaited)) throw wrongLeg('names a flight that lands nowhere near the pickup time');
}

/**
 * @param {Context} context
 * @param {{ userId: string, number: string, airport: string, timezone: string }} wanted
 * @param {Awaited} awaited
 * @returns {Promise<FlightChoice>}
 */
export async function chooseFlight(context, { userId, ...wanted }, awaited) {
  const { flightId } = awaited;
  const named = flightId ? legNamedBy(flightId) : null;
  if (named && named.airport !== wanted.airport) throw wrongLeg('names a flight into another airport');
  if (!context.aeroApi) return { ...NO_FLIGHT, awaited };
  await context.limits.spend('flightsPerRiderDaily', userId);

  const key = { ...wanted, day: dayOf(awaited, wanted.timezone) };
  const stored = named ? await legsAround(context.db, key, { numbers: [named.number] }) : [];
  const known = stored.find(({ leg }) => leg === flightId);
  if (known && !known.aliases.includes(key.number)) throw wrongLeg('names a flight with another number');
  const found = known ? null : await atMost(BOOKING_WAITS, searchFor(context, key));
  const legs = found?.search.miss ? found.legs : [];
  const leg = known ?? legs.find((each) => each.leg === flightId) ?? chooseLeg(legs, awaited);
  if (!leg) return { ...NO_FLIGHT, awaited };
  if (flightId) refuseIfFarFromLeg(awaited, leg.facts);
  return { flightRowId: leg.id, awaited: null, followed: startFollowing(leg, awaited) };
}
