// Notes how each call to an outside service went, for the metrics and for telling when one is down.
import { Counter, Histogram, Registry } from 'prom-client';

/**
 * @typedef {ReturnType<typeof createHealth>} Health
 * @typedef {{ hasWorked: boolean, hasFailed: boolean, failures: number }} Tally `failures` are those since it last worked.
 */

export const SERVICES = /** @type {const} */ ({
  dispatch: 'Dispatch',
  mail: 'Mail',
  braintree: 'Braintree',
  opencage: 'OpenCage (address search)',
  routes: 'Google Routes (prices)',
  fcm: 'Firebase (push)',
  aeroapi: 'FlightAware (flights)',
});

/** @typedef {keyof typeof SERVICES} Service */

export function createHealth() {
  const registry = new Registry();
  const shared = { labelNames: ['service'], registers: [registry] };
  const seconds = new Histogram({
    name: 'service_call_seconds',
    help: 'Calls to outside services',
    ...shared,
  });
  const failed = new Counter({
    name: 'service_failures_total',
    help: 'Calls that found the service down',
    ...shared,
  });
  for (const service of Object.keys(SERVICES)) failed.inc({ service }, 0);
  /** @type {Map<Service, Tally>} */
  const tallies = new Map();

  /** @type {(service: Service, startedAt: number, isFailure: boolean) => void} */
  function note(service, startedAt, isFailure) {
    seconds.observe({ service }, (performance.now() - startedAt) / 1000);
    if (isFailure) failed.inc({ service });
    const tally = tallies.get(service) ?? { hasWorked: false, hasFailed: false, failures: 0 };
    tally[isFailure ? 'hasFailed' : 'hasWorked'] = true;
    tally.failures = isFailure ? tally.failures + 1 : 0;
    tallies.set(service, tally);
  }

  return {
    registry,

    /**
     * An adapter whose named calls are noted. One fails if it rejects with a 503, or `isFailure` says so of its result.
     * @template {Record<Name, (...args: any[]) => Promise<unknown>>} Adapter
     * @template {string} Name
     * @param {Service} service
     * @param {Adapter} adapter
     * @param {Name[]} calls
     * @param {(result: any) => boolean} [isFailure]
     * @returns {Adapter}
     */
    watched(service, adapter, calls, isFailure = () => false) {
      const noted = calls.map((name) => [
        name,
        async (/** @type {unknown[]} */ ...args) => {
          const startedAt = performance.now();
          try {
            const result = await adapter[name](...args);
            note(service, startedAt, isFailure(result));
            return result;
          } catch (error) {
            note(service, startedAt, Object(error).status === 503);
            throw error;
          }
        },
      ]);
      return { ...adapter, ...Object.fromEntries(noted) };
    },

    /** What has happened since this was last asked. */
    takeTallies() {
      const taken = [...tallies];
      tallies.clear();
      return taken;
    },
  };
}
