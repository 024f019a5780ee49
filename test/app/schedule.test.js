import { button, choosePlace, expectText, launchSignedIn, pickDay, pickTime, tap } from './support/app.js';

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

test('a time beyond 365 days is refused', async () => {
  await openSchedule();
  await pickDay('January 5', 12);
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
