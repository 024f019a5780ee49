import { randomUUID } from 'node:crypto';
import { fileUnder } from '../store.js';
import { DO_NOT_HONOR, invalid, NotFound, Refusal } from './refusals.js';
import { describeCard } from './testCards.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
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
 *
 * @typedef {object} SaleRequest
 * @property {string} amount
 * @property {string} payment_method_token
 * @property {string} [merchant_account_id]
 * @property {string} [order_id]
 * @property {string} [transaction_source]
 */

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const DUPLICATE_WINDOW_MS = 30_000;
const UUID_LENGTH = 36;
const CURRENCIES = new Map([
  ['premium_usd', 'USD'],
  ['premium_gbp', 'GBP'],
  ['premium_jpy', 'JPY'],
]);
const APPROVED = { status: 'authorized', processorResponseCode: '1000', processorResponseText: 'Approved' };
const DUPLICATE = { status: 'gateway_rejected', gatewayRejectionReason: 'duplicate' };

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
 */
export function openLedger({ store, now }, vault) {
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
  function statusOf({ status, authorizationExpiresAt, updatedAt }) {
    if (status === 'authorized' && now() >= Number(authorizationExpiresAt)) return 'authorization_expired';
    if (status === 'submitted_for_settlement' && now() >= updatedAt + HOUR_MS) return 'settled';
    return status;
  }

  /** @param {Transaction} transaction */
  const describe = (transaction) => ({
    ...transaction,
    type: 'sale',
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

  return {
    find,
    all: () => Array.from(transactions.values(), describe),

    /** @param {string} prefix A ride's id, or a whole order id. */
    forRideOf: (prefix) => (idsByRide.get(prefix.slice(0, UUID_LENGTH)) ?? []).map(find),

    /**
     * @param {SaleRequest} request
     * @param {boolean} mustDecline
     */
    sell(request, mustDecline) {
      const { merchant_account_id: merchantAccountId = 'premium_usd' } = request;
      if (!CURRENCIES.has(merchantAccountId)) throw invalid('transaction', 91513);
      const amount = readAmount(request.amount, merchantAccountId);
      const card = vault.findCard(request.payment_method_token);
      if (!card) throw invalid('transaction', 91518);

      const at = now();
      const sale = {
        id: randomUUID().replaceAll('-', '').slice(0, 12),
        orderId: request.order_id ?? null,
        amount,
        merchantAccountId,
        transactionSource: request.transaction_source ?? null,
        creditCard: describeCard(card),
        createdAt: at,
        updatedAt: at,
      };
      const isDuplicate = at - (lastApprovedAt.get(duplicateKey(sale)) ?? -Infinity) < DUPLICATE_WINDOW_MS;
      const isDeclined = mustDecline || card.fails || (Number(amount) >= 2000 && Number(amount) < 3000);
      const outcome = isDuplicate ? DUPLICATE : isDeclined ? DO_NOT_HONOR : APPROVED;
      const authorizationExpiresAt = outcome === APPROVED ? at + holdDays(sale) * DAY_MS : null;

      const transaction = transactions.set(sale.id, { ...sale, ...outcome, authorizationExpiresAt });
      index(transaction);
      if (outcome === APPROVED) return describe(transaction);
      const message = isDuplicate ? 'Gateway Rejected: duplicate' : DO_NOT_HONOR.processorResponseText;
      throw new Refusal(message, { transaction: describe(transaction) });
    },

    /**
     * @param {string} id
     * @param {string | null | undefined} askedAmount
     * @param {boolean} mustRefuse
     */
    capture(id, askedAmount, mustRefuse) {
      const hold = load(id);
      if (mustRefuse || statusOf(hold) !== 'authorized') throw invalid('transaction', 91507);
      const amount = readAmount(askedAmount ?? hold.amount, hold.merchantAccountId);
      if (Number(amount) > Number(hold.amount)) throw invalid('transaction', 91522);
      if (amount !== hold.amount && hold.creditCard.cardType === 'MasterCard')
        throw invalid('transaction', 95601);
      return update(hold, { status: 'submitted_for_settlement', amount });
    },

    /** @param {string} id */
    void(id) {
      const transaction = load(id);
      const status = statusOf(transaction);
      if (status !== 'authorized' && status !== 'submitted_for_settlement')
        throw invalid('transaction', 91504);
      return update(transaction, { status: 'voided' });
    },
  };
}
