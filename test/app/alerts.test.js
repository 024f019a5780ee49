import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, launchSignedIn, openWith, restart, tap, wait } from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  anUnpaidRide,
  aRide,
  cancelledFree,
  CHAUFFEUR,
  minutesFromNow,
  RELAY,
} from './support/examples.js';
import { addMessage } from './support/fakeRides.js';
import { emitPush, mockPush } from './support/firebase.js';

const GUEST = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147' };
const CANCELLED = 'The ride for Grace Hopper was cancelled';
const aCarOnItsWay = (changes) =>
  aRide({ status: 'EN_ROUTE', assignment: CHAUFFEUR, relay: RELAY, ...changes });

test("a cancellation stays on Home, under its guest's name, until the ride has said why", async () => {
  const relay = { ...RELAY, until: minutesFromNow(600) };
  const api = await launchSignedIn({ rides: [aRide({ ...cancelledFree('DISPATCH'), ...GUEST, relay })] });
  addMessage(api, api.rides[0].id, { from: 'CHAUFFEUR', text: 'I am sorry' });
  await restart();
  await tap('1 more');
  expectText('You have a message from the chauffeur for Grace Hopper');
  await tap('Read');
  expectText('For Grace Hopper');
  expectText(/No fee was charged/);
  await tap('Back');
  expectText(CANCELLED);

  await tap('Open ride');
  await tap('Back');
  await restart();
  expectNoText(CANCELLED);
});

test('Home leads with the alert of the nearest ride, and opens all the others', async () => {
  const cancelled = (id, minutes, more) => aLaterRide(minutes, { id, ...cancelledFree('DISPATCH'), ...more });
  const unpaid = (id, days) => anUnpaidRide({ id, pickupAt: minutesFromNow(-days * 1440) });
  const rides = [cancelled('z', 30 * 1440), unpaid('b', 2), cancelled('a', 120, GUEST), unpaid('c', 3)];
  await launchSignedIn({ rides });
  const shown = () => screen.getAllByText(/was cancelled|^A payment/).map(({ props }) => props.children);
  expect(shown()).toEqual([CANCELLED]);

  await tap('3 more');
  const failed = expect.stringMatching(/^A payment/);
  expect(shown().slice(-4)).toEqual([CANCELLED, failed, failed, 'Your ride was cancelled']);
  fireEvent.press(screen.getAllByRole('button', { name: 'Open ride' }).at(-1));
  await wait();
  await tap('Back');
  expect(shown()).toEqual([CANCELLED]);
  expectText('2 more');
});

test('a long name gives way to what happened', async () => {
  const passengerName = 'Maximiliana Wolfeschlegelsteinhausen';
  await launchSignedIn({ rides: [aRide({ ...cancelledFree('DISPATCH'), ...GUEST, passengerName })] });
  expectText('The ride for Maximiliana Wolfesc… was cancelled');
});

test('a no-show is told on Home too', async () => {
  await launchSignedIn({ rides: [aRide({ status: 'NO_SHOW', closedAt: minutesFromNow(0) })] });
  expectText(/was closed as a no-show/);
});

test('Home shows a failed payment on a ride that is far down the past', async () => {
  const rides = Array.from({ length: 40 }, (_, number) =>
    aFinishedRide({
      id: `ride-${number}`,
      closedAt: minutesFromNow(-number),
      pickupAt: minutesFromNow(-number),
    }),
  );
  rides[39].charge = { ...rides[39].charge, paymentStatus: 'FAILED', due: 694 };
  await launchSignedIn({ rides });
  expectText(/A payment of \$6.94 failed/);
});

test('a change of chauffeur shows on the ride, and between the messages of its thread', async () => {
  const change = { kind: 'CHAUFFEUR', chauffeurFirstName: 'Ben', at: minutesFromNow(-2) };
  const api = await openWith(aCarOnItsWay({ chauffeurChanges: [change] }));
  expectText('Your chauffeur has changed. Ben is your chauffeur now.');
  await tap('Message');
  for (const [text, ago] of [
    ['Said before', 3],
    ['Said after', 1],
  ])
    addMessage(api, api.rides[0].id, { from: 'CHAUFFEUR', text, at: minutesFromNow(-ago) });
  await wait(1000);
  expect(screen.getAllByText(/^Said|has changed/).map(({ props }) => props.children)).toEqual([
    'Said before',
    'Your chauffeur has changed. Ben is your chauffeur now.',
    'Said after',
  ]);
});

test('a message that dispatch refused can be tried again, once', async () => {
  const api = await openWith(aCarOnItsWay());
  await tap('Message');
  addMessage(api, api.rides[0].id, { from: 'RIDER', text: 'Door four', state: 'FAILED' });
  await wait(1000);
  await tap('Try again');
  expect(api.thread.messages.map(({ text, state }) => `${text} ${state}`)).toEqual([
    'Door four FAILED',
    'Door four SENT',
  ]);
  expectNoText('Try again');
});

describe('a push', () => {
  const about = ({ id, status }, notification, more) => ({
    data: { reservationId: id, status, ...more },
    notification,
  });
  beforeEach(() => void Object.assign(mockPush, { hasFiles: true, permission: 'allowed' }));

  test('is shown over Messages, unless it is one of them', async () => {
    const api = await openWith(aCarOnItsWay());
    const [ride] = api.rides;
    await tap('Message');
    addMessage(api, ride.id, { from: 'CHAUFFEUR', text: 'Outside' });
    await act(() =>
      emitPush('arrival', about(ride, { title: 'Message from your chauffeur', body: 'Outside' })),
    );
    await wait();
    expectNoText('Message from your chauffeur');
    await act(() => emitPush('arrival', about(ride, { title: 'A new time', body: 'At noon' })));
    await wait();
    expectText('A new time');
  });

  test('that is tapped leaves the rider in its thread', async () => {
    const api = await openWith(aCarOnItsWay());
    await tap('Message');
    await act(() =>
      emitPush('tap', about(api.rides[0], { title: 'Message from your chauffeur', body: 'Outside' })),
    );
    await wait();
    expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
  });

  test('of an answer opens Help for its ride', async () => {
    const api = await launchSignedIn({ rides: [aFinishedRide()] });
    await act(() => emitPush('tap', about(api.rides[0], { title: 'Your question' }, { opens: 'HELP' })));
    await wait();
    expect(api.callsTo('GET /reservations/:id/questions')).toHaveLength(1);
    expectText(api.rides[0].reference);
  });
});
