import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { reconcileNow } from '../../../server/features/payments/reconcile.js';
import { endRestoredAccess } from '../../../server/features/payments/restore.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { backUp } from '../../support/backup.js';
import { call, eventually, ok, refused } from '../../support/clients.js';
import { extra, toll, useBills } from '../../support/useBills.js';

describe('after a restore', () => {
  const stack = useBills();
  const isHeld = ({ reference }) => stack.isListed('RESTORED', reference);
  const taken = async (ride) =>
    (await stack.money(ride)).filter((each) => /^(captured|refunded|authorized)/.test(each));

  test('a plain crash has changed nothing: a late toll is charged, and nobody is signed out', async () => {
    const booked = await stack.booked({ events: ['COMPLETED'] });
    await sql`delete from reconciled`.execute(stack.db);
    await stack.drive(booked.ride, toll(694));
    assert.equal(await endRestoredAccess(stack.context), false);
    await stack.assertPaid(booked, booked.ride.fare.total + 694);
  });

  for (const hadEnded of [false, true]) {
    test(`a waived fare is not charged, from a backup made ${hadEnded ? 'after' : 'before'} the ride ended`, async () => {
      const { rider, ride } = await stack.booked();
      await stack.decline(ride, 'capture');
      if (hadEnded) await stack.drive(ride, { status: 'COMPLETED', sequence: 5 });
      const restore = await backUp(stack, ride);
      await stack.drive(ride, { status: 'COMPLETED', sequence: 5 });
      await stack.act(ride, 'write-off');
      await stack.heal();
      await restore();
      await stack.advance(MINUTE);
      await stack.drive(ride, { status: 'COMPLETED', sequence: 5 });
      await stack.advance(DAY);
      const { charge } = await rider.ride(ride);
      assert.deepEqual([await taken(ride), charge.total, charge.due, await isHeld(ride)], [[], 0, 0, true]);
      await stack.act(ride, 'write-off');
      assert.deepEqual([await taken(ride), await isHeld(ride)], [[], false]);
    });
  }

  test('nor is it when dispatch resends the ending before the ledger has been read', async () => {
    const { ride } = await stack.booked();
    const restore = await backUp(stack, ride);
    await stack.decline(ride, 'capture');
    await stack.drive(ride, { status: 'COMPLETED', sequence: 5 });
    await stack.act(ride, 'write-off');
    await stack.heal();
    await stack.fault({ service: 'braintree', operation: 'search', mode: 'refuse' });
    await restore();
    await stack.runTimers();
    await ok(stack.sandbox('POST', '/clock', { offsetMs: stack.now() + MINUTE - Date.now() }));
    stack.setClock(stack.now() + MINUTE);
    await ok(stack.dispatch(ride, { status: 'COMPLETED', sequence: 5 }));
    await stack.heal();
    await stack.advance(HOUR);
    assert.deepEqual([await taken(ride), await isHeld(ride)], [[], true]);
  });

  for (const [when, isSettled, isSnapshot] of [
    ['by a void', false, false],
    ['by a refund', true, false],
    ['by a refund, and the restore looks like a crash', true, true],
  ]) {
    test(`a toll that the desk corrected ${when} is not charged again when dispatch resends it`, async () => {
      const claim = toll(6940, { status: 'COMPLETED', sequence: 5 });
      const booked = await stack.booked({ events: [claim] });
      const { ride } = booked;
      if (isSettled) await stack.settle();
      const restore = await backUp(stack, ride);
      await stack.act(ride, 'correct-extras', { TOLL: '6.94' });
      await restore({ isSnapshot });
      await stack.drive(ride, claim, toll(6940, { sequence: 6 }));
      await stack.assertPaid(booked, ride.fare.total + 694);
      assert.equal(await isHeld(ride), true);
      await stack.act(ride, 'correct-extras', { TOLL: '6.94' });
      await stack.assertPaid(booked, ride.fare.total + 694);
      assert.equal(await isHeld(ride), false);
    });
  }

  test('goodwill that went out since is neither repeated nor taken back', async () => {
    const booked = await stack.booked({ events: ['COMPLETED'] });
    await stack.act(booked.ride, 'refund', { amount: '10' });
    const restore = await backUp(stack, booked.ride);
    await stack.settle();
    await stack.act(booked.ride, 'refund', { amount: '5' });
    await restore();
    await stack.assertPaid(booked, booked.ride.fare.total - 1500);
    assert.equal(await isHeld(booked.ride), false);
  });

  test('goodwill on a ride whose ending was lost keeps its tax, and the rest can still be refunded', async () => {
    const booked = await stack.booked();
    const restore = await backUp(stack, booked.ride);
    await stack.drive(booked.ride, 'COMPLETED');
    await stack.settle();
    await stack.act(booked.ride, 'refund', { amount: '10' });
    const taxes = async () => (await stack.rows('export', booked.ride)).map(({ tax }) => tax).sort();
    const before = await taxes();
    await restore();
    await stack.drain();
    assert.deepEqual(await taxes(), before);
    await stack.act(booked.ride, 'refund');
    await stack.assertPaid(booked, 0);
  });

  test("a line's refund that went out since leaves only the rest of its sale to refund", async () => {
    const booked = await stack.booked();
    const restore = await backUp(stack, booked.ride);
    await stack.drive(booked.ride, toll(500, { status: 'COMPLETED', sequence: 5 }));
    await stack.settle();
    await stack.act(booked.ride, 'refund', { for: 'BASE_FARE', amount: '20' });
    await restore();
    await stack.drain();
    await stack.drive(booked.ride, toll(500, { status: 'COMPLETED', sequence: 5 }));
    await stack.advance(14 * DAY);
    await stack.act(booked.ride, 'refund', {
      for: 'GOODWILL',
      amount: ((booked.ride.fare.total - 1500) / 100).toFixed(2),
    });
    await stack.assertPaid(booked, 0);
  });

  test('a correction that was charged since moves no money when it is made again', async () => {
    const booked = await stack.booked({ events: [toll(134_480, { status: 'COMPLETED' })] });
    const restore = await backUp(stack, booked.ride);
    await stack.act(booked.ride, 'correct-extras', { TOLL: '13.44' });
    await restore();
    await stack.drain();
    assert.match(
      (await (await stack.desk()).review(booked.ride, 'correct-extras', { TOLL: '13.44' })).text,
      /No money moves/,
    );
    await stack.act(booked.ride, 'correct-extras', { TOLL: '13.44' });
    await stack.drive(booked.ride, extra('STOP', 500));
    await stack.assertPaid(booked, booked.ride.fare.total + 1344);
  });

  test('a ride that was cancelled since goes to the desk, and is held again only if they keep it', async () => {
    const { rider, ride, total } = await stack.booked({ lead: 5 * HOUR, events: ['CONFIRMED'] });
    const restore = await backUp(stack, ride);
    await ok(rider.cancel(ride));
    await stack.drain();
    await restore();
    await stack.advance(10 * MINUTE);
    assert.deepEqual([await taken(ride), await isHeld(ride)], [[], true]);
    await stack.act(ride, 'keep');
    assert.deepEqual([await taken(ride), await isHeld(ride)], [[`authorized ${total}`], false]);
  });

  test('a toll that fell and rose again moves no money while its claims are resent', async () => {
    const booked = await stack.booked({ events: ['COMPLETED'] });
    const restore = await backUp(stack, booked.ride);
    const claims = [9000, 2000, 7000].map((amount, place) => toll(amount, { sequence: 5 + place }));
    for (const claim of claims) await stack.drive(booked.ride, claim);
    await stack.settle();
    await restore();
    await stack.drain();
    for (const claim of claims) await stack.drive(booked.ride, claim);
    await stack.assertPaid(booked, booked.ride.fare.total + 7000);
  });

  test('correcting a toll does not approve a fare that is held back with it', async () => {
    const { ride } = await stack.booked();
    await stack.decline(ride, 'capture');
    await stack.drive(ride, toll(900, { status: 'COMPLETED' }));
    const restore = await backUp(stack, ride);
    await stack.heal();
    await restore();
    await stack.drain();
    await stack.act(ride, 'correct-extras', { TOLL: '0' });
    await stack.advance(HOUR);
    assert.deepEqual([await taken(ride), await isHeld(ride)], [[], true]);
  });

  test('a late toll waits for the desk, or is dropped, while a ride that ends later is charged as ever', async () => {
    const [approved, dropped] = [
      await stack.booked({ events: ['COMPLETED'] }),
      await stack.booked({ events: ['COMPLETED'] }),
    ];
    const underWay = await stack.booked({ events: ['ON_BOARD'] });
    await eventually(async () => assert.ok(await reconcileNow(stack.context, { isRestored: true })));
    await stack.advance(MINUTE);
    for (const { ride } of [approved, dropped, underWay])
      await stack.drive(ride, toll(694, { status: 'COMPLETED' }));
    assert.deepEqual(await taken(approved.ride), [`captured ${approved.total}`]);
    await stack.act(approved.ride, 'approve-charge');
    await stack.advance(14 * DAY);
    for (const each of [approved, underWay]) await stack.assertPaid(each, each.ride.fare.total + 694);
    await stack.assertPaid(dropped, dropped.ride.fare.total);
    assert.equal(await isHeld(dropped.ride), false);
  });

  test('no number that a rider holds is given to another document', async () => {
    const [first, second] = [await stack.booked(), await stack.booked()];
    const numberOf = async ({ rider, ride }) => (await rider.ride(ride)).charge.documents[0].number;
    const restore = await backUp(stack, first.ride);
    await stack.drive(first.ride, 'COMPLETED');
    const lost = await numberOf(first);
    await restore();
    await stack.advance(MINUTE);
    await stack.drive(second.ride, 'COMPLETED');
    assert.equal(new Set([lost, await numberOf(first), await numberOf(second)]).size, 3);
  });

  test('the command ends earlier sign-ins and share links, once, and none from since', async () => {
    const { rider, ride } = await stack.booked();
    const { url } = await ok(rider.api('POST', `/reservations/${ride.id}/share`));
    const desk = await stack.desk();
    await (
      await backUp(stack, ride)
    )();
    await stack.drain();
    await stack.advance(HOUR);
    const later = await stack.signUp();
    assert.deepEqual(
      [await endRestoredAccess(stack.context), await endRestoredAccess(stack.context)],
      [true, false],
    );
    await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');
    assert.deepEqual(
      [(await call(url, 'GET')).status, (await desk.open('/desk')).url],
      [404, '/desk/sign-in'],
    );
    await ok(later.api('GET', '/me'));
  });
});
