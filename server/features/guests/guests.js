/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Write } from '../../platform/database/writes.js' */
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { statement } from '../../platform/database/statement.js';
import { iso } from '../../platform/time.js';

/**
 * Puts a ride's guest, if it has one, first among the rider's recent ones, and forgets the oldest.
 * @param {Write} write
 * @param {{ userId: string } & RideDetails} ride
 * @param {number} now
 */
export function rememberGuest(write, { userId, passengerName: name, passengerPhone: phone }, now) {
  if (name === null) return;
  write(statement`
    insert into "guests" ("id", "userId", "name", "phone", "usedAt") values (${newId()}, ${userId}, ${name}, ${phone}, ${iso(now)})
    on conflict ("userId", "name", "phone") do update set "usedAt" = excluded."usedAt"`);
  // A row that is locked is being used again by another booking.
  write(statement`
    delete from "guests" where "id" in (
      select "id" from "guests" where "id" in (
        select "id" from "guests" where "userId" = ${userId} and ("name", "phone") <> (${name}, ${phone})
        order by "usedAt" desc, "id" desc offset ${LIMITS.recentGuests - 1}
      ) for update skip locked
    )`);
}

/**
 * @param {Database} db
 * @param {string} userId
 */
export const recentGuests = (db, userId) =>
  db
    .selectFrom('guests')
    .select(['id', 'name', 'phone'])
    .where('userId', '=', userId)
    .orderBy('usedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(LIMITS.recentGuests)
    .execute();
