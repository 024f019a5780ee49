import { isFinal } from './events.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { DispatchEvent, openEvents } from './events.js'
 * @import { openRides } from './rides.js'
 */

const TYPING_MS = 1500;
const RETRY_MS = 2000;

/** @type {Record<string, string | undefined>} By the ride's status. */
const ANSWERS = {
  CONFIRMED: 'Thank you, that is noted for your pickup.',
  ASSIGNED: 'Thank you. I will be setting off shortly.',
  EN_ROUTE: 'Understood. I am on my way to you.',
  ARRIVED: 'Of course. I am waiting at the kerb, so take your time.',
  ON_BOARD: 'Certainly.',
  COMPLETED: 'Thank you for riding with me. If anything was left in the car, I will hand it in today.',
};
const OTHER_ANSWER = 'Thank you for your message.';

/**
 * The automatic chauffeur answers each of the rider's messages, and repeats the answer until it is acknowledged.
 * @param {Context} context
 * @param {ReturnType<typeof openRides>} rides
 * @param {ReturnType<typeof openEvents>} events
 */
export function startAnswering({ store }, rides, events) {
  /** @type {Table<DispatchEvent>} */
  const unsent = store.table('answers');
  /** @param {DispatchEvent} event */
  const keyOf = ({ reservationId, sequence }) => `${reservationId} ${sequence}`;
  let isStopped = false;

  /** @type {(event: DispatchEvent, ms: number) => void} */
  const sendAfter = (event, ms) => void setTimeout(send, ms, event).unref();

  /** @param {DispatchEvent} event */
  async function send(event) {
    if (isStopped) return;
    const { statusCode } = await events.send(event);
    if (isFinal(statusCode)) unsent.delete(keyOf(event));
    else sendAfter(event, RETRY_MS);
  }
  for (const event of unsent.values()) sendAfter(event, TYPING_MS);

  return {
    /** @param {string} reservationId */
    answer(reservationId) {
      const message = ANSWERS[rides.get(reservationId)?.status ?? ''] ?? OTHER_ANSWER;
      const event = events.compose(reservationId, { message });
      sendAfter(unsent.set(keyOf(event), event), TYPING_MS);
    },
    stop() {
      isStopped = true;
    },
  };
}
