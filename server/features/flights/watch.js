// Keeps the flights that rides follow up to date: at once when AeroAPI sends an alert, and by
// reading them now and then, since alerts are lost, and none is sent for a small change.
/** @import { Context } from '../../context.js' */
import { sql } from 'kysely';
import { DAY, SECOND } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';
import { addAlert, nextAlertTryAt } from './alerts.js';
import { callsFor, inTurn } from './calls.js';
import { nextReadAt } from './pace.js';
import { loseTrackOf, refresh } from './refresh.js';
import { ridesOn, selectFlight, updateFlight } from './store.js';

/** In case the server that took the job dies. */
const LOOK_AGAIN = 30 * SECOND;

/** @param {Context} context */
export async function queueDueFlights({ aeroApi, db, jobs, now }) {
  if (!aeroApi) return;
  const isDue = sql`"dueAt" <= ${iso(now())}`.$castTo();
  const due = await db
    .updateTable('flights')
    .set({ dueAt: iso(now() + LOOK_AGAIN) })
    .where('id', 'in', db.selectFrom('flights').select('id').where(isDue).forUpdate().skipLocked())
    .returning('id')
    .execute();
  await jobs.add(due.map(({ id }) => ({ name: 'flight', data: { id }, singletonKey: id })));
}

/**
 * Gives the row if it needs no more attention. Locked, so that a new rider or alert is not overlooked.
 * @param {Context} context
 * @param {string} id
 */
const reschedule = (context, id) =>
  context.jobs.commitWith(async (trx, jobs) => {
    const row = await selectFlight(trx, id).forNoKeyUpdate().executeTakeFirst();
    const isAwaited = row && (await ridesOn(trx, id)).length > 0;
    const next = isAwaited ? nextReadAt(row) : Infinity;
    const isOver = next === Infinity;
    if (isAwaited && isOver) await loseTrackOf({ trx, jobs }, row);
    const at = Math.min(next, row ? nextAlertTryAt(context, row) : Infinity);
    await updateFlight(trx, id)
      .set(isOver ? { dueAt: null, alertId: null } : { dueAt: iso(Math.max(at, context.now())) })
      .execute();
    return isOver ? row : undefined;
  });

/**
 * @param {Context} context
 * @param {string} id
 */
export const attendFlight = (context, id) =>
  inTurn(context, id, async (row) => {
    const { db, log, now } = context;
    /** @param {unknown} error */
    const warn = (error) => log.warn({ error }, 'flight not followed');
    if (nextReadAt(row) < Infinity && (await ridesOn(db, id)).length > 0) {
      if (nextAlertTryAt(context, row) <= now()) await addAlert(context, row).catch(warn);
      const current = await selectFlight(db, id).executeTakeFirstOrThrow();
      if (nextReadAt(current) <= now()) await refresh(context, current).catch(warn);
    }
    const alertId = (await reschedule(context, id))?.alertId;
    // One that cannot be removed ends by itself, with its last day.
    if (alertId) await callsFor(context, id)((aeroApi) => aeroApi.removeAlert(alertId)).catch(warn);
  });

/** @param {Context} context */
export const sweepFlights = ({ db, now }) =>
  db
    .deleteFrom('flights')
    .where('expectedAt', '<', iso(now() - 7 * DAY))
    .execute();
