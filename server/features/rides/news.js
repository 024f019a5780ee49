// What the rider is told of a change, by push and by email.
/** @import { CommonTopic, Job, JobData, MailTopic, Movement, PushTopic } from '../../platform/jobs.js' */
/** @import { Ride } from './record.js' */
import { v7 as newId } from 'uuid';
import { haveSameDetails } from '../../../src/shared/rules/rideDetails.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';

/** @type {MailTopic[]} */
const CHANGE_THE_CALENDAR = ['booked', 'edited', 'moved', 'flightMoved', 'terminal', 'cancelled', 'ending'];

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
const isEdit = (before, after) => after.quoteId !== before.quoteId || !haveSameDetails(before, after);

/**
 * @param {Ride} before
 * @param {Ride} after
 * @returns {CommonTopic[]}
 */
function commonNews(before, after) {
  const isUnasked = !isEdit(before, after);
  const [flight, oldFlight] = [after.followed, before.followed];
  const isLost = flight?.flight.state === 'CANCELLED' || flight?.flight.state === 'DIVERTED';
  return applying([
    [
      isUnasked && after.toldPickupAt !== before.toldPickupAt,
      flight?.movedAt && flight.gap === (oldFlight ?? flight).gap ? 'flightMoved' : 'moved',
    ],
    [isUnasked && isLost && flight?.flight.state !== oldFlight?.flight.state, 'flightLost'],
    [isUnasked && after.meeting?.terminal !== before.meeting?.terminal, 'terminal'],
    [isOpen(before.status) && endedWithoutRider(after), 'ending'],
    [before.payment.declines === 0 && after.payment.declines > 0, 'card'],
    // Tries on the card stop here, so the rider must hear of it even after an ordinary decline.
    [!before.payment.needsAuthentication && after.payment.needsAuthentication, 'card'],
    [!before.remindedOfCard && after.remindedOfCard, 'expiry'],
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
    ({ assignment }) => assignment && assignment.chauffeurFirstName + assignment.plate,
  );
  const { warnedOfWaiting } = after;
  return applying([
    [reached('CONFIRMED') && before.status === 'REQUESTED', 'confirmed'],
    [car === null && oldCar !== null && isBeforeBoarding(after.status), 'unassigned'],
    // The news of an arrival names the car itself.
    [car !== null && car !== oldCar && isBeforeBoarding(after.status) && !reached('ARRIVED'), 'assigned'],
    [reached('EN_ROUTE'), 'enRoute'],
    [reached('ARRIVED'), 'arrived'],
    [warnedOfWaiting !== before.warnedOfWaiting && now < Date.parse(String(warnedOfWaiting)), 'waiting'],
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
 * A receipt for each sale and refund that is new, and for a sale that was voided before it settled.
 * @param {Ride} before
 * @param {Ride} after
 */
function receiptJobs({ payment: old }, { id, payment }) {
  /** @type {(about: MailTopic, list: Movement[], others: Movement[]) => Job[]} */
  const jobs = (about, list, others) =>
    list
      .filter(({ transactionId }) => others.every((other) => other.transactionId !== transactionId))
      .map(({ transactionId, amount }) => mailJob(id, about, { money: { transactionId, amount } }));
  return [
    ...jobs(
      'receipt',
      payment.captures.filter(({ isRestored }) => !isRestored),
      old.captures,
    ),
    ...jobs('refund', payment.refunds, old.refunds),
    // One that failed at settlement is still owed, which the news of the card says.
    ...(payment.declines > old.declines ? [] : jobs('voided', old.captures, payment.captures)),
  ];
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
