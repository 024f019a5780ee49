// Dispatch changing who comes, or when. Neither makes a cancellation that is free at that moment cost money.
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Ride, Stage } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { MAX_LEAD } from '../../../src/shared/rules/trip.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { lateSinceOf, withMoveTold, withPickupAt } from '../rides/moves.js';

/** @type {Stage[]} */
const STAGES = ['ASSIGNED', 'EN_ROUTE', 'ARRIVED'];

/**
 * @param {Status} status
 * @returns {status is Stage}
 */
export const isStage = (status) => STAGES.some((stage) => stage === status);

/**
 * @param {Ride} ride
 * @param {Stage} stage
 * @param {{ sequence: number, at: string }} stated
 * @returns {Ride}
 */
export const withStage = (ride, stage, stated) =>
  stated.sequence > (ride.stages[stage]?.sequence ?? 0)
    ? { ...ride, stages: { ...ride.stages, [stage]: stated } }
    : ride;

/**
 * The ride goes back to CONFIRMED, or to where later events, which overtook this one, have brought it.
 * @param {Ride} ride
 * @param {number} sequence
 * @param {number} now
 * @returns {Ride}
 */
function takenBack(ride, sequence, now) {
  if (!isBeforeBoarding(ride.status) || sequence <= (ride.takenBack?.sequence ?? 0)) return ride;
  const timeline = { ...ride.timeline };
  /** @type {Status} */
  let status = 'CONFIRMED';
  for (const stage of STAGES) {
    const stated = ride.stages[stage];
    delete timeline[stage];
    if (stated && stated.sequence > sequence) [status, timeline[stage]] = [stage, stated.at];
  }
  return {
    ...ride,
    ...(sequence > ride.assignmentSequence && {
      assignment: null,
      assignmentSequence: sequence,
      firstEta: null,
    }),
    status,
    timeline,
    takenBack: { sequence, at: iso(now) },
    lateSince: lateSinceOf(ride, now),
  };
}

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} now
 * @returns {Ride}
 */
export function withAssignment(ride, { assignment, sequence }, now) {
  if (assignment === null) return takenBack(ride, sequence, now);
  if (!assignment || sequence <= ride.assignmentSequence) return ride;
  return {
    ...ride,
    assignment: assignment.backgroundCheckVerified ? assignment : null,
    assignmentSequence: sequence,
  };
}

/**
 * A pickup that follows a flight keeps its new distance from the landing.
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} now
 * @returns {Ride}
 */
export function withPickupTime(ride, { pickupAt: given, sequence, occurredAt }, now) {
  const { followed } = ride;
  const isOvertaken = [ride.quoteId !== ride.id && ride.quotedAt, followed?.movedAt].some(
    (changedAt) => changedAt && Date.parse(occurredAt) < Date.parse(changedAt),
  );
  if (!given || sequence <= ride.movedSequence || isOvertaken || !isBeforeBoarding(ride.status)) return ride;
  const pickupAt = iso(Date.parse(given));
  if (pickupAt === ride.toldPickupAt) return { ...ride, movedSequence: sequence };
  if (pickupAt < ride.createdAt || Date.parse(pickupAt) > now + MAX_LEAD) {
    throw new Problem('INVALID', {
      field: 'pickupAt',
      message: 'pickupAt must lie between the booking and 365 days from now',
    });
  }
  return {
    ...withMoveTold(withPickupAt(ride, pickupAt, now)),
    movedSequence: sequence,
    followed: followed && { ...followed, gap: Date.parse(pickupAt) - Date.parse(followed.flight.arrivalAt) },
  };
}
