import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  button,
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  restart,
  tap,
  type,
  wait,
} from './support/app.js';
import { aFinishedRide, LONDON, MARKETS, minutesFromNow, NOW, RELAY } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { fixAt, mockPhone } from './support/phone.js';
import { noReply, refusal } from './support/replies.js';

const NEW_YORK = {
  ...MARKETS[0],
  name: 'Hudson Cars',
  email: 'help@hudson.example',
  termsUrl: 'https://hudson.example/terms',
  privacyUrl: 'https://hudson.example/privacy',
};
const THAMES = {
  ...NEW_YORK,
  id: 'london',
  name: 'Thames Cars',
  termsUrl: null,
  areas: [{ lat: LONDON.lat, lng: LONDON.lng, radiusKm: 50 }],
};
const routes = { 'GET /markets': () => ({ markets: [NEW_YORK, THAMES] }) };

const opened = () => Linking.openURL.mock.calls.map(([url]) => url);

async function openHelp(state) {
  const api = await launchSignedIn({ ...state, routes: { ...routes, ...state?.routes } });
  await tap('Profile');
  await tap('Help');
  return api;
}

async function openRideHelp(changes, state) {
  const api = await openHelp({ rides: [aFinishedRide(changes)], ...state });
  await tap(/^To JFK Airport/);
  return api;
}

beforeEach(() => void (Linking.openURL = jest.fn(async () => {})));

test('signed out and offline, the operator can still be reached', async () => {
  const api = startFakeApi({ routes });
  await launch();
  api.reachable = false;
  await restart();
  await tap('Help');
  for (const name of [/^Call us/, /^Email us/, 'Terms of service', 'Privacy policy']) await tap(name);
  expect(opened()).toEqual([
    `tel:${NEW_YORK.phone}`,
    `mailto:${NEW_YORK.email}`,
    NEW_YORK.termsUrl,
    NEW_YORK.privacyUrl,
  ]);

  Linking.openURL.mockRejectedValue(new Error('No app'));
  await tap(/^Email us/);
  expectText('This device could not open help@hudson.example');
});

test("the operator is the one where the rider is, and on a ride that ride's", async () => {
  mockPhone.position = fixAt(LONDON);
  await openHelp({ rides: [aFinishedRide({ reference: 'K7QM-2XRD' })] });
  expectText('Thames Cars');
  expectNoText('Terms of service');

  await tap(/^To JFK Airport/);
  expectText('Hudson Cars');
  expectText(/K7QM-2XRD/);
  await tap(/^Email us/);
  expect(opened()).toEqual([`mailto:${NEW_YORK.email}?subject=Booking%20K7QM-2XRD`]);
});

test('a question needs words, outlasts its dialog and a refusal, and is then listed', async () => {
  const api = await openRideHelp();
  await tap('Question this charge');
  await tap('Send to our team');
  expectText('Tell us what happened');
  await type('What looks wrong?', 'We took no toll road');
  await tap('Close');
  await tap('Back');
  await tap('Keep editing');
  await tap('Question this charge');

  api.routes['POST /reservations/:id/questions'] = () => refusal(429, 'RATE_LIMITED', { retryAfter: 600 });
  await tap('Send to our team');
  expectText(/Try again in 10 minutes/);
  api.routes = api.usual;
  await tap('Send to our team');
  expect(api.questions).toMatchObject([{ kind: 'CHARGE', text: 'We took no toll road' }]);
  expectText('Waiting for an answer');
  await tap('Back');
  expectText('About a recent ride');
});

test('a question that was given up on and sent again is one question', async () => {
  const api = await openRideHelp();
  api.routes['POST /reservations/:id/questions'] = (call) => {
    api.usual['POST /reservations/:id/questions'](call);
    return noReply();
  };
  await tap('I left something');
  await type('What did you leave?', 'A blue scarf');
  await tap('Send to our team');
  await wait(16_000);
  await tap('Close');
  api.routes = api.usual;
  await wait(4000);
  await tap('I left something');
  await tap('Send to our team');
  expect(api.questions).toHaveLength(1);
  expect(screen.getAllByText('A blue scarf')).toHaveLength(1);
});

test('an answer shows under its question', async () => {
  const question = { id: 'question', kind: 'LOST_ITEM', text: 'A scarf', at: NOW, answeredAt: NOW };
  await openRideHelp({}, { questions: [{ ...question, answer: 'It is at our office' }] });
  expectText('It is at our office');
  expectNoText('Waiting for an answer');
});

test('a lost item leads to the chauffeur only while the thread is open', async () => {
  await openRideHelp({ relay: { ...RELAY, until: minutesFromNow(5) } });
  await tap('I left something');
  await tap('Message your chauffeur');
  expect(button('Send')).toBeOnTheScreen();
  await tap('Back');
  await wait(7 * 60_000);
  await tap('I left something');
  expectNoText('Message your chauffeur');
});
