/** @import { Context } from '../context.js' */
/** @import { Database } from '../database/tables.js' */
/** @import { Job } from '../jobs/queue.js' */
/** @import { Ride } from './record.js' */
import { anyOf, batchedById } from '../database/batched.js';
import { unlistHolds } from '../payments/looseHolds.js';
import { found } from '../problem.js';
import { iso } from '../time.js';
import { droppedHold, jobsAfter, rowFor } from './consequences.js';

/**
 * @typedef {object} RideTransaction
 * @property {Database} trx
 * @property {Job[]} jobs
 * @property {(id: string) => Promise<Ride>} lockRide
 * @property {(userId: string) => Promise<Ride[]>} lockOpenRides
 * @property {(before: Ride, after: Ride) => Promise<Ride>} save
 */

/** @param {Database} db */
const records = (db) => db.selectFrom('rides').select('record');

const rideRow = batchedById((db, ids) => records(db).select('id').where('id', '=', anyOf(ids)).execute());

/**
 * @param {Database} db
 * @param {string} id
 */
export const findRide = async (db, id) => (await rideRow(db, id))?.record;

export const findRideAndRider = batchedById((db, ids) =>
  records(db)
    .innerJoin('users', 'users.id', 'rides.userId')
    .select(['rides.id', 'email', 'firstName', 'lastName', 'phoneE164', 'deletionRequestedAt'])
    .where('rides.id', '=', anyOf(ids))
    .execute(),
);

/**
 * @param {Database} trx
 * @param {Ride} before
 * @param {Ride} after
 * @param {number} now
 */
async function handOverHolds(trx, before, after, now) {
  const { hold } = after.payment;
  if (hold && hold.orderId !== before.payment.hold?.orderId) {
    await unlistHolds(trx, [hold.orderId]).execute();
  }
  const dropped = droppedHold(before, after);
  if (dropped) {
    await trx
      .insertInto('looseHolds')
      .values({
        orderId: dropped.orderId,
        rideId: after.id,
        userId: after.userId,
        hold: dropped,
        createdAt: iso(now),
      })
      .execute();
  }
}

/**
 * Runs `work` in a transaction in which each saved ride commits with its consequences. No outside
 * service may be called from it.
 * @template T
 * @param {Context} context
 * @param {(transaction: RideTransaction) => Promise<T>} work
 */
export async function withRides(context, work) {
  /** @type {Ride[]} */
  const saved = [];
  const result = await context.jobs.commitWith((trx, jobs) =>
    work({
      trx,
      jobs,
      lockRide: async (id) =>
        found(await records(trx).where('id', '=', id).forUpdate().executeTakeFirst()).record,
      async lockOpenRides(userId) {
        const rows = await records(trx)
          .where('userId', '=', userId)
          .where('open', '=', true)
          .orderBy('pickupAt')
          .forUpdate()
          .execute();
        return rows.map((row) => row.record);
      },
      async save(before, changed) {
        const now = context.now();
        const after =
          changed === before ? before : { ...changed, version: before.version + 1, updatedAt: iso(now) };
        const { id, userId, ...columns } = rowFor(after, now);
        await trx.updateTable('rides').set(columns).where('id', '=', id).execute();
        await handOverHolds(trx, before, after, now);
        jobs.push(...jobsAfter(before, after, now));
        saved.push(after);
        return after;
      },
    }),
  );
  for (const ride of saved) context.tracker.noteRide(ride);
  return result;
}

/**
 * @param {Context} context
 * @param {string} id
 * @param {(ride: Ride) => Ride} change Returns its argument to leave the ride alone.
 */
export const changeRide = (context, id, change) =>
  withRides(context, async ({ lockRide, save }) => {
    const ride = await lockRide(id);
    const changed = change(ride);
    return changed === ride ? ride : save(ride, changed);
  });
