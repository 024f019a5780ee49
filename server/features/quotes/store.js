// A ride takes the id of the quote that booked it, and spends that quote in the same commit: so a
// quote books once.
/** @import { Place, Route } from '../../../src/shared/rules/types.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
/** @import { RideMarket } from '../rides/record.js' */
import { isQuoteExpired, pickupTimeProblem } from '../../../src/shared/rules/trip.js';
import { batched } from '../../platform/database/batched.js';
import { run, statement } from '../../platform/database/statement.js';
import { Problem, refuseIf } from '../../platform/problem.js';

/**
 * @typedef {object} Trip
 * @property {Place} pickup
 * @property {Place} dropoff
 * @property {string | null} pickupAt
 * @property {string} pickupTimezone
 * @property {Route} route
 * @property {RideMarket} market
 *
 * @typedef {Tables['quotes']} StoredQuote
 */

/**
 * @typedef {Pick<StoredQuote, 'id' | 'classCode' | 'fare'>} Price
 * @type {(db: Database, quoted: Pick<StoredQuote, 'userId' | 'trip' | 'expiresAt'> & { prices: Price[] }) => Promise<void>}
 */
export const saveQuotes = batched(async (db, requests) => {
  await run(
    db,
    statement`
    insert into "quotes" ("id", "classCode", "fare", "userId", "trip", "expiresAt")
    select "id", "classCode", "fare", "userId", "trip", "expiresAt"
    from json_to_recordset(${JSON.stringify(requests)}) as quoted ("userId" uuid, "trip" json, "expiresAt" timestamptz, "prices" json),
         json_to_recordset("prices") as price ("id" uuid, "classCode" text, "fare" json)`,
  );
  return requests.map(() => undefined);
});

export const QUOTE_COLUMNS = statement`"id", "userId", "classCode", "fare", "trip", "expiresAt", "spent"`;

/** @type {(db: Database, id: string) => Promise<StoredQuote | undefined>} */
export const findQuote = async (db, id) =>
  /** @type {StoredQuote[]} */ (
    await run(db, statement`select ${QUOTE_COLUMNS} from "quotes" where "id" = ${id}`)
  )[0];

/**
 * Refuses a quote that can no longer be taken up.
 * @param {StoredQuote} quote
 * @param {number} now
 */
export function checkQuote(quote, now) {
  if (quote.spent) throw new Problem('QUOTE_USED');
  if (isQuoteExpired(quote, now)) throw new Problem('QUOTE_EXPIRED');
  refuseIf(pickupTimeProblem(quote.trip.pickupAt, now));
  return quote;
}

/**
 * Gives a row if the quote was still there to spend.
 * @param {string} userId
 * @param {string} id
 */
export const spending = (userId, id) =>
  statement`update "quotes" set "spent" = true where "id" = ${id} and "userId" = ${userId} and not "spent" returning "id"`;

/**
 * @param {import('../../platform/database/writes.js').Write} write
 * @param {StoredQuote} quote
 */
export const spendQuote = (write, { userId, id }) =>
  write(spending(userId, id), () => new Problem('QUOTE_USED'));
