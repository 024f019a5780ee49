/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { Readable } from 'node:stream';
import Type from 'typebox';
import { shape, text } from '../../../src/shared/rules/shapes/parts.js';
import { statementShape } from '../../../src/shared/rules/shapes/statement.js';
import { matching } from '../../platform/http/fields.js';
import { localeOf, selectRider } from '../riders/riders.js';
import { statementCsv } from './csv.js';
import { monthsWithRides } from './months.js';
import { statementOf } from './statement.js';

const params = Type.Object({
  month: matching(/^2\d{3}-(0[1-9]|1[0-2])$/, { minLength: 1, 'x-problems': { pattern: 'NOT_FOUND' } }),
});
/** @type {import('typebox').TUnsafe<Readable>} */
const streamedText = Type.Unsafe(text);

const LIST = { operationId: 'listStatementMonths', response: { 200: shape({ months: Type.Array(text) }) } };
const READ = { operationId: 'getStatement', params, response: { 200: statementShape } };
const DOWNLOAD = {
  operationId: 'downloadStatement',
  params,
  response: { 200: { content: { 'text/csv': { schema: streamedText } } } },
};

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
