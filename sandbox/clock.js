/** @import { FastifyInstance } from 'fastify' */

/**
 * The sandbox clock, which tests can set ahead of real time.
 * @param {FastifyInstance} app
 */
export function serveClock(app) {
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;
  const body = { type: 'object', required: ['offsetMs'], properties: { offsetMs: { type: 'number' } } };

  app.post('/clock', { schema: { body } }, async (request) => {
    ({ offsetMs } = /** @type {{ offsetMs: number }} */ (request.body));
    return { now: new Date(now()).toISOString() };
  });
  return now;
}
