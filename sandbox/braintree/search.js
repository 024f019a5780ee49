/**
 * @typedef {ReturnType<typeof import('./ledger.js').openLedger>} Ledger
 * @typedef {{ min?: string, max?: string }} Period
 *
 * @typedef {object} Search
 * @property {{ is?: string, starts_with?: string }} [order_id] Starts with a ride's id.
 * @property {string[]} [status]
 * @property {Period} [created_at]
 * @property {Period} [submitted_for_settlement_at]
 * @property {Period} [voided_at]
 * @property {string[]} [ids]
 */

/** The gateway cuts a longer answer short, and does not say so. */
const MOST_RESULTS = 50_000;

/**
 * @param {Date | number | undefined} moment
 * @param {Period} [period]
 */
const isWithin = (moment, period) =>
  !period ||
  (moment !== undefined &&
    !(moment < new Date(period.min ?? NaN)) &&
    !(moment > new Date(period.max ?? NaN)));

/**
 * @param {Ledger} ledger
 * @param {Search} search
 */
export function matchingIds(ledger, search) {
  const { is, starts_with: prefix = is } = search.order_id ?? {};
  return (prefix ? ledger.forRideOf(prefix) : ledger.all())
    .filter(
      (transaction) =>
        (is ? transaction.orderId === is : !prefix || transaction.orderId?.startsWith(prefix)) &&
        (search.status?.includes(transaction.status) ?? true) &&
        isWithin(transaction.createdAt, search.created_at) &&
        isWithin(transaction.submittedForSettlementAt, search.submitted_for_settlement_at) &&
        isWithin(transaction.status === 'voided' ? transaction.updatedAt : undefined, search.voided_at),
    )
    .slice(0, MOST_RESULTS)
    .map(({ id }) => id);
}
