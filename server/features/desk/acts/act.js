// An act is a pure function of a ride and a form, so that what the confirmation names is what the commit does.
/** @import { Ride } from '../../rides/record.js' */
import { balanceOf } from '../../rides/bill/balance.js';
import { withSalesExplained } from '../../rides/bill/facts.js';
import { money } from '../words.js';

/**
 * @typedef {{ name: string, label: string, value: string, hint?: string, choices?: [value: string, label: string][] }} Field
 *
 * @typedef {object} Plan
 * @property {Ride} after
 * @property {number} amount
 * @property {string} button
 * @property {string} effect
 * @property {string} [basis] What else must be as it was at the confirmation.
 *
 * @typedef {object} Act
 * @property {string} title
 * @property {(ride: Ride, now: number) => boolean} isOffered
 * @property {(ride: Ride) => Field[]} [fields]
 * @property {boolean} [needsGatewayAtRest] It cannot be done while a call for the ride may yet land.
 * @property {(ride: Ride, form: Record<string, string | undefined>, now: number) => Plan} plan
 */

/** @type {(ride: Ride, amount: number) => string} */
export const sum = ({ bill }, amount) => money(amount, bill.fare.currency);

/** @param {Ride} ride */
export const cardOf = ({ payment: { card } }) => `${card.brand} ending ${card.last4}`;

/**
 * What a change to the bill of a ride that has ended does to the rider's money.
 * @param {Ride} before
 * @param {Ride} after
 */
export function moneyMoved(before, after) {
  const [old, now] = [balanceOf(before), balanceOf(withSalesExplained(after))];
  const [charged, refunded] = [now.due - old.due, now.refundPending - old.refundPending];
  const sentences = [
    charged > 0 && `${sum(after, charged)} more is charged to the ${cardOf(after)}.`,
    charged < 0 && `${sum(after, -charged)} that is unpaid is no longer charged.`,
    refunded > 0 &&
      `${sum(after, refunded)} goes back to the card that paid it, and the rider is emailed. If that charge has not settled, it may take until tomorrow.`,
    refunded < 0 && `The refund that is on its way falls by ${sum(after, -refunded)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No money moves.';
}
