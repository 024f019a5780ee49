import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setBack } from '../../../server/features/payments/pace.js';
import { balanceOf } from '../../../server/features/rides/bill/balance.js';
import { chargeOf } from '../../../server/features/rides/bill/charge.js';
import { documentsOf } from '../../../server/features/rides/bill/documents.js';
import { entriesOf } from '../../../server/features/rides/bill/entries.js';
import { extrasOf } from '../../../server/features/rides/bill/extras.js';
import { less, shareOf, totalOf } from '../../../server/features/rides/bill/parts.js';
import { isSettled } from '../../../server/features/rides/plan.js';
import { statementRideOf } from '../../../server/features/statements/statement.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { sumOf, toDecimal } from '../../../src/shared/rules/money.js';
import { BOOKED_AT, paperRide } from '../../support/paperRide.js';
import { forAll } from '../../support/property.js';

const { fare } = paperRide().ride.bill;
const typed = (amount) => toDecimal(amount, 'USD');
const extra = (kind, amount, sequence) => ({ extras: [{ kind, amount }], sequence });
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const lineOf = ({ ride }, kind) => balanceOf(ride).lines[kind] ?? 0;
const MISTYPED = 694_000;

/** What the gateway does meanwhile. */
const happenings = fc.array(
  fc.oneof(
    fc.constantFrom('step', 'step', 'run', 'settle').map((name) => (paper) => paper[name]()),
    fc.nat(3).map((pick) => (paper) => paper.bounce(pick)),
  ),
  { maxLength: 12 },
);
const anyOrderOf = (moves) =>
  happenings.chain((more) =>
    fc.shuffledSubarray([...moves, ...more], { minLength: moves.length + more.length }),
  );

/** The receipt, the statement, the export and the ledger say the same at every moment. */
function assertAgreement(paper) {
  const { ride } = paper;
  if (ride.closedAt === null) return assert.equal(paper.net(), 0);
  const [charge, statement, entries] = [chargeOf(ride), statementRideOf(ride), entriesOf(ride)];
  const net = (rows) => sum(rows.map(({ sale, refund }) => sale - refund));
  assert.deepEqual(
    {
      receipt: sumOf(charge.payments) - sumOf(charge.refunds),
      statement: statement.paid,
      statementsSum: statement.total + statement.refunds + statement.notYetRefunded + statement.unpaid,
      export: net(entries.filter(({ isInLedger }) => isInLedger)),
      documents: net(entries),
    },
    Object.fromEntries(
      ['receipt', 'statement', 'statementsSum', 'export', 'documents'].map((name) => [name, paper.net()]),
    ),
  );
  assert.deepEqual([sumOf(charge.lines), statement.total], [charge.total, charge.total]);
  for (const { amount, parts } of documentsOf(ride.bill)) assert.equal(totalOf(parts), amount);
}

/** An act that the desk cannot yet make is made as soon as it can. */
function play(paper, moves) {
  let waiting = [];
  const issued = new Map();
  for (const move of [...moves, () => paper.finish(), () => paper.finish()]) {
    waiting = [...waiting, move].filter((each) => each(paper) === 'later');
    assertAgreement(paper);
    for (const document of chargeOf(paper.ride).documents) {
      assert.deepEqual(document, issued.get(document.number) ?? document, 'an issued document has changed');
      issued.set(document.number, document);
    }
  }
}

function assertAtRest(paper, amount) {
  const mailed = (topic) =>
    sum(paper.mails.filter((mail) => mail.topic === topic).map(({ facts }) => facts.amount));
  const bounced = paper.ride.bill.sales.filter(
    ({ undone, mail }) => undone?.why === 'BOUNCED' && mail === 'QUEUED',
  );
  const { due, refundPending, extrasInReview, documents } = chargeOf(paper.ride);
  assert.deepEqual([paper.net(), due, refundPending], [amount, 0, 0]);
  assert.equal(mailed('receipt') - mailed('voided') - mailed('refund') - sumOf(bounced), amount);
  assert.equal(isSettled(paper.ride), !extrasInReview);
  for (const { type, cites } of documents)
    if (type === 'CREDIT_NOTE')
      assert.ok(documents.some((each) => each.type === 'INVOICE' && each.number === cites));
}

test('any order of the same claims, desk acts, settlements and bounces ends at the same amount, on which all agree', () => {
  const even = fc.nat(3000).map((half) => 2 * half);
  const facts = fc.record({
    tolls: fc.array(fc.oneof(even, even, fc.constant(MISTYPED)), { minLength: 1, maxLength: 4 }),
    stop: fc.nat(2000),
    // Odd, so that it is never the very figure that stands already, which would be no act at all.
    figure: fc.option(even.map((amount) => amount + 1)),
    isRefund: fc.boolean(),
    goodwill: fc.array(fc.integer({ min: 1, max: 4000 }), { maxLength: 2 }),
  });
  const stories = facts.chain(({ stop, figure, isRefund, goodwill, ...given }) => {
    const last = given.tolls.length - 1;
    // A mistyped claim that stands has an amount only once the desk has given it one.
    const tolls = given.tolls.with(
      last,
      given.tolls[last] === MISTYPED && (figure === null || isRefund) ? 694 : given.tolls[last],
    );
    const lowerToll = (paper) =>
      isRefund
        ? lineOf(paper, 'TOLL') > figure &&
          paper.act('refund', { for: 'TOLL', amount: typed(lineOf(paper, 'TOLL') - figure) })
        : extrasOf(paper.ride.bill).some(({ kind, claim }) => kind === 'TOLL' && claim > 0) &&
          paper.act('correct-extras', { TOLL: typed(figure) });
    const moves = [
      (paper) => paper.dispatch({ status: 'COMPLETED', sequence: 1 }),
      (paper) => paper.dispatch(extra('STOP', stop, 9)),
      ...[...tolls.entries(), ...tolls.entries()].map(
        ([place, toll]) =>
          (paper) =>
            paper.dispatch(extra('TOLL', toll, 2 + place)),
      ),
      ...(figure === null ? [] : [(paper) => lowerToll(paper) || 'later']),
      ...goodwill.map(
        (amount) => (paper) => paper.act('refund', { for: 'GOODWILL', amount: typed(amount) }) || 'later',
      ),
    ];
    const amount = fare.total + Math.min(tolls[last], figure ?? Infinity) + stop - sum(goodwill);
    return fc.tuple(fc.constant(amount), anyOrderOf(moves));
  });
  forAll(stories, ([amount, moves]) => {
    const paper = paperRide();
    play(paper, moves);
    assertAtRest(paper, amount);
  });
});

/** A refund or a waiver raises no line, not even by making room under the limit. */
function givingBack(paper, ...act) {
  const before = balanceOf(paper.ride).lines;
  const waiting = extrasOf(paper.ride.bill).filter(({ isInReview }) => isInReview);
  paper.act(...act);
  // Once a line in review has the desk's figure, its claim no longer holds the others up.
  if (waiting.length > 1) return;
  assert.deepEqual(less(balanceOf(paper.ride).lines, before), {});
}

test('a waived or refunded toll lets no other claim past the limit, whichever came first', () => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const paper = paperRide();
    paper.dispatch({ status: 'COMPLETED', ...extra('TOLL', fare.total - 1000, 1) });
    paper.finish();
    const moves = [
      () => paper.dispatch(extra('STOP', 5000, 2)),
      () => paper.act('refund', { for: 'TOLL', amount: typed(fare.total - 1000) }),
    ];
    play(
      paper,
      order.map((place) => moves[place]),
    );
    assert.deepEqual([paper.net(), chargeOf(paper.ride).extrasInReview], [fare.total, true]);
  }
});

test("the desk's figure counts even if dispatch had got there first", () => {
  const paper = paperRide();
  paper.dispatch({ status: 'COMPLETED', ...extra('TOLL', 2000, 1) });
  paper.dispatch(extra('TOLL', 694, 2));
  paper.act('correct-extras', { TOLL: '6.94' });
  paper.dispatch(extra('TOLL', 2000, 3));
  assert.equal(lineOf(paper, 'TOLL'), 694);
});

test('a ride refunded whole as goodwill owes nothing more when its toll is then withdrawn', () => {
  const paper = paperRide();
  paper.dispatch({ status: 'COMPLETED', sequence: 1 });
  paper.dispatch(extra('TOLL', 2000, 2));
  paper.finish();
  assert.ok(paper.act('refund', { for: 'GOODWILL', amount: typed(fare.total + 2000) }));
  paper.dispatch(extra('TOLL', 0, 3));
  paper.finish();
  assertAtRest(paper, 0);
});

test('approving a higher claim charges none of what was refunded', () => {
  const paper = paperRide();
  paper.dispatch({ status: 'COMPLETED', sequence: 1 });
  paper.dispatch(extra('TOLL', 2000, 2));
  paper.finish();
  assert.ok(paper.act('refund', { for: 'TOLL', amount: '20' }));
  paper.dispatch(extra('TOLL', 2500, 3));
  assert.ok(paper.act('approve-extras'));
  paper.finish();
  assertAtRest(paper, fare.total + 500);
});

test('whatever the desk does, it ends paid as billed, and nothing that was given back is charged again', () => {
  const amount = fc.integer({ min: 0, max: 16_000 });
  const kind = fc.constantFrom('TOLL', 'STOP');
  const line = fc.constantFrom('GOODWILL', 'TOLL', 'STOP', 'GRATUITY', 'BASE_FARE', 'TAXES_FEES');
  const move = fc.oneof(
    fc
      .tuple(kind, amount, fc.integer({ min: 2, max: 12 }))
      .map((claim) => (paper) => paper.dispatch(extra(...claim))),
    fc.tuple(kind, amount).map(
      ([name, figure]) =>
        (paper) =>
          paper.act('correct-extras', { [name]: typed(figure) }),
    ),
    fc.tuple(line, fc.oneof(amount, fc.nat(1500))).map(
      ([name, sum]) =>
        (paper) =>
          givingBack(paper, 'refund', { for: name, amount: typed(sum) }),
    ),
    fc.constant((paper) => paper.act('approve-extras')),
    fc.constant((paper) => givingBack(paper, 'write-off')),
  );
  forAll(fc.array(move, { maxLength: 8 }).chain(anyOrderOf), (moves) => {
    const paper = paperRide();
    paper.dispatch({ status: 'COMPLETED', sequence: 1 });
    play(paper, moves);
    const { desk, claims, goodwill } = paper.ride.bill;
    const highest = (name) => Math.max(0, ...claims.map(({ amounts }) => amounts[name] ?? 0));
    const forgiven = sum(Object.values(desk).map((set) => set.forgiven));
    const { owed } = balanceOf(paper.ride);
    assertAtRest(paper, owed);
    assert.ok(owed <= Math.max(0, fare.total + highest('TOLL') + highest('STOP') - forgiven - goodwill));

    // What is left can always be given back, and takes all of the tax and gratuity with it.
    paper.act('refund', { for: 'GOODWILL', amount: typed(owed) });
    play(paper, []);
    const entries = entriesOf(paper.ride);
    assert.deepEqual(
      [
        paper.net(),
        ...['gratuity', 'taxesFees', 'tax'].map((part) => sum(entries.map((entry) => entry[part]))),
      ],
      [0, 0, 0, 0],
    );
  });
});

test('what stands of extras in review is the same in any order of arrival', () => {
  const claim = fc.tuple(fc.constantFrom('TOLL', 'STOP'), fc.nat(20_000));
  const stories = fc.array(claim, { minLength: 1, maxLength: 6 }).chain((claims) => {
    const events = claims.map((each, place) => extra(...each, place + 1));
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length }));
  });
  forAll(stories, (orders) => {
    const [inOrder, shuffled] = orders.map((events) => {
      const paper = paperRide();
      events.forEach(paper.dispatch);
      return extrasOf(paper.ride.bill);
    });
    assert.deepEqual(shuffled, inOrder);
    assert.ok(sumOf(inOrder) <= fare.total);
  });
});

test('extras that are restated or metered with every position keep the record small, and what stood before', () => {
  const paper = paperRide();
  paper.dispatch(extra('TOLL', 694, 1));
  for (let sequence = 2; sequence < 200; sequence += 1) paper.dispatch(extra('TOLL', MISTYPED, sequence));
  assert.deepEqual([paper.ride.bill.claims.length, extrasOf(paper.ride.bill)[0].amount], [3, 694]);
  paper.dispatch(extra('TOLL', 694, 200));
  for (let sequence = 201; sequence <= 400; sequence += 1) paper.dispatch(extra('STOP', sequence, sequence));
  assert.deepEqual(
    [paper.ride.bill.claims.length, extrasOf(paper.ride.bill).map(({ amount }) => amount)],
    [50, [694, 400]],
  );
});

test('however a toll rises and falls, the fare is left alone', () => {
  forAll(fc.array(fc.tuple(fc.nat(12_000), fc.boolean()), { maxLength: 6 }), (tolls) => {
    const paper = paperRide();
    paper.dispatch({ status: 'COMPLETED', sequence: 1 });
    tolls.forEach(([amount, settles], place) => {
      paper.dispatch(extra('TOLL', amount, place + 2));
      paper.run();
      if (settles) paper.settle();
    });
    paper.finish();
    const [sale] = paper.ledger;
    assert.deepEqual(
      [sale.state, paper.ledger.filter(({ refundedId }) => refundedId === sale.id)],
      ['captured', []],
    );
    assertAtRest(paper, fare.total + (tolls.at(-1)?.[0] ?? 0));
  });
});

test('shares add up, and each is within a unit of its proportion', () => {
  const parts = fc.record({
    TAX: fc.nat(5000),
    GRATUITY: fc.nat(5000),
    BASE_FARE: fc.integer({ min: 1, max: 90_000 }),
  });
  forAll(parts, fc.double({ min: 0, max: 1, noNaN: true }), (whole, fraction) => {
    const amount = Math.floor(totalOf(whole) * fraction);
    const shares = shareOf(whole, amount);
    assert.equal(totalOf(shares), amount);
    for (const [part, all] of Object.entries(whole))
      assert.ok(Math.abs((shares[part] ?? 0) - (all * amount) / totalOf(whole)) <= 1);
  });
});

test('pauses never shrink, and in an outage never pass a minute', () => {
  const createdAt = new Date(BOOKED_AT).toISOString();
  const pauseOf = ({ payment }) => Date.parse(payment.pausedUntil ?? payment.refundWait.retryAt) - BOOKED_AT;
  for (const kind of ['capture', 'refund']) {
    for (const reason of ['outage', 'operator']) {
      let [{ ride }, pause] = [paperRide(), 0];
      for (let tries = 0; tries < 2000; tries += 1) {
        ride = setBack(ride, { kind, createdAt }, reason);
        assert.ok(pauseOf(ride) >= pause && (reason !== 'outage' || pauseOf(ride) <= MINUTE));
        pause = pauseOf(ride);
      }
    }
  }
});
