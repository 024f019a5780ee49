// The public page of a shared ride. Its script only fetches `ride.eta` again, so a ride is worded once.
/** @import { Api, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { PublicView } from './publicView.js' */
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '../../../src/shared/rules/languages.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { capitalised, carName, formatInstant, localTime } from '../../../src/shared/text/format.js';
import { asProblem } from '../../platform/http/errors.js';
import { networkOf } from '../../platform/limits.js';
import { Problem } from '../../platform/problem.js';
import { formOf, localeOf, usePages } from '../pages/page.js';
import { openLink } from './links.js';
import { planOf } from './plan.js';
import { markOf } from './publicView.js';

const OPEN = { config: { public: true } };
const HELPERS = {
  capitalised,
  carName,
  formatInstant,
  localTime,
  translated,
  planOf,
  markOf,
  languages: LANGUAGES,
};
const SCRIPT = readFileSync(new URL('browser/follow.js', import.meta.url));
/** A timer can fire a moment early, and would then find that nothing had changed yet. */
const TIMER_SLACK = 10;

/** @param {FastifyRequest} request */
const tokenOf = ({ params }) => String(Object(params).token);

/**
 * @param {FastifyReply} reply
 * @param {'page' | 'ride'} template
 * @param {PublicView | undefined} view
 */
const show = (reply, template, view) =>
  reply
    .code(view ? 200 : 404)
    .view(`sharing/${template}`, { locale: localeOf(reply.request), view, instead: 'ended' });

/**
 * @param {Api} api
 * @param {Context} context
 */
export function sharedPageRoutes(api, context) {
  const { limits, log, now, watchers } = context;

  /**
   * Waits until the link shows something else than `seen`, or for as long as a poll may.
   * @param {FastifyRequest} request
   * @param {FastifyReply} reply
   * @param {string | undefined} seen
   */
  async function nextView(request, reply, seen) {
    const read = () => openLink(context, tokenOf(request));
    /** @param {Awaited<ReturnType<typeof read>>} link */
    const isNews = (link) => !link || markOf(link.view) !== seen;
    const first = await read();
    if (!first || isNews(first)) return first?.view;
    const longest = first.lastsUntil - now() + TIMER_SLACK;
    const last = await watchers
      .watch({ rideId: first.rideId, userId: null, response: reply.raw, longest }, read, isNews)
      .catch((error) => {
        if (!(error instanceof Problem && error.code === 'RATE_LIMITED')) throw error;
        // With no room to wait, this viewer asks at intervals instead.
        reply.header('retry-after', error.details.retryAfter);
        return first;
      });
    return last?.view;
  }

  api.get('/pages/follow.js', OPEN, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').header('cache-control', 'max-age=3600').send(SCRIPT),
  );

  api.register(async (/** @type {Api} */ pages) => {
    await usePages(pages, HELPERS, { runsScript: true });

    pages.addHook('onRequest', async (request, reply) => {
      reply.header('x-robots-tag', 'noindex, nofollow');
      await limits.pace('viewsPerAddress', networkOf(request.ip));
    });

    pages.setErrorHandler((/** @type {Error} */ error, request, reply) => {
      const { status, code, details } = asProblem(error);
      if (status >= 500) log.error({ requestId: request.id, route: request.routeOptions.url, error }, code);
      if (details.retryAfter) reply.header('retry-after', details.retryAfter);
      return reply.code(status).view('sharing/page', { locale: localeOf(request), instead: 'busy' });
    });

    pages.get('/r/:token', OPEN, async (request, reply) =>
      show(reply, 'page', (await openLink(context, tokenOf(request)))?.view),
    );

    pages.get('/r/:token/live', OPEN, async (request, reply) => {
      const { seen } = formOf(request);
      const view = await nextView(request, reply, seen);
      return view && markOf(view) === seen ? reply.code(204).send() : show(reply, 'ride', view);
    });
  });
}
