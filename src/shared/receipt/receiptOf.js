/** @import { ChargeLine, Reservation } from '../rules/types.js' */
import { formatMoney } from '../rules/money.js';
import { cardName, formatInstant, formatWallClock, zoneName } from '../text/format.js';
import { i18n } from '../text/i18n.js';
import { amountDue } from '../text/rideText.js';

/** @typedef {{ label: string, value: string }} Fact */

/**
 * @param {ChargeLine[]} lines
 * @param {string} currency
 * @returns {Fact[]}
 */
export const chargeFacts = (lines, currency) =>
  lines.map(({ kind, amount }) => ({ label: i18n.t(`lines.${kind}`), value: formatMoney(amount, currency) }));

/** @param {Reservation} ride */
function tripFacts({ pickupLocal, pickupTimezone, timeline, classCode, assignment }) {
  const times = /** @type {const} */ (['ON_BOARD', 'COMPLETED', 'CANCELLED', 'NO_SHOW']).flatMap((status) => {
    const at = timeline[status];
    if (!at) return [];
    return {
      label: i18n.t(`receipt.times.${status}`),
      value: formatInstant(at, pickupTimezone, 'dateAndClock'),
    };
  });
  return [
    { label: i18n.t('receipt.bookedFor'), value: formatWallClock(pickupLocal, 'dateAndClock') },
    ...times,
    { label: i18n.t('trip.vehicleClass'), value: i18n.t(`classes.${classCode}`) },
    ...(assignment ? [{ label: i18n.t('receipt.chauffeur'), value: assignment.chauffeurFirstName }] : []),
  ];
}

/**
 * A receipt's words and figures, for the screen and the PDF alike.
 * @param {Reservation} ride
 */
export function receiptOf(ride) {
  const { charge } = ride;
  // The fare or fee is always taken first and in one piece, so any later payment is for extras.
  const payments = charge.payments.map((payment, index) => ({
    label: index === 0 ? cardName(payment) : i18n.t('receipt.extrasOn', { card: cardName(payment) }),
    value: formatMoney(payment.amount, charge.currency),
  }));
  const status = i18n.t(`receipt.paymentStatuses.${charge.paymentStatus}`);
  const refunds = charge.refunds.map(({ amount, at, kind }) => ({
    label: i18n.t(`receipt.refunds.${kind}`, { date: formatInstant(at, ride.pickupTimezone, 'day') }),
    value: formatMoney(-amount, charge.currency),
  }));
  const outstanding =
    charge.due > 0
      ? [{ label: i18n.t('receipt.dueOn', { card: cardName(ride.card) }), value: amountDue(ride) }]
      : [];
  return {
    number: charge.receiptNumber,
    operator: charge.operator,
    summary: [charge.receiptNumber, formatWallClock(ride.pickupLocal, 'date'), status].join(' · '),
    lines: chargeFacts(charge.lines, charge.currency),
    total: {
      label: i18n.t('receipt.totalIn', { currency: charge.currency }),
      value: formatMoney(charge.total, charge.currency),
    },
    payments: [...payments, ...refunds, ...outstanding],
    stops: [
      { label: i18n.t('trip.pickup'), value: ride.pickup.address },
      { label: i18n.t('trip.dropoff'), value: ride.dropoff.address },
    ],
    trip: tripFacts(ride),
    zoneNote: i18n.t('receipt.timesIn', { zone: zoneName(ride.pickupTimezone) }),
  };
}
