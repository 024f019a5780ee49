import assert from 'node:assert/strict';
import { fromNewNetwork } from './clients.js';

/** Sends a request from one new network after another, until every newcomer is turned away. */
export async function spendAllOf(send) {
  for (let round = 0; round < 20; round += 1) {
    const replies = await Promise.all(Array.from({ length: 12 }, () => send(fromNewNetwork())));
    if (replies.every(({ status }) => status === 429)) return;
  }
  assert.fail('There is no limit');
}
