/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { knownId, parse } from '../http/input.js';
import { Problem } from '../problem.js';
import { changeRide } from '../rides/store.js';
import { iso } from '../time.js';
import { applyEvent, timeOf } from './applyEvent.js';
import { eventSchema } from './schema.js';

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function dispatchRoutes(api, context) {
  const { tracker, settings } = context;
  const webhook = new Webhook(settings.dispatch.secret);

  /** @param {FastifyRequest} request */
  function verified({ body, headers }) {
    try {
      return webhook.verify(String(body ?? ''), /** @type {Record<string, string>} */ (headers));
    } catch (error) {
      throw new Problem(error instanceof WebhookVerificationError ? 'BAD_SIGNATURE' : 'BAD_REQUEST');
    }
  }

  api.register(async (signed) => {
    // The signature covers the body's exact text.
    signed.removeAllContentTypeParsers();
    signed.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

    signed.post('/dispatch/events', { config: { public: true } }, async (request) => {
      const event = parse(eventSchema, verified(request));
      const { sequence, position } = event;
      const reservationId = knownId(event.reservationId);
      const changed =
        event.status || event.assignment || event.extras
          ? await changeRide(context, reservationId, (ride) => applyEvent(ride, event, context.now()))
          : null;
      if (changed && !position) return { status: changed.status };

      const tracked = await tracker.follow(reservationId);
      if (position) {
        tracker.notePosition(tracked, {
          reservationId,
          ...position,
          sequence,
          at: iso(timeOf(event, context.now())),
        });
      }
      return { status: tracked.status };
    });
  });
}
