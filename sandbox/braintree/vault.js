import { hash, randomUUID } from 'node:crypto';
import { FAILURES, invalid, NotFound, Refusal } from './refusals.js';
import { describeCard, findTestCard } from './testCards.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { Card } from './testCards.js'
 */

/**
 * @typedef {Card & { token: string, customerId: string }} VaultedCard
 * @typedef {object} VaultRequest
 * @property {string} customer_id
 * @property {string} payment_method_nonce
 * @property {string} [token]
 * @property {{ verify_card?: boolean }} [options]
 */

/** @param {Context} context */
export function openVault({ store }) {
  /** @type {Table<{ customerId: string, tokens: string[] }>} */
  const customers = store.table('customers');
  /** @type {Table<VaultedCard>} */
  const cards = store.table('cards');
  /** @type {Table<{ card: Card | null }>} */
  const nonces = store.table('nonces');

  /** @param {string} nonce */
  function redeem(nonce) {
    const reusable = findTestCard('nonce', nonce);
    if (reusable) return reusable;
    const entry = nonces.get(nonce);
    if (!entry) throw invalid('paymentMethod', 93108);
    if (!entry.card) throw invalid('paymentMethod', 93107);
    nonces.set(nonce, { card: null });
    return entry.card;
  }

  return {
    list: () => [...customers.values()],
    findCard: cards.get,

    /** @param {Card} card */
    issueNonce(card) {
      const nonce = `tokencc_${randomUUID()}`;
      nonces.set(nonce, { card });
      return nonce;
    },

    /** @param {{ id?: string }} request */
    createCustomer({ id = randomUUID() }) {
      if (customers.get(id)) throw invalid('customer', 91609);
      customers.set(id, { customerId: id, tokens: [] });
      return { id, creditCards: [] };
    },

    /** @param {string} id */
    deleteCustomer(id) {
      const customer = customers.get(id);
      if (!customer) throw new NotFound();
      for (const token of customer.tokens) cards.delete(token);
      customers.delete(id);
    },

    /** @param {VaultRequest} request */
    addCard({ customer_id: customerId, payment_method_nonce: nonce, token = randomUUID(), options }) {
      const customer = customers.get(customerId);
      if (!customer) throw invalid('paymentMethod', 93105);
      if (cards.get(token)) throw invalid('paymentMethod', 91719);
      const card = { ...redeem(nonce), token, customerId };
      if (options?.verify_card && card.fails === 'verification') {
        throw new Refusal(FAILURES.soft_declined.processorResponseText, {
          verification: FAILURES.soft_declined,
        });
      }
      customers.set(customerId, { customerId, tokens: [...customer.tokens, token] });
      return {
        ...describeCard(cards.set(token, card)),
        customerId,
        uniqueNumberIdentifier: hash('md5', card.bin + card.last4),
      };
    },

    /** @param {string} token */
    deleteCard(token) {
      const customer = customers.get(cards.get(token)?.customerId ?? '');
      if (!customer) throw new NotFound();
      cards.delete(token);
      customers.set(customer.customerId, {
        ...customer,
        tokens: customer.tokens.filter((own) => own !== token),
      });
    },
  };
}
