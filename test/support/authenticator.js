import { isoCBOR } from '@simplewebauthn/server/helpers';
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { ok } from './clients.js';

const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');
const sha256 = (data) => hash('sha256', data, 'buffer');

/** One passkey in software, for what a browser's authenticator cannot be made to say. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(32);
  const credential = (response) => ({
    id: encoded(rawId),
    rawId: encoded(rawId),
    type: 'public-key',
    clientExtensionResults: {},
    response,
  });
  const header = (domain, flags) => Buffer.concat([sha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create({ challenge, rp }, origin) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const point = (value) => new Uint8Array(Buffer.from(value, 'base64url'));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, point(x)],
          [-3, point(y)],
        ]),
      );
      const authData = new Uint8Array(
        Buffer.concat([
          header(rp.id, PRESENT | VERIFIED | HAS_KEY),
          Buffer.alloc(16),
          Buffer.from([0, 32]),
          rawId,
          key,
        ]),
      );
      return credential({
        clientDataJSON: encoded(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
        attestationObject: encoded(
          isoCBOR.encode(
            new Map([
              ['fmt', 'none'],
              ['attStmt', new Map()],
              ['authData', authData],
            ]),
          ),
        ),
      });
    },

    get({ challenge, rpId }, origin, { isVerified = true } = {}) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const authData = header(rpId, PRESENT | (isVerified ? VERIFIED : 0));
      return credential({
        clientDataJSON: encoded(clientData),
        authenticatorData: encoded(authData),
        signature: encoded(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey)),
      });
    },
  };
}

export const originOf = ({ apiUrl }) => apiUrl.replace('127.0.0.1', 'localhost');

export async function addPasskey(stack, rider, authenticator, name) {
  const { options } = await ok(rider.api('POST', '/me/passkeys/options'));
  return rider.api('POST', '/me/passkeys', {
    credential: authenticator.create(options, originOf(stack)),
    name,
  });
}

/** Gives the rider that the passkey signs in. `more` goes in the body. */
export async function signInWithPasskey(stack, authenticator, more) {
  const { options } = await ok(stack.api('POST', '/auth/passkey/options'));
  const credential = authenticator.get(options, originOf(stack));
  return stack.asRider(await ok(stack.api('POST', '/auth/passkey', { body: { credential, ...more } })));
}
