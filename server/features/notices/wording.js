// What a rider is told of a ride, by push or by email. Each gives null once it is no longer so.
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { MailTopic, PushTopic } from '../../platform/jobs.js' */
/** @import { Ride } from '../rides/record.js' */
import { sumOf } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { addressLines, formatInstant, formatMoney } from '../../../src/shared/text/format.js';
import { amountOwed, extraLines, paymentStatusOf } from '../rides/charge.js';
import { cardExpiresFirst, deadlinesOf } from '../rides/deadlines.js';

/** @typedef {(locale: Locale, ride: Ride, refundId?: string) => { title: string, sentences: string[] } | null} Wording */

/**
 * @param {Locale} locale
 * @param {string} name
 * @param {Record<string, unknown>} [values]
 * @param {string} [variant]
 */
const notice = ({ t }, name, values, variant = 'text') => ({
  title: t(`notices.${name}.title`),
  sentences: [t(`notices.${name}.${variant}`, { replace: values })],
});

/** @param {Ride} ride */
const placeOf = ({ pickup }) => addressLines(pickup.address).name;

/** @param {NonNullable<Ride['assignment']>} assignment */
const carOf = ({ chauffeurFirstName, vehicleColor, vehicleMake, vehicleModel, plate }) => ({
  chauffeur: chauffeurFirstName,
  color: vehicleColor,
  make: vehicleMake,
  model: vehicleModel,
  plate,
});

/** @type {Wording} */
function confirmed(locale, ride) {
  const time = formatInstant(locale, ride.pickupAt, ride.pickupTimezone, 'dayAndClock');
  return notice(
    locale,
    'confirmed',
    { time, place: placeOf(ride) },
    ride.type === 'ON_DEMAND' ? 'soon' : 'text',
  );
}

/** @type {Wording} */
function ending(locale, { cancelReason, cancelNote, cancelFee, fare }) {
  const { t } = locale;
  const cost =
    cancelFee > 0
      ? t('notices.noShow.fee', { fee: formatMoney(locale, cancelFee, fare.currency) })
      : t('notices.notCharged');
  return cancelReason
    ? {
        title: t('notices.cancelled.title'),
        sentences: [t(`cancelReasons.${cancelReason}`), ...(cancelNote ? [cancelNote] : []), cost],
      }
    : { title: t('notices.noShow.title'), sentences: [t('notices.noShow.text'), cost] };
}

/** @type {Wording} */
function card(locale, ride) {
  if (paymentStatusOf(ride) !== 'FAILED') return null;
  const { fare, status, payment, pickupTimezone } = ride;
  const until = isOpen(status) && deadlinesOf(ride).changeUntil;
  const values = {
    ...ride.card,
    amount: formatMoney(locale, until ? fare.total : amountOwed(ride), fare.currency),
    time: until && formatInstant(locale, until, pickupTimezone, 'dateAndClock'),
  };
  return notice(
    locale,
    payment.needsAuthentication ? 'authenticate' : 'declined',
    values,
    until ? 'open' : 'closed',
  );
}

/** @type {Wording} */
function refund(locale, { payment, fare }, refundId) {
  const made = payment.refunds.find(({ transactionId }) => transactionId === refundId);
  const sale = payment.captures.find(({ transactionId }) => transactionId === made?.refundedId);
  if (!made || !sale) return null;
  return notice(locale, 'refund', { ...sale.card, amount: formatMoney(locale, made.amount, fare.currency) });
}

/** @type {Record<Exclude<PushTopic | MailTopic, 'message'>, Wording>} */
export const WORDINGS = {
  confirmed,
  assigned: (locale, { assignment }) => assignment && notice(locale, 'assigned', carOf(assignment)),
  enRoute: (locale, ride) => notice(locale, 'enRoute', { place: placeOf(ride) }),
  // A car whose chauffeur is not verified is not one to send a rider to.
  arrived: (locale, { assignment }) => assignment && notice(locale, 'arrived', carOf(assignment)),
  completed: (locale) => notice(locale, 'completed'),
  unassigned: (locale, { assignment }) => (assignment ? null : notice(locale, 'unassigned')),
  moved: (locale, { status, pickupAt, pickupTimezone }) =>
    isOpen(status)
      ? notice(locale, 'moved', { time: formatInstant(locale, pickupAt, pickupTimezone, 'dayAndClock') })
      : null,
  extras: (locale, ride) =>
    notice(locale, 'extras', {
      ...ride.card,
      amount: formatMoney(locale, sumOf(extraLines(ride)), ride.fare.currency),
    }),
  waived: (locale) => notice(locale, 'waived'),
  refund,
  ending,
  card,
  expiry: (locale, ride) => (cardExpiresFirst(ride) ? notice(locale, 'expiry', ride.card) : null),
};

/**
 * Says whose ride it is, since an assistant has several at once.
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {string} title
 */
export const headline = ({ t }, { passengerName: name }, title) =>
  name === null ? title : t('notices.forGuest', { name, title });
