// A refund that has not been made when its rider is erased stays owed. What is kept of it names nobody.
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Entry } from '../rides/bill/entries.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { v4 as randomId } from 'uuid';
import { run } from '../../platform/database/statement.js';
import { iso } from '../../platform/time.js';
import { balanceOf } from '../rides/bill/balance.js';
import { issuerOf, takeNumbers } from '../rides/bill/documents.js';
import { entriesOf, writingEntries } from '../rides/bill/entries.js';
import { repaidAnotherWay } from '../rides/bill/facts.js';
import { receiptNumberOf } from '../rides/reference.js';

/**
 * @typedef {object} Debt
 * @property {string} id
 * @property {string} receiptNumber
 * @property {string} issuer
 * @property {string} currency
 * @property {number} amount
 * @property {string[]} saleIds The transactions that it should have come out of.
 * @property {Entry[]} creditNotes To be numbered and dated when it is repaid.
 * @property {string} since
 */

/**
 * @param {Database} trx
 * @param {Ride[]} rides
 * @param {number} now
 */
export async function keepDebts(trx, rides, now) {
  for (const ride of rides.filter((each) => balanceOf(each).refundPending > 0)) {
    const repaid = repaidAnotherWay(ride, now);
    const refunds = repaid.bill.refunds.slice(ride.bill.refunds.length);
    const creditNotes = entriesOf(repaid)
      .filter((entry) => refunds.some(({ transactionId }) => transactionId === entry.transactionId))
      .map((entry) => ({ ...entry, rideId: null }));
    await trx
      .insertInto('debts')
      .values({
        id: randomId(),
        receiptNumber: receiptNumberOf(ride.id),
        issuer: issuerOf(ride.market.operator),
        currency: ride.bill.fare.currency,
        amount: balanceOf(ride).refundPending,
        saleIds: [...new Set(refunds.map(({ saleId }) => saleId))],
        creditNotes: sql`${JSON.stringify(creditNotes)}`,
        since: iso(now),
      })
      .execute();
  }
}

/**
 * Ends the debt, and issues its credit notes. Gives false if someone else has.
 * @param {Database} trx
 * @param {string} id
 * @param {number} now
 */
export async function repayDebt(trx, id, now) {
  const debt = await trx
    .deleteFrom('debts')
    .where('id', '=', id)
    .returning(['issuer', 'creditNotes'])
    .executeTakeFirst();
  if (!debt) return false;
  const next = await takeNumbers(trx, debt.issuer, { invoices: 0, creditNotes: debt.creditNotes.length });
  await run(
    trx,
    writingEntries(debt.creditNotes.map((entry) => ({ ...entry, number: next.creditNote(), at: iso(now) }))),
  );
  return true;
}
