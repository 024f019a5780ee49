/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import { asProblem } from '../../platform/http/errors.js';
import { Problem } from '../../platform/problem.js';
import { usePages } from '../pages/page.js';
import { actRoutes } from './acting.js';
import { attentionRoutes } from './attention.js';
import { auditRoutes } from './audit.js';
import { exportRoutes } from './export.js';
import { findRoutes } from './find.js';
import { ridePageRoutes } from './ridePage.js';
import { signInRoutes, staffOf } from './signIn.js';
import { todayRoutes } from './today.js';
import { messageOf } from './typed.js';
import { signInAddressFor } from './wayBack.js';
import { HELPERS } from './words.js';

const PAGES = [
  signInRoutes,
  attentionRoutes,
  findRoutes,
  todayRoutes,
  ridePageRoutes,
  actRoutes,
  exportRoutes,
  auditRoutes,
];

function noSuchPage() {
  throw new Problem('NOT_FOUND', { message: 'There is no such page' });
}

/**
 * @param {Api} api
 * @param {Context} context
 */
export function deskRoutes(api, context) {
  const { settings, log } = context;
  const cookieOptions = /** @type {const} */ ({
    path: '/desk',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.production,
  });

  api.register(
    async (/** @type {Api} */ desk) => {
      await usePages(desk, HELPERS);
      await desk.register(cookie, { secret: settings.authSecret, parseOptions: cookieOptions });
      await desk.register(csrf, { cookieOpts: { ...cookieOptions, signed: true } });
      desk.decorateRequest('staff', '');

      desk.addHook('preValidation', async (request, reply) => {
        request.staff = await staffOf(context, request);
        if (!request.staff && !request.routeOptions.config.public)
          return reply.redirect(signInAddressFor(request), 303);
        Object.assign(reply, {
          locals: { staff: request.staff, csrf: reply.generateCsrf(), here: request.routeOptions.url },
        });
      });
      desk.addHook('preHandler', (request, reply, done) =>
        request.method === 'POST' ? desk.csrfProtection(request, reply, done) : done(),
      );

      desk.setErrorHandler((/** @type {Error & { code?: string }} */ error, request, reply) => {
        const problem = asProblem(error);
        if (problem.status >= 500)
          log.error({ requestId: request.id, route: request.routeOptions.url, error }, problem.code);
        const isForged = error.code?.startsWith('FST_CSRF');
        const message = isForged
          ? 'Nothing was done: that form is out of date. Open the page again'
          : messageOf(problem);
        return reply
          .code(isForged ? 403 : problem.status)
          .view('desk/views/problem', { message, isUnknown: problem.status >= 500 });
      });

      for (const addRoutes of PAGES) addRoutes(desk, context);
      // A not-found handler would lose to the browser app's own wildcard.
      for (const method of ['GET', 'POST'])
        desk.route({ method, url: '/*', config: { desk: true }, handler: noSuchPage });
    },
    { prefix: '/desk' },
  );
}
