// The link by which others watch a ride.
/** @import { Ride } from './record.js' */
import { randomBytes } from 'node:crypto';
import { HOUR } from '../../../src/shared/rules/limits.js';

const TOKEN_BYTES = 16;
export const SHARE_OUTLASTS = HOUR;

/** Hex, since texting apps leave a last - or _ out of a link. */
const newToken = () => randomBytes(TOKEN_BYTES).toString('hex');

/** @param {Ride} ride */
export const shared = (ride) => (ride.shareToken ? ride : { ...ride, shareToken: newToken() });

/** @param {Ride} ride */
export const unshared = (ride) => (ride.shareToken ? { ...ride, shareToken: null } : ride);

/**
 * A link was given out for one passenger, so it ends when another takes their place.
 * @param {Ride['details']} details
 * @param {Ride} [edited]
 */
export function tokenFor({ passengerPhone }, edited) {
  if (edited && passengerPhone === edited.details.passengerPhone) return edited.shareToken;
  return passengerPhone === null ? null : newToken();
}

/** @param {Ride} ride */
export const shareEndsAt = ({ closedAt }) =>
  closedAt === null ? Infinity : Date.parse(closedAt) + SHARE_OUTLASTS;

/**
 * @param {string} origin
 * @param {string} token
 */
export const shareUrlOf = (origin, token) => `${origin}/r/${token}`;
