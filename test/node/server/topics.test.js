import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { TOPICS } from '../../../server/features/notices/topics.js';
import { queueNotices } from '../../../server/features/mail/outbox.js';
import { noticesAbout } from '../../../server/features/rides/news.js';
import { findRide } from '../../../server/features/rides/store.js';
import { SWITCHES } from '../../../src/shared/rules/push.js';
import { ok } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

/** What each switch's label names, and so all that it may silence. */
const NAMED = {
  confirmed: ['push confirmed'],
  flight: ['push flightMoved', 'push flightLost', 'push flightBack', 'push terminal'],
  assigned: ['push assigned'],
  enRoute: ['push enRoute'],
  arrived: ['push arrived'],
  completed: ['push completed'],
  cancelled: ['push ending'],
  message: ['push message'],
  payment: ['push card', 'push expiry'],
  bookingEmails: ['booked', 'edited', 'cancelled', 'flightMoved', 'flightLost', 'flightBack', 'terminal'].map(
    (topic) => `email ${topic}`,
  ),
};
const NEVER_SILENCED = [
  ...['unassigned', 'reassigned', 'waiting', 'moved', 'noShow', 'answer'].map((topic) => `push ${topic}`),
  ...['moved', 'ending', 'noShow', 'card', 'expiry', 'waived', 'receipt', 'refund', 'voided', 'answer'].map(
    (topic) => `email ${topic}`,
  ),
];

describe('every topic, against every switch', () => {
  const stack = useStack();

  test('is silenced by the switch that names it, and by no other', async () => {
    // No one ride is in a state to have every kind of news, so here each topic is worded as its own name.
    const aboutRides = Object.keys(TOPICS).filter((name) => TOPICS[name].wording && name !== 'entryRemoved');
    const topics = { ...TOPICS };
    for (const name of aboutRides)
      topics[name] = {
        ...TOPICS[name],
        lookUp: undefined,
        wording: () => ({ title: name, sentences: ['.'] }),
      };
    stack.context.topics = topics;

    const riders = await Promise.all(
      [null, ...SWITCHES].map(async (off) => {
        const rider = await stack.signUp();
        const ride = await findRide(stack.db, (await rider.book()).id);
        const token = randomUUID();
        await ok(rider.api('POST', '/me/devices', { token, platform: 'ios' }));
        if (off) await ok(rider.api('PATCH', '/me/notifications', { [off]: false }));
        const notices = aboutRides.flatMap((name) => noticesAbout(topics, name, ride, { at: stack.now() }));
        await stack.context.jobs.commitWith((trx, jobs) => queueNotices(trx, jobs, notices));
        return { off, rider, token };
      }),
    );
    await stack.drain();

    const everything = [...Object.values(NAMED).flat(), ...NEVER_SILENCED];
    for (const { off, rider, token } of riders) {
      const told = [
        ...(await ok(stack.sandbox('GET', `/pushes?token=${token}`))).map(({ title }) => `push ${title}`),
        ...(await stack.mail(rider.email)).slice(1).map(({ subject }) => `email ${subject}`),
      ];
      assert.deepEqual(
        told.sort(),
        everything.filter((each) => !NAMED[off]?.includes(each)).sort(),
        String(off),
      );
    }
    assert.deepEqual(await stack.db.selectFrom('outbox').selectAll().execute(), []);
  });
});
