// The one module that writes a bill. Each function records a fact; `balance.js` says what follows from them.
/** @import { Ride } from '../record.js' */
/** @import { Bill, Claim, DeskLine, Movement, Part, Parts, Refund, Sale } from './record.js' */
import { randomUUID } from 'node:crypto';
import { iso } from '../../../platform/time.js';
import { nextRefund, partsToCharge, unpaidPartsOf } from './allocation.js';
import { balanceOf, liveExtrasOf, standing } from './balance.js';
import { claimsWith, extrasOf } from './extras.js';
import { added, entriesIn, firstOf, less, shareOf, totalOf } from './parts.js';

/** @type {(ride: Ride, changes: Partial<Bill>) => Ride} */
export const withBill = (ride, changes) => ({ ...ride, bill: { ...ride.bill, ...changes } });

/** @type {(fare: Bill['fare'], customer: Bill['customer']) => Bill} */
export const newBill = (fare, customer) => ({
  fare,
  fee: 0,
  claims: [],
  desk: {},
  goodwill: 0,
  sales: [],
  refunds: [],
  review: null,
  restore: null,
  approved: null,
  unexplained: 0,
  customer,
  expenseReference: null,
});

/** @type {(ride: Ride, fare: Bill['fare']) => Ride} */
export const withFare = (ride, fare) => withBill(ride, { fare });

/** @type {(ride: Ride, fee: number) => Ride} */
export const withFee = (ride, fee) => withBill(ride, { fee });

/** @type {(ride: Ride, addressee: Partial<Pick<Bill, 'customer' | 'expenseReference'>>) => Ride} */
export const madeOutTo = (ride, addressee) => withBill(ride, addressee);

/**
 * Gives the very ride for a claim that it has already.
 * @param {Ride} ride
 * @param {Claim} claim
 */
export function withClaim(ride, claim) {
  const { claims } = ride.bill;
  if (claims.some(({ sequence }) => sequence === claim.sequence)) return ride;
  const kept = claimsWith(claims, claim);
  return JSON.stringify(kept) === JSON.stringify(claims) ? ride : withBill(ride, { claims: kept });
}

/**
 * @param {Ride} ride
 * @param {Part} part
 * @param {number} amount
 * @param {Partial<Pick<DeskLine, 'forgiven' | 'waived' | 'isFinal'>> & { staysInReview?: boolean }} [more] Amounts add to those before.
 */
export function withLineSet(
  ride,
  part,
  amount,
  { forgiven = 0, waived = 0, isFinal = false, staysInReview = false } = {},
) {
  if (part === 'ADJUSTMENT') return withBill(ride, { unexplained: Math.max(0, amount) });
  const { desk } = ride.bill;
  const old = desk[part];
  const claim = extrasOf(ride.bill).find(({ kind }) => kind === part)?.claim ?? balanceOf(ride).claimed[part];
  /** @type {DeskLine} */
  const line = {
    ...old,
    amount,
    claim: staysInReview ? amount : (claim ?? 0),
    forgiven: forgiven + (old?.forgiven ?? 0),
    waived: waived + (old?.waived ?? 0),
    isFinal: isFinal || old?.isFinal === true,
  };
  return withBill(ride, { desk: { ...desk, [part]: line } });
}

/**
 * Sets only the kinds that need it, so that dispatch's word still decides the others.
 * @param {Ride} ride
 * @param {Parts} amounts
 * @returns {Ride}
 */
function withExtrasMet(ride, amounts) {
  const unmet = extrasOf(ride.bill).filter(
    ({ kind, amount, isInReview }) => kind in amounts && (amount !== amounts[kind] || isInReview),
  );
  // One that the desk has cut may bring the others within the limit.
  const next = unmet.find(({ kind, claim }) => claim !== amounts[kind]) ?? unmet.at(0);
  return next ? withExtrasMet(withLineSet(ride, next.kind, Number(amounts[next.kind])), amounts) : ride;
}

/**
 * Figures that all stand already are the desk's own from now on, as if it had got there before dispatch.
 * @param {Ride} ride
 * @param {Parts} amounts
 */
export function withExtrasSet(ride, amounts) {
  const met = withExtrasMet(ride, amounts);
  return met !== ride
    ? met
    : entriesIn(amounts).reduce((current, [kind, amount]) => withLineSet(current, kind, amount), ride);
}

/**
 * Lowers lines for good. That says nothing of claims that wait for review, which go on waiting.
 * @param {Ride} ride
 * @param {Parts} cuts
 * @param {{ isWaiver?: boolean, isFinal?: boolean }} [how]
 */
export function forgiving(ride, cuts, { isWaiver = false, isFinal = false } = {}) {
  const { lines } = balanceOf(ride);
  const waiting = extrasOf(ride.bill).filter(({ isInReview }) => isInReview);
  let after = ride;
  for (const [part, cut] of entriesIn(cuts)) {
    const staysInReview = waiting.some(({ kind }) => kind === part);
    const more = { forgiven: cut, waived: isWaiver ? cut : 0, isFinal, staysInReview };
    after = withLineSet(after, part, (lines[part] ?? 0) - cut, more);
  }
  return after;
}

/**
 * Lets the rider off all that has yet to be collected.
 * @param {Ride} ride
 * @param {boolean} [isFinal]
 */
export function withDebtWaived(ride, isFinal = false) {
  const { due, heldBack } = balanceOf(ride);
  return forgiving(ride, partsToCharge(ride, due + heldBack), { isWaiver: true, isFinal });
}

/** @type {(ride: Ride, amount: number) => Ride} */
export const withGoodwill = (ride, amount) => withBill(ride, { goodwill: ride.bill.goodwill + amount });

/**
 * The desk agrees to all that the bill now comes to, which matters only after a restore.
 * @param {Ride} ride
 * @param {number} now
 */
export function approved(ride, now) {
  const { owed, heldBack } = balanceOf(withSalesExplained(ride));
  const at = iso(Math.max(now, Date.parse(ride.bill.restore?.at ?? ride.createdAt)));
  return withBill(ride, { approved: { at, amount: owed + heldBack } });
}

/**
 * What waits for the desk is dropped, for good.
 * @param {Ride} ride
 */
export function withReviewDropped(ride) {
  const kept = liveExtrasOf(ride)
    .filter(({ isInReview }) => isInReview)
    .reduce((current, { kind, amount }) => withLineSet(current, kind, amount, { isFinal: true }), ride);
  return kept.closedAt !== null && balanceOf(kept).heldBack > 0 ? withDebtWaived(kept, true) : kept;
}

/** @type {(ride: Ride, reminders: number) => Ride} */
export const withReminders = (ride, reminders) =>
  withBill(ride, { review: ride.bill.review && { ...ride.bill.review, reminders } });

/**
 * Starts the review's clock when a charge begins to wait, again if a restore holds one back, and ends it when none does.
 * @param {Ride} before
 * @param {Ride} ride
 * @param {number} now
 */
export function withReviewTimed(before, ride, now) {
  const { isInReview, heldBack } = balanceOf(ride);
  const isNewlyHeld = heldBack > 0 && balanceOf(before).heldBack === 0;
  if (isInReview === (ride.bill.review !== null) && !isNewlyHeld) return ride;
  return withBill(ride, { review: isInReview ? { since: iso(now), reminders: 0 } : null });
}

/**
 * Gives the very ride if it knows of this restore, or was booked after it.
 * @param {Ride} ride
 * @param {string | null} at
 * @param {boolean} [hadEnded] The gateway's ledger shows that it had, whatever the backup says.
 */
export function throughRestore(ride, at, hadEnded = false) {
  if (at === null || ride.createdAt > at) return ride;
  const known = ride.bill.restore ?? { at: '', hadEnded: false };
  if (known.at >= at && (known.hadEnded || !hadEnded)) return ride;
  return withBill(ride, {
    restore: { at: known.at > at ? known.at : at, hadEnded: hadEnded || known.hadEnded },
  });
}

/** @type {(movements: Movement[], id: string) => boolean} */
const has = (movements, id) => movements.some(({ transactionId }) => transactionId === id);

/**
 * @param {Ride} ride
 * @param {Pick<Sale, 'transactionId' | 'amount' | 'card' | 'at'>} sale
 * @param {Parts | null} parts Null for one that was made, and mailed about, after the backup that was restored.
 */
export function withSale(ride, sale, parts) {
  const { sales, unexplained } = ride.bill;
  if (has(sales, sale.transactionId)) return ride;
  /** @type {Sale} */
  const recorded = {
    ...sale,
    parts: parts ?? { ADJUSTMENT: sale.amount },
    mail: parts ? 'WAITING' : 'BEFORE_RESTORE',
    number: null,
    undone: null,
    refuses: null,
  };
  return withBill(ride, {
    sales: [...sales, recorded],
    unexplained: unexplained + (parts ? 0 : sale.amount),
  });
}

/**
 * Goodwill that came out of a sale while that was unexplained takes its share of what the sale was for.
 * @param {Refund[]} refunds
 * @param {Sale} sale
 */
function refundsOutOf(refunds, sale) {
  const own = standing(refunds).filter(({ saleId }) => saleId === sale.transactionId);
  const unshared = own.filter(({ reason, parts }) => reason === 'GOODWILL' && parts.ADJUSTMENT);
  let left = less(
    sale.parts,
    added(...own.filter((each) => !unshared.includes(each)).map(({ parts }) => parts)),
  );
  return refunds.map((refund) => {
    if (!unshared.includes(refund)) return refund;
    const parts = shareOf(left, refund.amount);
    left = less(left, parts);
    return { ...refund, parts };
  });
}

/**
 * What was taken for nothing known is put down to the lines that resent events have brought.
 * @param {Ride} ride
 * @returns {Ride}
 */
export function withSalesExplained(ride) {
  const { sales, unexplained } = ride.bill;
  const sale =
    unexplained > 0 && ride.closedAt !== null && standing(sales).find(({ parts }) => parts.ADJUSTMENT);
  if (!sale) return ride;
  const unpaid = { ...unpaidPartsOf(ride), ADJUSTMENT: 0 };
  const found = firstOf(unpaid, Math.min(unexplained, Number(sale.parts.ADJUSTMENT)));
  if (totalOf(found) === 0) return ride;
  const parts = added(less(sale.parts, { ADJUSTMENT: totalOf(found) }), found);
  return withSalesExplained(
    withBill(ride, {
      sales: sales.map((each) => (each === sale ? { ...sale, parts } : each)),
      refunds: refundsOutOf(ride.bill.refunds, { ...sale, parts }),
      unexplained: unexplained - totalOf(found),
    }),
  );
}

/**
 * @param {Ride} ride
 * @param {Omit<Refund, 'number' | 'undone'>} refund
 */
export function withRefund(ride, refund) {
  const { refunds } = ride.bill;
  return has(refunds, refund.transactionId)
    ? ride
    : withBill(ride, { refunds: [...refunds, { ...refund, number: null, undone: null }] });
}

/**
 * Records all that is owed back as paid outside the gateway.
 * @param {Ride} ride
 * @param {number} now
 * @returns {Ride}
 */
export function repaidAnotherWay(ride, now) {
  const next = nextRefund(ride, standing(ride.bill.sales));
  if (!next) return ride;
  const { sale, ...refund } = next;
  const made = { transactionId: `repaid-${randomUUID()}`, saleId: sale.transactionId, at: iso(now) };
  return repaidAnotherWay(withRefund(ride, { ...refund, ...made, via: 'OTHER' }), now);
}

/**
 * A sale or refund that never went through after all. Gives the very ride if it has no such one standing.
 * @param {Ride} ride
 * @param {'sales' | 'refunds'} list
 * @param {string} id
 * @param {{ at: string, why: 'VOIDED' | 'BOUNCED' }} undone
 */
export function withMovementUndone(ride, list, id, undone) {
  /** @type {Movement[]} */
  const movements = ride.bill[list];
  const gone = standing(movements).find(({ transactionId }) => transactionId === id);
  if (!gone) return ride;
  const changed = movements.map((each) =>
    each === gone ? { ...each, undone: { ...undone, number: null } } : each,
  );
  const unexplained = ride.bill.unexplained - (list === 'sales' ? (gone.parts.ADJUSTMENT ?? 0) : 0);
  return withBill(ride, { [list]: changed, unexplained: Math.max(0, unexplained) });
}

/** @type {(ride: Ride, applies: (sale: Sale) => boolean, changes: Partial<Pick<Sale, 'mail' | 'refuses'>>) => Ride} */
export const withSalesMarked = (ride, applies, changes) =>
  withBill(ride, { sales: ride.bill.sales.map((sale) => (applies(sale) ? { ...sale, ...changes } : sale)) });

/**
 * Gives each document that has no number the next of its sequence.
 * @param {Ride} ride
 * @param {{ invoice: () => string, creditNote: () => string }} next
 */
export function numbered(ride, { invoice, creditNote }) {
  /**
   * @template {Movement} M
   * @param {M[]} movements
   * @param {() => string} own
   * @param {() => string} opposite
   */
  const fill = (movements, own, opposite) =>
    movements.map(
      ({ number, undone, ...rest }) =>
        /** @type {M} */ ({
          ...rest,
          number: number ?? own(),
          undone: undone && { ...undone, number: undone.number ?? opposite() },
        }),
    );
  const { sales, refunds } = ride.bill;
  return withBill(ride, {
    sales: fill(sales, invoice, creditNote),
    refunds: fill(refunds, creditNote, invoice),
  });
}
