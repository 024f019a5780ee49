import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { HANEDA, TOKYO_STATION } from '../../support/places.js';
import { dollars, useStack } from '../../support/useStack.js';

describe('acts of the desk', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join() } });
  const toll = (amount) => ({ extras: [{ kind: 'TOLL', amount }] });
  const mailTo = async (rider) => {
    await stack.drain();
    return (await stack.mail(rider.email)).slice(1);
  };
  const auditOf = ({ id }) =>
    stack.db.selectFrom('audit').selectAll().where('rideId', '=', id).orderBy('id').execute();
  const refundsAt = async (ride) => (await stack.money(ride)).filter((each) => each.startsWith('refunded'));

  /** A completed ride, settled unless told otherwise, and someone at the desk. */
  async function scene({ events = ['ASSIGNED', 'COMPLETED'], settles = true, ...options } = {}) {
    const booked = await stack.booked({ events, ...options });
    if (settles) await stack.advance(DAY + MINUTE);
    return { ...booked, desk: await signInAtDesk(stack) };
  }

  test('a part refund, then the rest, reach the ledger, the receipt, the inbox and the audit', async () => {
    const { rider, ride, desk } = await scene();
    const confirmation = await desk.review(ride, 'refund', { amount: ' $２０,5 ', reason: 'Late <car>' });
    assert.match(confirmation.text, /Refund \$20\.50/);
    assert.deepEqual(await refundsAt(ride), []);
    await desk.submit(confirmation);
    assert.deepEqual(await refundsAt(ride), ['refunded 20.50']);
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      [charge.total, charge.refunds.map(({ amount }) => amount), charge.paymentStatus],
      [ride.fare.total, [2050], 'CAPTURED'],
    );

    const rest = dollars(ride.fare.total - 2050);
    for (const amount of [dollars(ride.fare.total - 2049), '0', '-5', '1.005', 'ten', ''])
      assert.equal((await desk.review(ride, 'refund', { amount })).status, 422, amount);
    assert.match((await desk.review(ride, 'refund', { reason: ' ' })).text, /Give a reason/);
    await desk.act(ride, 'refund');
    assert.deepEqual(await refundsAt(ride), ['refunded 20.50', `refunded ${rest}`]);
    assert.deepEqual(
      [(await rider.ride(ride)).charge.paymentStatus, await desk.review(ride, 'refund')],
      ['REFUNDED', null],
    );
    assert.deepEqual(
      (await mailTo(rider)).slice(1).map(({ text }) => text.split(' ')[0]),
      ['$20.50', `$${rest}`],
    );
    assert.deepEqual(
      (await auditOf(ride)).map(({ staff, act, amount, reason }) => [staff, act, amount, reason]),
      [
        [STAFF[0], 'Refund', 2050, 'Late <car>'],
        [STAFF[0], 'Refund', ride.fare.total - 2050, 'A test'],
      ],
    );
  });

  test('two clicks or two staff refund once, though the reply is lost', async () => {
    const { ride, desk } = await scene();
    const colleague = await signInAtDesk(stack, STAFF[1]);
    const [mine, theirs] = await Promise.all(
      [desk, colleague].map((each) => each.review(ride, 'refund', { amount: '10' })),
    );
    await stack.fault({ service: 'braintree', operation: 'refund', mode: 'lose', times: 1 });
    const clicks = await Promise.all([desk.submit(mine), desk.submit(mine)]);
    const late = await colleague.submit(theirs);
    assert.deepEqual(
      [...clicks, late].map(({ status }) => status),
      [200, 200, 409],
    );
    assert.match(late.text, /Nothing was done/);
    await stack.advance(HOUR);
    assert.deepEqual([await refundsAt(ride), (await auditOf(ride)).length], [['refunded 10.00'], 1]);
  });

  test('a refund that must wait for settlement says so, pays for a toll that comes meanwhile, and goes by itself', async () => {
    const { rider, ride, desk, total } = await scene({ settles: false });
    await desk.act(ride, 'refund');
    await stack.drain();
    assert.match((await desk.open(`/desk/rides/${ride.id}`)).text, /is waiting for settlement/);
    assert.deepEqual(
      [(await rider.ride(ride)).charge.refundPending, await desk.review(ride, 'refund')],
      [ride.fare.total, null],
    );
    await stack.drive(ride, toll(500));
    assert.deepEqual(await stack.money(ride), [`captured ${total}`]);

    await stack.advance(DAY + MINUTE);
    const { charge } = await rider.ride(ride);
    assert.deepEqual(
      [charge.refundPending, charge.refunds.reduce((sum, { amount }) => sum + amount, 0)],
      [0, ride.fare.total - 500],
    );
    assert.deepEqual(
      charge.lines.slice(5).map(({ kind, amount }) => [kind, amount]),
      [
        ['TOLL', 500],
        ['ADJUSTMENT', -500],
      ],
    );
  });

  test('a refund never passes what was paid, though the panel refunds some of it first', async () => {
    const { rider, ride, desk, total } = await scene();
    const [sale] = await stack.ledger(ride);
    await ok(stack.sandbox('POST', `/transactions/${sale.id}/refund`, { amount: '30.00' }));
    await desk.act(ride, 'refund');
    assert.deepEqual(await refundsAt(ride), ['refunded 30.00', `refunded ${(total - 30).toFixed(2)}`]);
    assert.equal((await rider.ride(ride)).charge.paymentStatus, 'REFUNDED');
  });

  test('a refund that the gateway refuses needs attention until it is repaid another way', async () => {
    const { ride, desk } = await scene();
    await stack.fault({
      service: 'braintree',
      operation: 'refund',
      mode: 'decline',
      code: '91547',
      ride: ride.id,
    });
    await desk.act(ride, 'refund', { amount: '10' });
    await stack.drain();
    const isListed = async () => (await desk.open('/desk?only=REFUND_FAILED')).text.includes(ride.reference);
    assert.equal(await isListed(), true);
    await desk.act(ride, 'repaid');
    assert.deepEqual([await isListed(), await refundsAt(ride)], [false, []]);
  });

  test('yen are whole', async () => {
    const rider = await stack.signUp();
    const ride = await rider.book({ pickup: TOKYO_STATION, dropoff: HANEDA });
    await stack.drive(ride, 'COMPLETED');
    await stack.advance(DAY + MINUTE);
    const desk = await signInAtDesk(stack);
    assert.equal((await desk.review(ride, 'refund', { amount: '1.500' })).status, 422);
    await desk.act(ride, 'refund', { amount: '¥1,500' });
    assert.deepEqual(await refundsAt(ride), ['refunded 1500']);
  });

  test('a fee that was paid is refunded, and one that was not is dropped', async () => {
    const [paid, unpaid] = [await stack.booked(), await stack.booked()];
    for (const operation of ['capture', 'sale'])
      await stack.fault({ service: 'braintree', operation, mode: 'decline', ride: unpaid.ride.id });
    for (const { rider, ride, base } of [paid, unpaid]) await ok(rider.cancel(ride, base));
    await stack.drain();
    await stack.advance(DAY + MINUTE);
    const desk = await signInAtDesk(stack);
    for (const { ride } of [paid, unpaid]) await desk.act(ride, 'waive-fee');
    await stack.heal();
    await stack.advance(2 * DAY);
    assert.deepEqual(await stack.money(paid.ride), ['captured 35.00', 'refunded 35.00']);
    const { cancelFee, charge } = await unpaid.rider.ride(unpaid.ride);
    assert.deepEqual([cancelFee, charge.paymentStatus, charge.payments], [0, 'VOIDED', []]);
    assert.equal((await mailTo(unpaid.rider)).at(-1).subject, 'You have nothing more to pay');
  });

  test('an unpaid toll that is waived is never charged, nor refunded when dispatch withdraws it', async () => {
    const { rider, ride, desk, total } = await scene({ settles: false });
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline', ride: ride.id, times: 1 });
    await stack.drive(ride, toll(700));
    assert.match(
      (await desk.open('/desk')).text,
      new RegExp(`Failed payments.*${ride.reference}.*\\$7\\.00 is unpaid`),
    );
    await desk.act(ride, 'write-off');
    await stack.advance(DAY + MINUTE);
    assert.equal((await rider.ride(ride)).charge.total, ride.fare.total);
    await stack.drive(ride, toll(0));
    assert.deepEqual(
      (await stack.money(ride)).filter((each) => !each.startsWith('processor_declined')),
      [`captured ${total}`],
    );
  });

  test('cancelling is free whatever the fee would be, and dispatch hears a reason that it knows', async () => {
    const { rider, ride, desk, total } = await scene({ events: ['ASSIGNED'], settles: false });
    await desk.act(ride, 'cancel');
    assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
    assert.equal((await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).reason, 'RIDER');
    assert.match((await mailTo(rider)).at(-1).text, /^Our support team cancelled this ride/);
  });

  test('a stuck ride is listed, and closing it charges the amount that was confirmed or nothing', async () => {
    const { ride, desk, total } = await scene({ events: ['ASSIGNED', 'ON_BOARD'], settles: false });
    const isListed = async () => (await desk.open('/desk?only=STUCK')).text.includes(ride.reference);
    assert.equal(await isListed(), false);
    await stack.advance(4 * HOUR);
    assert.equal(await isListed(), true);
    const confirmation = await desk.review(ride, 'complete');
    assert.ok(confirmation.text.includes(`Close, and charge $${total}`));
    await stack.drive(ride, toll(500));
    assert.equal((await desk.submit(confirmation)).status, 409);
    await desk.act(ride, 'complete');
    assert.deepEqual(
      [await stack.money(ride), await isListed()],
      [[`captured ${total}`, 'captured 5.00'], false],
    );
  });

  test("extras above the ride's own total wait for the desk, whose correction outlasts a repeat", async () => {
    const mistyped = { status: 'COMPLETED', sequence: 5, ...toll(69400) };
    const { rider, ride, desk, total } = await scene({ events: [mistyped], settles: false });
    assert.deepEqual(
      [await stack.money(ride), (await rider.ride(ride)).charge.extrasInReview],
      [[`captured ${total}`], true],
    );
    assert.match((await desk.open('/desk')).text, /Extras to review.*Extras of \$694\.00/);
    assert.equal((await desk.review(ride, 'correct-extras', { TOLL: '694.01' })).status, 422);
    await desk.act(ride, 'correct-extras', { TOLL: '6.94' });
    await stack.drive(ride, mistyped);
    assert.deepEqual(
      [await stack.money(ride), (await rider.ride(ride)).charge.extrasInReview],
      [[`captured ${total}`, 'captured 6.94'], false],
    );
  });

  test("extras that wait are charged on approval, with an email, or on dispatch's own correction", async () => {
    const [approved, corrected] = [
      await stack.booked({ events: ['COMPLETED', toll(20000)] }),
      await stack.booked({ events: ['COMPLETED', toll(69400)] }),
    ];
    await stack.advance(2 * DAY);
    await (await signInAtDesk(stack)).act(approved.ride, 'approve-extras');
    await stack.drive(corrected.ride, toll(694));
    assert.deepEqual(
      [(await stack.money(approved.ride)).at(-1), (await stack.money(corrected.ride)).at(-1)],
      ['captured 200.00', 'captured 6.94'],
    );
    assert.match((await mailTo(approved.rider)).at(-1).text, /charged \$200\.00 for tolls/);
  });

  test('a question is one however often it is sent, and is answered once, by email and in the app', async () => {
    const { rider, ride, desk } = await scene({ settles: false });
    const path = `/reservations/${ride.id}/questions`;
    const question = { id: crypto.randomUUID(), kind: 'CHARGE', text: 'Why <i>this</i> toll?' };
    await Promise.all([1, 2].map(() => ok(rider.api('POST', path, question))));
    await refused(rider.api('POST', path, { ...question, text: 'x'.repeat(1001) }), 422, 'QUESTION_TOO_LONG');
    assert.match((await desk.open('/desk')).html, /questions · 1[^]*Why &lt;i&gt;this&lt;\/i&gt; toll/);

    const [first, second] = [
      await desk.review(ride, 'answer', { answer: 'The tunnel.\r\nSorry!' }),
      await desk.review(ride, 'answer', { answer: 'Again' }),
    ];
    assert.deepEqual([(await desk.submit(first)).status, (await desk.submit(second)).status], [200, 409]);
    const [, mail, ...others] = await mailTo(rider);
    assert.deepEqual([mail.subject, others], [`Your question about ride ${ride.reference}`, []]);
    assert.match(mail.text, /^The tunnel\.\nSorry![^]*> Why <i>this<\/i> toll\?/);
    assert.deepEqual(
      (await ok(rider.api('GET', path))).questions.map(({ answer }) => answer),
      ['The tunnel.\nSorry!'],
    );
  });

  test('answering one question keeps the draft answer to another', async () => {
    const { rider, ride, desk } = await scene({ settles: false });
    const drafts = [];
    for (const text of ['First?', 'Second?']) {
      const id = crypto.randomUUID();
      await ok(rider.api('POST', `/reservations/${ride.id}/questions`, { id, kind: 'CHARGE', text }));
      drafts.push(
        await desk.submit(await desk.open(`/desk/rides/${ride.id}/answer?question=${id}`), {
          answer: `To ${text}`,
        }),
      );
    }
    await desk.submit(drafts[0]);
    assert.match((await desk.submit(await desk.open(drafts[1].url))).text, /Done: .*To Second/);
  });

  test('an answer is pushed, and one that bounces needs attention until it is sent again or told another way', async () => {
    const { rider, ride, desk } = await scene({ settles: false });
    await ok(rider.api('POST', '/me/devices', { token: rider.email, platform: 'ios' }));
    const question = { id: crypto.randomUUID(), kind: 'LOST_ITEM', text: 'A red scarf' };
    await ok(rider.api('POST', `/reservations/${ride.id}/questions`, question));
    const attention = async () => (await stack.drain().then(() => desk.open('/desk?only=QUESTION'))).text;
    async function bounce() {
      await stack.fault({ service: 'smtp', mode: 'refuse', status: 550, times: 1 });
      await desk.act(ride, 'answer', { answer: 'We have it' });
      assert.match(await attention(), /A red scarf” The answer bounced/);
    }

    await stack.drain();
    await bounce();
    const [{ title, data }] = await ok(stack.sandbox('GET', `/pushes?token=${rider.email}`));
    assert.deepEqual([title, data.opens], [`Your question about ride ${ride.reference}`, 'HELP']);
    await bounce();
    const [again, told] = [
      await desk.review(ride, 'answer', { answer: 'Here' }),
      await desk.review(ride, 'told'),
    ];
    assert.deepEqual([(await desk.submit(told)).status, (await desk.submit(again)).status], [200, 409]);
    assert.doesNotMatch(await attention(), /scarf/);
  });

  test('lifting a sign-in limit frees that address, and no other', async () => {
    const ask = (email) => stack.api('POST', '/auth/code', { body: { email } });
    for (const email of ['locked@example.com', 'other@example.com'])
      for (let sent = 0; sent < 5; sent += 1) await ok(ask(email));
    const desk = await signInAtDesk(stack);
    const confirmation = await desk.submit(await desk.open('/desk/sign-in-limit'), {
      email: ' Locked@Example.com',
      reason: 'She rang',
    });
    await refused(ask('locked@example.com'), 429, 'RATE_LIMITED');
    assert.match((await desk.submit(confirmation)).text, /Done: Lift a sign-in limit.*She rang/);
    await ok(ask('locked@example.com'));
    await refused(ask('other@example.com'), 429, 'RATE_LIMITED');
  });

  test('erasure waits for a promised refund, then takes questions, and the rider out of the audit', async () => {
    const { rider, ride, desk } = await scene({ settles: false });
    await ok(
      rider.api('POST', `/reservations/${ride.id}/questions`, {
        id: crypto.randomUUID(),
        kind: 'LOST_ITEM',
        text: 'A scarf',
      }),
    );
    await desk.act(ride, 'refund', { amount: '5', reason: 'Ada was kept waiting' });
    const [{ id }] = await auditOf(ride);
    await ok(rider.api('POST', '/me/deletion'));
    await stack.advance(DAY + MINUTE);
    assert.deepEqual(await refundsAt(ride), ['refunded 5.00']);
    const { at, ...kept } = await stack.db
      .selectFrom('audit')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    assert.deepEqual(kept, {
      id,
      staff: STAFF[0],
      act: 'Refund',
      amount: 500,
      currency: 'USD',
      reason: '',
      userId: null,
      rideId: null,
    });
    assert.deepEqual(
      await stack.db.selectFrom('questions').selectAll().where('rideId', '=', ride.id).execute(),
      [],
    );
  });
});
