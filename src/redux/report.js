import { MINUTE } from '../shared/rules/limits.js';
import { repeat, retryDelay } from './repeat.js';

/**
 * Tells the API something about the phone, unseen by the rider, at a slowing pace until it has heard.
 * @param {() => Promise<{ error?: unknown }>} call
 * @returns {() => void} Gives up.
 */
export function report(call) {
  let failures = 0;
  return repeat(async () => {
    const { error } = await call().catch((thrown) => ({ error: thrown }));
    return error ? retryDelay(failures++, 5 * MINUTE) : null;
  });
}
