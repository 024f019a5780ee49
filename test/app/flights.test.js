import { screen } from '@testing-library/react-native';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  tap,
  type,
} from './support/app.js';
import { aLaterRide, JFK, PLAZA } from './support/examples.js';

async function rideFrom(pickup) {
  const api = await launchSignedIn();
  await choosePlace('Drop-off', '11 Wall Street');
  await choosePlace('Pickup', pickup);
  return api;
}

async function withFlight(typed) {
  const api = await rideFrom('JFK Airport');
  await type('Flight number', typed);
  await tap('Continue');
  return api;
}

async function editArrival() {
  const api = await launchSignedIn({
    rides: [aLaterRide(600, { pickup: JFK, dropoff: PLAZA, flightNumber: 'BA117' })],
  });
  await openRide();
  await tap('Edit');
  return { sent: () => api.callsTo('PATCH /reservations/:id').map(({ body }) => body) };
}

test.each([
  ['ba 117', 'BA117'],
  ['ＢＡ０１１７', 'BA117'],
  ['u2 8001', 'U28001'],
])('"%s" is booked and shown as %s', async (typed, number) => {
  const api = await withFlight(typed);
  expectText(`Flight ${number}`);
  await tap('Confirm');
  expect(api.rides).toMatchObject([{ flightNumber: number }]);
  expectText(`Flight ${number}`);
});

test('nonsense is refused with an example, and no number is needed', async () => {
  const api = await withFlight('my flight');
  expectText('Enter a flight number such as BA117');
  await type('Flight number', '');
  await tap('Continue');
  await tap('Confirm');
  expect(api.rides).toMatchObject([{ flightNumber: null }]);
});

test('a pickup outside an airport is not asked for one', async () => {
  await rideFrom('The Plaza');
  await tap('Schedule', 'radio');
  expect(button('Confirm time')).toBeEnabled();
  expect(screen.queryByLabelText('Flight number')).toBeNull();
});

test.each([
  ['the pickup leaves the airport', () => choosePlace('Pickup', 'The Plaza')],
  ['the pickup moves to another airport', () => choosePlace('Pickup', 'LaGuardia Airport')],
  ['the ride is for now after all', () => tap('Now', 'radio')],
])('it goes when %s', async (_when, change) => {
  const api = await withFlight('BA117');
  await tap('Back');
  await change();
  await tap(/^Book /);
  expectNoText(/BA117/);
  await tap('Confirm');
  expect(api.rides).toMatchObject([{ flightNumber: null }]);
});

describe('on Edit', () => {
  test('it can be corrected and removed, at the same price', async () => {
    const { sent } = await editArrival();
    await type('Flight number', 'ba 0117');
    expect(button('Save')).toBeDisabled();
    await type('Flight number', '117');
    await tap('Save');
    expectText('Enter a flight number such as BA117');
    await type('Flight number', 'vs 3');
    await tap('Save');
    expectText('Flight VS3');
    await tap('Edit');
    await type('Flight number', '');
    await tap('Save');
    expect(sent()).toEqual([
      { version: 1, flightNumber: 'VS3' },
      { version: 2, flightNumber: null },
    ]);
  });

  test('it goes with the pickup', async () => {
    const { sent } = await editArrival();
    await choosePlace('Pickup', '11 Wall Street');
    expect(screen.queryByLabelText('Flight number')).toBeNull();
    await tap('Save');
    expect(sent()).toMatchObject([{ flightNumber: null }]);
  });

  test('a diverted flight keeps its number if that is typed again', async () => {
    const { sent } = await editArrival();
    await choosePlace('Pickup', 'LaGuardia Airport');
    expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('');
    await type('Flight number', 'BA117');
    await tap('Save');
    expect(sent()).toMatchObject([{ flightNumber: 'BA117' }]);
  });
});
