/** @import { Settings } from '../platform/settings/read.js' */
/** @import { HttpClient } from './httpClient.js' */
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { outage, Problem } from '../platform/problem.js';

/** @typedef {ReturnType<typeof createDispatch>} Dispatch */

/**
 * Signed messages to and from the operator's dispatch system.
 * @param {Settings['dispatch']} settings
 * @param {HttpClient} http
 */
export function createDispatch(settings, http) {
  const url = new URL(settings.url);
  const webhook = new Webhook(settings.secret);
  return {
    /**
     * @param {string} id The same on every retry.
     * @param {object} message
     */
    async send(id, message) {
      const body = JSON.stringify(message);
      const sentAt = new Date();
      const headers = {
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(id, sentAt, body),
      };
      await http.send(url, { headers, body }).catch(outage('DISPATCH_UNAVAILABLE'));
    },

    /**
     * @param {string} body Exactly as it arrived.
     * @param {import('node:http').IncomingHttpHeaders} headers
     * @returns {unknown}
     */
    read(body, headers) {
      try {
        return webhook.verify(body, /** @type {Record<string, string>} */ (headers));
      } catch (error) {
        throw new Problem(error instanceof WebhookVerificationError ? 'BAD_SIGNATURE' : 'BAD_REQUEST');
      }
    },
  };
}
