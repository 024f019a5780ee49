import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { csvRows } from '../../support/accounts.js';
import { ok } from '../../support/clients.js';
import { HEATHROW, SAVOY } from '../../support/places.js';
import { toll, useBills } from '../../support/useBills.js';
import { dollars } from '../../support/useStack.js';

describe('receipts, invoices and credit notes', () => {
  const stack = useBills();
  const labels = (facts) => facts.map(({ label }) => label);
  const partsIn = (rows) =>
    rows.map((row) => [row.sale, row.refund, row.gratuity, row.taxes_and_fees, row.tax]);

  async function inLondon() {
    const rider = await stack.signUp();
    const ride = await rider.book({ pickup: SAVOY, dropoff: HEATHROW });
    await stack.drive(ride, 'COMPLETED');
    await stack.settle();
    return { rider, ride };
  }

  test('a ride that ends with a toll brings one paid receipt, with both invoices', async () => {
    const { rider, ride } = await stack.booked({ events: [toll(694, { status: 'COMPLETED' })] });
    const [mail, ...others] = await stack.mailAbout(rider, ride);
    assert.deepEqual([mail.subject, others], ['Your receipt', []]);
    assert.ok(
      mail.text.startsWith(`We have charged $${dollars(ride.fare.total + 694)} to your Visa`),
      mail.text,
    );
    assert.doesNotMatch(mail.text, /Due on/);
    const { documents } = (await rider.ride(ride)).charge;
    assert.deepEqual(
      documents.map(({ number }) => mail.text.includes(`Invoice ${number}`)),
      [true, true],
    );
  });

  test("the fare's receipt does not wait long for a toll whose hold gets no answer", async () => {
    const { rider, ride } = await stack.booked();
    await stack.fault({
      service: 'braintree',
      operation: 'sale',
      mode: 'refuse',
      status: 504,
      ride: ride.id,
    });
    await stack.fault({ service: 'braintree', operation: 'search', mode: 'refuse', ride: ride.id });
    await stack.drive(ride, toll(694, { status: 'COMPLETED' }));
    assert.deepEqual(await stack.mailAbout(rider, ride), []);
    await stack.advance(6 * MINUTE);
    assert.match((await stack.mailAbout(rider, ride))[0].text, /Due on Visa/);
  });

  test('a toll that is lowered on a ride paid in one sale shows as a refund on its way', async () => {
    const { rider, ride } = await stack.booked();
    await stack.decline(ride, 'capture', { times: 1 });
    await stack.drive(ride, toll(6940, { status: 'COMPLETED' }));
    await stack.drive(ride, toll(694));
    assert.deepEqual((await stack.receipt(rider, ride)).payments.at(-1), {
      label: 'Refund on its way',
      value: '-$62.46',
    });
    await stack.assertPaid({ rider, ride }, ride.fare.total + 694);
    assert.deepEqual(partsIn(await stack.rows('export', ride)).at(-1), [
      '0.00',
      '62.46',
      '0.00',
      '0.00',
      '0.00',
    ]);
  });

  test('a fare that bounces and is charged again is still the fare, and its first invoice is cancelled', async () => {
    const { rider, ride } = await stack.booked({ events: [toll(694, { status: 'COMPLETED' })] });
    await ok(stack.sandbox('POST', `/transactions/${(await stack.ledger(ride))[0].id}/bounce`));
    for (const pause of [DAY, HOUR]) await stack.advance(pause);
    const { payments } = await stack.receipt(rider, ride);
    assert.deepEqual(
      payments.map(({ label, value }) => [label.endsWith('extras'), value]),
      [
        [true, '$6.94'],
        [false, `$${dollars(ride.fare.total)}`],
      ],
    );
    assert.equal((await stack.mailAbout(rider, ride)).at(-1).subject, 'Your receipt');
    assert.deepEqual(
      (await stack.rows('export', ride)).map(({ gratuity }) => gratuity),
      ['0.00', dollars(ride.fare.gratuity)],
    );
    const { documents } = (await rider.ride(ride)).charge;
    const cancelling = documents.find(({ type }) => type === 'CREDIT_NOTE');
    assert.deepEqual(
      [cancelling.cites, cancelling.amount, cancelling.tax],
      [documents[0].number, ride.fare.total, documents[0].tax],
    );
  });

  test('refunds take their share of the VAT back, and all of it in the end', async () => {
    const { rider, ride } = await inLondon();
    const [{ number, tax, amount }] = (await rider.ride(ride)).charge.documents;
    await stack.act(ride, 'refund', { amount: '30' });
    const share = Math.round((tax * 3000) / amount);
    const [, note] = (await rider.ride(ride)).charge.documents;
    assert.deepEqual([note.type, note.cites, note.amount, note.tax], ['CREDIT_NOTE', number, 3000, share]);
    assert.ok(
      (await stack.mailAbout(rider, ride))
        .at(-1)
        .text.includes(`Against ${number} · Includes £${dollars(share)} of tax`),
    );
    await stack.act(ride, 'refund');
    const rows = await stack.rows('export', ride);
    assert.equal(rows[1].tax, `-${dollars(share)}`);
    for (const part of ['gratuity', 'taxes_and_fees', 'tax'])
      assert.equal(
        rows.reduce((sum, row) => sum + Math.round(row[part] * 100), 0),
        0,
        part,
      );
  });

  test('a refund for a line of the fare lowers that line, and the tax only if it bore any', async () => {
    const { rider, ride } = await inLondon();
    const lineOf = async (kind) =>
      (await rider.ride(ride)).charge.lines.find((line) => line.kind === kind).amount;
    const vat = await lineOf('TAXES_FEES');
    await stack.act(ride, 'refund', { for: 'GRATUITY', amount: '5' });
    assert.deepEqual([await lineOf('GRATUITY'), await lineOf('TAXES_FEES')], [ride.fare.gratuity - 500, vat]);
    await stack.act(ride, 'refund', { for: 'BASE_FARE', amount: '12' });
    assert.deepEqual(
      [await lineOf('BASE_FARE'), await lineOf('TAXES_FEES')],
      [ride.fare.baseFare - 1000, vat - 200],
    );
    await stack.assertPaid({ rider, ride }, ride.fare.total - 1700);
  });

  test('a toll after a waived fare has no gratuity or tax in it', async () => {
    const { rider, ride } = await stack.booked();
    await stack.decline(ride, 'capture');
    await stack.drive(ride, 'COMPLETED');
    await stack.act(ride, 'write-off');
    await stack.heal();
    await stack.drive(ride, toll(700));
    assert.deepEqual(partsIn(await stack.rows('export', ride)), [['7.00', '0.00', '0.00', '0.00', '0.00']]);
    await stack.assertPaid({ rider, ride }, 700);
  });

  test('a ride that the desk closes has no drop-off time until dispatch gives one', async () => {
    const { rider, ride } = await stack.booked({ events: ['ASSIGNED', 'ON_BOARD'] });
    const occurredAt = stack.ahead(HOUR);
    await stack.advance(4 * HOUR);
    await stack.act(ride, 'complete');
    assert.ok(!labels((await stack.receipt(rider, ride)).trip).includes('Dropped off'));
    assert.doesNotMatch((await stack.mailAbout(rider, ride))[0].text, /Dropped off/);
    await stack.drive(ride, { status: 'COMPLETED', occurredAt });
    assert.equal((await rider.ride(ride)).timeline.COMPLETED, occurredAt);
  });

  test("each operator's numbers run unbroken, through rides that end at once and a sale that is voided", async () => {
    const rider = await stack.signUp();
    const rides = await Promise.all(Array.from({ length: 12 }, () => rider.book()));
    await Promise.all(rides.map((ride) => ok(stack.dispatch(ride, toll(900, { status: 'COMPLETED' })))));
    await stack.drain();
    await stack.drive(rides[0], toll(600));
    const rows = await csvRows(await stack.desk(), 'documents', Date.now(), stack.now());
    const sequences = {};
    for (const { number, market } of rows)
      (sequences[`${market} ${number.slice(0, -7)}`] ??= []).push(Number(number.slice(-6)));
    assert.deepEqual(
      Object.keys(sequences)
        .map((name) => name.slice(0, -5))
        .sort(),
      ['london CN', 'london INV', 'new-york CN', 'new-york INV'],
    );
    for (const counts of Object.values(sequences))
      assert.deepEqual(
        counts.sort((a, b) => a - b),
        counts.map((_, place) => place + 1),
      );

    const { number } = (await rider.ride(rides[0])).charge.documents.at(-1);
    const typed = encodeURIComponent(`Credit note ${number.toLowerCase().replaceAll('-', ' ')}`);
    assert.ok((await (await stack.desk()).open(`/desk/find?q=${typed}`)).text.includes(rides[0].reference));
  });
});
