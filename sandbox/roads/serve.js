import polyline from '@mapbox/polyline';
import { CREDENTIALS } from '../credentials.js';
import { metersBetween } from '../geometry.js';
import { roadBetween } from './road.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { Context } from '../types.js'
 */

/** @typedef {{ location?: { latLng?: { latitude?: number, longitude?: number } } }} Waypoint */

const LONGEST_METERS = 1_000_000;

/** @param {Waypoint} [waypoint] */
function toPoint(waypoint) {
  const latLng = waypoint?.location?.latLng;
  const { latitude: lat = 0, longitude: lng = 0 } = latLng ?? {};
  const isValid =
    typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return latLng && isValid ? { lat, lng } : null;
}

/**
 * Google Routes.
 * @param {FastifyInstance} app
 * @param {Context} context
 */
export function serveRoutes(app, { faults }) {
  app.post(
    '/directions/v2::computeRoutes',
    faults.guard({ service: 'routes' }, (request, reply) => {
      /** @type {(code: 400 | 403, message: string) => object} */
      const refuse = (code, message) => {
        reply.code(code);
        return { error: { code, message, status: code === 400 ? 'INVALID_ARGUMENT' : 'PERMISSION_DENIED' } };
      };
      if (request.headers['x-goog-api-key'] !== CREDENTIALS.routesKey)
        return refuse(403, 'API key not valid.');
      const mask = request.headers['x-goog-fieldmask'];
      if (!mask) return refuse(400, 'FieldMask is a required parameter.');

      const body = /** @type {{ origin?: Waypoint, destination?: Waypoint } | undefined} */ (request.body);
      const from = toPoint(body?.origin);
      const to = toPoint(body?.destination);
      if (!from || !to) return refuse(400, 'Origin and destination must be set.');
      if (metersBetween(from, to) > LONGEST_METERS) return {};

      const { points, meters, seconds } = roadBetween(from, to);
      const route = {
        // Protocol buffers leave out a field whose value is zero.
        distanceMeters: meters || undefined,
        duration: `${seconds}s`,
        polyline: { encodedPolyline: polyline.encode(points.map(({ lat, lng }) => [lat, lng])) },
      };
      const asked = String(mask)
        .split(',')
        .map((path) => path.trim().split('.')[1] ?? '*');
      const fields = Object.entries(route).filter(([name]) => asked.includes(name) || asked.includes('*'));
      return { routes: [Object.fromEntries(fields)] };
    }),
  );
}
