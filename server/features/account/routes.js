/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { mixed, object } from 'yup';
import { profileFields } from '../../../src/shared/rules/inputs.js';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { integer, nothing } from '../../platform/http/schemas.js';
import { found } from '../../platform/problem.js';
import { lockRider, selectRider, userReply } from '../riders/riders.js';
import { requestDeletion } from './deletion.js';

/**
 * @param {unknown} value
 * @returns {value is Record<string, number>}
 */
const isFeeList = (value) => value instanceof Object && Object.values(value).every(Number.isSafeInteger);

const SAVE = { body: object(profileFields), response: { 200: userReply } };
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
    found(await selectRider(context.db, userId).executeTakeFirst()),
  );

  api.patch('/me', { schema: SAVE }, ({ userId, body: changes }) =>
    context.jobs.commitWith(async (trx, jobs) => {
      const rider = await lockRider(trx, userId);
      if (Object.entries(changes).every(([field, value]) => Reflect.get(rider, field) === value))
        return rider;
      await trx.updateTable('users').set(changes).where('id', '=', userId).execute();
      jobs.push({ name: 'redispatch', data: { userId }, singletonKey: userId });
      return { ...rider, ...changes };
    }),
  );

  api.post(
    '/me/deletion',
    { schema: DELETE, bodyLimit: DELETION_BODY_LIMIT },
    async ({ userId, body }, reply) => {
      await requestDeletion(context, userId, body.expectedFees);
      reply.code(202).send();
    },
  );
}
