import { pino } from 'pino';

/**
 * Messages are left out: those of the database, mail server and gateway quote riders' details.
 * @param {unknown} error
 * @returns {object}
 */
function describeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    at: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .slice(0, 4)
      .map((line) => line.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** @param {import('pino').DestinationStream} [destination] Standard output by default. */
export const createLog = (destination) =>
  pino({ base: null, serializers: { error: describeError } }, destination);
