import Type from 'typebox';
import { PROBLEM_MESSAGES } from '../messages.js';
import { verificationShape } from './cards.js';
import { described, integer, oneOf, shape, text } from './parts.js';
import { reservationShape } from './reservation.js';

export const problemShape = shape(
  {
    code: oneOf(Object.keys(PROBLEM_MESSAGES)),
    message: text,
    field: Type.Optional(described(text, 'The input that is at fault.')),
    retryAfter: Type.Optional(described(integer, 'In seconds.')),
    airport: Type.Optional(described(text, 'Where a flight lands instead.')),
    fee: Type.Optional(integer),
    moved: Type.Optional(described(integer, 'How many rides left a card before its removal stopped.')),
    verification: Type.Optional(verificationShape),
    reservation: Type.Optional(reservationShape),
    reservations: Type.Optional(Type.Array(reservationShape)),
  },
  { title: 'Problem' },
);
