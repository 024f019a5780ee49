// The distance that a map's scale bar names.
import { METRES_IN } from './format.js';

const METRIC = /** @type {const} */ (['metres', 'kilometres']);
const IMPERIAL = /** @type {const} */ (['feet', 'miles']);

/**
 * The largest of 1, 2 or 5 times a power of ten that is no more than `limit`.
 * @param {number} limit
 */
function roundDown(limit) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((digit) => digit * power <= limit) ?? 1);
}

/**
 * The longest round distance that is no more than `limit` metres.
 * @param {number} limit
 * @param {boolean} inMiles
 */
export function roundDistance(limit, inMiles) {
  const [small, large] = inMiles ? IMPERIAL : METRIC;
  const unit = limit < METRES_IN[large] ? small : large;
  const amount = roundDown(limit / METRES_IN[unit]);
  return { amount, unit, metres: amount * METRES_IN[unit] };
}
