// People test stolen cards wherever they can be tried for free. A new account costs nothing, so the
// limits go by email and by network address.
/** @import { Context } from '../../context.js' */
import { networkOf } from '../../platform/limits.js';

/** @typedef {{ userId: string, email: string, network: string, isCounted?: boolean }} Payer One request's. */

/**
 * @param {{ userId: string, email: string, ip: string }} request
 * @returns {Payer}
 */
export const payerOf = ({ userId, email, ip }) => ({ userId, email, network: networkOf(ip) });

/**
 * @param {Context} context
 * @param {Payer} payer
 */
export const checkDeclines = ({ limits }, { email, network }) =>
  Promise.all([limits.check('declinesPerEmail', email), limits.check('declinesPerAddress', network)]);

/**
 * A request counts once, however many rides it moves and however often it must wait its turn.
 * @param {Context} context
 * @param {Payer} payer
 */
export function allowHold(context, payer) {
  const counting = !payer.isCounted && context.limits.spend('holdsPerEmail', payer.email);
  payer.isCounted = true;
  return Promise.all([counting, checkDeclines(context, payer)]);
}

/**
 * @param {Context} context
 * @param {Payer} payer
 */
export const noteDecline = ({ limits }, { email, network }) =>
  Promise.all([limits.note('declinesPerEmail', email), limits.note('declinesPerAddress', network)]);
