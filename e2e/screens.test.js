import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { LANGUAGES } from '../src/shared/rules/languages.js';
import { englishIn } from '../test/support/english.js';
import { audit, SMALLEST, wordsOn } from './support/audit.js';
import { useApp } from './support/useApp.js';
import { ACCOUNT_TOURS } from './tours/account.js';
import { RIDE_TOURS } from './tours/rides.js';
import { SHARING_TOURS } from './tours/sharing.js';

const PHONES = { en: 'en-US', es: 'es-ES', ja: 'ja-JP' };
/** What the tours' bank, riders and chauffeurs have written. */
const WRITTEN = [
  'Bank verification',
  'Airport',
  'Maximiliana-Alexandra',
  'Wolfeschlegelsteinhausen',
  'Two minutes away. I will wait by the flagpoles on Fifth Avenue.',
];

// With SCREENSHOTS set to a folder, each screen is also saved there.
describe('every screen passes axe, fits its width and is all in its language', () => {
  const { stack, check } = useApp();

  for (const language of LANGUAGES) {
    const device = { ...SMALLEST, locale: PHONES[language] };
    for (const [title, tour] of Object.entries({ ...ACCOUNT_TOURS, ...RIDE_TOURS, ...SHARING_TOURS })) {
      check(`${title}, in ${language}`, async ({ install, signInAs }) => {
        const problems = [];
        const typed = [...WRITTEN];
        /** What the rider types stays in the language that it was typed in. */
        function watched(phone) {
          const { type } = phone;
          return Object.assign(phone, {
            type(label, value) {
              typed.push(value);
              return type(label, value);
            },
          });
        }
        async function inspect({ page }, name) {
          const folder = process.env.SCREENSHOTS;
          const save = (width) => page.screenshot({ path: `${folder}/${language}-${width}-${name}.png` });
          const found = [
            ...(await audit(page, folder ? save : undefined)),
            ...englishIn(language, await wordsOn(page), typed),
          ];
          problems.push(...found.map((problem) => `${name}: ${problem}`));
          assert.equal(await page.getAttribute('html', 'lang'), language);
        }
        await tour({
          stack,
          inspect,
          install: (options) => install({ ...device, ...options }).then(watched),
          signInAs: (rider, options) => signInAs(rider, { ...device, ...options }).then(watched),
        });
        assert.deepEqual(problems, []);
      });
    }
  }
});
