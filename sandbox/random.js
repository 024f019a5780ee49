import { hash } from 'node:crypto';

/**
 * Numbers in [0, 1) that depend only on the seed.
 * @param {string | number} seed
 */
export function seededRandom(seed) {
  let state = hash('md5', String(seed), 'buffer').readUInt32LE();
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
