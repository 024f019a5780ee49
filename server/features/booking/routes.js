/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { detailsOf, rideDetailFields } from '../../../src/shared/rules/rideDetails.js';
import { countField, idField, idParams } from '../../platform/http/input.js';
import { shape } from '../../platform/http/schemas.js';
import { listCards } from '../cards/cards.js';
import { payerOf } from '../cards/payer.js';
import { proofFields, walletReply } from '../cards/schemas.js';
import { reservationOrNull, reservationReply } from '../rides/schemas.js';
import { reservationOf } from '../rides/view.js';
import { bookRide, withdrawQuote } from './book.js';
import { cancelRide } from './cancel.js';
import { editRide } from './edit.js';
import { removeCard } from './removeCard.js';

const QUOTED_FIELDS = ['pickup', 'dropoff', 'pickupAt', 'classCode'];
const flightFields = { minutesAfterLanding: countField.max(LIMITS.minutesAfterLanding).nullable() };
const response = { 200: reservationReply };

const BOOK = {
  body: object({
    quoteId: idField.required(),
    paymentMethodId: idField.required(),
    ...rideDetailFields,
    ...flightFields,
    ...proofFields,
  }),
  response,
};
const WITHDRAW = { params: idParams, response: { 200: shape({ reservation: reservationOrNull }) } };
const EDIT = {
  params: idParams,
  body: object({
    version: countField.required(),
    quoteId: idField,
    paymentMethodId: idField,
    ...rideDetailFields,
    ...flightFields,
    ...proofFields,
  })
    // Ignoring these would leave the rider believing in a pickup that was never changed.
    .test('quoted', ({ quoteId, flightNumber, minutesAfterLanding }, { originalValue, createError }) => {
      const movesPickup = minutesAfterLanding != null && flightNumber === undefined;
      const path = movesPickup ? 'minutesAfterLanding' : QUOTED_FIELDS.find((name) => name in originalValue);
      return !path || quoteId !== undefined || createError({ path, message: 'QUOTE_NEEDED' });
    }),
  response,
};
const CANCEL = { params: idParams, body: object({ expectedFee: countField.required() }), response };
const REMOVE_CARD = {
  params: idParams,
  querystring: object({ replacementId: idField.strict(false).transform((id) => id || undefined) }),
  response: { 200: walletReply },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function bookingRoutes(api, context) {
  api.post('/reservations', { schema: BOOK }, async (request) => {
    const { quoteId, paymentMethodId, minutesAfterLanding } = request.body;
    const booking = { quoteId, paymentMethodId, minutesAfterLanding, details: detailsOf(request.body) };
    return reservationOf(await bookRide(context, payerOf(context, request, request.body), booking));
  });

  api.post('/quotes/:id/withdraw', { schema: WITHDRAW }, async ({ userId, params }) => {
    const ride = await withdrawQuote(context, userId, params.id);
    return { reservation: ride && reservationOf(ride) };
  });

  api.patch('/reservations/:id', { schema: EDIT }, async (request) => {
    const { version, ...changes } = request.body;
    return reservationOf(
      await editRide(
        context,
        payerOf(context, request, request.body),
        { id: request.params.id, version },
        changes,
      ),
    );
  });

  api.post('/reservations/:id/cancel', { schema: CANCEL }, async ({ userId, params, body }) =>
    reservationOf(await cancelRide(context, { ...params, ...body, userId })),
  );

  api.delete('/me/payment-methods/:id', { schema: REMOVE_CARD }, async (request) => {
    await removeCard(context, payerOf(context, request), { ...request.params, ...request.query });
    return { paymentMethods: await listCards(context.db, request.userId) };
  });
}
