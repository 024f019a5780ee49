/** @import { Extras, Ride } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { fromDecimal, sumOf } from '../../../src/shared/rules/money.js';
import { Problem } from '../../platform/problem.js';
import { EXTRA_KINDS } from '../rides/charge.js';

/** @param {Extras} extras */
const totalOf = (extras) => sumOf(Object.values(extras));

/**
 * Extras that come to more than the limit wait for the desk or a correction. What was accepted before
 * stays charged meanwhile, and what is lowered is lowered at once.
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {{ extrasOpenSince: number, extrasLimit?: number }} terms The limit is in whole units; by default, the ride's total.
 * @returns {Ride}
 */
export function withExtras(ride, { extras = [], sequence }, { extrasOpenSince, extrasLimit }) {
  const known = ride.extrasInReview ?? ride.extras;
  const news = EXTRA_KINDS.filter(
    (kind) => extras.some((extra) => extra.kind === kind) && sequence > (known[kind]?.sequence ?? 0),
  );
  if (news.length === 0) return ride;

  const isLate = Date.parse(ride.timeline.COMPLETED ?? '') < extrasOpenSince;
  const [stated, lowered] = [{ ...known }, { ...ride.extras }];
  for (const kind of news) {
    const amount = sumOf(extras.filter((extra) => extra.kind === kind));
    // A correction in the rider's favour is never too late.
    if (isLate && amount > (known[kind]?.amount ?? 0)) throw new Problem('EXTRAS_TOO_LATE');
    stated[kind] = { amount, sequence };
    if (amount < (lowered[kind]?.amount ?? 0)) lowered[kind] = stated[kind];
  }
  const limit = extrasLimit === undefined ? ride.fare.total : fromDecimal(extrasLimit, ride.fare.currency);
  return totalOf(stated) > Math.max(limit, totalOf(ride.extras))
    ? { ...ride, extras: lowered, extrasInReview: stated }
    : { ...ride, extras: stated, extrasInReview: null };
}
