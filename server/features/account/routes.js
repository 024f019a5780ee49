/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { LANGUAGES, PHONE_LOCALE } from '../../../src/shared/rules/languages.js';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { integer, oneOf, orNull, typed } from '../../../src/shared/rules/shapes/parts.js';
import { userShape } from '../../../src/shared/rules/shapes/riders.js';
import { matching, noBody, withDefault } from '../../platform/http/fields.js';
import { UUID } from '../../platform/ids.js';
import { found, Problem } from '../../platform/problem.js';
import { keepOnlyPasskeys } from '../passkeys/removal.js';
import { fullNameOf, lockRider, selectRider, userOf } from '../riders/riders.js';
import { lockSession, signOutElsewhere } from '../riders/sessions.js';
import { askToChangeEmail, confirmEmail } from './changeEmail.js';
import { requestDeletion } from './deletion.js';

const profileFields = {
  firstName: Type.Optional(orNull(typed(TEXT_RULES.firstName))),
  lastName: Type.Optional(orNull(typed(TEXT_RULES.lastName))),
  phoneE164: Type.Optional(typed(TEXT_RULES.phone)),
  billingDetails: Type.Optional(orNull(typed(TEXT_RULES.billing))),
};

/** @type {import('typebox').TUnsafe<Record<string, number>>} */
const feesByRide = Type.Unsafe({
  type: 'object',
  additionalProperties: integer,
  // Some languages write an empty map as an empty list.
  tidy: (/** @type {unknown} */ given) => (Array.isArray(given) ? { ...given } : given),
  check: (/** @type {object} */ fees) => (Object.values(fees).every(Number.isSafeInteger) ? null : 'INVALID'),
});

const keepPasskeys = Type.Optional(
  Type.Array(matching(UUID), {
    maxItems: LIMITS.passkeys,
    description: 'The ids of the passkeys to keep; any others are removed. Without it, all are kept.',
  }),
);

const READ = { operationId: 'getUser', response: { 200: userShape } };
const SAVE = {
  operationId: 'updateUser',
  body: Type.Object({
    ...profileFields,
    language: Type.Optional(orNull(oneOf(LANGUAGES))),
    phoneLocale: Type.Optional(matching(PHONE_LOCALE)),
  }),
  response: { 200: userShape },
};
const NEW_EMAIL = {
  operationId: 'askToChangeEmail',
  body: Type.Object({ email: typed(TEXT_RULES.email) }),
  response: { 204: noBody },
};
const CONFIRM_EMAIL = {
  operationId: 'confirmEmail',
  body: Type.Object({ code: typed(TEXT_RULES.code), keepPasskeys }),
  response: { 200: userShape },
};
const SIGN_OUT_ELSEWHERE = {
  operationId: 'signOutElsewhere',
  body: Type.Object({ keepPasskeys }),
  response: { 204: noBody },
};
const DELETE = {
  operationId: 'requestDeletion',
  body: Type.Object({ expectedFees: withDefault(feesByRide, {}) }),
  response: { 202: noBody },
};
/** Room for the id and fee of every ride that a rider can have, however it is spaced. */
const DELETION_BODY_LIMIT = 128 * LIMITS.upcomingRides;

/**
 * @param {Api} api
 * @param {Context} context
 */
export function accountRoutes(api, context) {
  api.get('/me', { schema: READ }, async ({ userId }) =>
    userOf(found(await selectRider(context.db, userId).executeTakeFirst())),
  );

  api.patch('/me', { schema: SAVE }, ({ userId, body: { language, ...rest } }) =>
    context.jobs.commitWith(async (trx, jobs) => {
      const rider = await lockRider(trx, userId);
      const wanted = { ...rest, ...(language !== undefined && { chosenLanguage: language }) };
      // Either name will do. A profile can be filled in piece by piece, but not lose its last.
      if (!fullNameOf({ ...rider, ...wanted }) && (rest.firstName === null || fullNameOf(rider)))
        throw new Problem('NAME_REQUIRED', { field: 'firstName' in rest ? 'firstName' : 'lastName' });
      const changed = Object.keys(wanted).filter(
        (field) => Reflect.get(rider, field) !== Reflect.get(wanted, field),
      );
      if (changed.length > 0) await trx.updateTable('users').set(wanted).where('id', '=', userId).execute();
      if (changed.some((field) => field in profileFields))
        jobs.push({ name: 'redispatch', data: { userId }, singletonKey: userId });
      return userOf({ ...rider, ...wanted });
    }),
  );

  api.post('/me/email', { schema: NEW_EMAIL }, async (request, reply) => {
    await askToChangeEmail(context, request, request.body.email);
    reply.code(204);
  });

  api.post('/me/email/confirm', { schema: CONFIRM_EMAIL }, (request) => confirmEmail(context, request));

  api.post('/me/sign-out-elsewhere', { schema: SIGN_OUT_ELSEWHERE }, async (request, reply) => {
    await context.db.transaction().execute(async (trx) => {
      const { session } = await lockSession(trx, request);
      await signOutElsewhere(trx, session);
      await keepOnlyPasskeys(trx, session, request.body.keepPasskeys);
    });
    reply.code(204);
  });

  api.post('/me/deletion', { schema: DELETE, bodyLimit: DELETION_BODY_LIMIT }, async (request, reply) => {
    await requestDeletion(
      context,
      async (trx) => (await lockSession(trx, request)).rider,
      request.body.expectedFees,
    );
    reply.code(202).send();
  });
}
