// Each part of an event has its own test for being news, so repeats and any order of arrival end
// in the same ride. A part that is not news returns the very ride it was given.
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { canMove, JOURNEY } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { withFee } from '../rides/bill/facts.js';
import { awaitsEta, noShowFee } from '../rides/deadlines.js';
import { heardFrom, withBoarding, withFirstEta, withRelay, withStage } from '../rides/dispatchState.js';
import { cancelled, movedTo } from '../rides/lifecycle.js';
import { withExtras } from './extras.js';
import { isStage, withAssignment, withPickupTime } from './replanning.js';

/** @type {(ride: Ride, event: DispatchEvent) => Ride} */
const withStatedRelay = (ride, { relay, sequence }) =>
  relay
    ? withRelay(ride, { phone: relay.phone ?? null, takesMessages: relay.messages === true, sequence })
    : ride;

/**
 * @param {Ride} before
 * @param {Status | undefined} status
 * @param {DispatchEvent} event
 * @param {number} at
 * @returns {Ride}
 */
function withStatus(before, status, { sequence, cancelNote }, at) {
  // Word of a chauffeur who has since been taken off the ride.
  if (!status || (isStage(status) && sequence < (before.dispatch.takenBack?.sequence ?? 0))) return before;
  const ride = isStage(status) ? withStage(before, status, { sequence, at: iso(at) }) : before;
  if (canMove(ride.status, status)) {
    if (status === 'CANCELLED') return { ...cancelled(ride, 'DISPATCH', at), cancelNote: cancelNote || null };
    const moved = movedTo(ride, status, at);
    return status === 'NO_SHOW' ? withFee(moved, noShowFee(ride, at)) : moved;
  }
  const fillsGap = JOURNEY.includes(status) && !ride.timeline[status];
  return fillsGap ? { ...ride, timeline: { ...ride.timeline, [status]: iso(at) } } : ride;
}

/** @type {(ride: Ride, event: DispatchEvent, at: number) => Ride} */
const withWord = (ride, { status, sequence }, at) =>
  heardFrom(status === 'ON_BOARD' ? withBoarding(ride, sequence) : ride, iso(at));

/**
 * @param {DispatchEvent} event
 * @param {number} now
 */
export const timeOf = (event, now) => Math.min(Date.parse(event.occurredAt), now);

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {{ now: number, extrasOpenSince: number, extrasLimit?: number }} terms
 * @returns {Ride}
 */
export function applyEvent(ride, event, terms) {
  if (!JOURNEY.includes(ride.status)) return ride;
  const { now } = terms;
  const at = Math.max(timeOf(event, now), Date.parse(ride.createdAt));
  const planned = withPickupTime(withStatedRelay(withAssignment(ride, event, now), event), event, now);
  const detailed = withWord(withExtras(planned, event, terms), event, at);
  const assigned = event.assignment ? withStatus(detailed, 'ASSIGNED', event, at) : detailed;
  const moved = withStatus(assigned, event.status, event, at);
  const minutes = event.position?.etaMinutes;
  const isFirstEta =
    minutes != null && event.sequence >= moved.dispatch.assignmentSequence && awaitsEta(moved, now);
  return isFirstEta ? withFirstEta(moved, iso(at + Math.round(minutes * MINUTE))) : moved;
}
