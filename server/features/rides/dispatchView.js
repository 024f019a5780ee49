// A ride as dispatch sees it, and whether a change to it is worth a message.
/** @import { Booker, Ride } from './record.js' */
import { fareLines } from '../../../src/shared/rules/lines.js';
import { detailsOf } from '../../../src/shared/rules/rideDetails.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { inEnglishOnly } from '../../../src/shared/rules/translations.js';
import { deadlinesOf } from './deadlines.js';
import { meetingOf } from './meeting.js';
import { referenceOf } from './reference.js';
import { shareUrlOf } from './share.js';

/** @param {{ address: string, lat: number, lng: number }} place */
const stopOf = ({ address, lat, lng }) => ({ address, lat, lng });

/**
 * @param {Ride} ride
 * @param {Booker | null} booker
 * @param {string | null} publicUrl
 */
export function rideForDispatch(ride, booker, publicUrl) {
  const { details, itinerary, schedule, shareToken } = ride;
  const { fare } = ride.bill;
  const meeting = meetingOf(ride);
  const forGuest = details.passengerName !== null;
  return {
    reference: referenceOf(ride.id),
    type: ride.type,
    market: ride.market.id,
    classCode: ride.classCode,
    pickup: stopOf(itinerary.pickup),
    dropoff: stopOf(itinerary.dropoff),
    pickupAt: schedule.toldPickupAt,
    pickupTimezone: schedule.timezone,
    acceptBy: schedule.acceptBy,
    ...detailsOf(details),
    passengerName: details.passengerName ?? booker?.name ?? null,
    passengerPhone: details.passengerPhone ?? booker?.phone ?? null,
    forGuest,
    booker,
    shareUrl: forGuest && publicUrl !== null && shareToken ? shareUrlOf(publicUrl, shareToken) : null,
    flight: schedule.followed?.flight ?? null,
    meeting: meeting && inEnglishOnly(meeting),
    freeWaitingMinutes: schedule.freeWaitingMinutes,
    freeWaitingUntil: deadlinesOf(ride).freeWaitingUntil,
    distanceMeters: itinerary.route?.distanceMeters ?? null,
    currency: fare.currency,
    fare: { lines: fareLines(fare).map(inEnglishOnly), total: fare.total },
  };
}

/**
 * Leaves out what drifts with each minute of a flight, and with dispatch's own arrival. Those go with the next message.
 * @param {Ride} ride
 */
function worthTelling(ride) {
  const { flight, freeWaitingUntil, ...rest } = rideForDispatch(ride, ride.dispatch.booker, '');
  return JSON.stringify([rest, flight?.id, flight?.terminal, flight?.state]);
}

/**
 * Dispatch needs no word of an ending that it reported itself.
 * @param {Ride} before
 * @param {Ride} after
 */
export const isNewsToDispatch = (before, after) =>
  isOpen(after.status)
    ? worthTelling(before) !== worthTelling(after)
    : isOpen(before.status) && after.cancelReason !== null && after.cancelReason !== 'DISPATCH';
