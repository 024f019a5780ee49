/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Logger } from 'pino' */
import { Problem } from '../problem.js';

/** @param {Error & { statusCode?: number }} error */
export function asProblem(error) {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) return new Problem('TOO_LARGE');
  return new Problem(error.statusCode && error.statusCode < 500 ? 'BAD_REQUEST' : 'INTERNAL');
}

/**
 * @param {Logger} log
 * @returns {(error: Error, request: FastifyRequest, reply: FastifyReply) => void}
 */
export const errorHandler = (log) => (error, request, reply) => {
  const { status, code, message, details } = asProblem(error);
  // The route's pattern is logged rather than the address, whose query may hold a search.
  const entry = { requestId: request.id, route: `${request.method} ${request.routeOptions.url}`, error };
  if (status >= 500) log.error(entry, code);
  else if (error.cause) log.info(entry, code);
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  reply.code(status).send({ code, message, ...details });
};
