/** @import { Market } from '../markets/load.js' */
/** @import { Ride } from './record.js' */
import { marketAt } from '../../../src/shared/rules/markets.js';

/** @typedef {Pick<Ride, 'market'> & { itinerary: Pick<Ride['itinerary'], 'pickup'> }} Placed A ride, or one that is about to be. */

/**
 * A ride keeps the id that its market had. Once that has left the file, the ride belongs to whichever market has its pickup.
 * @param {Market[]} markets
 * @param {Placed} ride
 */
export const marketOfRide = (markets, { market, itinerary }) =>
  markets.find(({ id }) => id === market.id) ?? marketAt(markets, itinerary.pickup);
