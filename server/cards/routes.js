/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { object } from 'yup';
import { lockRider } from '../account/riders.js';
import { idParam, knownId, parse, textField } from '../http/input.js';
import { ownedBy } from '../problem.js';
import { addCard, findCard, listCards, setDefaultCard } from './cards.js';
import { removeCard } from './remove.js';

const newCard = object({ nonce: textField.required().matches(/^[\w.-]{1,200}$/) });
const removalQuery = object({ replacementId: textField });

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function cardRoutes(api, context) {
  const { db, gateway, limits } = context;
  /** @param {string} userId */
  const wallet = async (userId) => ({ paymentMethods: await listCards(db, userId) });

  api.get('/me/payment-methods', ({ userId }) => wallet(userId));

  api.post('/me/payment-methods/client-token', async ({ userId }) => {
    await limits.spend('holdsPerRider', userId);
    return { clientToken: await gateway.clientToken() };
  });

  api.post('/me/payment-methods', async ({ userId, body }) => {
    const { nonce } = parse(newCard, body);
    await limits.spend('cardsPerRider', userId);
    return addCard(context, userId, nonce);
  });

  api.post('/me/payment-methods/:id/default', async (request) => {
    const { userId } = request;
    await db.transaction().execute(async (trx) => {
      await lockRider(trx, userId);
      await setDefaultCard(trx, userId, ownedBy(await findCard(trx, idParam(request)), userId).id);
    });
    return wallet(userId);
  });

  api.delete('/me/payment-methods/:id', async (request) => {
    const { userId } = request;
    const { replacementId } = parse(removalQuery, request.query);
    await removeCard(context, {
      userId,
      id: idParam(request),
      replacementId: replacementId && knownId(replacementId),
    });
    return wallet(userId);
  });

  // Every waiting app asks during an outage; they share one question to the gateway.
  /** @type {Promise<unknown> | null} */
  let probe = null;
  api.get('/payments/status', async (_request, reply) => {
    probe ??= gateway.clientToken().finally(() => (probe = null));
    await probe;
    reply.code(204);
  });
}
