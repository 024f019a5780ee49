/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { sql } from 'kysely';
import Type from 'typebox';
import { v7 as newId } from 'uuid';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { typed } from '../../../src/shared/rules/shapes/parts.js';
import { sessionShape } from '../../../src/shared/rules/shapes/riders.js';
import { noBody } from '../../platform/http/fields.js';
import { spokenBy } from '../../platform/http/language.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { issueCode, redeemCode, sendCode } from './codes.js';
import { deviceKeyInput } from './fields.js';
import { riderWithEmail, USER_COLUMNS } from './riders.js';
import { endSessions, openSession, tokenHashOf } from './sessions.js';
import { fixedCodeFor } from './storeReview.js';

const ASK = {
  operationId: 'sendSignInCode',
  body: Type.Object({ email: typed(TEXT_RULES.email), deviceKey: deviceKeyInput }),
  response: { 204: noBody },
};
const REDEEM = {
  operationId: 'signInWithCode',
  body: Type.Object({
    email: typed(TEXT_RULES.email),
    code: typed(TEXT_RULES.code),
    deviceKey: deviceKeyInput,
  }),
  response: { 200: sessionShape },
};
const SIGN_OUT = { operationId: 'signOut', response: { 204: noBody } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function signInRoutes(api, context) {
  const { db, now } = context;

  api.post('/auth/code', { schema: ASK, config: { public: true } }, async (request, reply) => {
    const { email, deviceKey } = request.body;
    const claim = /** @type {const} */ ({ email, purpose: 'signIn' });
    const caller = { ip: request.ip, deviceKey };
    const rider = await riderWithEmail(db, email);
    const code = fixedCodeFor(context, email, rider);
    if (code) await issueCode(context, claim, caller, { code, isFixed: true });
    else await sendCode(context, claim, caller, rider?.chosenLanguage ?? spokenBy(request).language);
    reply.code(204);
  });

  api.post('/auth/token', { schema: REDEEM, config: { public: true } }, (request) => {
    const { ip, body } = request;
    const { email, deviceKey } = body;
    const { phoneLocale } = spokenBy(request);
    return redeemCode(
      context,
      { email, purpose: 'signIn' },
      { ip, deviceKey, body },
      async (trx, _jobs, isFixed) => {
        const rider = await trx
          .insertInto('users')
          .values({ id: newId(), email, phoneLocale, isForReview: isFixed, createdAt: iso(now()) })
          .onConflict((conflict) =>
            conflict
              .column('email')
              .where('deletionRequestedAt', 'is', null)
              .doUpdateSet({ phoneLocale: sql`coalesce("users"."phoneLocale", excluded."phoneLocale")` }),
          )
          .returning(USER_COLUMNS)
          .executeTakeFirstOrThrow();
        // A rider has taken the address since the code was asked for.
        if (isFixed && !rider.isForReview) throw new Problem('CODE_EXPIRED', { field: 'code' });
        return openSession(trx, rider, { deviceKey }, now());
      },
    );
  });

  api.delete('/auth/token', { schema: SIGN_OUT }, async (request, reply) => {
    await endSessions(db, 'tokenHash', tokenHashOf(request)).execute();
    reply.code(204);
  });
}
