/** @import { AskBank } from '../../shared/bank.js' */
/** @import { PaymentMethod } from '../../shared/rules/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
import { cardsApi } from '../api/cardsApi.js';
import { refused } from './perform.js';
import { sendChanges } from './rides.js';
import { withBank } from './withBank.js';

/**
 * @typedef {{ id: string, replacementId?: string }} Removal
 * @typedef {{ paymentMethods: PaymentMethod[] }} Cards
 */

const api = cardsApi.endpoints;

/**
 * @param {Tools} tools
 * @param {Removal} removal
 * @returns {Promise<Outcome<Cards>>}
 */
async function remove({ untilAnswered }, removal) {
  const outcome = await untilAnswered(api.removeCard, removal);
  if (outcome.problem?.code !== 'NOT_FOUND') return outcome;
  // Either this card is gone, as the rider wished, or its replacement is.
  const list = await untilAnswered(api.cards, undefined);
  return list.result?.paymentMethods.some(({ id }) => id === removal.id) ? refused('CARD_GONE') : list;
}

/**
 * The API stops at a ride whose new hold needs the rider's bank. That ride is moved from here, and the
 * removal goes on. A refusal says how many rides have moved in all, and which are left.
 * @param {Removal} removal
 * @param {AskBank} askBank
 * @returns {Action<Cards>}
 */
export const removeCard = (removal, askBank) => ({
  name: 'removeCard',
  async send(tools) {
    const movedHere = new Set();
    for (let moved = 0; ; moved++) {
      const outcome = await remove(tools, removal);
      const { problem } = outcome;
      if (!problem) return outcome;
      moved += problem.moved ?? 0;
      const ride = problem.reservations?.find(({ id }) => id === problem.verification?.reservationId);
      if (!ride || movedHere.has(ride.id)) return { problem: { ...problem, moved } };

      const change = { paymentMethodId: removal.replacementId };
      const move = await withBank(askBank, (proof) => sendChanges(tools, ride, change, proof), { problem });
      if (move.problem) return { problem: { ...move.problem, moved, reservations: problem.reservations } };
      movedHere.add(ride.id);
    }
  },
});
