import { moveBy } from '../geometry.js';
import { seededRandom } from '../random.js';
import { positionOn, roadBetween } from '../roads/road.js';

/**
 * @import { Order } from './events.js'
 * @import { RideDetails } from './rides.js'
 */

// The simulated car hurries: a whole on-demand ride takes about two and a half minutes.
const ACCEPT_MS = 1000;
const FIND_CHAUFFEUR_MS = 10_000;
const SET_OFF_MS = 6000;
const APPROACH_MS = 44_000;
const BOARD_MS = 10_000;
/** Long enough to read where to meet. */
const AIRPORT_BOARD_MS = 30_000;
const TRIP_MS = 80_000;
const ASSIGN_AHEAD_MS = 15 * 60_000;
const APPROACH_METERS = 1800;

/**
 * @param {string} reservationId
 * @param {RideDetails} ride
 */
function approachRoad(reservationId, { pickup }) {
  const angle = seededRandom(reservationId)() * 2 * Math.PI;
  const start = moveBy(pickup, {
    east: APPROACH_METERS * Math.sin(angle),
    north: APPROACH_METERS * Math.cos(angle),
  });
  return roadBetween(start, pickup);
}

/**
 * @param {RideDetails} ride
 * @returns {Order}
 */
function greetingOf({ meeting }) {
  if (!meeting) return {};
  const sign = meeting.signName ? `, with a sign for ${meeting.signName}` : '';
  return { message: `Welcome. I am waiting at ${meeting.terminal ?? 'arrivals'}${sign}. Take your time.` };
}

/**
 * What the chauffeur does next: the event to send, or null while there is nothing to report.
 * @param {{ reservationId: string, status: string, ride: RideDetails }} state
 * @param {number} elapsed Milliseconds spent in this status.
 * @param {number} now
 * @returns {Order | null}
 */
export function nextOrder({ reservationId, status, ride }, elapsed, now) {
  const untilPickup = ride.type === 'ON_DEMAND' ? 0 : Date.parse(ride.pickupAt) - now;
  // The car stays put for a flight that is not coming, and nobody boards from one that is still in the air.
  const flightState = ride.flight?.state ?? 'LANDED';
  const isStoodDown = flightState === 'CANCELLED' || flightState === 'DIVERTED';
  const isAwaited = flightState !== 'LANDED' || untilPickup > 0;
  /** @param {number} fraction */
  const approaching = (fraction) => positionOn(approachRoad(reservationId, ride), fraction);
  /** @param {number} fraction */
  const travelling = (fraction) => positionOn(roadBetween(ride.pickup, ride.dropoff), fraction);

  switch (status) {
    case 'REQUESTED':
      return elapsed >= ACCEPT_MS ? { status: 'CONFIRMED' } : null;
    case 'CONFIRMED':
      if (elapsed < FIND_CHAUFFEUR_MS || untilPickup > ASSIGN_AHEAD_MS) return null;
      return { status: 'ASSIGNED', position: approaching(0) };
    case 'ASSIGNED':
      if (elapsed < SET_OFF_MS || untilPickup > APPROACH_MS || isStoodDown)
        return { position: approaching(0) };
      return { status: 'EN_ROUTE', position: approaching(0) };
    case 'EN_ROUTE':
      if (elapsed < APPROACH_MS) return { position: approaching(elapsed / APPROACH_MS) };
      return { status: 'ARRIVED', position: approaching(1), ...greetingOf(ride) };
    case 'ARRIVED':
      return isAwaited || elapsed < (ride.meeting ? AIRPORT_BOARD_MS : BOARD_MS)
        ? { position: approaching(1) }
        : { status: 'ON_BOARD', position: travelling(0) };
    default:
      return elapsed < TRIP_MS ? { position: travelling(elapsed / TRIP_MS) } : { status: 'COMPLETED' };
  }
}
