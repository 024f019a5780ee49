import { CREDENTIALS } from '../credentials.js';
import { THREE_D_SECURE_PATH, TOKENIZE_PATH } from './clientApi.js';
import { CURRENCIES, DEFAULT_ACCOUNT } from './merchantAccounts.js';
import { invalid } from './refusals.js';

/**
 * @param {string} origin The sandbox's.
 * @param {string} [merchantAccountId]
 */
export function makeClientToken(origin, merchantAccountId = DEFAULT_ACCOUNT) {
  if (!CURRENCIES.has(merchantAccountId)) throw invalid('clientToken', 92807);
  return btoa(
    JSON.stringify({
      authorizationFingerprint: CREDENTIALS.authorizationFingerprint,
      merchantAccountId,
      tokenizeUrl: origin + TOKENIZE_PATH,
      threeDSecureUrl: origin + THREE_D_SECURE_PATH,
    }),
  );
}

/**
 * @param {string} clientToken
 * @returns {{ merchantAccountId: string }}
 */
export const readClientToken = (clientToken) => JSON.parse(atob(clientToken));
