/** @import { Point } from './types.js' */

const METERS_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

// The earth is taken as flat around each pair of points, which is close enough for a day's drive.

/**
 * Meters east and north from one point to another.
 * @param {Point} from
 * @param {Point} to
 */
export function offsetBetween(from, to) {
  const degreesEast = ((to.lng - from.lng + 540) % 360) - 180;
  return {
    east: degreesEast * METERS_PER_DEGREE * Math.cos(((from.lat + to.lat) / 2) * RADIANS),
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

/**
 * @param {Point} from
 * @param {{ east: number, north: number }} offset In meters.
 * @returns {Point}
 */
export function moveBy(from, { east, north }) {
  const lat = from.lat + north / METERS_PER_DEGREE;
  return { lat, lng: from.lng + east / METERS_PER_DEGREE / Math.cos(((from.lat + lat) / 2) * RADIANS) };
}

/**
 * @param {Point} from
 * @param {Point} to
 */
export function metersBetween(from, to) {
  const { east, north } = offsetBetween(from, to);
  return Math.hypot(east, north);
}

/**
 * Whole degrees clockwise from north.
 * @param {Point} from
 * @param {Point} to
 */
export function headingBetween(from, to) {
  const { east, north } = offsetBetween(from, to);
  return Math.round(Math.atan2(east, north) / RADIANS + 360) % 360;
}

/**
 * @param {Point} from
 * @param {Point} to
 * @param {number} fraction
 */
export function between(from, to, fraction) {
  const { east, north } = offsetBetween(from, to);
  return moveBy(from, { east: east * fraction, north: north * fraction });
}
