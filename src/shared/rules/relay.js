/** @import { MarketFacts, Reservation } from './types.js' */
import { DAY } from './limits.js';
import { marketServing } from './markets.js';

/** How long after a ride its chauffeur can still be reached, about something left in the car. */
export const RELAY_OUTLASTS = DAY;

/**
 * @param {Pick<Reservation, 'relay'>} ride
 * @param {number} now
 */
export const isRelayOpen = ({ relay }, now) => relay.until === null || now <= Date.parse(relay.until);

/**
 * @param {Pick<Reservation, 'relay'>} ride
 * @param {number} now
 */
export const canMessage = (ride, now) => ride.relay.takesMessages && isRelayOpen(ride, now);

/**
 * Dispatch's relay number, or else the operator's own.
 * @param {Pick<Reservation, 'relay' | 'marketId' | 'pickup'>} ride
 * @param {Pick<MarketFacts, 'id' | 'areas' | 'phone'>[]} markets
 * @param {number} now
 */
export const numberToCall = (ride, markets, now) =>
  (isRelayOpen(ride, now) ? ride.relay.phone : null) ?? marketServing(markets, ride)?.phone ?? null;
