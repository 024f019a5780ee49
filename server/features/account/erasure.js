/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { DAY } from '../../../src/shared/rules/limits.js';
import { isReconciled } from '../../platform/database/continuity.js';
import { iso } from '../../platform/time.js';
import { inVault } from '../cards/add.js';
import { balanceOf, standing } from '../rides/bill/balance.js';
import { chargeOf } from '../rides/bill/charge.js';
import { extrasOpenSince } from '../rides/deadlines.js';
import { hasChargeableRide } from '../rides/store.js';
import { keepDebts } from './debts.js';

// A day short of the promised thirty, to leave room for retries.
const LONGEST_WAIT = 29 * DAY;

/**
 * Riders who asked for deletion, and whose rides and payments have closed or run out of time.
 * @param {Context} context
 * @param {string} [userId]
 */
async function erasable({ db, uptime, now }, userId) {
  const hasBusiness = sql`(
    exists (select from "outbox" where "recipient" = "users"."id"::text)
    or ${hasChargeableRide('users.id', extrasOpenSince(await uptime.beat(), now()))}
    or exists (select from "gatewayCalls" where "userId" = "users"."id" and "dueAt" is not null)
  )`;
  return db
    .selectFrom('users')
    .select(['id', 'deletionRequestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .where(
      sql`("deletionRequestedAt" <= ${iso(now() - LONGEST_WAIT)} or (${isReconciled} and not ${hasBusiness}))`.$castTo(),
    )
    .$if(userId !== undefined, (query) => query.where('id', '=', String(userId)))
    .execute();
}

/** @param {Context} context */
export async function queueErasures(context) {
  const riders = await erasable(context);
  // A job whose id is in the queue already is not added again.
  await context.jobs.add(riders.map(({ id }) => ({ name: 'erase', data: { userId: id }, id })));
}

/** @param {Ride} ride */
function chargeRecordOf(ride) {
  const { receiptNumber, currency, total, lines } = chargeOf(ride);
  const moved = [
    ...standing(ride.bill.sales),
    ...standing(ride.bill.refunds).filter(({ via }) => via === 'CARD'),
  ];
  return {
    receiptNumber,
    market: ride.market.id,
    currency,
    total,
    paid: balanceOf(ride).paid,
    lines,
    transactionIds: moved.map(({ transactionId }) => transactionId),
    closedAt: ride.closedAt ?? ride.updatedAt,
  };
}

/**
 * @param {Database} trx
 * @param {string} userId
 * @param {number} now
 */
async function replaceRidesWithRecords(trx, userId, now) {
  const rides = await trx.deleteFrom('rides').where('userId', '=', userId).returning('record').execute();
  await keepDebts(
    trx,
    rides.map(({ record }) => record),
    now,
  );
  const records = rides
    .map(({ record }) => chargeRecordOf(record))
    .filter(({ total, transactionIds }) => total > 0 || transactionIds.length > 0);
  const columns = sql`"receiptNumber", "market", "currency", "total", "paid", "lines", "transactionIds", "closedAt"`;
  await sql`
    insert into "chargeRecords" (${columns})
    select ${columns} from json_populate_recordset(null::"chargeRecords", ${JSON.stringify(records)})`.execute(
    trx,
  );
  await sql`delete from "positions" where "rideId" = any(${rides.map(({ record }) => record.id)})`.execute(
    trx,
  );
}

/**
 * What staff have typed about the rider or their rides, and not confirmed.
 * @param {Database} trx
 * @param {string} userId
 * @param {string} email
 */
const forgetDeskForms = (trx, userId, email) =>
  sql`
    delete from "deskSteps" where strpos(lower("step"::text), ${email}) > 0
      or split_part("path", '/', 4) in (select "id"::text from "rides" where "userId" = ${userId})`.execute(
    trx,
  );

/**
 * @param {Context} context
 * @param {string} userId
 */
export const eraseRider = (context, userId) =>
  // The lease keeps a card that is still being added from re-creating the gateway's customer.
  inVault(context, userId, async () => {
    const [rider] = await erasable(context, userId);
    if (!rider?.deletionRequestedAt) return false;
    const erasure = { requestedAt: rider.deletionRequestedAt, erasedAt: iso(context.now()) };
    await context.gateway.deleteCustomer(userId);
    return context.db.transaction().execute(async (trx) => {
      const stillThere = await trx
        .selectFrom('users')
        .select('email')
        .where('id', '=', userId)
        .forUpdate()
        .executeTakeFirst();
      if (!stillThere) return false;
      // Who did what, and for how much, is the operator's own record. A reason may name the rider.
      await trx.updateTable('audit').set({ reason: '' }).where('userId', '=', userId).execute();
      await forgetDeskForms(trx, userId, stillThere.email);
      await replaceRidesWithRecords(trx, userId, context.now());
      await trx.deleteFrom('outbox').where('recipient', '=', userId).execute();
      await trx.deleteFrom('challenges').where('userId', '=', userId).execute();
      await trx.deleteFrom('quotes').where('userId', '=', userId).execute();
      await trx.deleteFrom('gatewayCalls').where('userId', '=', userId).execute();
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      await trx.insertInto('erasures').values(erasure).execute();
      return true;
    });
  });
