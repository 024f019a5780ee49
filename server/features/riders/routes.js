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
import { iso } from '../../platform/time.js';
import { redeemCode, sendCode } from './codes.js';
import { riderWithEmail, USER_COLUMNS } from './riders.js';
import { endSessions, openSession, tokenHashOf } from './sessions.js';

const ASK = {
  operationId: 'sendSignInCode',
  body: Type.Object({ email: typed(TEXT_RULES.email) }),
  response: { 204: noBody },
};
const REDEEM = {
  operationId: 'signInWithCode',
  body: Type.Object({ email: typed(TEXT_RULES.email), code: typed(TEXT_RULES.code) }),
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
    const { email } = request.body;
    const language = (await riderWithEmail(db, email))?.chosenLanguage ?? spokenBy(request).language;
    await sendCode(context, { email, purpose: 'signIn' }, request, language);
    reply.code(204);
  });

  api.post('/auth/token', { schema: REDEEM, config: { public: true } }, (request) => {
    const { email } = request.body;
    return redeemCode(context, { email, purpose: 'signIn' }, request, async (trx) => {
      const rider = await trx
        .insertInto('users')
        .values({ id: newId(), email, phoneLocale: spokenBy(request).phoneLocale, createdAt: iso(now()) })
        .onConflict((conflict) =>
          conflict
            .column('email')
            .where('deletionRequestedAt', 'is', null)
            .doUpdateSet({ phoneLocale: sql`coalesce("users"."phoneLocale", excluded."phoneLocale")` }),
        )
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
      return openSession(trx, rider, now());
    });
  });

  api.delete('/auth/token', { schema: SIGN_OUT }, async (request, reply) => {
    await endSessions(db, 'tokenHash', tokenHashOf(request)).execute();
    reply.code(204);
  });
}
