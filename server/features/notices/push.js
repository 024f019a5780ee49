/** @import { PushKind } from '../../../src/shared/rules/push.js' */
/** @import { Context } from '../../context.js' */
/** @import { JobData, PushTopic } from '../../platform/jobs.js' */
/** @import { Push } from '../../services/fcm.js' */
import { sql } from 'kysely';
import { HOUR, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { batchedById } from '../../platform/database/batched.js';
import { messagesOf } from '../messages/thread.js';
import { localeOf } from '../riders/riders.js';
import { findRideAndRider } from '../rides/store.js';
import { headline, WORDINGS } from './wording.js';

/** @typedef {{ token: string, tokenHash: string, expiresAt: string }} Device */

/** After this a push is no longer news. What needs the rider is also mailed. */
const PUSH_LIFE = HOUR;
const FIRST_PAUSE = 2 * SECOND;

/** @type {Record<PushTopic, PushKind>} */
const KINDS = {
  confirmed: 'confirmed',
  assigned: 'assigned',
  unassigned: 'assigned',
  moved: 'confirmed',
  flightMoved: 'flight',
  flightLost: 'flight',
  flightBack: 'flight',
  terminal: 'flight',
  enRoute: 'enRoute',
  waiting: 'arrived',
  arrived: 'arrived',
  completed: 'completed',
  ending: 'cancelled',
  message: 'message',
  card: 'payment',
  expiry: 'payment',
};

const findAudience = batchedById(async (db, ids) => {
  /** @type {import('kysely').RawBuilder<{ id: string, switchedOff: PushKind[], devices: Device[] }>} */
  const query = sql`
    select "rides"."id", "switchedOff", (
      select coalesce(json_agg(own), '[]') from (
        select "token", "tokenHash", "expiresAt" from "sessions" join "devices" using ("tokenHash")
        where "sessions"."userId" = "users"."id"
      ) own
    ) as "devices"
    from "rides" join "users" on "users"."id" = "rides"."userId" where "rides"."id" = any(${ids})`;
  return (await query.execute(db)).rows;
});

/**
 * Null if the news has been overtaken.
 * @param {Context} context
 * @param {JobData['push']} job
 * @returns {Promise<Push | null>}
 */
async function pushFor({ db, now }, { rideId, about, status, at, message = 0 }) {
  const row = await findRideAndRider(db, rideId);
  const lifeMs = at + PUSH_LIFE - now();
  const kind = KINDS[about];
  const isOfStatus = kind !== 'message' && kind !== 'payment' && kind !== 'flight' && about !== 'moved';
  if (!row || lifeMs <= 0 || (isOfStatus && row.record.status !== status)) return null;
  const ride = row.record;
  const locale = localeOf(row);
  const said = about === 'message' && (await messagesOf(db, rideId).where('number', '=', message).execute());
  const notice =
    about === 'message'
      ? { title: locale.t('notices.message.title'), sentences: (said || []).map(({ text }) => text) }
      : WORDINGS[about](locale, ride);
  return (
    notice && {
      title: headline(locale, ride, notice.title),
      body: notice.sentences.join('\n'),
      data: { reservationId: rideId, status: ride.status },
      // The news that a flight is coming after all takes the place of the news that it was not.
      slot: isOfStatus ? rideId : `${rideId} ${about === 'flightBack' ? 'flightLost' : about} ${message}`,
      lifeMs,
    }
  );
}

/**
 * Sends a push to each of the rider's phones. A phone that must be tried again gets a job of its own,
 * so that the others are not told twice.
 * @param {Context} context
 * @param {JobData['push']} job
 */
export async function sendPush(context, job) {
  const { db, fcm, jobs, log, now } = context;
  const audience = fcm && (await findAudience(db, job.rideId));
  if (!audience || audience.switchedOff.includes(KINDS[job.about])) return;
  const devices = audience.devices.filter(
    ({ tokenHash, expiresAt }) => Date.parse(expiresAt) > now() && tokenHash === (job.device ?? tokenHash),
  );
  const push = devices.length > 0 && (await pushFor(context, job));
  if (!push) return;

  const { tries = 0 } = job;
  await Promise.all(
    devices.map(async ({ token, tokenHash }) => {
      const handover = await fcm.send(token, push);
      if (handover.is === 'sent') return;
      if (handover.is === 'gone') return db.deleteFrom('devices').where('token', '=', token).execute();
      log.warn({ rideId: job.rideId, code: handover.code }, 'push not taken');
      if (handover.is === 'refused') return;
      const pause = Math.max(handover.waitMs, Math.min(FIRST_PAUSE * 2 ** tries, MINUTE));
      const data = { ...job, device: tokenHash, tries: tries + 1 };
      await jobs.add([{ name: 'push', data, startAfter: `${Math.min(pause, PUSH_LIFE)} milliseconds` }]);
    }),
  );
}
