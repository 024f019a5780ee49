// Visa wants the cardholder's name and email with each 3-D Secure check, and takes only ASCII.
/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';

const LONGEST_NAME = 50;

/**
 * A name in another script is left out: 東 may be Higashi or Azuma, and a wrong guess would count against the rider.
 * @param {unknown} unaccented
 */
function inAscii(unaccented) {
  const words = String(unaccented ?? '').match(/\p{L}[\p{L}.'-]*/gu) ?? [];
  const name = words.join(' ');
  return /^[ -~]+$/.test(name) ? name.slice(0, LONGEST_NAME).trim() : null;
}

/**
 * @param {Database} db
 * @param {string} userId
 */
export async function cardholderOf(db, userId) {
  const { email, first, last } = await db
    .selectFrom('users')
    .select(['email', sql`unaccented("firstName")`.as('first'), sql`unaccented("lastName")`.as('last')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { email, givenName: inAscii(first), surname: inAscii(last) };
}
