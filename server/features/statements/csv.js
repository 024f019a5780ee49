/** @import { Amounts, Statement, StatementRide } from '../../../src/shared/rules/statement.js' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
import { stringify } from 'csv-stringify/sync';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { toDecimal } from '../../../src/shared/rules/money.js';
import { AMOUNTS } from '../../../src/shared/rules/statement.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { cardName } from '../../../src/shared/text/format.js';
import { builtOnce } from '../../../src/shared/text/locale.js';
import { idCell, SPREADSHEET, valueCell } from '../../platform/csv.js';

const BATCH = 200;

/**
 * Each column of words: its heading, and what a ride has in it.
 * @param {Locale} locale
 * @returns {[string, (ride: StatementRide) => string | object | null][]}
 */
function wordColumns(locale) {
  const { t } = locale;
  const word = builtOnce((/** @type {string} */ key) => t(key));
  const nameOfCard = builtOnce((/** @type {StatementRide['cards'][number]} */ card) =>
    cardName(locale, card),
  );
  return [
    [t('statements.columns.date'), (ride) => valueCell(ride.pickupLocal.slice(0, 10))],
    [t('statements.columns.time'), (ride) => valueCell(ride.pickupLocal.slice(11))],
    [t('statements.columns.timezone'), (ride) => ride.pickupTimezone],
    [t('receipt.title'), (ride) => idCell(ride.receiptNumber)],
    [t('ride.reference'), (ride) => idCell(ride.reference)],
    [t('billing.reference'), (ride) => ride.expenseReference],
    [t('statements.columns.status'), (ride) => word(`statuses.${ride.status}`)],
    [t('statements.columns.guest'), (ride) => ride.passengerName],
    [t('trip.pickup'), (ride) => ride.pickup],
    [t('trip.dropoff'), (ride) => ride.dropoff],
    [t('trip.vehicleClass'), (ride) => word(`classes.${ride.classCode}`)],
    [t('statements.columns.operator'), (ride) => translated(locale, ride.operator).name],
    [t('statements.columns.taxId'), (ride) => ride.operator.taxId],
    [t('statements.columns.card'), (ride) => ride.cards.map(nameOfCard).join(' / ')],
  ];
}

/**
 * A row for each ride, and then one for each currency's total.
 * @param {Locale} locale
 * @param {Statement} statement
 */
export async function* statementCsv(locale, { rides, totals }) {
  const { t } = locale;
  const columns = wordColumns(locale);
  // Where the comma is the decimal mark, spreadsheets part cells with semicolons.
  const mark = locale.numbers({}).format(0.5).includes(',') ? ',' : '.';
  const options = { ...SPREADSHEET, delimiter: mark === ',' ? ';' : ',' };
  /** @param {Amounts} amounts */
  const figures = (amounts) => [
    amounts.currency,
    ...AMOUNTS.map((name) => valueCell(toDecimal(amounts[name], amounts.currency).replace('.', mark))),
  ];

  const headings = [
    ...columns.map(([heading]) => heading),
    t('statements.columns.currency'),
    ...AMOUNTS.map((name) => t(`statements.amounts.${name}`)),
  ];
  yield stringify([headings], { ...options, bom: true });
  for (let from = 0; from < rides.length; from += BATCH) {
    const batch = rides.slice(from, from + BATCH).map((ride) => translated(locale, ride));
    yield stringify(
      batch.map((ride) => [...columns.map(([, cell]) => cell(ride)), ...figures(ride)]),
      options,
    );
    await otherRequests();
  }
  const blanks = columns.slice(1).map(() => null);
  yield stringify(
    totals.map((total) => [t('common.total'), ...blanks, ...figures(total)]),
    options,
  );
}
