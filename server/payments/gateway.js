/** @import { Settings } from '../settings/read.js' */
import braintree from 'braintree';
import { outage, Problem } from '../problem.js';

/**
 * @typedef {ReturnType<typeof createGateway>} Gateway
 *
 * @typedef {object} GatewayTransaction
 * @property {string} id
 * @property {'held' | 'captured' | 'pending' | 'gone'} state
 * @property {string} amount A decimal string.
 * @property {string} currency
 * @property {string | undefined} expiresAt
 */

/** @type {Record<string, GatewayTransaction['state'] | undefined>} */
const STATES = {
  authorizing: 'pending',
  authorized: 'held',
  submitted_for_settlement: 'captured',
  settlement_pending: 'captured',
  settling: 'captured',
  settled: 'captured',
};
const DECLINES = ['processor_declined', 'gateway_rejected'];
const CUSTOMER_EXISTS = '91609';
const CARD_MISSING = '91518';

/**
 * @param {braintree.Transaction} transaction
 * @returns {GatewayTransaction}
 */
const summarize = (transaction) => ({
  id: transaction.id,
  state: STATES[transaction.status] ?? 'gone',
  amount: transaction.amount,
  currency: transaction.currencyIsoCode,
  expiresAt: transaction.authorizationExpiresAt,
});

/** @param {{ errors: braintree.ValidationErrorsCollection }} result */
const errorCodes = (result) => result.errors.deepErrors().map((error) => error.code);

const gatewayDown = outage('PAYMENTS_UNAVAILABLE');

/** @param {string[]} codes Braintree's reasons, for the log. */
const refusedForOurSake = (codes) =>
  new Problem('PAYMENTS_UNAVAILABLE', {}, Object.assign(new Error('Refused'), { code: codes.join() }));

/** @param {{ type?: string }} error */
function unlessGoneAlready(error) {
  if (error.type !== 'notFoundError') gatewayDown(error);
}

/** @param {Settings['braintree']} settings */
function environmentOf({ standInUrl, live }) {
  if (!standInUrl) return live ? braintree.Environment.Production : braintree.Environment.Sandbox;
  const { hostname, port } = new URL(standInUrl);
  // The SDK's published types leave this constructor out.
  return Reflect.construct(Object(braintree.Environment), [
    hostname,
    port,
    standInUrl,
    false,
    hostname,
    port,
  ]);
}

/**
 * Braintree in this product's terms. PAYMENTS_UNAVAILABLE always means that the outcome is unknown.
 * @param {Settings['braintree']} settings
 */
export function createGateway(settings) {
  const { merchantId, publicKey, privateKey, timeoutMs } = settings;
  const sdk = new braintree.BraintreeGateway({
    environment: environmentOf(settings),
    merchantId,
    publicKey,
    privateKey,
  });
  // The constructor ignores a timeout.
  Object.assign(sdk.config, { timeout: timeoutMs });

  /**
   * A refusal may only mean that an earlier try went through, so the transaction is read back.
   * @param {string} id
   * @param {Promise<braintree.ValidatedResponse<braintree.Transaction>>} call
   */
  async function stateAfter(id, call) {
    const result = await call.catch(gatewayDown);
    return summarize(result.success ? result.transaction : await sdk.transaction.find(id).catch(gatewayDown));
  }

  return {
    async clientToken() {
      const result = await sdk.clientToken.generate({}).catch(gatewayDown);
      if (!result.success) throw refusedForOurSake(errorCodes(result));
      return result.clientToken;
    },

    /** @param {{ customerId: string, token: string, nonce: string }} card */
    async vault({ customerId, token, nonce }) {
      const customer = await sdk.customer.create({ id: customerId }).catch(gatewayDown);
      if (!customer.success && !errorCodes(customer).includes(CUSTOMER_EXISTS)) {
        throw refusedForOurSake(errorCodes(customer));
      }
      const request = { customerId, token, paymentMethodNonce: nonce, options: { verifyCard: true } };
      const result = await sdk.paymentMethod.create(request).catch(gatewayDown);
      if (!result.success) return null;
      const card = /** @type {braintree.CreditCard} */ (result.paymentMethod);
      return {
        brand: card.cardType,
        last4: card.last4,
        expMonth: Number(card.expirationMonth),
        expYear: Number(card.expirationYear),
      };
    },

    /** @param {string} token */
    async unvault(token) {
      await sdk.paymentMethod.delete(token).catch(unlessGoneAlready);
    },

    /** @param {string} customerId */
    async deleteCustomer(customerId) {
      await sdk.customer.delete(customerId).catch(unlessGoneAlready);
    },

    /**
     * Never settles in the same call, so a request whose reply is lost can leave a hold but cannot take money.
     * @param {{ amount: string, paymentMethodToken: string, merchantAccountId: string, orderId: string }} sale
     * @param {boolean} riderPresent
     * @returns {Promise<GatewayTransaction | null>} Null if the card was declined.
     */
    async authorize(sale, riderPresent) {
      const result = await sdk.transaction
        .sale(riderPresent ? sale : { ...sale, transactionSource: 'unscheduled' })
        .catch(gatewayDown);
      if (result.success) return summarize(result.transaction);
      const codes = errorCodes(result);
      if (DECLINES.includes(result.transaction?.status) || codes.includes(CARD_MISSING)) return null;
      throw refusedForOurSake(codes);
    },

    /**
     * @param {string} id
     * @param {string} amount
     */
    capture: (id, amount) => stateAfter(id, sdk.transaction.submitForSettlement(id, amount)),

    /** @param {string} id */
    release: (id) => stateAfter(id, sdk.transaction.void(id)),

    /** @param {string} orderId */
    async findByOrder(orderId) {
      /** @type {GatewayTransaction[]} */
      const transactions = [];
      await new Promise((resolve, reject) => {
        sdk.transaction
          .search((search) => search.orderId().is(orderId))
          .on('data', (transaction) => transactions.push(summarize(transaction)))
          .on('error', reject)
          .on('end', resolve);
      }).catch(gatewayDown);
      return transactions;
    },
  };
}
