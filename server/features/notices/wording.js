// What a rider is told of a ride, by push or by email. Each gives null once it is no longer so.
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { MailTopic, Movement, PushTopic } from '../../platform/jobs.js' */
/** @import { Ride } from '../rides/record.js' */
import { isOpen } from '../../../src/shared/rules/status.js';
import { addressLines, formatInstant, formatMoney } from '../../../src/shared/text/format.js';
import { amountOwed, paymentStatusOf } from '../rides/charge.js';
import { cardExpiresFirst, deadlinesOf } from '../rides/deadlines.js';

/** @typedef {(locale: Locale, ride: Ride, money?: Movement) => { title: string, sentences: string[] } | null} Wording */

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

/** @type {(locale: Locale, ride: Ride, instant?: string) => string} */
const timeOf = (locale, ride, instant = ride.pickupAt) =>
  formatInstant(locale, instant, ride.pickupTimezone, 'dayAndClock');

/** @type {(wording: Wording) => Wording} */
const whileOpen = (wording) => (locale, ride) => (isOpen(ride.status) ? wording(locale, ride) : null);

/** @type {(locale: Locale, ride: Ride, name: 'booked' | 'edited') => ReturnType<Wording>} */
function booking(locale, ride, name) {
  const { t } = locale;
  const { changeUntil } = deadlinesOf(ride);
  return {
    title: t(`notices.${name}.title`),
    sentences: [
      t('notices.booked.price', { total: formatMoney(locale, ride.fare.total, ride.fare.currency) }),
      ...(changeUntil ? [t('notices.booked.free', { time: timeOf(locale, ride, changeUntil) })] : []),
      ...(ride.followed ? [t('notices.booked.follows', { flight: ride.flightNumber })] : []),
    ],
  };
}

/** @type {Wording} */
function waiting(locale, ride) {
  const until = deadlinesOf(ride).freeWaitingUntil;
  if (!until || until !== ride.warnedOfWaiting) return null;
  return notice(locale, 'waiting', { time: formatInstant(locale, until, ride.pickupTimezone, 'clock') });
}

/** @type {Wording} */
function flightLost(locale, { followed, flightNumber }) {
  const state = followed?.flight.state;
  if (state !== 'CANCELLED' && state !== 'DIVERTED') return null;
  return notice(locale, state === 'CANCELLED' ? 'flightCancelled' : 'flightDiverted', {
    flight: flightNumber,
  });
}

/** @type {Wording} */
function terminal(locale, { meeting, followed, flightNumber: flight }) {
  const place = meeting?.terminal ?? locale.t('notices.terminal.named', { code: followed?.flight.terminal });
  const { title, sentences } = notice(locale, 'terminal', { flight, place });
  return { title, sentences: [...sentences, ...(meeting?.instructions ? [meeting.instructions] : [])] };
}

/** @type {Wording} */
function receipt(locale, { payment, fare }, money) {
  const sale = payment.captures.find(({ transactionId }) => transactionId === money?.transactionId);
  if (!sale) return null;
  const values = { ...sale.card, amount: formatMoney(locale, sale.amount, fare.currency) };
  return notice(locale, sale === payment.captures[0] ? 'receipt' : 'extras', values);
}

/** @type {Wording} */
function confirmed(locale, ride) {
  return notice(
    locale,
    'confirmed',
    { time: timeOf(locale, ride), place: placeOf(ride) },
    ride.type === 'ON_DEMAND' ? 'soon' : 'text',
  );
}

/** @type {Wording} */
function ending(locale, { cancelReason, cancelNote, cancelFee, fare }) {
  const { t } = locale;
  const cost =
    cancelFee > 0
      ? t(cancelReason ? 'notices.cancelled.fee' : 'notices.noShow.fee', {
          fee: formatMoney(locale, cancelFee, fare.currency),
        })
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
function refund(locale, { payment, fare }, money) {
  const made = payment.refunds.find(({ transactionId }) => transactionId === money?.transactionId);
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
  waiting,
  moved: whileOpen((locale, ride) => notice(locale, 'moved', { time: timeOf(locale, ride) })),
  flightMoved: whileOpen((locale, ride) =>
    notice(locale, 'flightMoved', { flight: ride.flightNumber, time: timeOf(locale, ride) }),
  ),
  flightLost: whileOpen(flightLost),
  terminal: whileOpen(terminal),
  booked: whileOpen((locale, ride) => booking(locale, ride, 'booked')),
  edited: whileOpen((locale, ride) => booking(locale, ride, 'edited')),
  cancelled: ending,
  receipt,
  voided: (locale, { fare }, money) =>
    notice(locale, 'voided', { amount: formatMoney(locale, money?.amount ?? 0, fare.currency) }),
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
