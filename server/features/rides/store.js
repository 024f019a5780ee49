/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Ride } from './record.js' */
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { anyOf, batchedById } from '../../platform/database/batched.js';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { outboxJobs, outboxRows, withdrawnRows } from '../mail/outbox.js';
import { withDocumentsIssued } from './bill/documents.js';
import { keepEntries } from './bill/entries.js';
import { droppedHold, jobsAfter, rowFor, withConsequences } from './consequences.js';
import { noticesAfter } from './news.js';
import { reservationOf } from './view.js';

/**
 * @typedef {object} RideTransaction Locks are taken in one order: rider, card, flight, ride, invoice sequence, quote, gateway call.
 * @property {Database} trx
 * @property {Job[]} jobs
 * @property {import('../../platform/database/writes.js').Write} write
 * @property {(id: string) => Promise<Ride | undefined>} lockRide
 * @property {(before: Ride | null, after: Ride) => Promise<Ride>} save
 * @property {(ride: Pick<Ride, 'id' | 'userId'>, transactionId: string) => void} queueVoid
 */

/** Its messages are lists of the ids of rides that have news. */
export const NEWS_CHANNEL = 'ride_news';

const COLUMNS = statement`
  "open", "settled", "pickupAt", "closedAt", "dueAt", "payAt", "concern", "concernAt",
  "guest", "guestPhone", "billedMonth", "flightId", "shareToken", "progress", "record"`;

/** @param {Database} db */
export const rideRecords = (db) => db.selectFrom('rides').select('record');

/**
 * @param {Database} db
 * @param {string} userId
 */
export const openRidesOf = (db, userId) =>
  rideRecords(db)
    .where('userId', '=', userId)
    .where('open', '=', sql.lit(true))
    .orderBy('pickupAt')
    .orderBy('id');

/**
 * Those that are open, or have money still to move. Soonest first.
 * @param {Database} db
 * @param {string} userId
 * @param {{ hasEnded?: boolean }} [only]
 */
export async function unsettledRidesOf(db, userId, { hasEnded = false } = {}) {
  const rows = await rideRecords(db)
    .where('userId', '=', userId)
    .where(({ not }) => not('settled'))
    .$if(hasEnded, (all) => all.where('closedAt', 'is not', null))
    .orderBy('pickupAt')
    .execute();
  return rows.map(({ record }) => record);
}

/** `revision` rises with every save, seen by the rider or not. */
export const findRideRow = batchedById((db, ids) =>
  rideRecords(db).select(['id', 'revision']).where('id', '=', anyOf(ids)).execute(),
);

/**
 * @param {Database} db
 * @param {string} id
 */
export const findRide = async (db, id) => (await findRideRow(db, id))?.record;

export const findRideAndRider = batchedById((db, ids) =>
  rideRecords(db)
    .innerJoin('users', 'users.id', 'rides.userId')
    .select(['rides.id', 'email', 'firstName', 'lastName', 'phoneE164', 'deletionRequestedAt'])
    .select(['chosenLanguage', 'phoneLocale', 'switchedOff'])
    .where('rides.id', '=', anyOf(ids))
    .execute(),
);

/**
 * Retries and dispatch's bookkeeping leave the version alone, or they would make a rider's edit stale.
 * @param {Ride} before
 * @param {Ride} after
 * @param {number} now
 */
const versioned = (before, after, now) =>
  JSON.stringify(reservationOf(before)) === JSON.stringify(reservationOf(after))
    ? after
    : { ...after, version: before.version + 1, updatedAt: iso(now) };

/**
 * The one way to write a ride. `work` runs in a transaction in which each saved ride commits with its
 * consequences. No outside service may be called from it.
 * @template T
 * @param {Context} context
 * @param {(transaction: RideTransaction) => Promise<T>} work
 * @param {{ readsNothing?: boolean }} [options]
 */
export const withRides = (context, work, options) =>
  context.jobs.commitWith((trx, jobs, { write, flush }) => {
    let hasSaved = false;

    /** @type {RideTransaction['queueVoid']} */
    function queueVoid({ id, userId }, transactionId) {
      const now = iso(context.now());
      write(statement`
        insert into "gatewayCalls" ("id", "rideId", "userId", "kind", "state", "request", "transactionId", "createdAt", "dueAt")
        values (${newId()}, ${id}, ${userId}, 'void', 'queued', '{}', ${transactionId}, ${now}, ${now})`);
    }

    /** @type {RideTransaction['save']} */
    async function save(before, changed) {
      // One ride a statement, so that the statements are few in kind.
      if (hasSaved) await flush();
      hasSaved = true;
      const now = context.now();
      const after = before
        ? versioned(before, await withDocumentsIssued(trx, withConsequences(before, changed, now)), now)
        : changed;
      const row = rowFor(after, now);
      const values = statement`
        ${row.open}, ${row.settled}, ${row.pickupAt}, ${row.closedAt}, ${row.dueAt}, ${row.payAt}, ${row.concern}, ${row.concernAt},
        ${row.guest}, ${row.guestPhone}, ${row.billedMonth}, ${row.flightId}, ${row.shareToken}, ${row.progress}, ${row.record}`;
      write(
        before
          ? statement`update "rides" set ("revision", ${COLUMNS}) = ("revision" + 1, ${values}) where "id" = ${row.id}
                      returning pg_notify(${NEWS_CHANNEL}, "id"::text)`
          : statement`insert into "rides" ("id", "userId", ${COLUMNS}) values (${row.id}, ${row.userId}, ${values})`,
      );
      if (before) keepEntries(write, before, after);
      const dropped = droppedHold(before, after);
      if (dropped) queueVoid(after, dropped.transactionId);
      const notices = noticesAfter(context.topics, before, after, now);
      const replaced = notices
        .map(({ topic }) => topic)
        .filter((topic) => context.topics[topic].replacesUnsent);
      if (replaced.length > 0) write(withdrawnRows(after.id, replaced));
      if (notices.length > 0) write(outboxRows(notices));
      jobs.push(...jobsAfter(before, after, now), ...outboxJobs(notices));
      return after;
    }

    /** @type {RideTransaction['lockRide']} */
    async function lockRide(id) {
      await flush();
      return (await rideRecords(trx).where('id', '=', id).forUpdate().executeTakeFirst())?.record;
    }

    return work({ trx, jobs, write, lockRide, save, queueVoid });
  }, options);

/**
 * @param {Context} context
 * @param {string} id
 * @param {(ride: Ride) => Ride} change Returns its argument to leave the ride alone.
 */
export const changeRide = (context, id, change) =>
  withRides(context, async ({ lockRide, save }) => {
    const ride = found(await lockRide(id));
    const changed = change(ride);
    return changed === ride ? ride : save(ride, changed);
  });

/**
 * Whether a rider has a ride that may yet need a card: one that is unpaid, or can still get extras.
 * @param {string} userColumn
 * @param {number} extrasOpenSince
 * @param {import('kysely').RawBuilder<unknown>} [among] Narrows the rides that count.
 * @returns {import('kysely').RawBuilder<boolean>}
 */
export function hasChargeableRide(userColumn, extrasOpenSince, among = sql`true`) {
  const own = sql`select from "rides" where "rides"."userId" = ${sql.ref(userColumn)} and ${among}`;
  return sql`(
    exists (${own} and not "settled")
    or exists (${own} and not "open" and "closedAt" >= ${iso(extrasOpenSince)} and "progress" ->> 'status' = 'COMPLETED')
  )`;
}
