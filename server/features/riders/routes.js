/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { codeField, emailField } from '../../../src/shared/rules/inputs.js';
import { nothing, shape, text } from '../../platform/http/schemas.js';
import { networkOf } from '../../platform/limits.js';
import { redeemCode, sendCode } from './codes.js';
import { userReply } from './riders.js';
import { bearerToken, endSessions, hashToken } from './sessions.js';

const ASK = { body: object({ email: emailField }), response: { 204: nothing } };
const REDEEM = {
  body: object({ email: emailField, code: codeField }),
  response: { 200: shape({ token: text, user: userReply }) },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function signInRoutes(api, context) {
  const { limits, db } = context;

  api.post(
    '/auth/code',
    { schema: ASK, config: { public: true } },
    async ({ body: { email }, ip }, reply) => {
      await limits.spend('codesPerAddress', networkOf(ip));
      await limits.spend('codesPerEmail', email);
      await limits.spend('codesPerEmailDaily', email);
      await sendCode(context, email);
      reply.code(204);
    },
  );

  api.post('/auth/token', { schema: REDEEM, config: { public: true } }, async ({ body, ip }) => {
    await limits.spend('guessesPerAddress', networkOf(ip));
    return redeemCode(context, body.email, body.code);
  });

  api.delete('/auth/token', { schema: { response: { 204: nothing } } }, async (request, reply) => {
    await endSessions(db, 'tokenHash', hashToken(bearerToken(request)));
    reply.code(204);
  });
}
