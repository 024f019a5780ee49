// Finds the legs that a number has on a day.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { FlightKey } from './store.js' */
import { sql } from 'kysely';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { MAX_LEAD } from '../../../src/shared/rules/trip.js';
import { coded, Problem } from '../../platform/problem.js';
import { inTurn } from './calls.js';
import { isStale } from './pace.js';
import { refresh } from './refresh.js';
import { legsAround, noonOf, searchOf, updateFlight } from './store.js';

/**
 * @param {Context['db']} db
 * @param {FlightKey} key
 */
async function storedFor(db, key) {
  // In this order, or a search that is answered meanwhile would seem to have found nothing.
  const search = await searchOf(db, key);
  const legs = await legsAround(db, key);
  return { search, legs, own: legs.filter(({ day }) => day === key.day) };
}

/**
 * A search and the legs around its day, read again if it is stale. If AeroAPI fails, they are as they
 * were, with the failure counted.
 * @param {Context} context
 * @param {FlightKey} key
 */
export async function searchFor(context, key) {
  const { db, limits, log, now, settings } = context;
  const known = await storedFor(db, key);
  // A reading that is under way counts as a failure, and is waited for.
  if (!isStale(known.search, known.own, now()) && (known.search.miss || known.search.failures === 0))
    return known;
  await inTurn(context, known.search.id, async (search) => {
    if (!isStale(search, known.own, now())) return;
    if (!settings.aeroApi || !(await limits.allowsCallTo('AeroAPI', settings.aeroApi.dailyCap)))
      throw coded('AEROAPI_DAILY_CAP');
    await refresh(context, search);
    const { search: after, own } = await storedFor(db, key);
    for (const { id } of own) {
      await updateFlight(db, id)
        .set({ calls: sql`"calls" + ${after.calls - search.calls}` })
        .execute();
    }
  }).catch((error) => log.warn({ error }, 'flight not read'));
  return storedFor(db, key);
}

/**
 * Where the origin's zone is not known, a flight that leaves in the evening far to the west does so in the airport's small hours.
 * @param {Flight} flight
 * @param {FlightKey} key
 */
const leavesOn = ({ departsAt, origin }, { day, timezone }) =>
  departsAt !== null &&
  (origin.timezone
    ? dayAt(departsAt, origin.timezone) === day
    : [0, 8 * HOUR].some((back) => dayAt(Date.parse(departsAt) - back, timezone) === day));

/**
 * The legs that land on the day, or were due to. Failing that, the one that leaves on it. The first is
 * the day's own next one.
 * @param {Context} context
 * @param {FlightKey} key
 * @returns {Promise<Flight & { others: Flight[] }>}
 */
export async function lookUp(context, key) {
  if (!context.aeroApi) throw new Problem('FLIGHTS_UNAVAILABLE');
  const ahead = noonOf(key) - context.now();
  if (ahead < -2 * DAY || ahead > MAX_LEAD + DAY) throw new Problem('FLIGHT_UNKNOWN');
  const { search, legs } = await searchFor(context, key);
  /** @param {string} instant */
  const isOnTheDay = (instant) => dayAt(instant, key.timezone) === key.day;
  /** @param {Flight} flight */
  const rankOf = ({ scheduledAt, state }) =>
    (isOnTheDay(scheduledAt) ? 0 : 2) + (state === 'EXPECTED' ? 0 : 1);
  const flights = legs
    .map(({ facts }) => facts)
    .sort((one, other) => rankOf(one) - rankOf(other) || one.arrivalAt.localeCompare(other.arrivalAt));
  const landing = flights.filter(
    ({ scheduledAt, arrivalAt }) => isOnTheDay(scheduledAt) || isOnTheDay(arrivalAt),
  );
  const isAnswered = search.miss !== null && search.failures === 0;
  const [flight, ...others] =
    landing.length > 0 || !isAnswered ? landing : flights.filter((each) => leavesOn(each, key)).slice(0, 1);
  if (flight) return { ...flight, others };
  if (!isAnswered) throw new Problem('FLIGHTS_UNAVAILABLE');
  throw search.miss?.elsewhere
    ? new Problem('FLIGHT_ELSEWHERE', { airport: search.miss.elsewhere })
    : new Problem('FLIGHT_UNKNOWN');
}
