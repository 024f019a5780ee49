/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { idParams } from '../../platform/http/input.js';
import { nothing, shape, text } from '../../platform/http/schemas.js';
import { ownedBy, Problem } from '../../platform/problem.js';
import { shared, shareEndsAt, shareUrlOf, unshared } from '../rides/share.js';
import { changeRide } from '../rides/store.js';
import { sharedPageRoutes } from './page.js';

const SHARE = { params: idParams, response: { 200: shape({ url: text }) } };
const STOP = { params: idParams, response: { 204: nothing } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function sharingRoutes(api, context) {
  api.post('/reservations/:id/share', { schema: SHARE }, async ({ params, userId, protocol, host }) => {
    const { shareToken } = await changeRide(context, params.id, (ride) => {
      if (context.now() >= shareEndsAt(ownedBy(ride, userId))) throw new Problem('SHARE_ENDED');
      return shared(ride);
    });
    return { url: shareUrlOf(context.publicUrl() ?? `${protocol}://${host}`, String(shareToken)) };
  });

  api.delete('/reservations/:id/share', { schema: STOP }, async ({ params, userId }, reply) => {
    await changeRide(context, params.id, (ride) => unshared(ownedBy(ride, userId)));
    return reply.code(204).send();
  });

  sharedPageRoutes(api, context);
}
