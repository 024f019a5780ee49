import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { LANGUAGES } from '../src/shared/rules/languages.js';
import { audit, SMALLEST } from './support/audit.js';
import { useApp } from './support/useApp.js';
import { ACCOUNT_TOURS } from './tours/account.js';
import { RIDE_TOURS } from './tours/rides.js';
import { SHARING_TOURS } from './tours/sharing.js';

const PHONES = { en: 'en-US', es: 'es-ES', ja: 'ja-JP' };

// With SCREENSHOTS set to a folder, each screen is also saved there.
describe('every screen passes axe and fits its width', () => {
  const { stack, check } = useApp();

  for (const language of LANGUAGES) {
    const device = { ...SMALLEST, locale: PHONES[language] };
    for (const [title, tour] of Object.entries({ ...ACCOUNT_TOURS, ...RIDE_TOURS, ...SHARING_TOURS })) {
      check(`${title}, in ${language}`, async ({ install, signInAs }) => {
        const problems = [];
        async function inspect({ page }, name) {
          const folder = process.env.SCREENSHOTS;
          const save = (width) => page.screenshot({ path: `${folder}/${language}-${width}-${name}.png` });
          problems.push(
            ...(await audit(page, folder ? save : undefined)).map((problem) => `${name}: ${problem}`),
          );
          assert.equal(await page.getAttribute('html', 'lang'), language);
        }
        await tour({
          stack,
          inspect,
          install: (options) => install({ ...device, ...options }),
          signInAs: (rider, options) => signInAs(rider, { ...device, ...options }),
        });
        assert.deepEqual(problems, []);
      });
    }
  }
});
