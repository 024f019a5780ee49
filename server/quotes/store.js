// One request's four quotes are stored as one offer. A quote's id is the offer's with the class in
// its last digit, and a ride takes the id of the quote that booked it: so a quote books once.
/** @import { ClassCode, Fare, Place, Route } from '../../src/shared/rules/types.js' */
/** @import { Database, Tables } from '../database/tables.js' */
/** @import { RideMarket } from '../rides/record.js' */
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { isQuoteExpired, pickupTimeProblem } from '../../src/shared/rules/trip.js';
import { CLASS_CODES } from '../../src/shared/rules/vehicleClasses.js';
import { batchedInsert } from '../database/batched.js';
import { found, Problem, refuseIf } from '../problem.js';

/**
 * @typedef {object} Trip
 * @property {Place} pickup
 * @property {Place} dropoff
 * @property {string | null} pickupAt
 * @property {string} pickupTimezone
 * @property {Route} route
 * @property {RideMarket} market
 *
 * @typedef {Trip & { fares: Fare[] }} Offer Fares are in the order of CLASS_CODES.
 * @typedef {Trip & { id: string, classCode: ClassCode, fare: Fare }} PricedTrip
 */

/**
 * @param {string} offerId
 * @param {number} classIndex
 */
export const quoteIdOf = (offerId, classIndex) => offerId.slice(0, -1) + classIndex;

/** @param {string} quoteId */
export const offerIdOf = (quoteId) => quoteIdOf(quoteId, 0);

export const newOfferId = () => offerIdOf(newId());

/**
 * The trip that a quote prices, if the quote can still be taken up.
 * @param {Tables['offers']} row
 * @param {string} quoteId
 * @param {number} now
 * @returns {PricedTrip}
 */
export function acceptQuote({ offer, spent, expiresAt }, quoteId, now) {
  const { fares, ...trip } = offer;
  const classIndex = Number(quoteId.at(-1));
  const fare = found(fares[classIndex]);
  if (spent.includes(quoteId)) throw new Problem('QUOTE_USED');
  if (isQuoteExpired({ expiresAt }, now)) throw new Problem('QUOTE_EXPIRED');
  refuseIf(pickupTimeProblem(trip.pickupAt, now));
  return { ...trip, id: quoteId, classCode: CLASS_CODES[classIndex], fare };
}

export const saveOffer = batchedInsert('offers');

/**
 * @param {Database} db
 * @param {string} quoteId
 */
export const findOffer = (db, quoteId) =>
  db.selectFrom('offers').selectAll().where('id', '=', offerIdOf(quoteId)).executeTakeFirst();

/**
 * Marks a quote that went into an edit, or was withdrawn, so that it cannot book.
 * @param {Database} db
 * @param {string} userId
 * @param {string} quoteId
 */
export const spendQuote = (db, userId, quoteId) =>
  db
    .updateTable('offers')
    .set({ spent: sql`array_append(array_remove("spent", ${quoteId}::uuid), ${quoteId}::uuid)` })
    .where('id', '=', offerIdOf(quoteId))
    .where('userId', '=', userId)
    .execute();
