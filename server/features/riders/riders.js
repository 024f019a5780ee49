/** @import { User } from '../../../src/shared/rules/types.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
import { languageOf } from '../../../src/shared/rules/languages.js';
import { fullNameOf } from '../../../src/shared/rules/names.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { Problem } from '../../platform/problem.js';

/** @typedef {Pick<import('kysely').Selectable<Tables['users']>, (typeof USER_COLUMNS)[number]>} Rider */

export const USER_COLUMNS = /** @type {const} */ ([
  'id',
  'email',
  'firstName',
  'lastName',
  'phoneE164',
  'chosenLanguage',
  'phoneLocale',
  'billingDetails',
  'defaultPaymentMethodId',
  'deletionRequestedAt',
  'isForReview',
  'createdAt',
]);

/**
 * @param {Rider} rider
 * @returns {User}
 */
export const userOf = ({ chosenLanguage, isForReview, ...rider }) => ({
  ...rider,
  language: languageOf(chosenLanguage, rider.phoneLocale),
  hasChosenLanguage: chosenLanguage !== null,
});

export { fullNameOf };

/**
 * Whom a receipt is made out to.
 * @param {Pick<Rider, 'firstName' | 'lastName' | 'billingDetails'>} rider
 */
export const customerOf = (rider) => ({
  name: fullNameOf(rider) || null,
  billingDetails: rider.billingDetails,
});

/**
 * How to write to a rider.
 * @param {Pick<Rider, 'chosenLanguage' | 'phoneLocale'>} rider
 */
export const localeOf = ({ chosenLanguage, phoneLocale }) =>
  localeFor(languageOf(chosenLanguage, phoneLocale), phoneLocale);

/**
 * @param {Database} db
 * @param {string} userId
 */
export const selectRider = (db, userId) =>
  db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId);

/**
 * @param {Database} db
 * @param {string} email
 */
export const riderWithEmail = (db, email) =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();

/**
 * Locks the rider's row, so that cards, places and deletion cannot change under a transaction.
 * Taken before any ride's lock.
 * @param {Database} trx
 * @param {string} userId
 */
export async function lockRider(trx, userId) {
  const rider = await selectRider(trx, userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!rider) throw new Problem('UNAUTHENTICATED');
  return rider;
}
