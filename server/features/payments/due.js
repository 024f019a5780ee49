/** @import { Context } from '../../context.js' */
import { sql } from 'kysely';
import { isUnleased } from '../../platform/leases.js';
import { iso } from '../../platform/time.js';
import { LOOK_AGAIN } from '../rides/consequences.js';

const AT_ONCE = 1000;

/**
 * Gives one job to each ride that has a payment step or a call due. Nothing else retries payments,
 * so a job that fails or dies with its server is simply queued again.
 * @param {Context} context
 */
export const queueDuePayments = ({ jobs, now }) =>
  jobs.commitWith(async (trx, queued) => {
    const [at, again] = [iso(now()), iso(now() + LOOK_AGAIN)];
    /** @type {import('kysely').RawBuilder<{ rideId: string }>} */
    const due = sql`
      with steps as (
        update "rides" set "payAt" = ${again} where "id" = any(array(
          select "id" from "rides" where "payAt" <= ${at} order by "payAt" limit ${AT_ONCE} for update skip locked
        )) returning "id" as "rideId"
      )
      select "rideId" from steps
      union
      (select "rideId" from "gatewayCalls" where "dueAt" <= ${at} and ${isUnleased} order by "dueAt" limit ${AT_ONCE})`;
    for (const { rideId } of (await due.execute(trx)).rows) {
      queued.push({ name: 'resettle', data: { rideId }, singletonKey: rideId });
    }
  });
