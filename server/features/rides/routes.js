/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { boolean, object } from 'yup';
import { guestNameField } from '../../../src/shared/rules/inputs.js';
import { idParams, textField } from '../../platform/http/input.js';
import { listOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { ownedBy } from '../../platform/problem.js';
import { CURSOR, listRides } from './list.js';
import { reservationReply } from './schemas.js';
import { findRide } from './store.js';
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

/**
 * @param {Api} api
 * @param {Context} context
 */
export function rideRoutes(api, { db }) {
  api.get('/reservations', { schema: LIST }, ({ userId, query }) => listRides(db, userId, query));

  api.get('/reservations/:id', { schema: READ }, async ({ userId, params }) =>
    reservationOf(ownedBy(await findRide(db, params.id), userId)),
  );
}
