/** @import { PublicKeyCredentialCreationOptionsJSON, PublicKeyCredentialRequestOptionsJSON } from '@simplewebauthn/browser' */
/** @import { PasskeyAnswer } from '../types.js' */
import {
  browserSupportsWebAuthn,
  bufferToBase64URLString,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { fullNameOf } from '../rules/names.js';

/**
 * A browser does not tell having no passkey from declining to use one.
 * @type {Record<string, PasskeyAnswer['failure']>}
 */
const FAILURES = { NotAllowedError: 'cancelled', AbortError: 'cancelled', InvalidStateError: 'exists' };

/**
 * @param {Promise<{ id: string }>} prompt
 * @returns {Promise<PasskeyAnswer>}
 */
const answerTo = (prompt) =>
  prompt.then(
    (credential) => ({ credential }),
    ({ name }) => ({ failure: FAILURES[name] ?? 'failed' }),
  );

/** @param {string} domain */
export const passkeysWorkFor = (domain) =>
  browserSupportsWebAuthn() && `.${location.hostname}`.endsWith(`.${domain}`);

/** @param {object} options WebAuthn's, as JSON. */
export const createPasskey = (options) =>
  answerTo(
    startRegistration({ optionsJSON: /** @type {PublicKeyCredentialCreationOptionsJSON} */ (options) }),
  );

/** @param {object} options WebAuthn's, as JSON. */
export const presentPasskey = (options) =>
  answerTo(
    startAuthentication({ optionsJSON: /** @type {PublicKeyCredentialRequestOptionsJSON} */ (options) }),
  );

/**
 * Asks the password manager to stop offering a passkey that opens nothing. Older ones cannot be asked.
 * @param {string} rpId
 * @param {string} credentialId
 */
export function disownPasskey(rpId, credentialId) {
  PublicKeyCredential.signalUnknownCredential?.({ rpId, credentialId }).catch(() => {});
}

export const canRenamePasskeys = () => Boolean(globalThis.PublicKeyCredential?.signalCurrentUserDetails);

/**
 * Asks this browser's password manager to list the rider's passkeys under their present address and name.
 * @param {string} rpId
 * @param {import('../rules/types.js').User} rider
 */
export function renamePasskeys(rpId, rider) {
  if (!canRenamePasskeys()) return;
  PublicKeyCredential.signalCurrentUserDetails({
    rpId,
    userId: bufferToBase64URLString(new TextEncoder().encode(rider.id).buffer),
    name: rider.email,
    displayName: fullNameOf(rider),
  }).catch(() => {});
}

// Android's browsers also say Linux, and iPhones' also say Mac.
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export const deviceName = () => SYSTEMS.find((system) => navigator.userAgent.includes(system));
