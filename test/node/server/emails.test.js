import ICAL from 'ical.js';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { queueNotices } from '../../../server/features/mail/outbox.js';
import { toStaff } from '../../../server/features/mail/staff.js';
import { removalOf } from '../../../server/features/notices/calendar.js';
import { sendWaitingEmail } from '../../../server/features/notices/mail.js';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { eventually, ok, refused } from '../../support/clients.js';
import { PLAZA } from '../../support/places.js';
import { bookedRide } from '../../support/seed.js';
import { dollars, useStack } from '../../support/useStack.js';

function entryIn({ attachments }) {
  const part = attachments.find(({ contentType }) => contentType === 'text/calendar');
  const calendar = new ICAL.Component(ICAL.parse(part.content));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  const { uid, sequence, location, summary, startDate } = event;
  return {
    method: calendar.getFirstPropertyValue('method'),
    uid,
    sequence,
    location,
    summary,
    at: startDate.toJSDate().toISOString(),
  };
}

describe('emails', () => {
  const stack = useStack();
  /** All but the sign-in code. */
  const inbox = async ({ email }) => (await stack.drain().then(() => stack.mail(email))).slice(1);
  const subjects = async (rider) => (await inbox(rider)).map(({ subject }) => subject);
  const onTheHour = (ahead) => new Date(Math.ceil((stack.now() + ahead) / HOUR) * HOUR).toISOString();

  test('keep one calendar entry through a booking, an edit, a move and a cancellation', async () => {
    const rider = await stack.signUp();
    const times = [DAY, 2 * DAY, 3 * DAY].map(onTheHour);
    const ride = await rider.book({ pickupAt: times[0] });
    await stack.drive(ride, 'CONFIRMED');
    await ok(rider.edit(ride, { quoteId: (await rider.quote({ pickupAt: times[1] })).id }));
    await stack.drain();
    await stack.drive(ride, { pickupAt: times[2] });
    await ok(rider.cancel(ride));

    const mails = await inbox(rider);
    const entries = mails.map(entryIn);
    assert.deepEqual(
      entries.map(({ method, uid, at }, index) => [mails[index].subject, method, uid, at]),
      [
        ['Your ride is booked', 'REQUEST', ride.id, times[0]],
        ['Your ride has been changed', 'REQUEST', ride.id, times[1]],
        ['Your pickup time has changed', 'REQUEST', ride.id, times[2]],
        ['Your ride was cancelled', 'CANCEL', ride.id, times[2]],
      ],
    );
    assert.ok(entries.slice(1).every(({ sequence }, index) => sequence > entries[index].sequence));
    for (const body of [mails[0].text, mails[0].html])
      assert.ok(body.includes(ride.reference) && body.includes(`$${dollars(ride.fare.total)}`), body);
  });

  describe('remove a calendar entry that was sent', () => {
    const switchOff = (rider) => ok(rider.api('PATCH', '/me/notifications', { bookingEmails: false }));
    const methodsAt = async (email) =>
      (await inbox({ email }))
        .filter(({ attachments }) => attachments.length > 0)
        .map((mail) => entryIn(mail).method);
    async function scheduled() {
      const rider = await stack.signUp();
      const ride = await rider.book({ pickupAt: stack.ahead(DAY) });
      await stack.drain();
      return { rider, ride };
    }

    for (const [how, end] of Object.entries({
      'with confirmations off': (rider, ride) => switchOff(rider).then(() => ok(rider.cancel(ride))),
      'by a deletion': (rider) => ok(rider.api('POST', '/me/deletion')),
      'when it becomes a ride now, with confirmations off': async (rider, ride) => {
        await switchOff(rider);
        await ok(rider.edit(ride, { quoteId: (await rider.quote({ pickupAt: null })).id }));
      },
    })) {
      test(how, async () => {
        const { rider, ride } = await scheduled();
        await end(rider, ride);
        assert.deepEqual(await methodsAt(rider.email), ['REQUEST', 'CANCEL']);
      });
    }

    test('from an address that the account has left, which is told no place', async () => {
      const { rider, ride } = await scheduled();
      const email = `new.${rider.email}`;
      await ok(rider.api('POST', '/me/email', { email }));
      await ok(rider.api('POST', '/me/email/confirm', { code: await stack.lastCode(email) }));
      await stack.drive(ride, 'CANCELLED');
      assert.deepEqual([await methodsAt(rider.email), await methodsAt(email)], [['REQUEST', 'CANCEL'], []]);
      const removal = (await inbox(rider)).find(({ subject }) => /out of your calendar/.test(subject));
      assert.deepEqual([entryIn(removal).uid, /Plaza/.test(JSON.stringify(removal))], [ride.id, false]);
    });

    test('from an old address as soon as it would be wrong, below the sequence that the new one gets', async () => {
      const { rider, ride } = await scheduled();
      const email = `new.${rider.email}`;
      await ok(rider.api('POST', '/me/email', { email }));
      await ok(rider.api('POST', '/me/email/confirm', { code: await stack.lastCode(email) }));
      await stack.drain();
      await stack.drive(ride, { pickupAt: stack.ahead(2 * DAY) });
      assert.deepEqual(
        [await methodsAt(rider.email), await methodsAt(email)],
        [['REQUEST', 'CANCEL'], ['REQUEST']],
      );
      const [removal, entry] = [(await inbox(rider)).at(-1), (await inbox({ email })).at(-1)].map(entryIn);
      assert.ok(removal.sequence < entry.sequence);
    });

    test('and an old address that keeps deferring holds up no other email', async (t) => {
      const { rider, ride } = await scheduled();
      const email = `new.${rider.email}`;
      await ok(rider.api('POST', '/me/email', { email }));
      await ok(rider.api('POST', '/me/email/confirm', { code: await stack.lastCode(email) }));
      const { mailer } = stack.context;
      const { send } = mailer;
      const full = t.mock.method(mailer, 'send', (mail) =>
        mail.to === rider.email ? Promise.reject(new Error('452')) : send(mail),
      );
      await ok(stack.dispatch(ride, { status: 'CANCELLED' }));
      await eventually(async () =>
        assert.equal((await stack.mail(email)).at(-1).subject, 'Your ride was cancelled'),
      );
      full.mock.restore();
      assert.deepEqual(await methodsAt(rider.email), ['REQUEST', 'CANCEL']);
    });

    test('and none that was not: with confirmations off, a move is mailed without an entry', async () => {
      const rider = await stack.signUp();
      await switchOff(rider);
      const ride = await rider.book({ pickupAt: stack.ahead(DAY) });
      await stack.drive(ride, { pickupAt: stack.ahead(2 * DAY) });
      await ok(rider.cancel(ride));
      assert.deepEqual(
        [await subjects(rider), await methodsAt(rider.email)],
        [['Your pickup time has changed'], []],
      );
    });

    test('once, when mail was down from the booking to the cancellation', async () => {
      const rider = await stack.signUp();
      await stack.fault({ service: 'smtp', mode: 'refuse' });
      await ok(rider.cancel(await rider.book({ pickupAt: stack.ahead(DAY) })));
      await stack.heal();
      assert.deepEqual(await subjects(rider), ['Your ride was cancelled']);
    });
  });

  test("keep an operator's name whole in a calendar entry, whatever it holds", () => {
    const ride = bookedRide({ bookedAt: 0 });
    for (const [name, shown] of [
      ['The "Star" Cars, LLC', 'The “Star” Cars, LLC'],
      ['A;B: 6" \\ C\nD', 'A;B: 6” / C D'],
    ]) {
      const named = { ...ride, market: { ...ride.market, operator: { name } } };
      const { content } = removalOf(localeFor('en', null), named, {
        organizer: 'cars@example.com',
        attendee: 'a@example.com',
        summary: 'Ride',
      });
      const organizer = new ICAL.Component(ICAL.parse(content))
        .getFirstSubcomponent('vevent')
        .getFirstProperty('organizer');
      assert.deepEqual(
        [organizer.getParameter('cn'), organizer.getFirstValue()],
        [shown, 'mailto:cars@example.com'],
      );
    }
  });

  test("are in the rider's language, and keep what people typed as text", async () => {
    const address = '<img src=x> Gate; 1, "A" \\n END:VEVENT';
    for (const [language, subject] of [
      ['es', /Su viaje está reservado/],
      ['ja', /ご予約を承りました/],
    ]) {
      const rider = await stack.signUp({ profile: { language } });
      const guest = { passengerName: '<b>Ana</b>', passengerPhone: '+12125550147' };
      await rider.book({ pickup: { ...PLAZA, address }, pickupAt: stack.ahead(DAY) }, guest);
      const [mail] = await inbox(rider);
      assert.match(mail.subject, subject);
      assert.match(mail.html, RegExp(`lang="${language}"[^]*&lt;img src=x&gt;`));
      assert.doesNotMatch(mail.html + mail.text, /mail\.|notices\.|\{\{|undefined/);
      assert.doesNotMatch(mail.html, /<img|<b>/);
      assert.equal(entryIn(mail).location, address);
    }
  });

  test('bring a receipt for every charge and refund, even with the others switched off', async () => {
    const rider = await stack.signUp({
      profile: { billingDetails: ' Analytical Engines Ltd\r\n\r\n1 Example Row ' },
    });
    assert.equal(
      (await ok(rider.api('PATCH', '/me/notifications', { bookingEmails: false }))).bookingEmails,
      false,
    );
    const ride = await rider.book({ pickupAt: stack.ahead(2 * HOUR) });
    await ok(rider.api('PATCH', `/reservations/${ride.id}/receipt`, { expenseReference: 'PO 4711' }));
    await stack.drive(ride, 'ASSIGNED', 'COMPLETED');
    await stack.drive(ride, { extras: [{ kind: 'TOLL', amount: 650 }] });
    await stack.drive(ride, { extras: [{ kind: 'TOLL', amount: 500 }] });
    await stack.advance(2 * HOUR);
    await stack.drive(ride, { extras: [{ kind: 'TOLL', amount: 100 }] });

    const mails = await inbox(rider);
    assert.deepEqual(
      mails.map(({ subject, text }) => [subject, text.match(/\$([\d.]+\d)/)[1]]),
      [
        ['Your receipt', dollars(ride.fare.total)],
        ['Extras were added to your ride', '6.50'],
        ['Your receipt has been corrected', '6.50'],
        ['Your corrected extras', '5.00'],
        ['We have refunded you', '4.00'],
      ],
    );
    for (const words of [
      'Ada Lovelace',
      'Analytical Engines Ltd\n1 Example Row',
      'PO 4711',
      'Sales tax 8.875%',
      '00-0000001',
    ])
      assert.ok(mails[0].text.includes(words), words);
  });

  test('bring a receipt for a cancellation fee', async () => {
    const { rider, ride, base } = await stack.booked();
    await ok(rider.cancel(ride, base));
    const [receipt, ...others] = await inbox(rider);
    assert.deepEqual([receipt.text.includes(`Cancellation fee: $${dollars(base)}`), others], [true, []]);
  });

  test('go once, through an outage of the mail server and a job that runs again', async () => {
    const rider = await stack.signUp();
    await stack.fault({ service: 'smtp', mode: 'refuse', times: 2 });
    await rider.book({ pickupAt: stack.ahead(DAY) });
    const [{ messageId }] = await inbox(rider);
    await sendWaitingEmail(stack.context, messageId.match(/<(.*)@/)[1]);
    assert.deepEqual(await subjects(rider), ['Your ride is booked']);
  });

  test('tell once of a pickup that moved several times while mail was down', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({ pickupAt: stack.ahead(DAY) });
    await stack.drain();
    await stack.fault({ service: 'smtp', mode: 'refuse' });
    const failed = sql`select from pgboss.job where name = 'notice' and state = 'retry'`;
    for (const moves of [1, 2, 3]) {
      await ok(stack.dispatch(ride, { pickupAt: stack.ahead(DAY + moves * HOUR) }));
      await eventually(async () => assert.equal((await failed.execute(stack.db)).rows.length, moves));
    }
    await stack.heal();
    assert.deepEqual(await subjects(rider), ['Your ride is booked', 'Your pickup time has changed']);
  });

  test('to the staff and about an account keep their Message-ID when a lost reply makes them go again', async () => {
    const rider = await stack.signUp();
    const staff = { ...stack.context, settings: { deskStaff: ['night@example.com'] } };
    await stack.fault({ service: 'smtp', mode: 'lose', times: 2 });
    await stack.context.jobs.commitWith((trx, jobs) =>
      queueNotices(trx, jobs, toStaff(staff, 'Look', ['Now'])),
    );
    await ok(rider.api('POST', '/me/deletion'));
    for (const mails of [await inbox(rider), await stack.mail('night@example.com')])
      assert.deepEqual([mails.length, new Set(mails.map(({ messageId }) => messageId)).size], [2, 1]);
  });

  test('a receipt keeps the customer of its day, and only its rider can change it', async () => {
    const { rider, ride } = await stack.booked({ events: ['ASSIGNED', 'COMPLETED'] });
    const open = await rider.book();
    await ok(rider.api('PATCH', '/me', { lastName: 'King', billingDetails: 'Ockham Park' }));
    await stack.drain();
    const customers = await Promise.all(
      [ride, open].map(async (each) => (await rider.ride(each)).charge.customer),
    );
    assert.deepEqual(customers, [
      { name: 'Ada Lovelace', billingDetails: null },
      { name: 'Ada King', billingDetails: 'Ockham Park' },
    ]);
    const path = `/reservations/${ride.id}/receipt`;
    await refused(rider.api('PATCH', path, { billingDetails: 'x'.repeat(301) }), 422, 'BILLING_TOO_LONG');
    await refused((await stack.signIn()).api('PATCH', path, { billingDetails: 'Mine' }), 404, 'NOT_FOUND');
    assert.equal(
      (await ok(rider.api('PATCH', path, { billingDetails: 'Acme' }))).charge.customer.billingDetails,
      'Acme',
    );
  });
});
