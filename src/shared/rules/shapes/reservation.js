import Type from 'typebox';
import { TEXT_RULES } from '../inputs.js';
import { STATUSES } from '../status.js';
import { cardFaceShape } from './cards.js';
import { chargeShape } from './charge.js';
import { followedFlightShape } from './flights.js';
import {
  count,
  decimal,
  described,
  fieldsNamed,
  flag,
  instant,
  integer,
  oneOf,
  orNull,
  shape,
  text,
  typed,
  withOptions,
} from './parts.js';
import { placeShape, pointShape } from './places.js';
import { classCodeShape, fareShape, routeShape } from './quotes.js';
import { translationsOf } from './translations.js';

export const rideTypeShape = oneOf(['ON_DEMAND', 'PRE_ARRANGED']);

export const statusShape = oneOf(STATUSES);

export const cancelReasonShape = oneOf([
  'RIDER',
  'ACCOUNT_DELETED',
  'DISPATCH',
  'NOT_ACCEPTED',
  'NO_CHAUFFEUR',
  'NO_WORD',
  'UNPAID',
  'OPERATOR',
]);

/** A booking or an edit sends any of these, and the reservation gives them all back. */
export const rideDetailsShape = shape({
  passengers: withOptions(count, { minimum: 1, 'x-problems': { minimum: 'TOO_FEW_PASSENGERS' } }),
  bags: count,
  note: typed(TEXT_RULES.note),
  passengerName: described(orNull(typed(TEXT_RULES.guestName)), "A guest's; null when the rider travels."),
  passengerPhone: orNull(typed(TEXT_RULES.guestPhone)),
  flightNumber: orNull(typed(TEXT_RULES.flight)),
});

export const timelineShape = shape(fieldsNamed(STATUSES, Type.Optional(instant)), {
  description: 'When each status was reached. Those that were skipped, or that nobody saw, are absent.',
});

export const meetingShape = shape(
  {
    airport: described(text, 'Its code.'),
    terminal: described(orNull(text), 'Its name. Null if neither the flight nor the rider has named one.'),
    terminalFrom: described(orNull(oneOf(['FLIGHT', 'RIDER'])), 'Who named it.'),
    instructions: orNull(text),
    signName: orNull(text),
    translations: translationsOf('terminal', 'instructions'),
  },
  { title: 'Meeting' },
);

export const deadlinesShape = shape(
  {
    changeUntil: described(orNull(instant), 'The last instant to edit or cancel free.'),
    carLateAt: described(orNull(instant), 'From here a car that has not arrived can be cancelled free.'),
    freeWaitingUntil: orNull(instant),
  },
  { description: "Instants at which the rider's options change; null where time plays no part." },
);

export const assignmentShape = shape(
  {
    reservationId: text,
    chauffeurFirstName: text,
    chauffeurPhotoUrl: orNull(text),
    backgroundCheckVerified: flag,
    vehicleMake: text,
    vehicleModel: text,
    vehicleColor: text,
    plate: text,
  },
  { title: 'Assignment' },
);

const chauffeurChangeShape = shape({
  kind: described(oneOf(['CHAUFFEUR', 'CAR']), 'With `CAR` the chauffeur stays.'),
  chauffeurFirstName: described(orNull(text), 'Who comes from then on. Null if nobody does yet.'),
  at: instant,
});

export const relayShape = shape(
  {
    phone: orNull(text),
    takesMessages: flag,
    until: described(orNull(instant), 'Null while the ride is open.'),
    lastReply: described(integer, "The number of the chauffeur's latest message, or 0."),
  },
  { description: 'How the chauffeur is reached, through dispatch.' },
);

export const reservationShape = shape(
  {
    id: text,
    reference: described(text, 'For reading aloud.'),
    userId: text,
    version: integer,
    type: rideTypeShape,
    status: statusShape,
    marketId: text,
    pickup: placeShape,
    chosenPickup: described(
      orNull(placeShape),
      "The place that the rider gave, if the flight's terminal has taken its place.",
    ),
    dropoff: placeShape,
    pickupAt: instant,
    pickupLocal: described(text, 'The wall-clock time at the pickup, as `YYYY-MM-DDTHH:mm`.'),
    pickupTimezone: text,
    classCode: classCodeShape,
    quoteId: text,
    fare: fareShape,
    route: described(
      orNull(routeShape),
      'Dropped when the ride closes. Its line is empty 30 days after the quote.',
    ),
    ...rideDetailsShape.properties,
    flight: described(orNull(followedFlightShape), 'Null while no flight is followed.'),
    meeting: described(orNull(meetingShape), 'Null unless the pickup is in an airport.'),
    freeWaitingMinutes: integer,
    isShared: flag,
    paymentMethodId: text,
    card: cardFaceShape,
    cardExpiresFirst: described(flag, 'The card expires before the pickup.'),
    cancelFee: described(integer, 'The cancellation or no-show fee incurred, else 0.'),
    cancelReason: orNull(cancelReasonShape),
    cancelNote: described(orNull(text), "Dispatch's own words."),
    movedFrom: described(
      orNull(instant),
      'The time that the rider booked, if dispatch or the flight has moved the pickup since.',
    ),
    movedBy: described(orNull(oneOf(['FLIGHT', 'DISPATCH'])), 'Which of them moved it last.'),
    timeline: timelineShape,
    closedAt: described(orNull(instant), 'When it was closed, even if nobody saw it end.'),
    deadlines: deadlinesShape,
    assignment: described(orNull(assignmentShape), 'Null until a verified chauffeur is assigned.'),
    chauffeurChanges: described(Type.Array(chauffeurChangeShape), 'The latest ten, oldest first.'),
    relay: relayShape,
    charge: chargeShape,
    createdAt: instant,
    updatedAt: instant,
  },
  { title: 'Reservation' },
);

export const vehiclePositionShape = shape(
  {
    reservationId: text,
    ...pointShape.properties,
    heading: decimal,
    etaMinutes: orNull(decimal),
    etaTo: oneOf(['PICKUP', 'DROPOFF']),
    at: instant,
    sequence: integer,
  },
  { title: 'VehiclePosition' },
);
