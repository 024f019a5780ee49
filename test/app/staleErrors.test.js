// A refusal lasts as long as its cause.
import { Linking } from 'react-native';
import {
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  openWith,
  reachConfirm,
  tap,
  type,
  wait,
} from './support/app.js';
import { aLaterRide, AMEX, anUnpaidRide, aRide, CHAUFFEUR, RELAY, VISA } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { takePayment } from './support/fakeRides.js';
import { refusal } from './support/replies.js';
import { problemText } from '../../src/shared/problem.js';

const BOOK = 'POST /reservations';
const EDIT = 'PATCH /reservations/:id';
const TRY_AGAIN = /You can try again now/;

describe('when the input changes', () => {
  const REFUSED = () => problemText('PICKUP_TOO_SOON');

  test.each([
    ['typing', () => type('Note to the chauffeur', 'Side door')],
    ['a count', () => tap('More bags')],
    ['a choice', () => tap(/^Van/, 'radio')],
    ['a visit to another screen', () => tap(/^Drop-off:/).then(() => tap('Back'))],
  ])('by %s, a refusal goes', async (_how, change) => {
    await openWith(aLaterRide(600), { routes: { [EDIT]: () => refusal(422, 'PICKUP_TOO_SOON') } });
    await tap('Edit');
    await tap('More passengers');
    await tap('Save');
    expectText(REFUSED());
    await change();
    expectNoText(REFUSED());
  });

  test('a decline stays until the card does', async () => {
    await reachConfirm({ cards: [VISA, AMEX], routes: { [BOOK]: () => refusal(402, 'CARD_DECLINED') } });
    await tap('Confirm');
    await type('Note to the chauffeur', 'Side door');
    expectText(/Card declined/);
    await tap('Change card');
    await tap(/Amex/, 'radio');
    expectNoText(/Card declined/);
  });

  test("a replacement card's decline goes with the choice of another", async () => {
    const answers = [
      refusal(409, 'CARD_IN_USE', { reservations: [aLaterRide(600)] }),
      refusal(402, 'CARD_DECLINED'),
    ];
    await launchSignedIn({
      cards: [VISA, { ...AMEX, id: 'other', last4: '0006' }, AMEX],
      routes: { 'DELETE /me/payment-methods/:id': () => answers.shift() },
    });
    for (const name of ['Profile', 'Payment methods', /^Remove Visa/, 'Remove', 'Move rides and remove'])
      await tap(name);
    expectText(/Card declined/);
    await tap(/0006/, 'radio');
    expectNoText(/Card declined/);
  });
});

describe('when the ride changes', () => {
  test('a fee that has gone is no longer said to have changed', async () => {
    const api = await openWith(aRide());
    api.routes['POST /reservations/:id/cancel'] = () => {
      const reservation = api.change('ride', { status: 'ASSIGNED', assignment: CHAUFFEUR });
      return refusal(409, 'FEE_CHANGED', { fee: 3500, reservation });
    };
    await tap('Cancel');
    await tap('Cancel ride');
    expectText(problemText('FEE_CHANGED'));
    api.change('ride', { status: 'CONFIRMED', assignment: null });
    await wait();
    expectNoText(problemText('FEE_CHANGED'));
  });

  test('a decline goes once a later try has secured the ride', async () => {
    const unheld = aLaterRide(600, { charge: anUnpaidRide().charge });
    const api = await openWith(unheld, { routes: { [EDIT]: () => refusal(402, 'CARD_DECLINED') } });
    await tap('Hold $120.00');
    await tap(/^Hold .* on Visa/);
    expectText(/Card declined/);
    api.change('ride', { charge: aRide().charge });
    await wait();
    expectNoText(/Card declined/);
  });

  test('a payment that was declined and then taken closes its dialog', async () => {
    const api = await openWith(anUnpaidRide(), { routes: { [EDIT]: () => refusal(402, 'CARD_DECLINED') } });
    await tap('Pay $120.00');
    await tap(/^Pay .* with Visa/);
    takePayment(api, 'ride');
    await wait();
    expectNoText('Payment method');
    expectText(/· Paid$/);
  });
});

describe('when what stood in the way has passed, the rider is told to try again', () => {
  test('once the connection returns', async () => {
    const api = startFakeApi();
    await launch();
    await type('Email', 'rider@example.com');
    api.reachable = false;
    await tap('Send code');
    await wait(20_000);
    expectText(/could not reach the service/);
    api.reachable = true;
    await wait(2000);
    await wait(5000);
    expectNoText(/could not reach the service/);
    expectText(TRY_AGAIN);
  });

  test('once the wait is over', async () => {
    await reachConfirm({ routes: { [BOOK]: () => refusal(429, 'RATE_LIMITED', { retryAfter: 20 }) } });
    await tap('Confirm');
    await wait(15_000);
    expectText(/Too many tries/);
    await wait(5000);
    expectNoText(/Too many tries/);
    expectText(TRY_AGAIN);
  });
});

test('a call that fails and then works leaves no error', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler')).mockResolvedValue();
  await openWith(aRide({ status: 'ASSIGNED', assignment: CHAUFFEUR, relay: RELAY }));
  await tap('Call');
  expectText(/cannot make calls/);
  await tap('Call');
  expectNoText(/cannot make calls/);
});
