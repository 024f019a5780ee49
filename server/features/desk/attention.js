/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Service } from '../../platform/health.js' */
/** @import { Concern } from '../rides/concerns.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Matter } from '../watch/attention.js' */
import { sumOf } from '../../../src/shared/rules/money.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { SERVICES } from '../../platform/health.js';
import { formOf } from '../pages/page.js';
import { DIFFERENCES } from '../payments/reconcile.js';
import { amountOwed } from '../rides/charge.js';
import { chauffeurDueAt } from '../rides/deadlines.js';
import { referenceOf } from '../rides/reference.js';
import { countMatters, ridesWith } from '../watch/attention.js';
import { RIDE_ROW } from './find.js';
import { money, summaryOf, time } from './words.js';

const [FEW, MANY] = [10, 500];

/** @type {Record<Matter, string>} In the order of the page. */
const HEADINGS = {
  SERVICE_DOWN: 'Services that are down',
  UNACCEPTED: 'Not accepted by dispatch',
  UNASSIGNED: 'No chauffeur',
  STUCK: 'Stuck under way',
  PAYMENT_FAILED: 'Failed payments',
  REFUND_FAILED: 'Failed refunds',
  EXTRAS: 'Extras to review',
  QUESTION: "Riders' questions",
  DIFFERENCE: 'Differences from the ledger',
};

/** @type {Record<Concern, (ride: Ride) => string>} */
export const EXPLANATIONS = {
  UNACCEPTED: ({ acceptBy, pickupTimezone }) =>
    `It will be cancelled at ${time(acceptBy, pickupTimezone)} unless dispatch accepts it.`,
  UNASSIGNED: (ride) =>
    `It will be cancelled at ${time(chauffeurDueAt(ride), ride.pickupTimezone)} unless it has a verified chauffeur.`,
  STUCK: ({ heardAt, pickupTimezone }) =>
    `It should have ended. Dispatch's last event was at ${time(heardAt, pickupTimezone)}.`,
  PAYMENT_FAILED(ride) {
    const { payment, fare, status } = ride;
    const amount = `${money(amountOwed(ride), fare.currency)} ${isOpen(status) ? 'could not be held' : 'is unpaid'}`;
    if (payment.declines === 0) return `${amount}: the gateway keeps failing, and is still being tried.`;
    return `${amount}: ${payment.needsAuthentication ? "the bank wants the rider's confirmation" : 'the card was declined'}. The rider has been asked.`;
  },
  REFUND_FAILED: () => 'The gateway does not take a refund. Its calls say why.',
  EXTRAS: ({ extrasInReview, fare }) =>
    `Extras of ${money(sumOf(Object.values(extrasInReview ?? {})), fare.currency)} on a fare of ${money(fare.total, fare.currency)} need your approval before they are charged.`,
};

/**
 * Oldest first.
 * @param {Context} context
 * @param {Matter} matter
 * @param {number} limit
 * @returns {Promise<{ rides?: object[], notes?: { text: string, rideId?: string | null }[] }>}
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
          : { rideId, text: `${referenceOf(rideId)}: ${DIFFERENCES[kind]}.` },
      ),
    };
  }
  if (matter === 'QUESTION') {
    const rows = await db
      .selectFrom('questions')
      .innerJoin('rides', 'rides.id', 'questions.rideId')
      .innerJoin('users', 'users.id', 'rides.userId')
      .select([...RIDE_ROW, 'text'])
      .where('answer', 'is', null)
      .orderBy('at')
      .limit(limit)
      .execute();
    return { rides: rows.map((row) => summaryOf(row, `“${row.text}”`)) };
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
