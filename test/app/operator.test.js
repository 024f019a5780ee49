import { screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  button,
  choosePlace,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  search,
  tap,
  wait,
} from './support/app.js';
import {
  aFinishedRide,
  aLaterRide,
  aRide,
  cancelledFree,
  CHAUFFEUR,
  FARE,
  MARKETS,
  minutesFromNow,
} from './support/examples.js';
import { refusal } from './support/replies.js';

const SPELLED = 'Booking reference: K 7 Q M, 2 X R D';
const classesShown = () =>
  screen
    .getAllByRole('radio', { name: / seats / })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);

async function chooseTime() {
  await tap('Choose a time');
  await tap('Confirm time');
}

describe("a market's rate card", () => {
  test('leads to a time where there are no rides now, and books its first class, with its models', async () => {
    const api = await launchSignedIn();
    await choosePlace('Pickup', 'Willis Tower');
    await tap('Airport');
    expect(classesShown()).toEqual(['SUV', 'Van']);
    expectText(/must be scheduled/);
    expect(api.callsTo('POST /quotes')).toEqual([]);
    await chooseTime();
    await tap(/^Book for /);
    expectText('Escalade or similar');
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ classCode: 'SUV' }]);
    expectText('Escalade or similar');
  });

  test('never swaps a class that the rider chose', async () => {
    await launchSignedIn();
    await tap('Airport');
    await tap(/^Stretch/, 'radio');
    await choosePlace('Pickup', 'Willis Tower');
    await chooseTime();
    expectText('That class is not offered at this pickup. Choose another');
    expect(button(/^Book for /)).toBeDisabled();
    await tap(/^Van/, 'radio');
    expect(button(/^Book for /)).toBeEnabled();
  });

  test('offers the way on when the pickup is changed from Confirm', async () => {
    const api = await launchSignedIn({ guests: [{ id: 'guest', name: 'Grace', phone: '+12125550147' }] });
    await tap('Airport');
    await tap(/^Stretch/, 'radio');
    await tap('Book Now');
    await tap('Passenger: Me');
    await tap(/^Grace/, 'radio');
    await tap('Change pickup');
    await search(null, 'Willis Tower');
    await tap('Willis Tower');
    await chooseTime();
    expect(button('Confirm')).toBeDisabled();
    await tap('Change class');
    await tap(/^Van/, 'radio');
    await tap(/^Book for /);
    await tap('Confirm');
    expect(api.rides).toMatchObject([{ classCode: 'VAN', passengerName: 'Grace' }]);
  });

  test("follows the prices when the phone's copy of the market is out of date", async () => {
    const markets = [{ ...MARKETS[0], classes: [{ code: 'SEDAN', models: null }] }];
    await launchSignedIn({ routes: { 'GET /markets': () => ({ markets }) } });
    expect(classesShown()).toEqual(['Sedan']);
    await tap('Airport');
    expect(classesShown()).toEqual(['Sedan', 'SUV', 'Van', 'Stretch']);
  });

  test('says when a trip is too long', async () => {
    await launchSignedIn({ routes: { 'POST /quotes': () => refusal(422, 'TRIP_TOO_LONG') } });
    await tap('Airport');
    expectText('This trip is longer than we drive from this pickup');
    expect(button('Book Now')).toBeDisabled();
  });

  test('holds on Edit too', async () => {
    await openWith(aLaterRide(600));
    await tap('Edit');
    await choosePlace('Pickup', 'Willis Tower');
    expect(classesShown()).toEqual(['SUV', 'Van']);
    expectText(/^That class is not offered/);
    expect(button('Save')).toBeDisabled();
  });
});

describe('what dispatch changes', () => {
  test('a chauffeur who is taken back leaves with a word of why, and Edit returns', async () => {
    const position = {
      reservationId: 'ride',
      lat: 40.75,
      lng: -73.98,
      heading: 0,
      etaMinutes: null,
      etaTo: 'PICKUP',
      at: minutesFromNow(0),
      sequence: 1,
    };
    const api = await openWith(aRide({ status: 'EN_ROUTE', assignment: CHAUFFEUR }), { position });
    expect(screen.getByLabelText('Your car')).toBeOnTheScreen();
    expectNoText(/ min$|To pickup/);
    const chauffeurChanges = [{ kind: 'CHAUFFEUR', chauffeurFirstName: null, at: minutesFromNow(0) }];
    api.change('ride', { status: 'CONFIRMED', assignment: null, chauffeurChanges }, null);
    await wait();
    expectText('Your chauffeur is changing. Your ride is still booked.');
    expectNoText(CHAUFFEUR.plate);
    expect(button('Edit')).toBeEnabled();
  });

  test('a moved pickup names the time that was booked, and an edit that crosses it does not undo it', async () => {
    const { pickupAt, pickupLocal } = aLaterRide(630);
    const api = await openWith(aLaterRide(600));
    api.routes['PATCH /reservations/:id'] = (call) => {
      api.change('ride', { pickupAt, pickupLocal, movedFrom: minutesFromNow(600) });
      api.routes = api.usual;
      return api.usual[call.route](call);
    };
    await tap('Edit');
    await tap(/^SUV/, 'radio');
    await tap(/^Accept /);
    expectText(/^This ride was just changed elsewhere/);
    await tap(/^Accept /);
    expect(api.rides).toMatchObject([{ classCode: 'SUV', pickupAt }]);
    expectText('Dispatch has moved this pickup from 8:00 PM. The price is the same.');
  });

  test('its reason for cancelling is shown in its own words', async () => {
    await openWith(aRide({ ...cancelledFree('DISPATCH'), cancelNote: 'The bridge is closed' }));
    expectText('Dispatch says: “The bridge is closed”');
  });
});

test('a fee that was waived is not said to be owed', async () => {
  await openWith(aRide({ ...cancelledFree('RIDER'), cancelFee: 3500 }));
  expectText('You cancelled this ride. No fee was charged.');
});

test.each([
  ['a ride', aRide()],
  ['a receipt', aFinishedRide()],
])('%s spells out its reference, and leads to Help', async (_screen, ride) => {
  await openWith(ride);
  expect(screen.getByLabelText(SPELLED)).toHaveTextContent(/K7QM-2XRD/);
  await tap('Help');
  expect(button('Help', 'heading')).toBeOnTheScreen();
  expectText('K7QM-2XRD');
});

test("a receipt and its PDF carry the operator's own lines and numbers, and what is still pending", async () => {
  const { charge } = aFinishedRide();
  await openWith(
    aFinishedRide({
      charge: {
        ...charge,
        lines: [
          { kind: 'FLAT_FARE', label: 'Flat fare', amount: FARE.total - 2000 },
          { kind: 'TAXES_FEES', label: 'VAT 20%', name: 'VAT 20%', amount: 2000 },
        ],
        operator: { ...charge.operator, taxId: 'GB 123', licence: 'PHO 456' },
        refundPending: 1500,
        extrasInReview: true,
        refunds: [{ amount: 500, at: '2027-01-05T12:00:00.000Z', kind: 'OPERATOR', toCard: false }],
        documents: [
          {
            type: 'CREDIT_NOTE',
            number: 'CN-F1K9-000002',
            cites: 'INV-F1K9-000007',
            at: '2027-01-05T12:00:00.000Z',
            amount: 500,
            tax: 83,
          },
        ],
      },
    }),
  );
  await tap('Share PDF');
  for (const words of [
    /Flat fare/,
    /VAT 20%/,
    /Tax ID: GB 123/,
    /Licence: PHO 456/,
    /Refund on its way/,
    /-\$15\.00/,
    /are being checked/,
    /Repaid another way/,
    /Credit note CN-F1K9-000002/,
    /Against INV-F1K9-000007 · Includes \$0\.83 of tax/,
    /K7QM-2XRD/,
  ]) {
    expectText(words);
    expect(generatePDF.mock.lastCall[0].html).toMatch(words);
  }
});
