// Where a card page's links may lead. A bank's frame is a stranger's page, inside an app that can open anything.

/** What a frame is made of. None of it means anything outside the page. */
const FOR_FRAMES = ['https', 'http', 'about', 'blob', 'data'];

/** Every bank has a scheme of its own, so only those that read files, run code or drive the system can be listed. */
const NEVER_OPENED =
  /^(https?|about|blob|data|javascript|vbscript|file|filesystem|content|jar|view-source|intent|android.*|package|settings|prefs|app-.*|itms-services|shortcuts|workflow|x-.*|facetime.*|chrome.*)$/;

/** @param {string} url */
const schemeOf = (url) => /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1].toLowerCase();

/**
 * Of Android's `intent://pay#Intent;scheme=bank;…;end` only `bank://pay` is kept: the rest can name any app's private screen.
 * @param {string} url
 */
function withoutIntent(url) {
  const [, rest, scheme] = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/i.exec(url) ?? [];
  return scheme ? `${scheme}:${rest}` : url;
}

/** @param {string} url */
export const isForFrame = (url) => FOR_FRAMES.includes(schemeOf(url) ?? '');

/**
 * The web page that such a link names for a phone that lacks the app.
 * @param {string} url
 */
function fallbackOf(url) {
  const [, encoded = ''] = /^intent:.*#Intent;(?:.*;)?S\.browser_fallback_url=([^;]+);/i.exec(url) ?? [];
  try {
    return decodeURIComponent(encoded);
  } catch {
    return '';
  }
}

/**
 * What to hand to the phone for a link that leaves the page, in the order to try them. A link that is refused has none.
 * @param {string} url
 */
export function addressesOutside(url) {
  const [address, fallback] = [withoutIntent(url), fallbackOf(url)];
  const scheme = schemeOf(address);
  const mayOpen = scheme === 'https' || (scheme && !NEVER_OPENED.test(scheme));
  return [...(mayOpen ? [address] : []), ...(schemeOf(fallback) === 'https' ? [fallback] : [])];
}
