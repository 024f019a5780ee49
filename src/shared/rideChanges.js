/** @import { Reservation } from './rules/types.js' */
/** @import { RideDetails } from './types.js' */
import { needsAnotherCard } from './rides.js';

/** @typedef {Partial<RideDetails & Pick<Reservation, 'quoteId' | 'paymentMethodId'> & { flightId: string, minutesAfterLanding: number }>} RideChanges */

/**
 * The leg and the minutes after landing are left out. A ride lacks them while its flight cannot be found, and
 * they change only with the time, which is compared.
 * @param {RideChanges} changes
 */
const fieldsOf = ({ flightId, minutesAfterLanding, ...changes }) =>
  /** @type {(keyof typeof changes)[]} */ (Object.keys(changes));

/**
 * Choosing a declined card again asks for another try, which is not done while the payment still fails.
 * @param {Reservation} ride
 * @param {RideChanges} changes
 */
export const isApplied = (ride, changes) =>
  fieldsOf(changes).every((field) => ride[field] === changes[field]) &&
  !(changes.paymentMethodId && needsAnotherCard(ride));

/**
 * Whether changes made to `opened` would undo a later change, such as dispatch's to the time, or put an unseen amount on a card.
 * @param {Reservation} opened
 * @param {Reservation} current
 * @param {RideChanges} changes
 */
export const conflicts = (opened, current, changes) =>
  fieldsOf(changes).some((field) => current[field] !== opened[field] && current[field] !== changes[field]) ||
  (changes.quoteId !== undefined && current.pickupAt !== opened.pickupAt) ||
  (changes.paymentMethodId !== undefined && current.charge.total !== opened.charge.total);
