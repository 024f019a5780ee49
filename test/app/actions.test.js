// The mechanism behind every action. e2e/actions.test.js tries each action against the real API.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import {
  button,
  enterCard,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  reachConfirm,
  restart,
  tap,
  type,
  wait,
} from './support/app.js';
import { aLaterRide, AMEX, FARE, VISA } from './support/examples.js';
import { never, noReply, refusal } from './support/replies.js';
import { pressSystemBack } from './support/phone.js';

const BOOK = 'POST /reservations';
const CANCEL = 'POST /reservations/:id/cancel';

test('no screen changes anything except through an action', () => {
  const files = readdirSync('src/screens', { recursive: true }).filter((file) => file.endsWith('.js'));
  const bypass = /Mutation\(|endpoints\.(?!(cards|savedPlaces|upcomingRides|awaitRideNews)\.)|\/http\.js/;
  expect(files.filter((file) => bypass.test(readFileSync(`src/screens/${file}`, 'utf8')))).toEqual([]);
});

describe('a button that spends money', () => {
  test('is disabled for its first half second, and two taps at once send one request', async () => {
    const api = await reachConfirm();
    expect(button('Confirm')).toBeDisabled();
    await wait(500);
    const confirm = button('Confirm');
    fireEvent.press(confirm);
    fireEvent.press(confirm);
    await wait();
    expect(api.callsTo(BOOK)).toHaveLength(1);
  });

  test('is disabled again when its price changes, or a dialog over it closes', async () => {
    const api = await reachConfirm();
    api.fare = { ...FARE, total: 13000 };
    jest.setSystemTime(Date.now() + 11 * 60_000);
    await tap('Confirm');
    expectText(/is now \$130\.00/);
    expect(button('Confirm')).toBeDisabled();

    await wait(500);
    await tap(/^Payment method/);
    await wait(500);
    await tap(/Visa/, 'radio');
    expect(button('Confirm')).toBeDisabled();
  });
});

test('while an action is sent, fields are locked and no way back works, and then a word of its refusal stays', async () => {
  let answer;
  await reachConfirm({ routes: { [BOOK]: () => new Promise((resolve) => (answer = resolve)) } });
  await tap('Confirm');
  expectText('Booking your ride…');
  for (const name of ['Back', 'More bags', /^Payment method/]) expect(button(name)).toBeDisabled();
  expect(screen.getByLabelText('Note to the chauffeur').props.readOnly).toBe(true);
  await act(async () => pressSystemBack());
  await wait(30_000);

  answer(refusal(503, 'PAYMENTS_UNAVAILABLE'));
  await wait();
  expectText(/Payments are unavailable/);
  await wait(10_000);
  await wait(5000);
  expectText('We could not finish that. You can try again now');
  expect(button('Confirm')).toBeEnabled();
});

describe('an outcome that stays unknown', () => {
  async function cancelUnanswered() {
    const api = await openWith(aLaterRide(600), { routes: { [CANCEL]: () => refusal(500, 'INTERNAL') } });
    await tap('Cancel');
    await tap('Cancel ride');
    expectText('Checking whether that went through…');
    expect(button('Close for now')).toBeDisabled();
    await wait(15_000);
    expectText(/cannot tell yet/);
    return api;
  }

  test('lets the rider leave, after which nothing more is sent', async () => {
    const api = await cancelUnanswered();
    await tap('Close for now');
    const sent = api.callsTo(CANCEL).length;
    expect(sent).toBeLessThan(10);
    await wait(60_000);
    expect(api.callsTo(CANCEL)).toHaveLength(sent);
  });

  test('is still told to a rider who stays', async () => {
    const api = await cancelUnanswered();
    api.routes = api.usual;
    await wait(4000);
    expect(button('Cancelled', 'heading')).toBeOnTheScreen();
  });

  test('of a Confirm is told on Home once the rider has left', async () => {
    const api = await reachConfirm();
    await wait(500);
    api.reachable = false;
    await tap('Confirm');
    await wait(15_000);
    await tap('Back');
    expectText(/Checking whether your last booking/);
    api.reachable = true;
    await wait(4000);
    await wait(60_000);
    expectText(/was not booked/);
    expect(button('Book Now')).toBeEnabled();
  });

  test('of a deletion is told after a restart', async () => {
    const api = await launchSignedIn({ routes: { 'POST /me/deletion': never } });
    await tap('Profile');
    await tap('Request data deletion');
    await tap('Request deletion');
    api.routes['GET /me'] = () => refusal(401, 'UNAUTHENTICATED');
    await restart();
    expectText(/^Deletion requested/);
  });

  test('is not mistaken for a refusal when a repeat is rate-limited', async () => {
    const answers = [noReply, () => refusal(429, 'RATE_LIMITED')];
    const api = await openWith(aLaterRide(600));
    api.routes[CANCEL] = (call) => (answers.shift() ?? api.usual[CANCEL])(call);
    await tap('Cancel');
    await tap('Cancel ride');
    await wait(2000);
    expect(button('Cancelled', 'heading')).toBeOnTheScreen();
  });
});

test('a slow list that set out before a change does not undo it', async () => {
  const api = await launchSignedIn();
  const before = api.places;
  let deliver;
  api.routes['GET /me/places'] = () => new Promise((resolve) => (deliver = resolve));
  await tap('Profile');
  await tap('Saved places');
  api.routes = api.usual;
  await tap('Rename Airport');
  await type('Name', 'Kennedy');
  await tap('Save');
  deliver({ places: before });
  await wait();
  expectText('Kennedy');
  expectNoText('Airport');
});

describe('choices on Confirm', () => {
  test('are kept through a change of class, and checked against it', async () => {
    const api = await launchSignedIn({ cards: [VISA, AMEX] });
    await tap('Airport');
    await tap(/^SUV/, 'radio');
    await tap('Book Now');
    await tap(/^Payment method/);
    await tap(/Amex/, 'radio');
    for (let bags = 0; bags < 4; bags++) await tap('More bags');
    for (const [name, fits] of [
      [/^Sedan/, false],
      [/^Van/, true],
    ]) {
      await tap('Back');
      await tap(name, 'radio');
      await tap('Book Now');
      expect(screen.queryByText('Too many bags for this class') === null).toBe(fits);
    }
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ classCode: 'VAN', paymentMethodId: 'amex', bags: 4 }]);

    await tap('Back');
    await tap('Airport');
    await tap('Book Now');
    await tap('Confirm');
    expect(api.rides[1]).toMatchObject({ classCode: 'SEDAN', paymentMethodId: 'visa', bags: 0 });
  });

  test.each([
    ['there', ['Change card', 'Add card'], []],
    ['under Profile', ['Back', 'Profile', 'Payment methods', 'Add card'], ['Back', 'Back', 'Book Now']],
  ])('take a card that is added %s after a decline', async (_where, wayThere, wayBack) => {
    const api = await reachConfirm({ routes: { [BOOK]: () => refusal(402, 'CARD_NOT_SUPPORTED') } });
    await tap('Confirm');
    api.routes = api.usual;
    for (const name of wayThere) await tap(name);
    await enterCard();
    for (const name of wayBack) await tap(name);
    expectNoText(/not taken for this ride/);
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ paymentMethodId: 'amex' }]);
  });
});

test('a place that another device removed leaves Home when it is used, with a word of why', async () => {
  const api = await launchSignedIn();
  api.places = [];
  await tap('Airport');
  expectText('“Airport” is no longer a saved place. Choose another');
  expectNoText('Airport');
  expect(button('Book Now')).toBeDisabled();
});
