/** @import { Context } from '../context.js' */
/** @import { Database } from '../database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { DAY } from '../../src/shared/rules/limits.js';
import { sumOf } from '../../src/shared/rules/money.js';
import { rowsInsert } from '../database/batched.js';
import { chargeOf } from '../payments/charge.js';
import { iso } from '../time.js';

// A day short of the promised thirty, to leave room for retries.
const LONGEST_WAIT = 29 * DAY;

/**
 * Riders who asked for deletion, and whose rides and payments have closed or run out of time.
 * @param {Context} context
 */
const erasable = ({ db, now }) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'deletionRequestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .where(({ eb, not, exists, selectFrom }) =>
      eb('deletionRequestedAt', '<=', iso(now() - LONGEST_WAIT)).or(
        eb.and([
          not(
            exists(
              selectFrom('rides')
                .whereRef('rides.userId', '=', 'users.id')
                .where((ride) => ride.not('settled')),
            ),
          ),
          not(exists(selectFrom('looseHolds').whereRef('looseHolds.userId', '=', 'users.id'))),
        ]),
      ),
    );

/** @param {Context} context */
export async function queueErasures(context) {
  const riders = await erasable(context).execute();
  // A job whose id is in the queue already is not added again.
  await context.jobs.add(riders.map(({ id }) => ({ name: 'erase', data: { userId: id }, id })));
}

/** @param {Ride} ride */
function chargeRecordOf(ride) {
  const { receiptNumber, currency, total, lines } = chargeOf(ride);
  return {
    receiptNumber,
    market: ride.market.id,
    currency,
    total,
    paid: sumOf(ride.payment.captures),
    lines,
    transactionIds: ride.payment.captures.map((capture) => capture.transactionId),
    closedAt: ride.timeline[ride.status] ?? ride.updatedAt,
  };
}

/**
 * @param {Database} trx
 * @param {string} userId
 */
async function replaceRidesWithRecords(trx, userId) {
  const rides = await trx.deleteFrom('rides').where('userId', '=', userId).returning('record').execute();
  const records = rides
    .filter(({ record }) => record.payment.captures.length > 0)
    .map(({ record }) => chargeRecordOf(record));
  await rowsInsert('chargeRecords', records).execute(trx);
}

/**
 * @param {Context} context
 * @param {string} userId
 */
export const eraseRider = (context, userId) =>
  // The lock keeps a card that is still being added from re-creating the gateway's customer.
  context.locks.acquire(userId, async () => {
    const rider = await erasable(context).where('id', '=', userId).executeTakeFirst();
    if (!rider?.deletionRequestedAt) return;
    const erasure = { requestedAt: rider.deletionRequestedAt, erasedAt: iso(context.now()) };
    await context.gateway.deleteCustomer(userId);
    await context.db.transaction().execute(async (trx) => {
      await replaceRidesWithRecords(trx, userId);
      await trx.deleteFrom('signInCodes').where('email', '=', rider.email).execute();
      await trx.deleteFrom('offers').where('userId', '=', userId).execute();
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      await trx.insertInto('erasures').values(erasure).execute();
    });
  });
