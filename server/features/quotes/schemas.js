import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { instant, integer, listOf, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { placeReply } from '../places/schemas.js';

export const classCodeReply = oneOf(CLASS_CODES);
export const routeReply = shape({ distanceMeters: integer, durationSeconds: integer, polyline: text });
const fareFields = {
  baseFare: integer,
  distanceFare: integer,
  gratuity: integer,
  taxesFees: integer,
  total: integer,
  currency: text,
};

const rateCardFields = {
  basis: oneOf(['MINIMUM_FARE', 'FLAT_FARE']),
  taxLines: listOf(shape({ name: orNull(text), amount: integer })),
};

export const fareReply = shape(fareFields, rateCardFields);

export const quoteReply = shape(
  {
    id: text,
    pickup: placeReply,
    dropoff: placeReply,
    classCode: classCodeReply,
    pickupAt: orNull(instant),
    expiresAt: instant,
    ...fareFields,
  },
  rateCardFields,
);
