import { act, screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  reachConfirm,
  restart,
  search,
  tap,
  wait,
} from './support/app.js';
import { aLaterRide, GRACE, PLAZA, WALL_STREET } from './support/examples.js';
import { deliverPosition, fixAt, geolocation, mockPhone, setAppState } from './support/phone.js';
import { refusal } from './support/replies.js';

const bookedPickups = (api) => api.rides.map(({ pickup }) => pickup.address);

describe('a rider who has moved since launch is picked up where they are', () => {
  test('when they moved before naming the drop-off', async () => {
    const api = await launchSignedIn();
    mockPhone.position = fixAt(WALL_STREET);
    await tap('Airport');
    expect(button(`Pickup: ${WALL_STREET.address}`)).toBeOnTheScreen();
    await tap('Book Now');
    await tap('Confirm');
    expect(bookedPickups(api)).toEqual([WALL_STREET.address]);
  });

  test('when they moved after it, and Confirm says so', async () => {
    const api = await launchSignedIn();
    await tap('Airport');
    mockPhone.position = fixAt(WALL_STREET);
    await tap('Book Now');
    expectText('You have moved, so the pickup is now 11 Wall Street.');
    await tap('Confirm');
    expect(bookedPickups(api)).toEqual([WALL_STREET.address]);
  });

  test('through "Current location"', async () => {
    await launchSignedIn();
    await choosePlace('Pickup', 'The Savoy');
    await tap(/^Pickup:/);
    mockPhone.position = fixAt(WALL_STREET);
    await tap(/Current location/);
    expect(button(`Pickup: ${WALL_STREET.address}`)).toBeOnTheScreen();
  });

  test('unless they chose the pickup themselves', async () => {
    const api = await launchSignedIn();
    await choosePlace('Pickup', 'The Plaza');
    mockPhone.position = fixAt(WALL_STREET);
    await tap('Airport');
    await tap('Book Now');
    expectNoText('Change pickup');
    await tap('Confirm');
    expect(bookedPickups(api)).toEqual([PLAZA.address]);
  });
});

describe('Confirm warns of a pickup, and lets it be changed,', () => {
  async function expectWarning(api, warning) {
    expectText(warning);
    await tap('Change pickup');
    await search(null, '11 Wall Street');
    await tap('11 Wall Street');
    expectNoText(warning);
    await tap('Confirm');
    expect(bookedPickups(api).at(-1)).toBe(WALL_STREET.address);
  }

  test('that is rough', async () => {
    mockPhone.position = fixAt(PLAZA, 3000);
    await expectWarning(await reachConfirm(), /only approximate/);
  });

  test('that is old', async () => {
    mockPhone.fixAge = 10 * 60_000;
    await expectWarning(await reachConfirm(), /where you were a while ago/);
  });

  test('that is still coming, after waiting a moment for it', async () => {
    const api = await launchSignedIn();
    mockPhone.position = null;
    await tap('Airport');
    await tap('Book Now');
    await wait(1000);
    expect(button('Confirm')).toBeDisabled();
    await wait(1000);
    await expectWarning(api, /still checking your location/);
  });

  test('that is only the last one', async () => {
    const api = await reachConfirm();
    await tap('Confirm');
    mockPhone.permission = null;
    await restart();
    await tap('Airport');
    await tap('Book Now');
    await expectWarning(api, /This is your last pickup/);
  });
});

test('a rough position cannot become the pickup of a booked ride', async () => {
  mockPhone.position = fixAt(WALL_STREET, 3000);
  await openWith(aLaterRide(600));
  await tap('Edit');
  await tap(/^Pickup:/);
  await tap(/Current location/);
  expectText(/not exact enough/);
});

test('Home says when location is off, and notices when it comes on without asking again', async () => {
  mockPhone.permission = null;
  await launchSignedIn();
  expectText(/^Location is off/);
  await wait(6000);
  expect(PermissionsAndroid.requestMultiple.mock.calls.length).toBeLessThanOrEqual(1);

  mockPhone.permission = 'approximate';
  mockPhone.position = fixAt(PLAZA, 2000);
  await wait(2000);
  expectNoText(/^Location is off/);
  expect(button('Pickup: The Plaza, Approximate, 768 5th Avenue, New York')).toBeOnTheScreen();
  expectText('Approximate');
  expect(mockPhone.locationConfiguration.locationProvider).toBe('playServices');
  if (Platform.OS === 'android')
    expect(geolocation.watchPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});

test('the search for a position does not time out behind the permission prompt, but does otherwise', async () => {
  mockPhone.position = null;
  await launchSignedIn();
  act(() => setAppState('inactive'));
  await wait(60_000);
  expectText('Finding your location…');
  act(() => setAppState('active'));
  await wait(8000);
  expectText(/could not be found/);

  deliverPosition(fixAt(PLAZA));
  await wait(15_000);
  expect(button(`Pickup: ${PLAZA.address}`)).toBeOnTheScreen();
});

test('a whole town is explained, and cannot be picked', async () => {
  await launchSignedIn();
  await search('Drop-off', 'London');
  expectText('London, United Kingdom');
  expectText(/whole town or region/);
  expect(screen.queryByRole('button', { name: /London, United Kingdom/ })).toBeNull();
  expect(button(/The Savoy/)).toBeEnabled();
});

test.each([
  ["Google's route is credited, and kept off the plain map", false],
  ["the stand-in's route is drawn on the plain map", true],
])('%s', async (_title, routes) => {
  await launchSignedIn({ standIns: { mail: false, search: false, routes } });
  await tap('Airport');
  expect(screen.queryByTestId('route-line', { includeHiddenElements: true }) !== null).toBe(routes);
  await tap('Book Now');
  expectText(routes ? '14.8 mi · 33 min' : '14.8 mi · 33 min · Google Maps');
});

describe('a warning travels with its place through a swap', () => {
  const swap = () => tap('Swap pickup and drop-off');

  test.each([
    [
      'rough',
      { position: fixAt(PLAZA, 3000) },
      'Approximate',
      /so this drop-off may be/,
      /so this pickup may be/,
    ],
    ['old', { fixAge: 10 * 60_000 }, 'Last known', /^This drop-off is where/, /^This pickup is where/],
  ])('when it is %s', async (_, phone, note, ofDropoff, ofPickup) => {
    Object.assign(mockPhone, phone);
    await launchSignedIn();
    await tap('Airport');
    await swap();
    expect(button(`Drop-off: The Plaza, ${note}, 768 5th Avenue, New York`)).toBeOnTheScreen();
    await tap('Book Now');
    expectText(ofDropoff);
    await tap('Back');
    await swap();
    expect(button(`Pickup: The Plaza, ${note}, 768 5th Avenue, New York`)).toBeOnTheScreen();
    await tap('Book Now');
    expectText(ofPickup);
  });

  test('and goes when that place is replaced', async () => {
    mockPhone.position = fixAt(PLAZA, 3000);
    await launchSignedIn();
    await tap('Airport');
    await swap();
    await tap('Book Now');
    await tap('Change drop-off');
    await choosePlace(null, '11 Wall Street');
    expect(button('Confirm')).toBeOnTheScreen();
    expectNoText(/only approximate/);
  });

  test("so an exact position is still the rider's own, and follows them", async () => {
    await launchSignedIn({ guests: [GRACE] });
    await tap('Airport');
    await swap();
    await swap();
    mockPhone.position = fixAt(WALL_STREET);
    await tap('Book Now');
    await tap('Passenger: Me');
    await tap(/^Grace Hopper/, 'radio');
    expectText(/^The pickup is your own location, 11 Wall Street/);
  });
});

test.each([
  ['search is down', refusal(503, 'SEARCH_UNAVAILABLE'), /^We cannot look up addresses just now/],
  ['the spot has no address', { place: null }, /^We found no address where you are/],
])('location is not blamed when %s', async (_, answer, reason) => {
  const api = await launchSignedIn({ routes: { 'GET /places/reverse': () => answer } });
  expectText(reason);
  expectNoText(/Check that it is on/);
  await tap(/^Pickup:/);
  expect(button(/^Current location/)).toHaveTextContent(new RegExp(reason.source.slice(1)));
  await tap('Back');
  api.routes = api.usual;
  await wait(15_000);
  expect(button(`Pickup: ${PLAZA.address}`)).toBeOnTheScreen();
  expectNoText(reason);
});

describe("a change of language renames the rider's position", () => {
  const reverse = ({ language }) => ({
    place: language.startsWith('ja') ? { ...PLAZA, address: 'プラザホテル, ニューヨーク' } : PLAZA,
  });

  async function switchPhoneToJapanese() {
    act(() => setAppState('background'));
    mockPhone.languages = ['ja-JP'];
    act(() => setAppState('active'));
    await wait();
  }

  test('on Home, and keeps the old name until the new one can be had', async () => {
    const api = await launchSignedIn({ routes: { 'GET /places/reverse': reverse } });
    await tap('Profile');
    await tap(/^Language/);
    api.routes['GET /places/reverse'] = () => refusal(503, 'SEARCH_UNAVAILABLE');
    await tap('日本語', 'radio');
    await tap('戻る');
    await tap('戻る');
    expectText('The Plaza');
    api.routes['GET /places/reverse'] = reverse;
    await wait(15_000);
    expectText('プラザホテル');
    const asked = api.callsTo('GET /places/reverse').length;
    await wait(30_000);
    expect(api.callsTo('GET /places/reverse')).toHaveLength(asked);
  });

  test('on Confirm, which does not take it for a move', async () => {
    await reachConfirm({ routes: { 'GET /places/reverse': reverse } });
    await switchPhoneToJapanese();
    expectText('プラザホテル');
    expectNoText(/^移動されたため/);
  });
});
