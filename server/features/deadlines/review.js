/** @import { Context } from '../../context.js' */
/** @import { Outage } from '../../platform/uptime.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { RideTransaction } from '../rides/store.js' */
import { sql } from 'kysely';
import { MIN_LEAD } from '../../../src/shared/rules/trip.js';
import { isReconciled } from '../../platform/database/continuity.js';
import { iso } from '../../platform/time.js';
import { CATCH_UP, isCatchingUp } from '../../platform/uptime.js';
import { queueNotices } from '../mail/outbox.js';
import { inUtc, toStaff } from '../mail/staff.js';
import { withReminders, withReviewDropped } from '../rides/bill/facts.js';
import { nextDeadline, remindersDue, REVIEW_LIFE } from '../rides/deadlines.js';
import { heardFrom } from '../rides/dispatchState.js';
import { withRouteForgotten } from '../rides/itinerary.js';
import { cancelled } from '../rides/lifecycle.js';
import { remindedOfCard, withFailureAtDesk } from '../rides/payment.js';
import { referenceOf } from '../rides/reference.js';
import { warnedOfWaiting, withChangesFreeUntil } from '../rides/schedule.js';
import { changeRide, withRides } from '../rides/store.js';
import { findTrack } from '../tracking/positions.js';

const BATCH = 100;

/**
 * @param {Context} context
 * @param {RideTransaction} transaction
 * @param {Ride} ride
 * @returns {Promise<Ride>}
 */
async function reviewed(context, { trx, jobs }, ride) {
  const now = context.now();
  const deadline = nextDeadline(ride);
  if (!deadline || deadline.at > now) return ride;
  const reference = referenceOf(ride.id);
  /** @type {(subject: string, text: string) => Promise<void>} */
  const tellStaff = (subject, text) => queueNotices(trx, jobs, toStaff(context, subject, [text]));

  switch (deadline.to) {
    case 'remindOfCard':
      return remindedOfCard(ride);
    case 'warnOfWaiting':
      return warnedOfWaiting(ride);
    case 'forgetRoute':
      return withRouteForgotten(ride);
    // Saving it is what queues the receipt.
    case 'mailReceipt':
      return ride;
    case 'handCardToDesk':
      await tellStaff(
        `Ride ${reference} has a chauffeur, and its card was declined`,
        'The rider has been asked for another. The ride goes ahead unpaid unless you cancel it at the desk.',
      );
      return withFailureAtDesk(ride);
    case 'remindDesk': {
      const since = String(ride.bill.review?.since);
      const endsAt = Date.parse(since) + REVIEW_LIFE;
      if (now < endsAt) {
        await tellStaff(
          `Extras or other charges on ride ${reference} wait for review`,
          `Approve or correct them at the desk by ${inUtc(iso(endsAt))}, or they are dropped.`,
        );
      }
      return withReminders(ride, remindersDue(since, now));
    }
    case 'dropReview':
      await tellStaff(
        `Extras or other charges on ride ${reference} were dropped`,
        'Nobody reviewed them in time, so they can no longer be charged.',
      );
      return withReviewDropped(ride);
    case 'cancel': {
      // A position is word too, though it is not kept on the ride.
      const seenAt = deadline.reason === 'NO_WORD' && (await findTrack(trx, ride.id))?.fixes?.believed.fix.at;
      const heard = seenAt ? heardFrom(ride, seenAt) : ride;
      return heard === ride ? cancelled(ride, deadline.reason, now) : heard;
    }
  }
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
    .select(['id', 'record'])
    .where('open', '=', sql.lit(true))
    .where('pickupAt', '>', iso(from + MIN_LEAD))
    .where('pickupAt', '<=', iso(backAt + MIN_LEAD))
    .execute();
  /** @param {Ride} ride */
  const reopened = (ride) => (ride.type === 'PRE_ARRANGED' ? withChangesFreeUntil(ride, freeUntil) : ride);
  for (const { id, record } of missed)
    if (reopened(record) !== record) await changeRide(context, id, reopened);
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
    .where(isReconciled)
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  let failures = 0;
  for (const { id } of due) {
    await withRides(context, async (transaction) => {
      const ride = await transaction.lockRide(id);
      if (ride) await transaction.save(ride, await reviewed(context, transaction, ride));
    }).catch((error) => {
      failures += 1;
      context.log.error({ rideId: id, error }, 'deadline failed');
    });
  }
  if (due.length === BATCH && failures === 0) await reviewDueRides(context);
}
