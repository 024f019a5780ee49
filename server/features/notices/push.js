/** @import { Context } from '../../context.js' */
/** @import { JobData } from '../../platform/jobs.js' */
/** @import { Push } from '../../services/fcm.js' */
/** @import { Notice } from '../mail/outbox.js' */
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { anyOf, batchedById } from '../../platform/database/batched.js';
import { findWaiting, strikeOff } from '../mail/outbox.js';
import { localeOf } from '../riders/riders.js';
import { findRideAndRider } from '../rides/store.js';
import { wordsFor } from './wording.js';

/** After this a push is no longer news. What needs the rider is also mailed. */
const PUSH_LIFE = HOUR;
const FIRST_PAUSE = 2 * SECOND;

const findPhone = batchedById((db, hashes) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.tokenHash')
    .select(['devices.tokenHash as id', 'token', 'expiresAt'])
    .where('devices.tokenHash', '=', anyOf(hashes))
    .execute(),
);

/**
 * Null if it is switched off, or the news has been overtaken.
 * @param {Context} context
 * @param {Notice} notice
 * @returns {Promise<Push | null>}
 */
async function pushFor({ db, now, topics }, { rideId, topic: name, facts }) {
  const topic = topics[name];
  const rider = await findRideAndRider(db, String(rideId));
  const lifeMs = (facts.at ?? 0) + PUSH_LIFE - now();
  if (!rider || lifeMs <= 0 || rider.switchedOff.some((kind) => kind === topic.push)) return null;
  const { record: ride } = rider;
  if (topic.isOfStatus && ride.status !== facts.status) return null;
  const words = await wordsFor(db, topic, localeOf(rider), ride, facts);
  return (
    words && {
      title: words.title,
      body: words.sentences.join('\n'),
      data: { reservationId: ride.id, status: ride.status, ...(topic.opens && { opens: topic.opens }) },
      slot: `${ride.id} ${topic.slot ?? name}${facts.message ?? ''}`,
      lifeMs,
    }
  );
}

/**
 * Gives how long Firebase wants us to wait, or null if there is no more to do for this phone.
 * @param {Context} context
 * @param {Notice} notice
 */
async function handOver(context, notice) {
  const { db, fcm, log, now } = context;
  const [phone, push] = await Promise.all([findPhone(db, notice.recipient), pushFor(context, notice)]);
  if (!fcm || !push || !phone || Date.parse(phone.expiresAt) <= now()) return null;
  const handover = await fcm.send(phone.token, push);
  if (handover.is === 'gone') await db.deleteFrom('devices').where('token', '=', phone.token).execute();
  else if (handover.is !== 'sent') log.warn({ rideId: notice.rideId, code: handover.code }, 'push not taken');
  return handover.is === 'later' ? handover.waitMs : null;
}

/**
 * Sends an event to each of the rider's phones that has not had it.
 * @param {Context} context
 * @param {JobData['push']} job
 */
export async function sendWaitingPushes(context, job) {
  const { db, jobs } = context;
  const { event, tries = 0 } = job;
  /** @type {number[]} */
  const waits = [];
  await Promise.all(
    (await findWaiting(db, { event, channel: 'push' })).map(async (notice) => {
      const waitMs = await handOver(context, notice);
      if (waitMs === null) await strikeOff(db, notice);
      else waits.push(waitMs);
    }),
  );
  if (waits.length === 0) return;
  const pause = Math.min(Math.max(...waits, Math.min(FIRST_PAUSE * 2 ** tries, MINUTE)), PUSH_LIFE);
  await jobs.add([{ name: 'push', data: { ...job, tries: tries + 1 }, startAfter: `${pause} milliseconds` }]);
}
