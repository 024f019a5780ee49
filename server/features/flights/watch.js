// Keeps the flights that rides follow up to date: at once when AeroAPI sends an alert, and by
// reading them now and then, since alerts are lost, and none is sent for a small change.
/** @import { Context } from '../../context.js' */
/** @import { FlightRow } from './store.js' */
import { sql } from 'kysely';
import { DAY, SECOND } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';
import { nextReadAt } from './pace.js';
import { callsFor, inTurn, refresh } from './refresh.js';
import { noonOf, ridesOn, selectFlight, updateFlight } from './store.js';

export const ALERTS_PATH = '/flights/alerts';
const MOST_ALERT_TRIES = 2;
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
 * An alert is not signed, so all that is taken from it is that the flight should be read again.
 * @param {Context} context
 * @param {string} id
 * @param {string | null} trackingId Of the flight that it is about, which may be another day's.
 */
export const noteAlert = ({ db, now }, id, trackingId) =>
  updateFlight(db, id)
    .set({ hasNews: true, dueAt: iso(now()), hintedId: trackingId })
    .where(sql`coalesce("trackingId" = ${trackingId}, true)`.$castTo())
    .execute();

/** @param {FlightRow} row */
function alertFor(row) {
  const { facts, airport, timezone } = row;
  const noon = Date.parse(noonOf(row));
  const day = facts?.departsAt && facts.origin.timezone && dayAt(facts.departsAt, facts.origin.timezone);
  return {
    ident: facts?.number ?? row.number,
    destination: airport,
    start: day || dayAt(noon - 2 * DAY, timezone),
    end: day || dayAt(noon + DAY, timezone),
  };
}

/**
 * @param {Context} context
 * @param {FlightRow} row
 */
const wantsAlert = ({ publicUrl }, row) =>
  publicUrl() !== null && !row.alertId && row.failures === 0 && row.alertTries < MOST_ALERT_TRIES;

/**
 * @param {Context} context
 * @param {FlightRow} row
 */
async function addAlert(context, row) {
  const call = callsFor(context, row.id);
  const target = `${context.publicUrl()}${ALERTS_PATH}/${row.id}`;
  const add = () => call((aeroApi) => aeroApi.addAlert(alertFor(row), target));
  await updateFlight(context.db, row.id)
    .set({ alertTries: row.alertTries + 1 })
    .execute();
  const alertId =
    (await add()) ??
    (row.alertTries === 0 ? await call((aeroApi) => aeroApi.setAlertEndpoint(target)).then(add) : null);
  // What changed between the last reading and now brought no alert.
  if (alertId)
    await updateFlight(context.db, row.id).set({ alertId, alertTries: 0, hasNews: true }).execute();
}

/**
 * Gives the row if it needs no more attention. Locked, so that a new rider or alert is not overlooked.
 * @param {Context} context
 * @param {string} id
 */
const reschedule = (context, id) =>
  context.db.transaction().execute(async (trx) => {
    const row = await selectFlight(trx, id).forNoKeyUpdate().executeTakeFirst();
    const next = row && (await ridesOn(trx, id)).length > 0 ? nextReadAt(row) : Infinity;
    const isOver = next === Infinity;
    const at = row && row.alertTries === 0 && wantsAlert(context, row) ? 0 : next;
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
      if (wantsAlert(context, row)) await addAlert(context, row).catch(warn);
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
