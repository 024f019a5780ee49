/** @typedef {Record<string, [attribute: string, message: string]>} ValidationErrors */

/** @type {ValidationErrors} */
const REQUEST_KEY_ERRORS = {
  915230: ['api_request_key', 'API request key is too long.'],
  915231: ['api_request_key', 'API request key is not allowed for this merchant.'],
  915232: ['api_request_key', 'API request key can be reused only with the same request.'],
  915233: ['api_request_key', 'The request with this API request key is still being processed.'],
  915234: ['api_request_key', 'The request with this API request key failed.'],
};

/** The errors that only a request with an `apiRequestKey` can get. */
export const REQUEST_KEY_CODES = Object.keys(REQUEST_KEY_ERRORS);

/** @type {ValidationErrors} */
const VALIDATION_ERRORS = {
  ...REQUEST_KEY_ERRORS,
  81503: ['amount', 'Amount is an invalid format.'],
  81531: ['amount', 'Amount must be greater than zero.'],
  81571: ['base', 'The cardholder failed 3-D Secure authentication.'],
  91504: ['base', 'Transaction can only be voided if status is authorized or submitted_for_settlement.'],
  91506: ['base', 'Cannot refund transaction unless it is settled.'],
  91507: ['base', 'Cannot submit for settlement unless status is authorized.'],
  91512: ['base', 'Transaction has already been completely refunded.'],
  91513: ['merchant_account_id', 'Merchant account ID is invalid.'],
  91514: ['merchant_account_id', 'Merchant account is suspended.'],
  91517: ['base', 'Payment instrument type is not accepted by this merchant account.'],
  91518: ['payment_method_token', 'Payment method token is invalid.'],
  91521: ['amount', 'Refund amount is too large.'],
  91522: ['amount', 'Settlement amount is too large.'],
  91547: ['merchant_account_id', 'Merchant account does not support refunds.'],
  91564: ['payment_method_nonce', 'Cannot use a payment_method_nonce more than once.'],
  91565: ['payment_method_nonce', 'Unknown or expired payment_method_nonce.'],
  91567: ['payment_method_nonce', 'Payment instrument type is not accepted by this merchant account.'],
  91570: ['base', 'The transaction differs from the one that 3-D Secure verified.'],
  91577: ['merchant_account_id', 'Merchant account does not support payment instrument.'],
  91584: ['merchant_account_id', 'Merchant account is not the one that 3-D Secure verified.'],
  91609: ['id', 'Customer ID has already been taken.'],
  91719: ['token', 'Token has already been taken.'],
  91728: ['verification_merchant_account_id', 'Verification merchant account ID is invalid.'],
  91734: ['payment_method_nonce', 'Credit card type is not accepted by this merchant account.'],
  92807: ['merchant_account_id', 'Merchant account does not exist.'],
  93105: ['customer_id', 'Customer ID is invalid.'],
  93107: ['payment_method_nonce', 'Cannot use a payment_method_nonce more than once.'],
  93108: ['payment_method_nonce', 'Unknown or expired payment_method_nonce.'],
  95601: ['amount', 'A final authorization cannot be submitted for settlement for a different amount.'],
  915200: ['base', 'Failed to refund transaction: hard decline.'],
  915201: ['base', 'Failed to refund transaction: soft decline.'],
};

/** What the gateway answers with 422, and the SDK resolves with `success: false`. */
export class Refusal extends Error {
  /**
   * @param {string} message
   * @param {object} details
   */
  constructor(message, details) {
    super(message);
    this.response = { errors: { errors: [] }, message, ...details };
  }
}

export class NotFound extends Error {}

/**
 * @param {'transaction' | 'customer' | 'paymentMethod' | 'creditCard' | 'clientToken'} resource
 * @param {number} code
 */
export function invalid(resource, code) {
  const [attribute, message] = VALIDATION_ERRORS[code];
  return new Refusal(message, {
    errors: { errors: [], [resource]: { errors: [{ code: String(code), attribute, message }] } },
  });
}

/**
 * @param {string} code
 * @param {string} text
 * @param {'soft' | 'hard'} type
 */
const processorDeclined = (code, text, type) => ({
  status: 'processor_declined',
  processorResponseCode: code,
  processorResponseText: text,
  processorResponseType: `${type}_declined`,
});

/** @param {string} reason */
const rejected = (reason) => ({
  status: 'gateway_rejected',
  gatewayRejectionReason: reason,
  processorResponseText: `Gateway Rejected: ${reason}`,
});

/** The refusals that leave a transaction in the ledger. A validation error leaves none. */
export const FAILURES = {
  soft_declined: processorDeclined('2000', 'Do Not Honor', 'soft'),
  hard_declined: processorDeclined('2004', 'Expired Card', 'hard'),
  2099: processorDeclined('2099', 'Cardholder Authentication Required', 'soft'),
  failed: {
    status: 'failed',
    processorResponseCode: '3000',
    processorResponseText: 'Processor Network Unavailable - Try Again',
  },
  application_incomplete: rejected('application_incomplete'),
  duplicate: rejected('duplicate'),
  three_d_secure: rejected('three_d_secure'),
};

/** What a `decline` fault can be told to answer. */
export const DECLINE_CODES = [...Object.keys(FAILURES), ...Object.keys(VALIDATION_ERRORS)];

/**
 * @param {string} code One of DECLINE_CODES. A validation error is thrown.
 */
export function failureNamed(code) {
  if (code in VALIDATION_ERRORS) throw invalid('transaction', Number(code));
  return FAILURES[/** @type {keyof typeof FAILURES} */ (code)];
}
