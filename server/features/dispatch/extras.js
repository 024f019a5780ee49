/** @import { Ride } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { fromDecimal, sumOf } from '../../../src/shared/rules/money.js';
import { Problem } from '../../platform/problem.js';
import { extrasOf } from '../rides/bill/extras.js';
import { withClaim } from '../rides/bill/facts.js';

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {{ extrasOpenSince: number, extrasLimit?: number }} terms The limit is in whole units; by default, the ride's total.
 * @returns {Ride}
 */
export function withExtras(ride, { extras = [], sequence }, { extrasOpenSince, extrasLimit }) {
  if (extras.length === 0) return ride;
  const { fare } = ride.bill;
  const amounts = Object.fromEntries(
    extras.map(({ kind }) => [kind, sumOf(extras.filter((extra) => extra.kind === kind))]),
  );
  const limit = extrasLimit === undefined ? fare.total : fromDecimal(extrasLimit, fare.currency);
  const claimed = withClaim(ride, { sequence, amounts, limit });
  if (ride.closedAt === null || Date.parse(ride.closedAt) >= extrasOpenSince) return claimed;

  // A correction in the rider's favour is never too late.
  const known = extrasOf(ride.bill);
  const isRaised = extrasOf(claimed.bill).some(
    ({ kind, claim }) => claim > (known.find((extra) => extra.kind === kind)?.claim ?? 0),
  );
  if (isRaised) throw new Problem('EXTRAS_TOO_LATE');
  return claimed;
}
