/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { oneOf, orNull, shape, text, typed } from '../../../src/shared/rules/shapes/parts.js';
import { reservationShape } from '../../../src/shared/rules/shapes/reservation.js';
import { flagInQuery, idInPath, matching } from '../../platform/http/fields.js';
import { ownedBy } from '../../platform/problem.js';
import { madeOutTo } from './bill/facts.js';
import { CURSOR, listRides, listUnpaidRides } from './list.js';
import { changeRide, findRide } from './store.js';
import { reservationOf } from './view.js';

const LIST = {
  operationId: 'listReservations',
  querystring: Type.Object({
    scope: oneOf(['upcoming', 'past', 'unpaid']),
    cursor: Type.Optional(matching(CURSOR)),
    guest: Type.Optional(orNull(typed(TEXT_RULES.guestName))),
    own: Type.Optional(flagInQuery),
  }),
  response: { 200: shape({ reservations: Type.Array(reservationShape), nextCursor: orNull(text) }) },
};
const READ = { operationId: 'getReservation', params: idInPath, response: { 200: reservationShape } };
const RECEIPT = {
  operationId: 'updateReceipt',
  params: idInPath,
  body: Type.Object({
    billingDetails: Type.Optional(orNull(typed(TEXT_RULES.billing))),
    expenseReference: Type.Optional(orNull(typed(TEXT_RULES.expenseReference))),
  }),
  response: { 200: reservationShape },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function rideRoutes(api, context) {
  const { db } = context;
  api.get('/reservations', { schema: LIST }, ({ userId, query: { scope, ...query } }) =>
    scope === 'unpaid' ? listUnpaidRides(db, userId) : listRides(db, userId, { scope, ...query }),
  );

  api.get('/reservations/:id', { schema: READ }, async ({ userId, params }) =>
    reservationOf(ownedBy(await findRide(db, params.id), userId)),
  );

  api.patch('/reservations/:id/receipt', { schema: RECEIPT }, async ({ userId, params, body }) =>
    reservationOf(
      await changeRide(context, params.id, (ride) => {
        const { bill } = ownedBy(ride, userId);
        const { billingDetails = bill.customer.billingDetails, expenseReference = bill.expenseReference } =
          body;
        return madeOutTo(ride, { customer: { ...bill.customer, billingDetails }, expenseReference });
      }),
    ),
  );
}
