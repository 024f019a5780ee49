// Everything that the desk can do to a ride. Each act is a pure function of the ride and a form, so that
// what the confirmation names is what the commit does.
/** @import { MailTopic } from '../../platform/jobs.js' */
/** @import { Extras, Ride } from '../rides/record.js' */
import { LINE_LABELS } from '../../../src/shared/rules/messages.js';
import { sumOf, toDecimal } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import {
  amountCollected,
  amountKept,
  amountOwed,
  amountPaid,
  awaitsItsEnding,
  EXTRA_KINDS,
  extraLines,
  hasExtrasInReview,
  paymentStatusOf,
  refundPending,
  totalOf,
} from '../rides/charge.js';
import { cancelled, movedTo } from '../rides/lifecycle.js';
import { FRESH_START, promiseOf, withPayment } from '../rides/payment.js';
import { isRefundRefused } from '../rides/plan.js';
import { amountIn, refusal } from './typed.js';
import { money } from './words.js';

/**
 * @typedef {{ name: string, label: string, value: string, hint?: string }} Field
 * @typedef {{ after: Ride, amount: number, button: string, effect: string, mail?: MailTopic }} Plan
 *
 * @typedef {object} Act
 * @property {string} title
 * @property {(ride: Ride, now: number) => boolean} isOffered
 * @property {(ride: Ride) => Field[]} [fields]
 * @property {(ride: Ride, form: Record<string, string | undefined>, now: number) => Plan} plan
 */

/** @type {(ride: Ride, amount: number) => string} */
const sum = ({ fare }, amount) => money(amount, fare.currency);

/** @param {Ride} ride */
const cardOf = ({ card }) => `${card.brand} ending ${card.last4}`;

/** @param {Ride} ride */
const refundable = (ride) => amountKept(ride) - refundPending(ride);

/**
 * @param {Ride} ride
 * @param {number} amount
 * @returns {Plan}
 */
const refunding = (ride, amount) => ({
  after: withPayment(ride, { promised: promiseOf(refundPending(ride) + amount) }),
  amount,
  button: `Refund ${sum(ride, amount)}`,
  effect: `${sum(ride, amount)} goes back to the card that paid it, and the rider is emailed. A charge that has not settled yet is refunded once it has, usually overnight. This cannot be undone.`,
});

/** @type {Act} */
const refund = {
  title: 'Refund',
  isOffered: (ride) => !isOpen(ride.status) && refundable(ride) > 0 && !isRefundRefused(ride),
  fields: (ride) => [
    {
      name: 'amount',
      label: `Amount (${ride.fare.currency})`,
      value: toDecimal(refundable(ride), ride.fare.currency),
      hint: `Up to ${sum(ride, refundable(ride))}`,
    },
  ],
  plan(ride, form) {
    const amount = amountIn(form, 'amount', ride.fare.currency);
    if (amount === 0) throw refusal('Enter an amount above zero', 'amount');
    if (amount > refundable(ride))
      throw refusal(`At most ${sum(ride, refundable(ride))} is left to refund`, 'amount');
    return refunding(ride, amount);
  },
};

/** @type {Act} */
const waiveFee = {
  title: 'Waive the fee',
  isOffered: (ride) =>
    ride.cancelFee > 0 && (amountOwed(ride) > 0 || (refundable(ride) > 0 && !isRefundRefused(ride))),
  plan(ride) {
    const isPaid = amountOwed(ride) <= 0;
    const amount = isPaid ? refundable(ride) : ride.cancelFee;
    const button = `Waive ${sum(ride, amount)}`;
    if (isPaid) return { ...refunding(ride, amount), button };
    const effect = `The fee of ${sum(ride, amount)} is not charged, and the rider is emailed.`;
    return {
      after: withPayment({ ...ride, cancelFee: 0 }, FRESH_START),
      amount,
      button,
      effect,
      mail: 'waived',
    };
  },
};

/** @type {Act} */
const writeOff = {
  title: 'Waive what is owed',
  isOffered: (ride) => ride.status === 'COMPLETED' && paymentStatusOf(ride) === 'FAILED',
  plan(ride) {
    const amount = amountOwed(ride);
    return {
      after: withPayment(ride, { ...FRESH_START, asCharged: null, waived: ride.payment.waived + amount }),
      amount,
      button: `Waive ${sum(ride, amount)}`,
      effect: `The unpaid ${sum(ride, amount)} comes off the receipt, the card is no longer tried, and the rider is emailed.`,
      mail: 'waived',
    };
  },
};

/** @type {Act} */
const cancel = {
  title: 'Cancel free',
  isOffered: (ride) => isOpen(ride.status) && !awaitsItsEnding(ride),
  plan: (ride, _form, now) => ({
    after: cancelled(ride, 'OPERATOR', now),
    amount: ride.fare.total,
    button: `Cancel, and charge none of ${sum(ride, ride.fare.total)}`,
    effect:
      'The ride ends with no fee, any hold is released, and dispatch and the rider are told. This cannot be undone.',
  }),
};

/** @type {Act} */
const complete = {
  title: 'Close as completed',
  isOffered: (ride, now) =>
    awaitsItsEnding(ride) ||
    ride.status === 'ON_BOARD' ||
    (isOpen(ride.status) && ride.assignment !== null && now > Date.parse(ride.pickupAt)),
  plan(ride, _form, now) {
    const after = movedTo(ride, 'COMPLETED', now);
    const amount = Math.max(0, amountOwed(after));
    return {
      after,
      amount,
      button: `Close, and charge ${sum(ride, amount)}`,
      effect: `For a ride that was driven, but that dispatch never ended. ${sum(ride, amount)} is charged to the ${cardOf(ride)}. Dispatch is not told.`,
    };
  },
};

/** @param {Ride} ride */
const statedExtras = (ride) => ride.extrasInReview ?? ride.extras;

/** @param {Ride} ride */
const chargedExtras = (ride) => sumOf(extraLines(ride));

/**
 * @param {Ride} ride
 * @param {Extras} extras
 * @param {string} verb
 * @returns {Plan}
 */
function settingExtras(ride, extras, verb) {
  const after = { ...ride, extras, extrasInReview: null };
  const amount = chargedExtras(after);
  const change = amount - chargedExtras(ride);
  const effect =
    change < 0
      ? `${sum(ride, -change)} comes off the receipt, and goes back to the rider if it was paid.`
      : `${sum(ride, change)} more is charged to the ${cardOf(ride)}${isOpen(ride.status) ? ' when the ride ends' : ''}.`;
  return {
    after,
    amount,
    button: `${verb} ${sum(ride, amount)}`,
    effect,
  };
}

/** @type {Act} */
const approveExtras = {
  title: 'Approve extras',
  isOffered: hasExtrasInReview,
  plan: (ride) => settingExtras(ride, statedExtras(ride), 'Approve extras of'),
};

/** @param {Ride} ride */
const statedKinds = (ride) =>
  EXTRA_KINDS.flatMap((kind) => {
    const stated = statedExtras(ride)[kind];
    return stated?.amount ? [{ kind, ...stated }] : [];
  });

/** @type {Act} */
const correctExtras = {
  title: 'Correct extras',
  isOffered: (ride) => (isOpen(ride.status) || ride.status === 'COMPLETED') && statedKinds(ride).length > 0,
  fields: (ride) =>
    statedKinds(ride).map(({ kind, amount }) => ({
      name: kind,
      label: `${LINE_LABELS[kind]} (${ride.fare.currency})`,
      value: toDecimal(amount, ride.fare.currency),
      hint: `Up to ${sum(ride, amount)}`,
    })),
  plan(ride, form) {
    const extras = { ...statedExtras(ride) };
    for (const { kind, amount: most, sequence } of statedKinds(ride)) {
      const amount = amountIn(form, kind, ride.fare.currency);
      if (amount > most)
        throw refusal(`Only dispatch can raise an extra. Enter up to ${sum(ride, most)}`, kind);
      // With its sequence kept, a repeat of dispatch's event does not undo this.
      extras[kind] = { amount, sequence };
    }
    return settingExtras(ride, extras, 'Set extras to');
  },
};

/** @type {Act} */
const repaid = {
  title: 'Mark as repaid another way',
  isOffered: isRefundRefused,
  plan(ride) {
    const excess = Math.max(0, amountPaid(ride) - totalOf(ride));
    const amount = excess + refundPending(ride);
    const asCharged = excess > 0 ? { total: amountCollected(ride), isAbove: true } : ride.payment.asCharged;
    return {
      after: withPayment(ride, { promised: null, asCharged }),
      amount,
      button: `Record ${sum(ride, amount)} as repaid`,
      effect:
        'For a refund that the card cannot take. No money moves, and the receipt keeps what the card paid.',
    };
  },
};

/** @type {Record<string, Act | undefined>} By the last part of their address. */
export const ACTS = {
  'approve-extras': approveExtras,
  'correct-extras': correctExtras,
  refund,
  'waive-fee': waiveFee,
  'write-off': writeOff,
  repaid,
  complete,
  cancel,
};
