import { Webhook } from 'standardwebhooks';
import { Agent, request } from 'undici';
import { CREDENTIALS } from '../credentials.js';
import { assignmentFor, relayFor } from './fleet.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { openRides } from './rides.js'
 */

/**
 * @typedef {object} Order What an event should say.
 * @property {string} [status]
 * @property {object} [position]
 * @property {object[]} [extras]
 * @property {boolean} [backgroundCheckVerified]
 * @property {object | null} [assignment] Overrides for the chauffeur and car that the fleet supplies. Null takes them back.
 * @property {string} [cancelNote]
 * @property {string} [pickupAt]
 * @property {object | false} [relay] In place of the usual one. False sends none, as a system without a relay would.
 * @property {string} [message] From the chauffeur.
 * @property {number} [sequence]
 * @property {string} [occurredAt]
 *
 * @typedef {Omit<Order, 'message'> & { reservationId: string, sequence: number, message?: { text: string } }} DispatchEvent
 */

const REPLY_TIMEOUT_MS = 15_000;
const ENDINGS = ['COMPLETED', 'NO_SHOW', 'CANCELLED'];
const OPENS_RELAY = ['CONFIRMED', 'ASSIGNED'];

/**
 * Whether the API's answer means that an event must not be sent again.
 * @param {number} statusCode
 */
export const isFinal = (statusCode) => [200, 404, 422].includes(statusCode);

/**
 * Numbers, signs and sends the dispatcher's events.
 * @param {Context} context
 * @param {ReturnType<typeof openRides>} rides
 */
export function openEvents({ store, now }, rides) {
  /** @type {Table<number>} */
  const sequences = store.table('sequences');
  const webhook = new Webhook(CREDENTIALS.dispatchSecret);
  const agent = new Agent({ headersTimeout: REPLY_TIMEOUT_MS, bodyTimeout: REPLY_TIMEOUT_MS });
  /** @type {string[]} The API's servers, in the order in which they get the next events. */
  let apiUrls = [];

  /**
   * Takes the servers in turn, as a proxy would, and passes over any that has stopped.
   * @param {{ headers: Record<string, string>, body: string }} message
   */
  async function post(message) {
    apiUrls = [...apiUrls.slice(1), ...apiUrls.slice(0, 1)];
    for (const url of apiUrls) {
      const response = await request(`${url}/dispatch/events`, {
        dispatcher: agent,
        method: 'POST',
        ...message,
      }).catch((error) => {
        if (error.code !== 'ECONNREFUSED') throw error;
      });
      if (response) return response;
    }
    throw new Error('No server is listening.');
  }

  return {
    /** @param {string} url */
    addApiUrl(url) {
      apiUrls = [...new Set([...apiUrls, url])];
    },
    close: () => agent.destroy(),

    /**
     * @param {string} reservationId
     * @param {Order} order
     * @returns {DispatchEvent}
     */
    compose(reservationId, { backgroundCheckVerified, assignment, message, ...order }) {
      const last = sequences.get(reservationId) ?? 0;
      const sequence = order.sequence ?? last + 1;
      if (sequence > last) sequences.set(reservationId, sequence);

      const ride = rides.get(reservationId)?.ride;
      const relay = order.relay ?? (OPENS_RELAY.includes(order.status ?? '') && relayFor(ride));
      const event = {
        occurredAt: new Date(now()).toISOString(),
        ...order,
        relay: relay || undefined,
        message: message === undefined ? undefined : { text: message },
        reservationId,
        sequence,
      };
      if (assignment === null) return { ...event, assignment };
      if (order.status !== 'ASSIGNED' && !assignment && backgroundCheckVerified === undefined) return event;
      return {
        ...event,
        assignment: {
          ...assignmentFor(ride, `${reservationId} ${sequence}`),
          backgroundCheckVerified: backgroundCheckVerified ?? true,
          ...assignment,
        },
      };
    },

    /**
     * One try. An API that cannot be reached is reported as 502.
     * @param {DispatchEvent} event
     * @returns {Promise<{ statusCode: number, body: object }>}
     */
    async send(event) {
      const id = `evt_${event.reservationId}_${event.sequence}`;
      const payload = JSON.stringify(event);
      const sentAt = new Date();
      try {
        const response = await post({
          headers: {
            'content-type': 'application/json',
            'webhook-id': id,
            'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
            'webhook-signature': webhook.sign(id, sentAt, payload),
          },
          body: payload,
        });
        const body = JSON.parse((await response.body.text()) || '{}');
        // The rider or the operator's desk may have ended the ride meanwhile.
        const status = ENDINGS.includes(body.status) ? body.status : event.status;
        if (response.statusCode === 200) rides.acknowledge({ ...event, status });
        return { statusCode: response.statusCode, body };
      } catch (error) {
        return {
          statusCode: 502,
          body: { code: 'API_UNREACHABLE', message: `No reply from the API. ${error}` },
        };
      }
    },
  };
}
