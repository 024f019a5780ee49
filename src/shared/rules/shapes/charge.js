import Type from 'typebox';
import { EXTRA_KINDS } from '../lines.js';
import { cardFaceShape } from './cards.js';
import { described, flag, instant, integer, oneOf, orNull, shape, text } from './parts.js';
import { translationsOf } from './translations.js';

export const extraKindShape = oneOf(EXTRA_KINDS);

export const lineKindShape = oneOf([
  'BASE_FARE',
  'DISTANCE',
  'MINIMUM_FARE',
  'FLAT_FARE',
  'GRATUITY',
  'TAXES_FEES',
  'CANCEL_FEE',
  'NO_SHOW_FEE',
  'ADJUSTMENT',
  ...EXTRA_KINDS,
]);

export const chargeLineShape = shape(
  {
    kind: lineKindShape,
    label: text,
    amount: integer,
    name: Type.Optional(described(text, "The operator's own.")),
    translations: translationsOf('name'),
  },
  { title: 'ChargeLine' },
);

export const operatorShape = shape(
  {
    name: text,
    address: text,
    taxId: orNull(text),
    licence: orNull(text),
    translations: translationsOf('name', 'address', 'licence'),
  },
  { title: 'Operator' },
);

export const customerShape = shape(
  { name: orNull(text), billingDetails: orNull(text) },
  { title: 'Customer' },
);

export const refundShape = shape(
  {
    amount: integer,
    at: instant,
    kind: described(oneOf(['CORRECTION', 'OPERATOR']), 'A correction has already lowered the total.'),
    toCard: described(flag, 'False if the operator repaid it another way.'),
  },
  { title: 'Refund' },
);

const documentShape = shape(
  {
    type: oneOf(['INVOICE', 'CREDIT_NOTE']),
    number: text,
    cites: described(orNull(text), 'The document that it lowers or cancels.'),
    at: instant,
    amount: integer,
    tax: described(integer, 'Part of the amount.'),
  },
  { title: 'Document' },
);

const PAYMENT_STATUSES = `
| Status     | Open ride                                 | Closed ride              |
| ---------- | ----------------------------------------- | ------------------------ |
| AUTHORIZED | The fare is held                          | The charge is on its way |
| CAPTURED   |                                           | Paid in full             |
| REFUNDED   |                                           | All of it was given back |
| VOIDED     | Nothing is held until a day before pickup | Nothing is owed          |
| FAILED     | The card was declined; another is needed  | The same                 |`;

/** What the ride costs and how far payment has come. */
export const chargeShape = shape(
  {
    reservationId: text,
    receiptNumber: text,
    operator: operatorShape,
    customer: customerShape,
    expenseReference: orNull(text),
    waitingMinutes: described(orNull(integer), 'Those beyond the free ones, if waiting is charged.'),
    lines: Type.Array(chargeLineShape),
    total: integer,
    currency: text,
    capturedAt: orNull(instant),
    paymentStatus: described(
      oneOf(['AUTHORIZED', 'CAPTURED', 'REFUNDED', 'VOIDED', 'FAILED']),
      PAYMENT_STATUSES,
    ),
    needsAuthentication: described(flag, "The bank refused for want of the rider's confirmation."),
    due: described(integer, 'Still to be collected or, on an open ride whose hold failed, to be held.'),
    payments: Type.Array(
      shape({ ...cardFaceShape.properties, amount: integer, paidFor: Type.Array(lineKindShape) }),
      {
        description: 'What was taken from which card, and for which lines.',
      },
    ),
    refunds: Type.Array(refundShape),
    refundPending: described(integer, 'Every refund that is owed and not yet made.'),
    extrasInReview: described(flag, 'Something waits for the desk, and is not in the total.'),
    documents: Type.Array(documentShape, { description: 'Oldest first.' }),
  },
  { title: 'Charge' },
);
