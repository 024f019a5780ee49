/** @import { Reservation } from '../shared/rules/types.js' */
import { isOpen } from '../shared/rules/status.js';

/**
 * ISO instants in UTC sort as text.
 * @param {Reservation} a
 * @param {Reservation} b
 */
const soonestFirst = (a, b) => (a.pickupAt + a.id < b.pickupAt + b.id ? -1 : 1);

/** @param {Record<string, Reservation>} rides */
export const upcomingOf = (rides) =>
  Object.values(rides)
    .filter(({ status }) => isOpen(status))
    .sort(soonestFirst);

/** @param {Record<string, Reservation>} rides */
export const pastOf = (rides) =>
  Object.values(rides)
    .filter(({ status }) => !isOpen(status))
    .sort((a, b) => soonestFirst(b, a));
