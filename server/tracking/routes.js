/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
import { number, object } from 'yup';
import { bearerToken } from '../auth/routes.js';
import { idParam, parse } from '../http/input.js';
import { found, ownedBy, Problem } from '../problem.js';
import { findRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { visiblePosition } from './tracker.js';

const counter = number().integer().min(0);
const positionQuery = object({ after: counter });
const liveQuery = object({ version: counter.default(0), after: counter.default(0) });

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function trackingRoutes(api, { db, tracker, sessions }) {
  /**
   * @param {FastifyRequest} request
   * @param {FastifyReply} reply
   * @param {{ version: number, after: number }} known What the caller has already.
   */
  async function news(request, reply, { version, after }) {
    const tracked = ownedBy(await tracker.follow(idParam(request)), request.userId);
    const hasNews = () => tracked.version > version || (visiblePosition(tracked)?.sequence ?? 0) > after;
    await tracker.waitFor(tracked, hasNews, reply.raw);
    // The token may have been revoked during the wait.
    if (!(await sessions.riderOf(bearerToken(request)))) throw new Problem('UNAUTHENTICATED');
    return tracked;
  }

  api.get('/reservations/:id/position', async (request, reply) => {
    const { after = -1 } = parse(positionQuery, request.query);
    const position = visiblePosition(await news(request, reply, { version: Infinity, after }));
    return position ?? reply.code(204).send();
  });

  api.get('/reservations/:id/live', async (request, reply) => {
    const known = parse(liveQuery, request.query);
    const tracked = await news(request, reply, known);
    const ride = tracked.version > known.version ? found(await findRide(db, idParam(request))) : null;
    return { reservation: ride && reservationOf(ride), position: visiblePosition(tracked) };
  });
}
