/** @import { Point } from './rules/types.js' */
import { SECOND } from './rules/limits.js';

/**
 * @typedef {Point & { accuracy: number, age: number }} Fix In metres and milliseconds.
 * @typedef {'off' | 'lost'} NoFix Location is not allowed, or gave no answer.
 */

export const FIX_TIMEOUT = 8 * SECOND;

const PERMISSION_DENIED = 1;

/** About a city block. Wi-Fi indoors usually does better. */
const ROUGH_METRES = 100;
const OLD_AFTER = 30 * SECOND;

/**
 * @param {{ latitude: number, longitude: number, accuracy: number }} coords
 * @param {number} age
 * @returns {Fix}
 */
export const fixOf = ({ latitude, longitude, accuracy }, age) => ({
  lat: latitude,
  lng: longitude,
  accuracy,
  age,
});

/**
 * @param {{ code: number }} error
 * @returns {NoFix}
 */
export const noFixOf = ({ code }) => (code === PERMISSION_DENIED ? 'off' : 'lost');

/**
 * Why a fix may not be where the rider stands.
 * @param {Fix} fix
 */
export function doubtAbout({ accuracy, age }) {
  if (accuracy > ROUGH_METRES) return 'ROUGH';
  return age > OLD_AFTER ? 'OLD' : null;
}
