import Type from 'typebox';
import { described, flag, instant, integer, oneOf, orNull, shape, text } from './parts.js';

export const flightShape = shape(
  {
    id: described(text, 'Of this leg, for booking. It stays the same when the times change.'),
    number: described(text, "The operating flight's."),
    airline: orNull(text),
    origin: shape({ code: orNull(text), name: orNull(text), timezone: orNull(text) }),
    airport: text,
    terminal: orNull(text),
    departsAt: orNull(instant),
    scheduledAt: instant,
    arrivalAt: described(instant, 'At the gate, as now expected.'),
    state: oneOf(['EXPECTED', 'LANDED', 'CANCELLED', 'DIVERTED']),
  },
  { title: 'Flight' },
);

export const foundFlightShape = shape(
  {
    ...flightShape.properties,
    others: Type.Array(flightShape, {
      description: 'Any more legs of that number that land there that day.',
    }),
  },
  { title: 'FoundFlight' },
);

export const followedFlightShape = shape(
  {
    ...flightShape.properties,
    minutesAfterLanding: integer,
    freeToCancel: described(flag, 'It has been cancelled or diverted, even if it is flown after all.'),
    isCurrent: described(flag, 'False while it cannot be read, when these are the last that was known.'),
  },
  { title: 'FollowedFlight' },
);
