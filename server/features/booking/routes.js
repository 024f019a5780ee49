/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { walletShape } from '../../../src/shared/rules/shapes/cards.js';
import { count, ifText, orNull, shape, withOptions } from '../../../src/shared/rules/shapes/parts.js';
import { reservationShape, rideDetailsShape } from '../../../src/shared/rules/shapes/reservation.js';
import { idInPath, idInput } from '../../platform/http/fields.js';
import { isObject } from '../../platform/http/validation.js';
import { Problem } from '../../platform/problem.js';
import { listCards } from '../cards/cards.js';
import { payerOf } from '../cards/payer.js';
import { deviceDataInput, nonceInput } from '../cards/schemas.js';
import { reservationOf } from '../rides/view.js';
import { bookRide, withdrawQuote } from './book.js';
import { cancelRide } from './cancel.js';
import { editRide } from './edit.js';
import { withNumberFromId } from './flightChoice.js';
import { removeCard } from './removeCard.js';

const QUOTED_FIELDS = ['pickup', 'dropoff', 'pickupAt', 'classCode'];

/**
 * Ignoring these would leave the rider believing in a pickup that was never changed.
 * @param {unknown} edit As it was sent, with any fields that an edit does not have.
 */
function refuseUnquotedChange(edit) {
  if (!isObject(edit) || edit.quoteId !== undefined) return edit;
  const movesPickup = edit.minutesAfterLanding != null && edit.flightNumber === undefined && !edit.flightId;
  const field = movesPickup ? 'minutesAfterLanding' : QUOTED_FIELDS.find((name) => name in edit);
  if (field) throw new Problem('QUOTE_NEEDED', { field });
  return edit;
}

const optionalFields = Type.Partial(
  Type.Object({
    ...rideDetailsShape.properties,
    flightId: orNull(Type.String({ maxLength: 100, description: 'The `id` of the leg to follow.' })),
    minutesAfterLanding: orNull(Type.Integer({ minimum: 0, maximum: LIMITS.minutesAfterLanding })),
    verifiedNonce: nonceInput,
    deviceData: deviceDataInput,
  }),
).properties;
const response = { 200: reservationShape };

const BOOK = {
  operationId: 'bookRide',
  body: Type.Object({ quoteId: idInput, paymentMethodId: idInput, ...optionalFields }),
  response,
};
const WITHDRAW = {
  operationId: 'withdrawQuote',
  params: idInPath,
  response: { 200: shape({ reservation: orNull(reservationShape) }) },
};
const EDIT = {
  operationId: 'editRide',
  params: idInPath,
  body: Type.Object(
    {
      version: count,
      quoteId: Type.Optional(idInput),
      paymentMethodId: Type.Optional(idInput),
      ...optionalFields,
    },
    { tidy: refuseUnquotedChange },
  ),
  response,
};
const CANCEL = {
  operationId: 'cancelRide',
  params: idInPath,
  body: Type.Object({ expectedFee: count }),
  response,
};
const REMOVE_CARD = {
  operationId: 'removePaymentMethod',
  params: idInPath,
  querystring: Type.Object({
    replacementId: Type.Optional(withOptions(idInput, { tidy: ifText((id) => id || undefined) })),
  }),
  response: { 200: walletShape },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function bookingRoutes(api, context) {
  api.post('/reservations', { schema: BOOK }, async (request) => {
    const body = withNumberFromId(request.body);
    const { quoteId, paymentMethodId, flightId, minutesAfterLanding } = body;
    const booking = { quoteId, paymentMethodId, flightId, minutesAfterLanding, details: detailsOf(body) };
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
