// The one module that writes what has passed between a ride and dispatch. What is not news gives the very ride.
/** @import { Booker, Dispatch, Ride, Stage } from './record.js' */
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { iso } from '../../platform/time.js';
import { fullNameOf } from '../riders/riders.js';
import { isNewsToDispatch } from './dispatchView.js';

const CHANGES_KEPT = 10;

/** @type {(ride: Ride, changes: Partial<Dispatch>) => Ride} */
const withDispatch = (ride, changes) => ({ ...ride, dispatch: { ...ride.dispatch, ...changes } });

/** @type {(rider: Parameters<typeof fullNameOf>[0] & { phoneE164: string | null }) => Booker} */
export const bookerOf = (rider) => ({ name: fullNameOf(rider) || null, phone: rider.phoneE164 });

/** @type {(booker: Booker, createdAt: string) => Dispatch} */
export const newDispatchState = (booker, createdAt) => ({
  sequence: 1,
  booker,
  assignment: null,
  assignmentSequence: 0,
  boardedSequence: null,
  movedSequence: 0,
  firstEta: null,
  heardAt: createdAt,
  relay: { phone: null, takesMessages: false, sequence: 0 },
  stages: {},
  takenBack: null,
  changes: [],
});

/**
 * Records that someone else is coming than the rider was shown, or in another car.
 * @type {(before: Ride, after: Ride, now: number) => Ride}
 */
export function withChangesNoted({ dispatch: { assignment: was } }, after, now) {
  const { assignment: is, changes } = after.dispatch;
  const isSamePerson = was?.chauffeurFirstName === is?.chauffeurFirstName;
  const isFirst = !was && changes.length === 0;
  if (isFirst || (isSamePerson && was?.plate === is?.plate) || !isBeforeBoarding(after.status)) return after;
  /** @type {Dispatch['changes'][number]} */
  const change = {
    kind: isSamePerson ? 'CAR' : 'CHAUFFEUR',
    chauffeurFirstName: is?.chauffeurFirstName ?? null,
    at: iso(now),
  };
  return withDispatch(after, { changes: [...changes, change].slice(-CHANGES_KEPT) });
}

/** @type {(before: Ride, after: Ride) => Ride} A higher sequence sends the ride to dispatch again. */
export const withSequenceDerived = (before, after) =>
  isNewsToDispatch(before, after) ? withDispatch(after, { sequence: before.dispatch.sequence + 1 }) : after;

/** @type {(ride: Ride, booker: Booker) => Ride} */
export const withBooker = (ride, booker) => withDispatch(ride, { booker });

/** @type {(ride: Ride, relay: Dispatch['relay']) => Ride} */
export const withRelay = (ride, relay) =>
  relay.sequence > ride.dispatch.relay.sequence ? withDispatch(ride, { relay }) : ride;

/** @type {(ride: Ride, stage: Stage, stated: { sequence: number, at: string }) => Ride} */
export function withStage(ride, stage, stated) {
  const { stages } = ride.dispatch;
  return stated.sequence > (stages[stage]?.sequence ?? 0)
    ? withDispatch(ride, { stages: { ...stages, [stage]: stated } })
    : ride;
}

/** @type {(ride: Ride, assignment: NonNullable<Dispatch['assignment']>, sequence: number) => Ride} */
export const withChauffeur = (ride, assignment, sequence) =>
  sequence > ride.dispatch.assignmentSequence
    ? withDispatch(ride, {
        assignment: assignment.backgroundCheckVerified ? assignment : null,
        assignmentSequence: sequence,
      })
    : ride;

/** @type {(ride: Ride, sequence: number, now: number) => Ride} A later assignment, which overtook this event, stays. */
export const withChauffeurTakenBack = (ride, sequence, now) =>
  withDispatch(ride, {
    ...(sequence > ride.dispatch.assignmentSequence && {
      assignment: null,
      assignmentSequence: sequence,
      firstEta: null,
    }),
    takenBack: { sequence, at: iso(now) },
  });

/** @type {(ride: Ride, sequence: number) => Ride} */
export const withBoarding = (ride, sequence) =>
  sequence < (ride.dispatch.boardedSequence ?? Infinity)
    ? withDispatch(ride, { boardedSequence: sequence })
    : ride;

/** @type {(ride: Ride, at: string) => Ride} */
export const heardFrom = (ride, at) =>
  at > ride.dispatch.heardAt ? withDispatch(ride, { heardAt: at }) : ride;

/** @type {(ride: Ride, firstEta: string) => Ride} */
export const withFirstEta = (ride, firstEta) => withDispatch(ride, { firstEta });

/** @type {(ride: Ride, movedSequence: number) => Ride} */
export const withMoveSeen = (ride, movedSequence) => withDispatch(ride, { movedSequence });
