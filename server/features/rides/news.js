// What the rider is told of a change, by push and by email.
/** @import { CommonTopic, Job, JobData, MailTopic, Movement, PushTopic } from '../../platform/jobs.js' */
/** @import { Ride } from './record.js' */
import { v7 as newId } from 'uuid';
import { looksLikeSameCard } from '../../../src/shared/rules/cards.js';
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { haveSameDetails } from '../../../src/shared/rules/rideDetails.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { balanceOf } from './bill/balance.js';
import { paymentStatusOf } from './bill/charge.js';

/** @type {MailTopic[]} */
const CHANGE_THE_CALENDAR = [
  'booked',
  'edited',
  'moved',
  'flightMoved',
  'flightBack',
  'terminal',
  'cancelled',
  'ending',
];

/**
 * @template {string} Topic
 * @param {[applies: boolean, Topic][]} all
 */
const applying = (all) => [...new Set(all.filter(([applies]) => applies).map(([, topic]) => topic))];

/** @param {Ride} ride */
const endedWithoutRider = ({ status, cancelReason }) =>
  status === 'NO_SHOW' ||
  (cancelReason !== null && cancelReason !== 'RIDER' && cancelReason !== 'ACCOUNT_DELETED');

/** @type {(before: Ride, after: Ride) => boolean} */
const isEdit = (before, after) =>
  after.schedule.replans !== before.schedule.replans || !haveSameDetails(before.details, after.details);

/**
 * @param {Ride} before
 * @param {Ride} after
 * @returns {CommonTopic[]}
 */
function commonNews(before, after) {
  const isUnasked = !isEdit(before, after);
  const [loss, oldLoss] = [after, before].map(({ schedule }) => disruptionOf(schedule.followed?.flight));
  // It gives the pickup's time itself.
  const isBack = isUnasked && oldLoss !== null && loss === null;
  return applying([
    [
      isUnasked && !isBack && after.schedule.toldPickupAt !== before.schedule.toldPickupAt,
      after.schedule.movedBy === 'FLIGHT' ? 'flightMoved' : 'moved',
    ],
    [isUnasked && loss !== null && loss !== oldLoss, 'flightLost'],
    [isBack, 'flightBack'],
    [isUnasked && after.itinerary.meeting?.terminal !== before.itinerary.meeting?.terminal, 'terminal'],
    [isOpen(before.status) && endedWithoutRider(after), 'ending'],
    [after.payment.failure !== null && after.payment.failure.since !== before.payment.failure?.since, 'card'],
    // Tries on the card stop here, so the rider must hear of it even after an ordinary decline.
    [!before.payment.needsAuthentication && after.payment.needsAuthentication, 'card'],
    [!before.payment.remindedOfCard && after.payment.remindedOfCard, 'expiry'],
  ]);
}

/**
 * @param {Ride} before
 * @param {Ride} after
 * @param {number} now
 * @returns {PushTopic[]}
 */
function pushNews(before, after, now) {
  /** @param {Ride['status']} status */
  const reached = (status) => after.status === status && before.status !== status;
  const [car, oldCar] = [after, before].map(
    ({ dispatch: { assignment } }) => assignment && assignment.chauffeurFirstName + assignment.plate,
  );
  const { warnedOfWaiting } = after.schedule;
  return applying([
    [reached('CONFIRMED') && before.status === 'REQUESTED', 'confirmed'],
    [car === null && oldCar !== null && isBeforeBoarding(after.status), 'unassigned'],
    // The news of an arrival names the car itself.
    [car !== null && car !== oldCar && isBeforeBoarding(after.status) && !reached('ARRIVED'), 'assigned'],
    [reached('EN_ROUTE'), 'enRoute'],
    [reached('ARRIVED'), 'arrived'],
    [
      warnedOfWaiting !== before.schedule.warnedOfWaiting && now < Date.parse(String(warnedOfWaiting)),
      'waiting',
    ],
    [reached('COMPLETED'), 'completed'],
    [after.thread.lastReply > before.thread.lastReply, 'message'],
  ]);
}

/**
 * @param {string} rideId
 * @param {MailTopic} about
 * @param {Partial<JobData['notice']>} [more]
 * @returns {Job}
 */
export const mailJob = (rideId, about, more) => ({
  name: 'notice',
  data: { rideId, about, id: newId(), ...more },
});

/**
 * One receipt for the sales that a card paid together, one for each refund, and one for a sale that was voided after
 * the rider had heard of it. A sale that failed at settlement is still owed, which the news of the card says.
 * @param {Ride} before
 * @param {Ride} after
 */
function receiptJobs({ bill: old }, { id, bill }) {
  /** @type {<M extends Movement>(list: M[], others: M[], isSo: (movement: M) => boolean) => M[]} */
  const newly = (list, others, isSo) =>
    list.filter(
      (each) =>
        isSo(each) && !others.some((other) => other.transactionId === each.transactionId && isSo(other)),
    );
  /** @type {(about: MailTopic, movements: Movement[]) => Job} */
  const job = (about, movements) =>
    mailJob(id, about, { money: { transactionId: movements[0].transactionId, amount: sumOf(movements) } });

  const paid = newly(bill.sales, old.sales, ({ mail }) => mail === 'QUEUED');
  const voided = newly(
    bill.sales,
    old.sales,
    ({ mail, undone }) => mail !== 'WAITING' && undone?.why === 'VOIDED',
  );
  return [
    ...paid
      .filter((sale) => sale === paid.find(({ card }) => looksLikeSameCard(card, sale.card)))
      .map((first) =>
        job(
          'receipt',
          paid.filter(({ card }) => looksLikeSameCard(card, first.card)),
        ),
      ),
    ...newly(bill.refunds, old.refunds, () => true).map((refund) => job('refund', [refund])),
    ...voided.map((sale) => job('voided', [sale])),
  ];
}

/**
 * What was unpaid has gone without being paid, at the desk's hand or after the rider was asked for it.
 * @param {Ride} before
 * @param {Ride} after
 */
function isLetOff(before, after) {
  const [was, is] = [before, after].map((ride) => balanceOf(ride).due + balanceOf(ride).heldBack);
  return (
    !isOpen(before.status) &&
    was > 0 &&
    is === 0 &&
    after.bill.sales.length === before.bill.sales.length &&
    (after.deskActs > before.deskActs || paymentStatusOf(before) === 'FAILED')
  );
}

/**
 * A ride now is over before an email would be read, so only its receipt is mailed, and what goes wrong.
 * @param {Ride | null} before Null for a new ride.
 * @param {Ride} after
 * @param {number} now
 * @returns {Job[]}
 */
export function newsJobs(before, after, now) {
  const { id: rideId, status } = after;
  const isScheduled = after.type === 'PRE_ARRANGED' || before?.type === 'PRE_ARRANGED';
  /** @param {MailTopic} about */
  const mail = (about) =>
    mailJob(rideId, about, {
      hasCalendar: isScheduled && status !== 'NO_SHOW' && CHANGE_THE_CALENDAR.includes(about),
    });
  if (!before) return isScheduled ? [mail('booked')] : [];

  const common = commonNews(before, after);
  /** @type {MailTopic[]} */
  const own = applying([
    [isScheduled && isEdit(before, after), 'edited'],
    [isScheduled && isOpen(before.status) && after.cancelReason === 'RIDER', 'cancelled'],
    [isLetOff(before, after), 'waived'],
  ]);
  /** @type {Job[]} */
  const pushes = [...pushNews(before, after, now), ...common].map((about) => ({
    name: 'push',
    data: {
      rideId,
      about,
      status,
      at: now,
      message: about === 'message' ? after.thread.lastReply : undefined,
    },
  }));
  return [...pushes, ...[...own, ...common].map(mail), ...receiptJobs(before, after)];
}
