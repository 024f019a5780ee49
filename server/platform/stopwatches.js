// Measures waits on a clock that does not step. Such a clock means nothing to another server, so each adds
// only the time that it has seen pass to a count that they share: the count may run slow, but never fast.
import { HOUR } from '../../src/shared/rules/limits.js';

/** @typedef {ReturnType<typeof createStopwatches>} Stopwatches */

const MOST_MS = 2 ** 31 - 1;

/** @param {() => number} steadyNow */
export function createStopwatches(steadyNow) {
  /** @type {Map<string, { at: number, waitedMs: number }>} Longest unread first. */
  const readings = new Map();
  return {
    /**
     * @param {string} id
     * @param {number} sharedMs The count as it was last stored.
     */
    read(id, sharedMs) {
      const at = steadyNow();
      const last = readings.get(id);
      const waitedMs = Math.min(
        MOST_MS,
        Math.max(sharedMs, last ? Math.floor(last.waitedMs + at - last.at) : 0),
      );
      readings.delete(id);
      readings.set(id, { at, waitedMs });
      for (const [other, reading] of readings) {
        if (readings.size < 10_000 || reading.at > at - HOUR) break;
        readings.delete(other);
      }
      return waitedMs;
    },
  };
}
