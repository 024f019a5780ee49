/** @import { Api, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { number, object } from 'yup';
import { idParams } from '../../platform/http/input.js';
import {
  decimal,
  instant,
  integer,
  nothing,
  oneOf,
  orNull,
  shape,
  text,
} from '../../platform/http/schemas.js';
import { found, ownedBy, Problem } from '../../platform/problem.js';
import { threadReply } from '../messages/routes.js';
import { readThread } from '../messages/thread.js';
import { sessionOf } from '../riders/sessions.js';
import { reservationOrNull } from '../rides/schemas.js';
import { findRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { findTrack, visiblePosition } from './positions.js';

const counter = number().integer().min(0);
const positionReply = shape({
  reservationId: text,
  lat: decimal,
  lng: decimal,
  heading: decimal,
  etaMinutes: orNull(decimal),
  etaTo: oneOf(['PICKUP', 'DROPOFF']),
  at: instant,
  sequence: integer,
});

const POSITION = {
  params: idParams,
  querystring: object({ after: counter }),
  response: { 200: positionReply, 204: nothing },
};
const LIVE = {
  params: idParams,
  querystring: object({ version: counter.default(0), after: counter.default(0), thread: counter }),
  response: {
    200: shape({
      reservation: reservationOrNull,
      position: orNull(positionReply),
      thread: orNull(threadReply),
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
    return position ?? reply.code(204).send();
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
