import { nextOrder } from './itinerary.js';
import { isOpen } from './rides.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { DispatchEvent, openEvents } from './events.js'
 * @import { openRides } from './rides.js'
 */

const FIRST_STEP_MS = 1100;
const STEP_MS = 2000;
const NEVER_RETRIED = [404, 422];

/**
 * Drives each open ride to its end, one step every two seconds.
 * @param {Context} context
 * @param {ReturnType<typeof openRides>} rides
 * @param {ReturnType<typeof openEvents>} events
 */
export function startAutopilot({ store, now }, rides, events) {
  /** @type {Table<DispatchEvent>} */
  const unacknowledged = store.table('unacknowledged');
  /** @type {Map<string, NodeJS.Timeout>} */
  const timers = new Map();
  let isStopped = false;

  /**
   * Resolves to whether the ride needs another step.
   * @param {string} id
   */
  async function step(id) {
    const state = rides.get(id);
    if (!state?.ride || !isOpen(state.status)) return false;

    let event = unacknowledged.get(id);
    if (!event) {
      const order = nextOrder({ ...state, ride: state.ride }, Date.now() - state.statusAt, now());
      if (!order) return true;
      event = events.compose(id, order);
      // A status is retried until acknowledged; a position is soon replaced by the next.
      if (event.status) unacknowledged.set(id, event);
    }
    const { statusCode } = await events.send(event);
    if (statusCode === 200 && event.status) unacknowledged.delete(id);
    return !NEVER_RETRIED.includes(statusCode);
  }

  /** @param {string} id */
  async function drive(id) {
    const startedAt = Date.now();
    if ((await step(id)) && !isStopped) {
      timers.set(id, setTimeout(drive, Math.max(0, startedAt + STEP_MS - Date.now()), id));
    } else {
      timers.delete(id);
      if (!isStopped && unacknowledged.get(id)) unacknowledged.delete(id);
    }
  }

  /** @param {string} id */
  function take(id) {
    if (!isStopped && !timers.has(id)) timers.set(id, setTimeout(drive, FIRST_STEP_MS, id));
  }
  for (const { reservationId, status } of rides.all()) if (isOpen(status)) take(reservationId);

  return {
    take,
    stop() {
      isStopped = true;
      for (const timer of timers.values()) clearTimeout(timer);
    },
  };
}
