// The operator's accounts: a row for each invoice and credit note. It names nobody, and so outlives erasure.
/** @import { Write } from '../../../platform/database/writes.js' */
/** @import { Ride } from '../record.js' */
import { statement } from '../../../platform/database/statement.js';
import { receiptNumberOf } from '../reference.js';
import { documentsOf } from './documents.js';

/**
 * @typedef {object} Entry
 * @property {string} transactionId
 * @property {string | null} rideId Null once the rider is erased.
 * @property {string} receiptNumber
 * @property {string | null} number Null for what was issued before documents had numbers of their own.
 * @property {string | null} cites
 * @property {boolean} isInLedger
 * @property {string} market
 * @property {string} currency
 * @property {string} at
 * @property {number} sale
 * @property {number} refund
 * @property {number} gratuity This and the two below are parts of the amount, and negative for a refund.
 * @property {number} taxesFees
 * @property {number | null} tax Null for a fare quoted by 0.1.0.
 */

/**
 * @param {Ride} ride
 * @returns {Entry[]}
 */
export function entriesOf({ id, market, bill }) {
  const receiptNumber = receiptNumberOf(id);
  return documentsOf(bill).map(({ type, number, cites, isInLedger, at, amount, parts, ...document }) => {
    const { GRATUITY = 0, TAXES_FEES = 0, TAX = 0 } = parts;
    /** @param {number} part */
    const signed = (part) => (type === 'INVOICE' ? part : 0 - part);
    return {
      transactionId: document.id,
      rideId: id,
      receiptNumber,
      number: number === receiptNumber ? null : number,
      cites,
      isInLedger,
      market: market.id,
      currency: bill.fare.currency,
      at,
      sale: type === 'INVOICE' ? amount : 0,
      refund: type === 'INVOICE' ? 0 : amount,
      gratuity: signed(GRATUITY),
      taxesFees: signed(TAXES_FEES + TAX),
      tax: bill.fare.tax === undefined && TAXES_FEES > 0 ? null : signed(TAX),
    };
  });
}

/** @param {Entry[]} entries */
export const writingEntries = (entries) => statement`
  insert into "entries" ("transactionId", "rideId", "receiptNumber", "number", "cites", "isInLedger", "market", "currency", "at", "sale", "refund", "gratuity", "taxesFees", "tax")
  select "transactionId", "rideId", "receiptNumber", "number", "cites", "isInLedger", "market", "currency", "at", "sale", "refund", "gratuity", "taxesFees", "tax"
  from json_populate_recordset(null::"entries", ${JSON.stringify(entries)})
  on conflict ("transactionId") do update
  set ("isInLedger", "gratuity", "taxesFees", "tax") = (excluded."isInLedger", excluded."gratuity", excluded."taxesFees", excluded."tax")`;

/**
 * @param {Write} write
 * @param {Ride} before
 * @param {Ride} after
 */
export function keepEntries(write, before, after) {
  if (before.bill === after.bill) return;
  const written = entriesOf(before).map((entry) => JSON.stringify(entry));
  const changed = entriesOf(after).filter((entry) => !written.includes(JSON.stringify(entry)));
  if (changed.length > 0) write(writingEntries(changed));
}
