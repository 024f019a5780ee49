/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { Readable } from 'node:stream';
import { object } from 'yup';
import { AMOUNTS } from '../../../src/shared/rules/statement.js';
import { textField } from '../../platform/http/input.js';
import { integer, listOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { cardFaceFields } from '../cards/schemas.js';
import { classCodeReply } from '../quotes/schemas.js';
import { localeOf, selectRider } from '../riders/riders.js';
import { statusReply } from '../rides/schemas.js';
import { statementCsv } from './csv.js';
import { monthsWithRides } from './months.js';
import { statementOf } from './statement.js';

const amountFields = { currency: text, ...Object.fromEntries(AMOUNTS.map((name) => [name, integer])) };

const rideReply = shape({
  id: text,
  reference: text,
  receiptNumber: text,
  expenseReference: orNull(text),
  status: statusReply,
  pickupLocal: text,
  pickupTimezone: text,
  pickup: text,
  dropoff: text,
  classCode: classCodeReply,
  passengerName: orNull(text),
  operator: shape({ name: text, taxId: orNull(text) }),
  cards: listOf(shape(cardFaceFields)),
  ...amountFields,
});

const params = object({ month: textField.required().matches(/^2\d{3}-(0[1-9]|1[0-2])$/, 'NOT_FOUND') });

const LIST = { response: { 200: shape({ months: listOf(text) }) } };
const READ = {
  params,
  response: {
    200: shape({
      month: text,
      customer: shape({ name: orNull(text), billingDetails: orNull(text) }),
      rides: listOf(rideReply),
      totals: listOf(shape({ rides: integer, ...amountFields })),
    }),
  },
};
const DOWNLOAD = { params, response: { 200: { content: { 'text/csv': { schema: text } } } } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function statementRoutes(api, { db, limits }) {
  /**
   * @param {string} userId
   * @param {string} month
   */
  async function read(userId, month) {
    await limits.pace('statementsPerRider', userId);
    const rider = await selectRider(db, userId).executeTakeFirstOrThrow();
    return { rider, statement: await statementOf(db, rider, month) };
  }

  api.get('/me/statements', { schema: LIST }, async ({ userId }) => ({
    months: await monthsWithRides(db, userId),
  }));

  api.get(
    '/me/statements/:month',
    { schema: READ },
    async ({ userId, params: { month } }) => (await read(userId, month)).statement,
  );

  api.get('/me/statements/:month/csv', { schema: DOWNLOAD }, async ({ userId, params: { month } }, reply) => {
    const { rider, statement } = await read(userId, month);
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', `attachment; filename="rides-${month}.csv"`);
    return Readable.from(statementCsv(localeOf(rider), statement), { objectMode: false });
  });
}
