/** @import { Reservation } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from './record.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { RELAY_OUTLASTS } from '../../../src/shared/rules/relay.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { iso } from '../../platform/time.js';
import { feeOf } from './bill/balance.js';
import { chargeOf } from './bill/charge.js';
import { cardExpiresFirst, deadlinesOf } from './deadlines.js';
import { meetingOf } from './meeting.js';
import { referenceOf } from './reference.js';

/** @param {Ride} ride */
const relayOf = ({ closedAt, thread, dispatch: { relay } }) => ({
  phone: relay.phone,
  takesMessages: relay.takesMessages,
  until: closedAt && iso(Date.parse(closedAt) + RELAY_OUTLASTS),
  lastReply: thread.lastReply,
});

/** @param {Ride} ride */
const flightOf = ({ schedule: { followed, pickupAt } }) =>
  followed && {
    ...followed.flight,
    minutesAfterLanding: Math.round(
      (pickupAt === followed.notBefore
        ? Date.parse(pickupAt) - Date.parse(followed.flight.arrivalAt)
        : followed.gap) / MINUTE,
    ),
    freeToCancel: followed.freeToCancel,
    isCurrent: followed.isCurrent,
  };

/**
 * What a rider may see of a ride.
 * @param {Ride} ride
 * @returns {Reservation}
 */
export function reservationOf(ride) {
  const { itinerary, schedule, payment } = ride;
  const { assignment } = ride.dispatch;
  return {
    id: ride.id,
    reference: referenceOf(ride.id),
    userId: ride.userId,
    version: ride.version,
    type: ride.type,
    status: ride.status,
    marketId: ride.market.id,
    pickup: itinerary.pickup,
    chosenPickup: itinerary.chosenPickup,
    dropoff: itinerary.dropoff,
    pickupAt: schedule.pickupAt,
    pickupLocal: schedule.pickupLocal,
    pickupTimezone: schedule.timezone,
    classCode: ride.classCode,
    quoteId: ride.quoteId,
    fare: ride.bill.fare,
    route: itinerary.route,
    ...detailsOf(ride.details),
    flight: flightOf(ride),
    meeting: meetingOf(ride),
    freeWaitingMinutes: schedule.freeWaitingMinutes,
    isShared: ride.shareToken !== null,
    paymentMethodId: payment.methodId,
    card: payment.card,
    cardExpiresFirst: cardExpiresFirst(ride),
    cancelFee: feeOf(ride),
    cancelReason: ride.cancelReason,
    cancelNote: ride.cancelNote,
    movedFrom: schedule.movedFrom,
    movedBy: schedule.movedFrom === null ? null : schedule.movedBy,
    timeline: ride.timeline,
    closedAt: ride.closedAt,
    deadlines: deadlinesOf(ride),
    assignment: assignment && { reservationId: ride.id, ...assignment },
    chauffeurChanges: ride.dispatch.changes,
    relay: relayOf(ride),
    charge: chargeOf(ride),
    createdAt: ride.createdAt,
    updatedAt: ride.updatedAt,
  };
}
