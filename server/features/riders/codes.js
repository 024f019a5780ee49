// A code proves that someone reads an address's mail.
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
/** @import { Allowance } from './allowances.js' */
import { sql } from 'kysely';
import { createHmac, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { LIMITS, MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { anyOf } from '../../platform/database/batched.js';
import { Problem } from '../../platform/problem.js';
import { atMost, iso } from '../../platform/time.js';
import { sendEmail } from '../mail/send.js';
import { deviceAllowance, networkAllowance } from './allowances.js';
import { asLongAsMail, timeMail } from './mailTime.js';
import { newToken } from './tokens.js';

/**
 * @typedef {object} Claim
 * @property {string} email
 * @property {Tables['codes']['purpose']} purpose A code is good for nothing else.
 * @property {string} [userId] The account that a new address is for.
 *
 * @typedef {{ ip: string, deviceKey?: string }} Caller
 */

const CODE_MINUTES = 10;
/** For each network address or known device, so that a stranger's wrong guesses end nobody else's code. */
const TRIES = 5;
/** A guess is held against all the caller's own codes, and others' up to this many in all. */
const COMPARED = 5;
/** A mail server that hangs would show for whom mail was sent. */
const DISCREET_WAIT = 3 * SECOND;

/**
 * Keyed, because a plain hash of six digits or a network address is undone in an instant.
 * @param {Context} context
 * @param {string} email
 * @param {string} value
 */
const keyed = ({ settings }, email, value) =>
  createHmac('sha256', settings.authSecret).update(`${email} ${value}`).digest('base64url');

/**
 * @param {Claim} claim
 * @returns {import('kysely').RawBuilder<boolean>}
 */
const areFor = ({ email, purpose, userId }) =>
  sql`"email" = ${email} and "purpose" = ${purpose} and "userId" is not distinct from ${userId ?? null}`;

/** @param {'CODE_WRONG' | 'CODE_EXPIRED'} code */
const refusal = (code) => new Problem(code, { field: 'code' });

const newCode = () => String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');

/**
 * Pays for a code and stores it.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {{ code: string, isFixed?: boolean }} secret
 */
export async function issueCode(context, claim, caller, { code, isFixed }) {
  const { db, limits, now } = context;
  const allowance =
    (await deviceAllowance(context, claim, caller)) ?? networkAllowance(context, claim, caller);
  const tab = limits.openTab();
  await allowance.payForCode(tab);
  const id = newId();
  await db
    .insertInto('codes')
    .values({
      id,
      ...claim,
      codeHash: keyed(context, claim.email, code),
      askedFrom: keyed(context, claim.email, allowance.holder),
      isFixed,
      expiresAt: iso(now() + CODE_MINUTES * MINUTE),
    })
    .execute();
  return { id, tab, allowance };
}

/**
 * The mail is sent at once rather than by a job, which would have to store the code.
 * @param {Context} context
 * @param {Claim & { id: string, code: string }} issued
 * @param {import('../../../src/shared/rules/languages.js').Language} language
 */
function mailCode(context, { id, email, purpose, code }, language) {
  const locale = localeFor(language, null);
  const words = context.topics.code.letter(locale, { purpose, code, minutes: CODE_MINUTES });
  return timeMail(sendEmail(context, { id, to: email, locale, words }));
}

/**
 * A code that could not be mailed counts for nothing.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {import('../../../src/shared/rules/languages.js').Language} language
 */
export async function sendCode(context, claim, caller, language) {
  const code = newCode();
  const { id, tab, allowance } = await issueCode(context, claim, caller, { code });
  try {
    await mailCode(context, { ...claim, id, code }, language);
  } catch (error) {
    await context.db.deleteFrom('codes').where('id', '=', id).execute();
    await tab.giveBack();
    // Asking after addresses that do not exist harms the operator's name with mail servers.
    if (Object(error).code === 'EMAIL_REFUSED') await allowance.noteUnknownAddress();
    throw error;
  }
}

/**
 * Mails a code only to an address that is entitled to one, and shows the caller nothing of which it was. Any other
 * is given a code that no guess can match, so its tries and limits are the same. A failure to mail changes neither.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {boolean} isEntitled
 */
export async function sendCodeDiscreetly(context, claim, caller, isEntitled) {
  const code = isEntitled ? newCode() : newToken();
  const { id } = await issueCode(context, claim, caller, { code });
  const mailing = isEntitled ? mailCode(context, { ...claim, id, code }, 'en') : asLongAsMail();
  await atMost(
    DISCREET_WAIT,
    mailing.catch((error) => context.log.error({ error }, 'code not mailed')),
  );
}

/**
 * Gives the code that matches. Each comparison is paid for before it is made, so that guesses
 * sent at once cannot share one.
 * @param {Context} context
 * @param {Claim} claim
 * @param {string} code
 * @param {Allowance} allowance
 * @param {(askedFrom: string) => boolean} [isAmong] Narrows the codes to compare it with.
 */
async function compare(context, claim, code, allowance, isAmong = () => true) {
  const { db, limits, now } = context;
  const { email } = claim;
  const pair = keyed(context, email, allowance.holder);
  const tab = limits.openTab();
  await allowance.payToGuess(tab);
  /** @type {import('kysely').RawBuilder<number>} */
  const tries = sql`coalesce(("tries" ->> ${pair})::integer, 0)`;
  const live = await db
    .selectFrom('codes')
    .select(['id', 'askedFrom'])
    .where(areFor(claim))
    .where('expiresAt', '>=', iso(now()))
    .where(tries, '<', TRIES)
    .orderBy(sql`"askedFrom" = ${pair}`, 'desc')
    .orderBy('expiresAt', 'desc')
    .execute();
  const ids = live
    .filter(({ askedFrom }) => isAmong(askedFrom))
    .filter(({ askedFrom }, place) => askedFrom === pair || place < COMPARED)
    .map(({ id }) => id);
  if (ids.length === 0) throw refusal('CODE_EXPIRED');

  await allowance.payToCompare(tab, ids.length);
  const locked = db.selectFrom('codes').select('id').where('id', '=', anyOf(ids)).orderBy('id').forUpdate();
  const tried = await db
    .updateTable('codes')
    .set({ tries: sql`"tries" || jsonb_build_object(${pair}::text, ${tries} + 1)` })
    .where('id', 'in', locked)
    .where(tries, '<', TRIES)
    .returning(['id', 'codeHash', 'isFixed', tries.as('used')])
    .execute();
  const match = tried.find(({ codeHash }) => codeHash === keyed(context, email, code));
  if (match || tried.length === 0) await tab.giveBack();
  if (!match) throw refusal(tried.some(({ used }) => used < TRIES) ? 'CODE_WRONG' : 'CODE_EXPIRED');
  await allowance.renew();
  return match;
}

/**
 * A known device's allowance pays only for the codes that it asked for, or strangers could spend it by asking for
 * more. For the rest, and once it is spent, the device has what anyone has.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {string} code
 */
async function matchingCode(context, claim, caller, code) {
  const network = networkAllowance(context, claim, caller);
  const device = await deviceAllowance(context, claim, caller);
  if (!device) return compare(context, claim, code, network);
  const own = keyed(context, claim.email, device.holder);
  return compare(context, claim, code, device, (askedFrom) => askedFrom === own).catch((first) => {
    if (!(first instanceof Problem) || first.status >= 500) throw first;
    const isSpent = first.code === 'RATE_LIMITED';
    return compare(context, claim, code, network, (askedFrom) => isSpent || askedFrom !== own).catch(
      (second) => {
        throw first.code === 'CODE_WRONG' || second.code === 'RATE_LIMITED' ? first : second;
      },
    );
  });
}

/**
 * Runs `work` in the transaction that ends this code and every other for the same claim.
 * @template T
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller & { body: { code: string } }} request
 * @param {(trx: Database, jobs: import('../../platform/jobs.js').Job[], isFixed: boolean) => Promise<T>} work
 */
export async function redeemCode(context, claim, request, work) {
  const { id, isFixed } = await matchingCode(context, claim, request, request.body.code);
  return context.jobs.commitWith(async (trx, jobs) => {
    // The rider's row is locked before any code's, here as in a deletion.
    const result = await work(trx, jobs, isFixed);
    const locked = trx.selectFrom('codes').select('id').where(areFor(claim)).orderBy('id').forUpdate();
    const ended = await trx.deleteFrom('codes').where('id', 'in', locked).returning('id').execute();
    if (!ended.some((each) => each.id === id)) throw refusal('CODE_EXPIRED');
    return result;
  });
}
