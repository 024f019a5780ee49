// Runs 3-D Secure on a nonce. What it tells the app only steers the screen: the API asks Braintree for itself.
/** @import { BraintreeError, ThreeDSecureInfo } from './page.js' */
import { collectDeviceData, element, fromApp, globals, tellApp } from './page.js';

/**
 * @typedef {object} Verification
 * @property {string} clientToken
 * @property {string} nonce
 * @property {string} bin
 * @property {string} amount
 * @property {'none' | 'sale' | 'vault'} challenge
 * @property {{ email: string, givenName: string | null, surname: string | null }} [cardholder]
 */

/** If Cardinal's script fails to start, braintree-web never shows a challenge and never gives up. */
const PATIENCE_MS = 45_000;
const FULL_PAGE = '05';

/**
 * A card whose bank takes no part in 3-D Secure, or cannot be reached, has not failed it.
 * @param {ThreeDSecureInfo} info
 */
const hasFailed = ({ status, liabilityShifted, liabilityShiftPossible }) =>
  !liabilityShifted && (liabilityShiftPossible || /_(failed|rejected)$/.test(status));

/** @param {BraintreeError} error */
function outcomeOfError({ code, details }) {
  if (code === 'THREEDS_CARDINAL_SDK_CANCELED') return { type: 'cancelled' };
  return { type: details?.originalError?.details?.httpStatus === 422 ? 'failed' : 'unavailable' };
}

/** @param {HTMLElement | null} challenge The bank's frame, or null once it is done with. */
function showChallenge(challenge) {
  element('challenge').replaceChildren(challenge ?? '');
  element('challenge').hidden = !challenge;
  element('checking').hidden = Boolean(challenge);
}

/** @param {() => void} onChallenge */
async function verify(onChallenge) {
  /** @type {Verification} */
  const { clientToken, nonce, bin, amount, challenge, cardholder } = JSON.parse(fromApp());
  const { braintree } = globals;
  const client = await braintree.client.create({ authorization: clientToken });
  const deviceData = collectDeviceData(client);
  const threeDSecure = await braintree.threeDSecure.create({ client, version: '2-inline-iframe' });

  let isCancelled = false;
  threeDSecure.on('customer-canceled', () => (isCancelled = true));
  threeDSecure.on('lookup-complete', (_lookup, next) => next());
  threeDSecure.on('authentication-iframe-available', (frame, next) => {
    showChallenge(frame.element);
    onChallenge();
    next();
  });

  try {
    const result = await threeDSecure.verifyCard({
      nonce,
      bin,
      amount,
      email: cardholder?.email,
      billingAddress: {
        givenName: cardholder?.givenName ?? undefined,
        surname: cardholder?.surname ?? undefined,
      },
      challengeRequested: challenge === 'sale',
      cardAddChallengeRequested: challenge === 'vault',
      // The screen's size and the like, which let a bank ask less often.
      collectDeviceData: true,
      additionalInformation: { acsWindowSize: FULL_PAGE },
    });
    if (hasFailed(result.threeDSecureInfo) || isCancelled)
      return { type: isCancelled ? 'cancelled' : 'failed' };
    return { type: 'verified', nonce: result.nonce, deviceData: await deviceData() };
  } catch (error) {
    if (isCancelled) return { type: 'cancelled' };
    throw error;
  }
}

/** @type {Promise<Parameters<typeof tellApp>[0]>} */
const outcome = new Promise((resolve) => {
  const deadline = setTimeout(resolve, PATIENCE_MS, { type: 'unavailable' });
  // A rider may take as long over a challenge as the bank allows.
  verify(() => clearTimeout(deadline))
    .catch(outcomeOfError)
    .then(resolve);
});

outcome.then((message) => {
  showChallenge(null);
  tellApp(message);
});
