// Every email and push is a row here, from the commit of the change that it tells of until it has gone.
// notices/topics.js says what each topic is.
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
/** @import { Facts, Topic } from '../notices/topic.js' */
import { v7 as newId } from 'uuid';
import { anyOf, batched } from '../../platform/database/batched.js';
import { run, statement } from '../../platform/database/statement.js';

/**
 * @typedef {'email' | 'push'} Channel
 * @typedef {keyof typeof import('../notices/topics.js').TOPICS} TopicName
 *
 * @typedef {object} Notice
 * @property {string} event An email that goes again has it as its Message-ID, by which mail programs drop the repeat.
 * @property {Channel} channel
 * @property {string} recipient A rider's id, or a staff address. In a stored push, the sign-in of one phone.
 * @property {TopicName} topic
 * @property {string | null} rideId
 * @property {Facts} facts
 */

/**
 * One event, on each channel that its topic has.
 * @param {Pick<Topic, Channel>} channels
 * @param {Omit<Notice, 'event' | 'channel'>} about
 * @returns {Notice[]}
 */
export function noticesOn(channels, about) {
  const event = newId();
  return /** @type {const} */ (['push', 'email'])
    .filter((channel) => channels[channel])
    .map((channel) => ({ event, channel, ...about }));
}

/** @param {Notice[]} notices A push becomes a row for each phone that its rider is signed in on. */
export const outboxRows = (notices) => statement`
  insert into "outbox" ("event", "channel", "recipient", "topic", "rideId", "facts")
  select "event", "channel", coalesce("tokenHash", "recipient"), "topic", "rideId", "facts"
  from json_to_recordset(${JSON.stringify(notices)})
    as notice ("event" uuid, "channel" text, "recipient" text, "topic" text, "rideId" uuid, "facts" json)
  left join lateral (
    select "tokenHash" from "sessions" join "devices" using ("tokenHash")
    where "userId" = case when "channel" = 'push' then "recipient"::uuid end
  ) phones on true
  where "channel" = 'email' or "tokenHash" is not null`;

/**
 * Withdraws a ride's unsent notices of these topics. One that is being struck off is left to that.
 * @param {string} rideId
 * @param {TopicName[]} topics
 */
export const withdrawnRows = (rideId, topics) => statement`
  delete from "outbox" where ("event", "channel", "recipient") in (
    select "event", "channel", "recipient" from "outbox" where "rideId" = ${rideId} and "topic" = any(${topics}) for update skip locked
  )`;

/**
 * Each channel has its own queue, so that an outage of one holds up nothing on the other.
 * @param {Notice[]} notices
 * @returns {Job[]}
 */
export const outboxJobs = (notices) =>
  notices.map(({ event, channel, rideId }) => ({
    name: channel === 'push' ? 'push' : 'notice',
    data: { event, rideId: rideId ?? undefined },
  }));

/**
 * @param {Database} trx
 * @param {Job[]} jobs
 * @param {Notice[]} notices
 */
export async function queueNotices(trx, jobs, notices) {
  await run(trx, outboxRows(notices));
  jobs.push(...outboxJobs(notices));
}

/**
 * What an event has still to send on a channel.
 * @type {(db: Database, key: Pick<Notice, 'event' | 'channel'>) => Promise<Notice[]>}
 */
export const findWaiting = batched(async (db, keys) => {
  const rows = await db
    .selectFrom('outbox')
    .select(['event', 'channel', 'recipient', 'topic', 'rideId', 'facts'])
    .where('event', '=', anyOf(keys.map(({ event }) => event)))
    .execute();
  return keys.map((key) => rows.filter((row) => row.event === key.event && row.channel === key.channel));
});

/** @type {(db: Database, notice: Notice) => Promise<unknown>} Once it has gone, or never will. */
export const strikeOff = batched(async (db, notices) => {
  const keys = notices.map(({ event, channel, recipient }) => ({ event, channel, recipient }));
  await run(
    db,
    statement`
      delete from "outbox" where "event" = any(${keys.map(({ event }) => event)}) and ("event", "channel", "recipient") in (
        select * from json_to_recordset(${JSON.stringify(keys)}) as key ("event" uuid, "channel" text, "recipient" text)
      )`,
  );
  return notices;
});
