/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { DispatchEvent } from './schema.js' */
import Type from 'typebox';
import { integer, oneOf, orNull, shape, text } from '../../../src/shared/rules/shapes/parts.js';
import { statusShape } from '../../../src/shared/rules/shapes/reservation.js';
import { matching } from '../../platform/http/fields.js';
import { UUID } from '../../platform/ids.js';
import { found, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { takeFromChauffeur } from '../messages/thread.js';
import { extrasOpenSince } from '../rides/deadlines.js';
import { marketOfRide } from '../rides/market.js';
import { changeRide } from '../rides/store.js';
import { findTrack, notePosition } from '../tracking/positions.js';
import { applyEvent, timeOf } from './applyEvent.js';
import { listOpenRides } from './deliver.js';
import { eventInput, unknownFields } from './schema.js';

const OF_THE_RIDE = /** @type {const} */ (['status', 'assignment', 'extras', 'relay', 'pickupAt']);

const EVENT = {
  operationId: 'sendDispatchEvent',
  body: eventInput,
  response: { 200: shape({ status: statusShape, ignored: Type.Optional(Type.Array(text)) }) },
};
const LIST = {
  operationId: 'listOpenRidesForDispatch',
  // The type keeps anything else that was signed from being replayed as this call.
  body: Type.Object({ type: oneOf(['rides.list']), cursor: Type.Optional(orNull(matching(UUID))) }),
  response: {
    200: shape({
      rides: Type.Array(
        shape({
          reservationId: text,
          sequence: integer,
          status: statusShape,
          ride: Type.Object({}, { additionalProperties: true, description: 'As in ride.updated' }),
        }),
      ),
      nextCursor: orNull(text),
    }),
  },
};

/**
 * @param {Context} context
 * @param {DispatchEvent} event
 */
async function record(context, event) {
  const now = context.now();
  const openSince = event.extras ? extrasOpenSince(await context.uptime.beat(), now) : now;
  return changeRide(context, event.reservationId, (ride) => {
    if (ride.isForReview) throw new Problem('NOT_FOUND');
    const extrasLimit = marketOfRide(context.markets, ride)?.extrasLimit;
    return applyEvent(ride, event, { now, extrasOpenSince: openSince, extrasLimit });
  });
}

/**
 * Gives the ride's status. Most events are a position alone, and those leave the ride's row be.
 * @param {Context} context
 * @param {DispatchEvent} event
 */
async function receive(context, event) {
  const { reservationId, sequence, position } = event;
  if (!position) return (await record(context, event)).status;

  const isPositionAlone = OF_THE_RIDE.every((part) => event[part] === undefined);
  if (!isPositionAlone) await record(context, event);
  const track = found(await findTrack(context.db, reservationId));
  if (isPositionAlone && position.etaMinutes != null && track.progress.awaitsEta)
    await record(context, event);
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
      request.setDecorator('ignored', unknownFields(eventInput, request.body));
    });

    signed.post('/dispatch/events', { schema: EVENT, config: { public: true } }, async (request) => {
      /** @type {string[]} */
      const ignored = request.getDecorator('ignored');
      const { reservationId, sequence, message } = request.body;
      const status = await receive(context, request.body);
      if (message) await takeFromChauffeur(context, reservationId, { sequence, ...message });
      return { status, ...(ignored.length > 0 && { ignored }) };
    });

    signed.post('/dispatch/rides', { schema: LIST, config: { public: true } }, ({ body }) =>
      listOpenRides(context, body.cursor),
    );
  });
}
