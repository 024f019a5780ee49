import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { CREDENTIALS } from '../credentials.js';
import { startAnswering } from './answers.js';
import { startAutopilot } from './autopilot.js';
import { openEvents } from './events.js';
import { openGuestTexts } from './guestTexts.js';
import { openRides } from './rides.js';
import { openThreads } from './threads.js';

/**
 * @import { FastifyInstance, FastifyRequest } from 'fastify'
 * @import { Context } from '../types.js'
 * @import { Order } from './events.js'
 * @import { GuestText } from './guestTexts.js'
 * @import { Message, Ride } from './rides.js'
 * @import { RiderMessage } from './threads.js'
 */

/** @param {FastifyRequest} request */
const idOf = (request) => /** @type {{ id: string }} */ (request.params).id;

/**
 * A dispatch system that speaks the protocol of docs/dispatch.md.
 * @param {FastifyInstance} app
 * @param {Context} context
 * @param {{ mode: 'auto' | 'manual', onText?: (text: GuestText) => void }} options
 */
export function serveDispatch(app, context, { mode, onText }) {
  const webhook = new Webhook(CREDENTIALS.dispatchSecret);
  const texts = openGuestTexts(context, onText);
  const threads = openThreads(context);
  const rides = openRides(context, texts.tellOfChange);
  const events = openEvents(context, rides);
  const autopilot = mode === 'auto' ? startAutopilot(context, rides, events) : null;
  const chauffeur = mode === 'auto' ? startAnswering(context, rides, events) : null;

  /** @param {Ride} ride */
  const describe = ({ reservationId, status, sequence, ride, reason }) => ({
    reservationId,
    status,
    sequence,
    ride,
    reason,
    messages: threads.of(reservationId).map(({ text }) => ({ text })),
    texts: texts.of(reservationId),
  });

  /** @param {Message | RiderMessage} message */
  function receive(message) {
    if (message.type === 'ride.message') {
      if (threads.add(message)) chauffeur?.answer(message.reservationId);
    } else {
      rides.receive(message);
      autopilot?.take(message.reservationId);
    }
  }

  app.addHook('onClose', async () => {
    autopilot?.stop();
    chauffeur?.stop();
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
          receive(/** @type {Message | RiderMessage} */ (webhook.verify(String(request.body), headers)));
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
