import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { ok } from '../../support/clients.js';
import { STAFF } from '../../support/desk.js';
import { extra, toll, useBills } from '../../support/useBills.js';

describe('a toll that both the desk and dispatch touch', () => {
  const stack = useBills();
  const tolled = (amount) => stack.booked({ events: [toll(amount, { status: 'COMPLETED' })] });
  const inReview = async ({ rider, ride }) => (await rider.ride(ride)).charge.extrasInReview;

  for (const isSettled of [false, true]) {
    test(`goes back once when the desk refunds it ${isSettled ? 'after' : 'before'} settlement and dispatch withdraws it`, async () => {
      const booked = await tolled(2000);
      if (isSettled) await stack.settle();
      await stack.act(booked.ride, 'refund', { for: 'TOLL', amount: '20' });
      await stack.drive(booked.ride, toll(0));
      await stack.assertPaid(booked, booked.ride.fare.total);
      assert.equal(await inReview(booked), false);
    });
  }

  test('is not refunded by a confirmation that dispatch has overtaken', async () => {
    const booked = await tolled(2000);
    const desk = await stack.desk();
    const confirmation = await desk.review(booked.ride, 'refund', { for: 'TOLL', amount: '5' });
    await stack.drive(booked.ride, toll(1500));
    assert.equal((await desk.submit(confirmation)).status, 409);
    await stack.assertPaid(booked, booked.ride.fare.total + 1500);
  });

  test('leaves goodwill on top of its correction, in either order', async () => {
    for (const isDeskFirst of [true, false]) {
      const booked = await tolled(2000);
      await stack.settle();
      const steps = [
        () => stack.act(booked.ride, 'refund', { for: 'GOODWILL', amount: '10' }),
        () => stack.drive(booked.ride, toll(0)),
      ];
      for (const step of isDeskFirst ? steps : steps.reverse()) await step();
      await stack.assertPaid(booked, booked.ride.fare.total - 1000);
    }
  });

  test("goes back once when it is refunded in Braintree's panel and dispatch corrects it, whichever is known first", async () => {
    for (const wait of [0, DAY]) {
      const booked = await tolled(2000);
      await stack.settle();
      const sale = (await stack.ledger(booked.ride)).find(({ amount }) => amount === '20.00');
      await ok(stack.sandbox('POST', `/transactions/${sale.id}/refund`, { amount: '10.00' }));
      await stack.advance(wait);
      await stack.drive(booked.ride, toll(1000));
      await stack.advance(DAY);
      await stack.assertPaid(booked, booked.ride.fare.total + 1000);
    }
  });

  test('ends the call for another card when either takes it off unpaid', async () => {
    for (const isDesk of [true, false]) {
      const { rider, ride } = await stack.booked({ events: ['COMPLETED'] });
      await stack.decline(ride, 'sale');
      await stack.drive(ride, toll(2000));
      await (isDesk ? stack.act(ride, 'refund', { for: 'TOLL', amount: '20' }) : stack.drive(ride, toll(0)));
      await stack.heal();
      const subjects = (await stack.mailAbout(rider, ride)).map(({ subject }) => subject);
      assert.equal(subjects.filter((subject) => /nothing more to pay/.test(subject)).length, 1);
    }
  });

  test('is charged anew as a correction, and staff are warned before they raise it again', async () => {
    const { rider, ride } = await tolled(2000);
    await stack.act(ride, 'correct-extras', { TOLL: '5' });
    assert.ok(
      (await stack.mailAbout(rider, ride)).some(({ text }) => /\$5\.00 .* in place of the charge/.test(text)),
    );
    assert.match(
      (await (await stack.desk()).review(ride, 'correct-extras', { TOLL: '20' })).text,
      /Tolls: \$5\.00 becomes \$20\.00, though the rider was told that money for it had gone back/,
    );
  });

  test('makes staff say what a refund is for, and keeps it within that line', async () => {
    const { ride } = await tolled(2000);
    const review = async (typed) => (await (await stack.desk()).review(ride, 'refund', typed)).text;
    assert.match(await review({ for: '', amount: '5' }), /Choose what the refund is for/);
    assert.match(
      await review({ for: 'TOLL', amount: '20.01' }),
      /At most \$20\.00 is left to refund for Tolls/,
    );
    assert.match(await review({ for: 'STOP', amount: '5' }), /Nothing is left to refund of that line/);
  });

  test("keeps the desk's figure when it is restated beside a new stop", async () => {
    const booked = await tolled(6940);
    await stack.settle();
    await stack.act(booked.ride, 'correct-extras', { TOLL: '6.94' });
    await stack.drive(booked.ride, { extras: [...toll(6940).extras, ...extra('STOP', 500).extras] });
    await stack.assertPaid(booked, booked.ride.fare.total + 694 + 500);
    assert.equal(await inReview(booked), false);
  });

  test("goes to review at another claim above the desk's figure, and falls with one below it", async () => {
    const booked = await tolled(6940);
    await stack.act(booked.ride, 'correct-extras', { TOLL: '6.94' });
    await stack.drive(booked.ride, toll(900));
    await stack.assertPaid(booked, booked.ride.fare.total + 694);
    assert.equal(await stack.isListed('EXTRAS', booked.ride.reference), true);
    await stack.drive(booked.ride, toll(500));
    await stack.assertPaid(booked, booked.ride.fare.total + 500);
    assert.equal(await inReview(booked), false);
  });

  test('can be put right after a mistyped correction, up to the claim', async () => {
    const booked = await tolled(134_480);
    await stack.act(booked.ride, 'correct-extras', { TOLL: '1.34' });
    await stack.act(booked.ride, 'correct-extras', { TOLL: '13.44' });
    assert.equal(
      (await (await stack.desk()).review(booked.ride, 'correct-extras', { TOLL: '1,344.81' })).status,
      422,
    );
    await stack.assertPaid(booked, booked.ride.fare.total + 1344);
  });

  test('is never charged again as far as it was refunded, even on approval', async () => {
    const booked = await tolled(2000);
    await stack.act(booked.ride, 'refund', { for: 'TOLL', amount: '20' });
    await stack.drive(booked.ride, toll(2500));
    await stack.act(booked.ride, 'approve-extras');
    await stack.assertPaid(booked, booked.ride.fare.total + 500);
  });

  test('reminds staff while it waits, and is dropped for good after 14 days', async () => {
    const booked = await tolled(69_400);
    const { ride } = booked;
    const toStaff = async () =>
      (await stack.mailAbout({ email: STAFF[1] }, ride)).map(({ subject }) => subject.split(' ').at(-1));
    const since = stack.now();
    await stack.advance(HOUR);
    assert.deepEqual(await toStaff(), ['review']);
    await stack.travelTo(since + 14 * DAY - HOUR);
    assert.deepEqual([await toStaff(), await inReview(booked)], [['review', 'review'], true]);
    await stack.advance(HOUR);
    await stack.drive(ride, toll(694));
    assert.deepEqual([await toStaff(), await inReview(booked)], [['review', 'review', 'dropped'], false]);
    for (const act of ['approve-extras', 'correct-extras'])
      assert.equal(await (await stack.desk()).review(ride, act), null);
    await stack.assertPaid(booked, ride.fare.total);
  });
});
