/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { CancelReason, Customer, Status } from '../../../src/shared/rules/types.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Where } from './meeting.js' */
/** @import { Booker, Hold, Ride } from './record.js' */
/** @import { Arrival } from './schedule.js' */
import { isOpen } from '../../../src/shared/rules/status.js';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { newBill, withFare, withFee } from './bill/facts.js';
import { newDispatchState } from './dispatchState.js';
import { newItinerary, rerouted, withRouteForgotten } from './itinerary.js';
import { newPayment, withTriesAfterEnding } from './payment.js';
import { FORMAT } from './record.js';
import { newSchedule, typeOf } from './schedule.js';
import { tokenFor } from './share.js';

/** @param {StoredQuote} quote */
const quotedFields = ({ id, trip, classCode, expiresAt }) => ({
  type: typeOf(trip),
  quoteId: id,
  quotedAt: iso(Date.parse(expiresAt) - QUOTE_LIFE),
  market: trip.market,
  classCode,
});

/**
 * @param {{ quote: StoredQuote, card: Card, hold: Hold, details: RideDetails, plan: { where: Where, arrival: Arrival }, customer: Customer, booker: Booker, isForReview?: boolean }} booking
 * @param {number} now
 * @returns {Ride}
 */
export function newRide(
  { quote, card, hold, details, plan: { where, arrival }, customer, booker, isForReview = false },
  now,
) {
  const createdAt = iso(now);
  return {
    format: FORMAT,
    id: quote.id,
    userId: quote.userId,
    isForReview,
    version: 1,
    status: 'REQUESTED',
    timeline: { REQUESTED: createdAt },
    closedAt: null,
    cancelReason: null,
    cancelNote: null,
    ...quotedFields(quote),
    shareToken: tokenFor(details),
    thread: { revision: 0, length: 0, fromRider: 0, lastReply: 0 },
    deskActs: 0,
    createdAt,
    updatedAt: createdAt,
    details,
    itinerary: newItinerary(quote.trip, where),
    schedule: newSchedule(quote.trip, arrival, now),
    dispatch: newDispatchState(booker, createdAt),
    bill: newBill(quote.fare, customer),
    payment: newPayment(card, hold),
  };
}

/** @type {(ride: Ride, quote: StoredQuote) => Ride} Its time and its pickup are set first, since a flight has a say in both. */
export const requoted = (ride, quote) => ({
  ...withFare(rerouted(ride, quote.trip), quote.fare),
  ...quotedFields(quote),
});

/**
 * Ends a ride and leaves its timeline alone, for when nobody saw the moment.
 * @param {Ride} ride
 * @param {Status} status
 * @param {number} at
 */
export function closedAs(ride, status, at) {
  return withTriesAfterEnding(withRouteForgotten({ ...ride, status, closedAt: iso(at) }));
}

/**
 * @param {Ride} ride
 * @param {Status} status
 * @param {number} at
 * @returns {Ride}
 */
export function movedTo(ride, status, at) {
  const moved = { ...ride, status, timeline: { ...ride.timeline, [status]: iso(at) } };
  return isOpen(status) ? moved : closedAs(moved, status, at);
}

/**
 * @param {Ride} ride
 * @param {CancelReason} reason
 * @param {number} now
 * @param {number} [fee]
 * @returns {Ride}
 */
export const cancelled = (ride, reason, now, fee = 0) => ({
  ...withFee(movedTo(ride, 'CANCELLED', now), fee),
  cancelReason: reason,
});
