import Type from 'typebox';
import { CLASS_CODES } from '../vehicleClasses.js';
import { described, instant, integer, oneOf, orNull, shape, text } from './parts.js';
import { placeShape } from './places.js';
import { translationsOf } from './translations.js';

export const classCodeShape = oneOf(CLASS_CODES);

export const routeShape = shape(
  { distanceMeters: integer, durationSeconds: integer, polyline: described(text, "In Google's encoding.") },
  { title: 'Route' },
);

export const fareShape = shape(
  {
    baseFare: integer,
    distanceFare: integer,
    gratuity: integer,
    taxesFees: integer,
    total: integer,
    currency: text,
    basis: Type.Optional(
      described(
        oneOf(['MINIMUM_FARE', 'FLAT_FARE']),
        'What base and distance add up to, when the rates did not decide it.',
      ),
    ),
    taxLines: Type.Optional(
      Type.Array(shape({ name: orNull(text), amount: integer, translations: translationsOf('name') }), {
        description: 'The parts of `taxesFees`, where the market names any.',
      }),
    ),
  },
  { title: 'Fare' },
);

export const quoteShape = shape(
  {
    id: text,
    pickup: placeShape,
    dropoff: placeShape,
    classCode: classCodeShape,
    pickupAt: described(orNull(instant), 'Null for a ride now.'),
    expiresAt: instant,
    ...fareShape.properties,
  },
  { title: 'Quote' },
);
