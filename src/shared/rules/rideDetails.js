// What a rider says about a ride besides its trip and card.
import { number, object } from 'yup';
import { flightField, guestNameField, guestPhoneField, noteField } from './inputs.js';

/** @typedef {import('typebox').Static<typeof import('./shapes/reservation.js').rideDetailsShape>} RideDetails */

/** @type {RideDetails} */
export const USUAL_DETAILS = {
  passengers: 1,
  bags: 0,
  note: '',
  passengerName: null,
  passengerPhone: null,
  flightNumber: null,
};

const NAMES = /** @type {(keyof RideDetails)[]} */ (Object.keys(USUAL_DETAILS));

const count = number().strict().integer().min(0);

/** @type {Record<keyof RideDetails, import('yup').Schema>} */
const formFields = {
  passengers: count.min(1, 'TOO_FEW_PASSENGERS'),
  bags: count,
  note: noteField,
  passengerName: guestNameField,
  passengerPhone: guestPhoneField,
  flightNumber: flightField,
};

/** For a form, which always holds every field. */
export const rideDetailsSchema = /** @type {import('yup').ObjectSchema<RideDetails>} */ (object(formFields));

/**
 * Takes each detail from the last source that has it.
 * @param {Partial<RideDetails>[]} sources
 */
export function detailsOf(...sources) {
  /** @type {Record<string, unknown>} */
  const details = { ...USUAL_DETAILS };
  for (const source of sources) {
    for (const name of NAMES) if (source[name] !== undefined) details[name] = source[name];
  }
  return /** @type {RideDetails} */ (details);
}

/**
 * @param {RideDetails} one
 * @param {RideDetails} other
 */
export const haveSameDetails = (one, other) => NAMES.every((name) => one[name] === other[name]);

/**
 * The guest's field that is missing, when only the other is given.
 * @param {Pick<RideDetails, 'passengerName' | 'passengerPhone'>} details
 */
export function missingGuestField({ passengerName, passengerPhone }) {
  if ((passengerName === null) === (passengerPhone === null)) return null;
  return passengerName === null ? 'passengerName' : 'passengerPhone';
}
