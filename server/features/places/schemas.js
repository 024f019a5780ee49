import { decimal, flag, orNull, shape, text } from '../../platform/http/schemas.js';

const placeFields = {
  address: text,
  lat: decimal,
  lng: decimal,
  timezone: orNull(text),
  countryCode: orNull(text),
};

export const placeReply = shape(placeFields);
export const foundPlaceReply = shape({ ...placeFields, served: flag });
export const savedPlaceReply = shape({ ...placeFields, served: flag, id: text, userId: text, label: text });
