/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
import { object } from 'yup';
import { codeField, emailField } from '../../src/shared/rules/inputs.js';
import { parse } from '../http/input.js';
import { networkOf } from '../http/rateLimits.js';
import { redeemCode, sendCode } from './codes.js';
import { hashToken } from './sessions.js';

const codeRequest = object({ email: emailField });
const tokenRequest = object({ email: emailField, code: codeField });

/** @param {FastifyRequest} request */
export const bearerToken = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function authRoutes(api, context) {
  const { limits, sessions, db } = context;

  api.post('/auth/code', { config: { public: true } }, async (request, reply) => {
    const { email } = parse(codeRequest, request.body);
    await limits.spend('codesPerAddress', networkOf(request.ip));
    await limits.spend('codesPerEmail', email);
    await limits.spend('codesPerEmailDaily', email);
    await sendCode(context, email);
    reply.code(204);
  });

  api.post('/auth/token', { config: { public: true } }, async (request) => {
    const { email, code } = parse(tokenRequest, request.body);
    await limits.spend('guessesPerAddress', networkOf(request.ip));
    return redeemCode(context, email, code);
  });

  api.delete('/auth/token', async (request, reply) => {
    await sessions.revoke(db, 'tokenHash', hashToken(bearerToken(request)));
    reply.code(204);
  });
}
