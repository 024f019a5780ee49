import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodemailer from 'nodemailer';
import { openSandbox } from './support.js';

const send = ({ settings }, to, subject) =>
  nodemailer
    .createTransport(settings.mail.SMTP_URL)
    .sendMail({ from: 'cars@example.com', to, subject, text: '東京駅' });

test('mail is kept for each recipient, oldest first', async (t) => {
  const seen = [];
  const sandbox = await openSandbox(t, { onMail: ({ subject }) => seen.push(subject) });
  await send(sandbox, 'ada@example.com', 'First');
  await send(sandbox, 'bob@example.com', 'Other');
  await send(sandbox, 'ada@example.com', 'Second');
  const inbox = await sandbox.read('/mail?to=Ada@example.com');
  assert.deepEqual(
    inbox.map(({ subject, text }) => `${subject} ${text.trim()}`),
    ['First 東京駅', 'Second 東京駅'],
  );
  assert.deepEqual(seen, ['First', 'Other', 'Second']);
});

test('mail to an international domain is found under either spelling', async (t) => {
  const sandbox = await openSandbox(t);
  await send(sandbox, 'ada@xn--bcher-kva.example', 'First');
  for (const to of ['ada@xn--bcher-kva.example', 'ada@Bücher.example'])
    assert.equal((await sandbox.read(`/mail?to=${encodeURIComponent(to)}`)).length, 1, to);
});

test('refused mail is not kept, but mail whose reply was lost is', async (t) => {
  const sandbox = await openSandbox(t);
  await sandbox.call('POST', '/faults', { service: 'smtp', mode: 'refuse', times: 1 });
  await sandbox.call('POST', '/faults', { service: 'smtp', mode: 'lose', times: 1 });
  await assert.rejects(send(sandbox, 'ada@example.com', 'Refused'), { responseCode: 451 });
  await assert.rejects(send(sandbox, 'ada@example.com', 'Lost'), { code: 'ECONNECTION' });
  assert.deepEqual(
    (await sandbox.read('/mail')).map(({ subject }) => subject),
    ['Lost'],
  );
});

test('mail keeps its HTML, its id and its attachments', async (t) => {
  const sandbox = await openSandbox(t);
  await nodemailer.createTransport(sandbox.settings.mail.SMTP_URL).sendMail({
    from: 'cars@example.com',
    to: 'ada@example.com',
    messageId: '<one@example.com>',
    text: 'Booked',
    html: '<p>Booked</p>',
    attachments: [
      { filename: 'ride.ics', contentType: 'text/calendar', content: 'SUMMARY:東京駅\r\n' },
      { filename: 'logo.png', content: Buffer.from([137, 80]) },
    ],
  });
  const [{ html, messageId, attachments }] = await sandbox.read('/mail');
  assert.deepEqual([html.trim(), messageId], ['<p>Booked</p>', '<one@example.com>']);
  assert.deepEqual(
    attachments.map(({ filename, contentType, content }) => [filename, contentType, content.trim()]),
    [
      ['ride.ics', 'text/calendar', 'SUMMARY:東京駅'],
      ['logo.png', 'image/png', 'iVA='],
    ],
  );
});
