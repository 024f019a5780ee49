/** @import { Point, Route } from '../../src/shared/rules/types.js' */
/** @import { Limits } from '../platform/limits.js' */
/** @import { Settings } from '../platform/settings/read.js' */
/** @import { HttpClient } from './httpClient.js' */
import { coded, outage, Problem } from '../platform/problem.js';

/** @typedef {ReturnType<typeof createRoads>} Roads */

/**
 * A stopover is kept off roads where a car cannot stop.
 * @param {Point} point
 */
const waypoint = ({ lat, lng }) => ({
  location: { latLng: { latitude: lat, longitude: lng } },
  vehicleStopover: true,
});

/**
 * @param {Settings['routes']} settings
 * @param {HttpClient} http
 * @param {Limits} limits
 */
export function createRoads({ url, key, dailyCap }, http, limits) {
  const address = new URL(`${url}/directions/v2:computeRoutes`);
  const headers = {
    'x-goog-api-key': key,
    'x-goog-fieldmask': 'routes.distanceMeters,routes.duration,routes.polyline.encodedPolyline',
  };
  return {
    /**
     * Traffic is ignored, so that the same trip has the same distance, and price, at any hour.
     * @param {Point} from
     * @param {Point} to
     * @returns {Promise<Route>}
     */
    async between(from, to) {
      if (!(await limits.allowsCallTo('Google Routes', dailyCap))) {
        throw new Problem('ROUTES_UNAVAILABLE', {}, coded('GOOGLE_ROUTES_DAILY_CAP'));
      }
      const body = JSON.stringify({
        origin: waypoint(from),
        destination: waypoint(to),
        travelMode: 'DRIVE',
        routingPreference: 'TRAFFIC_UNAWARE',
        polylineQuality: 'OVERVIEW',
      });
      /** @type {{ routes?: { distanceMeters?: number, duration?: string, polyline?: { encodedPolyline?: string } }[] }} */
      const reply = await http
        .send(address, { headers, body })
        .then(JSON.parse)
        .catch(outage('ROUTES_UNAVAILABLE'));
      const route = reply.routes?.[0];
      if (!route?.distanceMeters) throw new Problem('NO_ROUTE');
      return {
        distanceMeters: route.distanceMeters,
        durationSeconds: Math.round(parseFloat(route.duration ?? '0')),
        polyline: route.polyline?.encodedPolyline ?? '',
      };
    },
  };
}
