/** @import { Statement, StatementRide } from '../rules/statement.js' */
/** @import { Locale } from '../text/locale.js' */
import { translated } from '../rules/translations.js';
import { addressLines, formatMoney, formatWallClock } from '../text/format.js';
import { customerFacts } from '../text/receiptOf.js';
import { currencySummary, monthName, settlementFacts } from '../text/statementText.js';
import { entry, printedPage, rows, section, sum } from './printedPage.js';

/**
 * @param {Locale} locale
 * @param {StatementRide} ride
 */
function rideEntry(locale, ride) {
  const { t } = locale;
  const { pickupLocal, status, pickup, dropoff } = translated(locale, ride);
  const particulars = [
    `${t('receipt.title')} ${ride.receiptNumber}`,
    status === 'COMPLETED' ? t(`classes.${ride.classCode}`) : t(`statuses.${status}`),
    ride.passengerName,
    ride.expenseReference,
  ];
  const day = locale.dates({ month: 'short', day: 'numeric' }).format(new Date(`${pickupLocal}Z`));
  return entry({
    when: [day, formatWallClock(locale, pickupLocal, 'clock')],
    stops: [pickup, dropoff].map((address) => addressLines(address).name),
    particulars: particulars.filter((text) => text !== null),
    amount: [
      formatMoney(locale, ride.total, ride.currency),
      ...settlementFacts(locale, ride).map(({ label, value }) => `${label} ${value}`),
    ],
  });
}

/**
 * Each operator that drove one of the rides.
 * @param {Locale} locale
 * @param {StatementRide[]} rides
 */
function issuersOf(locale, rides) {
  const operators = new Map(
    rides.map(({ operator }) => [JSON.stringify([operator.name, operator.taxId]), operator]),
  );
  return [...operators.values()].map((operator) => ({
    name: translated(locale, operator).name,
    details: operator.taxId ? [locale.t('receipt.taxId', { taxId: operator.taxId })] : [],
  }));
}

/**
 * The totals lead, so that a long month's first page is enough for whoever approves it.
 * @param {Locale} locale
 * @param {Statement} statement
 */
export function statementHtml(locale, { month, customer, rides, totals }) {
  const { t } = locale;
  const summaries = totals.flatMap((each) => {
    const { title, lines, paid } = currencySummary(locale, each);
    return section(title, [sum(lines, paid)]);
  });
  const lists = totals.flatMap(({ currency }) =>
    section(
      t('statements.ridesIn', { currency }),
      rides.filter((ride) => ride.currency === currency).map((ride) => rideEntry(locale, ride)),
    ),
  );
  return printedPage(locale, {
    fileName: t('statements.fileName', { month }),
    title: t('statements.one'),
    subtitles: [monthName(locale, month)],
    issuers: issuersOf(locale, rides),
    blocks: [
      ...section(t('billing.billedTo'), rows(customerFacts(locale, customer))),
      ...summaries,
      ...lists,
    ],
    footer: t('statements.scope'),
  });
}
