/** @import { Reservation } from '../shared/rules/types.js' */
import { endedAt } from '../shared/rides.js';
import { isOpen } from '../shared/rules/status.js';

/**
 * ISO instants in UTC sort as text.
 * @param {Reservation} a
 * @param {Reservation} b
 */
const soonestFirst = (a, b) => (a.pickupAt + a.id < b.pickupAt + b.id ? -1 : 1);

/**
 * @param {Reservation} a
 * @param {Reservation} b
 */
const lastEndedFirst = (a, b) => (endedAt(a) + a.id > endedAt(b) + b.id ? -1 : 1);

/** @param {Record<string, Reservation>} rides */
export const upcomingOf = (rides) =>
  Object.values(rides)
    .filter(({ status }) => isOpen(status))
    .sort(soonestFirst);

/** @param {Record<string, Reservation>} rides */
export const pastOf = (rides) =>
  Object.values(rides)
    .filter(({ status }) => !isOpen(status))
    .sort(lastEndedFirst);
