import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openRide,
  openWith,
  tap,
  type,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  AMEX,
  aRide,
  cancelledFree,
  CHAUFFEUR,
  NOW,
  VISA,
} from './support/examples.js';
import { never, refusal } from './support/replies.js';
import { setAppState } from './support/phone.js';

const LIVE = 'GET /reservations/:id/live';
const CANCEL = 'POST /reservations/:id/cancel';
const EDIT = 'PATCH /reservations/:id';
const ASSIGNED = { status: 'ASSIGNED', assignment: CHAUFFEUR };
const POSITION = {
  reservationId: 'ride',
  lat: 40.75,
  lng: -73.98,
  heading: 30,
  etaMinutes: 6.433333333333334,
  etaTo: 'PICKUP',
  at: NOW,
  sequence: 1,
};

async function dispatch(api, changes, position) {
  api.change('ride', changes, position);
  await wait();
}

describe('tracking', () => {
  test('shows the chauffeur, the car and its ETA, marks an old position, and ends in the receipt', async () => {
    const api = await openWith(aRide());
    await dispatch(api, ASSIGNED, POSITION);
    for (const text of ['Rafael', 'Black Mercedes-Benz S 580', 'T167994C', '6 min']) expectText(text);
    expect(screen.getByLabelText('Your car')).toBeOnTheScreen();
    if (Platform.OS === 'ios')
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/^Assigned\./),
      );

    await dispatch(api, { status: 'EN_ROUTE' }, { ...POSITION, etaMinutes: 4, sequence: 2 });
    expectText('4 min');
    expect(button('Edit')).toBeDisabled();
    expectText(/edited only until a chauffeur is assigned/);
    expectNoText(/Last updated/);
    await wait(30_000);
    expectText('Last updated 10:00 AM');

    await dispatch(api, aFinishedRide());
    expect(button('Share PDF')).toBeOnTheScreen();
  });

  test("an ETA to the pickup is never shown as the drop-off's", async () => {
    const api = await openWith(aRide(ASSIGNED), { position: POSITION });
    await dispatch(api, { status: 'ON_BOARD' }, POSITION);
    expectNoText(/ min$|To drop-off/);
    await dispatch(api, {}, { ...POSITION, etaTo: 'DROPOFF', etaMinutes: 0.2, sequence: 2 });
    expectText('1 min');
    expectText('To drop-off');
  });

  test('steps still to come take one line', async () => {
    await openWith(aLaterRide(600));
    expectText('Next: Assigned, En route, Arrived, On board, Completed');
    expectNoText('En route');
  });

  test('an unverified replacement hides the chauffeur and the marker, and cancelling is free', async () => {
    const api = await openWith(aRide(ASSIGNED), { position: POSITION });
    await dispatch(api, { assignment: null }, null);
    expectText('Assignment pending');
    expectNoText('Rafael');
    expect(screen.queryByLabelText('Your car')).toBeNull();
    await tap('Cancel');
    expectText('Cancelling now is free.');
  });

  test('the long poll stops in the background and off the screen, and resumes on return', async () => {
    const api = await openWith(aRide());
    const openPolls = () => api.callsTo(LIVE).filter(({ signal }) => !signal.aborted);
    act(() => setAppState('background'));
    await wait(40_000);
    expect(openPolls()).toEqual([]);

    api.change('ride', ASSIGNED);
    act(() => setAppState('active'));
    await wait();
    expectText('Rafael');
    await tap('Back');
    expect(api.callsTo(LIVE).at(-1).signal.aborted).toBe(true);
  });

  test('a failed hold is flagged on Home and asks for another card', async () => {
    const api = await launchSignedIn({
      rides: [aLaterRide(600, { charge: { paymentStatus: 'FAILED', due: 12000 } })],
      cards: [VISA, AMEX],
    });
    await tap('Open ride');
    await tap('Hold $120.00');
    await tap(/Amex/, 'radio');
    await tap(/^Hold \$120\.00 on Amex/);
    expect(api.callsTo(EDIT)[0].body).toEqual({ version: 1, paymentMethodId: 'amex' });
  });
});

describe('cancelling', () => {
  test.each([
    ['two hours ahead', aLaterRide(120), 0],
    ['a ride still only requested', aLaterRide(30, { status: 'REQUESTED' }), 0],
    ['a car 15 minutes late', aLaterRide(-15, ASSIGNED), 0],
    ['under an hour ahead', aLaterRide(59), 3500],
    ['an assigned on-demand ride', aRide(ASSIGNED), 3500],
  ])('%s shows its fee first and sends that fee', async (_name, ride, fee) => {
    const api = await openWith(ride);
    await tap('Cancel');
    await tap(fee ? 'Cancel and pay $35.00' : 'Cancel ride');
    expect(api.callsTo(CANCEL)[0].body).toEqual({ expectedFee: fee });
    expectText(`You cancelled this ride. ${fee ? 'The fee is $35.00.' : 'No fee was charged.'}`);
  });

  test('a fee that appears under the finger cannot be agreed to at once', async () => {
    const api = await openWith(aRide());
    await tap('Cancel');
    await dispatch(api, ASSIGNED);
    expectText(/fee has changed/);
    expect(button('Cancel and pay $35.00')).toBeDisabled();
    await wait(500);
    expect(button('Cancel and pay $35.00')).toBeEnabled();
  });

  test('a higher fee from the API is asked about again', async () => {
    const api = await openWith(aRide(), { routes: { [LIVE]: never } });
    api.routes[CANCEL] = (call) =>
      call.body.expectedFee < 3500
        ? refusal(409, 'FEE_CHANGED', { fee: 3500, reservation: api.change('ride', ASSIGNED) })
        : api.usual[CANCEL](call);
    await tap('Cancel');
    await tap('Cancel ride');
    expectText(/fee has changed/);
    await tap('Cancel and pay $35.00');
    expect(api.callsTo(CANCEL).map(({ body }) => body.expectedFee)).toEqual([0, 3500]);
  });

  test('the dialog closes when dispatch cancels first, and the reason is given', async () => {
    const api = await openWith(aRide(ASSIGNED));
    await tap('Cancel');
    await dispatch(api, cancelledFree('DISPATCH'));
    expectNoText('Cancel this ride?');
    expectText(/could not provide this ride\. No fee was charged/);
  });

  test('a slow list reply does not revive the ride', async () => {
    const ride = aRide();
    const api = await launchSignedIn({ rides: [ride] });
    let deliver;
    api.routes['GET /reservations'] = () => new Promise((resolve) => (deliver = resolve));
    await openRide();
    await tap('Cancel');
    await tap('Cancel ride');
    deliver({ reservations: [ride], nextCursor: null });
    await wait();
    expect(button('Cancelled', 'heading')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a note keeps the price', async () => {
    const api = await openWith(aLaterRide(600));
    await tap('Edit');
    expect(button('Save')).toBeDisabled();
    await type('Note to the chauffeur', 'Side door');
    expectText('The price stays $120.00');
    await tap('Save');
    expect(api.callsTo(EDIT)[0].body).toEqual({ version: 1, note: 'Side door' });
    expect(button('Confirmed', 'heading')).toBeOnTheScreen();
    expectText('Side door');
  });

  test('a new class shows its price first, and a decline keeps both the ride and the edit', async () => {
    const api = await openWith(aLaterRide(600), { routes: { [EDIT]: () => refusal(402, 'CARD_DECLINED') } });
    await tap('Edit');
    await tap(/^SUV/, 'radio');
    expectText('New price $170.00, in place of $120.00');
    await tap('Accept $170.00');
    expectText('Card declined, choose another method');
    api.routes = api.usual;
    await tap('Accept $170.00');
    expect(api.rides[0]).toMatchObject({ classCode: 'SUV', fare: { total: 17000 } });
  });

  test.each([
    [{ passengers: 5 }, 'Too many passengers for this class'],
    [{ bags: 5 }, 'Too many bags for this class'],
  ])('a class too small for %j is refused by name', async (party, message) => {
    await openWith(aLaterRide(600, { classCode: 'SUV', ...party }));
    await tap('Edit');
    await tap(/^Sedan/, 'radio');
    expectText(message);
    expect(button('Save')).toBeDisabled();
  });

  test('switching to Now shows the terms of a ride now', async () => {
    await openWith(aLaterRide(600));
    await tap('Edit');
    expectText(/^Cancel free until 60 minutes before pickup/);
    await tap('Now', 'radio');
    expectText(/^Cancel free until a chauffeur is assigned/);
  });

  test('says when the ride has been cancelled meanwhile', async () => {
    const api = await openWith(aLaterRide(600));
    await tap('Edit');
    await type('Note to the chauffeur', 'Side door');
    await dispatch(api, cancelledFree('DISPATCH'));
    expectText(/^This ride has been cancelled.*could not provide this ride/);
    expect(button('Save')).toBeDisabled();
  });

  test("another device's class and note show, and are not sent back", async () => {
    const api = await openWith(aLaterRide(600));
    await tap('Edit');
    await tap('More bags');
    await dispatch(api, { classCode: 'SUV', quoteId: 'theirs', note: 'From B' });
    expect(screen.getByDisplayValue('From B')).toBeOnTheScreen();
    await tap('Save');
    expect(api.callsTo(EDIT).map(({ body }) => body)).toEqual([
      { version: 1, bags: 1 },
      { version: 2, bags: 1 },
    ]);
    expect(api.rides[0]).toMatchObject({ classCode: 'SUV', note: 'From B', bags: 1 });
  });

  test('a field that both devices changed is shown as a conflict, and replaced only on a second tap', async () => {
    const api = await openWith(aLaterRide(600));
    await tap('Edit');
    await type('Note to the chauffeur', 'From A');
    await dispatch(api, { note: 'From B' });
    await tap('Save');
    expectText(/changed elsewhere, to “From B”/);
    expect(screen.getByDisplayValue('From A')).toBeOnTheScreen();
    expect(api.rides[0].note).toBe('From B');
    await tap('Save');
    expect(api.rides[0].note).toBe('From A');
  });

  test('asks before going back loses a change, which the next edit then lacks', async () => {
    await openWith(aLaterRide(600));
    await tap('Edit');
    await tap(/^SUV/, 'radio');
    await tap('Back');
    await tap('Keep editing');
    expect(button('Accept $170.00')).toBeDisabled();
    await tap('Back');
    await tap('Discard');
    await tap('Edit');
    expect(button(/^Sedan/, 'radio')).toBeChecked();
  });

  test('locks once the pickup is under an hour away', async () => {
    await openWith(aLaterRide(60.25));
    expect(button('Edit')).toBeEnabled();
    await wait(16_000);
    expect(button('Edit')).toBeDisabled();
    expectText(/only until 60 minutes before pickup/);
  });
});
