// What a flight does to a ride. It never changes the price or the status.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Followed, Ride } from '../rides/record.js' */
import { airportAt, placeAtAirport, terminalNamed } from '../../../src/shared/rules/airports.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';
import { meetingAt } from '../rides/kerb.js';
import { withMoveTold, withPickupAt } from '../rides/moves.js';

const WORTH_TELLING = 10 * MINUTE;

/** @param {Flight} flight */
const isDisrupted = ({ state }) => state === 'CANCELLED' || state === 'DIVERTED';

/**
 * A pickup far from the landing is not one that the flight should move.
 * @param {Flight} flight
 * @param {string} pickupAt
 */
export function isPickupFor({ scheduledAt, arrivalAt }, pickupAt) {
  const after = [scheduledAt, arrivalAt].map((landing) => Date.parse(pickupAt) - Date.parse(landing));
  return Math.max(...after) >= -HOUR && Math.min(...after) <= 6 * HOUR;
}

/**
 * A pickup that was set for before a late flight lands was planned by the timetable.
 * @param {Flight} flight
 * @param {string} pickupAt
 * @param {number | null} [minutesAfterLanding]
 * @returns {Followed}
 */
export function startFollowing(flight, pickupAt, minutesAfterLanding) {
  const landing =
    pickupAt >= flight.arrivalAt ? flight.arrivalAt : [flight.scheduledAt, flight.arrivalAt].sort()[0];
  const gap =
    minutesAfterLanding == null ? Date.parse(pickupAt) - Date.parse(landing) : minutesAfterLanding * MINUTE;
  return { flight, gap, freeToCancel: isDisrupted(flight), movedAt: null };
}

/**
 * @param {Ride} ride
 * @param {Followed} followed
 * @param {number} now
 * @returns {Ride}
 */
function withLanding(ride, followed, now) {
  const { arrivalAt } = followed.flight;
  const soonest = Math.min(Math.ceil(now / MINUTE) * MINUTE, Date.parse(ride.pickupAt));
  const pickupAt = iso(Math.max(Date.parse(arrivalAt) + followed.gap, soonest));
  const timed = pickupAt === ride.pickupAt ? ride : withPickupAt(ride, pickupAt, now);
  const moved = arrivalAt > timed.waitsFrom ? { ...timed, waitsFrom: arrivalAt } : timed;
  return Math.abs(Date.parse(pickupAt) - Date.parse(ride.toldPickupAt)) >= WORTH_TELLING
    ? { ...withMoveTold(moved), followed: { ...followed, movedAt: iso(now) } }
    : moved;
}

/**
 * @param {Ride} ride
 * @param {string | null} code The flight's terminal.
 * @param {string | null} former
 * @param {Market[]} markets
 * @returns {Ride}
 */
function withTerminal(ride, code, former, markets) {
  const airport = airportAt(markets, ride.pickup);
  if (!airport || code === null || code === former) return ride;
  const terminal = terminalNamed(airport, code);
  // A terminal that the markets file lacks overrules only one that the flight had named.
  if (!terminal && former === null) return ride;
  const meeting = meetingAt(airport, terminal);
  if (meeting.terminal === (ride.meeting?.terminal ?? null)) return ride;
  return { ...ride, meeting, pickup: placeAtAirport(ride.pickup, airport, terminal) };
}

/**
 * Gives the very ride if the flight holds no news for it.
 * @param {Ride} ride Before boarding.
 * @param {Flight} flight
 * @param {{ markets: Market[], now: number }} surroundings
 * @returns {Ride}
 */
export function withFlight(ride, flight, { markets, now }) {
  const known = ride.followed ?? startFollowing(flight, ride.pickupAt);
  const followed = { ...known, flight, freeToCancel: known.freeToCancel || isDisrupted(flight) };
  const informed = { ...ride, followed };
  const after = isDisrupted(flight)
    ? informed
    : withTerminal(
        withLanding(informed, followed, now),
        flight.terminal,
        ride.followed?.flight.terminal ?? null,
        markets,
      );
  if (JSON.stringify(after) === JSON.stringify(ride)) return ride;
  const isNews = flight.state !== ride.followed?.flight.state || after.meeting !== ride.meeting;
  return isNews ? { ...after, dispatchSequence: ride.dispatchSequence + 1 } : after;
}
