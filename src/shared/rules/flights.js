/** @import { Flight } from './types.js' */
import { MINUTE } from './limits.js';

/** Enough for passport control and bags at most airports. */
export const USUAL_MINUTES_AFTER_LANDING = 45;

/**
 * Why a flight is not coming, if so.
 * @param {Pick<Flight, 'state'> | null | undefined} flight
 */
export const disruptionOf = (flight) =>
  flight?.state === 'CANCELLED' || flight?.state === 'DIVERTED' ? flight.state : null;

/**
 * A flight that is not coming sends nobody to its terminal.
 * @param {Flight | null | undefined} flight
 */
export const terminalOf = (flight) => (flight && !disruptionOf(flight) ? flight.terminal : null);

/** @param {Pick<Flight, 'arrivalAt'> & { minutesAfterLanding: number }} landing */
export const pickupAfter = ({ arrivalAt, minutesAfterLanding }) =>
  new Date(Date.parse(arrivalAt) + minutesAfterLanding * MINUTE).toISOString();

/**
 * A rider who has named a flight may be in the air until it is known to have landed.
 * @param {{ flightNumber: string | null, flight: Pick<Flight, 'state'> | null }} ride
 */
export const mayBeInTheAir = ({ flightNumber, flight }) =>
  flightNumber !== null && flight?.state !== 'LANDED';

/**
 * Free waiting has no end that can be named while a flight is lost, or not followed.
 * @param {Pick<import('./types.js').Reservation, 'deadlines' | 'flightNumber' | 'flight'>} ride
 */
export const hasWaitingDeadline = ({ deadlines, flightNumber, flight }) =>
  deadlines.freeWaitingUntil !== null &&
  (flightNumber === null || (Boolean(flight?.isCurrent) && !disruptionOf(flight)));
