import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { connect, sell, temporaryFolder } from './support.js';

async function forkSandbox(t, dataDir) {
  const child = fork(new URL('../../support/sandboxProcess.js', import.meta.url), {
    env: { DATA_DIR: dataDir },
  });
  t.after(() => child.kill());
  const [sandbox] = await once(child, 'message');
  return { child, ...connect(sandbox) };
}

test('the vault and ledger survive a kill in the middle of a write', async (t) => {
  const dataDir = temporaryFolder(t);
  const first = await forkSandbox(t, dataDir);
  const { transaction } = await sell(first.gateway);
  await first.gateway.paymentMethod.delete(transaction.creditCard.token);
  const before = [await first.read('/transactions'), await first.read('/vault')];
  first.child.kill('SIGKILL');
  await once(first.child, 'exit');
  appendFileSync(join(dataDir, 'sandbox.jsonl'), '["transactions","cut sho');

  const second = await forkSandbox(t, dataDir);
  assert.deepEqual([await second.read('/transactions'), await second.read('/vault')], before);
  assert.equal((await second.gateway.transaction.void(transaction.id)).success, true);
  second.child.disconnect();
  assert.deepEqual(await once(second.child, 'exit'), [0, null]);
});
