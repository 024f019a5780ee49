// One row a flight, airport and day, which all its riders share.
/** @import { ColumnType, Generated, Selectable } from 'kysely' */
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';
import { instantsAt } from '../../../src/shared/rules/localTime.js';

/**
 * @typedef {{ elsewhere?: string, landsNextDay?: true }} Miss Why a number gave no flight, as far as is known.
 *
 * @typedef {object} FlightTable
 * @property {Generated<string>} id Random, and known only to AeroAPI: it is the secret in the alerts' address.
 * @property {string} airport
 * @property {string} day Of the scheduled landing, at the airport.
 * @property {string} timezone
 * @property {string} number As first asked for.
 * @property {Generated<string[]>} aliases
 * @property {ColumnType<Flight | null, never>} facts
 * @property {ColumnType<Miss | null, never>} miss Null, as `facts` is, until AeroAPI has answered.
 * @property {string} expectedAt The gate arrival or, while that is unknown, a guess.
 * @property {string | null} trackingId
 * @property {string | null} hintedId What an alert gave, not yet checked.
 * @property {string | null} alertId
 * @property {Generated<number>} alertTries
 * @property {Generated<boolean>} isAtGate
 * @property {Generated<boolean>} hasNews There is word of a change since the last reading.
 * @property {Generated<number>} calls
 * @property {Generated<number>} failures Readings in a row that have not succeeded.
 * @property {string | null} triedAt
 * @property {string | null} dueAt When to attend to it next. Null while no ride follows it.
 *
 * @typedef {Selectable<FlightTable>} FlightRow
 * @typedef {Pick<FlightRow, 'number' | 'airport' | 'day' | 'timezone'>} FlightKey
 */

const COLUMNS = /** @type {(keyof FlightRow)[]} */ (
  `id airport day timezone number aliases facts miss expectedAt trackingId hintedId alertId alertTries isAtGate
   hasNews calls failures triedAt dueAt`.split(/\s+/)
);

/** @param {Pick<FlightKey, 'day' | 'timezone'>} key */
export const noonOf = ({ day, timezone }) => instantsAt(`${day}T12:00`, timezone)[0];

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
 * @param {Database} db
 * @param {string} id
 */
export const ridesOn = (db, id) => db.selectFrom('rides').select('id').where('flightId', '=', id).execute();

/**
 * Makes the row if there is none.
 * @param {Database} db
 * @param {FlightKey} key
 * @returns {Promise<FlightRow>}
 */
export async function rowOf(db, key) {
  const row = await db
    .selectFrom('flights')
    .select(COLUMNS)
    .where('airport', '=', key.airport)
    .where('day', '=', key.day)
    .where(sql`("number" = ${key.number} or ${key.number} = any("aliases"))`.$castTo())
    .orderBy(sql`"facts" is null`)
    .executeTakeFirst();
  if (row) return row;
  await db
    .insertInto('flights')
    .values({ ...key, expectedAt: noonOf(key) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return rowOf(db, key);
}
