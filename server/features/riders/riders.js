/** @import { Database } from '../../platform/database/tables.js' */
import { instant, orNull, shape, text } from '../../platform/http/schemas.js';
import { Problem } from '../../platform/problem.js';

const userFields = {
  id: text,
  email: text,
  firstName: orNull(text),
  lastName: orNull(text),
  phoneE164: orNull(text),
  defaultPaymentMethodId: orNull(text),
  deletionRequestedAt: orNull(instant),
  createdAt: instant,
};

export const userReply = shape(userFields);
export const USER_COLUMNS = /** @type {(keyof typeof userFields)[]} */ (Object.keys(userFields));

/**
 * @param {Database} db
 * @param {string} userId
 */
export const selectRider = (db, userId) =>
  db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId);

/**
 * Locks the rider's row, so that cards, places and deletion cannot change under a transaction.
 * Taken before any ride's lock.
 * @param {Database} trx
 * @param {string} userId
 */
export async function lockRider(trx, userId) {
  const rider = await selectRider(trx, userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!rider) throw new Problem('UNAUTHENTICATED');
  return rider;
}
