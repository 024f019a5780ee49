import { HOUR } from './limits.js';

/** How long after UTC's midnight the last time zone has its own. */
const LAST_ZONE = 12 * HOUR;

/**
 * A card works to the end of the month that it shows.
 * @param {{ expMonth: number, expYear: number }} card
 * @param {string} instant
 */
export const expiresBefore = ({ expMonth, expYear }, instant) =>
  Date.UTC(expYear, expMonth) <= Date.parse(instant);

/**
 * Its month has ended, wherever its bank may be.
 * @param {{ expMonth: number, expYear: number }} card
 * @param {number} now
 */
export const hasExpired = (card, now) => expiresBefore(card, new Date(now - LAST_ZONE).toISOString());

/** @type {(one: import('./types.js').CardFace, other: import('./types.js').CardFace) => boolean} */
export const looksLikeSameCard = (one, other) => one.brand === other.brand && one.last4 === other.last4;
