// Format 1 is the flat record of 0.1.0 and 0.2.0. It has no `format` field.
/** @import { Ride } from '../record.js' */
import { FREE_WAITING_MINUTES } from '../../../../src/shared/rules/changes.js';
import { detailsOf } from '../../../../src/shared/rules/rideDetails.js';
import { isBeforeBoarding, isOpen } from '../../../../src/shared/rules/status.js';
import { legIdOf } from '../legId.js';
import { newBill } from '../bill/facts.js';
import { withBillOfFormat1 } from './billOfFormat1.js';

/**
 * Who moved a pickup was not kept, so it is worked out here once.
 * @param {Record<string, any>} old
 */
function moverOf({ followed, movedSequence, movedFrom }) {
  if (followed?.movedAt) return 'FLIGHT';
  return movedSequence > 0 || movedFrom ? 'DISPATCH' : null;
}

/**
 * A rider who has boarded awaits no flight, so the waiting that they were charged stands.
 * @param {Record<string, any>} old
 * @returns {Pick<Ride['schedule'], 'flightRowId' | 'awaited' | 'followed'>}
 */
function flightOf({ flightId = null, flightNumber, followed, pickupAt, status }) {
  const isAwaited = flightNumber && !followed && isBeforeBoarding(status);
  return {
    flightRowId: flightId,
    awaited: isAwaited ? { flightId: null, pickupAt, minutesAfterLanding: null } : null,
    followed: followed
      ? {
          ...followed,
          flight: { id: legIdOf(followed.flight), ...followed.flight },
          isCurrent: true,
          notBefore: null,
          graceUntil: null,
          earlier: [],
        }
      : null,
  };
}

/**
 * Fields that 0.1.0 did not write take the value that they have on a plain ride.
 * @param {Record<string, any>} old
 * @returns {Ride}
 */
export function fromFormat1(old) {
  const { status, timeline, pickupAt, payment } = old;
  /** @type {Ride} */
  const ride = {
    format: 2,
    id: old.id,
    userId: old.userId,
    isForReview: false,
    version: old.version,
    type: old.type,
    status,
    timeline,
    closedAt: isOpen(status) ? null : (timeline[status] ?? old.updatedAt),
    cancelReason: old.cancelReason,
    cancelNote: old.cancelNote ?? null,
    quoteId: old.quoteId,
    quotedAt: old.quotedAt ?? old.createdAt,
    market: { ...old.market, operator: { taxId: null, licence: null, ...old.market.operator } },
    classCode: old.classCode,
    shareToken: old.shareToken ?? null,
    thread: old.thread ?? { revision: 0, length: 0, fromRider: 0, lastReply: 0 },
    deskActs: old.deskActs ?? 0,
    createdAt: old.createdAt,
    updatedAt: old.updatedAt,
    details: detailsOf(old),
    itinerary: {
      pickup: old.pickup,
      chosenPickup: null,
      dropoff: old.dropoff,
      route: old.route,
      meeting: old.meeting ? { ...old.meeting, terminalFrom: null } : null,
    },
    schedule: {
      pickupAt,
      pickupLocal: old.pickupLocal,
      timezone: old.pickupTimezone,
      acceptBy: old.acceptBy,
      freeUntil: old.freeUntil ?? null,
      movedFrom: old.movedFrom ?? null,
      movedBy: moverOf(old),
      replans: 0,
      toldPickupAt: old.toldPickupAt ?? pickupAt,
      waitsFrom: old.waitsFrom ?? pickupAt,
      lateSince: old.lateSince ?? null,
      freeWaitingMinutes: old.freeWaitingMinutes ?? FREE_WAITING_MINUTES,
      warnedOfWaiting: old.warnedOfWaiting ?? null,
      ...flightOf(old),
    },
    dispatch: {
      sequence: old.dispatchSequence,
      booker: null,
      assignment: old.assignment && { chauffeurPhotoUrl: null, ...old.assignment },
      assignmentSequence: old.assignmentSequence,
      boardedSequence: old.boardedSequence ?? (timeline.ON_BOARD ? 0 : null),
      movedSequence: old.movedSequence ?? 0,
      firstEta: old.firstEta ?? null,
      heardAt: old.heardAt ?? old.updatedAt,
      relay: old.relay ?? { phone: null, takesMessages: false, sequence: 0 },
      stages: old.stages ?? {},
      takenBack: old.takenBack ?? null,
      changes: [],
    },
    bill: newBill(old.fare, old.customer ?? { name: null, billingDetails: null }),
    payment: {
      methodId: old.paymentMethodId,
      card: old.card,
      cardExpiry: old.cardExpiry ?? null,
      remindedOfCard: old.remindedOfCard ?? false,
      hold: payment.hold,
      declines: payment.declines,
      retryAt: payment.retryAt,
      needsAuthentication: payment.needsAuthentication ?? false,
      failure: payment.declines > 0 ? { since: old.updatedAt, isWithDesk: false } : null,
      setbacks: payment.setbacks ?? 0,
      pausedUntil: payment.pausedUntil ?? null,
      refundWait: null,
    },
  };
  return withBillOfFormat1(ride, old);
}
