/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Market } from '../markets/load.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { formOf } from '../pages/page.js';
import { marketOfRide } from '../rides/market.js';
import { dayIn, endOf, startOf } from './days.js';
import { MOST_LISTED, rideRows } from './find.js';
import { summaryOf } from './words.js';

/**
 * A ride whose market has closed must still be driven, so it is listed somewhere.
 * @param {Market[]} markets
 * @param {Ride} ride
 */
const listedUnder = (markets, ride) =>
  marketOfRide(markets, ride) ??
  markets.find(({ timezone }) => timezone === ride.schedule.timezone) ??
  markets[0];

/**
 * @param {Context} context
 * @param {Market} market
 * @param {string} day
 */
async function ridesOn({ db, markets }, market, day) {
  const [from, to] = [startOf(day, market.timezone), endOf(day, market.timezone)];
  const marketId = sql`"record" -> 'market' ->> 'id'`;
  const thatDay = rideRows(db)
    // Open and closed rides each have an index of their own.
    .where(
      sql`("open" and "pickupAt" >= ${from} and "pickupAt" < ${to} or not "open" and "pickupAt" >= ${from} and "pickupAt" < ${to})`.$castTo(),
    )
    .orderBy('pickupAt');
  const ids = markets.map(({ id }) => id);
  const [own, strays] = await Promise.all([
    thatDay.where(marketId, '=', market.id).limit(MOST_LISTED).execute(),
    thatDay.where(marketId, 'not in', ids).execute(),
  ]);
  return [...own, ...strays.filter(({ record }) => listedUnder(markets, record) === market)]
    .sort((a, b) => Date.parse(a.record.schedule.pickupAt) - Date.parse(b.record.schedule.pickupAt))
    .slice(0, MOST_LISTED);
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function todayRoutes(desk, context) {
  const { markets, now } = context;
  desk.get('/today', { config: { desk: true } }, async (request, reply) => {
    const form = formOf(request);
    const market = markets.find(({ id }) => id === form.market) ?? markets[0];
    const day = dayIn(form.day) ?? wallClockAt(now(), market.timezone).slice(0, 10);
    const rides = (await ridesOn(context, market, day)).map((row) => summaryOf(row));
    return reply.view('desk/views/today', { markets, market, day, rides, most: MOST_LISTED });
  });
}
