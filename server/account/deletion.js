/** @import { Context } from '../context.js' */
import { canCancel } from '../../src/shared/rules/changes.js';
import { Problem } from '../problem.js';
import { cancelled, feeToCancel } from '../rides/lifecycle.js';
import { withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { iso } from '../time.js';
import { lockRider } from './riders.js';

/**
 * @param {Context} context
 * @param {string} userId
 * @param {Record<string, number>} expectedFees The fee that the rider saw for each ride.
 */
export const requestDeletion = (context, userId, expectedFees) =>
  withRides(context, async ({ trx, lockOpenRides, save }) => {
    await lockRider(trx, userId);
    const rides = (await lockOpenRides(userId)).filter(canCancel);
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
    await context.sessions.revoke(trx, 'userId', userId);
  });
