/** @import { NavigationState } from '@react-navigation/native' */
/** @import { Reservation } from './rules/types.js' */
import { CommonActions } from '@react-navigation/native';
import { isOpen } from './rules/status.js';

/** @param {Reservation} ride */
export const hasReceipt = (ride) => !isOpen(ride.status) && ride.charge.total > 0;

/** @param {Reservation} ride */
export const needsAnotherCard = (ride) => ride.charge.paymentStatus === 'FAILED';

/** @param {Reservation} ride */
export const endedWithoutRider = ({ status, cancelReason }) =>
  status === 'NO_SHOW' || (status === 'CANCELLED' && cancelReason !== 'RIDER');

/** @param {Reservation} ride */
export const hasThread = ({ relay }) => relay.takesMessages || relay.lastReply > 0;

/** @param {Reservation} ride A closed one. */
export const endedAt = ({ closedAt, updatedAt }) => closedAt ?? updatedAt;

/**
 * Where tapping a ride leads.
 * @param {Reservation} ride
 */
export const screenFor = (ride) => (hasReceipt(ride) ? 'Receipt' : 'RideStatus');

/**
 * Leaves Home as it is, with only these screens above it.
 * @param {{ name: string, params: object }[]} screens
 */
export const showAboveHome = (screens) => (/** @type {NavigationState} */ state) =>
  CommonActions.reset({
    index: screens.length,
    routes: [{ name: 'Home', key: state.routes[0].key }, ...screens],
  });

/**
 * Shows a ride that has just been booked, directly above Home, so that going back never leads to Confirm.
 * @param {Reservation} ride
 */
export const showBookedRide = (ride) => showAboveHome([{ name: screenFor(ride), params: { id: ride.id } }]);
