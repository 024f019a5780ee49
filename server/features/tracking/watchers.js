import { SECOND } from '../../../src/shared/rules/limits.js';
import { Problem } from '../../platform/problem.js';

/** @typedef {ReturnType<typeof createWatchers>} Watchers */

export const POLL_LIMITS = { perRider: 8, inAll: 20_000 };
const LONGEST_WAIT = 25 * SECOND;

/** This server's long polls. They hold nothing of a ride: word of news only makes them read it again. */
export function createWatchers() {
  /** @type {Map<string, Set<() => void>>} */
  const byRide = new Map();
  /** @type {Map<string, number>} */
  const pollsByRider = new Map();
  let polls = 0;
  let closed = false;

  /** @param {Iterable<string>} rideIds */
  function wake(rideIds) {
    for (const id of rideIds) for (const watcher of byRide.get(id) ?? []) watcher();
  }

  /**
   * @param {string} userId
   * @param {1 | -1} change
   */
  function count(userId, change) {
    const own = (pollsByRider.get(userId) ?? 0) + change;
    if (own > POLL_LIMITS.perRider || polls + change > POLL_LIMITS.inAll)
      throw new Problem('RATE_LIMITED', { retryAfter: 5 });
    polls += change;
    if (own > 0) pollsByRider.set(userId, own);
    else pollsByRider.delete(userId);
  }

  return {
    /** @param {string} rideId */
    watching: (rideId) => byRide.get(rideId)?.size ?? 0,

    /** @type {import('../../platform/database/open.js').Listener} */
    listener: { onMessage: (ids) => wake(ids.split(',')), onGap: () => wake(byRide.keys()) },

    /**
     * Reads until there is news, the wait runs out or the caller hangs up, and gives the last reading.
     * @template T
     * @param {{ rideId: string, userId: string, response: import('node:http').ServerResponse }} poll
     * @param {() => Promise<T>} read
     * @param {(reading: T) => boolean} isNews
     */
    async watch({ rideId, userId, response }, read, isNews) {
      let [isStirred, isOver, isCounted] = [false, false, false];
      let resume = () => {};
      function stir() {
        isStirred = true;
        resume();
      }
      function end() {
        isOver = true;
        stir();
      }
      const timer = setTimeout(end, LONGEST_WAIT);
      response.on('close', end);
      // Listed before the first read, so that a change that commits meanwhile is not missed.
      const watchers = byRide.get(rideId) ?? new Set();
      byRide.set(rideId, watchers.add(stir));
      try {
        for (;;) {
          isStirred = false;
          const reading = await read();
          if (isOver || closed || response.destroyed || isNews(reading)) return reading;
          if (!isCounted) count(userId, 1);
          isCounted = true;
          if (!isStirred) await new Promise((resolve) => (resume = () => resolve(undefined)));
        }
      } finally {
        clearTimeout(timer);
        response.off('close', end);
        watchers.delete(stir);
        if (watchers.size === 0) byRide.delete(rideId);
        if (isCounted) count(userId, -1);
      }
    },

    close() {
      closed = true;
      wake(byRide.keys());
    },
  };
}
