// The one module that writes a ride's itinerary.
/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Trip } from '../quotes/store.js' */
/** @import { Itinerary, Ride } from './record.js' */

/** @type {(ride: Ride, changes: Partial<Itinerary>) => Ride} */
const withItinerary = (ride, changes) => ({ ...ride, itinerary: { ...ride.itinerary, ...changes } });

/** @type {(trip: Trip, meeting: Itinerary['meeting']) => Itinerary} */
export const newItinerary = ({ pickup, dropoff, route }, meeting) => ({ pickup, dropoff, route, meeting });

/** @type {(ride: Ride, trip: Trip) => Ride} */
export const rerouted = (ride, trip) => withItinerary(ride, newItinerary(trip, ride.itinerary.meeting));

/** @type {(ride: Ride, meeting: Itinerary['meeting'], pickup?: Place) => Ride} */
export const metAt = (ride, meeting, pickup = ride.itinerary.pickup) =>
  withItinerary(ride, { meeting, pickup });

/**
 * Google's terms let neither a closed ride keep its route, nor an open one keep the line for long.
 * @param {Ride} ride
 */
export function withRouteForgotten(ride) {
  const { route } = ride.itinerary;
  return withItinerary(ride, { route: route && ride.closedAt === null ? { ...route, polyline: '' } : null });
}
