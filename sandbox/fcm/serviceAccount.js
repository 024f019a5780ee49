import { generateKeyPairSync, createPublicKey, verify } from 'node:crypto';
import { CREDENTIALS } from '../credentials.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 */

const SCOPES = ['firebase.messaging', 'cloud-platform'].map(
  (name) => `https://www.googleapis.com/auth/${name}`,
);
const LONGEST_LIFE_SECONDS = 3600;
const CLOCK_SKEW_SECONDS = 300;
/** Half the length of Google's keys, which take long enough to make that every start would feel it. */
const KEY_BITS = 1024;

const newKey = () =>
  String(
    generateKeyPairSync('rsa', { modulusLength: KEY_BITS }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    }),
  );

/** @param {string} part */
function decode(part) {
  try {
    return Object(JSON.parse(Buffer.from(part, 'base64url').toString()));
  } catch {
    return {};
  }
}

/**
 * The account that may send pushes. Its key is stored, so that servers which joined outlive a restart.
 * @param {Context} context
 */
export function openServiceAccount({ store }) {
  /** @type {Table<string>} */
  const keys = store.table('keys');
  const privateKey = keys.get('fcm') ?? keys.set('fcm', newKey());
  const publicKey = createPublicKey(privateKey);

  return {
    privateKey,

    /**
     * Whether the bearer token is a JWT that this account signed for messaging. It keeps real time.
     * @param {string} [authorization]
     */
    hasSigned(authorization = '') {
      const [, header, claims, signature] = /^Bearer ([\w-]+)\.([\w-]+)\.([\w-]+)$/.exec(authorization) ?? [];
      if (!signature || decode(header).alg !== 'RS256') return false;
      const { iss, sub, scope, iat, exp } = decode(claims);
      const now = Date.now() / 1000;
      return (
        verify(
          'sha256',
          Buffer.from(`${header}.${claims}`),
          publicKey,
          Buffer.from(signature, 'base64url'),
        ) &&
        iss === CREDENTIALS.fcmClientEmail &&
        sub === iss &&
        String(scope)
          .split(' ')
          .some((each) => SCOPES.includes(each)) &&
        iat <= now + CLOCK_SKEW_SECONDS &&
        now < exp &&
        exp - iat <= LONGEST_LIFE_SECONDS
      );
    },
  };
}
