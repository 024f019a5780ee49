// The operator's books: a row for each sale and refund, as the gateway's ledger has them.
/** @import { Write } from '../../platform/database/writes.js' */
/** @import { Ride } from './record.js' */
import { sql } from 'kysely';
import { receiptNumberOf } from './reference.js';

/**
 * @typedef {object} Entry
 * @property {string} transactionId
 * @property {string | null} rideId Null once the rider is erased.
 * @property {string} receiptNumber
 * @property {string} market
 * @property {string} currency
 * @property {string} at
 * @property {number} sale
 * @property {number} refund
 * @property {number} gratuity This and the two below are parts of `sale`.
 * @property {number} taxesFees
 * @property {number | null} tax Null for a fare quoted by 0.1.0.
 */

const NO_PARTS = { gratuity: 0, taxesFees: 0, tax: 0 };

/**
 * @param {Ride} ride
 * @returns {Entry[]}
 */
export function entriesOf({ id, status, market, fare, payment: { captures, refunds } }) {
  const ride = { rideId: id, receiptNumber: receiptNumberOf(id), market: market.id, currency: fare.currency };
  // The fare is always taken first, and in one piece.
  const fareParts =
    status === 'COMPLETED'
      ? { gratuity: fare.gratuity, taxesFees: fare.taxesFees, tax: fare.tax ?? null }
      : NO_PARTS;
  const all = [
    ...captures.map(({ transactionId, at, amount }, place) => ({
      transactionId,
      ...ride,
      at,
      sale: amount,
      refund: 0,
      ...(place === 0 ? fareParts : NO_PARTS),
    })),
    ...refunds.map(({ transactionId, at, amount }) => ({
      transactionId,
      ...ride,
      at,
      sale: 0,
      refund: amount,
      ...NO_PARTS,
    })),
  ];
  // A capture that was voided in Braintree's panel is its own refund, and moved no money.
  return all.filter((entry) =>
    all.every((other) => other === entry || other.transactionId !== entry.transactionId),
  );
}

/**
 * @param {Write} write
 * @param {Ride} before
 * @param {Ride} after
 */
export function keepEntries(write, before, after) {
  if (before.payment.captures.length + after.payment.captures.length === 0) return;
  const entries = entriesOf(after);
  const json = JSON.stringify(entries);
  if (json === JSON.stringify(entriesOf(before))) return;
  const columns = sql`"transactionId", "rideId", "receiptNumber", "market", "currency", "at", "sale", "refund", "gratuity", "taxesFees", "tax"`;
  const ids = entries.map(({ transactionId }) => transactionId);
  write(sql`delete from "entries" where "rideId" = ${after.id} and "transactionId" <> all(${ids}::text[])`);
  write(sql`
    insert into "entries" (${columns}) select ${columns} from json_populate_recordset(null::"entries", ${json})
    on conflict ("transactionId") do update
    set ("gratuity", "taxesFees", "tax") = (excluded."gratuity", excluded."taxesFees", excluded."tax")`);
}
