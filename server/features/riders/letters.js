/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Job } from '../../platform/jobs.js' */
/** @import { TopicName } from '../mail/outbox.js' */
import { noticesOn, queueNotices } from '../mail/outbox.js';

/**
 * Mail about an account.
 * @param {Database} trx
 * @param {Job[]} jobs
 * @param {{ id: string, email: string }} rider As they were before the change.
 * @param {TopicName} topic
 */
export const queueLetter = (trx, jobs, rider, topic) =>
  queueNotices(
    trx,
    jobs,
    noticesOn({ email: 'always' }, { recipient: rider.id, topic, rideId: null, facts: { to: rider.email } }),
  );
