/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { boolean, object } from 'yup';
import { billingField, expenseReferenceField, guestNameField } from '../../../src/shared/rules/inputs.js';
import { idParams, textField } from '../../platform/http/input.js';
import { listOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { ownedBy } from '../../platform/problem.js';
import { CURSOR, listRides } from './list.js';
import { reservationReply } from './schemas.js';
import { changeRide, findRide } from './store.js';
import { reservationOf } from './view.js';

const LIST = {
  querystring: object({
    scope: textField.oneOf(/** @type {const} */ (['upcoming', 'past'])).required(),
    cursor: textField.matches(CURSOR),
    guest: guestNameField,
    own: boolean(),
  }),
  response: { 200: shape({ reservations: listOf(reservationReply), nextCursor: orNull(text) }) },
};
const READ = { params: idParams, response: { 200: reservationReply } };
const RECEIPT = {
  ...READ,
  body: object({ billingDetails: billingField, expenseReference: expenseReferenceField }),
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function rideRoutes(api, context) {
  const { db } = context;
  api.get('/reservations', { schema: LIST }, ({ userId, query }) => listRides(db, userId, query));

  api.get('/reservations/:id', { schema: READ }, async ({ userId, params }) =>
    reservationOf(ownedBy(await findRide(db, params.id), userId)),
  );

  api.patch('/reservations/:id/receipt', { schema: RECEIPT }, async ({ userId, params, body }) =>
    reservationOf(
      await changeRide(context, params.id, (ride) => {
        const { customer } = ownedBy(ride, userId);
        const { billingDetails = customer.billingDetails, expenseReference = ride.expenseReference } = body;
        return { ...ride, customer: { ...customer, billingDetails }, expenseReference };
      }),
    ),
  );
}
