import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  reachConfirm,
  tap,
  type,
  wait,
} from './support/app.js';
import { aLaterRide, AMEX, FARE, LONDON, VISA } from './support/examples.js';
import { noReply, refusal } from './support/replies.js';

const BOOK = 'POST /reservations';
const EDIT = 'PATCH /reservations/:id';
const ADD = 'POST /me/payment-methods';
const REMOVE = 'DELETE /me/payment-methods/:id';

const VERIFICATION = {
  clientToken: 'token',
  nonce: 'of-the-card',
  bin: '411111',
  amount: '120.00',
  challenge: 'none',
  reservationId: null,
};
const VERIFIED = { type: 'verified', nonce: 'verified', deviceData: 'device' };

const bankAsks = (verification, details) =>
  refusal(402, 'AUTHENTICATION_REQUIRED', { verification: { ...VERIFICATION, ...verification }, ...details });

function demandProof(api, route) {
  api.routes[route] = (call) => (call.body.verifiedNonce ? api.usual[route](call) : bankAsks());
}

const sheet = () => screen.getByLabelText('Bank check');
const askedOfBank = () => JSON.parse(decodeURIComponent(sheet().props.source.uri.split('#')[1]));

async function post(page, message, url = 'http://localhost:3000/card-form') {
  fireEvent(page, 'message', { nativeEvent: { url, data: JSON.stringify(message) } });
  await wait();
}

async function confirmUntilAsked() {
  const api = await reachConfirm();
  demandProof(api, BOOK);
  await type('Note to the chauffeur', 'Side door');
  await tap('Confirm');
  return api;
}

describe('on Confirm', () => {
  test("the bank's answer books the ride with no further tap, but only from the API's own page", async () => {
    const api = await confirmUntilAsked();
    expect(sheet().props.source.uri).toMatch('http://localhost:3000/card-form/verify?language=en#');
    expect(askedOfBank()).toEqual(VERIFICATION);
    await post(sheet(), { ...VERIFIED, nonce: 'forged' }, 'https://bank.example.com');
    await post(sheet(), VERIFIED);
    expect(api.callsTo(BOOK).map(({ body }) => [body.verifiedNonce, body.deviceData])).toEqual([
      [undefined, undefined],
      ['verified', 'device'],
    ]);
    expect(button('Requested', 'heading')).toBeOnTheScreen();
  });

  test.each([
    ['fails', () => post(sheet(), { type: 'failed' }), /^Your bank did not confirm this/],
    [
      'is cancelled at the bank',
      () => post(sheet(), { type: 'cancelled' }),
      /^The check with your bank was cancelled/,
    ],
    ['is closed', () => tap('Close'), /^The check with your bank was cancelled/],
    ['does not load', () => fireEvent(sheet(), 'error'), /^We could not reach your bank/],
  ])('a check that %s keeps the draft for another try', async (_how, end, reason) => {
    const api = await confirmUntilAsked();
    await end();
    await wait();
    expectText(reason);
    expect(api.rides).toEqual([]);
    await tap('Confirm');
    await post(sheet(), VERIFIED);
    expect(api.rides).toMatchObject([{ note: 'Side door' }]);
  });

  test('a price that lapses during the challenge is renewed without another', async () => {
    const api = await confirmUntilAsked();
    await wait(11 * 60_000);
    await post(sheet(), VERIFIED);
    expect(api.rides).toHaveLength(1);
    expect(api.rides[0].quoteId).not.toBe('quote-0');
  });

  test('a bank that never stops asking is given up on after two checks', async () => {
    const api = await reachConfirm({
      routes: {
        [BOOK]: ({ body }) => bankAsks(body.verifiedNonce && { nonce: 'another', challenge: 'sale' }),
      },
    });
    await tap('Confirm');
    await post(sheet(), VERIFIED);
    expect(askedOfBank().challenge).toBe('sale');
    await post(sheet(), VERIFIED);
    expectText(/^Your bank did not confirm this/);
    expect(api.callsTo(BOOK)).toHaveLength(3);
    expect(button('Change card')).toBeEnabled();
  });

  test('a reply that is lost after the check still finds the ride', async () => {
    const api = await confirmUntilAsked();
    api.routes[BOOK] = (call) => api.usual[BOOK](call) && noReply();
    await post(sheet(), VERIFIED);
    await wait(3000);
    expect(button('Requested', 'heading')).toBeOnTheScreen();
    expect(api.rides).toHaveLength(1);
  });
});

test('a new card is checked with its spare nonce, for the place where it will be used', async () => {
  const api = await launchSignedIn({ cards: [] });
  api.routes[ADD] = (call) =>
    call.body.nonce === 'verified'
      ? api.usual[ADD](call)
      : bankAsks({ nonce: null, bin: null, challenge: 'vault' });
  await choosePlace('Pickup', 'The Savoy');
  await tap('Airport');
  await tap('Book Now');
  await post(screen.getByLabelText('Card details'), {
    type: 'nonce',
    nonce: 'first',
    spareNonce: 'spare',
    bin: '400000',
    deviceData: 'typed',
  });
  expect(askedOfBank()).toMatchObject({ nonce: 'spare', bin: '400000', challenge: 'vault' });
  await post(sheet(), { type: 'verified', nonce: 'verified' });

  const near = { lat: LONDON.lat, lng: LONDON.lng };
  expect(api.callsTo(`${ADD}/client-token`).map(({ body }) => body)).toEqual([{ near }]);
  expect(api.callsTo(ADD).at(-1).body).toEqual({ nonce: 'verified', near, deviceData: 'typed' });
  expectText('Your ride');
});

test('an edit survives a cancelled check, and a ride that moves on during the next', async () => {
  const api = await openWith(aLaterRide(600));
  demandProof(api, EDIT);
  await tap('Edit');
  await tap(/^SUV/, 'radio');
  await tap('Accept $170.00');
  await tap('Close');
  await tap('Accept $170.00');
  api.change('ride', { note: 'From the other phone' });
  await post(sheet(), VERIFIED);
  expect(api.rides).toMatchObject([{ classCode: 'SUV', note: 'From the other phone' }]);
});

test('a later hold that needs the rider is asked for on Home and on the ride', async () => {
  const charge = { paymentStatus: 'FAILED', needsAuthentication: true, due: FARE.total };
  const api = await launchSignedIn({ rides: [aLaterRide(1200, { charge })] });
  demandProof(api, EDIT);
  expectText('Your bank needs you to confirm $120.00 for a ride');
  await tap('Open ride');
  await tap('Confirm with your bank');
  await tap(/^Hold \$120\.00 on Visa/);
  await post(sheet(), VERIFIED);
  expect(api.callsTo(EDIT).at(-1).body).toMatchObject({ paymentMethodId: 'visa', verifiedNonce: 'verified' });
  expectNoText(/Your bank needs you/);
});

describe('moving rides off a card', () => {
  async function startMoving() {
    const rides = [aLaterRide(600, { id: 'first' }), aLaterRide(900, { id: 'second' })];
    const api = await launchSignedIn({ rides, cards: [VISA, AMEX] });
    api.routes[REMOVE] = ({ params }) => {
      const reservations = api.rides.filter(({ paymentMethodId }) => paymentMethodId === VISA.id);
      if (reservations.length === 0) return { paymentMethods: (api.cards = [AMEX]) };
      if (!params.replacementId) return refusal(409, 'CARD_IN_USE', { moved: 0, reservations });
      return bankAsks({ reservationId: reservations[0].id }, { moved: 0, reservations });
    };
    await tap('Profile');
    await tap('Payment methods');
    await tap(/^Remove Visa/);
    await tap('Remove');
    await tap('Move rides and remove');
    await post(sheet(), VERIFIED);
    return api;
  }

  test('asks the bank for each, and then removes it', async () => {
    const api = await startMoving();
    expect(askedOfBank().reservationId).toBe('second');
    await post(sheet(), VERIFIED);
    expect(api.rides.map(({ paymentMethodId }) => paymentMethodId)).toEqual(['amex', 'amex']);
    expectNoText(/Visa/);
  });

  test('says how far it got when the bank refuses', async () => {
    const api = await startMoving();
    await post(sheet(), { type: 'failed' });
    expectText('One ride has moved off this card so far.');
    expectText(/^Your bank did not confirm this/);
    expect(api.cards).toHaveLength(2);
  });
});
