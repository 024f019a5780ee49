import { createAeroApi } from './aeroApi/client.js';
import { createGateway } from './braintree/gateway.js';
import { createDispatch } from './dispatch.js';
import { createFcm } from './fcm.js';
import { createRoads } from './googleRoutes.js';
import { createMailer } from './mailer.js';
import { createGeocoder } from './openCage.js';

/** @param {{ is?: string, reason?: string } | null} outcome */
const isGatewayDown = (outcome) => outcome?.is === 'unknown' || outcome?.reason === 'outage';

/**
 * Every outside service's adapter, with its calls noted.
 * @param {import('../platform/settings/read.js').Settings} settings
 * @param {{
 *   http: import('./httpClient.js').HttpClient,
 *   limits: import('../platform/limits.js').Limits,
 *   health: import('../platform/health.js').Health,
 * }} platform
 */
export const connectServices = (settings, { http, limits, health: { watched } }) => ({
  gateway: watched(
    'braintree',
    createGateway(settings.braintree),
    [
      'checkAvailable',
      'clientToken',
      'nonceFor',
      'authenticationOf',
      'vault',
      'unvault',
      'deleteCustomer',
      'hold',
      'capture',
      'void',
      'refund',
      'repeatRefund',
      'find',
      'findByOrder',
    ],
    isGatewayDown,
  ),
  dispatch: watched('dispatch', createDispatch(settings.dispatch, http), ['send']),
  fcm: settings.fcm
    ? watched('fcm', createFcm(settings.fcm, http), ['send'], ({ is }) => is === 'later')
    : null,
  aeroApi: settings.aeroApi
    ? watched('aeroapi', createAeroApi(settings.aeroApi, http, limits), ['withId', 'departing', 'timetabled'])
    : null,
  roads: watched('routes', createRoads(settings.routes, http, limits), ['between']),
  geocoder: watched('opencage', createGeocoder(settings.opencage, http, limits), ['search', 'placeAt']),
  mailer: watched('mail', createMailer(settings), ['send']),
});
