/** @import { Point, Route, VehiclePosition } from '../rules/types.js' */
/** @import { Cover } from './geometry.js' */
import { useMemo, useState } from 'react';
import { boundsAround, contains, routePoints } from './geometry.js';

/**
 * @typedef {object} MapProps
 * @property {Point | null} pickup
 * @property {Point | null} dropoff
 * @property {Route | null} [route]
 * @property {VehiclePosition | null} [vehicle]
 * @property {boolean} [approaching] Frames the car and the pickup, in place of the whole trip.
 * @property {Cover} cover
 */

/**
 * What a map shows. The frame holds still while the car moves, and is redrawn only when the car leaves it.
 * @param {MapProps} props
 */
export function useMapFrame({ pickup, dropoff, route, vehicle = null, approaching = false }) {
  const path = useMemo(() => routePoints(route), [route]);
  const [anchor, setAnchor] = useState(vehicle);
  const bounds = useMemo(() => {
    const points = anchor && approaching ? [pickup, anchor] : [pickup, dropoff, anchor, ...path];
    return boundsAround(points.filter((point) => point !== null));
  }, [pickup, dropoff, path, anchor, approaching]);

  const inFrame = vehicle && anchor && bounds && contains(bounds, vehicle);
  if (vehicle !== anchor && !inFrame) setAnchor(vehicle);
  return { path, bounds };
}
