/**
 * @import { Table } from '../store.js'
 * @import { Context, Point } from '../types.js'
 */

/**
 * @typedef {object} RideDetails The parts of a message's `ride` that this dispatcher reads.
 * @property {'ON_DEMAND' | 'PRE_ARRANGED'} type
 * @property {string} market
 * @property {string} classCode
 * @property {Point} pickup
 * @property {Point} dropoff
 * @property {string} pickupAt
 *
 * @typedef {object} Message
 * @property {'ride.requested' | 'ride.updated' | 'ride.cancelled'} type
 * @property {string} reservationId
 * @property {number} sequence
 * @property {RideDetails} [ride]
 * @property {string} [reason]
 *
 * @typedef {object} Ride
 * @property {string} reservationId
 * @property {string} status
 * @property {number} statusAt When the status last moved, in real time.
 * @property {number} sequence The highest of the messages received.
 * @property {RideDetails | null} ride
 * @property {string | null} reason
 */

const JOURNEY = ['REQUESTED', 'CONFIRMED', 'ASSIGNED', 'EN_ROUTE', 'ARRIVED', 'ON_BOARD', 'COMPLETED'];

/** @param {string} status */
export const isOpen = (status) => JOURNEY.slice(0, -1).includes(status);

/**
 * @param {string} from
 * @param {string} to
 */
function mayFollow(from, to) {
  if (!isOpen(from)) return false;
  if (to === 'NO_SHOW') return from !== 'ON_BOARD';
  return to === 'CANCELLED' || JOURNEY.indexOf(to) > JOURNEY.indexOf(from);
}

/**
 * The dispatcher's own view of each ride.
 * @param {Context} context
 */
export function openRides({ store }) {
  /** @type {Table<Ride>} */
  const rides = store.table('rides');

  /**
   * @param {string} reservationId
   * @returns {Ride}
   */
  const getOrNew = (reservationId) =>
    rides.get(reservationId) ?? {
      reservationId,
      status: 'REQUESTED',
      statusAt: Date.now(),
      sequence: 0,
      ride: null,
      reason: null,
    };

  return {
    get: rides.get,
    all: rides.values,

    /** @param {Message} message */
    receive({ type, reservationId, sequence, ride, reason }) {
      const known = getOrNew(reservationId);
      const next = { ...known, sequence: Math.max(known.sequence, sequence) };
      if (type === 'ride.cancelled') Object.assign(next, { status: 'CANCELLED', reason });
      else if (ride && (sequence > known.sequence || !known.ride)) next.ride = ride;
      rides.set(reservationId, next);
    },

    /**
     * @param {string} reservationId
     * @param {string} status
     */
    move(reservationId, status) {
      const known = getOrNew(reservationId);
      if (mayFollow(known.status, status))
        rides.set(reservationId, { ...known, status, statusAt: Date.now() });
    },
  };
}
