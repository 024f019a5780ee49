// What a flight does to a ride. It never changes the price or the status. All that it sets is worked out afresh from
// the flight as it now stands, so an estimate that is corrected leaves nothing behind.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Followed, Ride } from '../rides/record.js' */
import { isDeepStrictEqual } from 'node:util';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { iso } from '../../platform/time.js';
import { lapsesCountFrom } from '../rides/deadlines.js';
import { metAt } from '../rides/itinerary.js';
import { whereToMeet } from '../rides/meeting.js';
import { withArrival, withLatenessKept, withMoveTold, withTime } from '../rides/schedule.js';
import { pickupTimeOf, retimed, startFollowing } from './timing.js';

const WORTH_TELLING = 10 * MINUTE;
/** After a pickup is brought forward, for dispatch to find a chauffeur and the rider another card. */
const GRACE = HOUR;

/**
 * @param {Followed} known
 * @param {{ facts: Flight, isCurrent: boolean }} leg
 * @param {number} now
 * @returns {Followed}
 */
function informed(known, { facts: flight, isCurrent }, now) {
  const { arrivalAt } = known.flight;
  const recent = known.earlier.filter(({ until }) => Date.parse(until) >= now - QUOTE_LIFE);
  return {
    ...known,
    flight,
    isCurrent,
    freeToCancel: known.freeToCancel || disruptionOf(flight) !== null,
    earlier: arrivalAt === flight.arrivalAt ? known.earlier : [...recent, { arrivalAt, until: iso(now) }],
  };
}

/**
 * @param {Ride} before
 * @param {Followed} followed
 * @param {number} now
 * @returns {Ride}
 */
function withLanding(before, followed, now) {
  const { pickupAt: former, toldPickupAt } = before.schedule;
  const soonest = Math.min(Math.ceil(now / MINUTE) * MINUTE, Date.parse(former));
  const pickupAt = iso(Math.max(pickupTimeOf(followed), soonest));
  // Until the landing no car is late for anyone, whatever time an estimate gave it.
  const wasLanded = before.schedule.followed?.flight.state === 'LANDED';
  const ride = wasLanded && pickupAt !== former ? withLatenessKept(before, now) : before;
  const graceUntil =
    pickupAt < former ? iso(Math.min(lapsesCountFrom(before), now + GRACE)) : followed.graceUntil;
  const isWorthTelling = Math.abs(Date.parse(pickupAt) - Date.parse(toldPickupAt)) >= WORTH_TELLING;
  const moved = withArrival(withTime(ride, pickupAt), {
    followed: { ...followed, graceUntil, movedAt: isWorthTelling ? iso(now) : followed.movedAt },
  });
  return isWorthTelling ? withMoveTold(moved, 'FLIGHT') : moved;
}

/**
 * @param {Ride} ride
 * @param {string | null} code The flight's terminal.
 * @param {Market[]} markets
 * @returns {Ride}
 */
function withTerminal(ride, code, markets) {
  const { pickup, chosenPickup, meeting } = ride.itinerary;
  const where = whereToMeet(markets, chosenPickup ?? pickup, code);
  const isAsItWas = meeting?.terminalFrom === 'FLIGHT' && meeting.terminal === where.meeting?.terminal;
  return code === null || !where.meeting || isAsItWas ? ride : metAt(ride, where);
}

/**
 * @param {Ride} ride Whose leg has just been found.
 * @param {{ facts: Flight, isCurrent: boolean }} leg
 */
function firstFollowed({ schedule: { awaited, pickupAt } }, leg) {
  const own = { pickupAt, minutesAfterLanding: null };
  const followed = startFollowing(leg, awaited ?? own);
  // Dispatch has moved it meanwhile, while the flight was unread.
  return awaited && awaited.pickupAt !== pickupAt
    ? retimed({ ...followed, isCurrent: false }, own)
    : followed;
}

/**
 * Gives the very ride if the leg holds no news for it.
 * @param {Ride} ride Before boarding.
 * @param {{ id: string, facts: Flight, isCurrent: boolean }} leg
 * @param {{ markets: Market[], now: number }} surroundings
 * @returns {Ride}
 */
export function withFlight(ride, leg, { markets, now }) {
  const followed = informed(ride.schedule.followed ?? firstFollowed(ride, leg), leg, now);
  const listening = withArrival(ride, { flightRowId: leg.id, awaited: null });
  const after = disruptionOf(leg.facts)
    ? withArrival(listening, { followed })
    : withTerminal(withLanding(listening, followed, now), leg.facts.terminal, markets);
  return isDeepStrictEqual(after, ride) ? ride : after;
}
