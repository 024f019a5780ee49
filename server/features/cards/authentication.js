// 3-D Secure. The API refuses with what the card sheet needs, and the app repeats its request with what
// the bank gave it, so the server keeps nothing while the rider is with the bank.
/** @import { Point, Verification } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Refusal } from '../../services/braintree/replies.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Card } from './cards.js' */
import { sql } from 'kysely';
import { marketAt } from '../../../src/shared/rules/markets.js';
import { toDecimal } from '../../../src/shared/rules/money.js';
import { coded, Problem } from '../../platform/problem.js';
import { cardholderOf } from './cardholder.js';

/** @param {Verification} verification */
const required = (verification) => new Problem('AUTHENTICATION_REQUIRED', { verification });

/**
 * The market that is likeliest to charge a new card: the one that it is wanted in, or else the rider's latest.
 * @param {Context} context
 * @param {string} userId
 * @param {Point} [near]
 */
export async function marketForCard({ db, markets }, userId, near) {
  const wanted = near && marketAt(markets, near);
  if (wanted) return wanted;
  const latest = await db
    .selectFrom('rides')
    .select(sql`"record" -> 'market' ->> 'id'`.as('id'))
    .where('userId', '=', userId)
    .orderBy('open', 'desc')
    .orderBy('pickupAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return markets.find(({ id }) => id === latest?.id) ?? markets[0];
}

/**
 * @param {Context} context
 * @param {string} userId
 * @param {Market} market
 */
export const askBankOfNewCard = async ({ db, gateway }, userId, { merchantAccountId, currency }) =>
  required({
    clientToken: await gateway.clientToken(merchantAccountId),
    nonce: null,
    bin: null,
    amount: toDecimal(0, currency),
    challenge: 'vault',
    reservationId: null,
    cardholder: await cardholderOf(db, userId),
  });

/**
 * A card's first authentication is a challenge, which is what lets later holds be made without the rider.
 * @param {Context} context
 * @param {{ card: Card, merchantAccountId: string, amount: string, reservationId: string | null }} hold
 * @param {boolean} hasBankAsked
 */
export async function askBankOfHold({ db, gateway }, { card, merchantAccountId, ...hold }, hasBankAsked) {
  const [clientToken, vaulted, cardholder] = await Promise.all([
    gateway.clientToken(merchantAccountId),
    gateway.nonceFor(card.processorToken),
    cardholderOf(db, card.userId),
  ]);
  if (!vaulted) return new Problem('CARD_DECLINED', {}, coded('NOT_IN_VAULT'));
  return required({
    clientToken,
    ...vaulted,
    ...hold,
    cardholder,
    challenge: hasBankAsked || !card.hasMandate ? 'sale' : 'none',
  });
}

/**
 * @param {Refusal} refusal One that is the card's fault.
 * @param {'CARD_DECLINED' | 'CARD_NOT_ACCEPTED'} otherwise
 */
export function cardProblem({ reason, code }, otherwise) {
  if (reason === 'unsupported') return new Problem('CARD_NOT_SUPPORTED', {}, coded(code));
  const isBanks = reason === 'unverified' || reason === 'authenticate';
  return new Problem(isBanks ? 'AUTHENTICATION_FAILED' : otherwise, {}, coded(code));
}
