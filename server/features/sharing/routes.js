/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { shape, text } from '../../../src/shared/rules/shapes/parts.js';
import { idInPath, noBody } from '../../platform/http/fields.js';
import { ownedBy, Problem } from '../../platform/problem.js';
import { shared, shareEndsAt, shareUrlOf, unshared } from '../rides/share.js';
import { changeRide } from '../rides/store.js';
import { sharedPageRoutes } from './page.js';

const SHARE = { operationId: 'shareRide', params: idInPath, response: { 200: shape({ url: text }) } };
const STOP = { operationId: 'stopSharingRide', params: idInPath, response: { 204: noBody } };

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
    reply.code(204);
  });

  sharedPageRoutes(api, context);
}
