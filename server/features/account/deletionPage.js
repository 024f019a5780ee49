// Deletion for a rider who no longer has the app. It sets no cookie: each form carries what the next step needs.
/** @import { Api, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { LANGUAGES } from '../../../src/shared/rules/languages.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { typed } from '../../../src/shared/rules/shapes/parts.js';
import { UUID } from '../../platform/ids.js';
import { parserFor } from '../../platform/http/validation.js';
import { Problem } from '../../platform/problem.js';
import { formatWait } from '../../platform/time.js';
import { formOf, localeOf, usePages } from '../pages/page.js';
import { redeemCode, sendCode } from '../riders/codes.js';
import { lockRider, riderWithEmail, selectRider } from '../riders/riders.js';
import { consequencesFor } from './consequences.js';
import { requestDeletion } from './deletion.js';
import { holderOf, passFor } from './deletionPass.js';

/**
 * @typedef {{ locale: Locale, form: Record<string, string | undefined> & { email: string, pass: string }, ip: string }} Visit
 * @typedef {{ step: 'email' | 'code' | 'noAccount' | 'review' | 'done', email?: string, pass?: string }} View
 */

const PASS_LIFE = 15 * MINUTE;
const parseAsk = parserFor(Type.Object({ email: typed(TEXT_RULES.email) }));
const parseProof = parserFor(Type.Object({ email: typed(TEXT_RULES.email), code: typed(TEXT_RULES.code) }));

/**
 * @param {Locale} locale
 * @param {Problem} problem
 */
function wording({ t, language }, { code, details }) {
  if (code === 'RATE_LIMITED')
    return t('pages.tooMany', { when: formatWait(language, Number(details.retryAfter)) });
  return t(details.field === 'path' ? 'deletionPage.noSuchPage' : `problems.${code}`);
}

const noSuchPage = () => Promise.reject(new Problem('NOT_FOUND', { field: 'path' }));

/**
 * A route that shows what `act` gives or, if it is refused, `instead` with the reason. Without a live code, it starts again.
 * @param {(visit: Visit) => Promise<View>} act
 * @param {(visit: Visit) => Promise<View>} [instead]
 * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
 */
const step = (act, instead) => async (request, reply) => {
  const locale = localeOf(request);
  const visit = { locale, ip: request.ip, form: { email: '', pass: '', ...formOf(request) } };
  const view = await act(visit).catch(async (error) => {
    if (!(error instanceof Problem)) throw error;
    reply.code(error.status);
    const shown = instead && error.code !== 'CODE_EXPIRED' ? await instead(visit) : { step: 'email' };
    return { ...shown, problem: wording(locale, error) };
  });
  return reply.view('account/deletionPage', {
    email: visit.form.email,
    ...view,
    locale,
    languages: LANGUAGES,
  });
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function deletionPageRoutes(api, context) {
  const { db, now } = context;

  /** @type {(visit: Visit) => Promise<View>} */
  async function ask({ locale, form, ip }) {
    const { email } = parseAsk(form);
    await sendCode(context, { email, purpose: 'deletion' }, { ip }, locale.language);
    return { step: 'code', email };
  }

  /** @type {(visit: Visit) => Promise<View>} */
  async function review({ locale, form: { email, pass } }) {
    const userId = holderOf(context, { email, pass });
    return userId
      ? { step: 'review', email, pass, ...(await consequencesFor(context, locale, userId)) }
      : { step: 'email' };
  }

  /** @type {(visit: Visit) => Promise<View>} */
  async function prove(visit) {
    const { email, code } = parseProof(visit.form);
    const request = { ip: visit.ip, body: { code } };
    const rider = await redeemCode(context, { email, purpose: 'deletion' }, request, (trx) =>
      riderWithEmail(trx, email),
    );
    if (!rider) return { step: 'noAccount', email };
    const pass = passFor(context, { userId: rider.id, email, until: now() + PASS_LIFE });
    return review({ ...visit, form: { email, pass } });
  }

  /** @type {(visit: Visit) => Promise<View>} */
  async function confirm({ form: { email, pass, ...fees } }) {
    const userId = holderOf(context, { email, pass });
    const rider = userId && (await selectRider(db, userId).executeTakeFirst());
    if (!userId || (rider && rider.email !== email)) throw new Problem('CODE_EXPIRED');
    const seen = Object.entries(fees).flatMap(([id, fee]) => (UUID.test(id) ? [[id, Number(fee) || 0]] : []));
    await requestDeletion(context, (trx) => lockRider(trx, userId), Object.fromEntries(seen)).catch(
      (error) => {
        // The form was sent twice, or the app got there first.
        if (error.code !== 'UNAUTHENTICATED') throw error;
      },
    );
    return { step: 'done' };
  }

  api.register(async (/** @type {Api} */ pages) => {
    await usePages(pages);
    const open = { config: { public: true } };
    pages.get(
      '/delete-account',
      open,
      step(async () => ({ step: 'email' })),
    );
    pages.post('/delete-account/code', open, step(ask));
    pages.post(
      '/delete-account/review',
      open,
      step(prove, async () => ({ step: 'code' })),
    );
    pages.post('/delete-account/confirm', open, step(confirm, review));
    for (const method of ['GET', 'POST'])
      pages.route({ method, url: '/delete-account/*', ...open, handler: step(noSuchPage) });
  });
}
