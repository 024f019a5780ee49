/** @import { Point, Route } from '../rules/types.js' */
import polyline from '@mapbox/polyline';

/**
 * @typedef {{ north: number, south: number, east: number, west: number }} Bounds
 * @typedef {{ top: number, bottom: number }} Cover How much of the map other views hide.
 */

const METRES_PER_DEGREE = 111_195;
const SMALLEST_SPAN = 900 / METRES_PER_DEGREE;
const MARGIN = 0.2;

/**
 * @param {Route | null | undefined} route
 * @returns {Point[]}
 */
export const routePoints = (route) =>
  route ? polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng })) : [];

/** @param {number[]} values */
function rangeOf(values) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max((high - low) * MARGIN, (SMALLEST_SPAN - (high - low)) / 2);
  return [low - margin, high + margin];
}

/**
 * @param {Point[]} points
 * @returns {Bounds | null}
 */
export function boundsAround(points) {
  if (points.length === 0) return null;
  const [south, north] = rangeOf(points.map(({ lat }) => lat));
  const [west, east] = rangeOf(points.map(({ lng }) => lng));
  return { north, south, east, west };
}

/**
 * @param {Bounds} bounds
 * @param {Point} point
 */
export const contains = ({ north, south, east, west }, { lat, lng }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** @param {Bounds} bounds */
export const spanOf = ({ north, south, east, west }) => Math.max(north - south, east - west);

/**
 * Fits the bounds into the uncovered part of a view, north up and to one scale both ways.
 * @param {Bounds} bounds
 * @param {{ width: number, height: number }} view
 * @param {Cover} cover
 */
export function projection({ north, south, east, west }, { width, height }, cover) {
  const centre = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const squeeze = Math.cos((centre.lat * Math.PI) / 180);
  const openHeight = Math.max(height - cover.top - cover.bottom, 1);
  const pointsPerDegree = Math.min(width / ((east - west) * squeeze), openHeight / (north - south));
  return {
    metresPerPoint: METRES_PER_DEGREE / pointsPerDegree,
    /** @param {Point} point */
    project: ({ lat, lng }) => ({
      x: width / 2 + (lng - centre.lng) * squeeze * pointsPerDegree,
      y: cover.top + openHeight / 2 - (lat - centre.lat) * pointsPerDegree,
    }),
  };
}

/**
 * The angle equal to `heading` that is nearest to `from`, so that a car never spins the long way round.
 * @param {number} from
 * @param {number} heading
 */
export const nearestTurn = (from, heading) => heading + 360 * Math.round((from - heading) / 360);
