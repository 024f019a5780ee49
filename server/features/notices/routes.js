/** @import { Api } from 'fastify' */
/** @import { Switch } from '../../../src/shared/rules/push.js' */
/** @import { Context } from '../../context.js' */
import { sql } from 'kysely';
import Type from 'typebox';
import { SWITCHES } from '../../../src/shared/rules/push.js';
import { fieldsNamed, flag, oneOf, shape } from '../../../src/shared/rules/shapes/parts.js';
import { matching, noBody } from '../../platform/http/fields.js';
import { found, Problem } from '../../platform/problem.js';
import { tokenHashOf } from '../riders/sessions.js';

const response = { 200: shape(fieldsNamed(SWITCHES, flag), { title: 'NotificationSwitches' }) };

const REGISTER = {
  operationId: 'registerDevice',
  body: Type.Object({ token: matching(/^[!-~]{1,2000}$/), platform: oneOf(['ios', 'android']) }),
  response: { 204: noBody },
};
const READ = { operationId: 'getNotificationSwitches', response };
const SWITCH = {
  operationId: 'setNotificationSwitches',
  body: Type.Object(fieldsNamed(SWITCHES, Type.Optional(flag))),
  response,
};

/** @param {{ switchedOff: Switch[] } | undefined} rider */
const switchesOf = (rider) =>
  /** @type {Record<Switch, boolean>} */ (
    Object.fromEntries(SWITCHES.map((kind) => [kind, !found(rider).switchedOff.includes(kind)]))
  );

/**
 * @param {Api} api
 * @param {Context} context
 */
export function noticeRoutes(api, { db }) {
  // A sign-in has one token and a token one sign-in, so the last rider on a phone is the one that it hears of.
  api.post('/me/devices', { schema: REGISTER }, async (request, reply) => {
    const { token, platform } = request.body;
    const tokenHash = tokenHashOf(request);
    await db.transaction().execute(async (trx) => {
      const session = trx.selectFrom('sessions').select('userId').where('tokenHash', '=', tokenHash);
      if (!(await session.forNoKeyUpdate().executeTakeFirst())) throw new Problem('UNAUTHENTICATED');
      await trx.deleteFrom('devices').where('tokenHash', '=', tokenHash).execute();
      await trx
        .insertInto('devices')
        .values({ token, tokenHash, platform })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ tokenHash, platform }))
        .execute();
    });
    reply.code(204);
  });

  api.get('/me/notifications', { schema: READ }, async ({ userId }) =>
    switchesOf(
      await db.selectFrom('users').select('switchedOff').where('id', '=', userId).executeTakeFirst(),
    ),
  );

  api.patch('/me/notifications', { schema: SWITCH }, async ({ userId, body }) => {
    const [on, off] = [true, false].map((value) => SWITCHES.filter((kind) => body[kind] === value));
    const switchedOff = sql`array(select unnest("switchedOff" || ${off}::text[]) except select unnest(${on}::text[]))`;
    return switchesOf(
      await db
        .updateTable('users')
        .set({ switchedOff: switchedOff.$castTo() })
        .where('id', '=', userId)
        .returning('switchedOff')
        .executeTakeFirst(),
    );
  });
}
