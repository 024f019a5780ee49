import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { AMOUNTS } from '../../src/shared/rules/statement.js';
import {
  button,
  expectNoText,
  expectText,
  launchSignedIn,
  openWith,
  tap,
  type,
  wait,
} from './support/app.js';
import { aFinishedRide, RIDER } from './support/examples.js';
import { foreignPage, refusal } from './support/replies.js';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create: jest.fn(), write: jest.fn() })),
}));

const ACME = 'Acme <Ltd>\n1 High Street';
const CHANGE_RECEIPT = 'PATCH /reservations/:id/receipt';
const lastPdf = () => generatePDF.mock.lastCall[0].html;

test('Profile keeps billing details, and asks before losing what was typed', async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await tap('Billing details');
  await type('Billing details', 'x'.repeat(301));
  expectText('Billing details can have up to 300 characters');
  await type('Billing details', ACME);
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  expect(api.callsTo('PATCH /me').at(-1).body).toEqual({ billingDetails: ACME });

  await tap('Billing details');
  expect(screen.getByLabelText('Billing details')).toHaveDisplayValue(ACME);
  await type('Billing details', '');
  await tap('Save');
  expect(api.user.billingDetails).toBeNull();
});

test("a receipt takes a reference and the profile's details after the ride, and sends only what changed", async () => {
  const ride = aFinishedRide();
  ride.charge.waitingMinutes = 12;
  const api = await openWith(ride, { user: { ...RIDER, billingDetails: ACME } });
  expectText('12 min');
  await tap(/Add billing details or a reference/);
  await tap('Use the details in my profile');
  api.change(ride.id, { charge: { ...ride.charge, expenseReference: 'From elsewhere' } });
  await wait();
  expect(screen.getByLabelText('Expense reference')).toHaveDisplayValue('From elsewhere');
  await tap('Save');

  await tap(/From elsewhere/);
  await type('Expense reference', 'Project 7');
  await tap('Save');
  expect(api.callsTo(CHANGE_RECEIPT).map(({ body }) => body)).toEqual([
    { billingDetails: ACME },
    { expenseReference: 'Project 7' },
  ]);
  expectText(/1 High Street\sExpense reference: Project 7/);
  await tap('Share PDF');
  for (const text of ['Eleanor Vance', 'Acme &#60;Ltd&#62;\n1 High Street', 'Project 7', '12 min'])
    expect(lastPdf()).toContain(text);
});

test('booking emails can be switched off, beside a word that those about money cannot', async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await tap('Notifications');
  expectText(/We always email about money/);
  await tap('Confirmations and changes', 'switch');
  expect(api.callsTo('PATCH /me/notifications').map(({ body }) => body)).toEqual([{ bookingEmails: false }]);
  expect(button('Confirmations and changes', 'switch')).not.toBeChecked();
  expect(button('My flight changes', 'switch')).toBeChecked();
});

describe('monthly statements', () => {
  function aStatement(month, currency, given) {
    const amounts = { ...Object.fromEntries(AMOUNTS.map((name) => [name, 0])), currency, ...given };
    const ride = {
      id: 'not-on-this-phone',
      reference: 'K7QM-2XRD',
      receiptNumber: 'R-2002',
      expenseReference: null,
      status: 'COMPLETED',
      pickupLocal: `${month}-02T09:30`,
      pickupTimezone: 'Asia/Tokyo',
      pickup: '東京駅',
      dropoff: 'Haneda',
      classCode: 'SEDAN',
      passengerName: null,
      operator: { name: 'Example Cars', taxId: 'T123' },
      cards: [],
    };
    const customer = { name: 'Eleanor Vance', billingDetails: null };
    return { month, customer, rides: [{ ...ride, ...amounts }], totals: [{ rides: 1, ...amounts }] };
  }
  const statements = [
    aStatement('2026-12', 'USD', { fare: 10050, total: 10050, refunds: -2000, paid: 8050 }),
    aStatement('2026-10', 'JPY', { fare: 18500, total: 18500, paid: 18500 }),
  ];

  async function openStatements(state) {
    const api = await launchSignedIn({ rides: [aFinishedRide()], ...state });
    await tap(/^Reservations/);
    await tap('Past', 'tab');
    await tap('Monthly statements');
    return api;
  }

  test("open on the latest month, and share a month's PDF and CSV as the API has it at the tap", async () => {
    const api = await openStatements({ statements });
    for (const text of ['1 ride in USD', '$100.50', '-$20.00', '$80.50']) expectText(text);
    await tap('October 2026', 'radio');
    expectText('¥18,500');
    expectNoText('$80.50');

    api.statements = [aStatement('2026-10', 'JPY', { fare: 18500, total: 18500, unpaid: -700, paid: 17800 })];
    await tap('Share PDF');
    for (const text of [
      'October 2026',
      'Eleanor Vance',
      'T123',
      'R-2002',
      '東京駅',
      'Unpaid -¥700',
      '¥17,800',
    ])
      expect(lastPdf()).toContain(text);

    await tap('Share CSV');
    expect(File.mock.results.at(-1).value.write).toHaveBeenCalledWith(
      '\ufeffDate,Pickup\r\n2026-10-02,東京駅\r\n',
    );
    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: 'file:///cache/Rides-2026-10.csv', type: 'text/csv' }),
    );
  });

  test("share nothing after a refusal, a hotel's page, or a reply that comes once the rider has left", async () => {
    const api = await openStatements({ statements });
    const csv = 'GET /me/statements/:month/csv';
    api.routes[csv] = () => refusal(429, 'RATE_LIMITED', { retryAfter: 30 });
    await tap('Share CSV');
    expectText('Too many tries. Try again in 30 seconds');
    api.routes[csv] = () => foreignPage(200);
    await tap('Share CSV');
    expectText(/^We could not reach the service/);
    await wait(3000);

    let answer;
    api.routes[csv] = (call) => new Promise((resolve) => (answer = () => resolve(api.usual[csv](call))));
    await tap('Share CSV');
    expect(button('Share PDF')).toBeDisabled();
    await tap('October 2026', 'radio');
    answer();
    await wait();
    expect(Share.open).not.toHaveBeenCalled();
  });
});
