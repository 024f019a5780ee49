// What a rider says about a ride besides its trip and card. Forms, routes, the stored ride and
// dispatch's copy all take their fields from here.
import { number, object } from 'yup';
import { noteField } from './inputs.js';

const count = number().strict().integer().min(0).max(Number.MAX_SAFE_INTEGER);

export const rideDetailFields = {
  passengers: count.min(1, 'TOO_FEW_PASSENGERS'),
  bags: count,
  note: noteField,
};

/** @typedef {Required<{ [F in keyof typeof rideDetailFields]: NonNullable<import('yup').InferType<(typeof rideDetailFields)[F]>> }>} RideDetails */

/** @type {RideDetails} */
export const USUAL_DETAILS = { passengers: 1, bags: 0, note: '' };

const NAMES = /** @type {(keyof RideDetails)[]} */ (Object.keys(rideDetailFields));

/** For a form, which always holds every field. */
export const rideDetailsSchema = /** @type {import('yup').ObjectSchema<RideDetails>} */ (
  object(rideDetailFields)
);

/**
 * Takes each detail from the last source that has it.
 * @param {Partial<RideDetails>[]} sources
 */
export const detailsOf = (...sources) =>
  /** @type {RideDetails} */ (
    Object.fromEntries(
      NAMES.map((name) => [
        name,
        sources.reduce((value, source) => source[name] ?? value, USUAL_DETAILS[name]),
      ]),
    )
  );

/**
 * @param {RideDetails} one
 * @param {RideDetails} other
 */
export const haveSameDetails = (one, other) => NAMES.every((name) => one[name] === other[name]);
