/** @import { Api, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Answer } from './signInAnswer.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { HOUR, SECOND } from '../../../src/shared/rules/limits.js';
import { typed } from '../../../src/shared/rules/shapes/parts.js';
import { parserFor } from '../../platform/http/validation.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { formOf } from '../pages/page.js';
import { redeemCode, sendCodeDiscreetly } from '../riders/codes.js';
import { DEVICE_LIFE, rememberDevice } from '../riders/knownDevices.js';
import { hashToken, newToken } from '../riders/tokens.js';
import { answerKeptBy, forgetAnswer, keepAnswer } from './signInAnswer.js';
import { messageOf } from './typed.js';
import { pageFor, SIGN_IN, signInAddress } from './wayBack.js';

const COOKIE = 'desk';
/** It stays after signing out. */
const DEVICE_COOKIE = 'desk-device';
const WORKING_DAY = 12 * HOUR;
const TOO_LATE = 'Nothing was done: your sign-in had ended. Sign in, and then do it again';
const emailIn = parserFor(Type.Object({ email: typed(TEXT_RULES.email) }));
const proofIn = parserFor(Type.Object({ email: typed(TEXT_RULES.email), code: typed(TEXT_RULES.code) }));

/** @param {FastifyRequest} request */
export const tokenHashOf = ({ cookies }) => hashToken(cookies[COOKIE] ?? '');

/** @param {FastifyRequest} request */
const callerOf = ({ ip, cookies }) => ({ ip, deviceKey: cookies[DEVICE_COOKIE] });

/**
 * Someone who is taken off the list is out with the next request.
 * @param {Context} context
 * @param {FastifyRequest} request
 */
export async function staffOf({ db, now, settings }, request) {
  const session = await db
    .selectFrom('deskSessions')
    .select('email')
    .where('tokenHash', '=', tokenHashOf(request))
    .where('expiresAt', '>', iso(now()))
    .executeTakeFirst();
  return settings.deskStaff.find((email) => email === session?.email) ?? '';
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function signInRoutes(desk, context) {
  const { db, now, settings } = context;
  const open = { config: { public: true } };

  /**
   * @param {FastifyRequest} request
   * @param {Record<string, string | undefined>} form
   */
  async function openSession(request, form) {
    const { email, code } = proofIn(form);
    const [caller, token] = [callerOf(request), newToken()];
    const session = { tokenHash: hashToken(token), email, expiresAt: iso(now() + WORKING_DAY) };
    return redeemCode(context, { email, purpose: 'desk' }, { ...caller, body: { code } }, async (trx) => {
      await trx.insertInto('deskSessions').values(session).execute();
      return {
        token,
        deviceKey: await rememberDevice(trx, { email, door: 'desk' }, caller.deviceKey, now()),
      };
    });
  }

  /** Said to all alike, since how one address's mail fared would show that it is on the list. */
  async function mailTrouble() {
    const mail = await db
      .selectFrom('services')
      .select('isDown')
      .where('name', '=', 'mail')
      .executeTakeFirst();
    return mail?.isDown ? 'Mail is down, so no code may arrive. Ask again once it is back' : undefined;
  }

  desk.get('/sign-in', open, (request, reply) => {
    const { next, after } = formOf(request);
    const { status = 200, ...answer } = after === 'own' ? answerKeptBy(request) : {};
    return reply.code(status).view('desk/views/signIn', {
      email: '',
      problem: after === 'late' && !request.staff ? TOO_LATE : undefined,
      ...answer,
      next: pageFor(next),
      blankForm: signInAddress(next),
    });
  });

  desk.post('/sign-in', open, async (request, reply) => {
    const form = formOf(request);
    const hasCode = form.code !== undefined;
    /** @param {Answer} answer */
    const leadTo = (answer) => keepAnswer(reply, answer).redirect(signInAddress(form.next, 'own'), 303);
    try {
      if (hasCode) {
        const { token, deviceKey } = await openSession(request, form);
        reply.setCookie(COOKIE, token, { maxAge: WORKING_DAY / SECOND });
        reply.setCookie(DEVICE_COOKIE, deviceKey, { maxAge: DEVICE_LIFE / SECOND });
        return forgetAnswer(reply).redirect(pageFor(form.next), 303);
      }
      const { email } = emailIn(form);
      const isStaff = settings.deskStaff.includes(email);
      await sendCodeDiscreetly(context, { email, purpose: 'desk' }, callerOf(request), isStaff);
      return leadTo({ email, asksCode: true, problem: await mailTrouble() });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const asksCode = hasCode && error.code !== 'CODE_EXPIRED';
      return leadTo({ status: error.status, email: form.email ?? '', asksCode, problem: messageOf(error) });
    }
  });

  desk.post('/sign-out', { config: { desk: true } }, async (request, reply) => {
    await db.deleteFrom('deskSessions').where('tokenHash', '=', tokenHashOf(request)).execute();
    return reply.clearCookie(COOKIE).redirect(SIGN_IN, 303);
  });
}
