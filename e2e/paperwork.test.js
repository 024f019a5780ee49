import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { rowFor } from '../server/features/rides/consequences.js';
import { reservationOf } from '../server/features/rides/view.js';
import { receiptHtml } from '../src/shared/receipt/receiptHtml.js';
import { statementHtml } from '../src/shared/receipt/statementHtml.js';
import { HOUR } from '../src/shared/rules/limits.js';
import { formatMoney } from '../src/shared/text/format.js';
import { eventually, ok } from '../test/support/clients.js';
import { completedRide } from '../test/support/seed.js';
import { catchPrint, printAndRead, printIn } from './support/pdf.js';
import { returningRider } from './support/phone.js';
import { useApp } from './support/useApp.js';
import { wordsFor } from './support/words.js';

const STATEMENT_PDF = fileURLToPath(new URL('../dist/e2e/statement.pdf', import.meta.url));
const JUNE = Date.parse('2025-06-02T12:00:00Z');
/** The phones print on Letter; a browser, on whatever its printer holds. */
const PAPERS = { 'en-US': 'Letter', 'es-ES': 'A4', 'ja-JP': 'Letter' };

const squeezed = (text) => text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
const range = (length) => Array.from({ length }, (_, index) => index);

describe('paperwork', () => {
  const { stack, check } = useApp();

  async function riderWithJune(count) {
    const rider = await returningRider(stack);
    const rides = range(count).map((index) =>
      completedRide({ userId: rider.user.id, bookedAt: JUNE + index * HOUR, variety: index }),
    );
    await stack.db
      .insertInto('rides')
      .values(rides.map((ride) => rowFor(ride, Date.now())))
      .execute();
    return { rider, rides: rides.map(reservationOf) };
  }

  check(
    "a month's PDF and CSV hold every ride, though the phone has loaded few",
    async ({ browser, signInAs }) => {
      const { rider, rides } = await riderWithJune(260);
      const phone = await signInAs(rider);
      const printed = await catchPrint(phone);
      const paid = rides.reduce((sum, { charge }) => sum + charge.total, 0);
      await phone.openList('Past');
      await phone.tap('Monthly statements');
      await phone.seesLine('Paid (USD)', formatMoney(phone.locale, paid, 'USD'));

      const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share CSV')]);
      assert.equal(download.suggestedFilename(), 'Rides-2025-06.csv');
      const csv = await readFile(await download.path(), 'utf8');
      assert.match(csv, new RegExp(`^\ufeffDate,[^]*\r\nTotal,.*,${(paid / 100).toFixed(2)}\r\n$`));

      await phone.tap('Share PDF');
      await eventually(() => assert.equal(printed.length, 1));
      const pages = await printAndRead(browser, printed[0], STATEMENT_PDF);
      assert.match(pages[0], /Ada Lovelace/);
      for (const text of [csv, pages.join('')])
        assert.deepEqual(
          rides.filter(({ charge }) => !text.includes(charge.receiptNumber)),
          [],
        );
    },
  );

  for (const [tag, format] of Object.entries(PAPERS)) {
    check(`no length of PDF leaves its footer or a heading alone, in ${tag}`, async ({ browser }) => {
      const { locale, t } = wordsFor(tag);
      const { rider, rides } = await riderWithJune(12);
      const statement = await ok(rider.api('GET', '/me/statements/2025-06'));
      const [ride] = rides;
      const refunds = range(6).map(() => ({
        amount: 100,
        at: ride.pickupAt,
        kind: 'OPERATOR',
        toCard: true,
      }));
      const page = await (await browser.newContext()).newPage();
      const headings = ['receipt.charges', 'receipt.payment', 'ride.trip', 'statements.ridesIn'].map((key) =>
        squeezed(t(key, { currency: 'USD' })),
      );
      const documents = [
        {
          htmlFor: (customer) =>
            receiptHtml(locale, { ...ride, charge: { ...ride.charge, customer, refunds } }),
          lastRow: t('trip.vehicleClass'),
        },
        {
          htmlFor: (customer) => statementHtml(locale, { ...statement, customer }),
          lastRow: statement.rides.at(-1).receiptNumber,
        },
      ];

      for (const { htmlFor, lastRow } of documents) {
        // One line more each time, which is less than the footer's height, so that no place for the page's end is missed.
        const lengths = range(30).map((lines) =>
          htmlFor({ name: 'Ada', billingDetails: 'Acme\n'.repeat(lines) }),
        );
        const print = async (html) => (await printIn(page, html, { format })).map(squeezed);
        const isStranded = (pages) => !pages.at(-1).includes(squeezed(lastRow));

        const counts = [];
        for (const html of lengths) {
          const pages = await print(html);
          assert.ok(!isStranded(pages), `The last page has only: ${pages.at(-1)}`);
          assert.deepEqual(
            headings.filter((heading) => pages.some((text) => text.endsWith(heading))),
            [],
          );
          counts.push(pages.length);
        }

        // The lengths do cross a page's end, and the one rule that WebKit shares is what saves the footer there.
        const justOver = lengths[counts.indexOf(2)];
        assert.equal(counts[0], 1);
        assert.doesNotMatch(justOver, /break-(before|after)|widows|orphans|<table/);
        assert.ok(isStranded(await print(justOver.replaceAll('break-inside: avoid', 'break-inside: auto'))));
      }
    });
  }
});
