/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */
import { object } from 'yup';
import { canCancel } from '../../src/shared/rules/changes.js';
import { noteField } from '../../src/shared/rules/inputs.js';
import { countField, idParam, knownId, parse, textField } from '../http/input.js';
import { ownedBy, Problem } from '../problem.js';
import { bookRide } from './book.js';
import { editRide } from './edit.js';
import { cancelled, feeToCancel } from './lifecycle.js';
import { CURSOR, listRides } from './list.js';
import { changeRide, findRide } from './store.js';
import { reservationOf } from './view.js';

const passengersField = countField.min(1, 'TOO_FEW_PASSENGERS');

const bookingRequest = object({
  quoteId: textField.required(),
  paymentMethodId: textField.required(),
  passengers: passengersField.default(1),
  bags: countField.default(0),
  note: noteField.default(''),
});
const editRequest = object({
  version: countField.required(),
  quoteId: textField,
  paymentMethodId: textField,
  passengers: passengersField,
  bags: countField,
  note: noteField,
});
const QUOTED_FIELDS = ['pickup', 'dropoff', 'pickupAt', 'classCode'];
const cancelRequest = object({ expectedFee: countField.required() });
const listQuery = object({
  scope: textField.oneOf(/** @type {const} */ (['upcoming', 'past'])).required(),
  cursor: textField.matches(CURSOR),
});

/**
 * @param {FastifyInstance} api
 * @param {Context} context
 */
export function rideRoutes(api, context) {
  api.post('/reservations', async ({ userId, body }) => {
    const booking = parse(bookingRequest, body);
    [booking.quoteId, booking.paymentMethodId].forEach(knownId);
    return reservationOf(await bookRide(context, { ...booking, userId }));
  });

  api.get('/reservations', ({ userId, query }) => listRides(context.db, userId, parse(listQuery, query)));

  api.get('/reservations/:id', async (request) =>
    reservationOf(ownedBy(await findRide(context.db, idParam(request)), request.userId)),
  );

  api.patch('/reservations/:id', async (request) => {
    const id = idParam(request);
    const { version, ...changes } = parse(editRequest, request.body);
    // Ignoring these would leave the rider believing in a pickup that was never changed.
    const field = QUOTED_FIELDS.find((name) => name in Object(request.body));
    if (field && !changes.quoteId) throw new Problem('QUOTE_NEEDED', { field });
    for (const other of [changes.quoteId, changes.paymentMethodId]) if (other !== undefined) knownId(other);
    return reservationOf(await editRide(context, { id, userId: request.userId, version }, changes));
  });

  api.post('/reservations/:id/cancel', async (request) => {
    const id = idParam(request);
    const { expectedFee } = parse(cancelRequest, request.body);
    const result = await changeRide(context, id, (ride) => {
      if (ownedBy(ride, request.userId).status === 'CANCELLED') return ride;
      if (!canCancel(ride)) throw new Problem('CANCEL_LOCKED');
      const now = context.now();
      const fee = feeToCancel(ride, now);
      if (fee > expectedFee) throw new Problem('FEE_CHANGED', { fee, reservation: reservationOf(ride) });
      return cancelled(ride, 'RIDER', now, fee);
    });
    return reservationOf(result);
  });
}
