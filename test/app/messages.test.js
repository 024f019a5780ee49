import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  openWith,
  restart,
  storedText,
  tap,
  type,
  wait,
} from './support/app.js';
import { aFinishedRide, aRide, CHAUFFEUR, minutesFromNow, RELAY } from './support/examples.js';
import { addMessage } from './support/fakeRides.js';
import { noReply, refusal } from './support/replies.js';

const SEND = 'POST /reservations/:id/messages';
const WAITING = /Will be sent when you are back online/;
const UNREAD = 'Message, with a new reply';

const aCarOnItsWay = (changes) =>
  aRide({ status: 'EN_ROUTE', assignment: CHAUFFEUR, relay: RELAY, ...changes });
const delivered = (api) => api.thread.messages.map(({ text }) => text);

async function openThread(state) {
  const api = await openWith(aCarOnItsWay(), state);
  await tap('Message');
  return api;
}

async function write(text) {
  await type('Your message', text);
  await tap('Send');
}

describe('Call', () => {
  beforeEach(() => void jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

  test('dials the relay, with Edit still there but disabled', async () => {
    await openWith(aCarOnItsWay());
    await tap('Call');
    expect(Linking.openURL.mock.calls).toEqual([[`tel:${RELAY.phone}`]]);
    expect(button('Edit')).toBeDisabled();
  });

  test('dials the operator when dispatch gives no relay, offline too, and offers no Message', async () => {
    const api = await launchSignedIn({ rides: [aRide({ status: 'EN_ROUTE', assignment: CHAUFFEUR })] });
    api.reachable = false;
    await restart();
    await openRide();
    await tap('Call dispatch');
    expect(Linking.openURL.mock.calls).toEqual([['tel:+12125550100']]);
    expectNoText('Message');
  });

  test('shows the number on a device that cannot dial', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await openWith(aCarOnItsWay());
    await tap('Call');
    expectText('This device cannot make calls. The number is +1 212 555 0199');
  });
});

describe('a message', () => {
  test('is sending until dispatch has it, and its reply comes by the long poll', async () => {
    const api = await openThread();
    api.routes[SEND] = ({ id, body }) => addMessage(api, id, { ...body, from: 'RIDER', state: 'SENDING' });
    expectText('Up to 500 characters a message, 20 messages a minute and 200 a ride.');
    await write('  By the flagpoles ');
    expect(delivered(api)).toEqual(['By the flagpoles']);
    expectText(/Sending…/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');

    api.thread.messages[0].state = 'SENT';
    addMessage(api, 'ride', { text: 'Two minutes away' });
    await wait();
    expectText(/· Sent$/);
    expectText('Two minutes away');
  });

  test('is one tap as a quick reply, and a double tap sends one', async () => {
    const api = await openThread();
    await tap('Where are you?');
    fireEvent.press(button('Where are you?'));
    await wait(1000);
    expect(delivered(api)).toEqual(['Where are you?']);
  });

  test('cannot be blank or too long, and is not lost by going back', async () => {
    await openThread();
    await type('Your message', ' \u200b ');
    expect(button('Send')).toBeDisabled();
    await type('Your message', '🚗'.repeat(500));
    expect(button('Send')).toBeEnabled();
    await type('Your message', 'x'.repeat(501));
    expectText('A message can have up to 500 characters');
    expect(button('Send')).toBeDisabled();
    await tap('Back');
    expectText('Discard your changes?');
  });

  test('written offline outlives the app, and goes once and in order from any screen', async () => {
    const api = await openThread();
    api.routes[SEND] = (call) => {
      api.usual[SEND](call);
      api.reachable = false;
      return noReply();
    };
    for (const text of ['One', 'Two', 'Three']) await write(text);
    expectText(WAITING);

    await restart();
    Object.assign(api, { reachable: true, routes: api.usual });
    await wait(2000);
    expect(delivered(api)).toEqual(['One', 'Two', 'Three']);
    expect(JSON.parse(JSON.parse(await storedText()).outbox)).toEqual([]);
  });

  test('waits out the rate limit, and those behind it keep their place', async () => {
    const api = await openThread({
      routes: { [SEND]: () => refusal(429, 'RATE_LIMITED', { retryAfter: 30 }) },
    });
    await write('One');
    await write('Two');
    api.routes = api.usual;
    await wait(25_000);
    expect(api.callsTo(SEND)).toHaveLength(1);
    await wait(5000);
    expect(delivered(api)).toEqual(['One', 'Two']);
  });

  test('that keeps failing gives way to the next, and can be tried again', async () => {
    const api = await openThread();
    api.routes[SEND] = (call) =>
      call.body.text === 'One' ? refusal(500, 'INTERNAL') : api.usual[SEND](call);
    await write('One');
    await write('Two');
    for (let minute = 0; minute < 6; minute++) await wait(60_000);
    expectText(/Not delivered/);
    expect(delivered(api)).toEqual(['Two']);

    api.routes = api.usual;
    await tap('Try again');
    expect(delivered(api)).toEqual(['Two', 'One']);
    expectNoText(/Not delivered/);
  });

  test('that is refused keeps its text and says why, until it is deleted', async () => {
    await openThread({ routes: { [SEND]: () => refusal(409, 'MESSAGES_UNAVAILABLE') } });
    await write('Hello');
    expectText('Hello');
    expectText('Messages are not available for this ride. Call instead');
    await tap('Delete');
    expectText('No messages yet');
  });

  test('that waits out the limit of a minute says why', async () => {
    const api = await openThread();
    for (let sent = 0; sent < 20; sent++) addMessage(api, 'ride', { from: 'RIDER', text: `No. ${sent}` });
    api.routes[SEND] = () => refusal(429, 'RATE_LIMITED', { retryAfter: 30 });
    await write('One more');
    expectText(/that was many in one minute/);
  });

  test('is not sent for the next rider on the phone', async () => {
    const api = await openThread();
    api.reachable = false;
    await write('A secret');
    for (let screens = 0; screens < 3; screens++) await tap('Back');
    await tap('Profile');
    await tap('Sign out');
    await tap('Sign out anyway');
    expect(await storedText()).not.toContain('A secret');
  });
});

test('a reply is marked on Home and on the ride until it is read, and can be read offline', async () => {
  const api = await openWith(aCarOnItsWay());
  addMessage(api, 'ride', { text: 'I am at door 4' });
  await wait();
  expect(button(UNREAD)).toBeOnTheScreen();

  api.reachable = false;
  await restart();
  expectText('You have a message from your chauffeur');
  await tap('Read');
  expectText('I am at door 4');
  await restart();
  expectNoText('You have a message from your chauffeur');
  await openRide();
  expect(button('Message')).toBeOnTheScreen();
});

test('the receipt leads to the thread for 24 hours', async () => {
  const api = await openWith(aFinishedRide({ relay: { ...RELAY, until: minutesFromNow(2) } }));
  expectText(/^Left something in the car\? .* 10:02 AM\.$/);
  await tap('Message');
  await tap('I left something in the car');
  expect(delivered(api)).toEqual(['I left something in the car']);

  await wait(3 * 60_000);
  expectText('Messages close 24 hours after the ride. Call instead');
  expect(screen.queryByLabelText('Your message')).toBeNull();
  await tap('Back');
  expectNoText('Message');
});
