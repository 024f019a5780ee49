/** @import { Settings } from '../../platform/settings/read.js' */
/** @import { Outcome, Refusal, Transaction } from './replies.js' */
import braintree from 'braintree';
import { promisify } from 'node:util';
import { DAY, SECOND } from '../../../src/shared/rules/limits.js';
import { coded, Problem } from '../../platform/problem.js';
import { createProbe } from './probe.js';
import { errorCodes, outcomeOfError, refusalOf, summarize } from './replies.js';

/**
 * @typedef {ReturnType<typeof createGateway>} Gateway
 * @typedef {{ amount: string, orderId: string }} Refund
 * @typedef {{ brand: string, last4: string, expMonth: number, expYear: number, fingerprint: string | null }} VaultedCard
 */

const NO_SUCH_ACCOUNT = '91728';
const CUSTOMER_EXISTS = '91609';
const TAKES_NO_KEYS = '915231';
const KEY_IN_USE = '915233';
/** A search silently stops at a limit, which is at least this. */
const FULL_SEARCH = 20_000;
const BOUNCES_WITHIN = 60 * DAY;

/** @param {string} code */
const unavailable = (code) => new Problem('PAYMENTS_UNAVAILABLE', {}, coded(code));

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
 * Braintree in this product's terms. A call that moves money never rejects: it gives its outcome.
 * The others reject with PAYMENTS_UNAVAILABLE.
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
  const probe = createProbe(clientToken);

  /**
   * @param {{ type?: string }} error
   * @returns {never}
   */
  function gatewayDown({ type = 'error' }) {
    probe.doubt();
    throw unavailable(type);
  }

  /** @param {{ type?: string }} error */
  const unlessMissing = (error) => (error.type === 'notFoundError' ? null : gatewayDown(error));

  /** @param {string} [merchantAccountId] The one that 3-D Secure is to run on. */
  async function clientToken(merchantAccountId) {
    const result = await sdk.clientToken
      .generate(merchantAccountId ? { merchantAccountId } : {})
      .catch(gatewayDown);
    if (!result.success) throw unavailable(errorCodes(result).join());
    return result.clientToken;
  }

  /**
   * @param {Promise<braintree.ValidatedResponse<braintree.Transaction>>} call
   * @returns {Promise<Outcome>}
   */
  const outcomeOf = (call) =>
    call
      .then(
        /** @returns {Outcome} */ (result) =>
          result.success
            ? { is: 'done', transaction: summarize(result.transaction) }
            : { is: 'refused', ...refusalOf(result) },
      )
      .catch((error) => {
        probe.doubt();
        return outcomeOfError(error);
      });

  /** @type {(id: string, refund: Refund & { apiRequestKey?: string }) => Promise<Outcome>} The SDK's published types allow only the amount. */
  const sendRefund = (id, refund) => outcomeOf(sdk.transaction.refund(id, /** @type {never} */ (refund)));

  /**
   * Null if the account takes no request keys.
   * @param {string} id
   * @param {Refund} refund
   * @returns {Promise<Outcome | null>}
   */
  async function refundOnce(id, refund) {
    const outcome = await sendRefund(id, { ...refund, apiRequestKey: refund.orderId });
    if (outcome.is !== 'refused') return outcome;
    if (outcome.code === KEY_IN_USE) return { is: 'unknown', code: outcome.code };
    return outcome.code === TAKES_NO_KEYS ? null : outcome;
  }

  /**
   * Gives how many transactions match, before any is fetched.
   * @param {braintree.TransactionSearchFn} criteria
   */
  async function search(criteria) {
    // The SDK's published types leave out this form, which is the one that tells the count.
    const results = await promisify(Object(sdk.transaction).search)
      .call(sdk.transaction, criteria)
      .catch(gatewayDown);
    if (!results.success) throw unavailable(errorCodes(results).join());
    /** @returns {AsyncGenerator<Transaction>} */
    async function* transactions() {
      results.ready();
      try {
        for await (const transaction of results.stream) yield summarize(transaction);
      } catch (error) {
        gatewayDown(Object(error));
      }
    }
    return { count: Number(results.length()), transactions };
  }

  /** @param {braintree.TransactionSearchFn} criteria */
  async function all(criteria) {
    const found = [];
    for await (const transaction of (await search(criteria)).transactions()) found.push(transaction);
    return found;
  }

  /**
   * @param {'createdAt' | 'submittedForSettlementAt' | 'voidedAt'} moment
   * @param {number} from
   * @param {number} to
   * @returns {AsyncGenerator<Transaction>}
   */
  async function* between(moment, from, to) {
    const { count, transactions } = await search((query) =>
      query[moment]().between(new Date(from), new Date(to)),
    );
    if (count < FULL_SEARCH || to - from < SECOND) return yield* transactions();
    const middle = Math.round((from + to) / 2);
    yield* between(moment, from, middle);
    yield* between(moment, middle, to);
  }

  return {
    clientToken,
    checkAvailable: probe.check,

    /**
     * A nonce for a vaulted card, which the rider's bank can be asked to verify. Null if the card has gone.
     * @param {string} token
     */
    async nonceFor(token) {
      const result = await sdk.paymentMethodNonce.create(token).catch(unlessMissing);
      if (!result) return null;
      if (!result.success) throw unavailable(errorCodes(result).join());
      const { nonce, details } = result.paymentMethodNonce;
      return { nonce, bin: details?.bin ?? null };
    },

    /**
     * What 3-D Secure made of a new card's nonce. It is skipped when the bank takes no part in it or cannot be reached:
     * the card may be used, but nobody was authenticated.
     * @param {string} nonce
     * @returns {Promise<'unknown' | 'untried' | 'skipped' | 'passed' | 'failed'>}
     */
    async authenticationOf(nonce) {
      const known = await sdk.paymentMethodNonce.find(nonce).catch(unlessMissing);
      if (!known) return 'unknown';
      if (!known.threeDSecureInfo) return 'untried';
      const { liabilityShifted, liabilityShiftPossible } = known.threeDSecureInfo;
      if (liabilityShifted) return 'passed';
      return liabilityShiftPossible ? 'failed' : 'skipped';
    },

    /**
     * @param {{ customerId: string, token: string, nonce: string, merchantAccountId: string, deviceData?: string }} card
     * @returns {Promise<{ card: VaultedCard } | { card: null, refusal: Refusal }>}
     */
    async vault({ customerId, token, nonce, merchantAccountId, deviceData }) {
      const customer = await sdk.customer.create({ id: customerId }).catch(gatewayDown);
      if (!customer.success && !errorCodes(customer).includes(CUSTOMER_EXISTS))
        throw unavailable(errorCodes(customer).join());
      const options = { verifyCard: true, verificationMerchantAccountId: merchantAccountId };
      const request = {
        customerId,
        token,
        paymentMethodNonce: nonce,
        options,
        ...(deviceData && { deviceData }),
      };
      const result = await sdk.paymentMethod.create(request).catch(gatewayDown);
      if (!result.success) {
        const refusal = refusalOf(result);
        // Any other validation error here is about the nonce or the card behind it.
        const isOurs = 'verification' in result || errorCodes(result).includes(NO_SUCH_ACCOUNT);
        if (refusal.reason === 'operator' && isOurs) throw unavailable(refusal.code);
        return { card: null, refusal };
      }
      const card = /** @type {braintree.CreditCard} */ (result.paymentMethod);
      return {
        card: {
          brand: card.cardType,
          last4: card.last4,
          expMonth: Number(card.expirationMonth),
          expYear: Number(card.expirationYear),
          fingerprint: card.uniqueNumberIdentifier ?? null,
        },
      };
    },

    /** @param {string} token */
    unvault: (token) => sdk.paymentMethod.delete(token).catch(unlessMissing),

    /** @param {string} customerId */
    deleteCustomer: (customerId) => sdk.customer.delete(customerId).catch(unlessMissing),

    /**
     * Never settles in the same call, so a request whose reply is lost can leave a hold but cannot take money.
     * @param {{ amount: string, paymentMethodToken: string, merchantAccountId: string, orderId: string }} sale
     * @param {{ verifiedNonce?: string, deviceData?: string } | null} customer Null when they are not there.
     */
    hold: ({ paymentMethodToken, ...sale }, customer) =>
      // The SDK's `sale` is this call after a check of the keys' spelling, which costs a twelfth of a booking.
      outcomeOf(
        Object(sdk.transaction).create({
          ...sale,
          type: 'sale',
          ...(customer?.verifiedNonce
            ? { paymentMethodNonce: customer.verifiedNonce, options: { threeDSecure: { required: true } } }
            : { paymentMethodToken }),
          ...(customer?.deviceData && { deviceData: customer.deviceData }),
          ...(!customer && { transactionSource: 'unscheduled' }),
        }),
      ),

    /**
     * @param {string} id
     * @param {string} amount
     */
    capture: (id, amount) => outcomeOf(sdk.transaction.submitForSettlement(id, amount)),

    /** @param {string} id */
    void: (id) => outcomeOf(sdk.transaction.void(id)),

    /** @type {(id: string, refund: Refund) => Promise<Outcome>} */
    refund: async (id, refund) => (await refundOnce(id, refund)) ?? sendRefund(id, refund),

    /**
     * Sends a refund that got no answer again, under the same key. Null if the account takes no keys.
     * @type {typeof refundOnce}
     */
    async repeatRefund(id, refund) {
      const outcome = await refundOnce(id, refund);
      // Being turned away says nothing of the first request, which may yet land.
      return outcome?.is === 'refused' && outcome.reason === 'outage'
        ? { is: 'unknown', code: outcome.code }
        : outcome;
    },

    /** @param {string} id */
    find: (id) => sdk.transaction.find(id).then(summarize, unlessMissing),

    /** @param {string} prefix */
    findByOrder: (prefix) => all((query) => query.orderId().startsWith(prefix)),

    /**
     * Every transaction that was made, captured, voided or bounced in the period, some more than once.
     * @param {number} from
     * @param {number} to
     */
    async *changesBetween(from, to) {
      yield* between('createdAt', from, to);
      yield* between('submittedForSettlementAt', from, to);
      yield* between('voidedAt', from, to);
      // No search tells when a capture bounced.
      yield* await all((query) => {
        query.status().is('settlement_declined');
        query.createdAt().min(new Date(from - BOUNCES_WITHIN));
      });
    },
  };
}
