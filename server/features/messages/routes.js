/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { messageField } from '../../../src/shared/rules/inputs.js';
import { idParams, ownIdField } from '../../platform/http/input.js';
import { instant, integer, listOf, oneOf, shape, text } from '../../platform/http/schemas.js';
import { ownedBy } from '../../platform/problem.js';
import { findRide } from '../rides/store.js';
import { readThread, takeFromRider } from './thread.js';

const messageReply = shape({
  id: text,
  number: integer,
  from: oneOf(['RIDER', 'CHAUFFEUR']),
  text,
  at: instant,
  state: oneOf(['SENDING', 'SENT', 'FAILED']),
});
export const threadReply = shape({ messages: listOf(messageReply), revision: integer });

const READ = { params: idParams, response: { 200: threadReply } };
const SEND = {
  params: idParams,
  body: object({ id: ownIdField, text: messageField }),
  response: { 200: messageReply },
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
