// The leg that a booking or an edit names. No fault of AeroAPI's stops either.
/** @import { Context } from '../../context.js' */
/** @import { Awaited, Schedule } from '../rides/record.js' */
import { HOUR, SECOND } from '../../../src/shared/rules/limits.js';
import { Problem } from '../../platform/problem.js';
import { atMost } from '../../platform/time.js';
import { MOST_LATE } from '../../services/aeroApi/times.js';
import { chooseLeg, dayOf, fitOf, startFollowing } from '../flights/choosing.js';
import { legNamedBy } from '../rides/legId.js';
import { searchFor } from '../flights/search.js';
import { legsAround } from '../flights/store.js';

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
 * A pickup that is given in minutes moves with the flight, so it may be by an estimate that has changed since.
 * @param {Awaited} awaited
 * @param {import('../../../src/shared/rules/types.js').Flight} [flight]
 */
export function refuseIfFarFromLeg(awaited, flight) {
  if (!awaited.flightId) return;
  const due = flight ? Date.parse(flight.scheduledAt) : legNamedBy(awaited.flightId).due;
  const after = Date.parse(awaited.pickupAt) - due;
  const isNear =
    flight && awaited.minutesAfterLanding === null
      ? fitOf(flight, awaited) !== null
      : after > -12 * HOUR && after < MOST_LATE + 6 * HOUR;
  if (!isNear) throw wrongLeg('names a flight that lands nowhere near the pickup time');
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
  if (!known) refuseIfFarFromLeg(awaited);
  const found = known ? null : await atMost(BOOKING_WAITS, searchFor(context, key));
  const leg = known ?? (found?.search.miss ? chooseLeg(found.legs, awaited) : undefined);
  if (!leg) return { ...NO_FLIGHT, awaited };
  refuseIfFarFromLeg(awaited, leg.facts);
  return { flightRowId: leg.id, awaited: null, followed: startFollowing(leg, awaited) };
}
