import Type from 'typebox';
import { AMOUNTS } from '../statement.js';
import { cardFaceShape } from './cards.js';
import { customerShape } from './charge.js';
import { described, fieldsNamed, integer, orNull, shape, text } from './parts.js';
import { classCodeShape } from './quotes.js';
import { statusShape } from './reservation.js';
import { translationsOf } from './translations.js';

export const amountsShape = shape({ currency: text, ...fieldsNamed(AMOUNTS, integer) });

export const statementRideShape = shape(
  {
    id: text,
    reference: text,
    receiptNumber: text,
    expenseReference: orNull(text),
    status: statusShape,
    pickupLocal: text,
    pickupTimezone: text,
    pickup: text,
    dropoff: text,
    classCode: classCodeShape,
    passengerName: orNull(text),
    operator: shape({ name: text, taxId: orNull(text), translations: translationsOf('name') }),
    cards: Type.Array(cardFaceShape, { description: 'Those that were charged.' }),
    ...amountsShape.properties,
    translations: translationsOf('pickup', 'dropoff'),
  },
  { title: 'StatementRide' },
);

export const statementShape = shape(
  {
    month: described(text, '`YYYY-MM`'),
    customer: described(customerShape, 'As in the profile today.'),
    rides: Type.Array(statementRideShape, { description: 'Earliest first.' }),
    totals: Type.Array(shape({ rides: integer, ...amountsShape.properties }), {
      description: 'One for each currency.',
    }),
  },
  { title: 'Statement' },
);
