/** @import { Extra } from '../../rides/bill/extras.js' */
/** @import { Ride } from '../../rides/record.js' */
/** @import { Act } from './act.js' */
import { LINE_LABELS } from '../../../../src/shared/rules/messages.js';
import { sumOf, toDecimal } from '../../../../src/shared/rules/money.js';
import { isOpen } from '../../../../src/shared/rules/status.js';
import { partsToCharge } from '../../rides/bill/allocation.js';
import { balanceOf, liveExtrasOf, standing } from '../../rides/bill/balance.js';
import { approved, withExtrasSet } from '../../rides/bill/facts.js';
import { areAllExtras } from '../../rides/bill/parts.js';
import { minutesOverFree } from '../../rides/waiting.js';
import { amountIn, refusal } from '../typed.js';
import { cardOf, moneyMoved, sum } from './act.js';

/** @param {Ride} ride */
const changeable = (ride) => liveExtrasOf(ride).filter(({ most, isInReview }) => most > 0 || isInReview);

/**
 * Names each line that changes, and warns of one that rises after the rider was told that it had fallen.
 * @param {Ride} ride
 * @param {Record<string, number>} amounts
 */
function changesTo(ride, amounts) {
  const { sales, refunds } = ride.bill;
  const givenBack = [
    ...standing(refunds).filter(({ reason }) => reason === 'LINES'),
    ...sales.filter(({ undone }) => undone?.why === 'VOIDED'),
  ];
  return changeable(ride)
    .filter(({ kind, amount }) => amounts[kind] !== amount)
    .map(({ kind, amount }) => {
      const wasTold = amounts[kind] > amount && givenBack.some(({ parts }) => parts[kind]);
      return `${LINE_LABELS[kind]}: ${sum(ride, amount)} becomes ${sum(ride, amounts[kind])}${wasTold ? ', though the rider was told that money for it had gone back' : ''}.`;
    });
}

/**
 * @param {Ride} ride
 * @param {(extra: Extra) => number} amountFor
 * @param {number} now
 */
function settingExtras(ride, amountFor, now) {
  const amounts = Object.fromEntries(changeable(ride).map((extra) => [extra.kind, amountFor(extra)]));
  const set = withExtrasSet(ride, amounts);
  // A fare that a restore holds back is not agreed to along with the extras.
  const holdsFare =
    !isOpen(ride.status) &&
    balanceOf(set).heldBack > 0 &&
    !areAllExtras(partsToCharge(set, balanceOf(set).heldBack));
  const after = holdsFare ? set : approved(set, now);
  const amount = sumOf(
    liveExtrasOf(after).filter(({ kind }) => kind !== 'WAITING' || minutesOverFree(after) > 0),
  );
  const effect = isOpen(ride.status)
    ? `${sum(ride, amount)} of extras is charged to the ${cardOf(ride)} when the ride ends.`
    : moneyMoved(ride, after) + (holdsFare ? ' What the restore holds back still needs your approval.' : '');
  return { after, amount, effect: [...changesTo(ride, amounts), effect].join(' ') };
}

/** @type {Act} */
export const approveExtras = {
  title: 'Approve extras',
  isOffered: (ride) => balanceOf(ride).isInReview && balanceOf(ride).heldBack === 0,
  plan(ride, _form, now) {
    const plan = settingExtras(ride, ({ isInReview, most, amount }) => (isInReview ? most : amount), now);
    return { ...plan, button: `Approve extras of ${sum(ride, plan.amount)}` };
  },
};

/** @type {Act} */
export const approveCharge = {
  title: 'Approve the charge',
  isOffered: (ride) => !isOpen(ride.status) && balanceOf(ride).heldBack > 0,
  plan(ride, _form, now) {
    const after = approved(ride, now);
    const amount = balanceOf(ride).heldBack;
    return {
      after,
      amount,
      button: `Charge ${sum(ride, amount)}`,
      effect: `${moneyMoved(ride, after)} First make sure that it was not waived, refunded or corrected after the backup.`,
    };
  },
};

/**
 * @param {Ride} ride
 * @param {Extra} extra
 */
function limitOf(ride, { claim, most }) {
  const claimed = `Dispatch claims ${sum(ride, claim)}`;
  return most === claim
    ? `${claimed}, and only dispatch can raise that`
    : `${claimed}, but what was refunded, waived or dropped is not charged again`;
}

/** @type {Act} */
export const correctExtras = {
  title: 'Correct extras',
  isOffered: (ride) => changeable(ride).length > 0,
  fields: (ride) =>
    changeable(ride).map((extra) => {
      const { currency } = ride.bill.fare;
      const isUnjudged = extra.isInReview && !ride.bill.desk[extra.kind];
      return {
        name: extra.kind,
        label: `${LINE_LABELS[extra.kind]} (${currency})`,
        value: toDecimal(isUnjudged ? extra.most : extra.amount, currency),
        hint: `Up to ${sum(ride, extra.most)}. ${limitOf(ride, extra)}.`,
      };
    }),
  plan(ride, form, now) {
    /** @param {Extra} extra */
    function typed(extra) {
      const amount = amountIn(form, extra.kind, ride.bill.fare.currency);
      if (amount > extra.most)
        throw refusal(`${limitOf(ride, extra)}. Enter up to ${sum(ride, extra.most)}`, extra.kind);
      return amount;
    }
    const plan = settingExtras(ride, typed, now);
    return { ...plan, button: `Set extras to ${sum(ride, plan.amount)}` };
  },
};
