/** @import { Context } from '../context.js' */
import { HOUR, MINUTE, SECOND } from '../../src/shared/rules/limits.js';
import { eraseRider, queueErasures } from '../account/erasure.js';
import { createDelivery } from '../dispatch/deliver.js';
import { sendNotice } from '../mail/notices.js';
import { queueLooseHolds } from '../payments/holds.js';
import { settleRide } from '../payments/settle.js';
import { reviewDueRides } from '../rides/deadlines.js';
import { iso } from '../time.js';
import { repeat } from './repeat.js';

/** @param {Context} context */
async function sweepExpired({ db, now }) {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', iso(now())).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', iso(now())).execute();
  // Kept a while, so that a late Confirm is told "expired" rather than "not found".
  await db
    .deleteFrom('offers')
    .where('expiresAt', '<', iso(now() - HOUR))
    .execute();
}

/** @type {[number, (context: Context) => Promise<void>][]} */
export const TIMERS = [
  [SECOND, reviewDueRides],
  [SECOND, queueLooseHolds],
  [5 * SECOND, queueErasures],
  [MINUTE, sweepExpired],
];

/**
 * Starts the job workers, and the timers that turn passed deadlines into jobs.
 * @param {Context} context
 */
export async function startBackgroundWork(context) {
  // No gateway call is under way yet, so any recorded attempt was cut off by the last stop.
  await context.db
    .updateTable('looseHolds')
    .set({ dueAt: iso(context.now()) })
    .execute();

  context.jobs.work({
    dispatch: createDelivery(context),
    settle: ({ rideId }) => settleRide(context, rideId),
    notice: (notice) => sendNotice(context, notice),
    unvault: ({ token }) => context.gateway.unvault(token),
    erase: ({ userId }) => eraseRider(context, userId),
  });
  const timers = TIMERS.map(([pause, task]) =>
    repeat(
      pause,
      () => task(context),
      (error) => context.log.warn({ timer: task.name, error }, 'timer failed'),
    ),
  );
  return () => Promise.all(timers.map((timer) => timer.stop()));
}
