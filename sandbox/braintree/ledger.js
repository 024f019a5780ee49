import { randomUUID } from 'node:crypto';
import { fileUnder } from '../store.js';
import { authenticationFailure, checkCovers, hasPassed, threeDSecureInfo } from './authentication.js';
import { accepts, CURRENCIES, DEFAULT_ACCOUNT } from './merchantAccounts.js';
import { failureNamed, FAILURES, invalid, NotFound, Refusal } from './refusals.js';
import { describeCard } from './testCards.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { openNonces, Payment } from './nonces.js'
 * @import { openVault } from './vault.js'
 */

/**
 * @typedef {object} Transaction
 * @property {string} id
 * @property {string | null} orderId
 * @property {string} status As last set by a call; `statusOf` adds what time has done since.
 * @property {string} amount
 * @property {string} merchantAccountId
 * @property {string | null} transactionSource
 * @property {ReturnType<typeof describeCard>} creditCard
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {number | null} authorizationExpiresAt
 * @property {string} [processorResponseCode]
 * @property {string} [processorResponseText]
 * @property {string} [gatewayRejectionReason]
 * @property {number} [submittedForSettlementAt]
 * @property {string} [refundedTransactionId] Makes it a credit.
 * @property {string[]} [refundIds]
 * @property {ReturnType<typeof threeDSecureInfo>} [threeDSecureInfo]
 * @property {string} [deviceData]
 *
 * @typedef {object} SaleRequest
 * @property {string} amount
 * @property {string} [payment_method_token]
 * @property {string} [payment_method_nonce]
 * @property {string} [merchant_account_id]
 * @property {string} [order_id]
 * @property {string} [transaction_source]
 * @property {string} [device_data]
 * @property {string} [api_request_key]
 * @property {{ three_d_secure?: { required?: boolean } }} [options]
 */

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const DUPLICATE_WINDOW_MS = 30_000;
const UUID_LENGTH = 36;
const APPROVED = { status: 'authorized', processorResponseCode: '1000', processorResponseText: 'Approved' };

/**
 * Braintree's own sandbox fails by amount.
 * @param {string} amount
 */
function failureOfAmount(amount) {
  if (Number(amount) === 3000) return FAILURES.failed;
  if (Number(amount) === 2004) return FAILURES.hard_declined;
  return Number(amount) >= 2000 && Number(amount) < 3000 ? FAILURES.soft_declined : null;
}

/**
 * The amount as the gateway writes it.
 * @param {string} amount
 * @param {string} merchantAccountId
 */
function readAmount(amount, merchantAccountId) {
  const isYen = CURRENCIES.get(merchantAccountId) === 'JPY';
  if (!(isYen ? /^\d+$/ : /^\d+(\.\d{1,2})?$/).test(amount)) throw invalid('transaction', 81503);
  if (Number(amount) === 0) throw invalid('transaction', 81531);
  return Number(amount).toFixed(isYen ? 0 : 2);
}

/** @param {string} amount */
const cents = (amount) => Math.round(Number(amount) * 100);

/** @param {Pick<Transaction, 'creditCard' | 'transactionSource'>} sale */
function holdDays({ creditCard, transactionSource }) {
  if (creditCard.cardType !== 'Visa') return 7;
  return transactionSource === 'unscheduled' ? 3 : 8;
}

/** @param {Pick<Transaction, 'creditCard' | 'amount' | 'orderId'>} sale */
const duplicateKey = ({ creditCard, amount, orderId }) =>
  [creditCard.bin, creditCard.last4, amount, orderId].join();

/**
 * @param {Context} context
 * @param {ReturnType<typeof openVault>} vault
 * @param {ReturnType<typeof openNonces>} nonces
 */
export function openLedger({ store, now }, vault, nonces) {
  /** @type {Table<Transaction>} */
  const transactions = store.table('transactions');
  /** @type {Map<string, string[]>} */
  const idsByRide = new Map();
  /** @type {Map<string, number>} */
  const lastApprovedAt = new Map();

  /** @param {Transaction} transaction */
  function index(transaction) {
    fileUnder(idsByRide, (transaction.orderId ?? '').slice(0, UUID_LENGTH), transaction.id);
    if (transaction.authorizationExpiresAt)
      lastApprovedAt.set(duplicateKey(transaction), transaction.createdAt);
  }
  for (const transaction of transactions.values()) index(transaction);

  /** @param {Transaction} transaction */
  function statusOf({ status, authorizationExpiresAt, updatedAt, submittedForSettlementAt = updatedAt }) {
    if (status === 'authorized' && now() >= Number(authorizationExpiresAt)) return 'authorization_expired';
    if (status === 'submitted_for_settlement' && now() >= submittedForSettlementAt + HOUR_MS)
      return 'settled';
    return status;
  }

  /** @param {Transaction} transaction */
  const describe = (transaction) => ({
    ...transaction,
    type: transaction.refundedTransactionId ? 'credit' : 'sale',
    status: statusOf(transaction),
    currencyIsoCode: CURRENCIES.get(transaction.merchantAccountId),
    createdAt: new Date(transaction.createdAt),
    updatedAt: new Date(transaction.updatedAt),
    authorizationExpiresAt:
      transaction.authorizationExpiresAt && new Date(transaction.authorizationExpiresAt),
  });

  /** @param {string} id */
  function load(id) {
    const transaction = transactions.get(id);
    if (!transaction) throw new NotFound();
    return transaction;
  }

  /** @type {(transaction: Transaction, changes: Partial<Transaction>) => ReturnType<typeof describe>} */
  const update = (transaction, changes) =>
    describe(transactions.set(transaction.id, { ...transaction, ...changes, updatedAt: now() }));

  /** @param {string} id */
  const find = (id) => describe(load(id));

  /**
   * @param {Omit<Transaction, 'id' | 'createdAt' | 'updatedAt'>} fields
   */
  function create(fields) {
    // Like nearly all of Braintree's, it cannot be taken for a number.
    const id = `t${randomUUID().replaceAll('-', '').slice(0, 11)}`;
    const transaction = transactions.set(id, { ...fields, id, createdAt: now(), updatedAt: now() });
    index(transaction);
    if (fields.processorResponseCode === APPROVED.processorResponseCode) return describe(transaction);
    throw new Refusal(String(fields.processorResponseText), { transaction: describe(transaction) });
  }

  /**
   * The card that a sale names, by nonce or by token.
   * @param {SaleRequest} request
   * @param {string} merchantAccountId
   * @returns {Payment & { hasMandate?: boolean }}
   */
  function paymentOf({ payment_method_nonce: nonce, payment_method_token: token = '' }, merchantAccountId) {
    if (nonce === undefined) {
      const card = vault.findCard(token);
      if (!card) throw invalid('transaction', 91518);
      if (!accepts(merchantAccountId, card)) throw invalid('transaction', 91517);
      return { card, token, hasMandate: card.hasMandate };
    }
    const payment = nonces.find(nonce);
    if (!payment || (payment.token && !vault.findCard(payment.token)))
      throw invalid('transaction', nonces.isSpent(nonce) ? 91564 : 91565);
    if (!accepts(merchantAccountId, payment.card)) throw invalid('transaction', 91567);
    return payment;
  }

  return {
    find,
    all: () => Array.from(transactions.values(), describe),

    /** @param {string} id */
    orderIdOf: (id) => transactions.get(id)?.orderId,

    /** @param {string} prefix A ride's id, or a whole order id. */
    forRideOf: (prefix) => (idsByRide.get(prefix.slice(0, UUID_LENGTH)) ?? []).map(find),

    /**
     * @param {SaleRequest} request
     * @param {string} [decline] The code to refuse with.
     */
    sell(request, decline) {
      const { merchant_account_id: merchantAccountId = DEFAULT_ACCOUNT } = request;
      if (!CURRENCIES.has(merchantAccountId)) throw invalid('transaction', 91513);
      const amount = readAmount(request.amount, merchantAccountId);
      const { card, token, authentication, hasMandate } = paymentOf(request, merchantAccountId);
      checkCovers(authentication, { amount, merchantAccountId });

      const sale = {
        orderId: request.order_id ?? null,
        amount,
        merchantAccountId,
        transactionSource: request.transaction_source ?? null,
        creditCard: describeCard({ ...card, token }),
        threeDSecureInfo: threeDSecureInfo(authentication),
        deviceData: request.device_data,
      };
      const unauthenticated = authenticationFailure(card, authentication, {
        isRequired: request.options?.three_d_secure?.required,
        isUnderMandate: hasMandate && sale.transactionSource === 'unscheduled',
      });
      const sinceSameSaleMs = now() - (lastApprovedAt.get(duplicateKey(sale)) ?? -Infinity);
      // At Braintree, request keys and the duplicate check exclude each other.
      const isDuplicate = !request.api_request_key && sinceSameSaleMs < DUPLICATE_WINDOW_MS;
      const code = isDuplicate ? 'duplicate' : (decline ?? (card.fails && 'soft_declined'));
      const failure = code ? failureNamed(code) : (unauthenticated ?? failureOfAmount(amount));
      if (request.payment_method_nonce) nonces.spend(request.payment_method_nonce);
      if (token && !failure && hasPassed(authentication)) vault.grantMandate(token);
      return create({
        ...sale,
        ...(failure ?? APPROVED),
        authorizationExpiresAt: failure ? null : now() + holdDays(sale) * DAY_MS,
      });
    },

    /**
     * @param {string} id
     * @param {string | null | undefined} askedAmount
     * @param {string} [decline]
     */
    capture(id, askedAmount, decline) {
      const hold = load(id);
      if (decline || statusOf(hold) !== 'authorized') throw invalid('transaction', Number(decline) || 91507);
      const amount = readAmount(askedAmount ?? hold.amount, hold.merchantAccountId);
      if (Number(amount) > Number(hold.amount)) throw invalid('transaction', 91522);
      if (amount !== hold.amount && hold.creditCard.cardType === 'MasterCard')
        throw invalid('transaction', 95601);
      return update(hold, { status: 'submitted_for_settlement', amount, submittedForSettlementAt: now() });
    },

    /** @param {string} id */
    void(id) {
      const transaction = load(id);
      const status = statusOf(transaction);
      if (status !== 'authorized' && status !== 'submitted_for_settlement')
        throw invalid('transaction', 91504);
      return update(transaction, { status: 'voided' });
    },

    /**
     * @param {string} id
     * @param {{ amount?: string, order_id?: string }} request Without an amount, all that is left.
     * @param {string} [decline]
     */
    refund(id, request, decline) {
      const sale = load(id);
      if (sale.refundedTransactionId || statusOf(sale) !== 'settled') throw invalid('transaction', 91506);
      const { refundIds = [], merchantAccountId, creditCard } = sale;
      const given = refundIds.map(load).filter(({ status }) => status === 'submitted_for_settlement');
      const leftCents = given.reduce((left, credit) => left - cents(credit.amount), cents(sale.amount));
      if (leftCents === 0) throw invalid('transaction', 91512);
      const amount = readAmount(request.amount ?? String(leftCents / 100), merchantAccountId);
      if (cents(amount) > leftCents) throw invalid('transaction', 91521);

      const failure = decline ? failureNamed(decline) : Number(amount) === 2004 && FAILURES.hard_declined;
      const credit = create({
        orderId: request.order_id ?? sale.orderId,
        amount,
        merchantAccountId,
        creditCard,
        transactionSource: null,
        authorizationExpiresAt: null,
        refundedTransactionId: id,
        ...(failure || { ...APPROVED, status: 'submitted_for_settlement', submittedForSettlementAt: now() }),
      });
      transactions.set(id, { ...sale, refundIds: [...refundIds, credit.id] });
      return credit;
    },

    /**
     * The bank refuses a capture at settlement.
     * @param {string} id
     */
    bounce: (id) => update(load(id), { status: 'settlement_declined' }),
  };
}
