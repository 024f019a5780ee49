import Fastify from 'fastify';
import { serveAeroApi } from './aeroapi/serve.js';
import { serveBraintree } from './braintree/serve.js';
import { serveClock } from './clock.js';
import { CREDENTIALS } from './credentials.js';
import { serveDispatch } from './dispatch/serve.js';
import { serveFaults } from './faults.js';
import { serveFcm } from './fcm/serve.js';
import { LOOPBACK_ORIGIN } from './loopback.js';
import { serveMail } from './mail.js';
import { serveOpenCage } from './opencage/serve.js';
import { serveRoutes } from './roads/serve.js';
import { openStore } from './store.js';

/**
 * @import { GuestText } from './dispatch/guestTexts.js'
 * @import { Push } from './fcm/serve.js'
 * @import { Mail } from './mail.js'
 */

const LOOPBACK = '127.0.0.1';
const SERVER_SCHEMA = {
  type: 'object',
  required: ['url'],
  properties: { url: { type: 'string', pattern: LOOPBACK_ORIGIN.source } },
};

/**
 * @param {string} url
 * @param {number} smtpPort
 * @param {string} fcmKey
 */
const settingsFor = (url, smtpPort, fcmKey) => ({
  braintree: {
    BRAINTREE_URL: url,
    BRAINTREE_MERCHANT_ID: CREDENTIALS.merchantId,
    BRAINTREE_PUBLIC_KEY: CREDENTIALS.publicKey,
    BRAINTREE_PRIVATE_KEY: CREDENTIALS.privateKey,
    BRAINTREE_SCRIPT_URL: `${url}/web/js`,
  },
  opencage: { OPENCAGE_URL: url, OPENCAGE_KEY: CREDENTIALS.openCageKey },
  routes: { GOOGLE_ROUTES_URL: url, GOOGLE_ROUTES_KEY: CREDENTIALS.routesKey },
  aeroapi: { AEROAPI_URL: `${url}/aeroapi`, AEROAPI_KEY: CREDENTIALS.aeroApiKey },
  mail: { SMTP_URL: `smtp://${LOOPBACK}:${smtpPort}` },
  dispatch: { DISPATCH_URL: `${url}/dispatch-messages`, DISPATCH_SECRET: CREDENTIALS.dispatchSecret },
  fcm: {
    FCM_URL: url,
    FCM_PROJECT_ID: CREDENTIALS.fcmProjectId,
    FCM_CLIENT_EMAIL: CREDENTIALS.fcmClientEmail,
    FCM_PRIVATE_KEY: fcmKey,
  },
});

/**
 * Starts a stand-in for each outside service, and returns the settings that point the API at them.
 * @param {object} [options]
 * @param {number} [options.port]
 * @param {string | null} [options.dataDir] Where state is kept; null keeps it in memory.
 * @param {'auto' | 'manual'} [options.dispatch]
 * @param {(mail: Mail) => void} [options.onMail]
 * @param {(push: Push) => void} [options.onPush]
 * @param {(text: GuestText) => void} [options.onText]
 */
export async function startSandbox({
  port = 0,
  dataDir = null,
  dispatch = 'auto',
  onMail,
  onPush,
  onText,
} = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const store = openStore(dataDir);
  app.addHook('onClose', async () => store.close());

  // Braintree's SDK labels its empty PUT and DELETE bodies as JSON.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    /** @type {(request: unknown, text: string) => Promise<unknown>} */
    async (_request, text) => JSON.parse(text || '{}'),
  );

  const context = { store, now: serveClock(app), faults: serveFaults(app) };
  serveBraintree(app, context);
  serveOpenCage(app, context);
  serveRoutes(app, context);
  serveAeroApi(app, context);
  const dispatcher = serveDispatch(app, context, { mode: dispatch, onText });
  const fcmKey = serveFcm(app, context, onPush);
  const smtpPort = await serveMail(app, context, { host: LOOPBACK, onMail });

  // How a further server joins: it reads the settings, and asks for its share of dispatch's events.
  app.get('/settings', async () => settingsFor(app.listeningOrigin, smtpPort, fcmKey));
  app.post('/servers', { schema: { body: SERVER_SCHEMA } }, async ({ body }) => {
    dispatcher.addApiUrl(Object(body).url);
    return {};
  });

  const url = await app.listen({ host: LOOPBACK, port }).catch(async (error) => {
    await app.close();
    throw error;
  });
  return {
    url,
    settings: settingsFor(url, smtpPort, fcmKey),
    addApiUrl: dispatcher.addApiUrl,
    close: async () => void (await app.close()),
  };
}
