import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Gives a function that waits until every request that has been read whole has had its reply. Idle
 * connections and half-sent requests are not worth waiting for.
 * @param {import('fastify').FastifyInstance} app
 */
export function countRequests(app) {
  let count = 0;
  const done = () => (count -= 1);
  app.addHook('preValidation', (_request, { raw }, next) => {
    if (!raw.destroyed) {
      count += 1;
      raw.once('close', done);
    }
    next();
  });
  return async () => {
    // The pause also lets a request whose token is being checked get as far as being counted.
    do await sleep(100);
    while (count > 0);
  };
}
