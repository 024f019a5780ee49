import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  reachConfirm,
  restart,
  search,
  storedText,
  tap,
  type,
  wait,
} from './support/app.js';
import { AIRPORT, AMEX, FARE, VISA } from './support/examples.js';
import { never, noReply, refusal } from './support/replies.js';
import { mockPhone } from './support/phone.js';

const BOOK = 'POST /reservations';

describe('a returning rider', () => {
  test('books in three taps with only prices and the booking to wait for, and the next ride gets a fresh quote', async () => {
    const api = await launchSignedIn();
    api.routes = { ...api.routes, 'GET /me/places': never, 'GET /me/payment-methods': never };
    await tap('Airport');
    for (const price of ['$120.00', '$170.00', '$220.00', '$270.00']) expectText(price);
    await tap('Book Now');
    expectText(/until a chauffeur is assigned.*no-show, the fee is \$35\.00/);
    await tap('Confirm');
    expect(button('Requested', 'heading')).toBeOnTheScreen();
    expect(api.callsTo('POST /quotes')).toHaveLength(1);
    expect(api.callsTo(BOOK)[0].body).toEqual({
      quoteId: 'quote-0',
      paymentMethodId: 'visa',
      passengers: 1,
      bags: 0,
      note: '',
      passengerName: null,
      passengerPhone: null,
      flightNumber: null,
    });

    await tap('Back');
    await tap('Airport');
    await tap('Book Now');
    await tap('Confirm');
    expect(api.callsTo(BOOK)[1].body.quoteId).toBe('quote-4');
  });

  test('starts from the last pickup when location is denied', async () => {
    await reachConfirm();
    await tap('Confirm');
    mockPhone.permission = null;
    await restart();
    expect(button('Pickup: The Plaza, Last pickup, 768 5th Avenue, New York')).toBeOnTheScreen();
    expectText('Last pickup');
  });

  test('sees yen without decimals', async () => {
    await reachConfirm({ fare: { ...FARE, total: 18500, currency: 'JPY' } });
    expectText('¥18,500');
  });
});

test("a rider with no card adds one on the API's own page and goes on to Confirm", async () => {
  const api = await reachConfirm({ cards: [] });
  const form = screen.getByLabelText('Card details');
  expect(form.props.source.uri).toBe('http://localhost:3000/card-form?language=en#a%2Bb%2Fc%3D');
  const post = (url, data) => fireEvent(form, 'message', { nativeEvent: { url, data } });
  post('http://localhost:3000.example.com/card-form', '{"type":"nonce","nonce":"foreign"}');
  post('http://localhost:3000', 'not JSON');
  post('http://localhost:3000', '{"type":"nonce","nonce":"good"}');
  await wait();
  expect(api.callsTo('POST /me/payment-methods').map(({ body }) => body.nonce)).toEqual(['good']);
  await tap('Confirm');
  expect(api.rides).toMatchObject([{ paymentMethodId: 'visa' }]);
});

describe('a trip that breaks a rule', () => {
  test('is refused by name without asking the API', async () => {
    const api = await launchSignedIn();
    await choosePlace('Drop-off', 'The Plaza');
    expectText(/at least 0\.2 mi apart/);
    await choosePlace('Pickup', 'برج خليفة');
    expectText('Service not available at this pickup');
    expect(button('Book Now')).toBeDisabled();
    expect(api.callsTo('POST /quotes')).toEqual([]);
  });

  test('is refused when the API finds no route', async () => {
    await launchSignedIn({ routes: { 'POST /quotes': () => refusal(422, 'NO_ROUTE') } });
    await tap('Airport');
    expectText(/no driving route/);
    expect(button('Book Now')).toBeDisabled();
  });

  test('cannot carry too many people or too long a note, and the note is not lost by going back', async () => {
    const api = await reachConfirm();
    await tap('More passengers');
    await tap('More passengers');
    expect(button('More passengers')).toBeDisabled();
    await type('Note to the chauffeur', 'x'.repeat(251));
    await tap('Confirm');
    expectText(/up to 250 characters/);
    expect(api.callsTo(BOOK)).toEqual([]);

    await tap('Back');
    await tap('Book Now');
    expect(screen.getByDisplayValue('x'.repeat(251))).toBeOnTheScreen();
  });
});

describe('address search', () => {
  test('filters saved places as the rider types, searches only on submit, and saves a result', async () => {
    const api = await launchSignedIn();
    await tap(/^Drop-off:/);
    await type('Address or place', 'queens');
    expectText(AIRPORT.address);
    await type('Address or place', 'Savoy');
    expectNoText(AIRPORT.address);
    expect(api.callsTo('GET /places/search')).toEqual([]);

    await tap('Search');
    await tap('Save as place');
    await type('Name', '<b>& $t(app.name)');
    await tap('Save');
    await tap('Back');
    expect(button('<b>& $t(app.name)')).toBeOnTheScreen();
  });

  test('says when it is unavailable, keeps the text and stays signed in', async () => {
    await launchSignedIn({ routes: { 'GET /places/search': () => refusal(503, 'SEARCH_UNAVAILABLE') } });
    await search('Drop-off', 'Savoy');
    expectText('Search unavailable');
    expect(screen.getByDisplayValue('Savoy')).toBeOnTheScreen();
    expect(mockPhone.keychain.size).toBe(1);
  });
});

describe('payment at Confirm', () => {
  test('a declined card books nothing, and another card can be chosen', async () => {
    const api = await reachConfirm({
      cards: [VISA, AMEX],
      routes: { [BOOK]: () => refusal(402, 'CARD_DECLINED') },
    });
    await tap('Confirm');
    expectText('Card declined, choose another method');
    api.routes = api.usual;
    await tap('Change card');
    await tap(/Amex/, 'radio');
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ paymentMethodId: 'amex' }]);
  });

  test('a gateway that is down keeps Book disabled until the app finds it back', async () => {
    const down = () => refusal(503, 'PAYMENTS_UNAVAILABLE');
    const api = await reachConfirm({ routes: { [BOOK]: down, 'GET /payments/status': down } });
    await tap('Confirm');
    await tap('Back');
    await wait(7000);
    expectText(/Payments are unavailable/);
    expect(button('Book Now')).toBeDisabled();
    api.routes = api.usual;
    await wait(3000);
    expect(button('Book Now')).toBeEnabled();
  });
});

describe('a quote that expires on Confirm', () => {
  test('is renewed unnoticed when the total is the same', async () => {
    const api = await reachConfirm();
    api.routes[BOOK] = (call) =>
      call.body.quoteId === 'quote-0' ? refusal(409, 'QUOTE_EXPIRED') : api.usual[BOOK](call);
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ quoteId: 'quote-4' }]);
  });

  test('needs another tap when the total has changed, and keeps the note', async () => {
    const api = await reachConfirm();
    await type('Note to the chauffeur', 'Side door');
    api.fare = { ...FARE, total: 13000 };
    jest.setSystemTime(Date.now() + 11 * 60_000);
    await tap('Confirm');
    expectText(/is now \$130\.00/);
    expect(api.callsTo(BOOK)).toEqual([]);
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ note: 'Side door', fare: { total: 13000 } }]);
  });
});

describe('a Confirm whose outcome is unknown', () => {
  test('is on disk before it is sent, and its ride is found after a restart', async () => {
    const api = await reachConfirm();
    let storedWhenSent;
    api.routes[BOOK] = async (call) => {
      storedWhenSent = await storedText();
      api.usual[BOOK](call);
      return never();
    };
    api.routes['POST /quotes/:id/withdraw'] = () => refusal(500, 'INTERNAL');
    await tap('Confirm');
    expect(storedWhenSent).toContain('quote-0');
    await wait(61_000);
    expect(api.callsTo('POST /quotes/:id/withdraw')).toEqual([]);

    await restart();
    await tap('Airport');
    expectText(/Checking whether/);
    expect(button('Book Now')).toBeDisabled();
    api.routes = api.usual;
    await wait(4000);
    expect(button('Requested', 'heading')).toBeOnTheScreen();
    expect(api.callsTo(BOOK)).toHaveLength(1);
  });

  test.each([
    ['no reply', noReply],
    ['a 500', () => refusal(500, 'INTERNAL')],
    ['a 503 from the database', () => refusal(503, 'UNAVAILABLE')],
  ])('after %s is withdrawn before another is offered', async (_name, fail) => {
    const api = await reachConfirm({ routes: { [BOOK]: fail } });
    await tap('Confirm');
    await wait(2000);
    expect(api.callsTo('POST /quotes/:id/withdraw')).toMatchObject([{ id: 'quote-0' }]);
    expectText(/was not booked/);
    await wait(60_000);
    expectText(/was not booked/);
    expect(button('Confirm')).toBeEnabled();
  });
});
