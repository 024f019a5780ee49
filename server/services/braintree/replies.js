// What Braintree's replies mean.
/** @import braintree from 'braintree' */

/**
 * @typedef {object} Transaction
 * @property {string} id
 * @property {'sale' | 'credit'} type
 * @property {'pending' | 'held' | 'captured' | 'voided' | 'bounced' | 'gone'} state A bounced capture was declined at settlement.
 * @property {string} amount A decimal string.
 * @property {string} currency
 * @property {string} orderId
 * @property {string} merchantAccountId
 * @property {{ brand: string, last4: string }} card
 * @property {string | undefined} cardToken
 * @property {boolean} isAuthenticated The bank vouched for the cardholder, which trying 3-D Secure does not ensure.
 * @property {string | null} refundedId The sale that a credit refunds.
 * @property {string[]} refundIds
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {string | undefined} expiresAt
 * @property {Refusal | null} refusal
 *
 * @typedef {object} Refusal
 * @property {'soft' | 'hard' | 'unsupported' | 'authenticate' | 'unverified' | 'operator' | 'unsettled' | 'outage'} reason
 *   The first five are the card's fault, and only a soft decline may be tried again. With `authenticate` the bank asks
 *   for 3-D Secure, and with `unverified` it was not passed. `operator` is the merchant's account or its processor.
 * @property {string} code Braintree's own, for the log.
 *
 * @typedef {{ is: 'done', transaction: Transaction } | ({ is: 'refused' } & Refusal) | { is: 'unknown', code: string }} Outcome
 */

/** @type {Record<string, Transaction['state'] | undefined>} */
const STATES = {
  authorizing: 'pending',
  authorized: 'held',
  submitted_for_settlement: 'captured',
  settlement_pending: 'captured',
  settlement_confirmed: 'captured',
  settling: 'captured',
  settled: 'captured',
  settlement_declined: 'bounced',
  voided: 'voided',
};

/** @type {Record<string, Refusal['reason'] | undefined>} Any other validation error is the operator's to mend. */
const VALIDATION_ERRORS = {
  81571: 'unverified',
  81703: 'unsupported',
  91506: 'unsettled',
  91507: 'soft',
  91512: 'hard',
  91517: 'unsupported',
  91518: 'hard',
  91521: 'hard',
  91522: 'soft',
  91547: 'hard',
  91564: 'unverified',
  91565: 'unverified',
  91567: 'unsupported',
  91570: 'unverified',
  91577: 'unsupported',
  91584: 'unverified',
  91734: 'unsupported',
  95601: 'soft',
  915200: 'hard',
  915201: 'soft',
};

const BANK_ASKS = '2099';
const REJECTIONS_NOT_OF_THE_CARD = ['application_incomplete', 'duplicate'];

/** Replies that Braintree gives before it has looked at a request. */
const TURNED_AWAY = [
  'authenticationError',
  'authorizationError',
  'serviceUnavailableError',
  'tooManyRequestsError',
  'upgradeRequired',
];
const NEVER_CONNECTED = /ECONNREFUSED|ENOTFOUND|EAI_AGAIN/;

/**
 * @param {{ status: string, processorResponseCode?: string, processorResponseType?: string, gatewayRejectionReason?: string }} attempt A transaction or a card's verification.
 * @returns {Refusal | null}
 */
function refusalIn({ status, processorResponseCode, processorResponseType, gatewayRejectionReason = '' }) {
  const code = `${status} ${gatewayRejectionReason || processorResponseCode}`;
  if (status === 'failed') return { reason: 'operator', code };
  if (status === 'processor_declined' && processorResponseCode === BANK_ASKS)
    return { reason: 'authenticate', code };
  if (status === 'processor_declined')
    return { reason: processorResponseType === 'hard_declined' ? 'hard' : 'soft', code };
  if (status !== 'gateway_rejected') return null;
  if (gatewayRejectionReason === 'three_d_secure') return { reason: 'unverified', code };
  return { reason: REJECTIONS_NOT_OF_THE_CARD.includes(gatewayRejectionReason) ? 'operator' : 'soft', code };
}

/**
 * @param {braintree.Transaction} transaction
 * @returns {Transaction}
 */
export const summarize = (transaction) => ({
  id: transaction.id,
  type: transaction.type === 'credit' ? 'credit' : 'sale',
  state: STATES[transaction.status] ?? 'gone',
  amount: transaction.amount,
  currency: transaction.currencyIsoCode,
  orderId: transaction.orderId ?? '',
  merchantAccountId: transaction.merchantAccountId ?? '',
  card: { brand: transaction.creditCard?.cardType ?? '', last4: transaction.creditCard?.last4 ?? '' },
  cardToken: transaction.creditCard?.token,
  isAuthenticated: transaction.threeDSecureInfo?.liabilityShifted === true,
  refundedId: transaction.refundedTransactionId ?? null,
  refundIds: transaction.refundIds ?? [],
  createdAt: transaction.createdAt,
  updatedAt: transaction.updatedAt,
  expiresAt: transaction.authorizationExpiresAt,
  refusal: refusalIn(transaction),
});

/** @param {{ errors: braintree.ValidationErrorsCollection }} result */
export const errorCodes = (result) => result.errors.deepErrors().map((error) => error.code);

/**
 * @param {{ errors: braintree.ValidationErrorsCollection, transaction?: braintree.Transaction, verification?: { status: string } }} result One without `success`.
 * @returns {Refusal}
 */
export function refusalOf(result) {
  const attempt = result.transaction ?? result.verification;
  const codes = errorCodes(result);
  const reason = codes.map((code) => VALIDATION_ERRORS[code]).find(Boolean) ?? 'operator';
  return (attempt && refusalIn(attempt)) ?? { reason, code: codes.join() };
}

/**
 * @param {Error & { type?: string }} error What the SDK rejected with.
 * @returns {Exclude<Outcome, { is: 'done' }>}
 */
export function outcomeOfError({ type = 'error', message }) {
  if (type === 'notFoundError') return { is: 'refused', reason: 'hard', code: type };
  if (TURNED_AWAY.includes(type) || NEVER_CONNECTED.test(message))
    return { is: 'refused', reason: 'outage', code: type };
  return { is: 'unknown', code: type };
}
