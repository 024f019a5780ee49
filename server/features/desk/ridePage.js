/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Ride } from '../rides/record.js' */
import { found } from '../../platform/problem.js';
import { messagesOf } from '../messages/thread.js';
import { formOf } from '../pages/page.js';
import { questionsOf } from '../questions/questions.js';
import { balanceOf, liveExtrasOf } from '../rides/bill/balance.js';
import { concernsOf } from '../rides/concerns.js';
import { marketOfRide } from '../rides/market.js';
import { isRefundRefused } from '../rides/plan.js';
import { findRideAndRider } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { sum } from './acts/act.js';
import { ACTS } from './acts/all.js';
import { EXPLANATIONS } from './attention.js';
import { auditRecords } from './audit.js';
import { idIn } from './typed.js';
import { flightOf } from './words.js';

/** A ride that has failed for days has a call a minute. */
const MOST_CALLS = 1000;

/** @param {Ride} ride */
function refundNews(ride) {
  const { refundPending } = balanceOf(ride);
  if (refundPending === 0) return null;
  const lead = `A refund of ${sum(ride, refundPending)}`;
  if (isRefundRefused(ride)) return `${lead} was refused by the gateway. Repay the rider another way.`;
  return ride.payment.refundWait?.failures === 0
    ? `${lead} is waiting for settlement of the charge, usually overnight. It then goes by itself.`
    : `${lead} is on its way. If the charge has not settled, it waits for settlement.`;
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function ridePageRoutes(desk, { db, markets, now }) {
  desk.get('/rides/:id', { config: { desk: true } }, async (request, reply) => {
    const id = idIn(request.params);
    const { record, ...rider } = found(await findRideAndRider(db, id));
    const [messages, questions, calls, audit] = await Promise.all([
      messagesOf(db, id).execute(),
      questionsOf(db, id).select('bouncedAt').execute(),
      db
        .selectFrom('gatewayCalls')
        .select(['kind', 'state', 'request', 'transactionId', 'code', 'createdAt'])
        .where('rideId', '=', id)
        .orderBy('id', 'desc')
        .limit(MOST_CALLS)
        .execute(),
      auditRecords(db).where('rideId', '=', id).execute(),
    ]);
    return reply.view('desk/views/ride', {
      ride: reservationOf(record),
      isForReview: record.isForReview,
      rider,
      market: marketOfRide(markets, record) ?? record.market,
      flight: flightOf(record),
      paid: balanceOf(record).paid,
      claims: liveExtrasOf(record).filter(({ claim, amount }) => claim > amount),
      done: audit.find((entry) => entry.id === formOf(request).done),
      concerns: concernsOf(record)
        .filter(({ at }) => at <= now())
        .map(({ concern }) => EXPLANATIONS[concern](record)),
      refundNews: refundNews(record),
      acts: Object.entries(ACTS).filter(([, act]) => act?.isOffered(record, now())),
      seen: record.deskActs,
      messages,
      questions,
      calls: calls.reverse(),
      audit,
    });
  });
}
