// Making and migrating an embedded database takes seconds, and copying one does not.
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import lockfile from 'proper-lockfile';
import { openDatabase } from '../../server/platform/database/open.js';
import { openJobs } from '../../server/platform/jobs.js';
import { createLeases } from '../../server/platform/leases.js';
import { createLog } from '../../server/platform/log.js';

const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
const CACHE = inProject('node_modules/.cache/test-database');
const MIGRATIONS = 'server/platform/database/migrations';
const MADE_FROM = [
  'package-lock.json',
  'test/support/embedded.js',
  'server/platform/jobs.js',
  'server/platform/database/open.js',
  ...readdirSync(inProject(MIGRATIONS)).map((name) => `${MIGRATIONS}/${name}`),
];

async function makeTemplate(path) {
  const draft = mkdtempSync(`${path}-`);
  const { db, close } = await openDatabase({ dataDir: draft });
  const jobs = await openJobs(db, createLeases(db), createLog());
  await jobs.close();
  const unused = await sql`select oid from pg_database where datname <> current_database()`.execute(db);
  await close();
  // PostgreSQL's own templates are half of the files, and nothing opens them.
  for (const { oid } of unused.rows) rmSync(join(draft, 'database/base', String(oid)), { recursive: true });
  renameSync(draft, path);
}

/** A data folder with every table and queue and nothing in them, made by whichever test file asks first. */
async function template() {
  const hash = createHash('sha1');
  for (const file of MADE_FROM) hash.update(readFileSync(inProject(file)));
  const path = join(CACHE, hash.digest('hex'));
  if (existsSync(path)) return path;
  mkdirSync(CACHE, { recursive: true });
  const unlock = await lockfile.lock(CACHE, {
    stale: 60_000,
    retries: { retries: 600, factor: 1, minTimeout: 200 },
  });
  try {
    if (existsSync(path)) return path;
    for (const outdated of readdirSync(CACHE)) rmSync(join(CACHE, outdated), { recursive: true });
    await makeTemplate(path);
    return path;
  } finally {
    await unlock();
  }
}

/** A data folder of the caller's own, with an empty database. */
export async function scratchDataDir() {
  const path = mkdtempSync(join(tmpdir(), 'premium-test-'));
  cpSync(await template(), path, { recursive: true });
  return { path, drop: () => rmSync(path, { recursive: true, force: true }) };
}
