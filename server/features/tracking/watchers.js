import { SECOND } from '../../../src/shared/rules/limits.js';
import { Problem } from '../../platform/problem.js';

/** @typedef {ReturnType<typeof createWatchers>} Watchers */

export const POLL_LIMITS = { perRider: 8, inAll: 20_000 };
/** For each shared ride. They are counted apart, so that viewers cannot crowd a rider out. */
export const VIEWER_LIMITS = { each: 20, inAll: 5000 };
const LONGEST_WAIT = 25 * SECOND;

/**
 * Counts waiting polls by their owner, and refuses one too many.
 * @param {{ each: number, inAll: number }} most
 * @returns {(owner: string, change: 1 | -1) => void}
 */
function createCount(most) {
  /** @type {Map<string, number>} */
  const byOwner = new Map();
  let polls = 0;
  return (owner, change) => {
    const own = (byOwner.get(owner) ?? 0) + change;
    if (own > most.each || polls + change > most.inAll) throw new Problem('RATE_LIMITED', { retryAfter: 5 });
    polls += change;
    if (own > 0) byOwner.set(owner, own);
    else byOwner.delete(owner);
  };
}

/** This server's long polls. They hold nothing of a ride: word of news only makes them read it again. */
export function createWatchers() {
  /** @type {Map<string, Set<() => void>>} */
  const byRide = new Map();
  const countForRider = createCount({ each: POLL_LIMITS.perRider, inAll: POLL_LIMITS.inAll });
  const countForViewer = createCount(VIEWER_LIMITS);
  let closed = false;

  /** @param {Iterable<string>} rideIds */
  function wake(rideIds) {
    for (const id of rideIds) for (const watcher of byRide.get(id) ?? []) watcher();
  }

  return {
    /** @param {string} rideId */
    watching: (rideId) => byRide.get(rideId)?.size ?? 0,

    /** @type {import('../../platform/database/open.js').Listener} */
    listener: { onMessage: (ids) => wake(ids.split(',')), onGap: () => wake(byRide.keys()) },

    /**
     * Reads until there is news, the wait runs out or the caller hangs up, and gives the last reading.
     * @template T
     * @param {{ rideId: string, userId: string | null, response: import('node:http').ServerResponse, longest?: number }} poll
     *   A shared ride's viewer has no `userId`.
     * @param {() => Promise<T>} read
     * @param {(reading: T) => boolean} isNews
     */
    async watch({ rideId, userId, response, longest = Infinity }, read, isNews) {
      const [count, owner] = userId === null ? [countForViewer, rideId] : [countForRider, userId];
      let [hasNews, isOver, isCounted] = [false, false, false];
      let resume = () => {};
      function readAgain() {
        hasNews = true;
        resume();
      }
      function end() {
        isOver = true;
        readAgain();
      }
      const timer = setTimeout(end, Math.min(longest, LONGEST_WAIT));
      response.on('close', end);
      // Listed before the first read, so that a change that commits meanwhile is not missed.
      const watchers = byRide.get(rideId) ?? new Set();
      byRide.set(rideId, watchers.add(readAgain));
      try {
        for (;;) {
          hasNews = false;
          const reading = await read();
          if (isOver || closed || response.destroyed || isNews(reading)) return reading;
          if (!isCounted) count(owner, 1);
          isCounted = true;
          if (!hasNews) await new Promise((resolve) => (resume = () => resolve(undefined)));
        }
      } finally {
        clearTimeout(timer);
        response.off('close', end);
        watchers.delete(readAgain);
        if (watchers.size === 0) byRide.delete(rideId);
        if (isCounted) count(owner, -1);
      }
    },

    close() {
      closed = true;
      wake(byRide.keys());
    },
  };
}
