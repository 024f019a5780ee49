// The operator's own files, against the gateway's ledger.
import { fromDecimal } from '../../src/shared/rules/money.js';
import { csvRows } from '../support/accounts.js';
import { amountOf, currencyOf, TAKEN } from './audit.js';

const rowsOf = (world, file) => csvRows(world.staff()[0], file, world.startedAt, world.now());
const netIn = ({ sale, refund, currency }) => fromDecimal(sale, currency) - fromDecimal(refund, currency);

export const documentsIn = (world) => rowsOf(world, 'documents');

/** The desk's export must have a row for each sale and refund that moved money, and no other. */
export async function auditExport(world, ledger) {
  const exported = (await rowsOf(world, 'export')).map(
    (row) => `${row.transaction} ${row.currency} ${netIn(row)}`,
  );
  const moved = ledger
    .filter(({ status }) => TAKEN.includes(status))
    .map((transaction) => `${transaction.id} ${currencyOf(transaction)} ${amountOf(transaction)}`);
  const [inExport, inLedger] = [new Set(exported), new Set(moved)];
  return [
    ...moved.filter((row) => !inExport.has(row)).map((row) => `missing from the export: ${row}`),
    ...exported.filter((row) => !inLedger.has(row)).map((row) => `exported but not in the ledger: ${row}`),
    ...(inExport.size < exported.length ? ['exported twice'] : []),
  ];
}

/** Each sequence counts from 1 with no gap or repeat, and no invoice is credited with more than its amount or its tax. */
export async function auditDocuments(world) {
  const rows = await documentsIn(world);
  const [sequences, left] = [new Map(), new Map()];
  for (const row of rows) {
    const series = row.number.slice(0, -6);
    if (!sequences.has(series)) sequences.set(series, []);
    sequences.get(series).push(Number(row.number.slice(-6)));
    const invoice = row.cites || row.number;
    const [amount, tax] = left.get(invoice) ?? [0, 0];
    left.set(invoice, [amount + netIn(row), tax + fromDecimal(row.tax, row.currency)]);
  }
  const isUnbroken = (counts) => counts.sort((a, b) => a - b).every((count, place) => count === place + 1);
  return {
    count: rows.length,
    faults: [
      ...[...sequences]
        .filter(([, counts]) => !isUnbroken(counts))
        .map(([series]) => `sequence broken: ${series}`),
      ...[...left]
        .filter(([, [amount, tax]]) => amount < 0 || tax < 0 || tax > amount)
        .map(([number]) => `invoice wrongly credited: ${number}`),
    ],
  };
}
