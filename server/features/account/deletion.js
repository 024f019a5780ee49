/** @import { Context } from '../../context.js' */
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { isCancellable } from '../booking/cancel.js';
import { lockRider } from '../riders/riders.js';
import { endSessions } from '../riders/sessions.js';
import { feeToCancel } from '../rides/deadlines.js';
import { cancelled } from '../rides/lifecycle.js';
import { openRidesOf, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';

/**
 * @param {Context} context
 * @param {string} userId
 * @param {Record<string, number>} expectedFees The fee that the rider saw for each ride.
 */
export const requestDeletion = (context, userId, expectedFees) =>
  withRides(context, async ({ trx, jobs, save }) => {
    const { email } = await lockRider(trx, userId);
    const rides = (await openRidesOf(trx, userId).forUpdate().execute())
      .map(({ record }) => record)
      .filter(isCancellable);
    const now = context.now();
    if (rides.some((ride) => feeToCancel(ride, now) > (expectedFees[ride.id] ?? 0))) {
      throw new Problem('FEE_CHANGED', { reservations: rides.map(reservationOf) });
    }
    for (const ride of rides)
      await save(ride, cancelled(ride, 'ACCOUNT_DELETED', now, feeToCancel(ride, now)));
    await trx
      .updateTable('users')
      .set({ deletionRequestedAt: iso(now), farewellDue: true })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    await endSessions(trx, 'userId', userId);
    jobs.push({ name: 'farewell', data: { userId } });
  });

/**
 * Confirms the request by email. Erasure waits for this, since it takes the address away.
 * @param {Context} context
 * @param {string} userId
 */
export async function sendFarewell({ db, mailer }, userId) {
  const rider = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('farewellDue', '=', true)
    .executeTakeFirst();
  if (!rider) return;
  await mailer.sendUnlessRefused({
    to: rider.email,
    subject: 'Your Premium Car account is being deleted',
    text: [
      'We have your request to delete your account. You are signed out everywhere, and your upcoming rides are cancelled.',
      'Anything that you still owe, including tolls on a ride of the last 24 hours, is charged to your card first. ' +
        'Your details are erased within 30 days, except for the amounts that the law requires us to keep.\n',
    ].join('\n\n'),
  });
  await db.updateTable('users').set({ farewellDue: false }).where('id', '=', userId).execute();
}
