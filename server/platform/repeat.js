import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `task` now and then after each pause, never twice at once, until `signal` aborts.
 * @param {number} pauseMs
 * @param {() => Promise<unknown>} task
 * @param {AbortSignal} signal
 */
export async function repeat(pauseMs, task, signal) {
  while (!signal.aborted) {
    await task();
    await sleep(pauseMs, null, { signal }).catch(() => {});
  }
}
