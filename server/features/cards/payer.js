// People test stolen cards wherever they can be tried for free. A new account costs nothing, so the
// limits go by email and by network address.
/** @import { Context } from '../../context.js' */
import { networkOf } from '../../platform/limits.js';

/**
 * @typedef {ReturnType<typeof payerOf>} Payer The rider of one request.
 * @typedef {{ verifiedNonce?: string, deviceData?: string }} Proof What the card sheet gave the app.
 */

/**
 * @param {Context} context
 * @param {{ userId: string, email: string, ip: string }} request
 * @param {Proof} [proof]
 */
export function payerOf({ limits, settings }, { userId, email, ip }, { verifiedNonce, deviceData } = {}) {
  const network = networkOf(ip);
  const checkDeclines = () =>
    Promise.all([limits.check('declinesPerEmail', email), limits.check('declinesPerAddress', network)]);
  /** @type {Promise<unknown> | undefined} */
  let counted;
  return {
    userId,
    email,
    network,
    verifiedNonce,
    deviceData: settings.braintree.fraudTools ? deviceData : undefined,
    checkDeclines,
    /** A request counts once, however many rides it moves and however often it must wait its turn. */
    allowHold: () => Promise.all([(counted ??= limits.spend('holdsPerEmail', email)), checkDeclines()]),
    noteDecline: () =>
      Promise.all([limits.note('declinesPerEmail', email), limits.note('declinesPerAddress', network)]),
  };
}
