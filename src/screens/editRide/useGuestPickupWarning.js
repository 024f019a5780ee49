/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Stop } from '../../shared/types.js' */
import { useLocale } from '../../shared/hooks/useLocale.js';
import { placeName } from '../../shared/text/format.js';
import { ownPickupOf } from '../../shared/trips.js';

/**
 * A ride that passes to a guest keeps a pickup that may have been the booker's own position.
 * @param {Reservation} ride
 * @param {Stop | null} pickup As the form has it.
 * @param {string | null} newGuest
 */
export function useGuestPickupWarning(ride, pickup, newGuest) {
  const locale = useLocale();
  const { t } = locale;
  if (!newGuest || pickup?.address !== ownPickupOf(ride).address) return null;
  return t('pickup.forGuest.KEPT', { place: placeName(locale, pickup), name: newGuest });
}
