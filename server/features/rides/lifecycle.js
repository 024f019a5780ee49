/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { CancelReason, Status } from '../../../src/shared/rules/types.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Hold, Ride } from './record.js' */
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { FRESH_START, withPayment } from './payment.js';
import { tokenFor } from './share.js';

/** @typedef {Pick<Ride, 'meeting' | 'freeWaitingMinutes' | 'flightId' | 'followed'>} Kerb */

/** @type {Kerb} */
const STREET = { meeting: null, freeWaitingMinutes: FREE_WAITING_MINUTES, flightId: null, followed: null };
/** @type {Ride['customer']} */
const NO_CUSTOMER = { name: null, billingDetails: null };
const ACCEPT_WITHIN = { ON_DEMAND: 5 * MINUTE, PRE_ARRANGED: 30 * MINUTE };

/**
 * What earlier moves have promised lasts until the rider chooses another time.
 * @param {string} pickupAt
 * @param {Ride} [edited]
 */
function timesFor(pickupAt, edited) {
  const fresh = { freeUntil: null, movedFrom: null, lateSince: null, waitsFrom: pickupAt };
  const { freeUntil, movedFrom, lateSince, waitsFrom } = edited?.pickupAt === pickupAt ? edited : fresh;
  return { freeUntil, movedFrom, lateSince, waitsFrom, toldPickupAt: pickupAt };
}

/**
 * The part of a ride that its quote decides.
 * @param {StoredQuote} quote
 * @param {number} now
 * @param {Ride} [edited] Keeps its clocks running if its type stays the same.
 */
export function quotedFields({ id, trip, classCode, fare, expiresAt }, now, edited) {
  /** @type {Ride['type']} */
  const type = trip.pickupAt === null ? 'ON_DEMAND' : 'PRE_ARRANGED';
  const kept = edited?.type === type ? edited : undefined;
  const pickupAt = trip.pickupAt ?? kept?.pickupAt ?? iso(now);
  return {
    type,
    quoteId: id,
    quotedAt: iso(Date.parse(expiresAt) - QUOTE_LIFE),
    market: trip.market,
    pickup: trip.pickup,
    dropoff: trip.dropoff,
    route: trip.route,
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, trip.pickupTimezone),
    pickupTimezone: trip.pickupTimezone,
    classCode,
    fare,
    acceptBy: kept?.acceptBy ?? iso(now + ACCEPT_WITHIN[type]),
    ...timesFor(pickupAt, kept),
  };
}

/**
 * The part of a ride that its card decides. The ride keeps the card's face, so that its receipt outlives it.
 * @param {Card} card
 * @param {Ride} [edited]
 */
export const cardFields = ({ id, brand, last4, expMonth, expYear }, edited) => ({
  paymentMethodId: id,
  card: { brand, last4 },
  cardExpiry: { expMonth, expYear },
  remindedOfCard: edited?.paymentMethodId === id && edited.remindedOfCard,
});

/**
 * @param {{ quote: StoredQuote, card: Card, details: RideDetails, hold: Hold, customer?: Ride['customer'], kerb?: Kerb }} booking
 * @param {number} now
 * @returns {Ride}
 */
export function newRide({ quote, card, details, hold, customer = NO_CUSTOMER, kerb = STREET }, now) {
  const createdAt = iso(now);
  return {
    id: quote.id,
    userId: quote.userId,
    version: 1,
    status: 'REQUESTED',
    timeline: { REQUESTED: createdAt },
    payment: { hold, captures: [], refunds: [], promised: null, waived: 0, asCharged: null, ...FRESH_START },
    dispatchSequence: 1,
    assignment: null,
    assignmentSequence: 0,
    boardedSequence: null,
    firstEta: null,
    heardAt: createdAt,
    relay: { phone: null, takesMessages: false, sequence: 0 },
    thread: { revision: 0, length: 0, fromRider: 0, lastReply: 0 },
    movedSequence: 0,
    stages: {},
    takenBack: null,
    extras: {},
    extrasInReview: null,
    deskActs: 0,
    cancelNote: null,
    cancelFee: 0,
    cancelReason: null,
    warnedOfWaiting: null,
    shareToken: tokenFor(details),
    customer,
    expenseReference: null,
    ...kerb,
    createdAt,
    updatedAt: createdAt,
    ...details,
    ...cardFields(card),
    ...quotedFields(quote, now),
  };
}

/**
 * @param {Ride} ride
 * @param {Status} status
 * @param {number} at
 * @returns {Ride}
 */
export function movedTo(ride, status, at) {
  const moved = { ...ride, status, timeline: { ...ride.timeline, [status]: iso(at) } };
  if (isOpen(status)) return moved;
  const { declines, retryAt } = ride.payment;
  const isCardBarred = declines > 0 && retryAt === null;
  // Google's terms do not let a route be kept, and what is owed now gets a fresh set of tries.
  return withPayment({ ...moved, route: null }, isCardBarred ? {} : FRESH_START);
}

/**
 * @param {Ride} ride
 * @param {CancelReason} reason
 * @param {number} now
 * @param {number} [fee]
 * @returns {Ride}
 */
export const cancelled = (ride, reason, now, fee = 0) => ({
  ...movedTo(ride, 'CANCELLED', now),
  cancelReason: reason,
  cancelFee: fee,
  dispatchSequence: ride.dispatchSequence + (reason === 'DISPATCH' ? 0 : 1),
});

/** @param {Ride} ride */
export const closedAtOf = ({ status, timeline }) => (isOpen(status) ? null : (timeline[status] ?? null));
