import Type from 'typebox';
import { described, flag, integer, orNull, shape, text } from './parts.js';
import { areaShape, pointShape } from './places.js';
import { classCodeShape } from './quotes.js';
import { translationsOf } from './translations.js';

export const terminalShape = shape({
  code: text,
  name: text,
  ...pointShape.properties,
  meetingInstructions: orNull(text),
  translations: translationsOf('name', 'meetingInstructions'),
});

export const airportShape = shape(
  {
    code: text,
    name: text,
    area: areaShape,
    freeWaitingMinutes: integer,
    meetingInstructions: orNull(text),
    terminals: Type.Array(terminalShape),
    translations: translationsOf('name', 'meetingInstructions'),
  },
  { title: 'Airport' },
);

/** What anyone may know of a market. */
export const marketFactsShape = shape(
  {
    id: text,
    name: described(text, "The operator's, as are the phone, the email and the two URLs."),
    phone: orNull(text),
    email: orNull(text),
    termsUrl: orNull(text),
    privacyUrl: orNull(text),
    timezone: text,
    countryCode: text,
    followsFlights: flag,
    areas: Type.Array(areaShape),
    airports: Type.Array(airportShape),
    onDemand: flag,
    classes: Type.Array(
      shape({ code: classCodeShape, models: orNull(text), translations: translationsOf('models') }),
    ),
    translations: translationsOf('name'),
  },
  { title: 'MarketFacts' },
);
