/** @import { Database } from '../../platform/database/tables.js' */
import { sql } from 'kysely';

const COLUMNS = /** @type {const} */ (['id', 'kind', 'text', 'at', 'answer', 'answeredAt']);

/** @type {import('kysely').RawBuilder<boolean>} An answer that bounced has not reached the rider. */
export const NEEDS_ANSWER = sql`("answer" is null or "bouncedAt" is not null)`;

/**
 * Oldest first.
 * @param {Database} db
 * @param {string} rideId
 */
export const questionsOf = (db, rideId) =>
  db.selectFrom('questions').select(COLUMNS).where('rideId', '=', rideId).orderBy('at').orderBy('id');

/**
 * @param {Database} db
 * @param {string} rideId
 * @param {{ questionId?: string }} which
 */
export async function answerOf(db, rideId, { questionId }) {
  const asked = await questionsOf(db, rideId).where('id', '=', String(questionId)).executeTakeFirst();
  return { question: asked?.text, text: asked?.answer ?? undefined };
}

/**
 * @param {Database} db
 * @param {string} rideId
 * @param {{ questionId?: string }} which
 * @param {string} bouncedAt
 */
export const noteBounce = (db, rideId, { questionId }, bouncedAt) =>
  db
    .updateTable('questions')
    .set({ bouncedAt })
    .where('rideId', '=', rideId)
    .where('id', '=', String(questionId))
    .execute();
