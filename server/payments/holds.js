/** @import { Context } from '../context.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
import { randomUUID } from 'node:crypto';
import { DAY } from '../../src/shared/rules/limits.js';
import { toDecimal } from '../../src/shared/rules/money.js';
import { faceOf } from '../cards/face.js';
import { Problem } from '../problem.js';
import { iso } from '../time.js';
import { listHold, lookAgainAt, unlistHolds } from './looseHolds.js';

const SHORTEST_HOLD = 3 * DAY;

/**
 * Makes the timer pick up an attempt now rather than when its call would have timed out. If the
 * database is away, that later moment still serves.
 * @param {Context} context
 * @param {string} orderId
 */
const abandon = ({ db, now, log }, orderId) =>
  lookAgainAt(db, orderId, now()).catch((error) =>
    log.warn({ orderId, error }, 'attempt left for its timer'),
  );

/**
 * Authorizes a card and passes the hold to `attach`, which gives it to a ride. If `attach` fails,
 * or never runs because the reply was lost, a job voids the hold. The caller holds the ride's lock.
 *
 * @template T
 * @param {Context} context
 * @param {Pick<Ride, 'id' | 'userId' | 'market' | 'fare'>} ride
 * @param {{ card: Card, amount: number, riderPresent: boolean }} request
 * @param {(hold: Hold) => Promise<T>} attach
 * @returns {Promise<T>}
 */
export async function placeHold(context, ride, { card, amount, riderPresent }, attach) {
  const { db, gateway, settings } = context;
  const { currency } = ride.fare;
  const now = context.now();
  // A new order id for each attempt keeps it clear of the gateway's duplicate check.
  const orderId = `${ride.id}-${randomUUID().slice(0, 8)}`;
  await listHold(db, {
    hold: null,
    orderId,
    rideId: ride.id,
    userId: ride.userId,
    createdAt: iso(now),
    dueAt: iso(now + settings.braintree.timeoutMs),
  });

  try {
    const transaction = await gateway.authorize(
      {
        orderId,
        amount: toDecimal(amount, currency),
        paymentMethodToken: card.processorToken,
        merchantAccountId: ride.market.merchantAccountId,
      },
      riderPresent,
    );
    if (!transaction) {
      await unlistHolds(db, [orderId]).execute();
      throw new Problem('CARD_DECLINED');
    }
    if (transaction.currency !== currency) {
      context.log.error(
        { market: ride.market.id },
        'the merchant account is in another currency than its market',
      );
      throw new Problem('PAYMENTS_UNAVAILABLE');
    }
    return await attach({
      orderId,
      transactionId: transaction.id,
      amount,
      card: faceOf(card),
      placedAt: iso(now),
      expiresAt: iso(transaction.expiresAt ? Date.parse(transaction.expiresAt) : now + SHORTEST_HOLD),
    });
  } catch (error) {
    await abandon(context, orderId);
    throw error;
  }
}

/** @param {Context} context */
export const queueLooseHolds = ({ jobs, now }) =>
  jobs.commitWith(async (trx, followUps) => {
    const due = await trx
      .updateTable('looseHolds')
      .set({ dueAt: null })
      .where('dueAt', '<=', iso(now()))
      .returning('rideId')
      .execute();
    for (const { rideId } of due) followUps.push({ name: 'settle', data: { rideId } });
  });
