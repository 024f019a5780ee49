/** @import { Reservation } from '../rules/types.js' */
/** @import { Locale } from './locale.js' */

/**
 * Says whose ride it is, since an assistant has several at once.
 * @param {Locale} locale
 * @param {Pick<Reservation, 'passengerName'>} ride
 * @param {string} title
 */
export const namingGuest = ({ t }, { passengerName: name }, title) =>
  name === null ? title : t('notices.forGuest', { name, title });

/**
 * @param {Locale} locale
 * @param {Reservation['chauffeurChanges'][number]} change
 */
export const chauffeurChangeText = ({ t }, { kind, chauffeurFirstName: name }) =>
  t(`chauffeurChanges.${name === null ? 'NOBODY' : kind}`, { name });
