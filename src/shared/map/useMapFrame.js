/** @import { Point, Route, VehiclePosition } from '../rules/types.js' */
/** @import { Cover } from './geometry.js' */
import { useCallback, useMemo, useState } from 'react';
import { boundsAround, contains, routePoints, spanOf } from './geometry.js';

/**
 * @typedef {object} MapProps
 * @property {Point | null} pickup
 * @property {Point | null} dropoff
 * @property {Route | null} [route]
 * @property {boolean} [routeIsStandIn] It is not Google's, and so may be drawn on any map.
 * @property {VehiclePosition | null} [vehicle]
 * @property {boolean} [approaching] Frames the car and the pickup, in place of the whole trip.
 * @property {Cover} cover
 */

/** A frame this many times wider than it need be is drawn again, as after a position that was wrong. */
const LOOSEST_FIT = 4;

/**
 * What a map shows. The frame holds still while the car moves, and is redrawn only when the car leaves
 * it or it has grown far too wide.
 * @param {MapProps} props
 */
export function useMapFrame({ pickup, dropoff, route, vehicle = null, approaching = false }) {
  const path = useMemo(() => routePoints(route), [route]);
  const frameFor = useCallback(
    (/** @type {Point | null} */ car) => {
      const points = car && approaching ? [pickup, car] : [pickup, dropoff, car, ...path];
      return boundsAround(points.filter((point) => point !== null));
    },
    [pickup, dropoff, path, approaching],
  );
  const [anchor, setAnchor] = useState(vehicle);
  const bounds = useMemo(() => frameFor(anchor), [frameFor, anchor]);

  if (vehicle !== anchor) {
    const snug = frameFor(vehicle);
    const inFrame = vehicle && anchor && bounds && contains(bounds, vehicle);
    if (!inFrame || !snug || spanOf(bounds) > LOOSEST_FIT * spanOf(snug)) setAnchor(vehicle);
  }
  return { path, bounds };
}
