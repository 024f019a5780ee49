import { decimal, described, flag, orNull, shape, text } from './parts.js';
import { translationsOf } from './translations.js';

export const pointShape = shape({ lat: decimal, lng: decimal });

export const areaShape = shape({ ...pointShape.properties, radiusKm: decimal }, { title: 'Area' });

export const placeShape = shape(
  {
    address: text,
    ...pointShape.properties,
    timezone: orNull(text),
    countryCode: orNull(text),
    translations: translationsOf('address'),
  },
  { title: 'Place' },
);

export const foundPlaceShape = shape(
  { ...placeShape.properties, served: described(flag, 'Whether a ride can start there.') },
  { title: 'FoundPlace' },
);

export const savedPlaceShape = shape(
  { ...foundPlaceShape.properties, id: text, userId: text, label: text },
  { title: 'SavedPlace' },
);
