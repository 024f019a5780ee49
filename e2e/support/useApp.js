import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { useStack } from '../../test/support/useStack.js';
import { launchBrowser } from './browser.js';
import { openPhone, signedInPhone } from './phone.js';

const FAILURES = fileURLToPath(new URL('../../dist/e2e', import.meta.url));

/**
 * One server and one browser for the checks of a `describe`. A check fails on any error that the app
 * leaves uncaught, and a failure leaves a picture of the screen in dist/e2e.
 */
export function useApp(options) {
  const stack = useStack({ web: true, ...options });
  let browser;
  before(async () => {
    browser = await launchBrowser();
  });
  after(() => browser.close());

  const check = (title, body) =>
    test(title, async (t) => {
      const phones = [];
      // Checks may run side by side, so each closes only the contexts that it opened.
      const contexts = [];
      const own = {
        async newContext(options) {
          const context = await browser.newContext(options);
          contexts.push(context);
          return context;
        },
      };
      const keep = (phone) => phones[phones.push(phone) - 1];
      try {
        await body({
          browser: own,
          install: async (options) => keep(await openPhone(own, stack, options)),
          signInAs: async (rider, options) => keep(await signedInPhone(own, stack, rider, options)),
        });
        assert.deepEqual(
          phones.flatMap(({ crashes }) => crashes),
          [],
        );
      } catch (error) {
        for (const crash of phones.flatMap(({ crashes }) => crashes)) t.diagnostic(crash);
        const [page] = contexts.flatMap((context) => context.pages());
        await page?.screenshot({ path: `${FAILURES}/${title.replace(/\W+/g, '-')}.png` });
        throw error;
      } finally {
        await Promise.all(contexts.map((context) => context.close()));
      }
    });

  return { stack, check };
}
