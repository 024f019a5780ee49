/**
 * @import { Table } from '../store.js'
 * @import { Context, Point } from '../types.js'
 */

/**
 * @typedef {object} RideDetails The parts of a message's `ride` that this dispatcher reads.
 * @property {'ON_DEMAND' | 'PRE_ARRANGED'} type
 * @property {string} market
 * @property {string} classCode
 * @property {Point & { address: string }} pickup
 * @property {Point & { address: string }} dropoff
 * @property {string} pickupAt
 * @property {string} pickupTimezone
 * @property {boolean} [forGuest]
 * @property {string | null} passengerPhone
 * @property {{ name: string | null }} [booker]
 * @property {{ number: string, state: 'EXPECTED' | 'LANDED' | 'CANCELLED' | 'DIVERTED' } | null} [flight]
 * @property {{ terminal: string | null, instructions: string | null, signName: string | null } | null} [meeting]
 * @property {string | null} [shareUrl]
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
 * @property {string | null} [chauffeur] As a guest is told of them.
 */

const JOURNEY = ['REQUESTED', 'CONFIRMED', 'ASSIGNED', 'EN_ROUTE', 'ARRIVED', 'ON_BOARD', 'COMPLETED'];
const AWAITING_CAR = ['ASSIGNED', 'EN_ROUTE', 'ARRIVED'];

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

/** @param {Record<string, unknown>} assignment */
const describeChauffeur = (assignment) =>
  assignment.backgroundCheckVerified
    ? `${assignment.chauffeurFirstName} in the ${assignment.vehicleMake} ${assignment.vehicleModel}, plate ${assignment.plate}`
    : null;

/**
 * The dispatcher's own view of each ride.
 * @param {Context} context
 * @param {(before: Ride, after: Ride) => void} onChange
 */
export function openRides({ store }, onChange) {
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
      onChange(known, rides.set(reservationId, next));
    },

    /**
     * Takes in an event of its own, once the API has it.
     * @param {import('./events.js').DispatchEvent} event
     */
    acknowledge({ reservationId, status, assignment, pickupAt }) {
      const known = getOrNew(reservationId);
      const isTakenBack = assignment === null && AWAITING_CAR.includes(known.status);
      const changes = {
        ...(isTakenBack && { status: 'CONFIRMED', statusAt: Date.now(), chauffeur: null }),
        ...(status && mayFollow(known.status, status) && { status, statusAt: Date.now() }),
        ...(assignment && { chauffeur: describeChauffeur({ ...assignment }) }),
        ...(pickupAt && known.ride && { ride: { ...known.ride, pickupAt } }),
      };
      if (Object.keys(changes).length > 0)
        onChange(known, rides.set(reservationId, { ...known, ...changes }));
    },
  };
}
