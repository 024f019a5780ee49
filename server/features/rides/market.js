/** @import { Market } from '../markets/load.js' */
/** @import { Ride } from './record.js' */
import { marketServing } from '../../../src/shared/rules/markets.js';

/** @typedef {Pick<Ride, 'market'> & { itinerary: Pick<Ride['itinerary'], 'pickup'> }} Placed A ride, or one that is about to be. */

/**
 * @param {Market[]} markets
 * @param {Placed} ride
 */
export const marketOfRide = (markets, { market, itinerary }) =>
  marketServing(markets, { marketId: market.id, pickup: itinerary.pickup });
