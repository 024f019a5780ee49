/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { messageShape, threadShape } from '../../../src/shared/rules/shapes/conversations.js';
import { typed } from '../../../src/shared/rules/shapes/parts.js';
import { idInPath, ownIdInput } from '../../platform/http/fields.js';
import { ownedBy } from '../../platform/problem.js';
import { findRide } from '../rides/store.js';
import { readThread, takeFromRider } from './thread.js';

const READ = { operationId: 'getThread', params: idInPath, response: { 200: threadShape } };
const SEND = {
  operationId: 'sendMessage',
  params: idInPath,
  body: Type.Object({ id: ownIdInput, text: typed(TEXT_RULES.message) }),
  response: { 200: messageShape },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function messageRoutes(api, context) {
  const { db } = context;

  api.get('/reservations/:id/messages', { schema: READ }, async ({ userId, params }) =>
    readThread(db, params.id, ownedBy(await findRide(db, params.id), userId).thread.revision),
  );

  api.post('/reservations/:id/messages', { schema: SEND }, ({ userId, params, body }) =>
    takeFromRider(context, { rideId: params.id, userId }, body),
  );
}
