import { screen } from '@testing-library/react-native';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  reachConfirm,
  tap,
} from './support/app.js';
import { aFinishedRide, aLaterRide, AMEX, anUnpaidRide, VISA } from './support/examples.js';
import { hasExpired } from '../../src/shared/rules/cards.js';
import { refusal } from './support/replies.js';

const EXPIRED = { ...VISA, expMonth: 11, expYear: 2026 };
const REISSUED = { ...VISA, id: 'reissued', expMonth: 11, expYear: 2031, isDefault: false };

test('a card lasts until its month has ended in every time zone', () => {
  expect(hasExpired(EXPIRED, Date.parse('2026-11-30T23:59:59-10:00'))).toBe(false);
  expect(hasExpired(EXPIRED, Date.parse('2026-12-01T00:00:00-12:00'))).toBe(true);
});

describe('an expired card', () => {
  test('is not preselected on Confirm, which asks for another', async () => {
    const api = await reachConfirm({ cards: [EXPIRED, AMEX] });
    expect(button('Payment method: Choose a card')).toBeOnTheScreen();
    await tap('Confirm');
    expect(api.rides).toEqual([]);
    expect(button(/Expired 11\/2026/, 'radio')).toBeDisabled();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    await tap(/Amex/, 'radio');
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ paymentMethodId: 'amex' }]);
  });

  test('gives way to its own reissue, so three taps still book', async () => {
    const api = await reachConfirm({ cards: [EXPIRED, AMEX, REISSUED] });
    expect(button(/^Payment method: Visa .*1111 \(11\/2031\)$/)).toBeOnTheScreen();
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ paymentMethodId: 'reissued' }]);
  });

  test('is not carried over by Book again', async () => {
    await openWith(aFinishedRide(), { cards: [EXPIRED, AMEX] });
    await tap('Book again');
    await tap(/ 20,/);
    await tap('Continue');
    expect(button('Payment method: Choose a card')).toBeOnTheScreen();
  });

  test('is not offered to pay what is due', async () => {
    await openWith(anUnpaidRide(), { cards: [EXPIRED, AMEX] });
    await tap('Pay $120.00');
    expect(button('Choose a card')).toBeDisabled();
  });

  test('is marked on its ride, and an edit leaves it there', async () => {
    await openWith(aLaterRide(600), { cards: [EXPIRED, REISSUED] });
    expectText('Expired 11/2026');
    await tap('Edit');
    expectText('Expired 11/2026');
    expect(button('Save')).toBeDisabled();
  });

  test('is marked in the list, and neither becomes the default nor takes rides', async () => {
    const inUse = () => refusal(409, 'CARD_IN_USE', { reservations: [aLaterRide(600)] });
    await launchSignedIn({
      cards: [
        { ...AMEX, isDefault: true },
        { ...EXPIRED, isDefault: false },
      ],
      routes: { 'DELETE /me/payment-methods/:id': inUse },
    });
    for (const name of ['Profile', 'Payment methods']) await tap(name);
    expectText('Expired 11/2026');
    expectNoText('Make default');
    for (const name of [/^Remove Amex/, 'Remove']) await tap(name);
    expectText(/Add another card for them first/);
    expectNoText(/becomes your default/);
  });
});

test('a card and its reissue are told apart wherever one is named', async () => {
  await openWith(aLaterRide(30), { cards: [VISA, REISSUED] });
  await tap('Cancel');
  expectText(/charged to Visa .*1111 \(12\/2030\)/);
  await tap('Keep ride');
  await tap(/^Payment method: Visa .*1111 \(12\/2030\)$/);
  await tap(/11\/2031/, 'radio');
  await tap(/^Use Visa .*1111 \(11\/2031\)$/);
  expectText(/now uses Visa .*1111 \(11\/2031\)/);

  for (const name of ['Back', 'Back', 'Profile', 'Payment methods']) await tap(name);
  await tap(/^Remove Visa .*1111 \(12\/2030\)$/);
  expectText(/^Remove Visa .*1111 \(12\/2030\)\?$/);
  expectText(/\(11\/2031\) becomes your default/);
});
