import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JWTAccess } from 'google-auth-library';
import { openSandbox, temporaryFolder } from './support.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const PUSH = { token: 'phone', title: 'Your car is here', body: '黒のセダン', data: { status: 'ARRIVED' } };
const MESSAGE = {
  token: PUSH.token,
  notification: { title: PUSH.title, body: PUSH.body },
  data: PUSH.data,
  android: { collapse_key: 'ride', ttl: '600s' },
  apns: { headers: { 'apns-priority': '10' } },
};

function bearer({ FCM_CLIENT_EMAIL, FCM_PRIVATE_KEY }, scope = SCOPE) {
  const signer = new JWTAccess(FCM_CLIENT_EMAIL, FCM_PRIVATE_KEY);
  return signer.getRequestHeaders(undefined, undefined, scope).get('authorization');
}

function send(
  { call, settings: { fcm } },
  changes,
  { authorization = bearer(fcm), project = fcm.FCM_PROJECT_ID } = {},
) {
  const message = { ...MESSAGE, ...changes };
  return call('POST', `/v1/projects/${project}/messages:send`, { message }, { authorization });
}

test('pushes are kept for each token, oldest first, and the key outlives a restart', async (t) => {
  const printed = [];
  const dataDir = temporaryFolder(t);
  const first = await openSandbox(t, { dataDir, onPush: (push) => printed.push(push) });
  assert.match((await send(first)).body.name, /^projects\/.+\/messages\/.+/);
  assert.deepEqual(printed, [PUSH]);
  await first.close();

  const second = await openSandbox(t, { dataDir });
  assert.deepEqual((await second.read('/settings')).fcm, { ...first.settings.fcm, FCM_URL: second.url });
  await send(second, { token: 'other' });
  await send(second, { data: { status: 'COMPLETED' } });
  assert.deepEqual(await second.read('/pushes?token=phone'), [
    PUSH,
    { ...PUSH, data: { status: 'COMPLETED' } },
  ]);
  assert.deepEqual(await second.read('/pushes?token=other&raw=true'), [{ ...MESSAGE, token: 'other' }]);
});

test("only the project's own account may send, with a fresh token for messaging", async (t) => {
  const sandbox = await openSandbox(t);
  const { fcm } = sandbox.settings;
  const stranger = (await openSandbox(t)).settings.fcm;
  const twoHoursAgo = Date.now() - 7_200_000;
  const clock = t.mock.method(Date, 'now', () => twoHoursAgo);
  const expired = bearer(fcm);
  clock.mock.restore();

  for (const authorization of [
    '',
    'Bearer not.a.token',
    expired,
    bearer(stranger),
    bearer(fcm, 'https://www.googleapis.com/auth/drive'),
    bearer({ ...fcm, FCM_CLIENT_EMAIL: 'other@example.com' }),
  ]) {
    assert.equal((await send(sandbox, {}, { authorization })).status, 401, authorization);
  }
  assert.equal((await send(sandbox, {}, { project: 'other' })).status, 403);
  assert.deepEqual(await sandbox.read('/pushes'), []);
});

test('a malformed message is refused, with the field at fault', async (t) => {
  const sandbox = await openSandbox(t);
  for (const [changes, field] of [
    [{ token: undefined }, 'message.token'],
    [{ title: 'Misplaced' }, 'message'],
    [{ data: { number: 1 } }, 'message.data'],
    [{ data: { from: 'Marcus' } }, 'message.data'],
    [{ android: { ttl: 600 } }, 'message.android.ttl'],
    [{ apns: { headers: { 'apns-priority': 10 } } }, 'message.apns.headers'],
    [{ notification: { body: '車'.repeat(1400) } }, 'message'],
  ]) {
    const { status, body } = await send(sandbox, changes);
    const [{ errorCode }, { fieldViolations }] = body.error.details;
    assert.deepEqual([status, errorCode, fieldViolations[0].field], [400, 'INVALID_ARGUMENT', field]);
  }
  assert.deepEqual(await sandbox.read('/pushes'), []);
});

test('a fault gives any documented error, or loses the reply to a push that went', async (t) => {
  const sandbox = await openSandbox(t);
  const fault = (rule) => sandbox.call('POST', '/faults', { service: 'fcm', times: 1, ...rule });
  for (const [code, expected] of Object.entries({
    INVALID_ARGUMENT: 400,
    THIRD_PARTY_AUTH_ERROR: 401,
    SENDER_ID_MISMATCH: 403,
    UNREGISTERED: 404,
    QUOTA_EXCEEDED: 429,
    INTERNAL: 500,
    UNAVAILABLE: 503,
  })) {
    await fault({ mode: 'refuse', code });
    const { status, body } = await send(sandbox);
    assert.deepEqual([status, body.error.details[0].errorCode], [expected, code]);
  }
  await fault({ mode: 'lose' });
  await assert.rejects(send(sandbox));
  assert.deepEqual(await sandbox.read('/pushes'), [PUSH]);
});
