import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tokenRejected } from '../../src/redux/events.js';
import {
  button,
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  reachConfirm,
  restart,
  signIn,
  tap,
  type,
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
const LAPTOP = {
  id: 'laptop',
  name: 'Mac',
  createdAt: '2027-01-01T02:00:00.000Z',
  lastUsedAt: NOW,
  signedInHere: false,
  addedHere: false,
};
const PHONE = { ...LAPTOP, id: 'phone', name: 'Pixel', signedInHere: true };
const FRESH = { ...LAPTOP, id: 'fresh', name: 'iPad', lastUsedAt: null, addedHere: true };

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
  expectText(/Added Dec 31, 2026, 9:00\sPM\sLast used Jan 5, 2027, \d+:\d\d/);

  mockPhone.passkeyError = 'NoCreateOption';
  await tap('Add passkey');
  expectText(/has a screen lock/);
  mockPhone.passkeyError = null;
  await tap('Add passkey');
  expectText(/^Added on this device[^]*Not used yet/);

  await tap('Remove Mac');
  await tap(/^Remove$/);
  expectNoText('Mac');
  expect(api.passkeys.map(({ name }) => name)).toEqual([Platform.OS === 'ios' ? 'iPhone' : 'Pixel']);
});

test.each([
  ['before the screen is drawn again', 500, () => {}],
  // As in a browser, which draws before an aborted call has ended.
  ['with the screen drawn at once', 500, (store) => act(() => void store.dispatch(tokenRejected()))],
  ['after the server has said what it offers', 0, () => {}],
])('the button and the row are there when a sign-in is found ended %s', async (_name, delay, meanwhile) => {
  const api = await launchSignedIn({ passkeyDomain });
  const after = (time, answer) => () => new Promise((resolve) => setTimeout(resolve, time, answer));
  api.routes['GET /me'] = after(300, refusal(401, 'UNAUTHENTICATED'));
  api.routes['GET /health'] = after(delay, api.usual['GET /health']());
  meanwhile(await restart());
  await wait(1000);
  expectText(/You have been signed out/);
  api.routes = api.usual;
  await tap(SIGN_IN);
  await tap('Profile');
  expectText('Passkeys');
});

describe('putting someone out', () => {
  async function openProfile(state) {
    const api = await launchSignedIn({ passkeyDomain, passkeys: [LAPTOP, PHONE], ...state });
    await tap('Profile');
    return api;
  }

  test('removing a passkey shows one that was added meanwhile', async () => {
    const api = await openProfile();
    await tap('Passkeys');
    await tap('Remove Mac');
    expectText(/signs out every device that it signed in/);
    api.passkeys.push({ ...LAPTOP, id: 'spare', name: 'Windows' });
    await tap(/^Remove$/);
    expectText('Windows');
  });

  test('removing the one that signed this phone in says so first, and signs out', async () => {
    await openProfile();
    await tap('Passkeys');
    await tap('Remove Pixel');
    expectText(/you will be signed out too/);
    await tap(/^Remove$/);
    expectText(/You have been signed out/);
  });

  test('signing out everywhere else keeps only the passkeys of this sign-in, and says so', async () => {
    const api = await openProfile({ passkeys: [LAPTOP, PHONE, FRESH] });
    await tap('Sign out everywhere else');
    expect(button(/^Pixel\sSigned you in here/, 'switch')).toBeDisabled();
    expect(button(/^iPad\sAdded on this device/, 'switch')).toBeChecked();
    expectText('1 passkey will stop working.');
    await tap('Sign out other devices');
    expect(api.callsTo('POST /me/sign-out-elsewhere').map(({ body }) => body)).toEqual([
      { keepPasskeys: ['phone', 'fresh'] },
    ]);
    expectText('Your other devices are signed out');
    expectText('Account');
  });

  test('a rider with none has nothing to choose, and keeps none that is added meanwhile', async () => {
    const api = await openProfile({ passkeys: [] });
    await tap('Sign out everywhere else');
    expect(screen.queryByRole('switch')).toBeNull();
    await tap('Sign out other devices');
    expect(api.callsTo('POST /me/sign-out-elsewhere')[0].body).toEqual({ keepPasskeys: [] });
  });

  test('they are asked about even while the app does not know that the server takes them', async () => {
    await openProfile({ passkeyDomain: null });
    await tap('Sign out everywhere else');
    expect(button(/^Mac/, 'switch')).not.toBeChecked();
  });

  test.each([
    [[], ['phone']],
    [[/^Mac/], ['laptop', 'phone']],
    [[/^Pixel/], []],
  ])('a change of email asks before it sends the code, and with %s tapped keeps %j', async (taps, kept) => {
    const api = await openProfile();
    await tap('Email');
    await type('New email', 'moved@example.com');
    fireEvent(screen.getByLabelText('New email'), 'submitEditing');
    await wait();
    expectText('Which passkeys are yours?');
    expectText(/may go on listing those that you keep under your old address/);
    expect(api.callsTo('POST /me/email')).toEqual([]);
    for (const name of taps) await tap(name, 'switch');
    await tap('Continue');
    api.passkeys.push({ ...LAPTOP, id: 'spare' });
    await type('Code', '123456');
    expect([api.user.email, api.passkeys.map(({ id }) => id)]).toEqual(['moved@example.com', kept]);
  });

  test('a change of email waits until it can ask', async () => {
    const api = await openProfile({ routes: { 'GET /me/passkeys': () => refusal(429, 'RATE_LIMITED') } });
    await tap('Email');
    await type('New email', 'moved@example.com');
    expect(button('Send code')).toBeDisabled();
    api.routes = api.usual;
    await tap('Try again');
    await tap('Send code');
    expectText('Which passkeys are yours?');
  });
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
