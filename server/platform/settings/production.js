const WEB_SERVICES = [
  'OPENCAGE_URL',
  'GOOGLE_ROUTES_URL',
  'BRAINTREE_SCRIPT_URL',
  'DISPATCH_URL',
  'FCM_URL',
  'AEROAPI_URL',
  'PUBLIC_URL',
];

/** @param {string} url */
export const isLoopback = (url) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(URL.parse(url)?.hostname ?? '');

/** @param {string} databaseUrl */
function isDatabaseLinkPrivate(databaseUrl) {
  const url = URL.parse(databaseUrl);
  const host = url?.searchParams.get('host') ?? decodeURIComponent(url?.hostname ?? '');
  const isLocal = host === '' || host.startsWith('/') || isLoopback(`http://${host}`);
  return isLocal || /^(require|verify-ca|verify-full)$/.test(url?.searchParams.get('sslmode') ?? '');
}

/** @param {string} code A run of digits, or a few of them repeated. */
const isObvious = (code) => /^(\d{1,3})\1+$/.test(code) || '01234567890 09876543210'.includes(code);

/**
 * What is fine in the sandbox and unsafe with real riders.
 * @param {(name: string) => string | undefined} setting
 */
export function productionFaults(setting) {
  const faults = WEB_SERVICES.filter((name) => URL.parse(setting(name) ?? '')?.protocol === 'http:').map(
    (name) => `${name} must use https in production`,
  );
  for (const name of ['BRAINTREE_URL', 'SANDBOX_URL']) {
    if (setting(name)) faults.push(`${name} names a stand-in; remove it in production`);
  }

  const smtpUrl = setting('SMTP_URL') ?? '';
  if (smtpUrl.startsWith('smtp:') && isLoopback(smtpUrl)) {
    faults.push('SMTP_URL names a local stand-in; production needs a mail server with TLS');
  }
  if (!isDatabaseLinkPrivate(setting('DATABASE_URL') ?? '')) {
    faults.push('DATABASE_URL names another machine, so it needs sslmode=verify-full');
  }
  if (!setting('TLS_CERT_FILE') && !setting('TRUSTED_PROXY')) {
    faults.push('Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY if a proxy serves TLS');
  }
  const reviewCode = setting('STORE_REVIEW_CODE');
  if (reviewCode && isObvious(reviewCode)) faults.push('STORE_REVIEW_CODE is too easy to guess');
  return faults;
}
