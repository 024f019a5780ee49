import { PGlite } from '@electric-sql/pglite';
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ok } from '../../support/clients.js';
import { runSql, scratchDatabase } from '../../support/database.js';
import { startStack } from '../../support/stack.js';

const fixture = (name) => readFileSync(new URL(`../../fixtures/0.1.0/${name}`, import.meta.url), 'utf8');

async function restore(dump) {
  if (process.env.DATABASE_URL) {
    const database = await scratchDatabase(process.env.DATABASE_URL);
    await runSql(database.url, dump);
    return { env: { DATABASE_URL: database.url }, remove: database.drop };
  }
  const dataDir = mkdtempSync(join(tmpdir(), 'stored-'));
  const pglite = await PGlite.create(join(dataDir, 'database'));
  await pglite.exec(dump);
  await pglite.close();
  return { env: { DATA_DIR: dataDir }, remove: () => rmSync(dataDir, { recursive: true }) };
}

test('a database written by 0.1.0 opens whole, and its waiting job runs', async (t) => {
  const { takenAt, token, undeliveredRideId, replies } = JSON.parse(fixture('replies.json'));
  const { env, remove } = await restore(fixture('database.sql'));
  const stack = await startStack({ env, startAt: takenAt });
  t.after(async () => {
    await stack.close();
    await remove();
  });

  for (const [path, reply] of Object.entries(replies))
    assert.deepEqual(await ok(stack.api('GET', path, { token })), reply, path);
  assert.equal((await stack.db.selectFrom('chargeRecords').selectAll().execute()).length, 1);
  await stack.drain();
  assert.equal(
    (await ok(stack.sandbox('GET', `/dispatch/${undeliveredRideId}`))).ride.passengerName,
    'Ada Lovelace',
  );
});
