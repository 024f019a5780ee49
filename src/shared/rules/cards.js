/**
 * A card works to the end of the month that it shows.
 * @param {{ expMonth: number, expYear: number }} card
 * @param {string} instant
 */
export const expiresBefore = ({ expMonth, expYear }, instant) =>
  Date.UTC(expYear, expMonth) <= Date.parse(instant);

/** @type {(one: import('./types.js').CardFace, other: import('./types.js').CardFace) => boolean} */
export const looksLikeSameCard = (one, other) => one.brand === other.brand && one.last4 === other.last4;
