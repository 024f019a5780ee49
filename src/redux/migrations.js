/** @import { MigrationManifest, PersistedState } from 'redux-persist' */
/** @import { Reservation } from '../shared/rules/types.js' */
/** @import { Saved } from './slices/saved.js' */
import { FREE_WAITING_MINUTES } from '../shared/rules/changes.js';
import { sumOf } from '../shared/rules/money.js';
import { isOpen } from '../shared/rules/status.js';

/** @param {Reservation} ride */
function dueOf({ status, charge }) {
  const owing =
    charge.paymentStatus === 'FAILED' || (charge.paymentStatus === 'AUTHORIZED' && !isOpen(status));
  return owing ? charge.total - sumOf(charge.payments) : 0;
}

/**
 * Stands in for the fields that 0.2.0 added, until the API's own copy of the ride arrives.
 * @param {Reservation} ride
 * @returns {Reservation}
 */
const withAddedFields = (ride) => ({
  ...ride,
  cardExpiresFirst: false,
  passengerName: null,
  passengerPhone: null,
  flightNumber: null,
  flight: null,
  meeting: null,
  freeWaitingMinutes: FREE_WAITING_MINUTES,
  deadlines: { ...ride.deadlines, freeWaitingUntil: null },
  isShared: false,
  reference: '',
  cancelNote: null,
  movedFrom: null,
  marketId: '',
  relay: {
    phone: null,
    takesMessages: false,
    until: isOpen(ride.status) ? null : ride.updatedAt,
    lastReply: 0,
  },
  charge: {
    ...ride.charge,
    due: dueOf(ride),
    refunds: [],
    customer: { name: null, billingDetails: null },
    expenseReference: null,
    waitingMinutes: null,
    needsAuthentication: false,
    refundPending: 0,
    extrasInReview: false,
    operator: { ...ride.charge.operator, taxId: null, licence: null },
  },
});

/**
 * Likewise for 0.3.0's. What a payment was for, a flight's id and who named a terminal are not known until then.
 * @param {Reservation} ride
 * @returns {Reservation}
 */
const withLaterFields = (ride) => ({
  ...ride,
  chosenPickup: null,
  chauffeurChanges: [],
  movedBy: ride.movedFrom === null ? null : ride.flight ? 'FLIGHT' : 'DISPATCH',
  flight: ride.flight && { ...ride.flight, id: '', isCurrent: true },
  meeting: ride.meeting && { ...ride.meeting, terminalFrom: null },
  closedAt: isOpen(ride.status) ? null : (ride.timeline[ride.status] ?? ride.updatedAt),
  charge: {
    ...ride.charge,
    payments: ride.charge.payments.map((payment) => ({ ...payment, paidFor: [] })),
    refunds: ride.charge.refunds.map((refund) => ({ ...refund, toCard: true })),
    documents: [],
  },
});

/**
 * @param {Saved['rides']} rides
 * @param {(ride: Reservation) => Reservation} upgrade
 */
const upgradedRides = (rides, upgrade) =>
  Object.fromEntries(Object.values(rides).map((ride) => [ride.id, upgrade(ride)]));

/**
 * How to bring what is stored up to each version.
 * @type {MigrationManifest}
 */
export const MIGRATIONS = {
  2(stored) {
    const { owner, rides = {} } = /** @type {Partial<Saved>} */ (stored);
    return /** @type {PersistedState} */ ({
      ...stored,
      owner: owner
        ? { ...owner, language: 'en', hasChosenLanguage: false, phoneLocale: null, billingDetails: null }
        : null,
      rides: upgradedRides(rides, withAddedFields),
    });
  },
  3(stored) {
    const {
      rides = {},
      lastDay: _dropped,
      ...kept
    } = /** @type {PersistedState & Partial<Saved> & { lastDay?: string }} */ (stored);
    return /** @type {PersistedState} */ ({ ...kept, rides: upgradedRides(rides, withLaterFields) });
  },
};
