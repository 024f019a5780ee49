// The API's two pages that run Braintree's scripts, and what they tell the app.
/** @import { Language } from '../../shared/rules/languages.js' */
/** @import { Verification } from '../../shared/rules/types.js' */
/** @import { PageMessage } from '../../shared/bank.js' */
import { API_ADDRESS } from '../../shared/device/apiAddress';

/**
 * @typedef {object} CardPageProps
 * @property {string} title
 * @property {string} address
 * @property {number} [refusals] With each, the form can be sent again, as it was typed.
 * @property {(message: PageMessage) => void} onMessage
 * @property {() => void} onFailure The page itself could not be loaded.
 * @property {(addresses: string[]) => void} [onLink] The page wants another app or a new window, at the first of these that
 *   opens. A browser sees to that itself.
 */

/** All that the app ever says to a page. */
export const REFUSED = 'refused';

/**
 * The secret travels in the fragment, which is never sent to a server or written to its logs.
 * @param {string} path
 * @param {Language} language
 * @param {string} secret
 */
const addressOf = (path, language, secret) =>
  `${API_ADDRESS}${path}?language=${language}#${encodeURIComponent(secret)}`;

/**
 * @param {Language} language
 * @param {string} clientToken
 */
export const cardFormAddress = (language, clientToken) => addressOf('/card-form', language, clientToken);

/**
 * @param {Language} language
 * @param {Verification} verification
 */
export const bankCheckAddress = (language, verification) =>
  addressOf('/card-form/verify', language, JSON.stringify(verification));

/** @param {string} address */
export const isOwn = (address) => `${address}/`.toLowerCase().startsWith(`${new URL(API_ADDRESS).origin}/`);

/**
 * What the API's own page has said, if anything. Braintree's and the bank's frames can post messages too.
 * @param {string} sender An address or an origin.
 * @param {string} text
 * @returns {PageMessage | null}
 */
export function messageIn(sender, text) {
  try {
    if (!isOwn(sender)) return null;
    const message = JSON.parse(text);
    const hasNonce = ['nonce', 'verified'].includes(message.type) && typeof message.nonce === 'string';
    return hasNonce || ['failed', 'cancelled', 'unavailable'].includes(message.type) ? message : null;
  } catch {
    return null;
  }
}
