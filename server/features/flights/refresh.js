// Reads a row, and stores what the answer says of every leg in it.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
/** @import { FlightRow, LegRow, Miss } from './store.js' */
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { DAY } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { iso } from '../../platform/time.js';
import { callsFor } from './calls.js';
import { legIdOf } from '../rides/legId.js';
import { pairUp } from './matching.js';
import { learnNames, namesOf } from './names.js';
import { mostCallsFor, QUICK_RETRIES } from './pace.js';
import { askAbout } from './reading.js';
import { legsAround, noonOf, tellRides, updateFlight } from './store.js';

/**
 * A field that has gone missing is no news, and nor is an estimate that cannot be believed.
 * @param {Leg} leg
 * @param {Flight} [known]
 * @returns {Flight}
 */
function factsOf(leg, known) {
  const { flight } = leg;
  const isStillTaxiing = known?.state === 'LANDED' && !leg.isAtGate && flight.arrivalAt < known.arrivalAt;
  const keepsEstimate = (!leg.isEstimated || isStillTaxiing) && known?.scheduledAt === flight.scheduledAt;
  return {
    id: known?.id ?? legIdOf(flight),
    ...flight,
    ...namesOf(leg, known),
    terminal: flight.terminal ?? known?.terminal ?? null,
    departsAt: flight.departsAt ?? known?.departsAt ?? null,
    arrivalAt: keepsEstimate ? known.arrivalAt : flight.arrivalAt,
  };
}

/**
 * @param {Leg} leg
 * @param {string} readAt
 * @param {LegRow} [row]
 */
function columnsOf(leg, readAt, row) {
  const facts = factsOf(leg, row?.facts);
  return {
    facts,
    expectedAt: facts.arrivalAt,
    trackingId: leg.isTracked ? leg.trackingId : null,
    isAtGate: leg.isAtGate,
    isCurrent: true,
    mostCalls: Math.max(row?.mostCalls ?? 0, mostCallsFor(facts)),
    readAt,
    // One that rides follow keeps its own pace.
    ...(!row?.dueAt && { triedAt: readAt }),
  };
}

/**
 * Whether a leg lands near enough to the row's day to be a rider's on that day, or to have left on it.
 * @param {FlightRow} row
 * @param {Leg} leg
 */
function isAround(row, { flight: { scheduledAt, arrivalAt } }) {
  const noon = noonOf(row);
  return [scheduledAt, arrivalAt].map(Date.parse).some((at) => at >= noon - DAY && at <= noon + 1.5 * DAY);
}

/**
 * @param {FlightRow} search
 * @param {Leg[]} legs
 * @returns {Miss}
 */
function missOf(search, legs) {
  const around = legs.filter((leg) => isAround(search, leg)).map(({ flight }) => flight);
  if (around.some(({ airport }) => airport === search.airport)) return {};
  const own = around.find(({ scheduledAt }) => dayAt(scheduledAt, search.timezone) === search.day);
  return { elsewhere: (own ?? around.at(0))?.airport };
}

/**
 * A leg that was once known is never forgotten for an empty answer, but is no longer said to be followed.
 * @param {{ trx: Database, jobs: Job[] }} transaction
 * @param {FlightRow} asked
 * @param {Leg[]} records
 * @param {string} readAt
 */
async function storeLegs({ trx, jobs }, asked, records, readAt) {
  const { airport, timezone } = asked;
  const rows = await legsAround(trx, asked, {
    numbers: records.flatMap(({ numbers }) => numbers),
    lock: true,
  });
  const pairs = pairUp(rows, records);
  if (!pairs.some(({ row }) => row?.id === asked.id)) await loseTrackOf({ trx, jobs }, asked);
  for (const { row, leg } of pairs) {
    const aliases = [
      ...new Set([...(row?.aliases ?? []), ...leg.numbers, ...(asked.facts ? [] : [asked.number])]),
    ];
    const columns = columnsOf(leg, readAt, row);
    const { id, number, scheduledAt } = columns.facts;
    if (row) {
      const isOlder = readAt < (row.readAt ?? '') && row.id !== asked.id;
      const isOutranked = isOlder || (!leg.isTracked && row.trackingId !== null);
      const isNews = !isOutranked && !(row.isCurrent && isDeepStrictEqual(columns.facts, row.facts));
      await updateFlight(trx, row.id)
        .set({
          aliases,
          ...(!isOutranked && columns),
          ...(isNews && row.dueAt && row.id !== asked.id && { dueAt: readAt }),
        })
        .execute();
      if (isNews) await tellRides(trx, jobs, row.id);
    } else if (isAround(asked, leg)) {
      await trx
        .insertInto('flights')
        .values({
          airport,
          timezone,
          day: dayAt(scheduledAt, timezone),
          number,
          leg: id,
          aliases,
          ...columns,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

/**
 * Its rides say that it is not being followed, until a reading succeeds.
 * @param {{ trx: Database, jobs: Job[] }} transaction
 * @param {FlightRow} row
 */
export async function loseTrackOf({ trx, jobs }, { id, facts, isCurrent }) {
  if (!facts || !isCurrent || facts.state === 'LANDED') return;
  await updateFlight(trx, id).set({ isCurrent: false }).execute();
  await tellRides(trx, jobs, id);
}

/**
 * Reads a row, in its turn.
 * @param {Context} context
 * @param {FlightRow} row
 */
export async function refresh(context, row) {
  const { id, airport } = row;
  const call = callsFor(context, id);
  const readAt = iso(context.now());
  // Noted as a failure until it succeeds. An alert that comes meanwhile marks it again.
  await updateFlight(context.db, id)
    .set({ triedAt: readAt, hasNews: false, failures: row.failures + 1 })
    .execute();
  const legs = await askAbout(row, call, context.now()).catch(async (error) => {
    if (row.failures >= QUICK_RETRIES)
      await context.jobs.commitWith((trx, jobs) => loseTrackOf({ trx, jobs }, row));
    throw error;
  });
  const inbound = legs.filter(
    ({ flight }) =>
      flight.airport === airport && Math.abs(Date.parse(flight.scheduledAt) - noonOf(row)) < 4 * DAY,
  );
  await learnNames(
    inbound.filter((leg) => isAround(row, leg)),
    row.facts,
    call,
  );
  await context.jobs.commitWith(async (trx, jobs) => {
    // Two numbers of one flight must not each add it.
    await sql`select pg_advisory_xact_lock(hashtext(${airport}))`.execute(trx);
    await updateFlight(trx, id)
      .set({
        failures: 0,
        urgency: sql`case when "hasNews" then "urgency" else 0 end`,
        ...(!row.facts && { miss: missOf(row, legs) }),
      })
      .execute();
    await storeLegs({ trx, jobs }, row, inbound, readAt);
    if (!row.facts) await tellRides(trx, jobs, id);
  });
}
