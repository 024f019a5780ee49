// Which addresses have been sent a ride's calendar entry, so that each is sent its removal.
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';

/**
 * @param {Database} db
 * @param {string} rideId
 */
export async function addressesHolding(db, rideId) {
  const rows = await db
    .selectFrom('calendarEntries')
    .select('address')
    .where('rideId', '=', rideId)
    .execute();
  return rows.map(({ address }) => address);
}

/**
 * Written before the entry is sent, and only if the ride is still as it was read: so a cancellation either
 * finds this row or stops the entry. Gives whether it was.
 * @param {Database} db
 * @param {Ride} ride
 * @param {string} address
 */
export async function noteEntry(db, { id, version }, address) {
  const { rows } = await sql`
    with ride as (select "id" from "rides" where "id" = ${id} and ("progress" ->> 'version')::integer = ${version} for share),
      noted as (insert into "calendarEntries" ("rideId", "address") select "id", ${address} from ride on conflict do nothing)
    select from ride`.execute(db);
  return rows.length > 0;
}

/**
 * @param {Database} db
 * @param {string} rideId
 * @param {string} address
 */
export const forgetEntry = (db, rideId, address) =>
  db.deleteFrom('calendarEntries').where('rideId', '=', rideId).where('address', '=', address).execute();
