import { screen } from '@testing-library/react-native';
import {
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
import { aFinishedRide, aRide, RIDER } from './support/examples.js';
import { refusal, startFakeApi } from './support/fakeApi.js';
import { mockPhone } from './support/phone.js';

const NEWCOMER = { ...RIDER, firstName: null, lastName: null, phoneE164: null };

test('a first sign-in tidies the email, asks for a profile, and ends on an empty Home', async () => {
  const api = startFakeApi({ user: NEWCOMER });
  await launch();
  await signIn(' Rider@Example.COM ');
  expect(api.callsTo('POST /auth/token')[0].body).toEqual({ email: 'rider@example.com', code: '123456' });

  await type('First name', 'Eleanor');
  await type('Last name', 'Vance');
  await type('Mobile number', '555');
  await tap('Save');
  expectText(/too short for its country/);
  expect(screen.getByDisplayValue('Eleanor')).toBeOnTheScreen();

  await type('Mobile number', '(212) 555-0123');
  await tap('Save');
  expect(api.user.phoneE164).toBe('+12125550123');
  expectText('No rides yet');
  expect([...mockPhone.keychain.values()]).toEqual(['token-eleanor']);
  expect(await storedText()).not.toContain('token-eleanor');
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
  expect(await storedText()).not.toMatch(/JFK|Eleanor/);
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
  expect(api.callsTo('GET /reservations').map(({ signal }) => signal.aborted)).toEqual([true, true]);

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
  expect(await storedText()).not.toMatch(/JFK|Eleanor/);
});
