import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { HEATHROW, SAVOY } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('editing and cancelling', () => {
  const stack = useStack();
  const dispatchView = async (ride) => (
    await stack.drain(),
    ok(stack.sandbox('GET', `/dispatch/${ride.id}`))
  );
  const booked = (options) => stack.booked({ events: ['CONFIRMED'], ...options });

  test('a note or party keeps the price and the hold, and dispatch is told', async () => {
    const { rider, ride, total } = await booked();
    const edited = await ok(rider.edit(ride, { note: 'Side door', passengers: 3 }));
    assert.deepEqual([edited.fare, edited.status], [ride.fare, 'CONFIRMED']);
    assert.deepEqual(await stack.money(ride), [`authorized ${total}`]);
    const view = await dispatchView(ride);
    assert.deepEqual([view.sequence, view.ride.note, view.ride.passengers], [2, 'Side door', 3]);
  });

  test('a new quote takes a new hold and releases the old, in another currency too', async () => {
    const { rider, ride, total } = await booked({ lead: 5 * HOUR });
    const quote = await rider.quote({
      pickup: SAVOY,
      dropoff: HEATHROW,
      pickupAt: stack.ahead(9 * HOUR),
      classCode: 'VAN',
    });
    const edited = await ok(rider.verified((proof) => rider.edit(ride, { quoteId: quote.id, ...proof })));
    assert.deepEqual(
      [edited.id, edited.classCode, edited.charge.total, edited.charge.currency, edited.pickupTimezone],
      [ride.id, 'VAN', quote.total, 'GBP', 'Europe/London'],
    );
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `authorized ${dollars(quote.total)}`]);
    await refused(rider.confirm(quote), 409, 'QUOTE_USED');
    await refused(rider.edit(ride, { quoteId: ride.quoteId }), 409, 'QUOTE_USED');
    assert.equal((await ok(rider.confirm({ id: ride.quoteId }))).classCode, 'VAN');
  });

  test('a decline, a stale version or a broken rule leaves the ride as it was', async () => {
    const { rider, ride, total } = await booked({ lead: 5 * HOUR });
    const before = await rider.ride(ride);
    const bad = await rider.addCard('fake-declines-on-sale-nonce');
    const quote = await rider.quote({ classCode: 'SUV', pickupAt: ride.pickupAt });
    await refused(
      rider.edit(ride, { quoteId: quote.id, paymentMethodId: bad.id, note: 'New' }),
      402,
      'CARD_DECLINED',
    );
    assert.deepEqual(
      (await refused(rider.edit(ride, { version: 1, note: 'New' }), 409, 'VERSION_STALE')).reservation,
      before,
    );
    await refused(rider.edit(ride, { passengers: 4 }), 422, 'TOO_MANY_PASSENGERS');
    await refused(rider.edit(ride, { pickupAt: stack.ahead(8 * HOUR) }), 422, 'QUOTE_NEEDED');
    assert.deepEqual(await rider.ride(ride), before);
    assert.equal((await stack.money(ride))[0], `authorized ${total}`);
  });

  test('of two edits sent at once, one wins', async () => {
    const { rider, ride } = await booked();
    const { version } = await rider.ride(ride);
    const quotes = [await rider.quote({ classCode: 'SUV' }), await rider.quote({ classCode: 'VAN' })];
    const replies = await Promise.all(
      quotes.map(({ id }) => rider.api('PATCH', `/reservations/${ride.id}`, { version, quoteId: id })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const { charge, pickupAt } = await rider.ride(ride);
    assert.equal(pickupAt, ride.pickupAt);
    assert.deepEqual((await stack.money(ride)).slice(1), [`authorized ${dollars(charge.total)}`]);
  });

  test('an edit that dispatch overtakes is refused and its hold voided', async () => {
    const { rider, ride, total } = await booked();
    const quote = await rider.quote({ classCode: 'SUV' });
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'stall', ms: 1000, times: 1 });
    const editing = rider.edit(ride, { quoteId: quote.id });
    await stack.atGateway(ride);
    await ok(stack.dispatch(ride, { status: 'ASSIGNED' }));
    await refused(editing, 422, 'EDIT_LOCKED');
    assert.deepEqual(await stack.money(ride), [`authorized ${total}`, `voided ${dollars(quote.total)}`]);
  });

  test('under way, only the card can change', async () => {
    const { rider, ride, total } = await booked({ events: ['ASSIGNED', 'EN_ROUTE'] });
    const amex = await rider.addCard('fake-valid-amex-nonce');
    await refused(rider.edit(ride, { note: 'Late', paymentMethodId: amex.id }), 422, 'EDIT_LOCKED');
    assert.equal((await ok(rider.edit(ride, { paymentMethodId: amex.id }))).card.last4, '0005');
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `captured ${total}`]);
    await refused(rider.edit(ride, { paymentMethodId: rider.card.id }), 422, 'CARD_LOCKED');
  });

  test('exactly 60 minutes ahead a ride can be booked, edited and cancelled free; a moment later, not', async () => {
    const [first, second] = [await booked({ lead: 3 * HOUR }), await booked({ lead: 3 * HOUR })];
    await stack.travelTo(Date.parse(first.ride.pickupAt) - HOUR, { freeze: true });
    await first.rider.book({ pickupAt: first.ride.pickupAt });
    await ok(first.rider.edit(first.ride, { note: 'In time' }));
    assert.equal((await ok(first.rider.cancel(first.ride))).cancelFee, 0);

    await stack.travelTo(Date.parse(second.ride.pickupAt) - HOUR + 1, { freeze: true });
    const later = await second.rider.quote({ pickupAt: stack.ahead(9 * HOUR) });
    await refused(second.rider.edit(second.ride, { quoteId: later.id }), 422, 'EDIT_TOO_LATE');
    assert.equal((await refused(second.rider.cancel(second.ride), 409, 'FEE_CHANGED')).fee, second.base);
  });

  test('an edit checks the new time too', async () => {
    const { rider, ride } = await booked({ lead: 9 * HOUR });
    const quote = await rider.quote({ pickupAt: stack.ahead(61 * MINUTE) });
    await stack.advance(2 * MINUTE);
    await refused(rider.edit(ride, { quoteId: quote.id }), 422, 'PICKUP_TOO_SOON');
  });

  test('a free cancellation voids the hold, can be repeated, and is mailed once', async () => {
    const { rider, ride, total } = await booked({ lead: 2 * HOUR });
    const cancelled = await ok(rider.cancel(ride, 9999));
    assert.deepEqual(
      [cancelled.status, cancelled.cancelFee, cancelled.charge.total, cancelled.route],
      ['CANCELLED', 0, 0, null],
    );
    assert.equal((await ok(rider.cancel(ride))).status, 'CANCELLED');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
    assert.deepEqual(
      (await stack.mail(rider.email)).slice(1).map(({ subject }) => subject),
      ['Your ride is booked', 'Your ride was cancelled'],
    );
  });

  test('a chauffeur assigned while "free" is shown means being asked again', async () => {
    const { rider, ride, base } = await booked({ events: ['ASSIGNED'] });
    const { fee, reservation } = await refused(rider.cancel(ride, 0), 409, 'FEE_CHANGED');
    assert.deepEqual([fee, reservation.status], [base, 'ASSIGNED']);
    await ok(rider.cancel(ride, fee));
    assert.deepEqual(await stack.money(ride), [`captured ${dollars(base)}`]);
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      [charge.lines, charge.paymentStatus],
      [[{ kind: 'CANCEL_FEE', label: 'Cancellation fee', amount: base }], 'CAPTURED'],
    );
  });

  test('a hold that will not settle in part is voided, and the fee sold anew', async () => {
    const { rider, ride, base, total } = await booked({
      nonce: 'fake-valid-mastercard-nonce',
      events: ['ASSIGNED'],
    });
    await ok(rider.cancel(ride, base));
    assert.deepEqual(await stack.money(ride), [`voided ${total}`, `captured ${dollars(base)}`]);
  });

  test('if dispatch cancels while the fee is shown, agreeing to it costs nothing', async () => {
    const { rider, ride, base, total } = await booked({ events: ['ASSIGNED', 'CANCELLED'] });
    const { cancelFee, cancelReason } = await ok(rider.cancel(ride, base));
    assert.deepEqual([cancelFee, cancelReason], [0, 'DISPATCH']);
    assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
  });

  test('cancelling is free while the assignment is pending, and impossible on board', async () => {
    const pending = await booked({ events: [{ status: 'ASSIGNED', backgroundCheckVerified: false }] });
    assert.equal((await ok(pending.rider.cancel(pending.ride))).cancelFee, 0);
    const riding = await booked({ events: ['ON_BOARD'] });
    await refused(riding.rider.cancel(riding.ride, riding.base), 422, 'CANCEL_LOCKED');
  });

  test('a cancellation made while dispatch is down arrives later, and a late EN_ROUTE does not revive the ride', async () => {
    const { rider, ride } = await booked();
    await stack.fault({ service: 'dispatch', mode: 'refuse', times: 1 });
    await ok(rider.cancel(ride));
    assert.deepEqual(await ok(stack.dispatch(ride, { status: 'EN_ROUTE' })), { status: 'CANCELLED' });
    assert.equal((await dispatchView(ride)).reason, 'RIDER');
    assert.equal((await rider.ride(ride)).status, 'CANCELLED');
  });

  test('a new phone number reaches dispatch', async () => {
    const { rider, ride } = await booked();
    await ok(rider.api('PATCH', '/me', { phoneE164: '+447400123456' }));
    assert.equal((await dispatchView(ride)).ride.passengerPhone, '+447400123456');
  });
});
