import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { CREDENTIALS } from '../credentials.js';
import { startAutopilot } from './autopilot.js';
import { openEvents } from './events.js';
import { openRides } from './rides.js';

/**
 * @import { FastifyInstance, FastifyRequest } from 'fastify'
 * @import { Context } from '../types.js'
 * @import { Order } from './events.js'
 * @import { Message, Ride } from './rides.js'
 */

/** @param {Ride} ride */
const describe = ({ reservationId, status, sequence, ride, reason }) => ({
  reservationId,
  status,
  sequence,
  ride,
  reason,
});

/** @param {FastifyRequest} request */
const idOf = (request) => /** @type {{ id: string }} */ (request.params).id;

/**
 * A dispatch system that speaks the protocol of docs/dispatch.md.
 * @param {FastifyInstance} app
 * @param {Context} context
 * @param {'auto' | 'manual'} mode
 */
export function serveDispatch(app, context, mode) {
  const webhook = new Webhook(CREDENTIALS.dispatchSecret);
  const rides = openRides(context);
  const events = openEvents(context, rides);
  const autopilot = mode === 'auto' ? startAutopilot(context, rides, events) : null;

  app.addHook('onClose', async () => {
    autopilot?.stop();
    await events.close();
  });

  app.register(async (signed) => {
    // The signature covers the body's exact bytes.
    signed.removeAllContentTypeParsers();
    signed.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) =>
      done(null, text),
    );
    signed.post(
      '/dispatch-messages',
      context.faults.guard({ service: 'dispatch' }, (request, reply) => {
        try {
          const headers = /** @type {Record<string, string>} */ (request.headers);
          const message = /** @type {Message} */ (webhook.verify(String(request.body), headers));
          rides.receive(message);
          autopilot?.take(message.reservationId);
          return {};
        } catch (error) {
          if (!(error instanceof WebhookVerificationError)) throw error;
          reply.code(401);
          return { message: error.message };
        }
      }),
    );
  });

  app.get('/dispatch', async () => Array.from(rides.all(), describe));
  app.get('/dispatch/:id', async (request, reply) => {
    const ride = rides.get(idOf(request));
    return ride ? describe(ride) : reply.code(404).send({ message: 'Dispatch has not heard of this ride.' });
  });
  app.post('/dispatch/:id', async (request, reply) => {
    const order = /** @type {Order} */ (request.body ?? {});
    const { statusCode, body } = await events.send(events.compose(idOf(request), order));
    return reply.code(statusCode).send(body);
  });

  return { addApiUrl: events.addApiUrl };
}
