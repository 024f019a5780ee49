// Emails the staff once when something goes wrong, and once when it is right again. The row that changes
// commits with the mail, so it is once however many servers there are.
/** @import { Context } from '../../context.js' */
/** @import { Service } from '../../platform/health.js' */
import { sql } from 'kysely';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { SERVICES } from '../../platform/health.js';
import { iso } from '../../platform/time.js';
import { queueNotices } from '../mail/outbox.js';
import { inUtc, toStaff } from '../mail/staff.js';
import { referenceOf } from '../rides/reference.js';
import { ridesWith } from './attention.js';

const FAILURES_IN_A_ROW = 3;
/** A service must fail for this long to be down, and go this long without failing to be up. */
const STEADY_FOR = 10 * SECOND;
const LAPSING = /** @type {const} */ (['UNACCEPTED', 'UNASSIGNED']);

/**
 * Adds this server's latest calls to what all have seen.
 * @param {Context} context
 */
async function shareTallies({ db, health, now }) {
  const at = iso(now());
  for (const [name, { hasWorked, hasFailed, failures }] of health.takeTallies()) {
    await sql`
      insert into "services" as old ("name", "failures", "failingSince", "failedAt")
      values (${name}, ${failures}, ${hasFailed ? at : null}, ${hasFailed ? at : null})
      on conflict ("name") do update set
        "failures" = excluded."failures" + case when ${hasWorked} then 0 else old."failures" end,
        "failingSince" = case
          when old."isDown" or (old."failures" > 0 and not ${hasWorked}) then old."failingSince" else excluded."failingSince" end,
        "failedAt" = coalesce(excluded."failedAt", old."failedAt")`.execute(db);
  }
}

/** @param {Context} context */
export async function watchServices(context) {
  await shareTallies(context);
  const steadySince = iso(context.now() - STEADY_FOR);
  await context.jobs.commitWith(async (trx, jobs) => {
    const changed = await trx
      .updateTable('services')
      .set({ isDown: sql`not "isDown"` })
      .where(
        sql`case when "isDown" then "failures" = 0 and "failedAt" <= ${steadySince}
            else "failures" >= ${FAILURES_IN_A_ROW} and "failingSince" <= ${steadySince} end`.$castTo(),
      )
      .returning(['name', 'isDown', 'failingSince'])
      .execute();
    for (const { name, isDown, failingSince } of changed) {
      const [service, since] = [SERVICES[/** @type {Service} */ (name)], inUtc(String(failingSince))];
      await queueNotices(
        trx,
        jobs,
        isDown
          ? toStaff(context, `${service} is down`, [
              `Calls to ${service} have failed since ${since}.`,
              "The desk's first page shows what needs attention.",
            ])
          : toStaff(context, `${service} is working again`, [
              `Calls to ${service} work again. They had failed since ${since}.`,
            ]),
      );
    }
  });
}

/** @param {number} count */
const rides = (count) => (count === 1 ? 'A ride is' : `${count} rides are`);

/**
 * Rides that come up together share one email.
 * @param {Context} context
 */
export const watchLapses = (context) =>
  context.jobs.commitWith(async (trx, jobs) => {
    const lapsing = ridesWith({ ...context, db: trx }, LAPSING).select('id');
    const warned = await trx
      .insertInto('warnings')
      .columns(['rideId'])
      .expression(lapsing.orderBy('id'))
      .onConflict((conflict) => conflict.doNothing())
      .returning('rideId')
      .execute();
    const over = await trx
      .deleteFrom('warnings')
      .where('rideId', 'not in', lapsing)
      .returning(['rideId', sql`(select "open" from "rides" where "id" = "rideId")`.as('open')])
      .execute();
    const saved = over.filter(({ open }) => open);
    /** @param {{ rideId: string }[]} rows */
    const listed = (rows) => rows.map(({ rideId }) => referenceOf(rideId));
    if (warned.length > 0) {
      const lead =
        'Unless dispatch accepts them and assigns a verified chauffeur in time, these are cancelled:';
      await queueNotices(
        trx,
        jobs,
        toStaff(context, `${rides(warned.length)} about to lapse`, [lead, '', ...listed(warned)]),
      );
    }
    if (saved.length > 0)
      await queueNotices(
        trx,
        jobs,
        toStaff(context, `${rides(saved.length)} no longer about to lapse`, [
          'These are in hand again:',
          '',
          ...listed(saved),
        ]),
      );
  });
