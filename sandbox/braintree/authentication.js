// What a 3-D Secure result is worth to the gateway and to the card's bank.
import { FAILURES, invalid } from './refusals.js';

/** @import { Card } from './testCards.js' */

/**
 * @typedef {object} Authentication
 * @property {keyof typeof STATUSES} status
 * @property {string} [amount] Braintree's fake nonces have none, and suit any.
 * @property {string} [merchantAccountId] That of the client token.
 * @property {boolean} [isForVault] Made with `cardAddChallengeRequested`, and so no good for a sale.
 */

const SHIFTED = { enrolled: 'Y', liabilityShifted: true, liabilityShiftPossible: true };
const NOT_PASSED = { enrolled: 'Y', liabilityShifted: false, liabilityShiftPossible: true };
const NOT_POSSIBLE = { liabilityShifted: false, liabilityShiftPossible: false };

const STATUSES = {
  authenticate_successful: SHIFTED,
  authenticate_attempt_successful: SHIFTED,
  challenge_required: NOT_PASSED,
  authenticate_failed: NOT_PASSED,
  lookup_not_enrolled: { ...NOT_POSSIBLE, enrolled: 'N' },
  authentication_unavailable: { ...NOT_POSSIBLE, enrolled: 'U' },
  lookup_error: { ...NOT_POSSIBLE, enrolled: null },
};

/** @param {Authentication | undefined} authentication */
export const threeDSecureInfo = (authentication) =>
  authentication
    ? { status: authentication.status, ...STATUSES[authentication.status], threeDSecureVersion: '2.2.0' }
    : null;

/** @param {Authentication | undefined} authentication */
export const hasPassed = (authentication) => Boolean(threeDSecureInfo(authentication)?.liabilityShifted);

/**
 * Throws unless the sale is the one that was verified.
 * @param {Authentication | undefined} authentication
 * @param {{ amount: string, merchantAccountId: string }} sale
 */
export function checkCovers(authentication, sale) {
  const {
    amount = sale.amount,
    merchantAccountId = sale.merchantAccountId,
    isForVault,
  } = authentication ?? {};
  if (merchantAccountId !== sale.merchantAccountId) throw invalid('transaction', 91584);
  if (isForVault || Number(amount) !== Number(sale.amount)) throw invalid('transaction', 91570);
}

/**
 * How a sale or a verification fails for want of 3-D Secure, if it does.
 * @param {Card} card
 * @param {Authentication | undefined} authentication
 * @param {object} [attempt]
 * @param {boolean} [attempt.isRequired] By default, whenever the nonce has been through 3-D Secure.
 * @param {boolean} [attempt.isUnderMandate] The rider is absent, and has authenticated this card before.
 */
export function authenticationFailure(
  card,
  authentication,
  { isRequired = Boolean(authentication), isUnderMandate = false } = {},
) {
  if (hasPassed(authentication)) return null;
  // A card whose bank takes no part in 3-D Secure goes through, at the merchant's risk.
  const couldHavePassed = threeDSecureInfo(authentication)?.liabilityShiftPossible ?? true;
  if (isRequired && couldHavePassed) return FAILURES.three_d_secure;
  return card.isAlwaysChallenged && !isUnderMandate ? FAILURES[2099] : null;
}
