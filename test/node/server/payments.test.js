import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('payments', () => {
  const stack = useStack();
  const statusOf = async (rider, ride) => (
    await stack.drain(),
    (await rider.ride(ride)).charge.paymentStatus
  );
  const captures = async (ride) => (await stack.money(ride)).filter((entry) => entry.startsWith('captured'));
  const declineSales = () => stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline' });
  const toll = { kind: 'TOLL', amount: 650 };
  const waiting = { kind: 'WAITING', amount: 1200 };
  const booked = (lead) => stack.booked({ lead });

  test('completion captures the fare; extras are a second sale on the same receipt', async () => {
    const { rider, ride, total } = await booked();
    await stack.drive(
      ride,
      { status: 'COMPLETED', extras: [toll] },
      { extras: [toll, { kind: 'STOP', amount: 1000 }] },
    );
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      charge.lines.slice(5).map(({ label, amount }) => [label, amount]),
      [
        ['Tolls', 650],
        ['Extra stops', 1000],
      ],
    );
    assert.deepEqual([charge.total, charge.paymentStatus], [ride.fare.total + 1650, 'CAPTURED']);
    const [fare, ...extras] = await stack.ledger(ride);
    assert.equal(fare.amount, total);
    assert.equal(
      extras.reduce((sum, { amount }) => sum + Number(amount), 0),
      16.5,
    );
    assert.ok(extras.every(({ transactionSource }) => transactionSource === 'unscheduled'));
  });

  test('extras of another kind, or a day late, are refused', async () => {
    const { ride, total } = await booked();
    await stack.drive(ride, { status: 'COMPLETED', extras: [toll] });
    await refused(stack.dispatch(ride, { extras: [{ kind: 'SURGE', amount: 100 }] }), 422, 'INVALID');
    await refused(stack.dispatch(ride, { extras: [{ ...toll, amount: -1 }] }), 422, 'INVALID');
    await stack.advance(DAY + MINUTE);
    await refused(stack.dispatch(ride, { extras: [{ ...toll, amount: 900 }] }), 422, 'EXTRAS_TOO_LATE');
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 6.50']);
  });

  for (const [minutes, extra] of [
    [14, 0],
    [16, waiting.amount],
  ]) {
    test(`boarding ${minutes} minutes after the booked time, with an early car, adds ${extra} for waiting`, async () => {
      const { rider, ride, pickup } = await booked(2 * HOUR);
      await stack.travelTo(pickup - 30 * MINUTE);
      await stack.drive(ride, 'ARRIVED');
      await stack.travelTo(pickup + minutes * MINUTE);
      await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [waiting] });
      assert.equal((await rider.ride(ride)).charge.total, ride.fare.total + extra);
    });
  }

  test('a no-show costs the base fare after 15 minutes of waiting, and nothing before', async () => {
    const [hasty, patient] = [await booked(), await booked()];
    await stack.drive(hasty.ride, 'ARRIVED', 'NO_SHOW');
    await stack.drive(patient.ride, 'ARRIVED');
    await stack.advance(15 * MINUTE + 1000);
    await stack.drive(patient.ride, 'NO_SHOW');
    assert.deepEqual(await stack.money(hasty.ride), [`voided ${hasty.total}`]);
    assert.deepEqual(await stack.money(patient.ride), ['captured 35.00']);
    assert.match(
      (await stack.mail(patient.rider.email)).find(({ subject }) => /not find/.test(subject)).text,
      /no-show fee is \$35\.00/,
    );
  });

  test('a ride booked 60 days ahead has a live hold at pickup, and one capture', async () => {
    const { rider, ride, total, pickup } = await booked(60 * DAY);
    await stack.travelTo(pickup - DAY - MINUTE);
    assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
    assert.equal(await statusOf(rider, ride), 'VOIDED');
    await stack.travelTo(pickup - DAY);
    await stack.travelTo(pickup);
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `authorized ${total}`]);
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `captured ${total}`]);
  });

  test('a hold that outlasts pickup by a day is kept', async () => {
    const { ride, total, pickup } = await booked(6 * DAY);
    await stack.travelTo(pickup);
    assert.deepEqual(await stack.money(ride), [`authorized ${total}`]);
  });

  test('a declined renewal is shown and mailed once; another card saves the ride', async () => {
    const { rider, ride, total, pickup } = await booked(20 * DAY);
    await declineSales();
    await stack.travelTo(pickup - DAY);
    await stack.advance(11 * MINUTE);
    assert.equal(await statusOf(rider, ride), 'FAILED');
    assert.deepEqual(
      (await stack.mail(rider.email)).slice(1).map(({ subject }) => subject),
      ['Your ride is booked', 'Your ride needs another card'],
    );
    await stack.heal();
    await ok(rider.edit(ride, { paymentMethodId: (await rider.addCard('fake-valid-amex-nonce')).id }));
    await stack.travelTo(pickup);
    assert.equal((await rider.ride(ride)).status, 'ASSIGNED');
    assert.equal((await stack.money(ride)).at(-1), `authorized ${total}`);
  });

  test('still unpaid an hour before pickup, the ride is cancelled free', async () => {
    const { rider, ride, pickup } = await stack.booked({ lead: 20 * DAY, events: ['CONFIRMED'] });
    await declineSales();
    await stack.travelTo(pickup - DAY);
    await stack.travelTo(pickup - HOUR - MINUTE);
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');
    await stack.travelTo(pickup - HOUR);
    const { status, cancelReason, charge } = await rider.ride(ride);
    assert.deepEqual([status, cancelReason, charge.total], ['CANCELLED', 'UNPAID', 0]);
    assert.match((await stack.mail(rider.email)).at(-1).text, /could not place a hold/);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).reason, 'UNPAID');
  });

  test('a capture whose reply is lost is taken once', async () => {
    const { rider, ride, total } = await booked();
    await stack.fault({ service: 'braintree', operation: 'capture', mode: 'lose', times: 1 });
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(
      [await stack.money(ride), await statusOf(rider, ride)],
      [[`captured ${total}`], 'CAPTURED'],
    );
  });

  test('a refused capture is shown as FAILED, leaves no hold, and is retried', async () => {
    const { rider, ride, total } = await booked();
    await stack.fault({ service: 'braintree', operation: 'capture', mode: 'decline' });
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(
      [await stack.money(ride), await statusOf(rider, ride)],
      [[`voided ${total}`, `voided ${total}`], 'FAILED'],
    );
    const unpaid = async (who) =>
      (await ok(who.api('GET', '/reservations?scope=unpaid'))).reservations.map(({ id }) => id);
    assert.deepEqual([await unpaid(rider), await unpaid(await stack.signIn())], [[ride.id], []]);
    await stack.heal();
    await stack.advance(11 * MINUTE);
    assert.deepEqual(
      [await captures(ride), await statusOf(rider, ride)],
      [[`captured ${total}`], 'CAPTURED'],
    );
    assert.deepEqual(await unpaid(rider), []);
  });

  test('a hold that has lapsed is replaced', async () => {
    const { ride, total } = await booked();
    await stack.drive(ride, 'ON_BOARD');
    await stack.advance(9 * DAY);
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(await stack.money(ride), [`authorization_expired ${total}`, `captured ${total}`]);
  });

  test('retries of a declined card end, and the rider can pay what is left with another', async () => {
    const { rider, ride, total } = await booked();
    await declineSales();
    await stack.drive(ride, { status: 'COMPLETED', extras: [toll] });
    for (let week = 0; week < 11; week += 1) await stack.advance(7 * DAY + MINUTE);
    assert.equal((await stack.money(ride)).filter((entry) => entry === 'processor_declined 6.50').length, 9);
    await stack.heal();
    await ok(rider.edit(ride, { paymentMethodId: (await rider.addCard('fake-valid-amex-nonce')).id }));
    assert.deepEqual(await captures(ride), [`captured ${total}`, 'captured 6.50']);
    assert.deepEqual(
      (await rider.ride(ride)).charge.payments.map(({ last4 }) => last4),
      ['1111', '0005'],
    );
  });
});
