import { screen } from '@testing-library/react-native';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  openWith,
  pickDay,
  pickTime,
  tap,
  wait,
} from './support/app.js';
import { aLaterRide, aRide, WALL_STREET } from './support/examples.js';
import { aFlight, enterFlight, found, scheduleArrival } from './support/flights.js';

async function openSchedule(pickup, state) {
  const api = await launchSignedIn(state);
  await tap('Airport');
  if (pickup) await choosePlace('Pickup', pickup);
  await tap('Schedule', 'radio');
  return api;
}

const quotedTime = (api) => api.callsTo('POST /quotes').at(-1).body.pickupAt;

test('a Tokyo pickup from a New York phone is sent in UTC and shown in Tokyo time', async () => {
  const api = await openSchedule('東京駅');
  await pickDay('February 12', 1);
  await pickTime('08:00');
  await tap('Confirm time');
  await tap('Book for Friday, February 12 at 8:00 AM');
  expectText(/until 60 minutes before pickup/);
  await tap('Confirm');
  expect(api.rides[0].pickupAt).toBe('2027-02-11T23:00:00.000Z');
  expectText('Friday, February 12 at 8:00 AM, Tokyo time');
});

test("the phone's today cannot be chosen once it is over at the pickup", async () => {
  await openSchedule('東京駅');
  expect(button(/ January 5,/)).toBeDisabled();
  expect(button(/ January 6,/)).toBeEnabled();
});

test('moving the pickup to another zone keeps the time on the clock', async () => {
  const api = await openSchedule();
  await pickDay('January 12', 0);
  await pickTime('08:00');
  await tap('Confirm time');
  await choosePlace('Pickup', 'The Savoy');
  expectText('Tuesday, January 12 at 8:00 AM, London time');
  expect(quotedTime(api)).toBe('2027-01-12T08:00:00.000Z');
});

test("a time under an hour ahead by the API's clock is refused, whatever the phone's clock says", async () => {
  await openSchedule(null, { clockOffset: 2 * 60 * 60_000 });
  await pickTime('12:30');
  expectText('Choose a time at least 60 minutes ahead');
  expect(button('Confirm time')).toBeDisabled();
  await pickTime('13:01');
  expect(button('Confirm time')).toBeEnabled();
});

test('the last day opens on a time that can be booked, and one beyond 365 days is refused', async () => {
  await openSchedule();
  await pickDay('January 5', 12);
  expectText(/January 5, 2028 at 10:00 AM/);
  expect(button('Confirm time')).toBeEnabled();
  await pickTime('10:30');
  expectText('Choose a time within the next 365 days');
  expect(button('Confirm time')).toBeDisabled();
  expect(button('Next month')).toBeDisabled();
});

test('a time that the clocks skip is refused with the reason', async () => {
  await openSchedule();
  await pickDay('March 14', 2);
  await pickTime('02:30');
  expectText(/does not exist: the clocks go forward/);
  expect(button('Confirm time')).toBeDisabled();
});

test('a time that happens twice is asked about', async () => {
  const api = await openSchedule('The Savoy');
  await pickDay('October 31', 9);
  await pickTime('01:30');
  expectText(/1:30 AM happens twice/);
  expect(button('Confirm time')).toBeDisabled();
  await tap('The second 1:30 AM', 'radio');
  await tap('Confirm time');
  expect(quotedTime(api)).toBe('2027-10-31T01:30:00.000Z');
});

test.each([
  ['skip', 'March 28', 2],
  ['repeat', 'October 31', 9],
])('moving the pickup to where the clocks %s the chosen time asks for it again', async (_, day, months) => {
  const api = await openSchedule();
  await pickDay(day, months);
  await pickTime('01:30');
  await tap('Confirm time');
  const asked = api.callsTo('POST /quotes').length;
  await choosePlace('Pickup', 'The Savoy');
  expectText('The clocks change at that time at this pickup. Choose the time again');
  expect(button(/^Book for /)).toBeDisabled();
  expect(api.callsTo('POST /quotes')).toHaveLength(asked);

  await tap('Schedule', 'radio');
  await pickTime('09:00');
  await tap('Confirm time');
  expect(button(`Book for Sunday, ${day} at 9:00 AM`)).toBeEnabled();
});

describe('the calendar opens', () => {
  const DAYS = 24 * 60;

  test("on today after a far ride is booked, and for a return on that ride's own day", async () => {
    await launchSignedIn({ rides: [aLaterRide(3 * DAYS, { dropoff: WALL_STREET })] });
    await tap('Airport');
    await tap('Schedule', 'radio');
    await pickDay('November 9', 10);
    await tap('Confirm time');
    await tap(/^Book for /);
    await tap('Confirm');
    await tap('Back');
    await tap('Schedule', 'radio');
    expectText(/^Tuesday, January 5 at 11:30 AM/);
    await tap('Back');
    await openRide('Upcoming', '11 Wall Street');
    await tap('Book the return');
    expectText(/^Friday, January 8 at 2:00 PM/);
  });

  test.each([
    ['late in the evening', 3 * DAYS + 12 * 60, /^Friday, January 8 at 11:45 PM/],
    ['on the last day', 365 * DAYS - 60, /January 5, 2028 at 10:00 AM/],
  ])('on the day of a ride %s, for its return', async (_, minutes, suggested) => {
    await openWith(aLaterRide(minutes));
    await tap('Book the return');
    expectText(suggested);
  });

  test("with a suggested time that moves on when today's has passed", async () => {
    await openSchedule();
    await pickDay('January 8', 0);
    expectText(/^Friday, January 8 at 11:30 AM/);
    jest.setSystemTime(Date.now() + 2 * 3_600_000);
    await wait(10_000);
    await pickDay('January 5', 0);
    expectText(/^Tuesday, January 5 at 1:30 PM/);
  });
});

describe('Back from Schedule', () => {
  test.each([
    ['day', () => pickDay('January 12', 0)],
    ['time', () => pickTime('18:00')],
    ['flight', () => enterFlight('BA117')],
  ])('asks before it loses a %s', async (_, enter) => {
    await scheduleArrival(() => found(aFlight(300)));
    await enter();
    await tap('Back');
    await tap('Keep editing');
    expect(button('Continue')).toBeEnabled();
    await tap('Back');
    await tap('Discard');
    expect(button('Book Now')).toBeOnTheScreen();
  });

  test('asks nothing when nothing was entered', async () => {
    await openSchedule();
    await tap('Back');
    expectNoText('Discard your changes?');
    expect(button('Book Now')).toBeOnTheScreen();
  });
});

test("at an airport the flight's field is offered above the calendar, and Continue needs no flight", async () => {
  await scheduleArrival(() => found(aFlight(300)));
  expect(button('Add your flight')).toBeEnabled();
  await tap('Continue');
  expect(button('Confirm')).toBeOnTheScreen();
});

test('the return of a ride that arrives after midnight opens on its day, and suggests no time before it', async () => {
  const pickupAt = '2027-01-09T04:55:00.000Z';
  await openWith(aRide({ type: 'PRE_ARRANGED', pickupAt, pickupLocal: '2027-01-08T23:55' }));
  await tap('Book the return');
  expectNoText(/^Friday, January 8 at 11:45/);
  expect(screen.getByRole('button', { name: /January 8,/, selected: true })).toBeOnTheScreen();
  expect(button('Continue')).toBeDisabled();
  await pickDay(9, 0);
  expectText(/^Saturday, January 9 at 11:45/);
  await pickDay(8, 0);
  expect(button('Continue')).toBeDisabled();
});
