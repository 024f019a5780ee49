// Each call that moves money is a row, written before the call and held under a lease. A unique index
// lets a ride have one call at a time whose outcome is not known.
/** @import { CardFace } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Parts } from '../rides/bill/record.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { batched, batchedById } from '../../platform/database/batched.js';
import { isReconciled } from '../../platform/database/continuity.js';
import { fixedSql, run, statement } from '../../platform/database/statement.js';
import { isUnleased, LEASE_END, leaseEnd } from '../../platform/leases.js';
import { coded, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { LOOK_AGAIN } from '../rides/consequences.js';

/**
 * | `state`       | Means                                                                      |
 * | ------------- | -------------------------------------------------------------------------- |
 * | queued        | A void. It is harmless to repeat, so it stays queued until it has worked.  |
 * | sent          | With the gateway, or with a server that died                               |
 * | unknown       | No answer came, so it is being searched for                                |
 * | missing       | Not found in the time that the gateway can take; watched for a while more  |
 * | done, refused | Finished. `dueAt` is null.                                                 |
 *
 * @typedef {object} Call
 * @property {string} id
 * @property {string} rideId
 * @property {string} userId
 * @property {'hold' | 'capture' | 'void' | 'refund'} kind
 * @property {'queued' | 'sent' | 'unknown' | 'missing' | 'done' | 'refused'} state
 * @property {CallRequest} request
 * @property {string | null} transactionId What it acts on or, for a hold, made.
 * @property {string | null} code The gateway's reason.
 * @property {string | null} lease
 * @property {string} createdAt
 * @property {number} waitedMs How long it is known to have been out, whatever the clock says.
 * @property {string | null} dueAt When a worker next looks at it.
 *
 * @typedef {{ orderId?: string, amount?: number, currency?: string, parts?: Parts, cardId?: string, card?: CardFace, riderPresent?: boolean }} CallRequest
 * @typedef {Pick<Call, 'state'> & Partial<Pick<Call, 'transactionId' | 'code' | 'dueAt'>>} CallResult
 * @typedef {Call & { isLeased: boolean }} SeenCall
 * @typedef {{ id: string, record: Ride | null, revision: number, calls: SeenCall[], isReconciled: boolean, restoredAt: string | null }} Snapshot
 */

/**
 * A ride, if there is one, and its calls, as they stood at one moment. Of refused calls, which can be
 * thousands, it has the latest of each kind on each transaction.
 * @type {(db: Database, rideId: string) => Promise<Snapshot>}
 */
export const readSnapshot = /** @type {never} */ (
  batchedById(async (db, ids) => {
    /** @type {import('kysely').RawBuilder<Snapshot>} */
    const query = sql`
      select asked."id", "record", "revision", ${isReconciled} as "isReconciled", (select "restoredAt" from "upkeep"), (
        select coalesce(json_agg(calls order by calls."id"), '[]') from (
          select distinct on ("kind", "transactionId", case when "state" <> 'refused' then "id" end)
                 "id", "rideId", "userId", "kind", "state", "request", "transactionId", "code", "lease",
                 "createdAt", "waitedMs", "dueAt", not ${isUnleased} as "isLeased"
          from "gatewayCalls" where "rideId" = asked."id"
          order by "kind", "transactionId", case when "state" <> 'refused' then "id" end, "id" desc
        ) calls
      ) as "calls"
      from unnest(${ids}::uuid[]) asked ("id") left join "rides" using ("id")`;
    return (await query.execute(db)).rows;
  })
);

/** @param {Call} call */
export const isUnfinished = ({ dueAt }) => dueAt !== null;

/** @param {Call} call */
export const isInDoubt = ({ state }) => state === 'sent' || state === 'unknown';

/**
 * What must still be so for a call to be wanted: its ride is at the revision that was read, or its quote is unspent.
 * @typedef {{ revision?: number, quoteId?: string }} Guard
 */

/**
 * Gives whether the call was written. A ride or quote that is locked is being changed, and holds up no other.
 * @type {(db: Database, wanted: { call: Call, guard: Guard }) => Promise<boolean>}
 */
const writeAhead = batched(async (db, all) => {
  const rows = await run(
    db,
    statement`
      insert into "gatewayCalls"
        ("id", "rideId", "userId", "kind", "state", "request", "transactionId", "lease", "leaseUntil", "createdAt", "dueAt")
      select call."id", "rideId", "userId", "kind", "state", "request", "transactionId", "lease", ${fixedSql(LEASE_END)}, "createdAt", "dueAt"
      from json_to_recordset(${JSON.stringify(all)}) as wanted ("call" json, "guard" json),
           json_populate_record(null::"gatewayCalls", "call") as call,
           json_to_record("guard") as guard ("revision" integer, "quoteId" uuid)
      where (guard."revision" is null or exists (
              select from "rides" where "rides"."id" = "rideId" and "revision" = guard."revision" for share skip locked))
        and ("quoteId" is null or exists (
              select from "quotes" where "quotes"."id" = "quoteId" and not "spent" for share skip locked))
      order by "rideId"
      on conflict do nothing returning "id"`,
  );
  const written = new Set(rows.map(({ id }) => id));
  return all.map(({ call }) => written.has(call.id));
});

/**
 * Writes a call down, and then runs `send` under its lease. Gives undefined, having done nothing, if
 * `guard` does not hold or the ride has another call in doubt.
 * @template T
 * @param {Context} context
 * @param {Pick<Call, 'rideId' | 'userId' | 'kind' | 'request' | 'transactionId'>} wanted
 * @param {Guard} guard
 * @param {(call: Call) => Promise<T>} send
 */
export function makeCall({ db, leases, now }, { rideId, userId, kind, request, transactionId }, guard, send) {
  const id = newId();
  return leases.holding('gatewayCalls', id, async (lease) => {
    const [createdAt, dueAt] = [iso(now()), iso(now() + LOOK_AGAIN)];
    /** @type {Call} */
    const call = {
      id,
      rideId,
      userId,
      kind,
      state: 'sent',
      request,
      transactionId,
      code: null,
      lease,
      createdAt,
      waitedMs: 0,
      dueAt,
    };
    return (await writeAhead(db, { call, guard })) ? send(call) : undefined;
  });
}

/**
 * Takes over an unfinished call that nobody holds, after which its last holder can commit nothing.
 * Gives whether it did.
 * @param {Context} context
 * @param {Call} seen
 * @param {(call: Call) => Promise<unknown>} work
 */
export const takeOver = ({ db, leases, now, stopwatches }, seen, work) =>
  leases.holding('gatewayCalls', seen.id, async (lease) => {
    const state = seen.state === 'sent' ? 'unknown' : seen.state;
    const waitedMs = stopwatches.read(seen.id, seen.waitedMs);
    const taken = await db
      .updateTable('gatewayCalls')
      .set({ state, lease, waitedMs, leaseUntil: leaseEnd, dueAt: iso(now() + LOOK_AGAIN) })
      .where('id', '=', seen.id)
      .where('state', '=', seen.state)
      .where(isUnleased)
      .returning('id')
      .executeTakeFirst();
    if (taken) await work({ ...seen, state, lease, waitedMs });
    return taken !== undefined;
  });

/**
 * Records a result and gives up the lease. Fails the commit if the lease has gone to another server.
 * @param {import('../../platform/database/writes.js').Write} write
 * @param {Call} call
 * @param {CallResult} result
 */
export function recordResult(write, call, result) {
  const { state, transactionId = call.transactionId, code = call.code, dueAt = null } = result;
  write(
    statement`update "gatewayCalls"
        set ("state", "transactionId", "code", "dueAt", "lease", "leaseUntil") = (${state}, ${transactionId}, ${code}, ${dueAt}, null, null)
        where "id" = ${call.id} and "lease" = ${call.lease} returning "id"`,
    () => new Problem('PAYMENTS_UNAVAILABLE', {}, coded('LEASE_LOST')),
  );
}
