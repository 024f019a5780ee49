import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  restart,
  tap,
  wait,
} from './support/app.js';
import { aFinishedRide, aLaterRide } from './support/examples.js';
import { foreignPage, never } from './support/replies.js';

const BANNER = /You are offline/;

async function reportNetwork(isConnected) {
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  await wait();
}

test('losing the API disables Book, and its return needs no tap', async () => {
  const api = await launchSignedIn();
  await tap('Airport');
  api.reachable = false;
  await reportNetwork(false);
  expectText(BANNER);
  expect(button('Book Now')).toBeDisabled();
  api.reachable = true;
  await wait(2000);
  expectNoText(BANNER);
  expect(button('Book Now')).toBeEnabled();
});

test('Book stays enabled when NetInfo says offline but the API answers', async () => {
  await launchSignedIn();
  await tap('Airport');
  await reportNetwork(false);
  expectNoText(BANNER);
  expect(button('Book Now')).toBeEnabled();
});

test.each([
  ['a slow API', never],
  ["a hotel's sign-in page", () => foreignPage(200)],
  ["a proxy's 401", () => foreignPage(401)],
])('%s counts as offline', async (_name, answer) => {
  const api = await launchSignedIn();
  api.routes = Object.fromEntries(Object.keys(api.routes).map((route) => [route, answer]));
  await tap('Airport');
  await wait(10_000);
  expectText(BANNER);
  expectText('Where to?');
});

test('rides and receipts stay readable after a restart, with Edit and Cancel disabled', async () => {
  const api = await launchSignedIn({ rides: [aLaterRide(600), aFinishedRide({ id: 'old' })] });
  api.reachable = false;
  await restart();
  await openRide();
  expectText(BANNER);
  expect(button('Edit')).toBeDisabled();
  expect(button('Cancel')).toBeDisabled();
  await tap('Back');
  await tap('Past', 'tab');
  await tap('Completed');
  expectText('Total (USD)');
});

test('one route that keeps failing is retried at a walking pace', async () => {
  const api = await launchSignedIn({ routes: { 'POST /quotes': () => foreignPage(502) } });
  await tap('Airport');
  for (let second = 0; second < 9; second++) await wait(1000);
  expect(api.callsTo('POST /quotes').length).toBeGreaterThan(1);
  expect(api.callsTo('POST /quotes').length).toBeLessThan(12);

  api.routes = api.usual;
  await wait(2000);
  await wait(1000);
  expect(button('Book Now')).toBeEnabled();
});
