/** @import { ClassCode, Place } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
/** @import { TaxedFare } from './pricing.js' */
/** @import { Trip } from './store.js' */
import { withAirportName } from '../../../src/shared/rules/airports.js';
import { marketAt } from '../../../src/shared/rules/markets.js';
import { distanceProblem, pickupTimeProblem } from '../../../src/shared/rules/trip.js';
import { Problem, refuseIf } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { classesOf, inMarket, keptOf } from '../markets/coverage.js';
import { fareFor, flatPriceFor } from './pricing.js';

/** @typedef {{ trip: Trip, prices: { classCode: ClassCode, fare: TaxedFare }[] }} PricedTrip */

/**
 * Prices a trip in each class that its market offers, or refuses it. Nothing of it is stored.
 * @param {Pick<Context, 'markets' | 'roads' | 'now'>} context
 * @param {{ pickup: Place, dropoff: Place, pickupAt?: string | null }} wanted Without a time, a ride now.
 * @param {() => Promise<unknown>} [beforeRouting] May refuse the paid call for the route, which a trip that breaks a rule never reaches.
 * @returns {Promise<PricedTrip>}
 */
export async function priceTrip({ markets, roads, now }, wanted, beforeRouting) {
  const { pickup, dropoff } = wanted;
  const market = marketAt(markets, pickup);
  if (!market) throw new Problem('NO_MARKET');
  const pickupAt = wanted.pickupAt ? iso(Date.parse(wanted.pickupAt)) : null;
  refuseIf(distanceProblem(pickup, dropoff) ?? pickupTimeProblem(pickupAt, now()));
  if (pickupAt === null && !market.onDemand) throw new Problem('NO_ON_DEMAND');
  await beforeRouting?.();

  const route = await roads.between(pickup, dropoff);
  if (route.distanceMeters > market.longestTripKm * 1000)
    throw new Problem('TRIP_TOO_LONG', {
      message: `A trip from this pickup can be up to ${market.longestTripKm} km`,
    });
  return {
    trip: {
      pickup: inMarket(withAirportName(markets, pickup), market),
      dropoff: inMarket(withAirportName(markets, dropoff), marketAt(markets, dropoff)),
      pickupAt,
      pickupTimezone: market.timezone,
      route,
      market: keptOf(market),
    },
    prices: classesOf(market).map((classCode) => ({
      classCode,
      fare: fareFor(market, classCode, route.distanceMeters, flatPriceFor(market, classCode, wanted)),
    })),
  };
}
