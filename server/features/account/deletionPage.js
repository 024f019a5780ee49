// Deletion for a rider who no longer has the app. It sets no cookie: each form carries what the next step needs.
/** @import { Api, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Context } from '../../context.js' */
/** @import { Consequences, View } from './deletionViews.js' */
import formBody from '@fastify/formbody';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { object } from 'yup';
import { codeField, emailField } from '../../../src/shared/rules/inputs.js';
import { languageOf } from '../../../src/shared/rules/languages.js';
import { MINUTE } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { parse, UUID } from '../../platform/http/input.js';
import { spokenBy } from '../../platform/http/language.js';
import { Problem } from '../../platform/problem.js';
import { formatWait } from '../../platform/time.js';
import { isCancellable } from '../booking/cancel.js';
import { sendPage } from '../pages/page.js';
import { redeemCode, sendCode } from '../riders/codes.js';
import { riderWithEmail, selectRider } from '../riders/riders.js';
import { feeToCancel } from '../rides/deadlines.js';
import { unsettledRidesOf } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { requestDeletion } from './deletion.js';
import { codeView, doneView, emailView, framed, noAccountView, PATH, reviewView } from './deletionViews.js';

const PASS_LIFE = 15 * MINUTE;
const ASK = object({ email: emailField });
const PROVE = object({ email: emailField, code: codeField });

/**
 * Says that this account's address was proved, for a while and for its deletion alone.
 * @param {Context} context
 * @param {{ userId: string, email: string, until: number }} proof
 */
function passFor({ settings }, { userId, email, until }) {
  const signature = createHmac('sha256', settings.authSecret).update(`deletion ${userId} ${email} ${until}`);
  return `${userId}.${until}.${signature.digest('base64url')}`;
}

/**
 * The account that a pass is good for, if any.
 * @param {Context} context
 * @param {{ pass: string, email: string }} form
 */
function holderOf(context, { pass, email }) {
  const [userId, until] = pass.split('.');
  const [given, expected] = [pass, passFor(context, { userId, email, until: Number(until) })].map((each) =>
    Buffer.from(each),
  );
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine && Number(until) >= context.now() ? userId : null;
}

/**
 * @param {Context} context
 * @param {string} userId
 * @returns {Promise<Consequences>}
 */
async function consequencesFor({ db, now }, userId) {
  const rides = await unsettledRidesOf(db, userId);
  return {
    upcoming: rides
      .filter(({ status }) => isOpen(status))
      .map((ride) => ({
        ride: reservationOf(ride),
        fee: isCancellable(ride) ? feeToCancel(ride, now()) : null,
      })),
    owing: rides.map(reservationOf).filter(({ status, charge }) => !isOpen(status) && charge.due > 0),
  };
}

/**
 * @param {Locale} locale
 * @param {Problem} problem
 */
const wording = ({ t, language }, { code, details }) =>
  code === 'RATE_LIMITED'
    ? t('pages.tooMany', { when: formatWait(language, Number(details.retryAfter)) })
    : t(`problems.${code}`);

/** @typedef {{ locale: Locale, form: Record<string, string> & { email: string }, request: FastifyRequest }} Visit */

/**
 * A route that shows what `act` gives or, if it is refused, `instead` with the reason.
 * @param {(visit: Visit) => Promise<View>} act
 * @param {(visit: Visit, problem: Problem) => View | Promise<View>} instead
 * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
 */
const step = (act, instead) => async (request, reply) => {
  const { language, phoneLocale } = spokenBy(request);
  const locale = localeFor(languageOf(String(Object(request.query).language), language), phoneLocale);
  const texts = Object.entries(Object(request.body)).filter(([, value]) => typeof value === 'string');
  const visit = { locale, request, form: { email: '', ...Object.fromEntries(texts) } };
  try {
    return sendPage(reply, framed(locale, await act(visit)));
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return sendPage(
      reply.code(error.status),
      framed(locale, await instead(visit, error), wording(locale, error)),
    );
  }
};

/** @param {Visit} visit */
const start = ({ locale, form }) => emailView(locale, form.email);

/**
 * @param {Api} api
 * @param {Context} context
 */
export function deletionPageRoutes(api, context) {
  const { db, now } = context;
  const config = { public: true };

  /** @param {Visit} visit */
  async function ask({ locale, form, request }) {
    const { email } = parse(ASK, form);
    await sendCode(context, { email, purpose: 'deletion' }, request, locale.language);
    return codeView(locale, email);
  }

  /** @param {Visit} visit */
  async function prove({ locale, form, request: { ip } }) {
    const { email, code } = parse(PROVE, form);
    const rider = await redeemCode(context, { email, purpose: 'deletion' }, { ip, body: { code } }, (trx) =>
      riderWithEmail(trx, email),
    );
    if (!rider) return noAccountView(locale, email);
    const pass = passFor(context, { userId: rider.id, email, until: now() + PASS_LIFE });
    return reviewView(locale, { email, pass }, await consequencesFor(context, rider.id));
  }

  /** @param {Visit} visit */
  async function confirm({ locale, form: { email, pass = '', ...fees } }) {
    const userId = holderOf(context, { email, pass });
    const rider = userId && (await selectRider(db, userId).executeTakeFirst());
    if (!userId || (rider && rider.email !== email)) throw new Problem('CODE_EXPIRED');
    const seen = Object.entries(fees).flatMap(([id, fee]) => (UUID.test(id) ? [[id, Number(fee) || 0]] : []));
    await requestDeletion(context, userId, Object.fromEntries(seen)).catch((error) => {
      // The form was sent twice, or the app got there first.
      if (error.code !== 'UNAUTHENTICATED') throw error;
    });
    return doneView(locale);
  }

  /** @param {Visit} visit */
  async function reviewAgain(visit) {
    const { email, pass = '' } = visit.form;
    const userId = holderOf(context, { email, pass });
    return userId
      ? reviewView(visit.locale, { email, pass }, await consequencesFor(context, userId))
      : start(visit);
  }

  api.register(async (/** @type {Api} */ pages) => {
    await pages.register(formBody);
    pages.get(
      PATH,
      { config },
      step(async (visit) => start(visit), start),
    );
    pages.post(`${PATH}/code`, { config }, step(ask, start));
    pages.post(
      `${PATH}/review`,
      { config },
      step(prove, (visit, { code }) =>
        code === 'CODE_EXPIRED' ? start(visit) : codeView(visit.locale, visit.form.email),
      ),
    );
    pages.post(
      `${PATH}/confirm`,
      { config },
      step(confirm, (visit, { code }) => (code === 'CODE_EXPIRED' ? start(visit) : reviewAgain(visit))),
    );
  });
}
