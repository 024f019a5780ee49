// When a flight may be read again. Calls are paid for, so a flight has a budget, and most of it is
// kept for the hours in which a change matters.
/** @import { FlightRow } from './store.js' */
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';

/** @typedef {Pick<FlightRow, 'calls' | 'failures' | 'triedAt' | 'expectedAt' | 'hasNews' | 'isAtGate'>} Paced */

export const MOST_CALLS = 30;
const NEAR = 3 * HOUR;

/** Calls that may not be spent before the flight is near, before it is due, and at all: the last removes its alert. */
const KEPT = { forNear: 16, forNearFromAlerts: 12, forLanding: 4, forAlert: 1 };

/** Before the landing, and then after it. */
const CHECKPOINTS = [
  ...[14 * DAY, 40 * HOUR, 16 * HOUR, 7 * HOUR],
  ...[180, 140, 110, 85, 65, 50, 35, 20, 10, 0, -10, -25, -60, -180].map((minutes) => minutes * MINUTE),
];
const LEAST_PAUSE = 4 * MINUTE;
const QUICK_RETRIES = 2;

/** @param {number} failures */
const retryPause = (failures) =>
  failures <= QUICK_RETRIES ? 0 : Math.min(30 * SECOND * 4 ** (failures - QUICK_RETRIES - 1), DAY);

/**
 * @param {Paced} flight
 * @param {number} wanted
 */
function withinBudget({ calls, expectedAt, hasNews, isAtGate }, wanted) {
  const [left, landing] = [MOST_CALLS - calls, Date.parse(expectedAt)];
  if (isAtGate || left <= KEPT.forAlert) return Infinity;
  if (left <= KEPT.forLanding) return Math.max(wanted, landing);
  return left <= (hasNews ? KEPT.forNearFromAlerts : KEPT.forNear)
    ? Math.max(wanted, landing - NEAR)
    : wanted;
}

/**
 * For a flight that rides follow. Infinity once there is nothing more to learn, or no call left to learn it with.
 * @param {Paced} flight
 */
export function nextReadAt(flight) {
  if (flight.triedAt === null || flight.hasNews) return withinBudget(flight, 0);
  const [tried, landing] = [Date.parse(flight.triedAt), Date.parse(flight.expectedAt)];
  const checkpoint = CHECKPOINTS.map((before) => landing - before).find((at) => at >= tried + LEAST_PAUSE);
  if (checkpoint === undefined) return Infinity;
  // A delay passes the checkpoints again, so what is left is spread over the time that remains.
  const spare = Math.max(1, MOST_CALLS - flight.calls - KEPT.forLanding);
  const spread = tried + Math.min(landing - tried, NEAR) / spare;
  const retry = flight.failures > 0 ? tried + retryPause(flight.failures) : Infinity;
  return withinBudget(flight, Math.min(retry, Math.max(checkpoint, spread)));
}

/**
 * Whether a rider's question is worth a call. A flight that is followed is as fresh as it will get.
 * @param {FlightRow} flight
 * @param {number} now
 */
export function isStale(flight, now) {
  const { triedAt, facts, failures, dueAt } = flight;
  if (triedAt === null) return true;
  if (facts && dueAt) return false;
  const life = Math.max(facts ? 10 * MINUTE : MINUTE, (Date.parse(flight.expectedAt) - now - DAY) / 20);
  return withinBudget(flight, Date.parse(triedAt) + (failures > 0 ? retryPause(failures) : life)) <= now;
}
