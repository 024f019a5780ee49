// Each part of an event has its own test for being news, so repeats and any order of arrival end
// in the same ride. A part that is not news returns the very ride it was given.
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { canMove, JOURNEY } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { awaitsEta, noShowFee } from '../rides/deadlines.js';
import { cancelled, movedTo } from '../rides/lifecycle.js';
import { withExtras } from './extras.js';
import { isStage, withAssignment, withPickupTime, withStage } from './replanning.js';

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @returns {Ride}
 */
function withRelay(ride, { relay, sequence }) {
  if (!relay || sequence <= ride.relay.sequence) return ride;
  return { ...ride, relay: { phone: relay.phone ?? null, takesMessages: relay.messages === true, sequence } };
}

/**
 * @param {Ride} before
 * @param {Status | undefined} status
 * @param {DispatchEvent} event
 * @param {number} at
 * @returns {Ride}
 */
function withStatus(before, status, { sequence, cancelNote }, at) {
  // Word of a chauffeur who has since been taken off the ride.
  if (!status || (isStage(status) && sequence < (before.takenBack?.sequence ?? 0))) return before;
  const ride = isStage(status) ? withStage(before, status, { sequence, at: iso(at) }) : before;
  if (canMove(ride.status, status)) {
    if (status === 'CANCELLED') return { ...cancelled(ride, 'DISPATCH', at), cancelNote: cancelNote || null };
    const moved = movedTo(ride, status, at);
    return status === 'NO_SHOW' ? { ...moved, cancelFee: noShowFee(ride, at) } : moved;
  }
  const fillsGap = JOURNEY.includes(status) && !ride.timeline[status];
  return fillsGap ? { ...ride, timeline: { ...ride.timeline, [status]: iso(at) } } : ride;
}

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} at
 * @returns {Ride}
 */
function withWord(ride, { status, sequence }, at) {
  const boarded =
    status === 'ON_BOARD' && sequence < (ride.boardedSequence ?? Infinity)
      ? { ...ride, boardedSequence: sequence }
      : ride;
  return at > Date.parse(ride.heardAt) ? { ...boarded, heardAt: iso(at) } : boarded;
}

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
  const planned = withPickupTime(withRelay(withAssignment(ride, event, now), event), event, now);
  const detailed = withWord(withExtras(planned, event, terms), event, at);
  const assigned = event.assignment ? withStatus(detailed, 'ASSIGNED', event, at) : detailed;
  const moved = withStatus(assigned, event.status, event, at);
  const minutes = event.position?.etaMinutes;
  const isFirstEta = minutes != null && event.sequence >= moved.assignmentSequence && awaitsEta(moved, now);
  return isFirstEta ? { ...moved, firstEta: iso(at + Math.round(minutes * MINUTE)) } : moved;
}
