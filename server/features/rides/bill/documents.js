// A ride's invoices and credit notes, and the sequences that number them.
/** @import { Operator } from '../../../../src/shared/rules/types.js' */
/** @import { Database } from '../../../platform/database/tables.js' */
/** @import { Ride } from '../record.js' */
/** @import { Bill, Movement, Parts } from './record.js' */
import { sql } from 'kysely';
import { plainCode, randomLetters } from '../reference.js';
import { numbered } from './facts.js';

/**
 * @typedef {object} Document
 * @property {string} id The transaction's, or one made from it.
 * @property {'INVOICE' | 'CREDIT_NOTE'} type
 * @property {string | null} number
 * @property {string | null} cites The document that it lowers or cancels.
 * @property {string} at
 * @property {number} amount
 * @property {Parts} parts
 * @property {boolean} isInLedger Its money went through the gateway, and has stayed so.
 */

const DIGITS = 6;

/**
 * A movement's own document, and any that cancels it.
 * @param {Movement} movement
 * @param {Pick<Document, 'id' | 'type' | 'cites' | 'isInLedger'>} own
 * @returns {Document[]}
 */
function documentsFor({ number, at, amount, parts, undone }, own) {
  const first = { ...own, number, at, amount, parts, isInLedger: own.isInLedger && !undone };
  if (!undone) return [first];
  const type = own.type === 'INVOICE' ? 'CREDIT_NOTE' : 'INVOICE';
  return [
    first,
    { ...first, id: `${own.id}-undone`, type, number: undone.number, cites: number, at: undone.at },
  ];
}

/**
 * Oldest first.
 * @param {Bill} bill
 */
export function documentsOf({ sales, refunds }) {
  const invoices = sales.flatMap((sale) => {
    const isInLedger = !refunds.some(({ via, saleId }) => via === 'VOID' && saleId === sale.transactionId);
    return documentsFor(sale, { id: sale.transactionId, type: 'INVOICE', cites: null, isInLedger });
  });
  const creditNotes = refunds.flatMap((refund) =>
    documentsFor(refund, {
      id: refund.via === 'VOID' ? `${refund.transactionId}-voided` : refund.transactionId,
      type: 'CREDIT_NOTE',
      cites: sales.find(({ transactionId }) => transactionId === refund.saleId)?.number ?? null,
      isInLedger: refund.via === 'CARD',
    }),
  );
  return [...invoices, ...creditNotes].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/**
 * An operator that is renamed keeps its sequences, if it has a tax id.
 * @param {Operator} operator
 */
export const issuerOf = ({ taxId, name }) => taxId ?? name;

/**
 * Takes the next numbers. The issuer's row stays locked until the commit, so none is skipped or given twice.
 * @param {Database} trx
 * @param {string} issuer
 * @param {{ invoices: number, creditNotes: number }} wanted
 */
export async function takeNumbers(trx, issuer, { invoices, creditNotes }) {
  const row = await trx
    .insertInto('sequences')
    .values({ issuer, series: randomLetters(), invoices, creditNotes })
    .onConflict((conflict) =>
      conflict.column('issuer').doUpdateSet({
        series: sql`coalesce("sequences"."series", excluded."series")`,
        invoices: sql`"sequences"."invoices" + excluded."invoices"`,
        creditNotes: sql`"sequences"."creditNotes" + excluded."creditNotes"`,
      }),
    )
    .returning(['series', 'invoices', 'creditNotes'])
    .executeTakeFirstOrThrow();
  /** @type {(prefix: string, last: number) => () => string} */
  const after = (prefix, last) => () =>
    `${prefix}-${row.series}-${String((last += 1)).padStart(DIGITS, '0')}`;
  return {
    invoice: after('INV', row.invoices - invoices),
    creditNote: after('CN', row.creditNotes - creditNotes),
  };
}

/**
 * The invoice's or credit note's number that the typed text ends with, if any.
 * @param {string} typed
 */
export function documentNumberIn(typed) {
  const [, prefix, series, count] = /(1NV|CN)(\w{4})(\d+)$/.exec(plainCode(typed)) ?? [];
  return prefix ? `${prefix === 'CN' ? 'CN' : 'INV'}-${series}-${count.padStart(DIGITS, '0')}` : null;
}

/**
 * A restore winds the counts back over numbers that riders already hold, so later ones start anew, under other letters.
 * @param {Database} trx
 */
export const startNewSeries = (trx) =>
  trx.updateTable('sequences').set({ series: null, invoices: 0, creditNotes: 0 }).execute();

/**
 * @param {Database} trx
 * @param {Ride} ride
 */
export async function withDocumentsIssued(trx, ride) {
  const unnumbered = documentsOf(ride.bill).filter(({ number }) => number === null);
  if (unnumbered.length === 0) return ride;
  const invoices = unnumbered.filter(({ type }) => type === 'INVOICE').length;
  const wanted = { invoices, creditNotes: unnumbered.length - invoices };
  return numbered(ride, await takeNumbers(trx, issuerOf(ride.market.operator), wanted));
}
