import { Platform } from 'react-native';
import {
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  reachConfirm,
  restart,
  signIn,
  tap,
  wait,
} from './support/app.js';
import { NOW, RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { mockPush } from './support/firebase.js';
import { mockPhone, Passkey } from './support/phone.js';
import { refusal } from './support/replies.js';

const passkeyDomain = 'api.example.com';
const SIGN_IN = 'Sign in with a passkey';
const OFFER = 'Sign in faster next time';
const LAPTOP = { id: 'laptop', name: 'Mac', createdAt: '2027-01-01T02:00:00.000Z', lastUsedAt: NOW };

const challengesAnswered = () => Passkey.get.mock.calls.map(([{ challenge }]) => challenge);

describe('signing in', () => {
  test.each([
    ['a server without them', null, true],
    ["the sandbox's domain", 'localhost', true],
    ['a phone too old for them', passkeyDomain, false],
  ])('offers no passkey with %s', async (_name, domain, hasPasskeys) => {
    mockPhone.hasPasskeys = hasPasskeys;
    startFakeApi({ passkeyDomain: domain });
    await launch();
    expectText('Send code');
    expectNoText(SIGN_IN);
  });

  test('takes one call after the tap', async () => {
    const api = startFakeApi({ passkeyDomain });
    await launch();
    const before = api.calls.length;
    await tap(SIGN_IN);
    expect(api.calls[before].route).toBe('POST /auth/passkey');
    expectText('Where to?');
  });

  test('never answers a challenge that is used or old', async () => {
    const api = startFakeApi({
      passkeyDomain,
      routes: { 'POST /auth/passkey': () => refusal(422, 'PASSKEY_REFUSED') },
    });
    await launch();
    await tap(SIGN_IN);
    await tap(SIGN_IN);
    expect(new Set(challengesAnswered()).size).toBe(2);

    await wait(5 * 60_000);
    const before = api.calls.length;
    await tap(SIGN_IN);
    expect(api.calls[before].route).toBe('POST /auth/passkey/options');
    expect(Passkey.signalUnknownCredential).not.toHaveBeenCalled();
  });

  test('leaves the email code right there after a cancel', async () => {
    startFakeApi({ passkeyDomain });
    mockPhone.passkeyError = 'UserCancelled';
    await launch();
    await tap(SIGN_IN);
    expectText(/^No passkey was used/);
    await signIn(RIDER.email);
    expectText('Where to?');
  });

  test('has the phone forget a passkey that was removed', async () => {
    startFakeApi({ passkeyDomain, routes: { 'POST /auth/passkey': () => refusal(422, 'PASSKEY_UNKNOWN') } });
    await launch();
    await tap(SIGN_IN);
    expectText(/no longer belongs/);
    expect(Passkey.signalUnknownCredential).toHaveBeenCalledWith({
      rpId: passkeyDomain,
      credentialId: 'credential',
    });
  });
});

test('Profile lists, adds and removes them', async () => {
  const api = await launchSignedIn({ passkeyDomain, passkeys: [LAPTOP] });
  await tap('Profile');
  await tap('Passkeys');
  expectText(/Added Dec 31, 2026\sLast used Jan 5, 2027/);

  mockPhone.passkeyError = 'NoCreateOption';
  await tap('Add passkey');
  expectText(/has a screen lock/);
  mockPhone.passkeyError = null;
  await tap('Add passkey');
  expectText(/Not used yet/);

  await tap('Remove Mac');
  await tap(/^Remove$/);
  expectNoText('Mac');
  expect(api.passkeys.map(({ name }) => name)).toEqual([Platform.OS === 'ios' ? 'iPhone' : 'Pixel']);
});

describe('the offer', () => {
  test('follows the first booking and the question about notifications, and is not made again', async () => {
    let answer;
    Object.assign(mockPush, { hasFiles: true, answer: new Promise((resolve) => (answer = resolve)) });
    await reachConfirm({ passkeyDomain });
    await tap('Confirm');
    expectText('Requested');
    expectNoText(OFFER);
    answer('denied');
    await wait();
    expectText(OFFER);
    await tap('Not now');
    expectNoText(OFFER);

    await restart();
    await tap('Airport');
    await tap('Book Now');
    await tap('Confirm');
    expectText('Requested');
    expectNoText(OFFER);
  });

  test('is not made to a rider who has one', async () => {
    await reachConfirm({ passkeyDomain, passkeys: [LAPTOP] });
    await tap('Confirm');
    expectText('Requested');
    expectNoText(OFFER);
  });
});
