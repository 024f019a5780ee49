import { described, flag, instant, integer, oneOf, orNull, shape, text } from './parts.js';

export const flightShape = shape(
  {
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

export const followedFlightShape = shape(
  { ...flightShape.properties, minutesAfterLanding: integer, freeToCancel: flag },
  { title: 'FollowedFlight' },
);
