import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { instant, integer, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { placeReply } from '../places/schemas.js';

export const classCodeReply = oneOf(CLASS_CODES);
export const routeReply = shape({ distanceMeters: integer, durationSeconds: integer, polyline: text });
export const fareFields = {
  baseFare: integer,
  distanceFare: integer,
  gratuity: integer,
  taxesFees: integer,
  total: integer,
  currency: text,
};

export const quoteReply = shape({
  id: text,
  pickup: placeReply,
  dropoff: placeReply,
  classCode: classCodeReply,
  pickupAt: orNull(instant),
  expiresAt: instant,
  ...fareFields,
});
