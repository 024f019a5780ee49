import { readFile } from 'node:fs/promises';
import { fromPage, TOKENIZE_PATH } from './clientApi.js';
import { findTestCard } from './testCards.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { openNonces } from './nonces.js'
 */

/** @typedef {{ number: string, expirationMonth: string, expirationYear: string }} TypedCard */

const SCRIPTS = ['client', 'hosted-fields', 'three-d-secure', 'data-collector'];

/**
 * Serves the stand-ins for braintree-web's scripts, and the call that turns a typed card into a nonce.
 * @param {FastifyInstance} app
 * @param {ReturnType<typeof openNonces>} nonces
 */
export function serveBraintreeWeb(app, nonces) {
  for (const name of SCRIPTS) {
    app.get(`/web/js/${name}.min.js`, async (_request, reply) => {
      reply.type('text/javascript; charset=utf-8');
      return readFile(new URL(`./browser/${name}.js`, import.meta.url));
    });
  }

  app.post(
    TOKENIZE_PATH,
    fromPage((/** @type {TypedCard} */ { number, expirationMonth, expirationYear }) => {
      const card = findTestCard('number', number);
      if (!card) return [422, { message: 'Credit card number is not an accepted test number' }];
      return [200, nonces.issue({ card: { ...card, expirationMonth, expirationYear } })];
    }),
  );
}
