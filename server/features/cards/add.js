/** @import { Context } from '../../context.js' */
/** @import { VaultedCard } from '../../services/braintree/gateway.js' */
/** @import { Card } from './cards.js' */
/** @import { Payer } from './payer.js' */
import { hash, randomUUID } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { waitTurn } from '../../platform/leases.js';
import { Problem } from '../../platform/problem.js';
import { lockRider } from '../riders/riders.js';
import { askBankOfNewCard, cardProblem, marketForCard } from './authentication.js';
import { cardsOf, setDefaultCard } from './cards.js';

/**
 * One server at a time works on a rider's entry in the gateway's vault.
 * @template T
 * @param {Context} context
 * @param {string} userId
 * @param {() => Promise<T>} work
 */
export const inVault = ({ leases, settings }, userId, work) =>
  waitTurn(settings.braintree.timeoutMs + MINUTE / 4, () => leases.alone(`vault ${userId}`, work));

/**
 * A reissued card is a new one, so that the rides on the old one move to it as any others would.
 * Cards saved by 0.1.0 have no fingerprint.
 * @param {Card} own
 * @param {VaultedCard} added
 */
const isSameCard = (own, added) =>
  (own.fingerprint === null || own.fingerprint === added.fingerprint) &&
  /** @type {const} */ (['brand', 'last4', 'expMonth', 'expYear']).every(
    (field) => own[field] === added[field],
  );

/**
 * Has the card's bank verify it, on the merchant account that will charge it, and gives it a token in the vault.
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ nonce: string, market: import('../markets/load.js').Market }} wanted
 */
async function vaultCard(context, payer, { nonce, market }) {
  const { gateway, jobs, settings } = context;
  const authentication = await gateway.authenticationOf(nonce);
  if (authentication === 'untried' && market.threeDSecure)
    throw await askBankOfNewCard(context, payer.userId, market);
  if (authentication === 'failed' || authentication === 'unknown') {
    await payer.noteDecline();
    throw new Problem(authentication === 'failed' ? 'AUTHENTICATION_FAILED' : 'CARD_NOT_ACCEPTED');
  }

  // The token is ours to choose, so a card that is vaulted and never saved can still be removed.
  const token = randomUUID();
  const startAfter = `${2 * settings.braintree.timeoutMs + MINUTE} milliseconds`;
  await jobs.add([{ name: 'unvault', data: { token }, startAfter }]);
  const { userId: customerId, deviceData } = payer;
  const { merchantAccountId } = market;
  const vaulted = await gateway.vault({ customerId, token, nonce, merchantAccountId, deviceData });
  if (vaulted.card) return { token, card: vaulted.card, hasMandate: authentication === 'passed' };
  if (vaulted.refusal.reason === 'authenticate' && authentication === 'untried')
    throw await askBankOfNewCard(context, payer.userId, market);
  await payer.noteDecline();
  throw cardProblem(vaulted.refusal, 'CARD_NOT_ACCEPTED');
}

/**
 * Gives the card's id. A nonce sent again, or a card that the rider already has, gives that card's.
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ nonce: string, near?: import('../../../src/shared/rules/types.js').Point }} wanted
 */
export const addCard = (context, payer, { nonce, near }) =>
  inVault(context, payer.userId, async () => {
    const { db, jobs, limits } = context;
    const { userId } = payer;
    await lockRider(db, userId);
    const nonceHash = hash('sha256', nonce, 'base64url');
    const cards = await cardsOf(db, userId);
    const repeated = cards.find((card) => card.nonceHash === nonceHash);
    if (repeated) return repeated.id;
    if (cards.length >= LIMITS.cards) throw new Problem('TOO_MANY_CARDS');
    await payer.checkDeclines();
    await limits.spend('cardsPerEmail', payer.email);
    await limits.spend('cardsPerAddress', payer.network);
    const market = await marketForCard(context, userId, near);
    const { token, card: added, hasMandate } = await vaultCard(context, payer, { nonce, market });

    return jobs.commitWith(async (trx, queued) => {
      const rider = await lockRider(trx, userId);
      const same = (await cardsOf(trx, userId)).find((card) => isSameCard(card, added));
      if (same) {
        await trx
          .updateTable('cards')
          .set({ nonceHash, fingerprint: added.fingerprint })
          .where('id', '=', same.id)
          .execute();
        queued.push({ name: 'unvault', data: { token } });
        return same.id;
      }
      const id = newId();
      await trx
        .insertInto('cards')
        .values({ id, userId, processorToken: token, nonceHash, hasMandate, ...added })
        .execute();
      if (!rider.defaultPaymentMethodId) await setDefaultCard(trx, userId, id);
      return id;
    });
  });

/**
 * Removes a token from the gateway's vault, unless a card that may be charged has it.
 * @param {Context} context
 * @param {string} token
 */
export async function unvault({ db, gateway }, token) {
  const card = await db
    .selectFrom('cards')
    .select('id')
    .where('processorToken', '=', token)
    .where('replacementId', 'is', null)
    .executeTakeFirst();
  if (!card) await gateway.unvault(token);
}
