// Dispatch changing who comes, or when. Neither makes a cancellation that is free at that moment cost money.
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Ride, Stage } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { MAX_LEAD } from '../../../src/shared/rules/trip.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { retimed } from '../flights/timing.js';
import { withChauffeur, withChauffeurTakenBack, withMoveSeen } from '../rides/dispatchState.js';
import { movedByDispatch, withArrival, withLatenessKept, withMoveTold } from '../rides/schedule.js';

/** @type {Stage[]} */
const STAGES = ['ASSIGNED', 'EN_ROUTE', 'ARRIVED'];

/**
 * @param {Status} status
 * @returns {status is Stage}
 */
export const isStage = (status) => STAGES.some((stage) => stage === status);

/**
 * The ride goes back to CONFIRMED, or to where later events, which overtook this one, have brought it.
 * @param {Ride} ride
 * @param {number} sequence
 * @param {number} now
 * @returns {Ride}
 */
function takenBack(ride, sequence, now) {
  if (!isBeforeBoarding(ride.status) || sequence <= (ride.dispatch.takenBack?.sequence ?? 0)) return ride;
  const timeline = { ...ride.timeline };
  /** @type {Status} */
  let status = 'CONFIRMED';
  for (const stage of STAGES) {
    const stated = ride.dispatch.stages[stage];
    delete timeline[stage];
    if (stated && stated.sequence > sequence) [status, timeline[stage]] = [stage, stated.at];
  }
  return { ...withChauffeurTakenBack(withLatenessKept(ride, now), sequence, now), status, timeline };
}

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} now
 * @returns {Ride}
 */
export function withAssignment(ride, { assignment, sequence }, now) {
  if (assignment === null) return takenBack(ride, sequence, now);
  return assignment ? withChauffeur(ride, assignment, sequence) : ride;
}

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} now
 * @returns {Ride}
 */
export function withPickupTime(ride, { pickupAt: given, sequence, occurredAt }, now) {
  const { followed, toldPickupAt } = ride.schedule;
  const isOvertaken = [ride.quoteId !== ride.id && ride.quotedAt, followed?.movedAt].some(
    (changedAt) => changedAt && Date.parse(occurredAt) < Date.parse(changedAt),
  );
  if (!given || sequence <= ride.dispatch.movedSequence || isOvertaken || !isBeforeBoarding(ride.status))
    return ride;
  const pickupAt = iso(Date.parse(given));
  if (pickupAt === toldPickupAt) return withMoveSeen(ride, sequence);
  if (pickupAt < ride.createdAt || Date.parse(pickupAt) > now + MAX_LEAD) {
    throw new Problem('INVALID', {
      field: 'pickupAt',
      message: 'pickupAt must lie between the booking and 365 days from now',
    });
  }
  return withArrival(withMoveSeen(withMoveTold(movedByDispatch(ride, pickupAt, now), 'DISPATCH'), sequence), {
    followed: followed && retimed(followed, { pickupAt, minutesAfterLanding: null }),
  });
}
