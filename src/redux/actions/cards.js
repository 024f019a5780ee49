/** @import { PaymentMethod } from '../../shared/rules/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
import { cardsApi } from '../api/cardsApi.js';
import { refused } from './perform.js';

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
 * @param {string} nonce
 * @returns {Action<PaymentMethod>}
 */
export const addCard = (nonce) => ({
  name: 'addCard',
  send: ({ untilAnswered }) => untilAnswered(api.addCard, { nonce }),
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

/**
 * @param {{ id: string, replacementId?: string }} removal
 * @returns {Action<{ paymentMethods: PaymentMethod[] }>}
 */
export const removeCard = (removal) => ({
  name: 'removeCard',
  async send({ untilAnswered }) {
    const outcome = await untilAnswered(api.removeCard, removal);
    if (outcome.problem?.code !== 'NOT_FOUND') return outcome;
    // Either this card is gone, as the rider wished, or its replacement is.
    const list = await untilAnswered(api.cards, undefined);
    return list.result?.paymentMethods.some(({ id }) => id === removal.id) ? refused('CARD_GONE') : list;
  },
});
