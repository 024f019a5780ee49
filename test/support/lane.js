// Loading and warming up the server costs as much as a file's tests, so `npm test` runs the files in a
// few processes. Each file still has its own hooks, and starts its own database, server and sandbox.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { describe } from 'node:test';
import { fileURLToPath } from 'node:url';

const ROOT = new URL('../node/', import.meta.url);
const load = createRequire(ROOT);

/** Runs the share of the test files that falls to this file of test/node/lanes. */
export function runLane(url) {
  const lanes = readdirSync(new URL('lanes', ROOT)).sort();
  const own = lanes.indexOf(basename(fileURLToPath(url)));
  const files = readdirSync(ROOT, { recursive: true }).filter((file) => file.endsWith('.test.js'));
  for (const file of files.sort().filter((_, index) => index % lanes.length === own))
    describe(file, () => void load(`./${file}`));
}
