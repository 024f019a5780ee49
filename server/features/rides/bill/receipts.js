// When a sale's receipt is mailed. It waits for a sale that is about to follow, so that a fare and its toll are one email.
/** @import { Ride } from '../record.js' */
/** @import { Sale } from './record.js' */
import { MINUTE } from '../../../../src/shared/rules/limits.js';
import { balanceOf } from './balance.js';
import { withSalesMarked } from './facts.js';

const LONGEST_WAIT = 2 * MINUTE;

/** @param {Sale} sale */
const awaitsReceipt = ({ mail, undone }) => mail === 'WAITING' && !undone;

/** @param {Ride} ride */
export function receiptDueAt(ride) {
  const sale = ride.bill.sales.find(awaitsReceipt);
  if (!sale) return Infinity;
  const { declines, setbacks } = ride.payment;
  const isMoreComing = balanceOf(ride).due > 0 && declines + setbacks === 0;
  return isMoreComing ? Date.parse(sale.at) + LONGEST_WAIT : 0;
}

/** @type {(ride: Ride, now: number) => Ride} */
export const withReceiptsQueued = (ride, now) =>
  receiptDueAt(ride) <= now ? withSalesMarked(ride, awaitsReceipt, { mail: 'QUEUED' }) : ride;
