/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { paymentMethodShape, walletShape } from '../../../src/shared/rules/shapes/cards.js';
import { shape, text } from '../../../src/shared/rules/shapes/parts.js';
import { idInPath, noBody, pointInput } from '../../platform/http/fields.js';
import { found } from '../../platform/problem.js';
import { lockRider } from '../riders/riders.js';
import { addCard } from './add.js';
import { marketForCard } from './authentication.js';
import { listCards, riderCard, setDefaultCard } from './cards.js';
import { payerOf } from './payer.js';
import { deviceDataInput, nonceInput } from './schemas.js';

const near = Type.Optional(pointInput);

const LIST = { operationId: 'listPaymentMethods', response: { 200: walletShape } };
const FORM = {
  operationId: 'createClientToken',
  body: Type.Object({ near }),
  response: { 200: shape({ clientToken: text }) },
};
const ADD = {
  operationId: 'addPaymentMethod',
  body: Type.Object({ nonce: nonceInput, near, deviceData: Type.Optional(deviceDataInput) }),
  response: { 200: paymentMethodShape },
};
const PREFER = { operationId: 'setDefaultPaymentMethod', params: idInPath, response: { 200: walletShape } };
const STATUS = { operationId: 'checkPayments', response: { 204: noBody } };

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

  api.get('/payments/status', { schema: STATUS }, async (_request, reply) => {
    await gateway.checkAvailable();
    reply.code(204);
  });
}
