import { randomUUID } from 'node:crypto';
import { CREDENTIALS } from '../credentials.js';
import { fileUnder } from '../store.js';
import { FCM_ERROR_CODES, fcmError, OTHER_PROJECT, UNAUTHENTICATED } from './errors.js';
import { violationIn } from './message.js';
import { openServiceAccount } from './serviceAccount.js';

/**
 * @import { FastifyInstance, FastifyReply } from 'fastify'
 * @import { Fault } from '../faults.js'
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { GoogleError } from './errors.js'
 * @import { Message } from './message.js'
 */

/** @typedef {ReturnType<typeof toPush>} Push */

/** @param {Message} message */
const toPush = ({ token, notification, data = {} }) => ({
  token,
  title: notification?.title ?? null,
  body: notification?.body ?? null,
  data,
});

/** @type {(reply: FastifyReply, error: GoogleError) => object} */
function failWith(reply, error) {
  reply.code(error.code);
  return { error };
}

/** @type {(reply: FastifyReply, fault: Fault) => object} */
function refuse(reply, { code, status }) {
  const error = fcmError(FCM_ERROR_CODES.includes(code) ? code : 'UNAVAILABLE');
  return failWith(reply, { ...error, code: status ?? error.code });
}

/**
 * Firebase Cloud Messaging's HTTP v1 API. It keeps what it is sent. Returns the service account's key.
 * @param {FastifyInstance} app
 * @param {Context} context
 * @param {(push: Push) => void} [onPush]
 */
export function serveFcm(app, context, onPush) {
  const account = openServiceAccount(context);
  /** @type {Table<Message>} */
  const messages = context.store.table('pushes');
  /** @type {Map<string, Message[]>} */
  const byToken = new Map();
  for (const message of messages.values()) fileUnder(byToken, message.token, message);

  app.post(
    '/v1/projects/:project/messages::send',
    context.faults.guard({ service: 'fcm', refuse }, ({ headers, params, body }, reply) => {
      if (!account.hasSigned(headers.authorization)) return failWith(reply, UNAUTHENTICATED);
      if (Object(params).project !== CREDENTIALS.fcmProjectId) return failWith(reply, OTHER_PROJECT);
      /** @type {Message} */
      const message = Object(Object(body).message);
      const violation = violationIn(message);
      if (violation) return failWith(reply, fcmError('INVALID_ARGUMENT', violation));

      const id = randomUUID();
      fileUnder(byToken, message.token, messages.set(id, message));
      onPush?.(toPush(message));
      return { name: `projects/${CREDENTIALS.fcmProjectId}/messages/${id}` };
    }),
  );

  app.get('/pushes', async (request) => {
    const { token, raw } = /** @type {{ token?: string, raw?: string }} */ (request.query);
    const sent = token === undefined ? [...messages.values()] : (byToken.get(token) ?? []);
    return raw === 'true' ? sent : sent.map(toPush);
  });

  return account.privateKey;
}
