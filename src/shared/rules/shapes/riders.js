import { LANGUAGES } from '../languages.js';
import { described, flag, instant, oneOf, orNull, shape, text } from './parts.js';

export const userShape = shape(
  {
    id: text,
    email: text,
    firstName: orNull(text),
    lastName: orNull(text),
    phoneE164: orNull(text),
    language: described(oneOf(LANGUAGES), "The rider's choice, or else the phone's."),
    hasChosenLanguage: flag,
    phoneLocale: orNull(text),
    billingDetails: orNull(text),
    defaultPaymentMethodId: orNull(text),
    deletionRequestedAt: orNull(instant),
    createdAt: instant,
  },
  { title: 'User' },
);

export const sessionShape = shape(
  {
    token: text,
    user: userShape,
    deviceKey: described(
      text,
      'Keep it after signing out, and send it with the next sign-in. It opens nothing.',
    ),
  },
  { title: 'Session' },
);

export const guestShape = shape({ id: text, name: text, phone: text }, { title: 'Guest' });

export const passkeyShape = shape(
  {
    id: text,
    name: orNull(text),
    createdAt: instant,
    lastUsedAt: orNull(instant),
    signedInHere: described(flag, 'It opened the sign-in that is asking, which ends if it is removed.'),
    addedHere: described(flag, 'The sign-in that is asking added it.'),
  },
  { title: 'Passkey' },
);
