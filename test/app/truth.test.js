// What the screens say about money and time.
import { screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  pickDay,
  reachConfirm,
  restart,
  tap,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  AMEX,
  anUnpaidRide,
  cancelledFree,
  minutesFromNow,
  NOW,
  VISA,
} from './support/examples.js';

const DAY = 24 * 60;

describe('Home', () => {
  test('shows a payment that fails late, until it is paid on another device', async () => {
    const api = await launchSignedIn({ rides: [aFinishedRide()] });
    api.change('ride', { charge: anUnpaidRide().charge });
    await wait(30_000);
    expectText(/A payment of \$120\.00 failed/);
    api.change('ride', { charge: aFinishedRide().charge });
    await wait(30_000);
    expectNoText(/failed/);
  });

  test('shows a ride that dispatch cancelled, until it has been opened', async () => {
    const api = await launchSignedIn({
      rides: [aLaterRide(600), aLaterRide(700, { id: 'own', ...cancelledFree('RIDER') })],
    });
    expectNoText(/was cancelled/);
    api.change('ride', cancelledFree('DISPATCH'));
    await wait(30_000);
    expectText('Your ride was cancelled');
    expectText('Jan 5, 8:00 PM, New York time');
    await tap('Open ride');
    expectText(/could not provide this ride/);
    await restart();
    expectNoText(/was cancelled/);
  });
});

describe('a failed payment', () => {
  test('shows the amount due and a button that names it, and Home drops its alert once it is paid', async () => {
    const charge = { ...aFinishedRide().charge, total: 13125, paymentStatus: 'FAILED', due: 1125 };
    const api = await launchSignedIn({ rides: [aFinishedRide({ charge })], cards: [VISA, AMEX] });
    await tap('Open ride');
    expectText('We could not charge your card. $11.25 is due.');
    await tap('Pay $11.25');
    await tap(/Amex/, 'radio');
    expect(api.callsTo('PATCH /reservations/:id')).toEqual([]);
    await tap(/^Pay \$11\.25 with Amex/);
    expectText(/ · Paid$/);
    await tap('Back');
    expectNoText(/failed/);
  });

  test('is stated on Data deletion as still to be charged', async () => {
    await launchSignedIn({ rides: [anUnpaidRide()] });
    await tap('Profile');
    await tap('Request data deletion');
    expectText(/^\$120\.00 is owed, and will still be charged to Visa/);
  });
});

test('refunds are lines of the receipt and its PDF', async () => {
  const refunds = [
    { amount: 500, at: NOW, kind: 'CORRECTION', toCard: true },
    { amount: 2000, at: NOW, kind: 'OPERATOR', toCard: true },
  ];
  await openWith(aFinishedRide({ charge: { ...aFinishedRide().charge, refunds } }));
  await tap('Share PDF');
  for (const text of ['Correction, Tuesday, January 5', '-$5.00', 'Refund, Tuesday, January 5', '-$20.00']) {
    expectText(text);
    expect(generatePDF.mock.lastCall[0].html).toContain(text);
  }
});

describe('Confirm', () => {
  async function confirmFor(day, monthsAhead, state) {
    await launchSignedIn(state);
    await tap('Airport');
    await tap('Schedule', 'radio');
    await pickDay(day, monthsAhead);
    await tap('Confirm time');
    await tap(/^Book for /);
  }

  test('says that a ride now is held now, and what can be added', async () => {
    await reachConfirm();
    expectText(/held on your card now.*Only tolls, extra stops and waiting/);
  });

  test("says when a distant ride's hold is placed", async () => {
    await confirmFor('February 12', 1);
    expectText(/held on Thursday, February 11, a day before pickup/);
    expectNoText(/expires/);
  });

  test('says when the card expires before the ride', async () => {
    await confirmFor('February 12', 1, { cards: [{ ...VISA, expMonth: 1, expYear: 2027 }] });
    expectText(/^Visa.*1111 expires before this ride/);
    expect(button('Change card')).toBeEnabled();
  });
});

describe('Reservations', () => {
  const days = () => screen.getAllByRole('heading', { name: /day, / }).map(({ props }) => props.children);

  test('has a heading for each day, with its weekday, and its year when that is not this one', async () => {
    const rides = [120, 180, 363 * DAY].map((minutes) => aLaterRide(minutes, { id: `in-${minutes}` }));
    await launchSignedIn({ rides });
    await tap(/^Reservations/);
    expect(days()).toEqual(['Tuesday, January 5', 'Monday, January 3, 2028']);
  });

  test('orders Past by when rides ended', async () => {
    const endedAt = (status, minutes) => ({ timeline: { [status]: minutesFromNow(minutes) } });
    const rides = [
      aLaterRide(40 * DAY, { id: 'dropped', ...cancelledFree('RIDER'), ...endedAt('CANCELLED', -7 * DAY) }),
      aFinishedRide({ pickupAt: minutesFromNow(-DAY), ...endedAt('COMPLETED', 30 - DAY) }),
    ];
    await launchSignedIn({ rides });
    await tap(/^Reservations/);
    await tap('Past', 'tab');
    expect(days()).toEqual(['Monday, January 4', 'Tuesday, December 29, 2026']);
    expectText('Sunday, February 14 at 10:00 AM, New York time');
  });
});
