/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { shape } from '../../../src/shared/rules/shapes/parts.js';
import { guestShape } from '../../../src/shared/rules/shapes/riders.js';
import { idInPath, noBody } from '../../platform/http/fields.js';
import { found } from '../../platform/problem.js';
import { recentGuests } from './guests.js';

const LIST = { operationId: 'listGuests', response: { 200: shape({ guests: Type.Array(guestShape) }) } };
const FORGET = { operationId: 'forgetGuest', params: idInPath, response: { 204: noBody } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function guestRoutes(api, { db }) {
  api.get('/me/guests', { schema: LIST }, async ({ userId }) => ({ guests: await recentGuests(db, userId) }));

  api.delete('/me/guests/:id', { schema: FORGET }, async ({ userId, params }, reply) => {
    found(
      await db
        .deleteFrom('guests')
        .where('id', '=', params.id)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirst(),
    );
    reply.code(204);
  });
}
