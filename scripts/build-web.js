// Exports the app for browsers into dist/web, unless that build already matches the source.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Production serves the API alone, and is installed without the app's libraries.
if (process.env.NODE_ENV === 'production') process.exit();

const INPUTS = [
  'src',
  'assets',
  'public',
  'App.js',
  'index.js',
  'app.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
];
const STAMP = 'dist/web/.source-hash';

/**
 * @param {string} path
 * @returns {string[]}
 */
const filesUnder = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

const hash = createHash('sha256');
for (const file of INPUTS.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
const sourceHash = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sourceHash) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', 'dist/web'], {
    // Standard output is left to npm, which prints the archive's name there when it packs.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(STAMP, sourceHash);
}
