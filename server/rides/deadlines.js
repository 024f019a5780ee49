/** @import { Context } from '../context.js' */
import { iso } from '../time.js';
import { cancelled, nextLapse } from './lifecycle.js';
import { withRides } from './store.js';

const BATCH = 50;

/**
 * Cancels rides whose deadline has passed. Saving the others queues the payment step that fell due.
 * @param {Context} context
 */
export async function reviewDueRides(context) {
  const reviewed = await withRides(context, async ({ trx, save }) => {
    const now = context.now();
    const due = await trx
      .selectFrom('rides')
      .select('record')
      .where('dueAt', '<=', iso(now))
      .orderBy('dueAt')
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { record: ride } of due) {
      const lapse = nextLapse(ride);
      await save(ride, lapse && lapse.at <= now ? cancelled(ride, lapse.reason, now) : ride);
    }
    return due.length;
  });
  if (reviewed === BATCH) await reviewDueRides(context);
}
