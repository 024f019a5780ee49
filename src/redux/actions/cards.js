/** @import { AskBank, TypedCard } from '../../shared/bank.js' */
/** @import { PaymentMethod, Point } from '../../shared/rules/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
import { cardsApi } from '../api/cardsApi.js';
import { refused } from './perform.js';
import { withBank } from './withBank.js';

const api = cardsApi.endpoints;

/**
 * Explains a call that named a card and found nothing, and takes that card off the phone.
 * @param {Tools} tools
 * @returns {Promise<Outcome<never>>}
 */
export async function cardIsGone({ once }) {
  await once(api.cards, undefined);
  return refused('CARD_GONE');
}

/**
 * The API answers a nonce that it has seen with the card that it made.
 * @param {TypedCard} card
 * @param {Point | undefined} near Where it will be used, which decides the merchant account that verifies it.
 * @param {AskBank} askBank
 * @returns {Action<PaymentMethod>}
 */
export const addCard = ({ nonce, spareNonce = nonce, bin, deviceData }, near, askBank) => ({
  name: 'addCard',
  send: ({ untilAnswered }) =>
    withBank(
      (verification) => askBank({ ...verification, nonce: spareNonce, bin: bin ?? null }),
      (proof) =>
        untilAnswered(api.addCard, {
          nonce: proof.verifiedNonce ?? nonce,
          near,
          deviceData: proof.deviceData ?? deviceData,
        }),
    ),
});

/**
 * @param {string} id
 * @returns {Action<unknown>}
 */
export const makeDefaultCard = (id) => ({
  name: 'makeDefaultCard',
  async send(tools) {
    const outcome = await tools.untilAnswered(api.makeDefaultCard, id);
    return outcome.problem?.code === 'NOT_FOUND' ? cardIsGone(tools) : outcome;
  },
});
