/** @import { Locale } from './locale.js' */
/** @import { ChargeLine, Reservation } from '../rules/types.js' */
import { isExtra } from '../rules/lines.js';
import { translated } from '../rules/translations.js';
import {
  addressOf,
  capitalised,
  cardName,
  formatInstant,
  formatMoney,
  formatWallClock,
  zoneName,
} from './format.js';
import { amountDue } from './rideText.js';

/** @typedef {{ label: string, value: string, detail?: string }} Fact `detail` goes in small print under the label. */

/**
 * The fact, or none if it has no value.
 * @param {string} label
 * @param {string | null | undefined | false} value
 * @returns {Fact[]}
 */
export const given = (label, value) => (value ? [{ label, value }] : []);

/**
 * @param {Locale} locale
 * @param {Reservation['charge']['customer']} customer
 */
export const customerFacts = (locale, { name, billingDetails }) => [
  ...given(locale.t('billing.name'), name),
  ...given(locale.t('billing.details'), billingDetails),
];

/**
 * @param {Locale} locale
 * @param {ChargeLine[]} lines
 * @param {string} currency
 * @returns {Fact[]}
 */
export const chargeFacts = (locale, lines, currency) =>
  lines.map((line) => ({
    label: translated(locale, line).name ?? locale.t(`lines.${line.kind}`),
    value: formatMoney(locale, line.amount, currency),
  }));

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 */
function tripFacts(
  locale,
  { pickupLocal, pickupTimezone, timeline, classCode, assignment, passengerName, flightNumber, charge },
) {
  const times = /** @type {const} */ (['ON_BOARD', 'COMPLETED', 'CANCELLED', 'NO_SHOW']).flatMap((status) => {
    const at = timeline[status];
    if (!at) return [];
    return {
      label: locale.t(`receipt.times.${status}`),
      value: formatInstant(locale, at, pickupTimezone, 'dateAndClock'),
    };
  });
  return [
    ...given(locale.t('passenger.title'), passengerName),
    ...given(locale.t('flight.title'), flightNumber),
    { label: locale.t('receipt.bookedFor'), value: formatWallClock(locale, pickupLocal, 'dateAndClock') },
    ...times,
    ...given(
      locale.t('receipt.waitingCharged'),
      charge.waitingMinutes !== null && locale.t('receipt.minutes', { minutes: charge.waitingMinutes }),
    ),
    { label: locale.t('trip.vehicleClass'), value: locale.t(`classes.${classCode}`) },
    ...given(locale.t('receipt.chauffeur'), assignment?.chauffeurFirstName),
  ];
}

/**
 * @param {Locale} locale
 * @param {Reservation} ride
 * @returns {Fact[]}
 */
export const documentFacts = (locale, { charge: { documents, currency }, pickupTimezone }) =>
  documents.map(({ type, number, cites, at, amount, tax }) => ({
    label: locale.t(`receipt.documents.${type}`, { number }),
    detail: [
      capitalised(formatInstant(locale, at, pickupTimezone, 'date')),
      cites && locale.t('receipt.documents.cites', { number: cites }),
      tax > 0 && locale.t('receipt.documents.tax', { amount: formatMoney(locale, tax, currency) }),
    ]
      .filter(Boolean)
      .join(' · '),
    value: formatMoney(locale, type === 'INVOICE' ? amount : -amount, currency),
  }));

/**
 * A receipt's words and figures, for the screen, the PDF and the email alike.
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export function receiptOf(locale, ride) {
  const { charge } = ride;
  const payments = charge.payments.map((payment) => {
    const card = cardName(locale, payment);
    const isForExtras = payment.paidFor.length > 0 && payment.paidFor.every(isExtra);
    return {
      label: isForExtras ? locale.t('receipt.extrasOn', { card }) : card,
      value: formatMoney(locale, payment.amount, charge.currency),
    };
  });
  const status = locale.t(`receipt.paymentStatuses.${charge.paymentStatus}`);
  const headline = [charge.receiptNumber, formatWallClock(locale, ride.pickupLocal, 'date'), status];
  const refunds = charge.refunds.map(({ amount, at, kind, toCard }) => ({
    label: locale.t(`receipt.refunds.${toCard ? kind : 'anotherWay'}`, {
      date: formatInstant(locale, at, ride.pickupTimezone, 'day'),
    }),
    value: formatMoney(locale, -amount, charge.currency),
  }));
  const onItsWay =
    charge.refundPending > 0
      ? [
          {
            label: locale.t('receipt.refundPending'),
            value: formatMoney(locale, -charge.refundPending, charge.currency),
          },
        ]
      : [];
  const { name, address, taxId, licence } = translated(locale, charge.operator);
  const outstanding =
    charge.due > 0
      ? [
          {
            label: locale.t('receipt.dueOn', { card: cardName(locale, ride.card) }),
            value: amountDue(locale, ride),
          },
        ]
      : [];
  return {
    number: charge.receiptNumber,
    operator: {
      name,
      details: [
        address,
        ...(taxId ? [locale.t('receipt.taxId', { taxId })] : []),
        ...(licence ? [locale.t('receipt.licence', { licence })] : []),
      ],
    },
    headline,
    summary: headline.join(' · '),
    customer: [
      ...customerFacts(locale, charge.customer),
      ...given(locale.t('billing.reference'), charge.expenseReference),
    ],
    lines: chargeFacts(locale, charge.lines, charge.currency),
    total: {
      label: locale.t('receipt.totalIn', { currency: charge.currency }),
      value: formatMoney(locale, charge.total, charge.currency),
    },
    payments: [...payments, ...refunds, ...onItsWay, ...outstanding],
    documents: documentFacts(locale, ride),
    chargeNote: charge.extrasInReview ? locale.t('receipt.extrasInReview') : null,
    paymentNote: charge.refundPending > 0 ? locale.t('receipt.refundPendingNote') : null,
    stops: [
      { label: locale.t('trip.pickup'), value: addressOf(locale, ride.pickup) },
      { label: locale.t('trip.dropoff'), value: addressOf(locale, ride.dropoff) },
    ],
    trip: tripFacts(locale, ride),
    zoneNote: locale.t('receipt.timesIn', { zone: zoneName(locale, ride.pickupTimezone) }),
  };
}
