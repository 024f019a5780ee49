// How long codes have been taking to mail from this server, so that a reply which mails none can take as long.
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const REMEMBERED = 8;
/** In milliseconds. It starts with a guess. */
const latest = [250];

/** @param {Promise<unknown>} sending Only one that goes is timed: anyone can cause quick refusals. */
export async function timeMail(sending) {
  const startedAt = performance.now();
  await sending;
  if (latest.push(performance.now() - startedAt) > REMEMBERED) latest.shift();
}

export const asLongAsMail = () => sleep(latest[randomInt(latest.length)], undefined, { ref: false });
