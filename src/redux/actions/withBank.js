/** @import { AskBank } from '../../shared/bank.js' */
/** @import { Outcome } from './perform.js' */
import { refused } from './perform.js';

/** @typedef {{ verifiedNonce?: string, deviceData?: string }} Proof */

/** A bank that has let a card pass unchallenged may still refuse it, and ask for a challenge. */
const MOST_CHECKS = 2;

const REFUSALS = /** @type {const} */ ({
  failed: 'AUTHENTICATION_FAILED',
  cancelled: 'AUTHENTICATION_CANCELLED',
  unavailable: 'AUTHENTICATION_UNAVAILABLE',
});

/**
 * Sends a request that holds or verifies a card. If the bank wants to hear from the rider, nothing has
 * changed yet, so the request goes again with the bank's answer.
 * @template Result
 * @param {AskBank} askBank
 * @param {(proof: Proof) => Promise<Outcome<Result>>} send
 * @param {Outcome<Result>} [first] Where another request has met the bank's demand already.
 * @returns {Promise<Outcome<Result>>}
 */
export async function withBank(askBank, send, first) {
  let outcome = first ?? (await send({}));
  for (let checks = 0; outcome.problem?.verification; checks++) {
    if (checks === MOST_CHECKS) return refused(REFUSALS.failed);
    const answer = await askBank(outcome.problem.verification);
    if (answer.type !== 'verified') return refused(REFUSALS[answer.type]);
    outcome = await send({ verifiedNonce: answer.nonce, deviceData: answer.deviceData });
  }
  return outcome;
}
