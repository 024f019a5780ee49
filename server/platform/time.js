import { setTimeout as sleep } from 'node:timers/promises';

/** @param {number} time */
export const iso = (time) => new Date(time).toISOString();

/**
 * Waits for `work`, but no longer than `ms`, after which it gives undefined and the work goes on.
 * @template T
 * @param {number} ms
 * @param {Promise<T>} work
 */
export async function atMost(ms, work) {
  const done = new AbortController();
  try {
    return await Promise.race([work, sleep(ms, undefined, { signal: done.signal })]);
  } finally {
    done.abort();
  }
}
