/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Point } from '../../../src/shared/rules/types.js' */
/** @import { Market } from '../markets/load.js' */
import { airportAt } from '../../../src/shared/rules/airports.js';
import { missingGuestField } from '../../../src/shared/rules/rideDetails.js';
import { Problem } from '../../platform/problem.js';

/**
 * The details that a ride from `pickup` will have. A flight goes when an edit takes the pickup out of its airport.
 * @param {Market[]} markets
 * @param {RideDetails} details
 * @param {Point} pickup
 * @param {RideDetails & { pickup: Point }} [edited]
 * @returns {RideDetails}
 */
export function checkedDetails(markets, details, pickup, edited) {
  const field = missingGuestField(details);
  if (field) throw new Problem('GUEST_INCOMPLETE', { field });
  if (details.flightNumber === null) return details;
  const airport = airportAt(markets, pickup);
  if (details.flightNumber === edited?.flightNumber)
    return airport === airportAt(markets, edited.pickup) ? details : { ...details, flightNumber: null };
  if (!airport) throw new Problem('FLIGHT_NOT_AT_AIRPORT', { field: 'flightNumber' });
  return details;
}
