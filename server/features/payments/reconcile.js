/** @import { Context } from '../../context.js' */
/** @import { Tables } from '../../platform/database/tables.js' */
/** @import { Transaction } from '../../services/braintree/replies.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Snapshot } from './calls.js' */
import { sql } from 'kysely';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { continuityOf, isReconciled, markReconciled } from '../../platform/database/continuity.js';
import { coded, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { awaitsItsEnding } from '../rides/bill/balance.js';
import { isRefundRefused } from '../rides/plan.js';
import { withRides } from '../rides/store.js';
import { adopt, isForgotten, isInHand } from './adopt.js';
import { readSnapshot } from './calls.js';
import { amountOf, rideIdOf } from './orders.js';
import { noteRestore } from './restore.js';

/**
 * @typedef {Tables['differences']['kind']} Difference
 * @typedef {{ adopted: string[], differences: { rideId: string, kind: Difference }[] }} Report
 */

/** Covers any difference between the gateway's clock and ours. */
const OVERLAP = HOUR;
const PAGE = 200;
const TRIES = 5;
const REPORTED_FOR = 30 * DAY;

/** @type {Record<Difference, string>} */
export const DIFFERENCES = {
  NO_RIDE: 'the gateway holds or has taken money for a ride that is not in the database',
  RIDE_OPEN: "it was charged but is still open; have dispatch resend the ride's events",
  UNCHECKED: 'its transactions could not be read; run this again',
  REFUND_REFUSED: 'the gateway refuses a refund; repay the rider another way',
};

/**
 * @param {Ride} ride
 * @returns {Difference | null}
 */
function differenceIn(ride) {
  if (awaitsItsEnding(ride)) return 'RIDE_OPEN';
  return isRefundRefused(ride) ? 'REFUND_REFUSED' : null;
}

/**
 * @param {Context} context
 * @param {Transaction[]} ledger Of a ride that is not in the database.
 * @param {Snapshot} snapshot
 * @returns {Promise<Difference | null>}
 */
async function differenceWithoutRide({ db }, ledger, { calls }) {
  const live = ledger.filter(
    (each) => (each.state === 'held' || each.state === 'captured') && !isInHand(calls, each),
  );
  const net = sumOf(live.map((each) => ({ amount: amountOf(each) * (each.type === 'credit' ? -1 : 1) })));
  if (net <= 0) return null;
  const erased = await db
    .selectFrom('chargeRecords')
    .select('receiptNumber')
    .where(sql`"transactionIds" && ${live.map(({ id }) => id)}`.$castTo())
    .executeTakeFirst();
  return erased ? null : 'NO_RIDE';
}

/**
 * @param {Context} context
 * @param {string} rideId
 */
async function ledgerOf({ gateway }, rideId) {
  const ledger = await gateway.findByOrder(rideId);
  // A refund made in the panel may have been given another order id.
  for (const id of ledger.flatMap(({ refundIds }) => refundIds)) {
    const credit = ledger.some((each) => each.id === id) ? null : await gateway.find(id);
    if (credit) ledger.push(credit);
  }
  return ledger.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/**
 * @param {Context} context
 * @param {string} rideId
 * @param {Difference | null} kind
 */
const noteDifference = ({ db, now }, rideId, kind) =>
  kind
    ? db
        .insertInto('differences')
        .values({ rideId, kind, foundAt: iso(now()) })
        .onConflict((conflict) => conflict.column('rideId').doUpdateSet({ kind }))
        .execute()
    : db.deleteFrom('differences').where('rideId', '=', rideId).execute();

/** @param {Snapshot} snapshot */
const fingerprintOf = ({ revision, calls }) => [revision, ...calls.map(({ id, state }) => id + state)].join();

/**
 * Gives whether anything was adopted. The ledger counts only if the ride and its calls stood still while it was read.
 * @param {Context} context
 * @param {string} rideId
 */
export async function reconcileRide(context, rideId) {
  for (let tries = 1; tries <= TRIES; tries += 1) {
    const snapshot = await readSnapshot(context.db, rideId);
    const ledger = await ledgerOf(context, rideId).catch((error) => {
      if (tries === TRIES) throw error;
    });
    if (!ledger) continue;
    const adopted = await withRides(context, async ({ trx, lockRide, save, queueVoid }) => {
      const before = await lockRide(rideId);
      if (fingerprintOf(await readSnapshot(trx, rideId)) !== fingerprintOf(snapshot)) return undefined;
      const { ride, strays } = before
        ? adopt(before, ledger, snapshot, context.now())
        : { ride: before, strays: [] };
      if (before && ride && ride !== before) await save(before, ride);
      if (ride) for (const { id } of strays) queueVoid(ride, id);

      const kind = ride
        ? differenceIn(ride)
        : await differenceWithoutRide({ ...context, db: trx }, ledger, snapshot);
      await noteDifference({ ...context, db: trx }, rideId, kind);
      return ride !== before || strays.length > 0;
    });
    if (adopted !== undefined) return adopted;
  }
  throw new Problem('PAYMENTS_UNAVAILABLE', {}, coded('RIDE_KEPT_CHANGING'));
}

/**
 * The ride that a transaction belongs to, if that does not show it as the gateway does.
 * @param {Context} context
 * @param {Transaction} transaction
 * @returns {Promise<{ rideId: string, isForgotten: boolean }[]>}
 */
async function doubtAbout(context, transaction) {
  const sale =
    !rideIdOf(transaction) && transaction.refundedId && (await context.gateway.find(transaction.refundedId));
  const rideId = rideIdOf(sale || transaction);
  if (!rideId) return [];
  const snapshot = await readSnapshot(context.db, rideId);
  const { record: ride, calls } = snapshot;
  if (!ride) {
    const isLive = ['held', 'captured'].includes(transaction.state) && !isInHand(calls, transaction);
    return isLive ? [{ rideId, isForgotten: false }] : [];
  }
  const adoption = adopt(ride, [transaction], snapshot, context.now());
  const differs = adoption.ride !== ride || adoption.strays.length > 0;
  return differs ? [{ rideId, isForgotten: isForgotten(ride, calls, transaction) }] : [];
}

/**
 * @param {Context} context
 * @param {number} since
 */
async function doubtfulRides(context, since) {
  const { db, gateway, now } = context;
  /** @type {import('kysely').RawBuilder<{ rideId: string }>} */
  const known = sql`
    select "rideId" from "differences"
    union select "id" from "rides" where "concern" = 'REFUND_FAILED' and "concernAt" is not null`;
  const ids = new Set((await known.execute(db)).rows.map(({ rideId }) => rideId));
  let hasForgotten = false;
  /** @type {Transaction[]} */
  const page = [];
  async function checkPage() {
    for (const doubt of (await Promise.all(page.splice(0).map((each) => doubtAbout(context, each)))).flat()) {
      ids.add(doubt.rideId);
      hasForgotten ||= doubt.isForgotten;
    }
  }
  for await (const transaction of gateway.changesBetween(since, now() + DAY)) {
    if (page.push(transaction) === PAGE) await checkPage();
  }
  await checkPage();
  return { ids, hasForgotten };
}

/**
 * The rides to compare one by one. A restore is recorded first, whether the database shows it or only the ledger does.
 * @param {Context} context
 * @param {number} since
 * @param {boolean} isRestored The operator says so.
 * @returns {Promise<Set<string>>}
 */
async function ridesToCheck(context, since, isRestored) {
  const continuity = isRestored ? 'restored' : await continuityOf(context.db);
  if (continuity === 'restored') await noteRestore(context);
  const { ids, hasForgotten } = await doubtfulRides(context, since);
  if (continuity !== 'crashed' || !hasForgotten) return ids;
  const { restoredAt } = await context.db.selectFrom('upkeep').select('restoredAt').executeTakeFirstOrThrow();
  // One that was recorded since the last run is this one, whose reconciliation was cut short.
  return restoredAt && Date.parse(restoredAt) > since + OVERLAP ? ids : ridesToCheck(context, since, true);
}

/**
 * @param {Context} context
 * @param {boolean} isRestored
 * @returns {Promise<Report>}
 */
async function reconcile(context, isRestored) {
  const { db, log } = context;
  const startedAt = context.now();
  const { reconciledAt } = await db.selectFrom('upkeep').select('reconciledAt').executeTakeFirstOrThrow();
  await db
    .deleteFrom('differences')
    .where('kind', '=', 'NO_RIDE')
    .where('foundAt', '<', iso(startedAt - REPORTED_FOR))
    .execute();

  const adopted = [];
  const since = Math.min(Date.parse(reconciledAt), startedAt) - OVERLAP;
  for (const rideId of await ridesToCheck(context, since, isRestored)) {
    try {
      if (await reconcileRide(context, rideId)) adopted.push(rideId);
    } catch (error) {
      // Going on would let a restored ride move money unchecked. On any other day it can wait for the next run.
      if ((await continuityOf(db)) !== 'reconciled') throw error;
      log.warn({ rideId, error }, 'ride not reconciled');
      await noteDifference(context, rideId, 'UNCHECKED');
    }
  }
  await db
    .updateTable('upkeep')
    .set({ reconciledAt: sql`greatest(${iso(startedAt)}, "restoredAt")` })
    .execute();
  await markReconciled(db);

  const differences = await db
    .selectFrom('differences')
    .select(['rideId', 'kind'])
    .orderBy('foundAt')
    .execute();
  if (adopted.length > 0) log.info({ rideIds: adopted }, "adopted the gateway's ledger");
  if (differences.length > 0) log.error({ differences }, 'the ledger differs from the rides');
  return { adopted, differences };
}

/**
 * Compares the rides with everything that has changed at the gateway since the last time. Gives
 * undefined if another server is doing so.
 * @param {Context} context
 * @param {{ isRestored?: boolean }} [options] For a restore that leaves no sign.
 */
export const reconcileNow = (context, { isRestored = false } = {}) =>
  context.leases.alone('reconcile', () => reconcile(context, isRestored));

/**
 * Daily, and at once if the database may have been restored.
 * @param {Context} context
 */
export async function reconcileIfDue(context) {
  const row = await context.db
    .selectFrom('upkeep')
    .select(['reconciledAt', isReconciled.as('isReconciled')])
    .executeTakeFirstOrThrow();
  if (!row.isReconciled || Date.parse(row.reconciledAt) + DAY <= context.now()) await reconcileNow(context);
}
