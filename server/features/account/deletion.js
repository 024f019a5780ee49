/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Rider } from '../riders/riders.js' */
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { isCancellable } from '../booking/cancel.js';
import { queueLetter } from '../riders/letters.js';
import { endSessions } from '../riders/sessions.js';
import { feeToCancel } from '../rides/deadlines.js';
import { cancelled } from '../rides/lifecycle.js';
import { openRidesOf, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { wakeViewersOf } from '../sharing/links.js';

/**
 * @param {Context} context
 * @param {(trx: Database) => Promise<Rider>} lock Locks the rider, once it is sure that the caller may still ask.
 * @param {Record<string, number>} expectedFees The fee that the rider saw for each ride.
 */
export const requestDeletion = (context, lock, expectedFees) =>
  withRides(context, async ({ trx, jobs, save }) => {
    const rider = await lock(trx);
    const userId = rider.id;
    const rides = (await openRidesOf(trx, userId).forUpdate().execute())
      .map(({ record }) => record)
      .filter(isCancellable);
    const now = context.now();
    if (rides.some((ride) => feeToCancel(ride, now) > (expectedFees[ride.id] ?? 0))) {
      throw new Problem('FEE_CHANGED', { reservations: rides.map(reservationOf) });
    }
    for (const ride of rides)
      await save(ride, cancelled(ride, 'ACCOUNT_DELETED', now, feeToCancel(ride, now)));
    await trx
      .updateTable('users')
      .set({ deletionRequestedAt: iso(now) })
      .where('id', '=', userId)
      .execute();
    await trx
      .deleteFrom('codes')
      .where(({ eb, or }) => or([eb('email', '=', rider.email), eb('userId', '=', userId)]))
      .execute();
    await trx.deleteFrom('passkeys').where('userId', '=', userId).execute();
    await trx.deleteFrom('knownDevices').where('userId', '=', userId).execute();
    await endSessions(trx, 'userId', userId).execute();
    await wakeViewersOf(trx, userId);
    await queueLetter(trx, jobs, rider, 'farewell');
  });
