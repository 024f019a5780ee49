import { hash, randomUUID } from 'node:crypto';
import { authenticationFailure, hasPassed } from './authentication.js';
import { accepts, CURRENCIES, DEFAULT_ACCOUNT } from './merchantAccounts.js';
import { failureNamed, FAILURES, invalid, NotFound, Refusal } from './refusals.js';
import { describeCard } from './testCards.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { openNonces, Payment } from './nonces.js'
 * @import { Card } from './testCards.js'
 */

/**
 * @typedef {Card & { token: string, customerId: string, hasMandate?: boolean }} VaultedCard
 *   A mandate comes of passing 3-D Secure, and lets the merchant charge the card without its owner.
 *
 * @typedef {object} VaultRequest
 * @property {string} customer_id
 * @property {string} payment_method_nonce
 * @property {string} [token]
 * @property {string} [device_data]
 * @property {{ verify_card?: boolean, verification_merchant_account_id?: string }} [options]
 *
 * @typedef {object} Verification
 * @property {string} customerId
 * @property {string} last4
 * @property {string} status
 * @property {string} merchantAccountId
 * @property {string | null} threeDSecure
 * @property {string | null} deviceData
 */

/**
 * @param {Context} context
 * @param {ReturnType<typeof openNonces>} nonces
 */
export function openVault({ store }, nonces) {
  /** @type {Table<{ customerId: string, tokens: string[] }>} */
  const customers = store.table('customers');
  /** @type {Table<VaultedCard>} */
  const cards = store.table('cards');
  /** @type {Table<Verification>} */
  const verifications = store.table('verifications');

  /**
   * Asks the card's bank, and throws if it says no.
   * @param {VaultRequest} request
   * @param {Payment} payment
   * @param {string} [decline] The code to refuse with.
   */
  function verify(request, { card, authentication }, decline) {
    const merchantAccountId = request.options?.verification_merchant_account_id ?? DEFAULT_ACCOUNT;
    if (!CURRENCIES.has(merchantAccountId)) throw invalid('creditCard', 91728);
    if (!accepts(merchantAccountId, card)) throw invalid('creditCard', 91734);
    const failure = decline
      ? failureNamed(decline)
      : (authenticationFailure(card, authentication) ??
        (card.fails === 'verification' ? FAILURES.soft_declined : null));
    nonces.spend(request.payment_method_nonce);
    verifications.set(randomUUID(), {
      customerId: request.customer_id,
      last4: card.last4,
      status: failure?.status ?? 'verified',
      merchantAccountId,
      threeDSecure: authentication?.status ?? null,
      deviceData: request.device_data ?? null,
    });
    if (failure) throw new Refusal(failure.processorResponseText, { verification: failure });
  }

  return {
    list: () => [...customers.values()],
    verifications: () => [...verifications.values()],
    findCard: cards.get,

    /** @param {string} token */
    grantMandate(token) {
      const card = cards.get(token);
      if (card && !card.hasMandate) cards.set(token, { ...card, hasMandate: true });
    },

    /** @param {string} token */
    nonceFor(token) {
      const card = cards.get(token);
      if (!card) throw new NotFound();
      return nonces.issue({ card, token });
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

    /**
     * @param {VaultRequest} request
     * @param {string} [decline]
     */
    addCard(request, decline) {
      const { customer_id: customerId, payment_method_nonce: nonce, token = randomUUID(), options } = request;
      const customer = customers.get(customerId);
      if (!customer) throw invalid('paymentMethod', 93105);
      if (cards.get(token)) throw invalid('paymentMethod', 91719);
      const payment = nonces.find(nonce);
      if (!payment) throw invalid('paymentMethod', nonces.isSpent(nonce) ? 93107 : 93108);
      if (options?.verify_card) verify(request, payment, decline);
      else nonces.spend(nonce);
      // The bank hears of the authentication only through a verification.
      const hasMandate = options?.verify_card && hasPassed(payment.authentication);
      const card = { ...payment.card, token, customerId, hasMandate };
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
