/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { UUID } from '../../platform/ids.js';
import { formOf } from '../pages/page.js';

const PAGE_SIZE = 100;

/**
 * Latest first.
 * @param {Database} db
 */
export const auditRecords = (db) =>
  db
    .selectFrom('audit')
    .leftJoin('users', 'users.id', 'audit.userId')
    .select(['audit.id', 'at', 'staff', 'act', 'amount', 'currency', 'reason', 'rideId', 'email'])
    .orderBy('audit.id', 'desc');

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function auditRoutes(desk, { db }) {
  desk.get('/audit', { config: { desk: true } }, async (request, reply) => {
    const { before = '', done } = formOf(request);
    const audit = await auditRecords(db)
      .$if(UUID.test(before), (query) => query.where('audit.id', '<', before))
      .limit(PAGE_SIZE)
      .execute();
    return reply.view('desk/views/audit', {
      audit,
      done: audit.find(({ id }) => id === done),
      older: audit.length === PAGE_SIZE && audit[PAGE_SIZE - 1].id,
    });
  });
}
