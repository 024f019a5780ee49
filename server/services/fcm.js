/** @import { Settings } from '../platform/settings/read.js' */
/** @import { HttpClient } from './httpClient.js' */
import { JWT } from 'google-auth-library';
import { SECOND } from '../../src/shared/rules/limits.js';

/**
 * @typedef {ReturnType<typeof createFcm>} Fcm
 * @typedef {object} Push
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data
 * @property {string} slot A later push with the same one replaces it on the phone.
 * @property {number} lifeMs How long it is worth delivering to a phone that is off.
 *
 * @typedef {{ is: 'sent' } | { is: 'gone' | 'refused' | 'later', code: string, waitMs: number }} Handover
 *   With `gone` the token is dead, and with `refused` a repeat would fare no better.
 */

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** @type {Record<string, 'gone' | 'refused' | undefined>} */
const FINAL = {
  UNREGISTERED: 'gone',
  // These may be the operator's set-up rather than the token, which is therefore kept.
  INVALID_ARGUMENT: 'refused',
  SENDER_ID_MISMATCH: 'refused',
  THIRD_PARTY_AUTH_ERROR: 'refused',
};

/**
 * A proxy's error page has no code, and its 404 says nothing of the token.
 * @param {string} text
 * @returns {string | undefined}
 */
function errorCodeIn(text) {
  try {
    /** @type {{ error: { status: string, details?: Record<string, string>[] } }} */
    const { error } = JSON.parse(text);
    const detail = error.details?.find((each) => each['@type'].endsWith('google.firebase.fcm.v1.FcmError'));
    return detail?.errorCode ?? error.status;
  } catch {
    return undefined;
  }
}

/**
 * @param {{ code?: string | number, reply?: { headers: Record<string, string>, text: string } }} error
 * @returns {Handover}
 */
function handoverOf({ code: status, reply }) {
  const code = (reply && errorCodeIn(reply.text)) ?? String(status);
  return { is: FINAL[code] ?? 'later', code, waitMs: (Number(reply?.headers['retry-after']) || 0) * SECOND };
}

/**
 * Firebase Cloud Messaging's HTTP v1. The bearer token is signed here, so Google's OAuth is never called.
 * @param {Exclude<Settings['fcm'], false>} settings
 * @param {HttpClient} http
 */
export function createFcm({ url, projectId, clientEmail, privateKey }, http) {
  const address = new URL(`${url}/v1/projects/${encodeURIComponent(projectId)}/messages:send`);
  const credentials = new JWT({ email: clientEmail, key: privateKey, scopes: [SCOPE] });
  credentials.useJWTAccessWithScope = true;

  return {
    /**
     * @param {string} token
     * @param {Push} push
     * @returns {Promise<Handover>}
     */
    async send(token, { title, body, data, slot, lifeMs }) {
      const seconds = Math.ceil(lifeMs / SECOND);
      const expiry = String(Math.floor(Date.now() / SECOND) + seconds);
      const message = {
        token,
        notification: { title, body },
        data,
        android: { priority: 'high', ttl: `${seconds}s`, notification: { tag: slot } },
        apns: {
          headers: { 'apns-collapse-id': slot, 'apns-expiration': expiry },
          payload: { aps: { sound: 'default' } },
        },
      };
      const headers = Object.fromEntries(await credentials.getRequestHeaders());
      return http
        .send(address, { headers, body: JSON.stringify({ message }) })
        .then(() => ({ is: 'sent' }), handoverOf);
    },
  };
}
