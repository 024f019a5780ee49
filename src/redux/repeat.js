import { SECOND } from '../shared/rules/limits.js';

/**
 * Resolves after that long, or as soon as the signal aborts.
 * @param {number} milliseconds
 * @param {AbortSignal} signal
 * @returns {Promise<void>}
 */
export const pause = (milliseconds, signal) =>
  new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(end, milliseconds);
    signal.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
  });

/**
 * Awaits an RTK Query request, and aborts it if the signal does.
 * @template Reply
 * @param {AbortSignal} signal
 * @param {Promise<Reply> & { abort: () => void }} request
 */
export function abortWith(signal, request) {
  const abort = () => request.abort();
  signal.addEventListener('abort', abort);
  return request.finally(() => signal.removeEventListener('abort', abort));
}

/**
 * @param {number} failures How many tries in a row have failed before this one.
 * @param {number} [longest] The default suits a rider who is waiting.
 */
export const retryDelay = (failures, longest = 4 * SECOND) => Math.min(2 ** failures * (SECOND / 2), longest);

/**
 * Takes one step after another until the function that it returns is called.
 * @param {(signal: AbortSignal) => Promise<number | null>} step Resolves to the pause before the next, or to null if it was the last.
 */
export function repeat(step) {
  const stopping = new AbortController();
  const { signal } = stopping;
  (async () => {
    while (!signal.aborted) {
      const delay = await step(signal);
      if (delay === null) return;
      await pause(delay, signal);
    }
  })();
  return () => stopping.abort();
}
