import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { audit, enlargeText } from './support/audit.js';
import { useApp } from './support/useApp.js';
import { ACCOUNT_TOURS } from './tours/account.js';
import { RIDE_TOURS } from './tours/rides.js';

const SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 360, height: 740, largeText: true },
];

// With SCREENSHOTS set to a folder, each screen is also saved there.
describe('every screen passes axe and fits its width', () => {
  const { stack, check } = useApp();
  const tours = { ...ACCOUNT_TOURS, ...RIDE_TOURS };

  for (const size of SIZES) {
    for (const [title, tour] of Object.entries(tours)) {
      check(`${title}, ${size.width} wide${size.largeText ? ' with large text' : ''}`, async (phones) => {
        const problems = [];
        async function inspect({ page }, name) {
          if (size.largeText) await page.evaluate(enlargeText);
          problems.push(...(await audit(page)).map((problem) => `${name}: ${problem}`));
          const folder = process.env.SCREENSHOTS;
          if (folder) await page.screenshot({ path: `${folder}/${size.width}-${name}.png` });
        }
        await tour({ ...phones, stack, size, inspect });
        assert.deepEqual(problems, []);
      });
    }
  }
});
