import { CREDENTIALS } from '../credentials.js';
import { makeClientToken } from './clientToken.js';
import { openLedger } from './ledger.js';
import { describeNonce, openNonces } from './nonces.js';
import { NotFound, Refusal } from './refusals.js';
import { openRequestKeys } from './requestKeys.js';
import { matchingIds } from './search.js';
import { serveThreeDSecure } from './threeDSecure.js';
import { openVault } from './vault.js';
import { serveBraintreeWeb } from './web.js';
import { toTransactionsXml, toXml } from './xml.js';

/**
 * @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
 * @import { Operation } from '../faults.js'
 * @import { Context } from '../types.js'
 * @import { SaleRequest } from './ledger.js'
 * @import { Result } from './requestKeys.js'
 * @import { VaultRequest } from './vault.js'
 */

/**
 * Each call's body holds one of these.
 * @typedef {object} Body
 * @property {{ merchant_account_id?: string }} client_token
 * @property {{ id?: string }} customer
 * @property {VaultRequest} payment_method
 * @property {SaleRequest} transaction
 * @property {import('./search.js').Search} search
 *
 * @typedef {`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`} Route
 * @typedef {{ id: string, path: string, body: Body, decline?: string }} Call
 */

const AUTHORIZATION = `Basic ${btoa(`${CREDENTIALS.publicKey}:${CREDENTIALS.privateKey}`)}`;

/** @param {FastifyRequest} request */
const hasKey = ({ body }) => Boolean(Object(body).transaction?.api_request_key);

/**
 * The part of Braintree's gateway that the API uses, as its SDK speaks it: JSON in, XML out.
 * @param {FastifyInstance} app
 * @param {Context} context
 */
export function serveBraintree(app, context) {
  const nonces = openNonces(context);
  const vault = openVault(context, nonces);
  const ledger = openLedger(context, vault, nonces);
  const requestKeys = openRequestKeys(context, ledger);
  serveBraintreeWeb(app, nonces);
  serveThreeDSecure(app, context, nonces);

  /** @param {FastifyRequest} request */
  function orderOf({ params, body }) {
    const { transaction, search } = /** @type {Partial<Body>} */ (body ?? {});
    const order = search?.order_id;
    return ledger.orderIdOf(Object(params).id) ?? transaction?.order_id ?? order?.is ?? order?.starts_with;
  }

  /**
   * @param {Route} call
   * @param {Operation | null} operation Null exempts the call from faults.
   * @param {(call: Call) => string | void} act
   */
  function route(call, operation, act) {
    const [method, path] = call.split(' ');
    /** @type {(request: FastifyRequest, reply: FastifyReply, decline?: string) => string} */
    const handler = (request, reply, decline) => {
      const { merchantId, id } = /** @type {{ merchantId: string, id: string }} */ (request.params);
      reply.type('application/xml; charset=utf-8');
      if (request.headers.authorization !== AUTHORIZATION || merchantId !== CREDENTIALS.merchantId) {
        reply.code(401);
        return '';
      }
      try {
        return act({ id, path: request.url, body: /** @type {Body} */ (request.body), decline }) ?? '';
      } catch (error) {
        if (!(error instanceof Refusal || error instanceof NotFound)) throw error;
        reply.code(error instanceof Refusal ? 422 : 404);
        return error instanceof Refusal ? toXml('apiErrorResponse', error.response) : '';
      }
    };
    app.route({
      method,
      url: `/merchants/:merchantId${path}`,
      handler: operation
        ? context.faults.guard({ service: 'braintree', operation, orderOf, hasKey }, handler)
        : handler,
    });
  }

  /**
   * A call that makes or changes a transaction, and so may carry a request key.
   * @param {Route} call
   * @param {Operation} operation
   * @param {(call: Call) => Result} act
   */
  function keyedRoute(call, operation, act) {
    route(call, operation, (made) => {
      const request = { path: made.path, fields: made.body?.transaction ?? {} };
      const transaction = requestKeys.once(request, made.decline, () => act(made));
      return toXml('transaction', transaction);
    });
  }

  route('POST /client_token', 'clientToken', ({ body }) =>
    toXml('clientToken', {
      value: makeClientToken(app.listeningOrigin, body.client_token.merchant_account_id),
    }),
  );
  route('POST /customers', 'customer', ({ body }) => toXml('customer', vault.createCustomer(body.customer)));
  route('DELETE /customers/:id', 'delete', ({ id }) => vault.deleteCustomer(id));
  route('POST /payment_methods', 'vault', ({ body, decline }) =>
    toXml('creditCard', vault.addCard(body.payment_method, decline)),
  );
  route('POST /payment_methods/:id/nonces', 'nonce', ({ id }) =>
    toXml('paymentMethodNonce', vault.nonceFor(id)),
  );
  route('GET /payment_method_nonces/:id', 'nonce', ({ id }) => {
    const payment = nonces.find(id);
    if (!payment) throw new NotFound();
    return toXml('paymentMethodNonce', describeNonce(id, payment));
  });
  route('DELETE /payment_methods/any/:id', 'delete', ({ id }) => vault.deleteCard(id));
  keyedRoute('POST /transactions', 'sale', ({ body, decline }) => ledger.sell(body.transaction, decline));
  route('GET /transactions/:id', 'find', ({ id }) => toXml('transaction', ledger.find(id)));
  keyedRoute('PUT /transactions/:id/submit_for_settlement', 'capture', ({ id, body, decline }) =>
    ledger.capture(id, body.transaction.amount, decline),
  );
  keyedRoute('PUT /transactions/:id/void', 'void', ({ id }) => ledger.void(id));
  keyedRoute('POST /transactions/:id/refund', 'refund', ({ id, body, decline }) =>
    ledger.refund(id, body.transaction ?? {}, decline),
  );
  route('POST /transactions/advanced_search_ids', 'search', ({ body }) =>
    toXml('searchResults', { pageSize: 50, ids: matchingIds(ledger, body.search) }),
  );
  // The second half of a search, so that a fault's `times` counts whole searches.
  route('POST /transactions/advanced_search', null, ({ body }) =>
    toTransactionsXml((body.search.ids ?? []).map(ledger.find)),
  );

  // What happens to a sale behind the API's back: in Braintree's panel, or at the bank.
  app.post('/transactions/:id/refund', async ({ params, body }) =>
    ledger.refund(Object(params).id, Object(body)),
  );
  app.post('/transactions/:id/bounce', async ({ params }) => ledger.bounce(Object(params).id));
  app.get('/vault', async () => vault.list());
  app.get('/verifications', async (request) => {
    const { customer } = /** @type {{ customer?: string }} */ (request.query);
    return vault.verifications().filter(({ customerId }) => !customer || customerId === customer);
  });
  app.get('/transactions', async (request) => {
    const { ride } = /** @type {{ ride?: string }} */ (request.query);
    return (ride ? ledger.forRideOf(ride) : ledger.all()).map((sale) => ({
      id: sale.id,
      type: sale.type,
      orderId: sale.orderId,
      status: sale.status,
      amount: sale.amount,
      merchantAccountId: sale.merchantAccountId,
      authorizationExpiresAt: sale.authorizationExpiresAt,
      transactionSource: sale.transactionSource,
      last4: sale.creditCard.last4,
      threeDSecure: sale.threeDSecureInfo?.status ?? null,
      deviceData: sale.deviceData ?? null,
    }));
  });
}
