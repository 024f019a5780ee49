import Type from 'typebox';
import { described, flag, integer, oneOf, orNull, shape, text } from './parts.js';

export const cardFaceShape = shape({ brand: text, last4: text }, { title: 'CardFace' });

export const paymentMethodShape = shape(
  {
    id: text,
    userId: text,
    ...cardFaceShape.properties,
    expMonth: integer,
    expYear: integer,
    isDefault: flag,
  },
  { title: 'PaymentMethod' },
);

export const walletShape = shape({ paymentMethods: Type.Array(paymentMethodShape) });

/** What the card sheet needs in order to ask the rider's bank. */
export const verificationShape = shape(
  {
    clientToken: text,
    nonce: described(orNull(text), 'Null, as is `bin`, for a card that is not saved yet.'),
    bin: orNull(text),
    amount: described(text, 'A decimal string.'),
    challenge: described(
      oneOf(['none', 'sale', 'vault']),
      'What to ask the bank to challenge. It may do so unasked.',
    ),
    reservationId: orNull(text),
    cardholder: Type.Optional(
      described(
        shape({ email: text, givenName: orNull(text), surname: orNull(text) }),
        'In ASCII. A name that it cannot spell is null.',
      ),
    ),
  },
  { title: 'Verification' },
);
