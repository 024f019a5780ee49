// Which pages and apps may use this domain's passkeys, and the files that tell each phone so.
/** @import { Api, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Settings } from '../../platform/settings/read.js' */
import { found } from '../../platform/problem.js';

/**
 * An iPhone reports the domain as its origin, and Android the hash of the key that signed the app.
 * @param {Settings} settings
 * @param {FastifyRequest} request
 */
export const originsFor = ({ passkeys: { domain, android } }, { socket }) => [
  domain === 'localhost' ? `http://localhost:${socket.localPort}` : `https://${domain}`,
  ...(android ? android.fingerprints : []).map(
    (hex) => `android:apk-key-hash:${Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url')}`,
  ),
];

/**
 * @param {Api} api
 * @param {Context} context
 */
export function associationRoutes(api, { settings }) {
  const { appleAppId, android } = settings.passkeys;
  const config = { public: true };

  api.get('/.well-known/apple-app-site-association', { config }, async () => ({
    webcredentials: { apps: [found(appleAppId || null)] },
  }));

  api.get('/.well-known/assetlinks.json', { config }, async () => {
    const { packageName, fingerprints } = found(android || null);
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  });
}
