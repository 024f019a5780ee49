/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { mixed, object } from 'yup';
import { billingField, codeField, emailField, profileFields } from '../../../src/shared/rules/inputs.js';
import { LANGUAGES, PHONE_LOCALE } from '../../../src/shared/rules/languages.js';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { textField } from '../../platform/http/input.js';
import { integer, nothing } from '../../platform/http/schemas.js';
import { found } from '../../platform/problem.js';
import { lockRider, selectRider, userOf, userReply } from '../riders/riders.js';
import { askToChangeEmail, confirmEmail } from './changeEmail.js';
import { requestDeletion } from './deletion.js';

/**
 * @param {unknown} value
 * @returns {value is Record<string, number>}
 */
const isFeeList = (value) => value instanceof Object && Object.values(value).every(Number.isSafeInteger);

const SAVE = {
  body: object({
    ...profileFields,
    billingDetails: billingField,
    language: textField.oneOf(LANGUAGES),
    phoneLocale: textField.matches(PHONE_LOCALE),
  }),
  response: { 200: userReply },
};
const NEW_EMAIL = { body: object({ email: emailField }), response: { 204: nothing } };
const CONFIRM_EMAIL = { body: object({ code: codeField }), response: { 200: userReply } };
const DELETE = {
  body: object({
    expectedFees: mixed(isFeeList).default({}).meta({ type: 'object', additionalProperties: integer }),
  }),
  response: { 202: nothing },
};
/** Room for the id and fee of every ride that a rider can have, however it is spaced. */
const DELETION_BODY_LIMIT = 128 * LIMITS.upcomingRides;

/**
 * @param {Api} api
 * @param {Context} context
 */
export function accountRoutes(api, context) {
  api.get('/me', { schema: { response: { 200: userReply } } }, async ({ userId }) =>
    userOf(found(await selectRider(context.db, userId).executeTakeFirst())),
  );

  api.patch('/me', { schema: SAVE }, ({ userId, body: { language, ...rest } }) =>
    context.jobs.commitWith(async (trx, jobs) => {
      const rider = await lockRider(trx, userId);
      const wanted = { ...rest, ...(language && { chosenLanguage: language }) };
      const changed = Object.keys(wanted).filter(
        (field) => Reflect.get(rider, field) !== Reflect.get(wanted, field),
      );
      if (changed.length > 0) await trx.updateTable('users').set(wanted).where('id', '=', userId).execute();
      if (changed.some((field) => field in profileFields || field === 'billingDetails'))
        jobs.push({ name: 'redispatch', data: { userId }, singletonKey: userId });
      return userOf({ ...rider, ...wanted });
    }),
  );

  api.post('/me/email', { schema: NEW_EMAIL }, async (request, reply) => {
    await askToChangeEmail(context, request, request.body.email);
    reply.code(204);
  });

  api.post('/me/email/confirm', { schema: CONFIRM_EMAIL }, (request) => confirmEmail(context, request));

  api.post(
    '/me/deletion',
    { schema: DELETE, bodyLimit: DELETION_BODY_LIMIT },
    async ({ userId, body }, reply) => {
      await requestDeletion(context, userId, body.expectedFees);
      reply.code(202).send();
    },
  );
}
