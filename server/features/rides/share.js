// The link by which others watch a ride.
/** @import { Ride } from './record.js' */
import { randomBytes } from 'node:crypto';
import { HOUR } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';

const TOKEN_BYTES = 16;

/** Hex, since texting apps leave a last - or _ out of a link. */
const newToken = () => randomBytes(TOKEN_BYTES).toString('hex');

/**
 * Dispatch texts a guest their link, so it must hear of a new one.
 * @param {Ride} ride
 * @param {string | null} shareToken
 * @returns {Ride}
 */
const withToken = (ride, shareToken) => ({
  ...ride,
  shareToken,
  dispatchSequence: ride.dispatchSequence + (ride.passengerName !== null && isOpen(ride.status) ? 1 : 0),
});

/** @param {Ride} ride */
export const shared = (ride) => (ride.shareToken ? ride : withToken(ride, newToken()));

/** @param {Ride} ride */
export const unshared = (ride) => (ride.shareToken ? withToken(ride, null) : ride);

/**
 * A link was given out for one passenger, so it ends when another takes their place.
 * @param {Pick<Ride, 'passengerPhone'>} details
 * @param {Ride} [edited]
 */
export function tokenFor({ passengerPhone }, edited) {
  if (passengerPhone === edited?.passengerPhone) return edited.shareToken;
  return passengerPhone === null ? null : newToken();
}

/** @param {Ride} ride */
export const shareEndsAt = ({ status, timeline }) =>
  isOpen(status) ? Infinity : Date.parse(String(timeline[status])) + HOUR;

/**
 * @param {string} origin
 * @param {string} token
 */
export const shareUrlOf = (origin, token) => `${origin}/r/${token}`;
