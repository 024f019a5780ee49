/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { toDecimal } from '../../../src/shared/rules/money.js';
import { idCell, SPREADSHEET, valueCell } from '../../platform/csv.js';
import { iso } from '../../platform/time.js';
import { formOf } from '../pages/page.js';
import { fullNameOf } from '../riders/riders.js';
import { referenceOf } from '../rides/reference.js';
import { dayIn, endOf, startOf } from './days.js';
import { refusal } from './typed.js';

/**
 * @typedef {{ from: string, to: string, zone: string, currency?: string, hasEveryDocument?: boolean }} Period
 *   Both days count. With every document, it has their numbers, and also those whose money is not in the gateway's ledger.
 */

const BATCH = 500;
const HEADER = [
  'time',
  'currency',
  'market',
  'reference',
  'receipt',
  'transaction',
  'customer',
  'guest',
  'sale',
  'gratuity',
  'taxes_and_fees',
  'tax',
  'refund',
];

/**
 * @param {Database} db
 * @param {Period} period
 */
const entriesIn = (db, { from, to, zone, currency, hasEveryDocument }) =>
  db
    .selectFrom('entries')
    .where('at', '>=', startOf(from, zone))
    .where('at', '<', endOf(to, zone))
    .$if(!hasEveryDocument, (query) => query.where('isInLedger', '=', true))
    .$if(currency !== undefined, (query) => query.where('currency', '=', String(currency)));

/**
 * A batch at a time, and only as fast as it is downloaded.
 * @param {Database} db
 * @param {Period} period
 */
async function* csvOf(db, period) {
  // The mark tells a spreadsheet that the file is UTF-8.
  yield stringify([[...(period.hasEveryDocument ? ['number', 'cites'] : []), ...HEADER]], {
    ...SPREADSHEET,
    bom: true,
  });
  for (let [at, id] = [iso(0), '']; ;) {
    const page = entriesIn(db, period)
      .select([
        'at',
        'transactionId',
        'rideId',
        'receiptNumber',
        'market',
        'currency',
        'sale',
        'refund',
        'gratuity',
        'taxesFees',
        'tax',
        'number',
        'cites',
        'isInLedger',
      ])
      .where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'transactionId'), '>', tuple(at, id)))
      .orderBy('at')
      .orderBy('transactionId')
      .limit(sql.lit(BATCH));
    const rows = await page
      .leftJoin('rides', 'rides.id', 'entries.rideId')
      .leftJoin('users', 'users.id', 'rides.userId')
      .select(['guest', 'firstName', 'lastName'])
      .execute();
    const records = rows.map((row) => [
      ...(period.hasEveryDocument ? [row.number ?? row.receiptNumber, row.cites].map(idCell) : []),
      valueCell(wallClockAt(row.at, period.zone).replace('T', ' ')),
      row.currency,
      row.market,
      ...[
        row.rideId && referenceOf(row.rideId),
        row.receiptNumber,
        row.isInLedger ? row.transactionId : null,
      ].map(idCell),
      fullNameOf(row),
      row.guest,
      ...[row.sale, row.gratuity, row.taxesFees, row.tax, row.refund].map((amount) =>
        amount === null ? '' : valueCell(toDecimal(amount, row.currency)),
      ),
    ]);
    yield stringify(records, SPREADSHEET);
    if (rows.length < BATCH) return;
    ({ at, transactionId: id } = rows[BATCH - 1]);
  }
}

/**
 * @param {Database} db
 * @param {Period} period
 */
const totalsOf = (db, period) =>
  entriesIn(db, period)
    .select('currency')
    .select(
      ['sale', 'gratuity', 'taxesFees', 'tax', 'refund'].map((column) =>
        sql`coalesce(sum(${sql.ref(column)}), 0)::float`.as(column),
      ),
    )
    .groupBy('currency')
    .orderBy('currency')
    .execute();

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function exportRoutes(desk, { db, markets, now }) {
  const zones = [...new Set([...markets.map(({ timezone }) => timezone), 'UTC'])];
  const forStaff = { config: { desk: true } };

  /**
   * This month so far, unless the form says otherwise.
   * @param {Record<string, string | undefined>} form
   */
  function periodIn(form) {
    const zone = zones.find((each) => each === form.zone) ?? zones[0];
    const today = wallClockAt(now(), zone).slice(0, 10);
    const { from = `${today.slice(0, 8)}01`, to = today, currency } = form;
    const problem =
      dayIn(from) && dayIn(to) && from <= to
        ? null
        : 'Choose a first day, and a last day that is not before it';
    return {
      period: { from, to, zone, currency: currency && /^[A-Z]{3}$/.test(currency) ? currency : undefined },
      problem,
    };
  }

  desk.get('/export', forStaff, async (request, reply) => {
    const { period, problem } = periodIn(formOf(request));
    return reply.view('desk/views/export', {
      period,
      zones,
      problem,
      totals: problem ? [] : await totalsOf(db, period),
    });
  });

  for (const [path, title, hasEveryDocument] of /** @type {const} */ ([
    ['/export.csv', 'sales', false],
    ['/documents.csv', 'documents', true],
  ])) {
    desk.get(path, forStaff, (request, reply) => {
      const { period, problem } = periodIn(formOf(request));
      if (problem) throw refusal(problem);
      const name = [title, period.currency, period.from, period.to].filter(Boolean).join('_');
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`)
        .send(Readable.from(csvOf(db, { ...period, hasEveryDocument }), { objectMode: false }));
    });
  }
}
