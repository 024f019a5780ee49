// AeroAPI's alerts. One is not signed, so all that is taken from it is that a flight should be read again, and how urgently.
/** @import { Context } from '../../context.js' */
/** @import { FlightRow } from './store.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { DAY, SECOND } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';
import { timesOf } from '../../services/aeroApi/times.js';
import { callsFor } from './calls.js';
import { apart, REPLACED_WITHIN } from './matching.js';
import { urgencyOf } from './pace.js';
import { noonOf, selectFlight, updateFlight } from './store.js';

export const ALERTS_PATH = '/flights/alerts';
const MOST_TRIES = 5;
const FIRST_PAUSE = 30 * SECOND;

/**
 * @param {Context} context
 * @param {string} id
 * @param {unknown} body
 */
export async function noteAlert({ db, now }, id, body) {
  const row = await selectFlight(db, id).executeTakeFirst();
  if (!row) return;
  const { facts, trackingId } = row;
  const entry = Object(Object(body).flight);
  const claimed = timesOf(entry);
  const isOfAnotherDay =
    facts && claimed && entry.fa_flight_id !== trackingId && apart(facts, claimed) > REPLACED_WITHIN;
  if (isOfAnotherDay) return;
  const urgency = facts && claimed ? urgencyOf(claimed, facts) : 0;
  await updateFlight(db, id)
    .set({ hasNews: true, dueAt: iso(now()), urgency: sql`greatest("urgency", ${urgency})` })
    .execute();
}

/** @param {FlightRow} row */
function alertFor(row) {
  const { facts, airport, timezone } = row;
  const noon = noonOf(row);
  const leaves = Date.parse(facts?.departsAt ?? '');
  const zone = facts?.origin.timezone;
  return {
    ident: facts?.number ?? row.number,
    destination: airport,
    start: zone && leaves ? dayAt(leaves, zone) : dayAt(noon - 2 * DAY, timezone),
    end: zone && leaves ? dayAt(leaves + REPLACED_WITHIN, zone) : dayAt(noon + DAY, timezone),
  };
}

/**
 * When to ask for the row's alert. Not while its readings fail.
 * @param {Context} context
 * @param {FlightRow} row
 */
export function nextAlertTryAt({ publicUrl }, { alertId, alertTries, alertRetryAt, failures }) {
  if (publicUrl() === null || alertId || failures > 0 || alertTries >= MOST_TRIES) return Infinity;
  return alertRetryAt ? Date.parse(alertRetryAt) : 0;
}

/**
 * AeroAPI refuses every alert until the account has an endpoint. That is the whole account's, so one is
 * set only where there is none.
 * @param {Context} context
 * @param {FlightRow} row
 */
async function askForAlert(context, row) {
  const call = callsFor(context, row.id);
  const address = `${context.publicUrl()}${ALERTS_PATH}`;
  const add = () => call((aeroApi) => aeroApi.addAlert(alertFor(row), `${address}/${row.id}`));
  const first = await add();
  if (!first.refusal || (await call((aeroApi) => aeroApi.alertEndpoint()))) return first;
  await call((aeroApi) => aeroApi.setAlertEndpoint(`${address}/${NIL}`));
  context.log.info('alert endpoint set');
  return add();
}

/**
 * @param {Context} context
 * @param {FlightRow} row
 */
export async function addAlert(context, row) {
  /** @param {Partial<FlightRow>} changes */
  const set = (changes) => updateFlight(context.db, row.id).set(changes).execute();
  const pause = FIRST_PAUSE * 4 ** row.alertTries;
  await set({ alertTries: row.alertTries + 1, alertRetryAt: iso(context.now() + pause) });
  const { id, refusal } = await askForAlert(context, row);
  if (refusal) context.log.warn({ airport: row.airport, refusal }, 'flight alert refused');
  // What changed between the last reading and now brought no alert.
  await set(
    id ? { alertId: id, alertTries: 0, alertRetryAt: null, hasNews: true } : { alertTries: MOST_TRIES },
  );
}
