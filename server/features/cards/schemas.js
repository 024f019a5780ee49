import { textField } from '../../platform/http/input.js';
import { flag, integer, listOf, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';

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

export const nonceField = textField.matches(/^[\w.-]{1,200}$/);
export const deviceDataField = textField.matches(/^[ -~]{1,2000}$/);
export const proofFields = { verifiedNonce: nonceField, deviceData: deviceDataField };

export const verificationReply = shape({
  clientToken: text,
  nonce: orNull(text),
  bin: orNull(text),
  amount: text,
  challenge: oneOf(['none', 'sale', 'vault']),
  reservationId: orNull(text),
});
