import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

/** When each request that got no answer was sent. */
export const unanswered = [];

/** The reply, or null if it leaves the outcome unknown. */
export async function attempt(send) {
  const sentAt = Date.now();
  const reply = await send().catch(() => null);
  assert.notEqual(reply?.status, 500, 'the server failed');
  if (reply && reply.status !== 502 && reply.body.code !== 'UNAVAILABLE') return reply;
  unanswered.push(sentAt);
  return null;
}

export async function persist(send) {
  for (let tries = 0; tries < 600; tries += 1) {
    const reply = await attempt(send);
    if (reply && reply.status !== 429) return reply;
    await sleep(200);
  }
  throw new Error('the server did not come back');
}
