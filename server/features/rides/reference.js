// What people call a ride by. Both come from the end of its id, which is random.
import { randomUUID } from 'node:crypto';
import { tidyAscii } from '../../../src/shared/rules/inputs.js';

/** Crockford's base 32, which has no I, L, O or U to mistake. */
const LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TAIL_LENGTH = 10;

/** @param {string} hex Five digits, which are four letters. */
function lettersOf(hex) {
  const bits = parseInt(hex, 16);
  return [15, 10, 5, 0].map((shift) => LETTERS[(bits >> shift) & 31]).join('');
}

export const randomLetters = () => lettersOf(randomUUID().slice(-5));

/**
 * "K7QM-2XRD"
 * @param {string} rideId
 */
export const referenceOf = (rideId) => `${lettersOf(rideId.slice(-10, -5))}-${lettersOf(rideId.slice(-5))}`;

/** @param {string} rideId */
export const receiptNumberOf = (rideId) =>
  `${rideId.slice(-12, -8)}-${rideId.slice(-8, -4)}-${rideId.slice(-4)}`.toUpperCase();

/**
 * Without case, spacing, or the letters that are mistaken for digits.
 * @param {string} typed
 */
export const plainCode = (typed) =>
  tidyAscii(typed)
    .toUpperCase()
    .replace(/[\s\p{Pd}#ー]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/**
 * The end of the id that a typed reference, receipt number or id stands for.
 * @param {string} typed
 */
export function tailOf(typed) {
  const plain = plainCode(typed);
  if (/^([\dA-F]{12}|[\dA-F]{32})$/.test(plain)) return plain.slice(-TAIL_LENGTH).toLowerCase();
  if (plain.length !== 8 || [...plain].some((letter) => !LETTERS.includes(letter))) return null;
  const value = [...plain].reduce((sum, letter) => sum * 32 + LETTERS.indexOf(letter), 0);
  return value.toString(16).padStart(TAIL_LENGTH, '0');
}
