/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { idParams } from '../../platform/http/input.js';
import { listOf, nothing, shape, text } from '../../platform/http/schemas.js';
import { found } from '../../platform/problem.js';
import { recentGuests } from './guests.js';

const LIST = { response: { 200: shape({ guests: listOf(shape({ id: text, name: text, phone: text })) }) } };
const FORGET = { params: idParams, response: { 204: nothing } };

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
