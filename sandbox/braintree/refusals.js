/** @type {Record<string, [attribute: string, message: string]>} */
const VALIDATION_ERRORS = {
  81503: ['amount', 'Amount is an invalid format.'],
  81531: ['amount', 'Amount must be greater than zero.'],
  91504: ['base', 'Transaction can only be voided if status is authorized or submitted_for_settlement.'],
  91507: ['base', 'Cannot submit for settlement unless status is authorized.'],
  91513: ['merchant_account_id', 'Merchant account ID is invalid.'],
  91518: ['payment_method_token', 'Payment method token is invalid.'],
  91522: ['amount', 'Settlement amount is too large.'],
  91609: ['id', 'Customer ID has already been taken.'],
  91719: ['token', 'Token has already been taken.'],
  93105: ['customer_id', 'Customer ID is invalid.'],
  93107: ['payment_method_nonce', 'Cannot use a payment_method_nonce more than once.'],
  93108: ['payment_method_nonce', 'Unknown or expired payment_method_nonce.'],
  95601: ['amount', 'A final authorization cannot be submitted for settlement for a different amount.'],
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
 * @param {'transaction' | 'customer' | 'paymentMethod'} resource
 * @param {number} code
 */
export function invalid(resource, code) {
  const [attribute, message] = VALIDATION_ERRORS[code];
  return new Refusal(message, {
    errors: { errors: [], [resource]: { errors: [{ code: String(code), attribute, message }] } },
  });
}

export const DO_NOT_HONOR = {
  status: 'processor_declined',
  processorResponseCode: '2000',
  processorResponseText: 'Do Not Honor',
};
