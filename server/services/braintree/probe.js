import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../src/shared/rules/limits.js';

const GOOD_FOR = 10 * SECOND;
const LEAST_GAP = SECOND;

/**
 * Every waiting app asks whether the gateway is back. They share one question, at most one a second.
 * @param {() => Promise<unknown>} ask Rejects while the gateway is away.
 */
export function createProbe(ask) {
  let goodUntil = 0;
  let askedAt = -Infinity;
  /** @type {Promise<void> | null} */
  let asking = null;

  async function askInTurn() {
    await sleep(Math.max(0, askedAt + LEAST_GAP - performance.now()));
    askedAt = performance.now();
    await ask();
    goodUntil = performance.now() + GOOD_FOR;
  }

  return {
    async check() {
      if (performance.now() >= goodUntil) await (asking ??= askInTurn().finally(() => (asking = null)));
    },
    /** Any failed call ends the good answer's life. */
    doubt() {
      goodUntil = 0;
    },
  };
}
