import { CANCEL_REASONS, LINE_LABELS } from '../../../src/shared/rules/messages.js';
import { rideDetailFields } from '../../../src/shared/rules/rideDetails.js';
import { JOURNEY } from '../../../src/shared/rules/status.js';
import {
  describedBy,
  flag,
  instant,
  integer,
  listOf,
  named,
  oneOf,
  orNull,
  shape,
  text,
} from '../../platform/http/schemas.js';
import { cardFaceFields } from '../cards/schemas.js';
import { placeReply } from '../places/schemas.js';
import { classCodeReply, fareReply, routeReply } from '../quotes/schemas.js';

const STATUSES = [...JOURNEY, 'CANCELLED', 'NO_SHOW'];
export const statusReply = oneOf(STATUSES);

export const flightReply = {
  number: text,
  airline: orNull(text),
  origin: shape({ code: orNull(text), name: orNull(text), timezone: orNull(text) }),
  airport: text,
  terminal: orNull(text),
  departsAt: orNull(instant),
  scheduledAt: instant,
  arrivalAt: instant,
  state: oneOf(['EXPECTED', 'LANDED', 'CANCELLED', 'DIVERTED']),
};

const chargeReply = shape({
  reservationId: text,
  receiptNumber: text,
  operator: shape({ name: text, address: text, taxId: orNull(text), licence: orNull(text) }),
  customer: shape({ name: orNull(text), billingDetails: orNull(text) }),
  expenseReference: orNull(text),
  waitingMinutes: orNull(integer),
  lines: listOf(
    shape({ kind: oneOf(Object.keys(LINE_LABELS)), label: text, amount: integer }, { name: text }),
  ),
  total: integer,
  currency: text,
  capturedAt: orNull(instant),
  paymentStatus: oneOf(['AUTHORIZED', 'CAPTURED', 'REFUNDED', 'VOIDED', 'FAILED']),
  needsAuthentication: flag,
  due: integer,
  payments: listOf(shape({ ...cardFaceFields, amount: integer })),
  refunds: listOf(shape({ amount: integer, at: instant, kind: oneOf(['CORRECTION', 'OPERATOR']) })),
  refundPending: integer,
  extrasInReview: flag,
});

const assignmentReply = shape({
  reservationId: text,
  chauffeurFirstName: text,
  chauffeurPhotoUrl: orNull(text),
  backgroundCheckVerified: flag,
  vehicleMake: text,
  vehicleModel: text,
  vehicleColor: text,
  plate: text,
});

export const reservationSchema = {
  $id: 'Reservation',
  ...shape({
    id: text,
    reference: text,
    userId: text,
    version: integer,
    type: oneOf(['ON_DEMAND', 'PRE_ARRANGED']),
    status: statusReply,
    marketId: text,
    pickup: placeReply,
    dropoff: placeReply,
    pickupAt: instant,
    pickupLocal: text,
    pickupTimezone: text,
    classCode: classCodeReply,
    quoteId: text,
    fare: fareReply,
    route: orNull(routeReply),
    ...describedBy(rideDetailFields),
    flight: orNull(shape({ ...flightReply, minutesAfterLanding: integer, freeToCancel: flag })),
    meeting: orNull(
      shape({ airport: text, terminal: orNull(text), instructions: orNull(text), signName: orNull(text) }),
    ),
    freeWaitingMinutes: integer,
    isShared: flag,
    paymentMethodId: text,
    card: shape(cardFaceFields),
    cardExpiresFirst: flag,
    cancelFee: integer,
    cancelReason: orNull(oneOf(Object.keys(CANCEL_REASONS))),
    cancelNote: orNull(text),
    movedFrom: orNull(instant),
    timeline: shape({}, Object.fromEntries(STATUSES.map((status) => [status, instant]))),
    deadlines: shape({
      changeUntil: orNull(instant),
      carLateAt: orNull(instant),
      freeWaitingUntil: orNull(instant),
    }),
    assignment: orNull(assignmentReply),
    relay: shape({ phone: orNull(text), takesMessages: flag, until: orNull(instant), lastReply: integer }),
    charge: chargeReply,
    createdAt: instant,
    updatedAt: instant,
  }),
};

export const reservationReply = named(reservationSchema);
export const reservationOrNull = orNull(reservationSchema);
