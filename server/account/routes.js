/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { mixed, object } from 'yup';
import { nameField, phoneField } from '../../src/shared/rules/inputs.js';
import { parse } from '../http/input.js';
import { found } from '../problem.js';
import { withRides } from '../rides/store.js';
import { requestDeletion } from './deletion.js';
import { lockRider } from './riders.js';

const profileChanges = object({ firstName: nameField, lastName: nameField, phoneE164: phoneField });

/**
 * @param {unknown} value
 * @returns {value is Record<string, number>}
 */
const isFeeList = (value) => value instanceof Object && Object.values(value).every(Number.isSafeInteger);
const deletionRequest = object({ expectedFees: mixed(isFeeList).default({}) });

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function accountRoutes(api, context) {
  api.get('/me', async ({ userId }) =>
    found(await context.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()),
  );

  api.patch('/me', async ({ userId, body }) => {
    const changes = parse(profileChanges, body);
    return withRides(context, async ({ trx, lockOpenRides, save }) => {
      const rider = await lockRider(trx, userId);
      if (Object.entries(changes).every(([field, value]) => Reflect.get(rider, field) === value))
        return rider;
      await trx.updateTable('users').set(changes).where('id', '=', userId).execute();
      // The chauffeur needs the name and number that are right now.
      for (const ride of await lockOpenRides(userId)) {
        await save(ride, { ...ride, dispatchSequence: ride.dispatchSequence + 1 });
      }
      return { ...rider, ...changes };
    });
  });

  api.post('/me/deletion', async ({ userId, body }, reply) => {
    await requestDeletion(context, userId, parse(deletionRequest, body).expectedFees);
    reply.code(202).send();
  });
}
