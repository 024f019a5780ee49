// A ride's screens say what is known, and no more.
import { screen } from '@testing-library/react-native';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  openWith,
  restart,
  tap,
  wait,
} from './support/app.js';
import {
  aLaterRide,
  AMEX,
  anUnpaidRide,
  aRide,
  cancelledForFee,
  cancelledFree,
  CHAUFFEUR,
  forGuest,
  GRACE,
  NOW,
  VISA,
} from './support/examples.js';
import { declinePayment, takePayment } from './support/fakeRides.js';
import { noReply, refusal } from './support/replies.js';

const CANCEL = 'POST /reservations/:id/cancel';
const EDIT = 'PATCH /reservations/:id';
const UNSURE = /^We cannot tell yet whether .* was cancelled/;

describe('a cancellation that gets no answer', () => {
  async function cancelUnanswered() {
    const api = await openWith(aLaterRide(30));
    await tap('Cancel');
    await wait(500);
    api.reachable = false;
    await tap('Cancel and pay $35.00');
    await wait(15_000);
    return api;
  }

  test('offers no Keep ride, and is said on the ride, in the list and on Home until it is known', async () => {
    const api = await cancelUnanswered();
    // The long poll that is open hears nothing of it either.
    api.waiting = [];
    api.change('ride', cancelledForFee(3500));
    expectNoText('Keep ride');
    await tap('Close for now');
    expect(button('Cancellation unconfirmed', 'heading')).toBeOnTheScreen();
    expectText(UNSURE);
    expectNoText(/Your ride is booked/);
    await tap('Back');
    expectText('Cancellation unconfirmed');

    await restart();
    await wait(60_000);
    expectText(UNSURE);
    expectText(/· Cancellation unconfirmed/);
    api.reachable = true;
    await wait(4000);
    expectNoText(UNSURE);
    await openRide('Past');
    expectText('You cancelled this ride.');
  });

  test.each([
    ['$35.00', cancelledForFee(3500), 'Your ride was cancelled. The fee is $35.00.'],
    ['nothing', cancelledFree('RIDER'), 'Your ride was cancelled. No fee was charged.'],
  ])('and went through for %s is told on Home until the ride has shown it', async (_, ending, told) => {
    const api = await cancelUnanswered();
    api.waiting = [];
    api.change('ride', ending);
    for (const name of ['Close for now', 'Back', 'Back']) await tap(name);
    api.reachable = true;
    await wait(4000);
    expectText(told);
    await restart();
    expectText(told);
    await tap('Open ride');
    await tap('Back');
    expectNoText(told);
  });

  test('is not sent again after a crash, and a ride that still stands says so until the rider decides', async () => {
    const api = await cancelUnanswered();
    await restart();
    const sent = api.callsTo(CANCEL).length;
    api.reachable = true;
    await wait(4000);
    expectText(UNSURE);
    await wait(10_000);
    expectText(/was not cancelled, and is still booked/);
    expect(api.callsTo(CANCEL)).toHaveLength(sent);

    await tap('Open ride');
    expect(button('Confirmed', 'heading')).toBeOnTheScreen();
    await tap('Keep ride');
    expectNoText(/was not cancelled/);
  });

  test('closes its dialog once the ride itself shows the outcome', async () => {
    const api = await openWith(aLaterRide(600), { routes: { [CANCEL]: () => refusal(500, 'INTERNAL') } });
    await tap('Cancel');
    await tap('Cancel ride');
    api.change('ride', cancelledFree('RIDER'));
    await wait();
    expectNoText('Cancel this ride?');
    expect(button('Cancelled', 'heading')).toBeOnTheScreen();
    await restart();
    expectNoText(/was cancelled/);
  });

  test('leaves no doubt behind when it is refused', async () => {
    await openWith(aLaterRide(600), { routes: { [CANCEL]: () => refusal(429, 'RATE_LIMITED') } });
    await tap('Cancel');
    await tap('Cancel ride');
    await tap('Keep ride');
    await restart();
    expectNoText(UNSURE);
  });
});

test.each([
  ['card', 'Payment methods', /^Remove Amex/, 'DELETE /me/payment-methods/:id'],
  ['place', 'Saved places', 'Remove Airport', 'DELETE /me/places/:id'],
])('a %s whose removal is in doubt is not offered to Keep', async (_kind, list, remove, route) => {
  await launchSignedIn({ cards: [VISA, AMEX], routes: { [route]: () => refusal(500, 'INTERNAL') } });
  for (const name of ['Profile', list, remove, 'Remove']) await tap(name);
  await wait(15_000);
  expectNoText('Keep');
  await tap('Close for now');
});

describe('paying what is due', () => {
  const CHARGED = /is charged/;

  async function pay(routes) {
    const api = await openWith(anUnpaidRide(), { cards: [VISA, AMEX], capture() {} });
    Object.assign(api.routes, routes?.(api));
    await tap('Pay $120.00');
    await tap(/Amex/, 'radio');
    await tap(/^Pay \$120\.00 with Amex/);
    await wait(2000);
    expectNoText(CHARGED);
    return api;
  }

  const losingFirstReply = (api) => ({
    [EDIT](call) {
      const answer = api.usual[EDIT](call);
      return api.callsTo(EDIT).length > 1 ? answer : noReply();
    },
  });

  test.each([
    ['', undefined],
    [', also after a lost reply', losingFirstReply],
  ])('succeeds only once the money is taken%s', async (_case, routes) => {
    takePayment(await pay(routes), 'ride');
    await wait();
    expectText(/^\$120\.00 is charged to Amex/);
    expectNoText(/could not charge/);
  });

  test('is refused in its dialog when the capture is declined', async () => {
    declinePayment(await pay(), 'ride');
    await wait();
    expectNoText(CHARGED);
    expectText('Card declined, choose another method');
    expect(button(/Visa/, 'radio')).toBeEnabled();
  });

  test('says only that it is held while the capture is slow', async () => {
    const api = await pay();
    await wait(8500);
    expectText(/^\$120\.00 is held on Amex .* not been taken yet/);
    expectText(/Payment in progress/);
    declinePayment(api, 'ride');
    await wait();
    expectText(/could not charge/);
    expectNoText(CHARGED);
  });

  test('claims no charge if the operator waives it meanwhile', async () => {
    const api = await pay();
    api.change('ride', { charge: cancelledFree().charge });
    await wait();
    expectText(/Nothing to pay/);
    expectNoText(CHARGED);
  });
});

test('an old ETA goes, and returns with the next position', async () => {
  const position = {
    reservationId: 'ride',
    lat: 40.75,
    lng: -73.98,
    heading: 30,
    etaMinutes: 3,
    etaTo: 'PICKUP',
    at: NOW,
    sequence: 1,
  };
  const api = await openWith(aRide({ status: 'EN_ROUTE', assignment: CHAUFFEUR }), { position });
  expectText('3 min');
  jest.setSystemTime(Date.now() + 25 * 60_000);
  await wait(1000);
  expectNoText('3 min');
  expectText(/^Last updated/);
  expect(screen.getByLabelText('Your car')).toBeOnTheScreen();
  api.change('ride', {}, { ...position, at: new Date().toISOString(), sequence: 2 });
  await wait();
  expectText('3 min');
});

test("Ride status shows a guest's number, and Cancel names the guest", async () => {
  await openWith(aLaterRide(600, forGuest(GRACE)));
  expectText('+1 212 555 0147');
  await tap('Cancel');
  expect(button('Cancel the ride for Grace Hopper?', 'heading')).toBeOnTheScreen();
});
