import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Problem } from '../problem.js';

/** @typedef {ReturnType<typeof createRateLimits>} RateLimits */

/** `points` requests in `duration` seconds. */
export const RATES = {
  codesPerEmail: { points: 5, duration: 15 * 60 },
  codesPerEmailDaily: { points: 20, duration: 24 * 60 * 60 },
  codesPerAddress: { points: 100, duration: 10 * 60 },
  guessesPerAddress: { points: 200, duration: 10 * 60 },
  strangersPerAddress: { points: 600, duration: 60 },
  requestsPerRider: { points: 1200, duration: 60 },
  searchesPerRider: { points: 60, duration: 60 },
  quotesPerRider: { points: 120, duration: 60 },
  holdsPerRider: { points: 60, duration: 60 },
  cardsPerRider: { points: 20, duration: 60 * 60 },
};

/**
 * One IPv6 subscriber has a whole /64 to choose addresses from.
 * @param {string} ip
 */
export function networkOf(ip) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function createRateLimits() {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [name, new RateLimiterMemory(rate)]),
  );
  return {
    /**
     * @param {keyof typeof RATES} name
     * @param {string} key
     */
    spend: (name, key) =>
      limiters[name].consume(key).catch(({ msBeforeNext }) => {
        throw new Problem('RATE_LIMITED', { retryAfter: Math.ceil(msBeforeNext / 1000) });
      }),
  };
}
