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

/**
 * "in 12 minutes", rounded up.
 * @param {string} language
 * @param {number} seconds
 */
export function formatWait(language, seconds) {
  const words = new Intl.RelativeTimeFormat(language);
  if (seconds <= 60) return words.format(seconds, 'second');
  return seconds <= 90 * 60
    ? words.format(Math.ceil(seconds / 60), 'minute')
    : words.format(Math.ceil(seconds / 3600), 'hour');
}
