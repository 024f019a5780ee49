/** @import { Context } from '../context.js' */
/** @import { Tables } from '../database/tables.js' */
import { MINUTE, SECOND } from '../../src/shared/rules/limits.js';
import { fromDecimal } from '../../src/shared/rules/money.js';
import { Problem } from '../problem.js';
import { changeRide } from '../rides/store.js';
import { lookAgainAt, unlistHolds } from './looseHolds.js';
import { captured } from './plan.js';

// Ten times as long as the gateway takes at worst. Even later, a request could only leave a hold,
// which lapses by itself.
const SEARCH_FOR = 10 * MINUTE;

/**
 * @param {Context} context
 * @param {Tables['looseHolds']} loose
 * @param {string} transactionId
 */
async function voidTransaction(context, { rideId, hold }, transactionId) {
  const { state, amount, currency } = await context.gateway.release(transactionId);
  if (state === 'held' || state === 'pending') throw new Problem('PAYMENTS_UNAVAILABLE');
  // A capture that seemed refused went through after all, and it is too late to void it.
  if (state === 'captured' && hold) {
    await changeRide(context, rideId, (ride) =>
      captured(ride, hold, fromDecimal(amount, currency), context.now()),
    );
  }
}

/**
 * @param {Context} context
 * @param {Tables['looseHolds']} loose
 */
async function releaseOne(context, loose) {
  const { db, gateway } = context;
  const { orderId, hold, createdAt } = loose;
  const age = context.now() - Date.parse(createdAt);
  const transactions = hold
    ? [{ id: hold.transactionId, state: 'held' }]
    : await gateway.findByOrder(orderId);

  if (transactions.length === 0 && age < SEARCH_FOR) {
    await lookAgainAt(db, orderId, context.now() + Math.max(SECOND, age / 2));
    return;
  }
  for (const { id, state } of transactions) if (state !== 'gone') await voidTransaction(context, loose, id);
  await unlistHolds(db, [orderId]).execute();
}

/**
 * Voids whatever is held for a ride and not owned by it. The caller holds the ride's lock.
 * @param {Context} context
 * @param {string} rideId
 */
export async function releaseLooseHolds(context, rideId) {
  const rows = await context.db.selectFrom('looseHolds').selectAll().where('rideId', '=', rideId).execute();
  for (const loose of rows) await releaseOne(context, loose);
}
