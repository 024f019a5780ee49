/** @import { LineKind } from '../../../../src/shared/rules/types.js' */
/** @import { Parts } from '../../rides/bill/record.js' */
/** @import { Ride } from '../../rides/record.js' */
/** @import { Act } from './act.js' */
import { LINE_LABELS } from '../../../../src/shared/rules/messages.js';
import { toDecimal } from '../../../../src/shared/rules/money.js';
import { isOpen } from '../../../../src/shared/rules/status.js';
import { balanceOf, feeKindOf, feeOf } from '../../rides/bill/balance.js';
import { paymentStatusOf } from '../../rides/bill/charge.js';
import { forgiving, repaidAnotherWay, withDebtWaived, withGoodwill } from '../../rides/bill/facts.js';
import { partsOfLine, shareOf, totalOf } from '../../rides/bill/parts.js';
import { isRefundFailing } from '../../rides/concerns.js';
import { withFreshTries } from '../../rides/payment.js';
import { isRefundRefused } from '../../rides/plan.js';
import { amountIn, refusal } from '../typed.js';
import { moneyMoved, sum } from './act.js';

const GOODWILL = 'GOODWILL';

/** @param {Ride} ride */
function refundable(ride) {
  const { paid, owed } = balanceOf(ride);
  return Math.min(paid, owed);
}

/**
 * @param {Ride} ride
 * @returns {{ kind: LineKind, label: string, parts: Parts }[]}
 */
function refundableLines(ride) {
  const { lines } = balanceOf(ride);
  return /** @type {LineKind[]} */ (Object.keys(LINE_LABELS))
    .map((kind) => ({ kind, parts: partsOfLine(lines, kind) }))
    .filter(({ parts }) => totalOf(parts) > 0)
    .map(({ kind, parts }) => ({
      kind,
      parts,
      label: LINE_LABELS[kind] + (parts.TAX && kind !== 'TAXES_FEES' ? ' with its tax' : ''),
    }));
}

/** @type {Act} */
export const refund = {
  title: 'Refund',
  isOffered: (ride) => !isOpen(ride.status) && refundable(ride) > 0 && !isRefundRefused(ride),
  fields(ride) {
    const lines = refundableLines(ride);
    // Taken for goodwill, a toll's refund would go back again when dispatch corrects the toll.
    const mustChoose = ride.bill.claims.length > 0;
    return [
      {
        name: 'for',
        label: 'What it is for',
        value: mustChoose ? '' : GOODWILL,
        hint: 'A line is lowered by the amount. Goodwill comes on top of any later correction.',
        choices: /** @type {[string, string][]} */ ([
          ...(mustChoose ? [['', 'Choose…']] : []),
          [GOODWILL, 'Goodwill, or the whole ride'],
          ...lines.map(({ kind, label, parts }) => [kind, `${label}, ${sum(ride, totalOf(parts))}`]),
        ]),
      },
      {
        name: 'amount',
        label: `Amount (${ride.bill.fare.currency})`,
        value: mustChoose ? '' : toDecimal(refundable(ride), ride.bill.fare.currency),
        hint: `Up to ${sum(ride, refundable(ride))} in all`,
      },
    ];
  },
  plan(ride, form) {
    const purpose = form.for?.trim().toUpperCase() ?? GOODWILL;
    const line = refundableLines(ride).find(({ kind }) => kind === purpose);
    if (!line && purpose !== GOODWILL)
      throw refusal(
        purpose ? 'Nothing is left to refund of that line' : 'Choose what the refund is for',
        'for',
      );
    const amount = amountIn(form, 'amount', ride.bill.fare.currency);
    const most = Math.min(refundable(ride), line ? totalOf(line.parts) : Infinity);
    if (amount === 0) throw refusal('Enter an amount above zero', 'amount');
    if (amount > most)
      throw refusal(
        `At most ${sum(ride, most)} is left to refund${line ? ` for ${line.label}` : ''}`,
        'amount',
      );
    const after = line ? forgiving(ride, shareOf(line.parts, amount)) : withGoodwill(ride, amount);
    const lead = line
      ? `${line.label}: ${sum(ride, totalOf(line.parts))} becomes ${sum(ride, totalOf(line.parts) - amount)}.`
      : 'This is goodwill, and lowers no line.';
    return {
      after,
      amount,
      basis: line && String(totalOf(line.parts)),
      button:
        balanceOf(ride).due > 0 ? `Take ${sum(ride, amount)} off the bill` : `Refund ${sum(ride, amount)}`,
      effect: `${lead} ${moneyMoved(ride, after)} This cannot be undone.`,
    };
  },
};

/** @type {Act} */
export const waiveFee = {
  title: 'Waive the fee',
  isOffered: (ride) =>
    feeOf(ride) > 0 && balanceOf(ride).owed + balanceOf(ride).heldBack > 0 && !isRefundRefused(ride),
  plan(ride) {
    const { owed, heldBack, paid } = balanceOf(ride);
    const amount = owed + heldBack;
    const button = `Waive ${sum(ride, amount)}`;
    // A fee that was paid stays on the receipt, with its refund beneath it.
    if (paid > 0) {
      const after = withGoodwill(ride, amount);
      return { after, amount, button, effect: `${moneyMoved(ride, after)} This cannot be undone.` };
    }
    const after = withFreshTries(forgiving(ride, { [feeKindOf(ride)]: feeOf(ride) }));
    const effect = `The fee of ${sum(ride, amount)} is not charged, and the rider is emailed.`;
    return { after, amount, button, effect };
  },
};

/** @type {Act} */
export const writeOff = {
  title: 'Waive what is owed',
  isOffered: (ride) =>
    ride.status === 'COMPLETED' && (paymentStatusOf(ride) === 'FAILED' || balanceOf(ride).heldBack > 0),
  plan(ride) {
    const amount = balanceOf(ride).due + balanceOf(ride).heldBack;
    return {
      after: withFreshTries(withDebtWaived(ride)),
      amount,
      button: `Waive ${sum(ride, amount)}`,
      effect: `The unpaid ${sum(ride, amount)} comes off the receipt for good, the card is no longer tried, and the rider is emailed.`,
    };
  },
};

/** @type {Act} */
export const repaid = {
  title: 'Mark as repaid another way',
  isOffered: isRefundFailing,
  needsGatewayAtRest: true,
  plan(ride, _form, now) {
    const amount = balanceOf(ride).refundPending;
    return {
      after: repaidAnotherWay(ride, now),
      amount,
      button: `Record ${sum(ride, amount)} as repaid`,
      effect:
        'For a refund that the card cannot take. No money moves, and the card is no longer tried. The receipt shows it as repaid, and the rider is emailed.',
    };
  },
};
