/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Stop } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { addressLines } from '../../shared/text/format.js';
import { ownPickupOf } from '../../shared/trips.js';

/**
 * A ride that passes to a guest keeps a pickup that may have been the booker's own position.
 * @param {Reservation} ride
 * @param {Stop | null} pickup As the form has it.
 * @param {string | null} newGuest
 */
export function useGuestPickupWarning(ride, pickup, newGuest) {
  const { t } = useTranslation();
  if (!newGuest || pickup?.address !== ownPickupOf(ride).address) return null;
  return t('pickup.forGuest.KEPT', { place: addressLines(pickup.address).name, name: newGuest });
}
