// One row a leg, which all its riders share, and one for each search: a number at an airport on a day.
/** @import { ColumnType, Generated, Selectable } from 'kysely' */
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
import { sql } from 'kysely';
import { DAY } from '../../../src/shared/rules/limits.js';
import { dayAt, instantsAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';

/**
 * @typedef {{ elsewhere?: string }} Miss Why a search gave no leg, as far as is known.
 *
 * @typedef {object} FlightTable
 * @property {Generated<string>} id Random, and known only to AeroAPI: it is the secret in the alerts' address.
 * @property {string} airport
 * @property {string} day Of the scheduled landing, at the airport.
 * @property {string} timezone
 * @property {string} number
 * @property {Generated<string>} leg Its public id. Empty for a search.
 * @property {Generated<string[]>} aliases
 * @property {ColumnType<Flight | null, Flight | undefined>} facts Null for a search.
 * @property {ColumnType<Miss | null, never>} miss Null for a leg, and until AeroAPI has answered.
 * @property {string} expectedAt The gate arrival or, for a search, a guess.
 * @property {string | null} trackingId
 * @property {string | null} alertId
 * @property {Generated<number>} alertTries
 * @property {string | null} alertRetryAt
 * @property {Generated<boolean>} isAtGate
 * @property {Generated<boolean>} isCurrent False while it cannot be read.
 * @property {Generated<boolean>} hasNews There is word of a change since the last reading began.
 * @property {Generated<number>} urgency Of the gravest such word that no reading has looked into.
 * @property {Generated<number>} calls
 * @property {Generated<number>} mostCalls
 * @property {Generated<number>} failures Readings in a row that have not succeeded.
 * @property {string | null} triedAt
 * @property {string | null} readAt When the reading began that gave its facts.
 * @property {string | null} dueAt When to attend to it next. Null while no ride listens to it.
 *
 * @typedef {Selectable<FlightTable>} FlightRow
 * @typedef {FlightRow & { facts: Flight }} LegRow
 * @typedef {Pick<FlightRow, 'number' | 'airport' | 'day' | 'timezone'>} FlightKey
 */

const COLUMNS = /** @type {(keyof FlightRow)[]} */ (
  `id airport day timezone number leg aliases facts miss expectedAt trackingId alertId alertTries alertRetryAt isAtGate
   isCurrent hasNews urgency calls mostCalls failures triedAt readAt dueAt`.split(/\s+/)
);

/** @param {Pick<FlightKey, 'day' | 'timezone'>} key */
export const noonOf = ({ day, timezone }) => Date.parse(instantsAt(`${day}T12:00`, timezone)[0]);

/**
 * @param {Database} db
 * @param {string} id
 */
export const selectFlight = (db, id) => db.selectFrom('flights').select(COLUMNS).where('id', '=', id);

/**
 * @param {Database} db
 * @param {string} id
 */
export const updateFlight = (db, id) => db.updateTable('flights').where('id', '=', id);

/**
 * The legs that are known for the days around the key's.
 * @param {Database} db
 * @param {FlightKey} key
 * @param {{ numbers?: string[], lock?: boolean }} [options] `numbers` are further ones that they may be known by.
 */
export function legsAround(db, key, { numbers = [], lock = false } = {}) {
  const noon = noonOf(key);
  const days = [-4, -3, -2, -1, 0, 1, 2].map((offset) => dayAt(noon + offset * DAY, key.timezone));
  const query = db
    .selectFrom('flights')
    .select(COLUMNS)
    .where('airport', '=', key.airport)
    .where('day', 'in', days)
    .where(sql`"aliases" && ${[key.number, ...numbers]}::text[]`.$castTo());
  return /** @type {Promise<LegRow[]>} */ ((lock ? query.orderBy('id').forNoKeyUpdate() : query).execute());
}

/**
 * @param {Database} db
 * @param {string} id
 */
export const ridesOn = (db, id) => db.selectFrom('rides').select('id').where('flightId', '=', id).execute();

/**
 * What has changed of a row commits with a job for each of its rides.
 * @param {Database} trx
 * @param {Job[]} jobs
 * @param {string} id
 */
export async function tellRides(trx, jobs, id) {
  for (const ride of await ridesOn(trx, id)) jobs.push({ name: 'follow', data: { rideId: ride.id } });
}

/**
 * Makes the row if there is none.
 * @param {Database} db
 * @param {FlightKey} key
 * @returns {Promise<FlightRow>}
 */
export async function searchOf(db, key) {
  const row = await db
    .selectFrom('flights')
    .select(COLUMNS)
    .where(({ and }) => and({ airport: key.airport, day: key.day, number: key.number, leg: '' }))
    .executeTakeFirst();
  if (row) return row;
  await db
    .insertInto('flights')
    .values({ ...key, expectedAt: iso(noonOf(key)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return searchOf(db, key);
}
