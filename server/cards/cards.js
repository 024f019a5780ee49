/** @import { PaymentMethod } from '../../src/shared/rules/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Database, Tables } from '../database/tables.js' */
import { randomUUID } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../src/shared/rules/limits.js';
import { lockRider } from '../account/riders.js';
import { found, Problem } from '../problem.js';

/** @typedef {Tables['cards']} Card */

/**
 * @param {Database} db
 * @param {string} id
 */
export const findCard = (db, id) =>
  db.selectFrom('cards').selectAll().where('id', '=', id).executeTakeFirst();

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<PaymentMethod[]>}
 */
export async function listCards(db, userId) {
  const rows = await db
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cards.id', 'userId', 'brand', 'last4', 'expMonth', 'expYear', 'defaultPaymentMethodId'])
    .where('userId', '=', userId)
    .orderBy('cards.id')
    .execute();
  return rows.map(({ defaultPaymentMethodId, ...card }) => ({
    ...card,
    isDefault: card.id === defaultPaymentMethodId,
  }));
}

/**
 * @param {Database} trx
 * @param {string} userId
 * @param {string} id
 */
export const setDefaultCard = (trx, userId, id) =>
  trx.updateTable('users').set({ defaultPaymentMethodId: id }).where('id', '=', userId).execute();

/**
 * @param {Context} context
 * @param {string} userId
 * @param {string} nonce
 */
export const addCard = ({ db, gateway, jobs, locks, settings }, userId, nonce) =>
  locks.acquire(userId, async () => {
    await lockRider(db, userId);
    if ((await listCards(db, userId)).length >= LIMITS.cards) throw new Problem('TOO_MANY_CARDS');

    const id = newId();
    // The token is ours to choose, so a card that was vaulted without a reply can still be removed.
    const token = randomUUID();
    const details = await gateway.vault({ customerId: userId, token, nonce }).catch(async (error) => {
      await jobs.add([
        { name: 'unvault', data: { token }, startAfter: `${settings.braintree.timeoutMs} milliseconds` },
      ]);
      throw error;
    });
    if (!details) throw new Problem('CARD_NOT_ACCEPTED');

    return db.transaction().execute(async (trx) => {
      const rider = await lockRider(trx, userId);
      await trx
        .insertInto('cards')
        .values({ id, userId, processorToken: token, ...details })
        .execute();
      if (!rider.defaultPaymentMethodId) await setDefaultCard(trx, userId, id);
      return found((await listCards(trx, userId)).find((card) => card.id === id));
    });
  });
