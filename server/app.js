/** @import { Context } from './context.js' */
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { accountRoutes } from './account/routes.js';
import { authRoutes, bearerToken } from './auth/routes.js';
import { cardFormRoutes } from './cards/formRoutes.js';
import { cardRoutes } from './cards/routes.js';
import { dispatchRoutes } from './dispatch/routes.js';
import { errorHandler } from './http/errors.js';
import { networkOf } from './http/rateLimits.js';
import { placeRoutes } from './places/routes.js';
import { Problem, SetupError } from './problem.js';
import { quoteRoutes } from './quotes/routes.js';
import { rideRoutes } from './rides/routes.js';
import { isLoopback } from './settings/production.js';
import { trackingRoutes } from './tracking/routes.js';

const FEATURES = [
  authRoutes,
  accountRoutes,
  placeRoutes,
  cardRoutes,
  cardFormRoutes,
  quoteRoutes,
  rideRoutes,
  trackingRoutes,
  dispatchRoutes,
];
const BODY_LIMIT = 16 * 1024;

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
 * @param {Context} context
 * @param {string} [webDir] The app's browser build, to serve beside the API.
 */
export async function buildApp(context, webDir) {
  const { settings, sessions, limits, log, db } = context;
  const onError = errorHandler(log);
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30_000,
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: onError,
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
  app.decorateRequest('userId', '');

  // Many clients label every request as JSON, including those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, String(body), done),
  );

  /** @type {{ method: string, url: string, isPublic: boolean }[]} */
  const routeTable = [];

  const standIns = {
    mail: !settings.production && isLoopback(settings.mail.url),
    search: !settings.production && isLoopback(settings.opencage.url),
  };

  await app.register(async (api) => {
    api.addHook('onRoute', ({ method, url, config }) => {
      routeTable.push({ method: String(method), url, isPublic: config?.public === true });
    });
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      if (settings.production && request.url !== '/health') {
        if (request.protocol !== 'https') throw new Problem('HTTPS_REQUIRED');
        reply.header('strict-transport-security', 'max-age=31536000');
      }
      if (request.routeOptions.config.public) return;
      const userId = await sessions.riderOf(bearerToken(request));
      if (!userId) {
        await limits.spend('strangersPerAddress', networkOf(request.ip));
        throw new Problem('UNAUTHENTICATED');
      }
      request.userId = userId;
      await limits.spend('requestsPerRider', userId);
    });

    api.get('/health', { config: { public: true } }, async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok', sandbox: !settings.braintree.live, standIns };
    });
    for (const addRoutes of FEATURES) addRoutes(api, context);
  });

  if (webDir) await app.register(fastifyStatic, { root: webDir });
  return { app, routeTable };
}
