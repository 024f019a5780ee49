import { readFile } from 'node:fs/promises';
import { CREDENTIALS } from '../credentials.js';
import { findTestCard } from './testCards.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { openVault } from './vault.js'
 */

const TOKENIZE_PATH = '/client_api/v1/payment_methods/credit_cards';

/**
 * Serves the stand-in browser scripts and the call they make. Returns a maker of client tokens.
 * @param {FastifyInstance} app
 * @param {ReturnType<typeof openVault>} vault
 */
export function serveHostedFields(app, vault) {
  for (const name of ['client', 'hosted-fields']) {
    app.get(`/web/js/${name}.min.js`, async (_request, reply) => {
      reply.type('text/javascript; charset=utf-8');
      return readFile(new URL(`./browser/${name}.js`, import.meta.url));
    });
  }

  // The script posts plain text, which spares the browser a preflight request.
  app.post(TOKENIZE_PATH, async (request, reply) => {
    const { authorizationFingerprint, number, expirationMonth, expirationYear } = JSON.parse(
      String(request.body),
    );
    reply.header('access-control-allow-origin', '*');
    if (authorizationFingerprint !== CREDENTIALS.authorizationFingerprint) {
      return reply.code(403).send({ message: 'Authorization fingerprint is invalid' });
    }
    const card = findTestCard('number', number);
    if (!card) return reply.code(422).send({ message: 'Credit card number is not an accepted test number' });
    return { nonce: vault.issueNonce({ ...card, expirationMonth, expirationYear }) };
  });

  const { authorizationFingerprint } = CREDENTIALS;
  return () =>
    btoa(JSON.stringify({ authorizationFingerprint, tokenizeUrl: app.listeningOrigin + TOKENIZE_PATH }));
}
