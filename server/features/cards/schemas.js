import { flag, integer, listOf, shape, text } from '../../platform/http/schemas.js';

export const cardFaceFields = { brand: text, last4: text };
export const cardReply = shape({
  id: text,
  userId: text,
  ...cardFaceFields,
  expMonth: integer,
  expYear: integer,
  isDefault: flag,
});
export const walletReply = shape({ paymentMethods: listOf(cardReply) });
