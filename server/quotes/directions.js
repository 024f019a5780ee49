/** @import { Point, Route } from '../../src/shared/rules/types.js' */
/** @import { Context } from '../context.js' */
import { outage, Problem } from '../problem.js';

/** @param {Point} point */
const waypoint = ({ lat, lng }) => ({ location: { latLng: { latitude: lat, longitude: lng } } });

/**
 * Traffic is ignored, so that the same trip has the same distance, and price, at any hour.
 * @param {Context} context
 * @param {Point} from
 * @param {Point} to
 * @returns {Promise<Route>}
 */
export async function drivingRoute({ settings: { routes }, http }, from, to) {
  /** @type {{ routes?: { distanceMeters?: number, duration?: string, polyline?: { encodedPolyline?: string } }[] }} */
  const reply = await http
    .send(new URL(`${routes.url}/directions/v2:computeRoutes`), {
      headers: {
        'x-goog-api-key': routes.key,
        'x-goog-fieldmask': 'routes.distanceMeters,routes.duration,routes.polyline.encodedPolyline',
      },
      body: JSON.stringify({
        origin: waypoint(from),
        destination: waypoint(to),
        travelMode: 'DRIVE',
        routingPreference: 'TRAFFIC_UNAWARE',
        polylineQuality: 'OVERVIEW',
      }),
    })
    .then(JSON.parse)
    .catch(outage('ROUTES_UNAVAILABLE'));
  const route = reply.routes?.[0];
  if (!route?.distanceMeters) throw new Problem('NO_ROUTE');
  return {
    distanceMeters: route.distanceMeters,
    durationSeconds: Math.round(parseFloat(route.duration ?? '0')),
    polyline: route.polyline?.encodedPolyline ?? '',
  };
}
