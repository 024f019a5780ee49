/** @import { Status, VehiclePosition } from '../../src/shared/rules/types.js' */
/** @import { Database } from '../database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { LRUCache } from 'lru-cache';
import { HOUR, SECOND } from '../../src/shared/rules/limits.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { Problem } from '../problem.js';
import { findRide } from '../rides/store.js';

/**
 * @typedef {ReturnType<typeof createTracker>} Tracker
 *
 * @typedef {object} Tracked The little of a ride that positions and long polls need.
 * @property {string} userId
 * @property {number} version
 * @property {Status} status
 * @property {number} shownFrom The first event whose position the rider may see.
 * @property {VehiclePosition | null} position
 * @property {number} readAt
 * @property {Set<() => void>} listeners
 */

export const POLL_LIMITS = { perRider: 8, inAll: 20_000 };
const LONGEST_WAIT = 25 * SECOND;
// A change whose commit was not acknowledged is never noted, so the database is asked now and then.
const REREAD_AFTER = 20 * SECOND;

/** @param {Tracked} tracked */
export const visiblePosition = ({ position, shownFrom }) =>
  position && position.sequence >= shownFrom ? position : null;

/** @param {Tracked} tracked */
function notify({ listeners }) {
  for (const listener of listeners) listener();
}

/**
 * Holds positions, which never reach a table, and wakes riders who wait for news of a ride.
 * @param {Database} db
 */
export function createTracker(db) {
  /** @type {LRUCache<string, Tracked>} */
  const rides = new LRUCache({ max: 50_000, ttl: HOUR, updateAgeOnGet: true });
  /** @type {Map<string, Set<() => void>>} */
  const pollsByRider = new Map();
  let polls = 0;
  let closed = false;

  /** @param {Ride} ride */
  function noteRide(ride) {
    const tracked = rides.peek(ride.id);
    if (!tracked || ride.version <= tracked.version) return;
    tracked.userId = ride.userId;
    tracked.version = ride.version;
    tracked.status = ride.status;
    tracked.shownFrom = ride.assignment && isOpen(ride.status) ? ride.assignmentSequence : Infinity;
    if (!isOpen(ride.status)) tracked.position = null;
    notify(tracked);
  }

  return {
    noteRide,

    /** @param {string} id */
    async follow(id) {
      /** @type {Tracked} */
      const tracked = rides.get(id) ?? {
        userId: '',
        version: 0,
        status: 'REQUESTED',
        shownFrom: Infinity,
        position: null,
        readAt: -Infinity,
        listeners: new Set(),
      };
      if (performance.now() - tracked.readAt < REREAD_AFTER) return tracked;
      // Listed before the read, so that a change that commits meanwhile is not missed.
      rides.set(id, tracked);
      const ride = await findRide(db, id);
      if (!ride) {
        rides.delete(id);
        throw new Problem('NOT_FOUND');
      }
      tracked.readAt = performance.now();
      noteRide(ride);
      return tracked;
    },

    /**
     * @param {Tracked} tracked
     * @param {VehiclePosition} position
     */
    notePosition(tracked, position) {
      if (!isOpen(tracked.status) || position.sequence <= (tracked.position?.sequence ?? 0)) return;
      tracked.position = position;
      notify(tracked);
    },

    /**
     * Resolves once there is news, the wait runs out or the caller hangs up.
     * @param {Tracked} tracked
     * @param {() => boolean} hasNews
     * @param {import('node:http').ServerResponse} response
     * @returns {Promise<void>}
     */
    async waitFor(tracked, hasNews, response) {
      if (closed || hasNews() || response.destroyed) return;
      const own = pollsByRider.get(tracked.userId) ?? new Set();
      if (own.size >= POLL_LIMITS.perRider || polls >= POLL_LIMITS.inAll) {
        throw new Problem('RATE_LIMITED', { retryAfter: 5 });
      }
      await new Promise((resolve) => {
        const onChange = () => hasNews() && end();
        const timer = setTimeout(end, LONGEST_WAIT);
        function end() {
          clearTimeout(timer);
          response.off('close', end);
          tracked.listeners.delete(onChange);
          own.delete(end);
          if (own.size === 0) pollsByRider.delete(tracked.userId);
          polls -= 1;
          resolve(undefined);
        }
        response.on('close', end);
        tracked.listeners.add(onChange);
        pollsByRider.set(tracked.userId, own.add(end));
        polls += 1;
      });
    },

    close() {
      closed = true;
      for (const own of pollsByRider.values()) for (const end of own) end();
    },
  };
}
