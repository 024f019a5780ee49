/** @import { Passkey } from './rules/types.js' */
/** @import { Locale } from './text/locale.js' */
import { MINUTE } from './rules/limits.js';

/**
 * The day and time as they were on this phone's clock.
 * @param {Locale} locale
 * @param {string} instant
 */
function timeOf(locale, instant) {
  const time = new Date(instant);
  const wallClock = time.getTime() - time.getTimezoneOffset() * MINUTE;
  return locale
    .dates({ day: 'numeric', month: 'short', year: 'numeric', minute: '2-digit' })
    .format(wallClock);
}

/** @type {(locale: Locale, passkey: Passkey) => string} */
export const passkeyName = ({ t }, { name }) => name ?? t('passkeys.unnamed');

/**
 * What a rider can tell their own passkeys from a stranger's by.
 * @param {Locale} locale
 * @param {Passkey} passkey
 */
export function passkeyHistory(locale, { createdAt, lastUsedAt, signedInHere, addedHere }) {
  const { t } = locale;
  return [
    ...(signedInHere ? [t('passkeys.signedInHere')] : []),
    ...(addedHere ? [t('passkeys.addedHere')] : []),
    t('passkeys.addedOn', { date: timeOf(locale, createdAt) }),
    lastUsedAt ? t('passkeys.usedOn', { date: timeOf(locale, lastUsedAt) }) : t('passkeys.unused'),
  ].join('\n');
}
