/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Service } from '../../platform/health.js' */
/** @import { Concern } from '../rides/concerns.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Matter } from '../monitoring/attention.js' */
import { sumOf } from '../../../src/shared/rules/money.js';
import { isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { SERVICES } from '../../platform/health.js';
import { formOf } from '../pages/page.js';
import { DIFFERENCES } from '../payments/reconcile.js';
import { NEEDS_ANSWER } from '../questions/questions.js';
import { balanceOf, liveExtrasOf } from '../rides/bill/balance.js';
import { chauffeurDueAt, hasChauffeur, REVIEW_LIFE } from '../rides/deadlines.js';
import { referenceOf } from '../rides/reference.js';
import { awaitsFlight } from '../rides/waiting.js';
import { countMatters, ridesWith } from '../monitoring/attention.js';
import { sum } from './acts/act.js';
import { RIDE_ROW } from './find.js';
import { money, summaryOf, time } from './words.js';

const [FEW, MANY] = [10, 500];

/** @type {Record<Matter, string>} In the order of the page. */
const HEADINGS = {
  SERVICE_DOWN: 'Services that are down',
  UNACCEPTED: 'Not accepted by dispatch',
  UNASSIGNED: 'No chauffeur',
  FLIGHT_LOST: 'Flight cancelled or diverted',
  STUCK: 'Stuck under way',
  PAYMENT_FAILED: 'Failed payments',
  REFUND_FAILED: 'Failed refunds',
  DEBT: 'Failed refunds to deleted accounts',
  EXTRAS: 'Extras to review',
  RESTORED: 'To check after a restore',
  QUESTION: "Riders' questions",
  DIFFERENCE: 'Differences from the ledger',
};

/** @param {Ride} ride */
const droppedAt = ({ bill: { review }, schedule }) =>
  review
    ? `Unreviewed, the charge is dropped on ${time(Date.parse(review.since) + REVIEW_LIFE, schedule.timezone)}.`
    : '';

/** @type {Record<Concern, (ride: Ride) => string>} */
export const EXPLANATIONS = {
  UNACCEPTED: ({ schedule }) =>
    `It will be cancelled at ${time(schedule.acceptBy, schedule.timezone)} unless dispatch accepts it.`,
  UNASSIGNED: (ride) =>
    `It will be cancelled at ${time(chauffeurDueAt(ride), ride.schedule.timezone)} unless it has a verified chauffeur.`,
  FLIGHT_LOST: ({ details, schedule }) =>
    `Flight ${details.flightNumber} is ${schedule.followed?.flight.state.toLowerCase()}, and nobody has boarded. Unless the rider still wants the car, cancel it free.`,
  STUCK(ride) {
    const why =
      isBeforeBoarding(ride.status) && awaitsFlight(ride)
        ? 'Nobody has boarded, and the flight is not known to have landed'
        : 'It should have ended';
    return `${why}. Dispatch's last event was at ${time(ride.dispatch.heardAt, ride.schedule.timezone)}.`;
  },
  PAYMENT_FAILED(ride) {
    const { payment, status } = ride;
    const amount = `${sum(ride, balanceOf(ride).due)} ${isOpen(status) ? 'could not be held' : 'is unpaid'}`;
    if (payment.declines === 0) return `${amount}: the gateway keeps failing, and is still being tried.`;
    const why = payment.needsAuthentication
      ? "the bank wants the rider's confirmation"
      : 'the card was declined';
    const next =
      isOpen(status) && hasChauffeur(ride)
        ? ' It has a chauffeur, so it goes ahead unless you cancel it.'
        : '';
    return `${amount}: ${why}. The rider has been asked.${next}`;
  },
  REFUND_FAILED: (ride) =>
    `The gateway does not take a refund of ${sum(ride, balanceOf(ride).refundPending)}. Its calls say why.`,
  EXTRAS(ride) {
    const waiting = liveExtrasOf(ride).filter(({ isInReview }) => isInReview);
    const claimed = sum(ride, sumOf(waiting.map(({ claim }) => ({ amount: claim }))));
    const why = waiting.some(({ kind }) => ride.bill.desk[kind])
      ? 'are above what stood after the desk acted. Approve them, or keep that figure with Correct extras'
      : `on a fare of ${sum(ride, ride.bill.fare.total)} need your approval before they are charged`;
    return `Extras of ${claimed} ${why}. ${droppedAt(ride)}`;
  },
  RESTORED: (ride) =>
    isOpen(ride.status)
      ? 'It gave up its hold after the backup that was restored, so it was probably cancelled. Ask dispatch or the rider. No hold is placed meanwhile.'
      : `It had ended when the database was restored, so ${sum(ride, balanceOf(ride).heldBack)} more may have been waived or corrected. It needs your approval. ${droppedAt(ride)}`,
};

/**
 * Oldest first.
 * @param {Context} context
 * @param {Matter} matter
 * @param {number} limit
 * @returns {Promise<{ rides?: object[], notes?: { text: string, link?: string }[] }>}
 */
async function itemsOf(context, matter, limit) {
  const { db } = context;
  if (matter === 'SERVICE_DOWN') {
    const down = await db
      .selectFrom('services')
      .select(['name', 'failingSince', 'failedAt'])
      .where('isDown', '=', true)
      .execute();
    return {
      notes: down.map(({ name, failingSince, failedAt }) => ({
        text: `${SERVICES[/** @type {Service} */ (name)]} has failed since ${time(String(failingSince), 'UTC')} UTC, last at ${time(String(failedAt), 'UTC')}.`,
      })),
    };
  }
  if (matter === 'DIFFERENCE') {
    const rows = await db
      .selectFrom('differences')
      .select(['rideId', 'kind'])
      .where('kind', '<>', 'REFUND_REFUSED')
      .orderBy('foundAt')
      .limit(limit)
      .execute();
    return {
      notes: rows.map(({ rideId, kind }) =>
        kind === 'NO_RIDE'
          ? { text: `Order ${rideId}: ${DIFFERENCES[kind]}.` }
          : { link: `/desk/rides/${rideId}`, text: `${referenceOf(rideId)}: ${DIFFERENCES[kind]}.` },
      ),
    };
  }
  if (matter === 'DEBT') {
    const rows = await db
      .selectFrom('debts')
      .select(['id', 'receiptNumber', 'amount', 'currency', 'saleIds'])
      .orderBy('since')
      .limit(limit)
      .execute();
    return {
      notes: rows.map(({ id, receiptNumber, amount, currency, saleIds }) => ({
        link: `/desk/debts/${id}/repaid`,
        text: `${money(amount, currency)} is still owed on receipt ${receiptNumber}, whose rider has been erased. Look at ${saleIds.join(' and ')} in Braintree's panel, repay it, and record that here.`,
      })),
    };
  }
  if (matter === 'QUESTION') {
    const rows = await db
      .selectFrom('questions')
      .innerJoin('rides', 'rides.id', 'questions.rideId')
      .innerJoin('users', 'users.id', 'rides.userId')
      .select([...RIDE_ROW, 'text', 'bouncedAt'])
      .where(NEEDS_ANSWER)
      .orderBy('at')
      .limit(limit)
      .execute();
    return {
      rides: rows.map((row) => summaryOf(row, `“${row.text}”${row.bouncedAt ? ' The answer bounced.' : ''}`)),
    };
  }
  const rows = await ridesWith(context, [matter])
    .innerJoin('users', 'users.id', 'rides.userId')
    .select(RIDE_ROW)
    .orderBy('concernAt')
    .limit(limit)
    .execute();
  return { rides: rows.map((row) => summaryOf(row, EXPLANATIONS[matter](row.record))) };
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function attentionRoutes(desk, context) {
  desk.get('/', { config: { desk: true } }, async (request, reply) => {
    const { only } = formOf(request);
    const counts = await countMatters(context);
    const matters = /** @type {Matter[]} */ (Object.keys(HEADINGS)).filter(
      (matter) => counts[matter] > 0 && matter === (only ?? matter),
    );
    const shown = only ? MANY : FEW;
    const sections = await Promise.all(
      matters.map(async (matter) => ({
        matter,
        heading: HEADINGS[matter],
        count: counts[matter],
        ...(await itemsOf(context, matter, shown)),
      })),
    );
    return reply.view('desk/views/attention', { sections, shown, only });
  });
}
