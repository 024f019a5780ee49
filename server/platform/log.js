import { pino } from 'pino';
import { Problem } from './problem.js';

/**
 * Where a message shows a value, it is quoted or follows "Received". The name of a property that was
 * read or set is the program's own.
 * @param {string} message
 */
const withoutValues = (message) =>
  message
    .replace(/Received [^]*/, 'Received …')
    .replace(/\((?:reading|setting) '\w+'\)|(['"`])[^]*\1|\S+@\S+|\d[\d. -]{3,}\d/g, (part) =>
      part.startsWith('(') && !part.includes('@') ? part : '…',
    )
    .slice(0, 200);

/**
 * A programming error keeps its message. What an outside service said does not: it quotes riders' details.
 * @param {unknown} error
 * @param {boolean} [fromOutside]
 * @returns {object}
 */
function describeError(error, fromOutside = false) {
  if (!(error instanceof Error)) return { type: typeof error };
  const isProblem = error instanceof Problem;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: isProblem || fromOutside ? undefined : withoutValues(error.message),
    at: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .slice(0, 4)
      .map((line) => line.trim()),
    cause: error.cause ? describeError(error.cause, isProblem || fromOutside) : undefined,
  };
}

/** @param {import('pino').DestinationStream} [destination] Standard output by default. */
export const createLog = (destination) =>
  pino({ base: null, serializers: { error: (error) => describeError(error) } }, destination);
