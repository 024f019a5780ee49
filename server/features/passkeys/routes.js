/** @import { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server' */
/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { mixed, object } from 'yup';
import { nameField } from '../../../src/shared/rules/inputs.js';
import { idParams } from '../../platform/http/input.js';
import { instant, listOf, nothing, orNull, shape, text } from '../../platform/http/schemas.js';
import { networkOf } from '../../platform/limits.js';
import { found } from '../../platform/problem.js';
import { sessionReply } from '../riders/sessions.js';
import { addPasskey, optionsToAdd, optionsToSignIn, passkeysOf, signInWithPasskey } from './ceremonies.js';

const WEBAUTHN = { type: 'object', additionalProperties: true, description: "In WebAuthn's JSON form" };

/**
 * The rest of it is SimpleWebAuthn's to check.
 * @param {unknown} value
 * @returns {value is RegistrationResponseJSON & AuthenticationResponseJSON}
 */
const isCredential = (value) =>
  typeof Object(value).id === 'string' && /^[\w-]{1,1400}$/.test(Object(value).id);

const credential = mixed(isCredential).required().meta(WEBAUTHN);
const passkeyReply = shape({ id: text, name: orNull(text), createdAt: instant, lastUsedAt: orNull(instant) });

const OPTIONS = { response: { 200: shape({ options: WEBAUTHN }) } };
const SIGN_IN = { body: object({ credential }), response: { 200: sessionReply } };
const ADD = {
  body: object({ credential, name: nameField.nullable().default(null) }),
  response: { 200: passkeyReply },
};
const LIST = { response: { 200: shape({ passkeys: listOf(passkeyReply) }) } };
const REMOVE = { params: idParams, response: { 204: nothing } };

/**
 * @param {Api} api
 * @param {Context} context
 */
export function passkeyRoutes(api, context) {
  const { db, limits } = context;
  const forAnyone = {
    config: { public: true },
    /** @param {{ ip: string }} request */
    onRequest: ({ ip }) => limits.pace('passkeyCallsPerAddress', networkOf(ip)),
  };

  api.post('/auth/passkey/options', { schema: OPTIONS, ...forAnyone }, () => optionsToSignIn(context));

  api.post('/auth/passkey', { schema: SIGN_IN, ...forAnyone }, (request) =>
    signInWithPasskey(context, request, request.body.credential),
  );

  api.post('/me/passkeys/options', { schema: OPTIONS }, ({ userId }) => optionsToAdd(context, userId));

  api.post('/me/passkeys', { schema: ADD }, (request) => addPasskey(context, request, request.body));

  api.get('/me/passkeys', { schema: LIST }, async ({ userId }) => ({
    passkeys: await passkeysOf(db, userId).execute(),
  }));

  api.delete('/me/passkeys/:id', { schema: REMOVE }, async ({ userId, params }, reply) => {
    found(
      await db
        .deleteFrom('passkeys')
        .where('id', '=', params.id)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirst(),
    );
    reply.code(204);
  });
}
