import { API_ADDRESS } from '../../shared/device/apiAddress';

/**
 * @typedef {object} CardFormProps
 * @property {string} clientToken
 * @property {(nonce: string) => void} onNonce
 * @property {() => void} onFailure The page itself could not be loaded.
 */

/**
 * The token travels in the fragment, which is never sent to a server or written to its logs.
 * @param {string} clientToken
 */
export const cardFormAddress = (clientToken) => `${API_ADDRESS}/card-form#${encodeURIComponent(clientToken)}`;

/**
 * The nonce in a message, if the API's own page sent one. Other scripts on it post messages too.
 * @param {string} sender An address or an origin.
 * @param {string} message
 * @returns {string | null}
 */
export function nonceIn(sender, message) {
  try {
    const { type, nonce } = JSON.parse(message);
    const trusted = new URL(sender).origin === new URL(API_ADDRESS).origin;
    return trusted && type === 'nonce' && typeof nonce === 'string' ? nonce : null;
  } catch {
    return null;
  }
}
