/** @import { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server' */
/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON, isoBase64URL } from '@simplewebauthn/server/helpers';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS, MINUTE } from '../../../src/shared/rules/limits.js';
import { LEASE_LIFE, waitTurn } from '../../platform/leases.js';
import { found, outage, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { queueLetter } from '../riders/letters.js';
import { fullNameOf, localeOf, selectRider } from '../riders/riders.js';
import { lockSession, openSession, tokenHashOf } from '../riders/sessions.js';
import { originsFor } from './origins.js';

const CHALLENGE_LIFE = 5 * MINUTE;
const SHOWN = /** @type {const} */ (['id', 'name', 'createdAt', 'lastUsedAt']);
const refuse = outage('PASSKEY_REFUSED');

/** @param {Context} context */
const domainOf = ({ settings }) => found(settings.passkeys.domain || null);

/**
 * Oldest first.
 * @param {Database} db
 * @param {string} userId
 */
const passkeysOf = (db, userId) =>
  db.selectFrom('passkeys').select(SHOWN).where('userId', '=', userId).orderBy('id');

/**
 * As the sign-in that is asking sees them.
 * @param {Database} db
 * @param {FastifyRequest} request
 */
export function passkeysFor(db, request) {
  const tokenHash = tokenHashOf(request);
  /** @type {import('kysely').RawBuilder<boolean>[]} */
  const [signedIn, added] = [
    sql`exists (select from "sessions" where "tokenHash" = ${tokenHash} and "passkeyId" = "passkeys"."id")`,
    sql`("addedBy" is not distinct from ${tokenHash})`,
  ];
  return passkeysOf(db, request.userId).select([signedIn.as('signedInHere'), added.as('addedHere')]);
}

/**
 * @template {{ challenge: string }} Options
 * @param {Context} context
 * @param {string | null} userId Whose new passkey it is for; null for a sign-in.
 * @param {Options} options
 */
async function issued({ db, now }, userId, options) {
  await db
    .insertInto('challenges')
    .values({ id: options.challenge, userId, expiresAt: iso(now() + CHALLENGE_LIFE) })
    .execute();
  return { options };
}

/**
 * Uses up the challenge that a credential answers, and gives what the credential must then match.
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {{ response: { clientDataJSON: string } }} credential
 */
async function expectations(context, request, credential) {
  const expectedRPID = domainOf(context);
  const challenge = await Promise.resolve()
    .then(() => decodeClientDataJSON(credential.response.clientDataJSON).challenge)
    .catch(refuse);
  const known =
    typeof challenge === 'string' &&
    isoBase64URL.isBase64URL(challenge) &&
    (await context.db
      .deleteFrom('challenges')
      .where('id', '=', challenge)
      .returning(['userId', 'expiresAt'])
      .executeTakeFirst());
  if (!known || (known.userId ?? '') !== request.userId || Date.parse(known.expiresAt) < context.now())
    throw new Problem('PASSKEY_REFUSED');
  return {
    expectedChallenge: challenge,
    expectedRPID,
    expectedOrigin: originsFor(context.settings, request),
    requireUserVerification: true,
  };
}

/**
 * @param {Context} context
 * @param {string} userId
 */
export async function optionsToAdd(context, userId) {
  const { db } = context;
  const rider = found(await selectRider(db, userId).executeTakeFirst());
  const own = await passkeysOf(db, userId).select('credentialId').execute();
  if (own.length >= LIMITS.passkeys) throw new Problem('TOO_MANY_PASSKEYS');
  const options = await generateRegistrationOptions({
    rpID: domainOf(context),
    rpName: localeOf(rider).t('app.name'),
    userID: new TextEncoder().encode(userId),
    userName: rider.email,
    userDisplayName: fullNameOf(rider),
    excludeCredentials: own.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_LIFE,
  });
  return issued(context, userId, options);
}

/**
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {{ credential: RegistrationResponseJSON, name: string | null }} wanted
 */
async function register(context, request, { credential, name }) {
  const { db, jobs, limits, now } = context;
  const { userId } = request;
  const repeated = await passkeysFor(db, request)
    .where('credentialId', '=', credential.id)
    .executeTakeFirst();
  if (repeated) return repeated;
  const expected = await expectations(context, request, credential);
  const { registrationInfo } = await verifyRegistrationResponse({ response: credential, ...expected }).catch(
    refuse,
  );
  if (!registrationInfo) throw new Problem('PASSKEY_REFUSED');
  await limits.spend('passkeysPerRider', userId);

  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  return jobs.commitWith(async (trx, queued) => {
    const { rider, session } = await lockSession(trx, request);
    if ((await passkeysOf(trx, userId).execute()).length >= LIMITS.passkeys)
      throw new Problem('TOO_MANY_PASSKEYS');
    const key = { credentialId, publicKey: isoBase64URL.fromBuffer(publicKey), counter };
    const added = await trx
      .insertInto('passkeys')
      .values({ id: newId(), userId, name, ...key, addedBy: session.tokenHash, createdAt: iso(now()) })
      .onConflict((conflict) => conflict.doNothing())
      .returning(SHOWN)
      .executeTakeFirst();
    if (!added) throw new Problem('PASSKEY_REFUSED');
    await queueLetter(trx, queued, rider, 'passkeyAdded');
    return { ...added, signedInHere: false, addedHere: true };
  });
}

/**
 * A credential that is sent again waits for the first to end, and gives the passkey that it made.
 * @type {typeof register}
 */
export const addPasskey = (context, request, wanted) =>
  waitTurn(LEASE_LIFE, () =>
    context.leases.alone(`passkeys ${request.userId}`, () => register(context, request, wanted)),
  );

/** @param {Context} context */
export const optionsToSignIn = async (context) =>
  issued(
    context,
    null,
    await generateAuthenticationOptions({
      rpID: domainOf(context),
      userVerification: 'required',
      timeout: CHALLENGE_LIFE,
    }),
  );

/**
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {{ credential: AuthenticationResponseJSON, deviceKey?: string }} proof
 */
export async function signInWithPasskey(context, request, { credential, deviceKey }) {
  const { db, now } = context;
  const expected = await expectations(context, request, credential);
  const passkey = await db
    .selectFrom('passkeys')
    .select(['id', 'userId', 'publicKey', 'counter'])
    .where('credentialId', '=', credential.id)
    .executeTakeFirst();
  if (!passkey) throw new Problem('PASSKEY_UNKNOWN');
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: credential,
    credential: {
      id: credential.id,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
    ...expected,
  }).catch(refuse);
  if (!verified) throw new Problem('PASSKEY_REFUSED');

  return db.transaction().execute(async (trx) => {
    const rider = await selectRider(trx, passkey.userId).forShare().executeTakeFirst();
    // It may have been removed, or its account deleted, while it was being checked.
    const used = await trx
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: iso(now()) })
      .where('id', '=', passkey.id)
      .returning('id')
      .executeTakeFirst();
    if (!rider || !used) throw new Problem('PASSKEY_UNKNOWN');
    return openSession(trx, rider, { passkeyId: passkey.id, deviceKey }, now());
  });
}
