// What a flight does to a ride. It never changes the price or the status.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Followed, Ride } from '../rides/record.js' */
import { airportAt, placeAtAirport, terminalNamed } from '../../../src/shared/rules/airports.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { iso } from '../../platform/time.js';
import { metAt } from '../rides/itinerary.js';
import { meetingAt } from '../rides/meeting.js';
import { waitingNoEarlierThan, withArrival, withMoveTold, withPickupAt } from '../rides/schedule.js';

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
  const { schedule } = ride;
  const soonest = Math.min(Math.ceil(now / MINUTE) * MINUTE, Date.parse(schedule.pickupAt));
  const pickupAt = iso(Math.max(Date.parse(arrivalAt) + followed.gap, soonest));
  const timed = pickupAt === schedule.pickupAt ? ride : withPickupAt(ride, pickupAt, now);
  const moved = waitingNoEarlierThan(timed, arrivalAt);
  return Math.abs(Date.parse(pickupAt) - Date.parse(schedule.toldPickupAt)) >= WORTH_TELLING
    ? withArrival(withMoveTold(moved), { followed: { ...followed, movedAt: iso(now) } })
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
  const airport = airportAt(markets, ride.itinerary.pickup);
  if (!airport || code === null || code === former) return ride;
  const terminal = terminalNamed(airport, code);
  // A terminal that the markets file lacks overrules only one that the flight had named.
  if (!terminal && former === null) return ride;
  const meeting = meetingAt(airport, terminal);
  if (meeting.terminal === (ride.itinerary.meeting?.terminal ?? null)) return ride;
  return metAt(ride, meeting, placeAtAirport(ride.itinerary.pickup, airport, terminal));
}

/**
 * Gives the very ride if the flight holds no news for it.
 * @param {Ride} ride Before boarding.
 * @param {Flight} flight
 * @param {{ markets: Market[], now: number }} surroundings
 * @returns {Ride}
 */
export function withFlight(ride, flight, { markets, now }) {
  const known = ride.schedule.followed ?? startFollowing(flight, ride.schedule.pickupAt);
  const followed = { ...known, flight, freeToCancel: known.freeToCancel || isDisrupted(flight) };
  const informed = withArrival(ride, { followed });
  const after = isDisrupted(flight)
    ? informed
    : withTerminal(
        withLanding(informed, followed, now),
        flight.terminal,
        ride.schedule.followed?.flight.terminal ?? null,
        markets,
      );
  return JSON.stringify(after) === JSON.stringify(ride) ? ride : after;
}
