/** @import { Database } from '../database/tables.js' */
import { Problem } from '../problem.js';

/**
 * Locks the rider's row, so that cards, places and deletion cannot change under a transaction.
 * Taken before any ride's lock.
 * @param {Database} trx
 * @param {string} userId
 */
export async function lockRider(trx, userId) {
  const rider = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!rider) throw new Problem('UNAUTHENTICATED');
  return rider;
}
