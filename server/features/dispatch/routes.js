/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { DispatchEvent } from './schema.js' */
import { listOf, shape, text } from '../../platform/http/schemas.js';
import { found } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { takeFromChauffeur } from '../messages/thread.js';
import { extrasOpenSince } from '../rides/deadlines.js';
import { statusReply } from '../rides/schemas.js';
import { changeRide } from '../rides/store.js';
import { findTrack, notePosition } from '../tracking/positions.js';
import { applyEvent, timeOf } from './applyEvent.js';
import { eventSchema, unknownFields } from './schema.js';

const EVENT = {
  body: eventSchema,
  response: { 200: shape({ status: statusReply }, { ignored: listOf(text) }) },
};

/**
 * @param {Context} context
 * @param {DispatchEvent} event
 */
async function record(context, event) {
  const now = context.now();
  const times = {
    now,
    extrasOpenSince: event.extras ? extrasOpenSince(await context.uptime.beat(), now) : now,
  };
  return changeRide(context, event.reservationId, (ride) => applyEvent(ride, event, times));
}

/**
 * Gives the ride's status. Most events are a position alone, and those leave the ride's row be.
 * @param {Context} context
 * @param {DispatchEvent} event
 */
async function receive(context, event) {
  const { reservationId, sequence, position, message } = event;
  if (message) await takeFromChauffeur(context, reservationId, { sequence, ...message });
  if (!position) return (await record(context, event)).status;

  const isPositionAlone = !event.status && !event.assignment && !event.extras && !event.relay;
  if (!isPositionAlone) await record(context, event);
  const track = found(await findTrack(context.db, reservationId));
  if (isPositionAlone && track.progress.awaitsEta) await record(context, event);
  await notePosition(context.db, track, { ...position, sequence, at: iso(timeOf(event, context.now())) });
  return track.progress.status;
}

/**
 * @param {Api} api
 * @param {Context} context
 */
export function dispatchRoutes(api, context) {
  api.register(async (/** @type {Api} */ signed) => {
    // The signature covers the body's exact text.
    signed.removeAllContentTypeParsers();
    signed.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
    signed.decorateRequest('ignored');
    signed.addHook('preValidation', async (request) => {
      request.body = context.dispatch.read(String(request.body ?? ''), request.headers);
      request.setDecorator('ignored', unknownFields(eventSchema, request.body));
    });

    signed.post('/dispatch/events', { schema: EVENT, config: { public: true } }, async (request) => {
      /** @type {string[]} */
      const ignored = request.getDecorator('ignored');
      return { status: await receive(context, request.body), ...(ignored.length > 0 && { ignored }) };
    });
  });
}
