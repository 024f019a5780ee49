// Finds the flight that a rider means.
/** @import { Flight, Point } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Schedule } from '../rides/record.js' */
/** @import { FlightKey, FlightRow } from './store.js' */
import { airportAt } from '../../../src/shared/rules/airports.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { MAX_LEAD } from '../../../src/shared/rules/trip.js';
import { coded, Problem } from '../../platform/problem.js';
import { atMost } from '../../platform/time.js';
import { isPickupFor, startFollowing } from './following.js';
import { isStale } from './pace.js';
import { inTurn, refresh } from './refresh.js';
import { noonOf, rowOf } from './store.js';

/** @typedef {{ flightNumber: string | null, pickup: Point, pickupAt: string, pickupTimezone: string }} Pickup */

/** After this a booking goes on without its flight, which a job then finds. */
const BOOKING_WAITS = 2 * SECOND;

export const NO_FLIGHT = { flightId: null, followed: null };

/**
 * The row, read again if it is stale. If AeroAPI fails, it is as it was, with the failure counted.
 * @param {Context} context
 * @param {FlightKey} key
 */
async function freshRowOf(context, key) {
  const { db, limits, log, now, settings } = context;
  const known = await rowOf(db, key);
  // A reading that is under way counts as a failure, and is waited for.
  if (!isStale(known, now()) && (known.facts || known.failures === 0)) return known;
  await inTurn(context, known.id, async (row) => {
    if (!isStale(row, now())) return;
    if (!settings.aeroApi || !(await limits.allowsCallTo('AeroAPI', settings.aeroApi.dailyCap)))
      throw coded('AEROAPI_DAILY_CAP');
    await refresh(context, row);
  }).catch((error) => log.warn({ error }, 'flight not read'));
  return rowOf(db, key);
}

/**
 * The flight that lands on the day or, failing that, the one that leaves on it.
 * @param {Context} context
 * @param {FlightKey} key
 * @returns {Promise<Flight>}
 */
export async function lookUp(context, key) {
  if (!context.aeroApi) throw new Problem('FLIGHTS_UNAVAILABLE');
  const noon = Date.parse(noonOf(key));
  const ahead = noon - context.now();
  if (ahead < -2 * DAY || ahead > MAX_LEAD + DAY) throw new Problem('FLIGHT_UNKNOWN');
  const first = await freshRowOf(context, key);
  const { facts, miss, failures } = first.miss?.landsNextDay
    ? await freshRowOf(context, { ...key, day: dayAt(noon + DAY, key.timezone) })
    : first;
  if (facts) return facts;
  if (!miss || failures > 0) throw new Problem('FLIGHTS_UNAVAILABLE');
  throw miss.elsewhere
    ? new Problem('FLIGHT_ELSEWHERE', { airport: miss.elsewhere })
    : new Problem('FLIGHT_UNKNOWN');
}

/**
 * The row that a ride should listen to: its flight's, or one that may yet turn out to be.
 * @param {Context} context
 * @param {Pickup} ride
 * @param {(key: FlightKey) => Promise<FlightRow>} open
 */
export async function rowForPickup(
  { markets },
  { flightNumber: number, pickup, pickupAt, pickupTimezone: timezone },
  open,
) {
  const airport = airportAt(markets, pickup)?.code;
  if (!airport || !number) return null;
  // A pickup in the morning may be for a flight that was due the evening before.
  const days = new Set(
    [30 * MINUTE, 8 * HOUR, 0].map((back) => dayAt(Date.parse(pickupAt) - back, timezone)),
  );
  /** @type {FlightRow | null} */
  let unknown = null;
  for (const day of days) {
    const row = await open({ number, airport, day, timezone });
    if (row.facts ? isPickupFor(row.facts, pickupAt) : !row.miss) return row;
    if (!row.facts) unknown ??= row;
  }
  return unknown;
}

/**
 * What a ride that is being booked or edited knows of its flight. No fault of AeroAPI's stops it.
 * @param {Context} context
 * @param {Pickup & { userId: string }} ride
 * @param {number | null} [minutesAfterLanding]
 * @returns {Promise<Pick<Schedule, 'flightId' | 'followed'>>}
 */
export async function flightFields(context, ride, minutesAfterLanding) {
  if (!context.aeroApi || !ride.flightNumber) return NO_FLIGHT;
  await context.limits.spend('flightsPerRiderDaily', ride.userId);
  const row = await atMost(
    BOOKING_WAITS,
    rowForPickup(context, ride, (key) => freshRowOf(context, key)),
  );
  if (!row?.facts) return NO_FLIGHT;
  return { flightId: row.id, followed: startFollowing(row.facts, ride.pickupAt, minutesAfterLanding) };
}
