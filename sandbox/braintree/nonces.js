import { randomUUID } from 'node:crypto';
import { threeDSecureInfo } from './authentication.js';
import { findTestCard } from './testCards.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { Authentication } from './authentication.js'
 * @import { Card } from './testCards.js'
 */

/**
 * What a nonce stands for.
 * @typedef {object} Payment
 * @property {Card} card
 * @property {string} [token] Set when the nonce was made from a vaulted card.
 * @property {Authentication} [authentication]
 */

const LIFETIME_MS = 3 * 3_600_000;

/** @type {Map<string, Authentication['status']>} */
const FAKE_RESULTS = new Map([
  ['fake-three-d-secure-visa-full-authentication-nonce', 'authenticate_successful'],
  ['fake-three-d-secure-two-visa-successful-frictionless-authentication-nonce', 'authenticate_successful'],
  ['fake-three-d-secure-two-visa-successful-step-up-authentication-nonce', 'authenticate_successful'],
  ['fake-three-d-secure-visa-attempts-non-participating-nonce', 'authenticate_attempt_successful'],
  ['fake-three-d-secure-visa-failed-authentication-nonce', 'authenticate_failed'],
  ['fake-three-d-secure-visa-not-enrolled-nonce', 'lookup_not_enrolled'],
  ['fake-three-d-secure-visa-unavailable-nonce', 'authentication_unavailable'],
  ['fake-three-d-secure-visa-authentication-unavailable-nonce', 'authentication_unavailable'],
  ['fake-three-d-secure-two-visa-error-on-lookup-nonce', 'lookup_error'],
]);

/**
 * The fake nonces, which work any number of times.
 * @param {string} nonce
 * @returns {Payment | undefined}
 */
function findFake(nonce) {
  const status = FAKE_RESULTS.get(nonce);
  const card = findTestCard('nonce', status ? 'fake-valid-nonce' : nonce);
  return card && { card, authentication: status && { status } };
}

/**
 * What the gateway's replies say about a nonce.
 * @param {string} nonce
 * @param {Payment} payment
 */
export const describeNonce = (nonce, { card, authentication }) => ({
  type: 'CreditCard',
  nonce,
  details: { bin: card.bin, cardType: card.cardType, lastFour: card.last4, lastTwo: card.last4.slice(2) },
  threeDSecureInfo: threeDSecureInfo(authentication),
});

/** @param {Context} context */
export function openNonces({ store, now }) {
  /** @type {Table<(Payment & { issuedAt: number }) | { card: null }>} A spent one has no card. */
  const nonces = store.table('nonces');

  return {
    /** @param {Payment} payment */
    issue(payment) {
      const nonce = `tokencc_${randomUUID()}`;
      nonces.set(nonce, { ...payment, issuedAt: now() });
      return describeNonce(nonce, payment);
    },

    /**
     * Finds no nonce that is spent or has expired.
     * @param {string} nonce
     * @returns {Payment | undefined}
     */
    find(nonce) {
      const entry = nonces.get(nonce);
      return entry?.card && now() < entry.issuedAt + LIFETIME_MS ? entry : findFake(nonce);
    },

    /** @param {string} nonce */
    isSpent: (nonce) => nonces.get(nonce)?.card === null,

    /** @param {string} nonce */
    spend(nonce) {
      if (nonces.get(nonce)) nonces.set(nonce, { card: null });
    },
  };
}
