/** @import { Api } from 'fastify' */
/** @import { Context } from './context.js' */
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SECOND } from '../src/shared/rules/limits.js';
import { flag, oneOf, orNull, shape, text } from '../src/shared/rules/shapes/parts.js';
import { problemShape } from '../src/shared/rules/shapes/problem.js';
import { deletionPageRoutes } from './features/account/deletionPage.js';
import { accountRoutes } from './features/account/routes.js';
import { bookingRoutes } from './features/booking/routes.js';
import { cardFormRoutes } from './features/cards/formRoutes.js';
import { cardRoutes } from './features/cards/routes.js';
import { deskRoutes } from './features/desk/routes.js';
import { dispatchRoutes } from './features/dispatch/routes.js';
import { flightRoutes } from './features/flights/routes.js';
import { guestRoutes } from './features/guests/routes.js';
import { marketRoutes } from './features/markets/routes.js';
import { messageRoutes } from './features/messages/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { pageAssetRoutes } from './features/pages/page.js';
import { associationRoutes } from './features/passkeys/origins.js';
import { passkeyRoutes } from './features/passkeys/routes.js';
import { placeRoutes } from './features/places/routes.js';
import { questionRoutes } from './features/questions/routes.js';
import { quoteRoutes } from './features/quotes/routes.js';
import { signInRoutes } from './features/riders/routes.js';
import { sessionOf } from './features/riders/sessions.js';
import { rideRoutes } from './features/rides/routes.js';
import { statementRoutes } from './features/statements/routes.js';
import { sharingRoutes } from './features/sharing/routes.js';
import { trackingRoutes } from './features/tracking/routes.js';
import { measureRequests } from './features/monitoring/metrics.js';
import { errorHandler } from './platform/http/errors.js';
import { describeRoutes } from './platform/http/openapi.js';
import { countRequests } from './platform/http/requestsUnderWay.js';
import { validatorFor } from './platform/http/validation.js';
import { networkOf } from './platform/limits.js';
import { Problem, SetupError } from './platform/problem.js';
import { isLoopback } from './platform/settings/production.js';
import { atMost } from './platform/time.js';

const FEATURES = [
  signInRoutes,
  passkeyRoutes,
  associationRoutes,
  accountRoutes,
  deletionPageRoutes,
  pageAssetRoutes,
  noticeRoutes,
  marketRoutes,
  guestRoutes,
  placeRoutes,
  cardRoutes,
  cardFormRoutes,
  quoteRoutes,
  rideRoutes,
  flightRoutes,
  bookingRoutes,
  messageRoutes,
  questionRoutes,
  statementRoutes,
  trackingRoutes,
  sharingRoutes,
  dispatchRoutes,
  deskRoutes,
];
const BODY_LIMIT = 16 * 1024;
const HEALTH_WAIT = 3 * SECOND;
const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

const ABOUT = {
  title: 'Premium Car Booking',
  version,
  description: "Instants are ISO 8601 strings in UTC, and amounts are integers in the currency's minor unit.",
};
const HEALTH = {
  operationId: 'checkHealth',
  response: {
    200: shape({
      status: oneOf(['ok']),
      sandbox: flag,
      standIns: shape({ mail: flag, search: flag, routes: flag }),
      passkeyDomain: orNull(text),
    }),
  },
};

/**
 * @param {string} setting
 * @param {string} path
 */
function readPem(setting, path) {
  try {
    return readFileSync(path);
  } catch {
    throw new SetupError(`${setting} cannot be read: ${path}`);
  }
}

/**
 * @param {Api} api
 * @param {Context} context
 */
function guardRequests(api, context) {
  const { settings, limits } = context;
  api.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-request-id': request.id,
    });
    if (settings.production && request.url !== '/health') {
      if (request.protocol !== 'https') throw new Problem('HTTPS_REQUIRED');
      reply.header('strict-transport-security', 'max-age=31536000');
    }
    const { config } = request.routeOptions;
    if (config.public || config.desk) return;
    const session = await sessionOf(context, request);
    if (!session) {
      await limits.pace('strangersPerAddress', networkOf(request.ip));
      throw new Problem('UNAUTHENTICATED');
    }
    request.userId = session.userId;
    request.email = session.email;
    await limits.pace('requestsPerRider', session.userId);
  });
}

/**
 * @param {Api} api
 * @param {Context} context
 * @param {AbortSignal} [stopping]
 */
function serviceRoutes(api, { settings, db }, stopping) {
  /** @param {{ url: string }} service */
  const isStandIn = ({ url }) => !settings.production && isLoopback(url);
  const standIns = {
    mail: isStandIn(settings.mail),
    search: isStandIn(settings.opencage),
    routes: isStandIn(settings.routes),
  };

  api.get('/health', { schema: HEALTH, config: { public: true } }, async () => {
    if (stopping?.aborted || !(await atMost(HEALTH_WAIT, sql`select`.execute(db))))
      throw new Problem('UNAVAILABLE');
    return {
      status: /** @type {const} */ ('ok'),
      sandbox: !settings.braintree.live,
      standIns,
      passkeyDomain: settings.passkeys.domain || null,
    };
  });
  api.get('/openapi.json', { config: { public: true } }, () => api.swagger());
}

/**
 * @param {Context} context
 * @param {{ webDir?: string, stopping?: AbortSignal }} [options] `webDir` is the app's browser build, to serve beside the API.
 */
export async function buildApp(context, { webDir, stopping } = {}) {
  const { settings, log } = context;
  const onError = errorHandler(log);
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30_000,
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: onError,
    genReqId: () => randomUUID(),
    ...(settings.tls && {
      https: {
        cert: readPem('TLS_CERT_FILE', settings.tls.certFile),
        key: readPem('TLS_KEY_FILE', settings.tls.keyFile),
      },
    }),
  });
  app.setErrorHandler(onError);
  app.setNotFoundHandler(() => {
    throw new Problem('NOT_FOUND');
  });
  app.decorateRequest('userId', '').decorateRequest('email', '');
  const requestsDone = countRequests(app);
  if (settings.metricsPort !== null) measureRequests(app, context);
  app.setValidatorCompiler(({ schema }) => validatorFor(schema));
  await describeRoutes(app, ABOUT);

  // Many clients label every request as JSON, including those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, String(body), done),
  );

  /** @type {{ method: string, url: string, isPublic: boolean, isDesk: boolean }[]} */
  const routeTable = [];
  await app.register(async (/** @type {Api} */ api) => {
    api.addHook('onRoute', (route) => {
      const { method, url, config, schema } = route;
      routeTable.push({
        method: String(method),
        url,
        isPublic: config?.public === true,
        isDesk: config?.desk === true,
      });
      if (schema?.response)
        route.schema = { ...schema, response: { ...schema.response, default: problemShape } };
    });
    guardRequests(api, context);
    serviceRoutes(api, context, stopping);
    for (const addRoutes of FEATURES) addRoutes(api, context);
  });

  if (webDir) {
    await app.register(fastifyStatic, { root: webDir });
    app.get('/app/*', (_request, reply) => reply.sendFile('index.html'));
  }
  return { app, routeTable, requestsDone };
}
