/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Outage } from '../../platform/uptime.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { MIN_LEAD } from '../../../src/shared/rules/trip.js';
import { sealed } from '../../platform/database/seal.js';
import { iso } from '../../platform/time.js';
import { CATCH_UP, isCatchingUp } from '../../platform/uptime.js';
import { deadlinesOf, nextDeadline } from '../rides/deadlines.js';
import { cancelled } from '../rides/lifecycle.js';
import { changeRide, withRides } from '../rides/store.js';
import { findTrack } from '../tracking/positions.js';

const BATCH = 100;

/**
 * @param {Database} trx
 * @param {Ride} ride
 * @param {number} now
 * @returns {Promise<Ride>}
 */
async function reviewed(trx, ride, now) {
  const deadline = nextDeadline(ride);
  if (!deadline || deadline.at > now) return ride;
  if (deadline.to === 'remind') return { ...ride, remindedOfCard: true };
  if (deadline.to === 'warnOfWaiting')
    return { ...ride, warnedOfWaiting: deadlinesOf(ride).freeWaitingUntil };
  if (deadline.to === 'forgetRoute') return { ...ride, route: ride.route && { ...ride.route, polyline: '' } };
  // A position is word too, though it is not kept on the ride.
  const seenAt = deadline.reason === 'NO_WORD' && (await findTrack(trx, ride.id))?.fixes?.believed.fix.at;
  return seenAt && seenAt > ride.heardAt
    ? { ...ride, heardAt: seenAt }
    : cancelled(ride, deadline.reason, now);
}

/**
 * A rider whose last moment for a free change fell in an outage gets it back.
 * @param {Context} context
 * @param {Outage} outage
 */
async function reopenChanges(context, { from, backAt }) {
  const freeUntil = iso(backAt + CATCH_UP);
  const missed = await context.db
    .selectFrom('rides')
    .select('id')
    .where('open', '=', sql.lit(true))
    .where('pickupAt', '>', iso(from + MIN_LEAD))
    .where('pickupAt', '<=', iso(backAt + MIN_LEAD))
    .where(
      sql`"record" ->> 'type' = 'PRE_ARRANGED' and coalesce("record" ->> 'freeUntil', '') collate "C" < ${freeUntil}`.$castTo(),
    )
    .execute();
  for (const { id } of missed) await changeRide(context, id, (ride) => ({ ...ride, freeUntil }));
}

/**
 * Acts on the deadlines that have passed, unless the servers have only just come back, or the database
 * awaits reconciliation: then dispatch or the gateway may know better. Each ride has its own commit.
 * @param {Context} context
 */
export async function reviewDueRides(context) {
  const outage = await context.uptime.beat();
  if (isCatchingUp(outage, context.now())) return reopenChanges(context, outage);

  const due = await context.db
    .selectFrom('rides')
    .select('id')
    .where('dueAt', '<=', iso(context.now()))
    .where(sealed)
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  let failures = 0;
  for (const { id } of due) {
    await withRides(context, async ({ trx, lockRide, save }) => {
      const ride = await lockRide(id);
      if (ride) await save(ride, await reviewed(trx, ride, context.now()));
    }).catch((error) => {
      failures += 1;
      context.log.error({ rideId: id, error }, 'deadline failed');
    });
  }
  if (due.length === BATCH && failures === 0) await reviewDueRides(context);
}
