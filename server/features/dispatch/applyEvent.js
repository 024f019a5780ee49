// Each part of an event has its own test for being news, so repeats and any order of arrival end
// in the same ride. A part that is not news returns the very ride it was given.
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { DispatchEvent } from './schema.js' */
import { noShowFee } from '../../../src/shared/rules/changes.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { canMove, JOURNEY } from '../../../src/shared/rules/status.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { EXTRA_KINDS } from '../rides/charge.js';
import { awaitsEta, termsOf } from '../rides/deadlines.js';
import { cancelled, movedTo } from '../rides/lifecycle.js';

/**
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @returns {Ride}
 */
function withAssignment(ride, { assignment, sequence }) {
  if (!assignment || sequence <= ride.assignmentSequence) return ride;
  return {
    ...ride,
    assignment: assignment.backgroundCheckVerified ? assignment : null,
    assignmentSequence: sequence,
  };
}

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
 * @param {Ride} ride
 * @param {Status | undefined} status
 * @param {number} at
 * @returns {Ride}
 */
function withStatus(ride, status, at) {
  if (!status) return ride;
  if (canMove(ride.status, status)) {
    if (status === 'CANCELLED') return cancelled(ride, 'DISPATCH', at);
    const moved = movedTo(ride, status, at);
    return status === 'NO_SHOW' ? { ...moved, cancelFee: noShowFee(termsOf(ride), at) } : moved;
  }
  const fillsGap = JOURNEY.includes(status) && !ride.timeline[status];
  return fillsGap ? { ...ride, timeline: { ...ride.timeline, [status]: iso(at) } } : ride;
}

/**
 * A correction in the rider's favour is never too late.
 * @param {Ride} ride
 * @param {DispatchEvent} event
 * @param {number} extrasOpenSince
 * @returns {Ride}
 */
function withExtras(ride, { extras = [], sequence }, extrasOpenSince) {
  const news = EXTRA_KINDS.filter(
    (kind) => extras.some((extra) => extra.kind === kind) && sequence > (ride.extras[kind]?.sequence ?? 0),
  );
  if (news.length === 0) return ride;

  const isLate = Date.parse(ride.timeline.COMPLETED ?? '') < extrasOpenSince;
  const stated = { ...ride.extras };
  for (const kind of news) {
    const amount = sumOf(extras.filter((extra) => extra.kind === kind));
    if (isLate && amount > (ride.extras[kind]?.amount ?? 0)) throw new Problem('EXTRAS_TOO_LATE');
    stated[kind] = { amount, sequence };
  }
  return { ...ride, extras: stated };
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
 * @param {{ now: number, extrasOpenSince: number }} times
 * @returns {Ride}
 */
export function applyEvent(ride, event, { now, extrasOpenSince }) {
  if (!JOURNEY.includes(ride.status)) return ride;
  const at = Math.max(timeOf(event, now), Date.parse(ride.createdAt));
  const staffed = withRelay(withAssignment(ride, event), event);
  const detailed = withWord(withExtras(staffed, event, extrasOpenSince), event, at);
  const moved = withStatus(withStatus(detailed, event.assignment && 'ASSIGNED', at), event.status, at);
  const { position, sequence } = event;
  const isFirstEta = position && sequence >= moved.assignmentSequence && awaitsEta(moved, now);
  return isFirstEta ? { ...moved, firstEta: iso(at + Math.round(position.etaMinutes * MINUTE)) } : moved;
}
