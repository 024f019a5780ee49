/** @import { Api, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { threadShape } from '../../../src/shared/rules/shapes/conversations.js';
import { orNull, shape } from '../../../src/shared/rules/shapes/parts.js';
import { reservationShape, vehiclePositionShape } from '../../../src/shared/rules/shapes/reservation.js';
import { idInPath, noBody, numberInQuery, withDefault } from '../../platform/http/fields.js';
import { found, ownedBy, Problem } from '../../platform/problem.js';
import { readThread } from '../messages/thread.js';
import { sessionOf } from '../riders/sessions.js';
import { findRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { findTrack, visiblePosition } from './positions.js';

const counter = numberInQuery(Type.Integer({ minimum: 0 }));

const POSITION = {
  operationId: 'getPosition',
  params: idInPath,
  querystring: Type.Object({ after: Type.Optional(counter) }),
  response: { 200: vehiclePositionShape, 204: noBody },
};
const LIVE = {
  operationId: 'waitForRideNews',
  params: idInPath,
  querystring: Type.Object({
    version: withDefault(counter, 0),
    after: withDefault(counter, 0),
    thread: Type.Optional(counter),
  }),
  response: {
    200: shape({
      reservation: orNull(reservationShape),
      position: orNull(vehiclePositionShape),
      thread: orNull(threadShape),
    }),
  },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function trackingRoutes(api, context) {
  const { db, watchers } = context;

  /**
   * @param {FastifyRequest & { params: { id: string } }} request
   * @param {FastifyReply} reply
   * @param {{ version: number, after: number, thread?: number }} known What the caller has already.
   */
  function news(request, reply, { version, after, thread = Infinity }) {
    const { userId, params } = request;
    let isFirst = true;
    async function read() {
      // The token may have been revoked during the wait.
      const [track, session] = await Promise.all([
        findTrack(db, params.id),
        isFirst || sessionOf(context, request),
      ]);
      isFirst = false;
      if (!session) throw new Problem('UNAUTHENTICATED');
      const own = ownedBy(track, userId);
      const { progress } = own;
      return {
        isNewer: progress.version > version,
        revision: progress.thread > thread ? progress.thread : null,
        position: visiblePosition(own),
      };
    }
    const poll = { rideId: params.id, userId, response: reply.raw };
    return watchers.watch(
      poll,
      read,
      ({ isNewer, revision, position }) => isNewer || revision !== null || (position?.sequence ?? 0) > after,
    );
  }

  api.get('/reservations/:id/position', { schema: POSITION }, async (request, reply) => {
    const { position } = await news(request, reply, { version: Infinity, after: request.query.after ?? -1 });
    if (position) return position;
    reply.code(204);
  });

  api.get('/reservations/:id/live', { schema: LIVE }, async (request, reply) => {
    const { isNewer, revision, position } = await news(request, reply, request.query);
    return {
      reservation: isNewer ? reservationOf(found(await findRide(db, request.params.id))) : null,
      position,
      thread: revision === null ? null : await readThread(db, request.params.id, revision),
    };
  });
}
