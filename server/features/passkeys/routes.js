/** @import { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server' */
/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { orNull, shape, typed } from '../../../src/shared/rules/shapes/parts.js';
import { passkeyShape, sessionShape } from '../../../src/shared/rules/shapes/riders.js';
import { idInPath, noBody, withDefault } from '../../platform/http/fields.js';
import { networkOf } from '../../platform/limits.js';
import { deviceKeyInput } from '../riders/fields.js';
import { lockSession } from '../riders/sessions.js';
import { addPasskey, optionsToAdd, optionsToSignIn, passkeysFor, signInWithPasskey } from './ceremonies.js';
import { removePasskey } from './removal.js';

const WEBAUTHN = { type: 'object', additionalProperties: true, description: "In WebAuthn's JSON form" };

/**
 * The rest of it is SimpleWebAuthn's to check.
 * @type {import('typebox').TUnsafe<RegistrationResponseJSON & AuthenticationResponseJSON>}
 */
const credential = Type.Unsafe({
  ...WEBAUTHN,
  check: (/** @type {{ id?: unknown }} */ { id }) =>
    typeof id === 'string' && /^[\w-]{1,1400}$/.test(id) ? null : 'INVALID',
});
const optionsReply = { 200: shape({ options: Type.Unsafe(WEBAUTHN) }) };

const SIGN_IN_OPTIONS = { operationId: 'getPasskeySignInOptions', response: optionsReply };
const SIGN_IN = {
  operationId: 'signInWithPasskey',
  body: Type.Object({ credential, deviceKey: deviceKeyInput }),
  response: { 200: sessionShape },
};
const ADD_OPTIONS = { operationId: 'getPasskeyCreationOptions', response: optionsReply };
const ADD = {
  operationId: 'addPasskey',
  body: Type.Object({ credential, name: withDefault(orNull(typed(TEXT_RULES.name)), null) }),
  response: { 200: passkeyShape },
};
const LIST = {
  operationId: 'listPasskeys',
  response: { 200: shape({ passkeys: Type.Array(passkeyShape) }) },
};
const REMOVE = { operationId: 'removePasskey', params: idInPath, response: { 204: noBody } };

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

  api.post('/auth/passkey/options', { schema: SIGN_IN_OPTIONS, ...forAnyone }, () =>
    optionsToSignIn(context),
  );

  api.post('/auth/passkey', { schema: SIGN_IN, ...forAnyone }, (request) =>
    signInWithPasskey(context, request, request.body),
  );

  api.post('/me/passkeys/options', { schema: ADD_OPTIONS }, ({ userId }) => optionsToAdd(context, userId));

  api.post('/me/passkeys', { schema: ADD }, (request) => addPasskey(context, request, request.body));

  api.get('/me/passkeys', { schema: LIST }, async (request) => ({
    passkeys: await passkeysFor(db, request).execute(),
  }));

  api.delete('/me/passkeys/:id', { schema: REMOVE }, async (request, reply) => {
    await db.transaction().execute(async (trx) => {
      const { session } = await lockSession(trx, request);
      await removePasskey(trx, session, request.params.id);
    });
    reply.code(204);
  });
}
