/**
 * A card works to the end of the month that it shows.
 * @param {{ expMonth: number, expYear: number }} card
 * @param {string} instant
 */
export const expiresBefore = ({ expMonth, expYear }, instant) =>
  Date.UTC(expYear, expMonth) <= Date.parse(instant);
