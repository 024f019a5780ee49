// What the calls from a rider's browser have in common.
import { CREDENTIALS } from '../credentials.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

export const TOKENIZE_PATH = '/client_api/v1/payment_methods/credit_cards';
export const THREE_D_SECURE_PATH = '/client_api/v1/three_d_secure';

/**
 * The scripts post their JSON as plain text, which spares the browser a preflight request.
 * @template T
 * @param {(body: T) => [status: number, body: object]} act
 * @returns {(request: FastifyRequest, reply: FastifyReply) => object}
 */
export const fromPage = (act) => (request, reply) => {
  const body = JSON.parse(String(request.body));
  const [status, answer] =
    body.authorizationFingerprint === CREDENTIALS.authorizationFingerprint
      ? act(body)
      : [403, { message: 'Authorization fingerprint is invalid' }];
  reply.code(status).header('access-control-allow-origin', '*');
  return answer;
};
