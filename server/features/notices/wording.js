// What a rider is told of a ride, by push or by email. Each gives null once it is no longer so.
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Facts, Topic, Wording } from './topic.js' */
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { carName, formatInstant, formatMoney, placeName } from '../../../src/shared/text/format.js';
import { namingGuest } from '../../../src/shared/text/newsText.js';
import { cancelReasonText } from '../../../src/shared/text/rideText.js';
import { iso } from '../../platform/time.js';
import { balanceOf, feeOf } from '../rides/bill/balance.js';
import { paymentStatusOf } from '../rides/bill/charge.js';
import { areAllExtras, commonTo, totalOf } from '../rides/bill/parts.js';
import { cardDueAt, cardExpiresFirst, deadlinesOf, hasChauffeur } from '../rides/deadlines.js';
import { referenceOf } from '../rides/reference.js';
import { reservationOf } from '../rides/view.js';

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

/** @type {(locale: Locale, assignment: NonNullable<Ride['dispatch']['assignment']>) => Record<string, string>} */
const carOf = (locale, assignment) => ({
  chauffeur: assignment.chauffeurFirstName,
  car: carName(locale, assignment),
  plate: assignment.plate,
});

/** @type {(locale: Locale, ride: Ride, instant?: string) => string} */
const timeOf = (locale, ride, instant = ride.schedule.pickupAt) =>
  formatInstant(locale, instant, ride.schedule.timezone, 'dayAndClock');

/** @type {(wording: Wording) => Wording} */
const whileOpen = (wording) => (locale, ride, facts) =>
  isOpen(ride.status) ? wording(locale, ride, facts) : null;

/** @param {Ride} ride */
function following({ schedule: { followed } }) {
  if (!followed) return 'unfollowed';
  return disruptionOf(followed.flight) ?? 'follows';
}

/** @type {(locale: Locale, ride: Ride, name: 'booked' | 'edited') => ReturnType<Wording>} */
function booking(locale, ride, name) {
  const { t } = locale;
  const { changeUntil } = deadlinesOf(ride);
  const flight = ride.details.flightNumber;
  return {
    title: t(`notices.${name}.title`),
    sentences: [
      t('notices.booked.price', {
        total: formatMoney(locale, ride.bill.fare.total, ride.bill.fare.currency),
      }),
      ...(changeUntil && !ride.schedule.followed?.freeToCancel
        ? [
            t(flight ? 'notices.booked.freeToLanding' : 'notices.booked.free', {
              time: timeOf(locale, ride, changeUntil),
            }),
          ]
        : []),
      ...(flight ? [t(`notices.booked.${following(ride)}`, { flight })] : []),
    ],
  };
}

/** @type {Wording} */
export function waiting(locale, ride) {
  const until = deadlinesOf(ride).freeWaitingUntil;
  if (!until || until !== ride.schedule.warnedOfWaiting) return null;
  return notice(locale, 'waiting', { time: formatInstant(locale, until, ride.schedule.timezone, 'clock') });
}

export const flightLost = whileOpen((locale, { schedule: { followed }, details: { flightNumber } }) => {
  const loss = disruptionOf(followed?.flight);
  return (
    loss &&
    notice(locale, loss === 'CANCELLED' ? 'flightCancelled' : 'flightDiverted', { flight: flightNumber })
  );
});

export const flightBack = whileOpen((locale, ride) => {
  if (following(ride) !== 'follows') return null;
  return notice(locale, 'flightBack', { flight: ride.details.flightNumber, time: timeOf(locale, ride) });
});

/** @type {(mover: Ride['schedule']['movedBy'], name: string) => Wording} */
const movedBy = (mover, name) => (locale, ride) =>
  ride.schedule.movedBy === mover
    ? notice(locale, name, { flight: ride.details.flightNumber, time: timeOf(locale, ride) })
    : null;

export const terminal = whileOpen((locale, { itinerary, details: { flightNumber: flight } }) => {
  const meeting = translated(locale, itinerary.meeting);
  if (meeting?.terminalFrom !== 'FLIGHT') return null;
  const { title, sentences } = notice(locale, 'terminal', { flight, place: meeting.terminal });
  return { title, sentences: [...sentences, ...(meeting.instructions ? [meeting.instructions] : [])] };
});

/** @type {Wording} */
export function receipt(locale, { bill }, money) {
  const sale = bill.sales.find(({ transactionId }) => transactionId === money.transactionId);
  if (!sale) return null;
  const values = { ...sale.card, amount: formatMoney(locale, money.amount ?? 0, bill.fare.currency) };
  if (!areAllExtras(sale.parts)) return notice(locale, 'receipt', values);
  const previous = bill.sales[bill.sales.indexOf(sale) - 1];
  const isInItsPlace =
    previous?.undone?.why === 'VOIDED' && totalOf(commonTo(previous.parts, sale.parts)) > 0;
  return notice(locale, isInItsPlace ? 'corrected' : 'extras', values);
}

/** @type {Wording} */
export function confirmed(locale, ride) {
  return notice(
    locale,
    'confirmed',
    { time: timeOf(locale, ride), place: placeName(locale, ride.itinerary.pickup) },
    ride.type === 'ON_DEMAND' ? 'soon' : 'text',
  );
}

/** @type {Wording} */
export function ending(locale, ride) {
  const { cancelReason, cancelNote, bill } = ride;
  const fee = feeOf(ride);
  const { t } = locale;
  const cost =
    fee > 0
      ? t(cancelReason ? 'notices.cancelled.fee' : 'notices.noShow.fee', {
          fee: formatMoney(locale, fee, bill.fare.currency),
        })
      : t('notices.notCharged');
  return cancelReason
    ? {
        title: t('notices.cancelled.title'),
        sentences: [
          String(cancelReasonText(locale, reservationOf(ride))),
          ...(cancelNote ? [cancelNote] : []),
          cost,
        ],
      }
    : { title: t('notices.noShow.title'), sentences: [t('notices.noShow.text'), cost] };
}

/** @type {Wording} */
export function card(locale, ride) {
  if (paymentStatusOf(ride) !== 'FAILED') return null;
  const { status, payment, schedule, bill } = ride;
  const lapses = isOpen(status) && !hasChauffeur(ride);
  const values = {
    ...payment.card,
    amount: formatMoney(locale, balanceOf(ride).due, bill.fare.currency),
    time: lapses && formatInstant(locale, iso(cardDueAt(ride)), schedule.timezone, 'dateAndClock'),
  };
  const variant = lapses ? 'open' : 'assigned';
  return notice(
    locale,
    payment.needsAuthentication ? 'authenticate' : 'declined',
    values,
    isOpen(status) ? variant : 'closed',
  );
}

/** @type {Wording} */
export function refund(locale, { bill }, money) {
  const made = bill.refunds.find(({ transactionId }) => transactionId === money.transactionId);
  const sale = bill.sales.find(({ transactionId }) => transactionId === made?.saleId);
  if (!made || !sale) return null;
  const values = { ...sale.card, amount: formatMoney(locale, made.amount, bill.fare.currency) };
  return notice(locale, 'refund', values, made.via === 'OTHER' ? 'anotherWay' : 'text');
}

export const booked = whileOpen((locale, ride) => booking(locale, ride, 'booked'));
export const edited = whileOpen((locale, ride) => booking(locale, ride, 'edited'));
export const moved = whileOpen(movedBy('DISPATCH', 'moved'));
export const flightMoved = whileOpen(movedBy('FLIGHT', 'flightMoved'));

/** @type {(name: string) => Wording} A car whose chauffeur is not verified is not one to send a rider to. */
const ofCar =
  (name) =>
  (locale, { status, dispatch: { assignment } }) =>
    assignment && isBeforeBoarding(status) ? notice(locale, name, carOf(locale, assignment)) : null;

export const assigned = ofCar('assigned');
export const arrived = ofCar('arrived');

/** @type {Wording} */
export const reassigned = (locale, ride, facts) =>
  ofCar(ride.dispatch.changes.at(-1)?.kind === 'CAR' ? 'newCar' : 'newChauffeur')(locale, ride, facts);

/** @type {Wording} */
export const unassigned = (locale, { status, dispatch }) =>
  dispatch.assignment || !isBeforeBoarding(status) ? null : notice(locale, 'unassigned');

/** @type {Wording} */
export const enRoute = (locale, ride) =>
  notice(locale, 'enRoute', { place: placeName(locale, ride.itinerary.pickup) });

/** @type {Wording} */
export const completed = (locale) => notice(locale, 'completed');

/** @type {Wording} */
export const voided = (locale, { bill: { fare } }, { amount = 0 }) =>
  notice(locale, 'voided', { amount: formatMoney(locale, amount, fare.currency) });

/** @type {Wording} */
export const waived = (locale) => notice(locale, 'waived');

/** @type {Wording} */
export const expiry = (locale, ride) =>
  cardExpiresFirst(ride) ? notice(locale, 'expiry', ride.payment.card) : null;

/** @type {Wording} */
export const message = ({ t }, _ride, { text }) =>
  text ? { title: t('notices.message.title'), sentences: [text] } : null;

/** @type {Wording} A whole answer may not fit in a push. */
export function answer(locale, { id, market }, { text, question = '' }) {
  const { t } = locale;
  if (!text) return null;
  return {
    title: t('mail.answer.subject', { reference: referenceOf(id) }),
    sentences: [t('mail.answer.push')],
    inEmail: [
      text,
      translated(locale, market.operator).name,
      `${t('mail.answer.asked')}\n${question.replace(/^/gm, '> ')}`,
    ],
  };
}

/** @type {Wording} */
export const entryRemoved = ({ t }, { id }) => ({
  title: t('mail.entryRemoved.subject', { reference: referenceOf(id) }),
  sentences: [t('mail.entryRemoved.text')],
});

/**
 * @param {Database} db
 * @param {Topic} topic
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {Facts} facts
 */
export async function wordsFor(db, { lookUp, wording }, locale, ride, facts) {
  const words = wording?.(locale, ride, { ...facts, ...(await lookUp?.(db, ride.id, facts)) });
  return words ? { ...words, title: namingGuest(locale, ride.details, words.title) } : null;
}
