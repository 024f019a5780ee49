/** @import { Act } from './act.js' */
import { isBeforeBoarding, isOpen } from '../../../../src/shared/rules/status.js';
import { awaitsItsEnding, balanceOf, mayHaveEnded } from '../../rides/bill/balance.js';
import { approved, withSalesExplained } from '../../rides/bill/facts.js';
import { cancelled, closedAs } from '../../rides/lifecycle.js';
import { awaitsFlight } from '../../rides/waiting.js';
import { cardOf, sum } from './act.js';

/** @type {Act} */
export const cancel = {
  title: 'Cancel free',
  isOffered: (ride) => isOpen(ride.status) && !awaitsItsEnding(ride),
  plan: (ride, _form, now) => ({
    after: cancelled(ride, 'OPERATOR', now),
    amount: ride.bill.fare.total,
    button: `Cancel, and charge none of ${sum(ride, ride.bill.fare.total)}`,
    effect:
      'The ride ends with no fee, any hold is released, and dispatch and the rider are told. This cannot be undone.',
  }),
};

/** @type {Act} */
export const keep = {
  title: 'Keep the booking',
  isOffered: (ride, now) => mayHaveEnded(ride) && now < Date.parse(ride.schedule.pickupAt),
  plan: (ride, _form, now) => ({
    after: approved(ride, now),
    amount: ride.bill.fare.total,
    button: `Keep the booking at ${sum(ride, ride.bill.fare.total)}`,
    effect: `For a ride that the rider still wants. Its fare is held on the ${cardOf(ride)} again, and charged when it ends.`,
  }),
};

/** @type {Act} */
export const complete = {
  title: 'Close as completed',
  isOffered: (ride, now) =>
    awaitsItsEnding(ride) ||
    ride.status === 'ON_BOARD' ||
    (isOpen(ride.status) && ride.dispatch.assignment !== null && now > Date.parse(ride.schedule.pickupAt)),
  plan(ride, _form, now) {
    const closed = withSalesExplained(closedAs(ride, 'COMPLETED', now));
    // One that was paid before a restore may have been at the price of a lost edit, so no more is taken unasked.
    const after = awaitsItsEnding(ride) ? closed : approved(closed, now);
    const amount = balanceOf(after).due;
    const doubt =
      isBeforeBoarding(ride.status) && awaitsFlight(ride)
        ? 'Nobody is known to have boarded, and the flight is not known to have landed. '
        : '';
    return {
      after,
      amount,
      button: `Close, and charge ${sum(ride, amount)}`,
      effect: `${doubt}For a ride that was driven, but that dispatch never ended. ${sum(ride, amount)} is charged to the ${cardOf(ride)}. The receipt gives no drop-off time, and dispatch is not told.`,
    };
  },
};
