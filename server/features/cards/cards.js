// A removed card keeps its row for as long as a late toll may need to know what replaced it.
/** @import { PaymentMethod } from '../../../src/shared/rules/types.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
import { anyOf, batchedById } from '../../platform/database/batched.js';
import { fixedSql, statement } from '../../platform/database/statement.js';
import { Problem } from '../../platform/problem.js';

/** @typedef {Tables['cards']} Card */

const COLUMNS = /** @type {(keyof Card)[]} */ (
  'id userId processorToken brand last4 expMonth expYear fingerprint nonceHash removedAt replacementId hasMandate'.split(
    ' ',
  )
);
export const CARD_COLUMNS = fixedSql(`"${COLUMNS.join('", "')}"`);

/** @param {Database} db */
const selectCards = (db) => db.selectFrom('cards').select(COLUMNS);

const findCard = batchedById((db, ids) => selectCards(db).where('id', '=', anyOf(ids)).execute());

/** @param {string} [field] The input that named the card. */
const noSuchCard = (field) => new Problem('NOT_FOUND', { field });

/**
 * @param {Card | null | undefined} card
 * @param {string} userId
 * @param {string} [field]
 */
export function ownCard(card, userId, field) {
  if (card?.userId !== userId || card.removedAt) throw noSuchCard(field);
  return card;
}

/** @type {(db: Database, userId: string, id: string, field?: string) => Promise<Card>} */
export const riderCard = async (db, userId, id, field) => ownCard(await findCard(db, id), userId, field);

/**
 * Keeps a card and its rider from going before the commit.
 * @param {import('../../platform/database/writes.js').Write} write
 * @param {Card} card
 */
export const keepCard = (write, { id }) =>
  write(
    statement`select from "users" join "cards" on "cards"."userId" = "users"."id"
        where "cards"."id" = ${id} and "removedAt" is null and "deletionRequestedAt" is null for share`,
    () => noSuchCard('paymentMethodId'),
  );

/**
 * Oldest first.
 * @param {Database} db
 * @param {string} userId
 */
export const cardsOf = (db, userId) =>
  selectCards(db).where('userId', '=', userId).where('removedAt', 'is', null).orderBy('id').execute();

/**
 * @param {Database} db
 * @param {string} userId
 */
async function defaultCardId(db, userId) {
  const rider = await db
    .selectFrom('users')
    .select('defaultPaymentMethodId')
    .where('id', '=', userId)
    .executeTakeFirst();
  return rider?.defaultPaymentMethodId;
}

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<PaymentMethod[]>}
 */
export async function listCards(db, userId) {
  const [cards, defaultId] = await Promise.all([cardsOf(db, userId), defaultCardId(db, userId)]);
  return cards.map(({ id, brand, last4, expMonth, expYear }) => ({
    id,
    userId,
    brand,
    last4,
    expMonth,
    expYear,
    isDefault: id === defaultId,
  }));
}

/**
 * The ride's own card or, once that is removed, what replaced it. A rider's last card stays in the vault for this.
 * @param {Database} db
 * @param {{ userId: string, paymentMethodId: string }} ride
 */
export async function cardToCharge(db, { userId, paymentMethodId }) {
  let card = await findCard(db, paymentMethodId);
  while (card?.replacementId) card = await findCard(db, card.replacementId);
  if (card && !card.removedAt) return card;
  const defaultId = await defaultCardId(db, userId);
  return defaultId ? findCard(db, defaultId) : card;
}

/**
 * @param {Database} trx
 * @param {string} userId
 * @param {string | null} id
 */
export const setDefaultCard = (trx, userId, id) =>
  trx.updateTable('users').set({ defaultPaymentMethodId: id }).where('id', '=', userId).execute();

/**
 * @param {Database} db
 * @param {Card} card
 */
export const noteMandate = (db, { id }) =>
  db.updateTable('cards').set({ hasMandate: true }).where('id', '=', id).execute();
