// What a restored database needs beyond the gateway's ledger, which knows nothing of waivers, corrections or sign-outs.
/** @import { Context } from '../../context.js' */
import { sql } from 'kysely';
import { clearMark } from '../../platform/database/continuity.js';
import { iso } from '../../platform/time.js';
import { queueNotices } from '../mail/outbox.js';
import { toStaff } from '../mail/staff.js';
import { SESSION_LIFE } from '../riders/sessions.js';
import { startNewSeries } from '../rides/bill/documents.js';
import { SHARE_OUTLASTS, unshared } from '../rides/share.js';
import { changeRide } from '../rides/store.js';

/**
 * Records the restore. Each ride learns of it before its next payment step.
 * @param {Context} context
 */
export const noteRestore = (context) =>
  context.jobs.commitWith(async (trx, jobs) => {
    const now = iso(context.now());
    /** @type {import('kysely').RawBuilder<string>} Never before what the backup holds, whatever this clock says. */
    const at = sql`greatest(${now}, "aliveAt")`;
    await trx.updateTable('upkeep').set({ restoredAt: at, signOutBefore: at }).execute();
    await trx
      .updateTable('rides')
      .set({ payAt: now })
      .where(sql`not "settled" and not "open"`.$castTo())
      .execute();
    await startNewSeries(trx);
    await clearMark(trx);
    await queueNotices(
      trx,
      jobs,
      toStaff(context, 'The database has been restored', [
        'Rides that had ended are charged nothing more until the desk approves it.',
        'Sign-ins and share links that were ended after the backup work again until "premium-car-booking reconcile" is run.',
      ]),
    );
  });

/**
 * Ends the sign-ins and share links from before the last restore, once. Gives whether there was one.
 * @param {Context} context
 */
export async function endRestoredAccess(context) {
  const { db, now } = context;
  const { signOutBefore } = await db.selectFrom('upkeep').select('signOutBefore').executeTakeFirstOrThrow();
  if (!signOutBefore) return false;
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<=', iso(Date.parse(signOutBefore) + SESSION_LIFE))
    .execute();
  for (const table of /** @type {const} */ (['deskSessions', 'codes'])) await db.deleteFrom(table).execute();
  const shared = await db
    .selectFrom('rides')
    .select(['id', 'record'])
    .where('shareToken', 'is not', null)
    .where(({ eb, or }) => or([eb('open', '=', true), eb('closedAt', '>', iso(now() - SHARE_OUTLASTS))]))
    .execute();
  for (const { id } of shared.filter(({ record }) => record.createdAt <= signOutBefore))
    await changeRide(context, id, unshared);
  await db
    .updateTable('upkeep')
    .set({ signOutBefore: null })
    .where('signOutBefore', '=', signOutBefore)
    .execute();
  return true;
}
