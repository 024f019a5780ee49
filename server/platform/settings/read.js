import ipaddr from 'ipaddr.js';
import { createPrivateKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { emailField } from '../../../src/shared/rules/inputs.js';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { SetupError } from '../problem.js';
import { isLoopback, productionFaults } from './production.js';

/** @typedef {Record<string, string | undefined>} Environment */
/** @typedef {ReturnType<typeof readSettings>} Settings */

const EXAMPLE_MARKETS = fileURLToPath(new URL('../../markets/markets.yaml', import.meta.url));

/**
 * Reads one value at a time and gathers every fault, so that an operator sees them all at once.
 * @param {Environment} env
 */
function reader(env) {
  /** @type {string[]} */
  const faults = [];
  /** @param {string} name */
  const optional = (name) => env[name]?.trim() || undefined;
  /**
   * @param {string} name
   * @param {string} [fallback]
   */
  function text(name, fallback) {
    const value = optional(name) ?? fallback;
    if (value === undefined) faults.push(`${name} is not set`);
    return value ?? '';
  }
  /**
   * @param {string} name
   * @param {string} expected
   * @param {(value: string) => boolean} isValid
   * @param {string} [fallback]
   */
  function checked(name, expected, isValid, fallback) {
    const value = text(name, fallback);
    if (value && !isValid(value)) faults.push(`${name} must be ${expected}`);
    return value;
  }
  /**
   * @param {string} name
   * @param {string[]} schemes
   * @param {string} [fallback]
   */
  const url = (name, schemes, fallback) =>
    checked(
      name,
      `an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
      (value) => schemes.includes(URL.parse(value)?.protocol.slice(0, -1) ?? ''),
      fallback,
    );
  /**
   * @param {string} name
   * @param {number} most
   * @param {number} fallback
   */
  const whole = (name, most, fallback) =>
    Number(
      checked(
        name,
        `a whole number up to ${most}`,
        (value) => /^\d+$/.test(value) && +value <= most,
        `${fallback}`,
      ),
    );
  return { faults, optional, text, checked, url, whole };
}

/** @param {string} list */
const splitList = (list) => list.split(/[\s,;]+/).filter(Boolean);

/** @param {string} url */
const withoutLastSlash = (url) => url.replace(/\/$/, '');

/**
 * Copied out of JSON, a key keeps its quotes and has its line breaks written as \n.
 * @param {string} value
 */
const pemIn = (value) => value.replace(/^"|",?$/g, '').replaceAll('\\n', '\n');

/** @param {string} pem */
function isPrivateKey(pem) {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

/** @param {Environment} env */
export function readSettings(env) {
  const { faults, optional, text, checked, url, whole } = reader(env);
  const production = env.NODE_ENV === 'production';
  /** @param {string} value */
  const outsideProduction = (value) => (production ? undefined : value);
  /** @param {string} name */
  const dailyCap = (name) => whole(name, 1_000_000_000, production ? 25_000 : 5_000_000);
  /** @param {string[]} names Of a service that is off unless one is set, and then needs them all. */
  const anyOf = (...names) => names.some(optional);
  const WEB = ['https', 'http'];
  const gatewayStandIn = url('BRAINTREE_URL', ['http'], '');

  const settings = {
    production,
    host: text('HOST', production ? '0.0.0.0' : '127.0.0.1'),
    port: whole('PORT', 65535, 3000),
    publicUrl: withoutLastSlash(
      checked(
        'PUBLIC_URL',
        'an address with no path, such as https://rides.example.com',
        (value) => /^https?:\/\/[^/?#@\s]+\/?$/.test(value) && URL.canParse(value),
        '',
      ),
    ),
    metricsPort: optional('METRICS_PORT') ? whole('METRICS_PORT', 65535, 0) : null,
    deskStaff: splitList(
      checked(
        'DESK_STAFF',
        'a list of email addresses',
        (value) => splitList(value).every((email) => emailField.isValidSync(email)),
        '',
      ),
    ).map((email) => emailField.cast(email, { assert: false })),
    storeReview: anyOf('STORE_REVIEW_EMAIL', 'STORE_REVIEW_CODE') && {
      email: emailField.cast(
        checked('STORE_REVIEW_EMAIL', 'an email address', (value) => emailField.isValidSync(value)),
        { assert: false },
      ),
      code: checked(
        'STORE_REVIEW_CODE',
        `${LIMITS.codeLength} digits`,
        (value) => /^\d+$/.test(value) && value.length === LIMITS.codeLength,
      ),
    },
    dataDir: optional('DATA_DIR'),
    databaseUrl: url('DATABASE_URL', ['postgres', 'postgresql'], outsideProduction('')),
    marketsFile: text('MARKETS_FILE', outsideProduction(EXAMPLE_MARKETS)),
    authSecret: checked(
      'AUTH_SECRET',
      'at least 32 characters long',
      (value) => value.length >= 32,
      outsideProduction('sandbox-only-secret-for-sign-in-codes'),
    ),
    tls: anyOf('TLS_CERT_FILE', 'TLS_KEY_FILE')
      ? { certFile: text('TLS_CERT_FILE'), keyFile: text('TLS_KEY_FILE') }
      : null,
    trustedProxies: splitList(
      checked(
        'TRUSTED_PROXY',
        'a list of IP addresses or CIDR ranges',
        (value) =>
          splitList(value).every(
            (entry) => /[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
          ),
        '',
      ),
    ),
    mail: {
      url: url('SMTP_URL', ['smtps', 'smtp']),
      from: text('MAIL_FROM', outsideProduction('Premium Car <rides@example.com>')),
    },
    opencage: {
      url: withoutLastSlash(url('OPENCAGE_URL', WEB, 'https://api.opencagedata.com')),
      key: text('OPENCAGE_KEY'),
      dailyCap: dailyCap('OPENCAGE_DAILY_CAP'),
    },
    routes: {
      url: withoutLastSlash(url('GOOGLE_ROUTES_URL', WEB, 'https://routes.googleapis.com')),
      key: text('GOOGLE_ROUTES_KEY'),
      dailyCap: dailyCap('GOOGLE_ROUTES_DAILY_CAP'),
    },
    aeroApi: anyOf('AEROAPI_KEY') && {
      url: withoutLastSlash(url('AEROAPI_URL', WEB, 'https://aeroapi.flightaware.com/aeroapi')),
      key: text('AEROAPI_KEY'),
      dailyCap: whole('AEROAPI_DAILY_CAP', 1_000_000_000, production ? 2500 : 5_000_000),
      perSecond: whole('AEROAPI_PER_SECOND', 1000, 5),
    },
    braintree: {
      standInUrl: gatewayStandIn,
      live:
        checked(
          'BRAINTREE_ENVIRONMENT',
          '"production" or "sandbox"',
          (value) => value === 'production' || value === 'sandbox',
          gatewayStandIn ? 'sandbox' : undefined,
        ) === 'production',
      merchantId: text('BRAINTREE_MERCHANT_ID'),
      publicKey: text('BRAINTREE_PUBLIC_KEY'),
      privateKey: text('BRAINTREE_PRIVATE_KEY'),
      scriptUrl: withoutLastSlash(
        url('BRAINTREE_SCRIPT_URL', WEB, 'https://js.braintreegateway.com/web/3.136.0/js'),
      ),
      fraudTools:
        checked('BRAINTREE_FRAUD_TOOLS', '"on" or "off"', (value) => /^(on|off)$/.test(value), 'off') ===
        'on',
      timeoutMs: whole('BRAINTREE_TIMEOUT_MS', 120_000, 60_000),
    },
    passkeys: {
      domain: checked(
        'PASSKEY_DOMAIN',
        'a domain name alone, such as rides.example.com',
        (value) => /^([a-z0-9-]+\.)*[a-z][a-z0-9-]*$/i.test(value),
        outsideProduction('localhost') ?? '',
      ).toLowerCase(),
      appleAppId: checked(
        'APPLE_APP_ID',
        'the team id and the bundle id, such as ABCDE12345.com.example.rides',
        (value) => /^[A-Z0-9]{10}\.[\w.-]+$/.test(value),
        '',
      ),
      android: anyOf('ANDROID_PACKAGE', 'ANDROID_CERT_SHA256') && {
        packageName: text('ANDROID_PACKAGE'),
        fingerprints: splitList(
          checked(
            'ANDROID_CERT_SHA256',
            'a list of SHA-256 fingerprints, each 32 pairs of hex digits joined by colons',
            (value) => splitList(value).every((entry) => /^([\da-f]{2}:){31}[\da-f]{2}$/i.test(entry)),
          ).toUpperCase(),
        ),
      },
    },
    fcm: anyOf('FCM_PROJECT_ID', 'FCM_CLIENT_EMAIL', 'FCM_PRIVATE_KEY') && {
      url: withoutLastSlash(url('FCM_URL', WEB, 'https://fcm.googleapis.com')),
      projectId: text('FCM_PROJECT_ID'),
      clientEmail: text('FCM_CLIENT_EMAIL'),
      privateKey: pemIn(
        checked('FCM_PRIVATE_KEY', "the private_key of a service account's file", (value) =>
          isPrivateKey(pemIn(value)),
        ),
      ),
    },
    dispatch: {
      url: url('DISPATCH_URL', WEB),
      secret: checked('DISPATCH_SECRET', '"whsec_" followed by at least 24 bytes in base64', (value) =>
        /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/.test(value),
      ),
    },
  };

  if (gatewayStandIn && !isLoopback(gatewayStandIn)) faults.push('BRAINTREE_URL must be on this machine');
  if (settings.storeReview && settings.deskStaff.includes(settings.storeReview.email))
    faults.push('STORE_REVIEW_EMAIL must not be in DESK_STAFF');
  if (production) faults.push(...productionFaults(optional));
  else if (settings.braintree.live) {
    faults.push(
      'BRAINTREE_ENVIRONMENT=production needs NODE_ENV=production: a simulated ride must never charge a real card',
    );
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
  return settings;
}
