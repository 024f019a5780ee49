// When a flight may be read again. Calls are paid for, so a flight has a budget, and most of it is
// kept for the hours and the news that matter.
/** @import { Flight } from '../../../src/shared/rules/types.js' */
/** @import { FlightRow } from './store.js' */
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';

/** @typedef {Pick<FlightRow, 'calls' | 'mostCalls' | 'failures' | 'triedAt' | 'expectedAt' | 'hasNews' | 'urgency' | 'isAtGate'>} Paced */

const USUAL_CALLS = 30;
/** Each hour of delay beyond these earns another call. */
const USUAL_HOURS_LATE = 4;
const NEAR = 3 * HOUR;
/** The last call removes the flight's alert. */
const LAST = 1;

/**
 * The calls that a reading must leave, by what it is for: before the flight is near, and before it is due.
 * @type {Record<'lookup' | 'checkpoint', [number, number]> & { alert: [number, number][] }} An alert's by its urgency.
 */
const KEPT = {
  lookup: [16, 4],
  checkpoint: [10, 4],
  alert: [
    [12, 4],
    [7, 3],
    [LAST, LAST],
  ],
};

/** Before the landing, and then after it. */
const CHECKPOINTS = [
  ...[14 * DAY, 40 * HOUR, 16 * HOUR, 7 * HOUR],
  ...[180, 140, 110, 85, 65, 50, 35, 20, 10, 0, -10, -25, -60].map((minutes) => minutes * MINUTE),
  ...[3, 5, 10, 20, 40].map((hours) => -hours * HOUR),
];
const LEAST_PAUSE = 4 * MINUTE;
export const QUICK_RETRIES = 2;

/** @param {Flight} flight */
export const mostCallsFor = ({ scheduledAt, arrivalAt }) =>
  USUAL_CALLS +
  Math.max(0, Math.floor((Date.parse(arrivalAt) - Date.parse(scheduledAt)) / HOUR) - USUAL_HOURS_LATE);

/**
 * An alert is not believed, but what it claims says how much a reading is worth.
 * @param {Pick<Flight, 'state' | 'arrivalAt'>} claimed
 * @param {Flight} known
 */
export function urgencyOf(claimed, known) {
  if (claimed.state !== known.state) return 2;
  return Math.abs(Date.parse(claimed.arrivalAt) - Date.parse(known.arrivalAt)) >= HOUR ? 1 : 0;
}

/** @param {Paced} flight */
function retryAt({ triedAt, failures }) {
  const pause =
    failures <= QUICK_RETRIES ? 0 : Math.min(30 * SECOND * 4 ** (failures - QUICK_RETRIES - 1), DAY);
  return Date.parse(String(triedAt)) + pause;
}

/**
 * @param {Paced} flight
 * @param {number} wanted
 * @param {[number, number]} kept
 */
function withinBudget({ calls, mostCalls, expectedAt, isAtGate }, wanted, [forNear, forLanding]) {
  const [left, landing] = [mostCalls - calls, Date.parse(expectedAt)];
  if (isAtGate || left <= LAST) return Infinity;
  if (left <= forLanding) return Math.max(wanted, landing);
  return left <= forNear ? Math.max(wanted, landing - NEAR) : wanted;
}

/**
 * For a row that rides listen to. Infinity once there is nothing more to learn, or no call left to learn it with.
 * @param {Paced} flight
 */
export function nextReadAt(flight) {
  const { triedAt, hasNews, urgency, failures } = flight;
  if (triedAt === null) return withinBudget(flight, 0, KEPT.checkpoint);
  const [tried, landing] = [Date.parse(triedAt), Date.parse(flight.expectedAt)];
  const checkpoint = CHECKPOINTS.map((before) => landing - before).find((at) => at >= tried + LEAST_PAUSE);
  // A delay passes the checkpoints again, so what is left is spread over the time that remains.
  const spare = Math.max(1, flight.mostCalls - flight.calls - KEPT.checkpoint[1]);
  const spread = tried + Math.min(landing - tried, NEAR) / spare;
  return Math.min(
    withinBudget(flight, Math.max(checkpoint ?? Infinity, spread), KEPT.checkpoint),
    hasNews ? withinBudget(flight, 0, KEPT.alert[urgency]) : Infinity,
    failures > 0
      ? withinBudget(flight, retryAt(flight), urgency > 0 ? KEPT.alert[urgency] : KEPT.lookup)
      : Infinity,
  );
}

/**
 * Whether a rider's question is worth a call, which the legs that it finds pay for.
 * @param {FlightRow} search
 * @param {FlightRow[]} legs Those known for its day.
 * @param {number} now
 */
export function isStale(search, legs, now) {
  const { triedAt, failures } = search;
  if (triedAt === null) return true;
  const life = Math.max(
    legs.length > 0 ? 10 * MINUTE : MINUTE,
    (Date.parse(search.expectedAt) - now - DAY) / 20,
  );
  const wanted = failures > 0 ? retryAt(search) : Date.parse(triedAt) + life;
  if (legs.length === 0 || search.miss === null) return withinBudget(search, wanted, KEPT.lookup) <= now;
  const [forNear] = KEPT.lookup;
  const coming = legs.filter(({ isAtGate }) => !isAtGate);
  return (
    search.calls < search.mostCalls &&
    coming.length > 0 &&
    coming.every((leg) => withinBudget(leg, wanted, leg.dueAt ? [forNear, forNear] : KEPT.lookup) <= now)
  );
}
