// A code proves that someone reads an address's mail. docs/rules.md has the sum behind the limits.
/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
import { sql } from 'kysely';
import { createHmac, randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { anyOf } from '../../platform/database/batched.js';
import { networkOf } from '../../platform/limits.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { sendEmail } from '../mail/send.js';

/**
 * @typedef {object} Claim
 * @property {string} email
 * @property {Tables['codes']['purpose']} purpose A code is good for nothing else.
 * @property {string} [userId] The account that a new address is for.
 *
 * @typedef {Pick<FastifyRequest, 'ip'>} Caller
 */

const CODE_MINUTES = 10;
/** For each network address, so that a stranger's wrong guesses end nobody else's code. */
const TRIES = 5;
/** A guess is held against all the caller's own codes, and others' up to this many in all. */
const COMPARED = 5;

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

/**
 * The mail is sent at once rather than by a job, which would have to store the code.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {import('../../../src/shared/rules/languages.js').Language} language
 */
export async function sendCode(context, claim, { ip }, language) {
  const { db, limits, now, topics } = context;
  const { email, purpose } = claim;
  const network = networkOf(ip);
  const pair = keyed(context, email, network);
  const tab = limits.openTab();
  await tab.spend('codesPerAddress', network);
  await tab.spend('codesPerPair', [email, network]);
  const earlier = await tab.spend('codesPerPairDaily', [email, network]);
  await tab.spend(earlier === 0 ? 'firstCodesPerEmail' : 'laterCodesPerEmail', [email]);

  const id = newId();
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  const expiresAt = iso(now() + CODE_MINUTES * MINUTE);
  await db
    .insertInto('codes')
    .values({ id, ...claim, codeHash: keyed(context, email, code), askedFrom: pair, expiresAt })
    .execute();
  const locale = localeFor(language, null);
  const words = topics.code.letter(locale, { purpose, code, minutes: CODE_MINUTES });
  try {
    await sendEmail(context, { id, to: email, locale, words });
  } catch (error) {
    await db.deleteFrom('codes').where('id', '=', id).execute();
    await tab.giveBack();
    // Asking after addresses that do not exist harms the operator's name with mail servers.
    if (Object(error).code === 'EMAIL_REFUSED') await limits.note('codesPerAddress', network);
    throw error;
  }
}

/**
 * Gives the id of the code that matches. Each comparison is paid for before it is made, so that guesses
 * sent at once cannot share one.
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller} caller
 * @param {string} code
 */
async function matchingCode(context, claim, { ip }, code) {
  const { db, limits, now } = context;
  const { email } = claim;
  const network = networkOf(ip);
  const pair = keyed(context, email, network);
  const tab = limits.openTab();
  await tab.spend('guessesPerAddress', network);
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
    .filter(({ askedFrom }, place) => askedFrom === pair || place < COMPARED)
    .map(({ id }) => id);
  if (ids.length === 0) throw refusal('CODE_EXPIRED');

  const earlier = await tab.spend('guessesPerPairDaily', [email, network], ids.length);
  await tab.spend(earlier === 0 ? 'firstGuessesPerEmail' : 'laterGuessesPerEmail', [email], ids.length);
  const locked = db.selectFrom('codes').select('id').where('id', '=', anyOf(ids)).orderBy('id').forUpdate();
  const tried = await db
    .updateTable('codes')
    .set({ tries: sql`"tries" || jsonb_build_object(${pair}::text, ${tries} + 1)` })
    .where('id', 'in', locked)
    .where(tries, '<', TRIES)
    .returning(['id', 'codeHash', tries.as('used')])
    .execute();
  const match = tried.find(({ codeHash }) => codeHash === keyed(context, email, code));
  if (match || tried.length === 0) await tab.giveBack();
  if (!match) throw refusal(tried.some(({ used }) => used < TRIES) ? 'CODE_WRONG' : 'CODE_EXPIRED');
  await Promise.all([
    limits.forget('guessesPerPairDaily', [email, network]),
    limits.forget('codesPerPairDaily', [email, network]),
  ]);
  return match.id;
}

/**
 * Runs `work` in the transaction that ends this code and every other for the same claim.
 * @template T
 * @param {Context} context
 * @param {Claim} claim
 * @param {Caller & { body: { code: string } }} request
 * @param {(trx: Database, jobs: import('../../platform/jobs.js').Job[]) => Promise<T>} work
 */
export async function redeemCode(context, claim, request, work) {
  const id = await matchingCode(context, claim, request, request.body.code);
  return context.jobs.commitWith(async (trx, jobs) => {
    // The rider's row is locked before any code's, here as in a deletion.
    const result = await work(trx, jobs);
    const locked = trx.selectFrom('codes').select('id').where(areFor(claim)).orderBy('id').forUpdate();
    const ended = await trx.deleteFrom('codes').where('id', 'in', locked).returning('id').execute();
    if (!ended.some((each) => each.id === id)) throw refusal('CODE_EXPIRED');
    return result;
  });
}
