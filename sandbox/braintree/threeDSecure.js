import { readFile } from 'node:fs/promises';
import { readClientToken } from './clientToken.js';
import { fromPage, THREE_D_SECURE_PATH } from './clientApi.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { Context } from '../types.js'
 * @import { openNonces } from './nonces.js'
 */

/**
 * @typedef {object} Lookup
 * @property {string} nonce
 * @property {string} amount
 * @property {'none' | 'sale' | 'vault'} [challenge] Whether the merchant asks for one, and what for.
 * @property {string} [merchantAccountId]
 * @property {Partial<Record<'email' | 'givenName' | 'surname', string | null>>} [cardholder]
 */

const BANK_PATH = '/bank';
const NO_SUCH_NONCE = { message: 'The nonce is unknown, spent or expired.' };
const NOT_ASCII = { message: "The cardholder's name and email must be printable ASCII." };

/** @param {Lookup} lookup */
const isAscii = ({ cardholder = {} }) => /^[ -~]*$/.test(Object.values(cardholder).join(''));

const CONTROL_SCHEMA = {
  type: 'object',
  required: ['nonce', 'amount'],
  properties: {
    nonce: { type: 'string' },
    amount: { type: 'string', pattern: '^\\d+(\\.\\d{1,2})?$' },
    challenge: { enum: ['none', 'sale', 'vault'] },
    outcome: { enum: ['approve', 'reject'] },
    clientToken: { type: 'string' },
    cardholder: { type: 'object' },
  },
};

/**
 * 3-D Secure: the calls of the stand-in browser script, the bank's page, and a control that does the work of both.
 * @param {FastifyInstance} app
 * @param {Context} context
 * @param {ReturnType<typeof openNonces>} nonces
 */
export function serveThreeDSecure(app, { faults }, nonces) {
  /** @type {object[]} */
  const lookups = [];

  /**
   * Spends the nonce, and gives one that has its result or awaits its challenge.
   * @param {Lookup} lookup
   */
  function lookUp({ nonce, amount, challenge = 'none', merchantAccountId, cardholder }) {
    const payment = nonces.find(nonce);
    if (!payment) return undefined;
    nonces.spend(nonce);
    lookups.push({ last4: payment.card.last4, amount, challenge, ...cardholder });
    const isChallenged = payment.card.isAlwaysChallenged || challenge !== 'none';
    const status =
      payment.card.lookupEndsIn ?? (isChallenged ? 'challenge_required' : 'authenticate_successful');
    const isForVault = challenge === 'vault';
    return nonces.issue({ ...payment, authentication: { status, amount, merchantAccountId, isForVault } });
  }

  /**
   * @param {string} nonce One that `lookUp` gave.
   * @param {boolean} isApproved
   */
  function conclude(nonce, isApproved) {
    const payment = nonces.find(nonce);
    if (!payment?.authentication) return undefined;
    nonces.spend(nonce);
    const status =
      payment.card.lookupEndsIn ?? (isApproved ? 'authenticate_successful' : 'authenticate_failed');
    return nonces.issue({ ...payment, authentication: { ...payment.authentication, status } });
  }

  app.post(
    `${THREE_D_SECURE_PATH}/lookup`,
    faults.guard(
      { service: 'braintree', operation: 'threeDSecure' },
      fromPage((/** @type {Lookup} */ lookup) => {
        if (!isAscii(lookup)) return [422, NOT_ASCII];
        const paymentMethod = lookUp(lookup);
        if (!paymentMethod) return [404, NO_SUCH_NONCE];
        const isChallenged = paymentMethod.threeDSecureInfo?.status === 'challenge_required';
        return [
          200,
          { paymentMethod, lookup: { acsUrl: isChallenged ? app.listeningOrigin + BANK_PATH : null } },
        ];
      }),
    ),
  );

  app.post(
    `${THREE_D_SECURE_PATH}/authenticate`,
    faults.guard(
      { service: 'braintree', operation: 'threeDSecure' },
      fromPage((/** @type {{ nonce: string, answer: string }} */ { nonce, answer }) => {
        const paymentMethod = conclude(nonce, answer === 'approve');
        return paymentMethod ? [200, { paymentMethod }] : [404, NO_SUCH_NONCE];
      }),
    ),
  );

  app.get(BANK_PATH, async (_request, reply) => {
    reply.type('text/html; charset=utf-8');
    return readFile(new URL('./browser/bank.html', import.meta.url));
  });

  app.get('/three-d-secure', () => lookups);

  app.post('/three-d-secure', { schema: { body: CONTROL_SCHEMA } }, async ({ body }, reply) => {
    const { outcome, clientToken, ...lookup } = /** @type {Lookup & Record<string, string>} */ (body);
    if (!isAscii(lookup)) return reply.code(422).send(NOT_ASCII);
    const found = lookUp({ ...lookup, ...(clientToken && readClientToken(clientToken)) });
    if (!found) return reply.code(404).send(NO_SUCH_NONCE);
    return { nonce: conclude(found.nonce, outcome !== 'reject')?.nonce };
  });
}
