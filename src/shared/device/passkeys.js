/** @import { PasskeyCreateRequest, PasskeyGetRequest } from 'react-native-passkey' */
/** @import { PasskeyAnswer } from '../types.js' */
import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';

/** @type {Record<string, PasskeyAnswer['failure']>} */
const FAILURES = {
  UserCancelled: 'cancelled',
  NoCredentials: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  CredentialAlreadyExists: 'exists',
};

/**
 * @param {Promise<{ id: string }>} prompt
 * @returns {Promise<PasskeyAnswer>}
 */
const answerTo = (prompt) =>
  prompt.then(
    (credential) => ({ credential }),
    ({ error }) => ({ failure: FAILURES[error] ?? 'failed' }),
  );

/**
 * A phone checks the domain's association files over the internet, which the sandbox's cannot pass.
 * @param {string} domain
 */
export const passkeysWorkFor = (domain) => domain !== 'localhost' && Passkey.isSupported();

/** @param {object} options WebAuthn's, as JSON. */
export const createPasskey = (options) =>
  answerTo(Passkey.create(/** @type {PasskeyCreateRequest} */ (options)));

/** @param {object} options WebAuthn's, as JSON. */
export const presentPasskey = (options) => answerTo(Passkey.get(/** @type {PasskeyGetRequest} */ (options)));

/**
 * Asks the password manager to stop offering a passkey that opens nothing. Older ones cannot be asked.
 * @param {string} rpId
 * @param {string} credentialId
 */
export function disownPasskey(rpId, credentialId) {
  Passkey.signalUnknownCredential({ rpId, credentialId }).catch(() => {});
}

/** react-native-passkey has no `signalCurrentUserDetails`, the one way to rename a passkey without making it anew. */
export const canRenamePasskeys = () => false;

/** @type {(rpId: string, rider: import('../rules/types.js').User) => void} */
export const renamePasskeys = () => {};

export const deviceName = () => (Platform.OS === 'android' ? Platform.constants.Model : 'iPhone');
