import { act, fireEvent, screen } from '@testing-library/react-native';
import { messageQueued } from '../../src/redux/slices/saved.js';
import { ja } from '../../src/shared/text/ja.js';
import {
  button,
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  restart,
  signIn,
  storedText,
  tap,
  type,
  wait,
} from './support/app.js';
import { aFinishedRide, aRide, NOW, RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { refusal } from './support/replies.js';
import { mockPhone, pressSystemBack, setAppState } from './support/phone.js';

const NEWCOMER = { ...RIDER, firstName: null, lastName: null, phoneE164: null };

test('a first sign-in tidies the email, asks for a profile, takes one name, and ends on an empty Home', async () => {
  const api = startFakeApi({ user: NEWCOMER });
  await launch();
  await signIn(' Rider@Example.COM ');
  expect(api.callsTo('POST /auth/token')[0].body).toEqual({ email: 'rider@example.com', code: '123456' });

  await type('First name', 'Eleanor');
  await type('Mobile number', '555');
  await tap('Save');
  expectText(/too short for its country/);
  expect(screen.getByDisplayValue('Eleanor')).toBeOnTheScreen();

  await type('Mobile number', '(212) 555-0123');
  await tap('Save');
  expect(api.user).toMatchObject({ firstName: 'Eleanor', lastName: null, phoneE164: '+12125550123' });
  expectText('No rides yet');
  expect([...mockPhone.keychain.values()]).toEqual(['token-eleanor', 'device-key']);
  expect(await storedText()).not.toContain('token-eleanor');
});

test.each([
  ['en-US', 'Last name', 'Mobile number', 'Save', 'Enter your name'],
  ['ja-JP', '姓', '携帯電話番号', '保存', ja.problems.NAME_REQUIRED],
])('a last name alone is a name, in %s', async (language, lastName, phone, save, refused) => {
  mockPhone.languages = [language];
  const api = await launchSignedIn({ user: NEWCOMER });
  await type(phone, '+81 90 1234 5678');
  await tap(save);
  expectText(refused);
  await type(lastName, '見本');
  expectNoText(refused);
  await tap(save);
  expect(api.user).toMatchObject({ firstName: null, lastName: '見本' });
  expect(screen.queryByLabelText(lastName)).toBeNull();
});

test('the first name can be cleared, but not both', async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await type('First name', ' ');
  await tap('Save');
  await type('Last name', '');
  await tap('Save');
  expectText('Enter your name');
  expect(api.callsTo('PATCH /me').map(({ body }) => body)).toEqual([{ firstName: null }]);
});

test('a phone that has signed in says so the next time, after signing out and a restart', async () => {
  const api = startFakeApi();
  await launch();
  await signIn(RIDER.email);
  await tap('Profile');
  await tap('Sign out');
  await restart();
  await signIn(RIDER.email);
  for (const route of ['POST /auth/code', 'POST /auth/token'])
    expect(api.callsTo(route).map(({ body }) => body.deviceKey)).toEqual([undefined, 'device-key']);
});

test('signing out warns of a message that has not been sent', async () => {
  const api = await launchSignedIn();
  const store = await restart();
  api.reachable = false;
  act(() => void store.dispatch(messageQueued({ rideId: 'ride', id: 'message', text: 'Gate 4', at: NOW })));
  await tap('Profile');
  await tap('Sign out');
  expectText('A message to your chauffeur has not been sent. Signing out deletes it.');
  await tap('Stay signed in');
  expect(store.getState().saved.outbox).toHaveLength(1);
  await tap('Sign out');
  await tap('Sign out anyway');
  expectText('Send code');
});

test('the warning gives way to a plain Sign out once the message has gone', async () => {
  const api = await launchSignedIn({ rides: [aRide({ status: 'EN_ROUTE' })] });
  const store = await restart();
  api.reachable = false;
  act(() => void store.dispatch(messageQueued({ rideId: 'ride', id: 'message', text: 'Gate 4', at: NOW })));
  await tap('Profile');
  await tap('Sign out');
  expectText('Sign out anyway');
  api.reachable = true;
  await wait(5000);
  expectText('No message is waiting to be sent now.');
  expectNoText('Sign out anyway');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await wait();
  expectText('Send code');
});

test('a bad email and a wrong code are explained, and a pasted code is read', async () => {
  const api = startFakeApi();
  await launch();
  await type('Email', 'rider@');
  await tap('Send code');
  expectText(/Enter an email address/);
  expect(api.callsTo('POST /auth/code')).toEqual([]);

  await type('Email', RIDER.email);
  await tap('Send code');
  await type('Code', '000000');
  expectText(/That code is not right/);
  await type('Code', ' 123 456');
  expectText('Where to?');
});

test('a number is read as international with its code, and by the chosen country without', async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await type('Mobile number', '+44 (0)7400 123456');
  await tap('Save');
  expect(api.user.phoneE164).toBe('+447400123456');

  await tap(/^Country: United Kingdom/);
  await type('Search countries', 'japan');
  await tap('Japan +81', 'radio');
  await type('Mobile number', '090-1234-5678');
  await tap('Save');
  expect(api.user.phoneE164).toBe('+819012345678');
});

test("Android's Back leaves the code step, not the app", async () => {
  startFakeApi();
  await launch();
  await type('Email', RIDER.email);
  await tap('Send code');
  await act(async () => expect(pressSystemBack()).toBe(true));
  await wait(1000);
  expect(screen.getByDisplayValue(RIDER.email)).toBeOnTheScreen();
  expectNoText('Check your email');
});

test.each([
  ['uk', 'United Kingdom +44'],
  ['U.S.A.', 'United States +1'],
  ['usa', 'United States +1'],
])('"%s" finds its country first', async (typed, country) => {
  await launchSignedIn();
  await tap('Profile');
  await tap(/^Country: /);
  await type('Search countries', typed);
  expect(screen.getAllByRole('radio')[0]).toBe(button(country, 'radio'));
});

test('a profile sends only what changed, so a stored landline stops nothing', async () => {
  const api = await launchSignedIn({ user: { ...RIDER, phoneE164: '+442079460958' } });
  await tap('Profile');
  await type('Last name', '');
  await tap('Save');
  expect(api.callsTo('PATCH /me').map(({ body }) => body)).toEqual([{ lastName: null }]);

  await type('Mobile number', '020 7946 0959');
  await type('First name', '\u3164');
  await tap('Save');
  expectText(/not a mobile number/);
  expectText(/no visible letters/);
});

test("a number being typed keeps its country when another device's arrives", async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await type('Mobile number', '(212) 555-0147');
  api.user = { ...api.user, phoneE164: '+819012345678' };
  for (const state of ['background', 'active']) {
    act(() => setAppState(state));
    await wait();
  }
  await tap('Save');
  expect(api.user.phoneE164).toBe('+12125550147');
});

describe('the keychain', () => {
  test('wipes nothing when it cannot be read, and is read again', async () => {
    const api = await launchSignedIn({ rides: [aRide()] });
    mockPhone.keychainFails = true;
    api.reachable = false;
    await restart();
    expectText(/could not read your sign-in/);
    expect(await storedText()).toContain('JFK Airport');

    act(() => setAppState('background'));
    mockPhone.keychainFails = false;
    act(() => setAppState('active'));
    await wait();
    expectText('Reservations · Confirmed');
  });

  test("holds the token, 0.1.0's too, so that a locked phone can read it", async () => {
    await launchSignedIn();
    expect([...mockPhone.accessible.values()]).toEqual(['after first unlock']);
    mockPhone.keychain = new Map([['session-token', 'token-eleanor']]);
    mockPhone.accessible = new Map([['session-token', 'when unlocked']]);
    await restart();
    expectText('Where to?');
    const held = [...mockPhone.keychain].map(([key, token]) => [token, mockPhone.accessible.get(key)]);
    expect(held).toEqual([['token-eleanor', 'after first unlock']]);
  });
});

test('a sign-out made offline is revoked once the phone is back, after a restart too', async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  api.reachable = false;
  await tap('Sign out');
  await restart();
  expectText('Send code');

  api.calls.length = 0;
  api.reachable = true;
  await wait(2000);
  expect(api.callsTo('DELETE /auth/token').at(-1).token).toBe('Bearer token-eleanor');
  expect(mockPhone.keychain.size).toBe(0);
});

test('a token left in the keychain by an earlier install is cleared', async () => {
  startFakeApi();
  mockPhone.keychain.set('session-token', 'left-behind');
  await launch();
  expectText('Send code');
  expect(mockPhone.keychain.size).toBe(0);
});

test('a 401 signs out and leaves nothing on the phone', async () => {
  const api = await launchSignedIn({ rides: [aRide()] });
  expect(await storedText()).toContain('JFK Airport');
  api.routes['GET /me'] = () => refusal(401, 'UNAUTHENTICATED');
  await restart();
  expectText('Send code');
  expect(await storedText()).not.toMatch(/JFK Airport|Eleanor/);
  expect(mockPhone.keychain.size).toBe(0);
});

test("replies that arrive for the previous rider reach neither the next rider's screen nor their disk", async () => {
  const late = [];
  const held = (answer) => () => new Promise((resolve) => late.push(() => resolve(answer)));
  const api = await launchSignedIn({
    routes: {
      'GET /reservations': held({ reservations: [aRide(), aFinishedRide({ id: 'old' })], nextCursor: null }),
      'GET /me': held(refusal(401, 'UNAUTHENTICATED')),
    },
  });
  await tap('Profile');
  await tap('Sign out');
  expect(api.callsTo('DELETE /auth/token')[0].token).toBe('Bearer token-eleanor');
  expect(new Set(api.callsTo('GET /reservations').map(({ signal }) => signal.aborted))).toEqual(
    new Set([true]),
  );

  Object.assign(api, {
    routes: api.usual,
    user: { ...RIDER, id: 'marcus', firstName: 'Marcus' },
    places: [],
  });
  await signIn('marcus@example.com');
  for (const deliver of late) deliver();
  await wait();
  expectText('No rides yet');
  expectNoText('Airport');
  expect(await storedText()).not.toMatch(/JFK Airport|Eleanor/);
});
