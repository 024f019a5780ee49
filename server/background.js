/** @import { Context } from './context.js' */
import { sql } from 'kysely';
import { HOUR, MINUTE, SECOND } from '../src/shared/rules/limits.js';
import { eraseRider, queueErasures } from './features/account/erasure.js';
import { purgeRemovedCards } from './features/booking/removeCard.js';
import { unvault } from './features/cards/add.js';
import { reviewDueRides } from './features/deadlines/review.js';
import { deliver, passOnProfile } from './features/dispatch/deliver.js';
import { followFlight } from './features/flights/follow.js';
import { attendFlight, queueDueFlights, sweepFlights } from './features/flights/watch.js';
import { relayMessages } from './features/messages/relay.js';
import { sendWaitingEmail } from './features/notices/mail.js';
import { sendWaitingPushes } from './features/notices/push.js';
import { queueDuePayments } from './features/payments/due.js';
import { reconcileIfDue } from './features/payments/reconcile.js';
import { settleRide } from './features/payments/settle.js';
import { sweepPositions } from './features/tracking/positions.js';
import { watchLapses, watchServices } from './features/monitoring/alerts.js';
import { repeat } from './platform/repeat.js';
import { atMost, iso } from './platform/time.js';

/** A ride that takes longer carries on under its call's lease, and its worker moves on to other rides. */
const WORKER_PATIENCE = SECOND;

/** @param {Context} context */
async function sweepExpired({ db, limits, now }) {
  for (const table of /** @type {const} */ ([
    'codes',
    'challenges',
    'sessions',
    'deskSessions',
    'knownDevices',
  ]))
    await db.deleteFrom(table).where('expiresAt', '<', iso(now())).execute();
  // Kept a while, so that a late Confirm is told "expired" rather than "not found".
  await db
    .deleteFrom('quotes')
    .where('expiresAt', '<', iso(now() - HOUR))
    .execute();
  // Left by a server that died, under a name that may never be wanted again.
  await db
    .deleteFrom('leases')
    .where('leaseUntil', '<', sql`now() - interval '1 hour'`.$castTo())
    .execute();
  await limits.sweep();
  await sweepPositions(db);
}

/** @type {[number, (context: Context) => Promise<unknown>][]} Every server runs all of them. */
export const TIMERS = [
  [5 * SECOND, reconcileIfDue],
  [SECOND, reviewDueRides],
  [SECOND, queueDuePayments],
  [SECOND, queueDueFlights],
  [5 * SECOND, purgeRemovedCards],
  [5 * SECOND, queueErasures],
  [5 * SECOND, watchServices],
  [5 * SECOND, watchLapses],
  [MINUTE, sweepExpired],
  [MINUTE, sweepFlights],
];

/**
 * Starts the job workers, and the timers that turn what is due into jobs.
 * @param {Context} context
 * @param {AbortSignal} stopping
 */
export async function startBackgroundWork(context, stopping) {
  const { jobs, log } = context;
  /** @type {Set<Promise<unknown>>} */
  const underWay = new Set();

  /**
   * @param {Promise<unknown>} work
   * @param {object} about
   */
  function track(work, about) {
    const tracked = work
      .catch((error) => log.warn({ ...about, error }, 'background work failed'))
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
    return tracked;
  }

  /** @param {{ rideId: string }} job */
  const settle = ({ rideId }) =>
    atMost(WORKER_PATIENCE, track(settleRide(context, rideId, stopping), { rideId }));

  await jobs.work({
    dispatch: (job) => deliver(context, job),
    redispatch: ({ userId }) => passOnProfile(context, userId),
    settle,
    resettle: settle,
    notice: ({ event }) => sendWaitingEmail(context, event),
    push: (job) => sendWaitingPushes(context, job),
    relay: ({ rideId }) => relayMessages(context, rideId),
    flight: ({ id }) => attendFlight(context, id),
    follow: ({ rideId }) => followFlight(context, rideId),
    unvault: ({ token }) => unvault(context, token),
    erase: ({ userId }) => eraseRider(context, userId),
  });
  for (const [pause, task] of TIMERS)
    void repeat(pause, () => track(task(context), { timer: task.name }), stopping);

  return { underWay: () => Promise.all(underWay) };
}
