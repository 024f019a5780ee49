import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { preparePush } from '../../src/shared/device/push.js';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  reachConfirm,
  restart,
  signIn,
  tap,
  type,
  wait,
} from './support/app.js';
import { aFinishedRide, aRide, RIDER } from './support/examples.js';
import { emitPush, firebaseMessaging, mockPush } from './support/firebase.js';
import { setAppState } from './support/phone.js';
import { refusal } from './support/replies.js';

const RIDE_SHOWN = /^Your ride is booked/;

const pushAbout = ({ id, status }) => ({
  data: { reservationId: id, status },
  notification: { title: 'News of your ride', body: 'More of it' },
});

const registered = (api) =>
  api.callsTo('POST /me/devices').map(({ body, token }) => `${body.token} ${token}`);

async function emit(event, detail) {
  await act(async () => emitPush(event, detail));
  await wait();
}

async function leaveAndReturn(meanwhile) {
  act(() => setAppState('background'));
  meanwhile();
  act(() => setAppState('active'));
  await wait();
}

async function openNotifications() {
  await tap('Profile');
  await tap('Notifications');
}

describe("without the owner's Firebase files", () => {
  test('the app launches and books, and Notifications says why there are none', async () => {
    preparePush();
    const api = await reachConfirm();
    await tap('Confirm');
    await tap('Back');
    await openNotifications();
    expectText(/cannot show notifications/);
    expect([mockPush.questions, registered(api)]).toEqual([0, []]);
  });

  test('neither native project reaches for them', () => {
    const read = (path) => readFileSync(path, 'utf8');
    expect(read('android/app/build.gradle')).toMatch(
      /if \(file\("google-services.json"\).exists\(\)\) {\s*apply plugin: "com.google.gms/,
    );
    expect(read('ios/PremiumCar/AppDelegate.swift')).toMatch(
      /"GoogleService-Info".* != nil {\s*FirebaseApp.configure/,
    );
    expect(read('ios/PremiumCar.xcodeproj/project.pbxproj')).not.toContain('GoogleService-Info');
  });
});

describe('with them', () => {
  beforeEach(() => void (mockPush.hasFiles = true));

  test('a closed app has a handler for Android to wake', () => {
    preparePush();
    expect(firebaseMessaging.setBackgroundMessageHandler).toHaveBeenCalledTimes(1);
  });

  test('permission is asked after the first booking, and the token then registered', async () => {
    const api = await reachConfirm();
    expect([mockPush.questions, registered(api)]).toEqual([0, []]);
    await tap('Confirm');
    expect(mockPush.questions).toBe(1);
    expect(api.callsTo('POST /me/devices').map(({ body }) => body)).toEqual([
      { token: 'fcm-1', platform: Platform.OS },
    ]);
  });

  test('a rider who said no is not asked again, and their ride refreshes on opening', async () => {
    mockPush.answer = 'denied';
    const api = await reachConfirm();
    await tap('Confirm');
    // Android would put the question a second time.
    mockPush.permission = 'unasked';
    await restart();
    await leaveAndReturn(() => api.change('ride-0', { status: 'CONFIRMED' }));
    expectText('Reservations · Confirmed');
    await tap('Airport');
    await tap('Book Now');
    await tap('Confirm');
    expect([api.rides.length, mockPush.questions, registered(api)]).toEqual([2, 1, []]);
  });

  test('the token is registered once Firebase gives one, when it changes, and for each sign-in', async () => {
    Object.assign(mockPush, { permission: 'allowed', token: null });
    const api = await launchSignedIn();
    mockPush.token = 'fcm-1';
    await wait(5000);
    mockPush.token = 'fcm-2';
    await emit('token', 'fcm-2');
    await tap('Profile');
    await tap('Sign out');
    api.user = { ...RIDER, id: 'marcus' };
    await signIn('marcus@example.com');
    expect(registered(api)).toEqual([
      'fcm-1 Bearer token-eleanor',
      'fcm-2 Bearer token-eleanor',
      'fcm-2 Bearer token-marcus',
    ]);
  });

  test.each([
    ['its ride', aRide(), RIDE_SHOWN],
    ["a finished ride's receipt", aFinishedRide(), 'Share PDF'],
  ])('a tap that launches the app opens %s', async (_name, ride, shown) => {
    mockPush.launchedBy = pushAbout(ride);
    await launchSignedIn({ rides: [ride] });
    await wait();
    expectText(shown);
  });

  test('a tap opens its ride once, and loses nothing that was being typed', async () => {
    const ride = aRide();
    await launchSignedIn({ rides: [ride] });
    await tap('Profile');
    await type('First name', 'Nell');
    await emit('tap', pushAbout({ id: '../me' }));
    await emit('tap', pushAbout(ride));
    await emit('tap', pushAbout(ride));
    expectText(RIDE_SHOWN);
    await tap('Back');
    expect(screen.getByDisplayValue('Nell')).toBeOnTheScreen();
  });

  test('a push to an open app refreshes its ride, and is shown unless that ride is', async () => {
    const ride = aRide({ status: 'REQUESTED' });
    const api = await launchSignedIn({ rides: [ride] });
    await emit('arrival', pushAbout(api.change(ride.id, { status: 'CONFIRMED' })));
    expectText('Reservations · Confirmed');
    expectText('News of your ride');

    await emit('tap', pushAbout(ride));
    await wait(5000);
    await emit('arrival', pushAbout(ride));
    expectNoText('News of your ride');
  });

  test("Notifications turns them on by the system's question, or else by its settings", async () => {
    mockPush.answer = 'denied';
    const api = await launchSignedIn();
    await openNotifications();
    await tap('Turn on notifications');
    expect([mockPush.questions, Linking.openSettings.mock.calls.length]).toEqual([1, 0]);
    await tap('Turn on notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await leaveAndReturn(() => (mockPush.permission = 'allowed'));
    expectNoText('Turn on notifications');
    expect(registered(api)).toHaveLength(1);
  });
});

test('a switch sends only itself, and goes back when that is refused', async () => {
  const api = await launchSignedIn();
  await openNotifications();
  await tap('The car has arrived', 'switch');
  expect(api.callsTo('PATCH /me/notifications').map(({ body }) => body)).toEqual([{ arrived: false }]);

  api.routes['PATCH /me/notifications'] = () => refusal(429, 'RATE_LIMITED', { retryAfter: 30 });
  await tap('The car has arrived', 'switch');
  expect(button('The car has arrived', 'switch')).not.toBeChecked();
  expectText(/Try again in 30 seconds/);
});
