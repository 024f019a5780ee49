// The one module that writes a ride's itinerary.
/** @import { Trip } from '../quotes/store.js' */
/** @import { Where } from './meeting.js' */
/** @import { Itinerary, Ride } from './record.js' */

/** @type {(ride: Ride, changes: Partial<Itinerary>) => Ride} */
const withItinerary = (ride, changes) => ({ ...ride, itinerary: { ...ride.itinerary, ...changes } });

/** @type {(trip: Trip, where: Where) => Itinerary} */
export const newItinerary = ({ dropoff, route }, { pickup, chosenPickup, meeting }) => ({
  pickup,
  chosenPickup,
  dropoff,
  route,
  meeting,
});

/** @type {(ride: Ride, trip: Trip) => Ride} Where it starts is for `metAt` to say. */
export const rerouted = (ride, { dropoff, route }) => withItinerary(ride, { dropoff, route });

/** @type {(ride: Ride, where: Where) => Ride} */
export const metAt = (ride, where) => withItinerary(ride, where);

/**
 * Google's terms let neither a closed ride keep its route, nor an open one keep the line for long.
 * @param {Ride} ride
 */
export function withRouteForgotten(ride) {
  const { route } = ride.itinerary;
  return withItinerary(ride, { route: route && ride.closedAt === null ? { ...route, polyline: '' } : null });
}
