// Loading and warming up the app costs as much as a file's tests, so `npm test` loads it once a phone.
// Each test still starts with a new store, disk, phone and API. Android takes the files backwards, so
// that one that leans on another fails.
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

const files = readdirSync(__dirname)
  .filter((file) => file.endsWith('.test.js'))
  .sort();

for (const file of Platform.OS === 'ios' ? files : files.reverse())
  describe(file, () => void require(`./${file}`));
