// Every hold is at all times either owned by a ride or listed here. It is listed before the gateway
// is called, and leaves the list in the transaction that gives it to a ride.
/** @import { Database } from '../database/tables.js' */
import { anyOf, batchedInsert } from '../database/batched.js';
import { iso } from '../time.js';

export const listHold = batchedInsert('looseHolds');

/**
 * The statement, unsent, so that it can be part of another.
 * @param {Database} db
 * @param {string[]} orderIds
 */
export const unlistHolds = (db, orderIds) =>
  db.deleteFrom('looseHolds').where('orderId', '=', anyOf(orderIds));

/**
 * Sets when a job next looks for the hold at the gateway.
 * @param {Database} db
 * @param {string} orderId
 * @param {number} time
 */
export const lookAgainAt = (db, orderId, time) =>
  db
    .updateTable('looseHolds')
    .set({ dueAt: iso(time) })
    .where('orderId', '=', orderId)
    .execute();
