// A ride's messages are written under its lock, which gives them their order and wakes its long polls.
/** @import { Message, Thread } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
import { v5 as idFrom } from 'uuid';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { isRelayOpen } from '../../../src/shared/rules/relay.js';
import { found, ownedBy, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { isCatchingUp } from '../../platform/uptime.js';
import { findRide, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';

const COLUMNS = /** @type {const} */ (['id', 'number', 'from', 'text', 'at', 'state']);

/**
 * Oldest first.
 * @param {Database} db
 * @param {string} rideId
 */
export const messagesOf = (db, rideId) =>
  db.selectFrom('messages').select(COLUMNS).where('rideId', '=', rideId).orderBy('number');

/**
 * @param {Database} db
 * @param {string} rideId
 * @param {{ message?: number }} which
 */
export const textOfMessage = async (db, rideId, { message = 0 }) => ({
  text: (await messagesOf(db, rideId).where('number', '=', message).executeTakeFirst())?.text,
});

/**
 * @param {Database} db
 * @param {string} rideId
 * @param {number} revision Read first, so that it never claims more than the messages show.
 * @returns {Promise<Thread>}
 */
export const readThread = async (db, rideId, revision) => ({
  revision,
  messages: await messagesOf(db, rideId).execute(),
});

/**
 * @param {Ride} ride
 * @param {Partial<Ride['thread']>} [changes]
 * @returns {Ride}
 */
const revised = (ride, changes) => ({
  ...ride,
  thread: { ...ride.thread, ...changes, revision: ride.thread.revision + 1 },
});

/**
 * A message whose id is in the thread already is that message.
 * @param {Context} context
 * @param {string} rideId
 * @param {Omit<Message, 'number'>} message
 */
const append = (context, rideId, message) =>
  withRides(context, async ({ trx, lockRide, save }) => {
    const ride = found(await lockRide(rideId));
    const repeated = await messagesOf(trx, rideId).where('id', '=', message.id).executeTakeFirst();
    if (repeated) return repeated;
    const { length, fromRider } = ride.thread;
    const isRiders = message.from === 'RIDER';
    if ((isRiders ? fromRider : length - fromRider) >= LIMITS.messagesPerRide)
      throw new Problem('TOO_MANY_MESSAGES');
    const number = length + 1;
    await trx
      .insertInto('messages')
      .values({ rideId, number, ...message })
      .execute();
    await save(
      ride,
      revised(ride, { length: number, ...(isRiders ? { fromRider: fromRider + 1 } : { lastReply: number }) }),
    );
    return { ...message, number };
  });

/**
 * A thread that closed while the servers were down stays open while phones catch up.
 * @param {Context} context
 * @param {Ride} ride
 */
async function isThreadOpen({ now, uptime }, ride) {
  const reservation = reservationOf(ride);
  if (isRelayOpen(reservation, now())) return true;
  const outage = await uptime.beat();
  return isCatchingUp(outage, now()) && isRelayOpen(reservation, outage.from);
}

/**
 * @param {Context} context
 * @param {{ rideId: string, userId: string }} to
 * @param {{ id: string, text: string }} message
 */
export async function takeFromRider(context, { rideId, userId }, { id, text }) {
  const { db, limits, now } = context;
  const ride = ownedBy(await findRide(db, rideId), userId);
  // A repeat is answered whatever has closed or run out since.
  const repeated = await messagesOf(db, rideId).where('id', '=', id).executeTakeFirst();
  if (repeated) return repeated;
  if (!ride.dispatch.relay.takesMessages) throw new Problem('MESSAGES_UNAVAILABLE');
  if (!(await isThreadOpen(context, ride))) throw new Problem('THREAD_CLOSED');
  await limits.spend('messagesPerRider', userId);
  return append(context, rideId, { id, from: 'RIDER', text, at: iso(now()), state: 'SENDING' });
}

/**
 * @param {Context} context
 * @param {string} rideId
 * @param {{ sequence: number, text: string }} said The event's sequence tells a repeat from a new message.
 */
export const takeFromChauffeur = (context, rideId, { sequence, text }) =>
  append(context, rideId, {
    id: idFrom(String(sequence), Buffer.from(rideId.replaceAll('-', ''), 'hex')),
    from: 'CHAUFFEUR',
    text,
    at: iso(context.now()),
    state: 'SENT',
  });

/**
 * @param {Context} context
 * @param {string} rideId
 * @param {Pick<Message, 'id' | 'state'>} outcome
 */
export const noteDelivery = (context, rideId, { id, state }) =>
  withRides(context, async ({ trx, lockRide, save }) => {
    const ride = await lockRide(rideId);
    if (!ride) return;
    await trx
      .updateTable('messages')
      .set({ state })
      .where('rideId', '=', rideId)
      .where('id', '=', id)
      .execute();
    await save(ride, revised(ride));
  });
