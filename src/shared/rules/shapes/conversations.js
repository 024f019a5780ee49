// What a rider writes about a ride, to its chauffeur or to the desk, and what comes back.
import Type from 'typebox';
import { instant, integer, oneOf, orNull, shape, text } from './parts.js';

export const messageShape = shape(
  {
    id: text,
    number: integer,
    from: oneOf(['RIDER', 'CHAUFFEUR']),
    text,
    at: instant,
    state: oneOf(['SENDING', 'SENT', 'FAILED']),
  },
  { title: 'Message' },
);

export const threadShape = shape(
  { messages: Type.Array(messageShape), revision: integer },
  { title: 'Thread' },
);

export const questionShape = shape(
  {
    id: text,
    kind: oneOf(['LOST_ITEM', 'CHARGE']),
    text,
    at: instant,
    answer: orNull(text),
    answeredAt: orNull(instant),
  },
  { title: 'Question' },
);
