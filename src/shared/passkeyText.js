/** @import { Passkey } from './rules/types.js' */
/** @import { Locale } from './text/locale.js' */
import { MINUTE } from './rules/limits.js';

/**
 * The day as it was on this phone's clock.
 * @param {Locale} locale
 * @param {string} instant
 */
function dayOf(locale, instant) {
  const time = new Date(instant);
  const wallClock = time.getTime() - time.getTimezoneOffset() * MINUTE;
  return locale.dates({ day: 'numeric', month: 'short', year: 'numeric' }).format(wallClock);
}

/** @type {(locale: Locale, passkey: Passkey) => string} */
export const passkeyName = ({ t }, { name }) => name ?? t('passkeys.unnamed');

/**
 * What a rider can tell their own passkeys from a stranger's by.
 * @param {Locale} locale
 * @param {Passkey} passkey
 */
export function passkeyHistory(locale, { createdAt, lastUsedAt, signedInHere }) {
  const { t } = locale;
  return [
    t('passkeys.addedOn', { date: dayOf(locale, createdAt) }),
    lastUsedAt ? t('passkeys.usedOn', { date: dayOf(locale, lastUsedAt) }) : t('passkeys.unused'),
    ...(signedInHere ? [t('passkeys.signedInHere')] : []),
  ].join('\n');
}
