/** @import { Context } from '../../context.js' */
/** @import { Ride } from '../rides/record.js' */
import { canCancel } from '../../../src/shared/rules/changes.js';
import { ownedBy, Problem } from '../../platform/problem.js';
import { awaitsItsEnding } from '../rides/bill/balance.js';
import { feeToCancel } from '../rides/deadlines.js';
import { cancelled } from '../rides/lifecycle.js';
import { changeRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';

/** @param {Ride} ride */
export const isCancellable = (ride) => canCancel(ride) && !awaitsItsEnding(ride);

/**
 * @param {Context} context
 * @param {{ id: string, userId: string, expectedFee: number }} request
 */
export const cancelRide = (context, { id, userId, expectedFee }) =>
  changeRide(context, id, (ride) => {
    if (ownedBy(ride, userId).status === 'CANCELLED') return ride;
    if (!isCancellable(ride)) throw new Problem('CANCEL_LOCKED');
    const now = context.now();
    const fee = feeToCancel(ride, now);
    if (fee > expectedFee) throw new Problem('FEE_CHANGED', { fee, reservation: reservationOf(ride) });
    return cancelled(ride, 'RIDER', now, fee);
  });
