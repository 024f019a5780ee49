// The hosts are those of "Content Security Policy" in braintree-web's reference.

const BRAINTREE = ['https://*.braintreegateway.com', 'https://*.braintree-api.com'];
const FRAUD_TOOLS = ['https://*.paypal.com'];
const CARDINAL_SCRIPTS = [
  'https://songbird.cardinalcommerce.com',
  'https://songbirdstag.cardinalcommerce.com',
  'https://static.client.cardinaltrusted.com',
  'https://cas.static.client.cardinaltrusted.com',
];
const CARDINAL_APIS = ['https://*.cardinalcommerce.com', 'https://*.cardinaltrusted.com'];
/** Each bank has its challenge on a host of its own, and no list of them exists. */
const ANY_BANK = ['https:'];

/** Each page sets a policy of its own. Braintree's and the banks' frames are told whose page they are on. */
export const HEADERS = /** @type {const} */ ({
  contentSecurityPolicy: false,
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
});

/** A bank's frame may open a window and wait to hear from it. */
export const FOR_BANKS = { 'cross-origin-opener-policy': 'unsafe-none' };

/**
 * A card page's Content-Security-Policy. The page on which a card is typed lets in no bank and nothing of Cardinal's.
 * @param {{ scriptUrl: string, fraudTools: boolean, showsBanks: boolean }} page
 */
export function pagePolicy({ scriptUrl, fraudTools, showsBanks }) {
  const gateway = [new URL(scriptUrl).origin, ...BRAINTREE, ...(fraudTools ? FRAUD_TOOLS : [])];
  /** @param {string[]} sources */
  const forBanks = (sources) => (showsBanks ? sources : []);
  // No list of frames can admit every bank's own scheme, and a link to its app that is not admitted blanks the challenge.
  // So that page has no such list, nor a default for it to fall back on.
  const frames = showsBanks
    ? { 'object-src': [], 'media-src': [], 'worker-src': [], 'manifest-src': [] }
    : { 'default-src': [], 'frame-src': gateway };
  return Object.entries({
    ...frames,
    'script-src': ["'self'", ...gateway, ...forBanks(CARDINAL_SCRIPTS)],
    // Braintree and Cardinal style their frames inline.
    'style-src': ["'self'", "'unsafe-inline'"],
    'font-src': ["'self'"],
    'img-src': ['data:', ...gateway],
    'connect-src': [...gateway, ...forBanks(CARDINAL_APIS)],
    'frame-ancestors': ["'self'"],
    // A challenge opens with a form posted into its frame.
    'form-action': forBanks(ANY_BANK),
    'base-uri': [],
  })
    .map(([directive, sources]) => `${directive} ${sources.join(' ') || "'none'"}`)
    .join('; ');
}
