import { act, screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { chargeLine } from '../../src/shared/rules/lines.js';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  reachConfirm,
  restart,
  storedText,
  tap,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  AMEX,
  aRide,
  cancelledFree,
  CHAUFFEUR,
  minutesFromNow,
  PLAZA,
  VISA,
} from './support/examples.js';
import { refusal } from './support/replies.js';

describe('reservations', () => {
  test('an empty list leads back to booking', async () => {
    await launchSignedIn();
    await tap(/^Reservations/);
    expectText('No rides yet');
    await tap('Book');
    expectText('Where to?');
  });

  test('a ride that ended while the app was closed moves to Past', async () => {
    const api = await launchSignedIn({ rides: [aRide()] });
    api.change('ride', cancelledFree('NOT_ACCEPTED'));
    api.routes['GET /reservations'] = () => ({ reservations: [], nextCursor: null });
    await restart();
    expectText('No upcoming rides');
    await openRide('Past');
    expectText(/could not confirm this ride in time/);
  });

  test('Past loads a page at a time and draws only what is in view', async () => {
    const rides = Array.from({ length: 100 }, (_, index) =>
      aFinishedRide({ id: `ride-${index}`, pickupAt: minutesFromNow(-60 * index) }),
    );
    const api = await launchSignedIn({ rides });
    await tap(/^Reservations/);
    await tap('Past', 'tab');
    const cursors = () => api.callsTo('GET /reservations').flatMap(({ params }) => params.cursor ?? []);
    expect(cursors()).toEqual([]);
    expect(screen.getAllByText('Completed').length).toBeLessThan(20);

    const [list] = screen.UNSAFE_root.findAll(({ props }) => props.onEndReached && props.data);
    await act(async () => list.props.onEndReached());
    await wait();
    expect(cursors()).toEqual(['30']);
  });
});

describe('a receipt', () => {
  const address = '東京駅 برج خليفة <b>&';
  const ride = aFinishedRide({ pickup: { ...PLAZA, address } });
  ride.charge = { ...ride.charge, lines: [...ride.charge.lines, chargeLine('TOLL', 1125)], total: 13125 };

  test('stays whole without its card, keeps addresses literal, and is shared as a PDF', async () => {
    await launchSignedIn({ rides: [ride], cards: [] });
    await openRide('Past');
    const facts = [
      'Base fare',
      'Tolls',
      '$11.25',
      '$131.25',
      'Visa ••••\u00a01111',
      'Tuesday, January 5, 2027 at 10:40 AM',
    ];
    for (const text of [...facts, address]) expectText(text);

    await tap('Share PDF');
    const { html } = generatePDF.mock.lastCall[0];
    for (const text of [...facts, 'R-1001', 'Example Cars', 'New York time']) expect(html).toContain(text);
    expect(html).toContain('<bdi>東京駅 برج خليفة &#60;b&#62;&#38;</bdi>');
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/Receipt-R-1001.pdf', type: 'application/pdf' }),
    );
  });

  test('says when the PDF could not be made', async () => {
    generatePDF.mockRejectedValueOnce(new Error('No space left'));
    await launchSignedIn({ rides: [ride] });
    await openRide('Past');
    await tap('Share PDF');
    expectText(/could not be shared/);
  });

  test('exists for a no-show, and asks for another card when its charge failed', async () => {
    const charge = {
      lines: [chargeLine('NO_SHOW_FEE', 3500)],
      total: 3500,
      paymentStatus: 'FAILED',
      due: 3500,
    };
    await launchSignedIn({ rides: [aRide({ status: 'NO_SHOW', cancelFee: 3500, charge })] });
    await openRide('Past');
    expectText('No-show fee');
    expect(button('Pay $35.00')).toBeEnabled();
  });
});

test('removing a card in use names its rides and moves them to a replacement', async () => {
  const route = 'DELETE /me/payment-methods/:id';
  const rides = [aLaterRide(600)];
  const remove = ({ params }) =>
    params.replacementId
      ? { paymentMethods: [{ ...AMEX, isDefault: true }] }
      : refusal(409, 'CARD_IN_USE', { reservations: rides });
  const api = await launchSignedIn({ rides, cards: [VISA, AMEX], routes: { [route]: remove } });
  await tap('Profile');
  await tap('Payment methods');
  await tap('Remove Visa •••• 1111');
  await tap('Remove');
  expectText('Tuesday, January 5 at 8:00 PM, New York time');
  await tap('Move rides and remove');
  expect(api.callsTo(route).at(-1)).toMatchObject({ id: 'visa', params: { replacementId: 'amex' } });
  expectNoText(/Visa/);
});

test('removing a card preselects the default for its rides, and the default names its successor', async () => {
  const cards = [{ ...AMEX, id: 'oldest', last4: '0001' }, VISA, AMEX];
  const inUse = () => refusal(409, 'CARD_IN_USE', { reservations: [aLaterRide(600)] });
  await launchSignedIn({ cards, routes: { 'DELETE /me/payment-methods/:id': inUse } });
  await tap('Profile');
  await tap('Payment methods');
  await tap('Remove Amex •••• 0005');
  await tap('Remove');
  expect(button(/Visa/, 'radio')).toBeChecked();
  expect(button('Move rides and remove')).toBeDisabled();
  expectNoText(/becomes your default/);
  await tap('Keep');

  await tap('Remove Visa •••• 1111');
  expectText(/^Amex.*0005 becomes your default card/);
});

test('a removal that stops early says how many rides have moved', async () => {
  const reservations = [aLaterRide(600)];
  const remove = ({ params }) =>
    params.replacementId
      ? refusal(402, 'CARD_DECLINED', { reservations, moved: 2 })
      : refusal(409, 'CARD_IN_USE', { reservations });
  await launchSignedIn({ cards: [VISA, AMEX], routes: { 'DELETE /me/payment-methods/:id': remove } });
  for (const name of [
    'Profile',
    'Payment methods',
    'Remove Visa •••• 1111',
    'Remove',
    'Move rides and remove',
  ])
    await tap(name);
  expectText('2 rides have moved off this card so far.');
  expectText('Card declined, choose another method');
});

test('the card limit is told before the form', async () => {
  const cards = Array.from({ length: 10 }, (_, index) => ({
    ...VISA,
    id: `card-${index}`,
    isDefault: index === 0,
  }));
  const api = await reachConfirm({ cards });
  await tap(/^Payment method/);
  await tap('Add card');
  expectText('You can keep up to 10 cards. Remove one first');
  expect(screen.queryByLabelText('Card details')).toBeNull();
  expect(api.callsTo('POST /me/payment-methods/client-token')).toEqual([]);
});

test('a screen that cannot be drawn gives way to one that leads back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ride = aFinishedRide();
  const api = await launchSignedIn({ rides: [ride] });
  await openRide('Past');
  api.change('ride', { pickupTimezone: 'Mars/Olympus' });
  await wait();
  expectText('Something went wrong');
  await tap('Start again');
  expectText('Where to?');
  console.error.mockRestore();
});

test('a removed place leaves the list', async () => {
  await launchSignedIn();
  await tap('Profile');
  await tap('Saved places');
  await tap('Remove Airport');
  await tap('Remove');
  expectText('No saved places');
});

test('deletion shows each fee, asks again when one rises, and then signs out', async () => {
  const route = 'POST /me/deletion';
  const api = await launchSignedIn({ rides: [aRide(), aLaterRide(600, { id: 'later' })] });
  await tap('Profile');
  await tap('Request data deletion');
  expect(screen.getAllByText('Will be cancelled free')).toHaveLength(2);

  api.routes[route] = () =>
    refusal(409, 'FEE_CHANGED', {
      reservations: [api.change('ride', { status: 'ASSIGNED', assignment: CHAUFFEUR })],
    });
  await tap('Request deletion');
  expectText('Will be cancelled for a fee of $35.00');
  expect(button('Request deletion')).toBeDisabled();

  api.routes = api.usual;
  await tap('Request deletion');
  expect(api.callsTo(route).at(-1).body).toEqual({ expectedFees: { ride: 3500, later: 0 } });
  expectText('Send code');
  expect(await storedText()).not.toMatch(/JFK Airport|Eleanor/);
});
