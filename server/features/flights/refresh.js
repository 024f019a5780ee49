/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
/** @import { Call, Reading } from './reading.js' */
/** @import { FlightRow } from './store.js' */
import { sql } from 'kysely';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { waitTurn } from '../../platform/leases.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { partsOf } from '../../services/aeroApi/client.js';
import { MOST_CALLS } from './pace.js';
import { askAbout } from './reading.js';
import { ridesOn, selectFlight, updateFlight } from './store.js';

const LONGEST_TURN = 30 * SECOND;

/** @type {Map<string, string | null>} By code. */
const airlines = new Map();

/**
 * Runs `work` on the row as it stands once no other request or server is asking AeroAPI about it.
 * @param {Context} context
 * @param {string} id
 * @param {(row: FlightRow) => Promise<unknown>} work
 */
export const inTurn = ({ db, leases }, id, work) =>
  waitTurn(LONGEST_TURN, () =>
    leases.alone(`flight ${id}`, async () => {
      const row = await selectFlight(db, id).executeTakeFirst();
      if (row) await work(row);
      return true;
    }),
  );

/**
 * A call is counted before it is made, so that no crash or lost reply can hide one.
 * @param {Context} context
 * @param {string} id
 * @returns {Call}
 */
export const callsFor =
  ({ db, aeroApi }, id) =>
  async (request) => {
    const counted = await updateFlight(db, id)
      .set({ calls: sql`"calls" + 1` })
      .where('calls', '<', MOST_CALLS)
      .returning('id')
      .executeTakeFirst();
    if (!aeroApi || !counted) throw new Problem('FLIGHTS_UNAVAILABLE');
    return request(aeroApi);
  };

/**
 * A flight does without its airline's name rather than fail for it.
 * @param {Leg} leg
 * @param {FlightRow} row
 * @param {Call} call
 */
async function withAirline({ flight }, { facts }, call) {
  const code = partsOf(flight.number).airline;
  if (!facts && !airlines.has(code)) {
    await call((aeroApi) => aeroApi.airlineName(code)).then(
      (name) => airlines.set(code, name),
      () => {},
    );
  }
  return { ...flight, airline: facts?.airline ?? airlines.get(code) ?? null };
}

/**
 * A number may turn out to be a codeshare of a flight that has a row already, which then takes this one's place.
 * @param {Database} trx
 * @param {FlightRow} row
 * @param {Leg} leg
 */
async function mergeIntoTwin(trx, { id, airport, day, number }, leg) {
  await sql`select pg_advisory_xact_lock(hashtext(${airport + day}))`.execute(trx);
  const twin = await trx
    .updateTable('flights')
    .set({
      aliases: sql`"aliases" || ${[number, ...leg.numbers]}::text[]`,
      calls: sql`"calls" + (select "calls" from "flights" where "id" = ${id})`,
    })
    .where('airport', '=', airport)
    .where('day', '=', day)
    .where(sql`${leg.flight.number} = any("aliases")`.$castTo())
    .returning('id')
    .executeTakeFirst();
  if (twin) await trx.deleteFrom('flights').where('id', '=', id).execute();
}

/**
 * A flight that was once known is never forgotten for an empty answer.
 * @param {FlightRow} row
 * @param {Reading} reading
 * @param {Call} call
 */
async function learnt(row, { leg, miss }, call) {
  if (!leg) return { facts: row.facts, miss: row.facts ? null : miss };
  return {
    facts: await withAirline(leg, row, call),
    miss: null,
    aliases: [...new Set([...row.aliases, ...leg.numbers])],
    expectedAt: leg.flight.arrivalAt,
    trackingId: leg.id,
    isAtGate: leg.isAtGate,
  };
}

/**
 * Reads a flight, in its turn. What has changed commits with a job for each of its rides.
 * @param {Context} context
 * @param {FlightRow} row
 */
export async function refresh(context, row) {
  const { id } = row;
  const call = callsFor(context, id);
  // Noted as a failure until it succeeds. An alert that comes meanwhile marks it again.
  await updateFlight(context.db, id)
    .set({ triedAt: iso(context.now()), hasNews: false, failures: row.failures + 1 })
    .execute();
  const reading = await askAbout(row, call, context.now());
  const news = await learnt(row, reading, call);
  await context.jobs.commitWith(async (trx, jobs) => {
    if (reading.leg && !row.facts) await mergeIntoTwin(trx, row, reading.leg);
    await updateFlight(trx, id)
      .set({ ...news, failures: 0, ...(row.hintedId && { hintedId: null }) })
      .execute();
    if (JSON.stringify([news.facts, news.miss]) === JSON.stringify([row.facts, row.miss])) return;
    for (const ride of await ridesOn(trx, id)) jobs.push({ name: 'follow', data: { rideId: ride.id } });
  });
}
