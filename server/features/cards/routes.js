/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { idParams, pointFields } from '../../platform/http/input.js';
import { nothing, shape, text } from '../../platform/http/schemas.js';
import { found } from '../../platform/problem.js';
import { lockRider } from '../riders/riders.js';
import { addCard } from './add.js';
import { marketForCard } from './authentication.js';
import { listCards, riderCard, setDefaultCard } from './cards.js';
import { payerOf } from './payer.js';
import { cardReply, deviceDataField, nonceField, walletReply } from './schemas.js';

const LIST = { response: { 200: walletReply } };
const near = object(pointFields).default(undefined).optional();
const FORM = { body: object({ near }), response: { 200: shape({ clientToken: text }) } };
const ADD = {
  body: object({ nonce: nonceField.required(), near, deviceData: deviceDataField }),
  response: { 200: cardReply },
};
const PREFER = { params: idParams, response: { 200: walletReply } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function cardRoutes(api, context) {
  const { db, gateway, limits } = context;

  api.get('/me/payment-methods', { schema: LIST }, async ({ userId }) => ({
    paymentMethods: await listCards(db, userId),
  }));

  api.post('/me/payment-methods/client-token', { schema: FORM }, async ({ userId, email, body }) => {
    await limits.spend('holdsPerEmail', email);
    const { merchantAccountId } = await marketForCard(context, userId, body.near);
    return { clientToken: await gateway.clientToken(merchantAccountId) };
  });

  api.post('/me/payment-methods', { schema: ADD }, async (request) => {
    const id = await addCard(context, payerOf(context, request, request.body), request.body);
    return found((await listCards(db, request.userId)).find((card) => card.id === id));
  });

  api.post('/me/payment-methods/:id/default', { schema: PREFER }, async ({ userId, params }) => {
    await db.transaction().execute(async (trx) => {
      await lockRider(trx, userId);
      await setDefaultCard(trx, userId, (await riderCard(trx, userId, params.id)).id);
    });
    return { paymentMethods: await listCards(db, userId) };
  });

  api.get('/payments/status', { schema: { response: { 204: nothing } } }, async (_request, reply) => {
    await gateway.checkAvailable();
    reply.code(204);
  });
}
