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
