import { act, fireEvent, screen } from '@testing-library/react-native';
import { problemText } from '../../src/shared/problem.js';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  openWith,
  reachConfirm,
  search,
  tap,
  type,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  aRide,
  FARE,
  forGuest,
  GRACE,
  JFK,
  LAGUARDIA,
  LONDON,
  RIDER,
} from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { markets } from './support/flights.js';
import { localization, mockPhone, setAppState } from './support/phone.js';
import { noReply, refusal } from './support/replies.js';

describe('a guest', () => {
  test('who is new starts from an empty form, after another', async () => {
    await reachConfirm();
    await tap('Passenger: Me');
    await tap('New guest');
    await type('Guest’s name', GRACE.name);
    await type('Guest’s mobile number', '212 555 0147');
    await tap('Use this guest');
    await tap(/^Passenger: Grace/);
    await tap('New guest');
    for (const field of ['Guest’s name', 'Guest’s mobile number'])
      expect(screen.getByLabelText(field)).toHaveDisplayValue('');
  });

  test.each(['Book again', 'Book the return'])('is left behind by going back from %s', async (again) => {
    const api = await openWith(aFinishedRide({ ...forGuest(GRACE), classCode: 'SUV', passengers: 4 }));
    await tap(again);
    await tap('Back');
    expect(button(again)).toBeOnTheScreen();
    await tap('Back');
    await tap('Back');
    await tap('Airport');
    await tap('Book Now');
    await tap('Confirm');
    expect(api.rides[1]).toMatchObject({ passengerName: null, classCode: 'SEDAN', passengers: 1 });
  });

  async function reachConfirmAgain() {
    const api = await openWith(aFinishedRide({ ...forGuest(GRACE), passengers: 3 }));
    await tap('Book again');
    await tap('Continue');
    return api;
  }

  test.each([
    ['going back from Confirm', 'Back'],
    ['another drop-off', /^Sedan/],
  ])('of Book again is left behind by %s', async (_, wayHome) => {
    const api = await reachConfirmAgain();
    await tap(wayHome);
    await tap('Airport');
    await tap(/^Book (Now|for)/);
    await tap('Confirm');
    expect(api.rides[1]).toMatchObject({ passengerName: null, passengers: 1 });
  });

  test('of Book again stays through a change of class', async () => {
    const api = await reachConfirmAgain();
    await tap(/^Sedan/);
    await tap(/^SUV/, 'radio');
    await tap(/^Book for /);
    await tap('Confirm');
    expect(api.rides[1]).toMatchObject({ passengerName: GRACE.name, passengers: 3, classCode: 'SUV' });
  });

  test('who stays in the draft is named on Home, where the rider can take their place', async () => {
    await reachConfirmAgain();
    await tap(/^Sedan/);
    expectText('This ride is for Grace Hopper.');
    await tap('For me instead');
    expectNoText('This ride is for Grace Hopper.');
    await tap(/^Book for /);
    expect(button('Passenger: Me')).toBeOnTheScreen();
  });
});

describe('a new price is said', () => {
  const REPRICED = /^The price is now \$130.00/;

  async function reprice(api, total) {
    api.fare = { ...FARE, total };
    act(() => setAppState('background'));
    act(() => setAppState('active'));
    await wait();
  }

  test('beside a Confirm that never arrived', async () => {
    const api = await reachConfirm();
    api.routes['POST /reservations'] = () => {
      api.fare = { ...FARE, total: 13000 };
      return noReply();
    };
    await tap('Confirm');
    await wait(5000);
    expectText(problemText('NOT_BOOKED'));
    expectText(REPRICED);
  });

  test('beside a declined card, and again when it goes back', async () => {
    const api = await reachConfirm({ routes: { 'POST /reservations': () => refusal(402, 'CARD_DECLINED') } });
    await tap('Confirm');
    await reprice(api, 13000);
    expectText(problemText('CARD_DECLINED'));
    expectText(REPRICED);
    await reprice(api, 12000);
    expectText(/^The price is now \$120.00/);
  });

  test('only until the rider has confirmed at it', async () => {
    const api = await reachConfirm({ routes: { 'POST /reservations': () => refusal(402, 'CARD_DECLINED') } });
    await reprice(api, 13000);
    expectText(REPRICED);
    await tap('Confirm');
    expectText(problemText('CARD_DECLINED'));
    expectNoText(REPRICED);
  });

  test('beside an edit that failed', async () => {
    const routes = { 'PATCH /reservations/:id': () => refusal(402, 'CARD_DECLINED') };
    const api = await openWith(aLaterRide(600), { routes });
    await tap('Edit');
    await tap(/^SUV/, 'radio');
    await tap('Accept $170.00');
    await reprice(api, 13000);
    expectText(problemText('CARD_DECLINED'));
    expectText(/^The price is now \$180.00/);
  });
});

test('a search outage is not blamed on what was typed', async () => {
  await launchSignedIn({ routes: { 'GET /places/search': () => refusal(503, 'SEARCH_UNAVAILABLE') } });
  await search('Pickup', 'Grand Central');
  expectText('Search unavailable');
  expectNoText(/^Type the full name/);
});

test('a clash with a ride in another zone names that zone', async () => {
  await reachConfirm({ rides: [aRide({ pickup: LONDON })] });
  expectText('You already have a ride at 3:00 PM, London time.');
});

test.each([
  ['America/Chicago', '+1 312 555 0100'],
  ['America/Denver', '+1 312 555 0100'],
  ['America/Toronto', '+1 212 555 0100'],
  ['Nowhere/Known', '+1 212 555 0100'],
  [null, '+1 212 555 0100'],
])('signed out, on a phone in %s, Help offers %s', async (timeZone, number) => {
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ uses24hourClock: false, timeZone }]);
  startFakeApi();
  await launch();
  await tap('Help');
  expectText(number);
});

test('the rider can go back to following the phone, and the API hears of it', async () => {
  const api = await launchSignedIn({ user: { ...RIDER, language: 'es', hasChosenLanguage: true } });
  await tap('Perfil');
  await tap(/^Idioma/);
  await tap(/^Igual que el teléfono/, 'radio');
  expect(api.callsTo('PATCH /me').map(({ body }) => body)).toEqual([{ language: null }]);
  expect(screen.getAllByRole('radio', { checked: true })).toEqual([button(/^Same as the phone/, 'radio')]);

  act(() => setAppState('background'));
  mockPhone.languages = ['ja-JP'];
  act(() => setAppState('active'));
  await wait();
  expectText('言語');
});

test.each([
  ['en-US', '0.2 mi'],
  ['en-AU', '0.3 km'],
])('on a phone set to %s, the shortest trip is %s', async (language, distance) => {
  mockPhone.languages = [language];
  await launchSignedIn();
  await choosePlace('Drop-off', 'The Plaza');
  expectText(`Pickup and drop-off must be at least ${distance} apart`);
});

describe('search lists an airport', () => {
  const finding = (place) => ({
    markets,
    routes: { 'GET /places/search': () => ({ places: [place], tooBroad: [] }) },
  });

  test.each([
    ['LaGuardia', LAGUARDIA, 'LaGuardia (LGA)'],
    ['Kennedy', { ...JFK, address: 'Kennedy Terminal 5, Queens' }, 'Kennedy Terminal 5 (JFK)'],
  ])('once when the result for "%s" is that place', async (typed, place, suggestion) => {
    await launchSignedIn(finding(place));
    await search('Drop-off', typed);
    expectText(place.address.split(',')[0]);
    expectNoText(suggestion);
  });

  test.each([
    ['a hotel in it', { ...LAGUARDIA, address: 'LaGuardia Airport Marriott, Queens' }],
    ['a namesake elsewhere', { ...LONDON, address: 'LaGuardia, London' }],
  ])('beside %s', async (_, place) => {
    await launchSignedIn(finding(place));
    await search('Drop-off', 'LaGuardia');
    expectText('LaGuardia (LGA)');
  });
});

describe('the spot that was tapped', () => {
  const shields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });

  async function touch(name, pageX = 200, pageY = 300) {
    fireEvent.press(button(name), { nativeEvent: { pageX, pageY } });
    await wait();
  }

  test('is covered for half a second, on the next screen and in a dialog', async () => {
    await reachConfirm();
    await touch('Passenger: Me');
    expect(shields()).toHaveLength(2);
    for (const shield of shields())
      expect(shield).toHaveStyle({ left: 172, top: 272, width: 56, height: 56 });
    await wait(400);
    expect(shields()).toEqual([]);
  });

  test('is not covered on a stepper, nor for a keyboard or a screen reader', async () => {
    await reachConfirm();
    await touch('More bags');
    await touch('Back', 0, 0);
    expect(shields()).toEqual([]);
  });
});
