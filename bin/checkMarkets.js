/** @import { Market } from '../server/features/markets/load.js' */
import { classesOf } from '../server/features/markets/coverage.js';
import { loadMarkets } from '../server/features/markets/load.js';
import { fareFor } from '../server/features/quotes/pricing.js';
import { SetupError } from '../server/platform/problem.js';
import { formatMoney } from '../src/shared/text/format.js';
import { localeFor } from '../src/shared/text/locale.js';

const SAMPLE_KM = [3, 10, 30, 100];
const ENGLISH = localeFor('en', null);

/**
 * @param {Market} market
 * @returns {string[][]}
 */
function sampleRows(market) {
  const classes = classesOf(market);
  /** @type {(...trip: [(typeof classes)[number], number, number?]) => string} */
  const total = (...trip) => formatMoney(ENGLISH, fareFor(market, ...trip).total, market.currency);
  return [
    ['', ...classes],
    ...SAMPLE_KM.map((km) => [`${km} km`, ...classes.map((code) => total(code, km * 1000))]),
    ...market.flatFares.map(({ between, prices }) => [
      between.map((end) => (typeof end === 'string' ? end : `${end.lat},${end.lng}`)).join(' – '),
      ...classes.map((code) => (prices[code] ? total(code, 0, prices[code]) : '')),
    ]),
  ];
}

/**
 * Prints what riders would pay, gratuity and tax included. Gives the exit code.
 * @param {string} path
 */
export function checkMarkets(path) {
  try {
    for (const market of loadMarkets(path)) {
      const rows = sampleRows(market);
      const width = Math.max(...rows.map(([trip]) => trip.length));
      console.log(`${market.id}: ${market.operator.name}, ${market.operator.address}`);
      for (const [trip, ...totals] of rows)
        console.log(`  ${trip.padEnd(width)}${totals.map((each) => each.padStart(13)).join('')}`);
      console.log();
    }
    console.log('The file is valid. Each total includes gratuity, tax and fees.');
    return 0;
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message.replaceAll(/^MARKETS_FILE,? /gm, ''));
    return 1;
  }
}
