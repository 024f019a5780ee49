import { between, headingBetween, metersBetween, moveBy, offsetBetween } from '../geometry.js';
import { seededRandom } from '../random.js';

/** @import { Point } from '../types.js' */

/** @typedef {{ points: Point[], meters: number, seconds: number }} Road */

const GRID_ANGLE = (29 * Math.PI) / 180;
const AVENUE = { east: Math.sin(GRID_ANGLE), north: Math.cos(GRID_ANGLE) };
const STREET = { east: AVENUE.north, north: -AVENUE.east };
const HIGHWAY_FROM_METERS = 5000;
const HIGHWAY_POINTS = 28;
const TOWN_METERS_A_SECOND = 6;
const HIGHWAY_METERS_A_SECOND = 16;

/**
 * The corners of a drive through a street grid, without its two ends.
 * @param {Point} from
 * @param {Point} to
 * @param {() => number} random
 */
function throughTown(from, to, random) {
  const { east, north } = offsetBetween(from, to);
  const alongAvenue = east * AVENUE.east + north * AVENUE.north;
  const alongStreet = east * STREET.east + north * STREET.north;
  /** @type {(avenue: number, street: number) => Point} */
  const corner = (avenue, street) =>
    moveBy(from, {
      east: avenue * alongAvenue * AVENUE.east + street * alongStreet * STREET.east,
      north: avenue * alongAvenue * AVENUE.north + street * alongStreet * STREET.north,
    });
  const first = 0.1 + random() * 0.25;
  const second = 0.6 + random() * 0.3;
  const crossing = 0.3 + random() * 0.4;
  return [corner(0, first), corner(crossing, first), corner(crossing, second), corner(1, second)];
}

/**
 * A sweeping curve, with both of its ends.
 * @param {Point} from
 * @param {Point} to
 * @param {() => number} random
 */
function alongHighway(from, to, random) {
  const { east, north } = offsetBetween(from, to);
  const sweep = (0.08 + random() * 0.06) * (random() < 0.5 ? -1 : 1);
  const wiggle = 0.02 + random() * 0.025;
  return Array.from({ length: HIGHWAY_POINTS + 1 }, (_, index) => {
    const along = index / HIGHWAY_POINTS;
    const aside = sweep * Math.sin(Math.PI * along) + wiggle * Math.sin(4 * Math.PI * along);
    return moveBy(from, { east: east * along + north * aside, north: north * along - east * aside });
  });
}

/**
 * An invented road that looks like a real one, and is always the same for the same two points.
 * @param {Point} from
 * @param {Point} to
 * @returns {Road}
 */
export function roadBetween(from, to) {
  const random = seededRandom([from.lat, from.lng, to.lat, to.lng].map((value) => value.toFixed(5)).join());
  const direct = metersBetween(from, to);
  const points = [from];
  if (direct < HIGHWAY_FROM_METERS) {
    points.push(...throughTown(from, to, random));
  } else {
    const townShare = Math.min(0.25, 4000 / direct);
    const onRamp = between(from, to, townShare);
    const offRamp = between(from, to, 1 - townShare * 0.7);
    points.push(
      ...throughTown(from, onRamp, random),
      ...alongHighway(onRamp, offRamp, random),
      ...throughTown(offRamp, to, random),
    );
  }
  points.push(to);

  const meters = points.slice(1).reduce((sum, point, index) => sum + metersBetween(points[index], point), 0);
  const inTown = Math.min(meters, HIGHWAY_FROM_METERS);
  const seconds = inTown / TOWN_METERS_A_SECOND + (meters - inTown) / HIGHWAY_METERS_A_SECOND;
  return { points, meters: Math.round(meters), seconds: Math.round(seconds) };
}

/**
 * Where a car is once it has driven this fraction of the road.
 * @param {Road} road
 * @param {number} fraction
 */
export function positionOn({ points, meters, seconds }, fraction) {
  let left = meters * fraction;
  let leg = 1;
  let length = metersBetween(points[0], points[1]);
  while (left > length && leg < points.length - 1) {
    left -= length;
    leg += 1;
    length = metersBetween(points[leg - 1], points[leg]);
  }
  return {
    ...between(points[leg - 1], points[leg], length === 0 ? 0 : Math.min(1, left / length)),
    heading: headingBetween(points[leg - 1], points[leg]),
    etaMinutes: Math.ceil((seconds * (1 - fraction)) / 60),
  };
}
