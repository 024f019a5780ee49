/** @import { Reservation } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from './record.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { RELAY_OUTLASTS } from '../../../src/shared/rules/relay.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { iso } from '../../platform/time.js';
import { chargeOf } from './charge.js';
import { cardExpiresFirst, deadlinesOf } from './deadlines.js';
import { closedAtOf } from './lifecycle.js';
import { referenceOf } from './reference.js';

/** @param {Ride} ride */
function relayOf(ride) {
  const closedAt = closedAtOf(ride);
  return {
    phone: ride.relay.phone,
    takesMessages: ride.relay.takesMessages,
    until: closedAt && iso(Date.parse(closedAt) + RELAY_OUTLASTS),
    lastReply: ride.thread.lastReply,
  };
}

/** @param {Ride} ride */
export const meetingOf = ({ meeting, passengerName, customer }) =>
  meeting && { ...meeting, signName: passengerName ?? customer.name };

/** @param {Ride} ride */
const flightOf = ({ followed }) =>
  followed && {
    ...followed.flight,
    minutesAfterLanding: Math.round(followed.gap / MINUTE),
    freeToCancel: followed.freeToCancel,
  };

/**
 * What a rider may see of a ride.
 * @param {Ride} ride
 * @returns {Reservation}
 */
export const reservationOf = (ride) => ({
  id: ride.id,
  reference: referenceOf(ride.id),
  userId: ride.userId,
  version: ride.version,
  type: ride.type,
  status: ride.status,
  marketId: ride.market.id,
  pickup: ride.pickup,
  dropoff: ride.dropoff,
  pickupAt: ride.pickupAt,
  pickupLocal: ride.pickupLocal,
  pickupTimezone: ride.pickupTimezone,
  classCode: ride.classCode,
  quoteId: ride.quoteId,
  fare: ride.fare,
  route: ride.route,
  ...detailsOf(ride),
  flight: flightOf(ride),
  meeting: meetingOf(ride),
  freeWaitingMinutes: ride.freeWaitingMinutes,
  isShared: ride.shareToken !== null,
  paymentMethodId: ride.paymentMethodId,
  card: ride.card,
  cardExpiresFirst: cardExpiresFirst(ride),
  cancelFee: ride.cancelFee,
  cancelReason: ride.cancelReason,
  cancelNote: ride.cancelNote,
  movedFrom: ride.movedFrom,
  timeline: ride.timeline,
  deadlines: deadlinesOf(ride),
  assignment: ride.assignment && { reservationId: ride.id, ...ride.assignment },
  relay: relayOf(ride),
  charge: chargeOf(ride),
  createdAt: ride.createdAt,
  updatedAt: ride.updatedAt,
});
