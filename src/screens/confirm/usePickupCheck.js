/** @import { ChosenPlace } from '../../shared/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useFreshPosition } from '../../redux/hooks/useFreshPosition.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPickupDoubt, selectPickupFollows } from '../../redux/selectors.js';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { SECOND } from '../../shared/rules/limits.js';
import { distanceKm } from '../../shared/rules/trip.js';
import { placeName } from '../../shared/text/format.js';

const LONGEST_WAIT = 2 * SECOND;

/**
 * Checks a pickup that the rider left to the app against a fresh position. Booking waits a moment for
 * that, and goes ahead on anything less only beside a warning. For a guest there is always one.
 * @param {ChosenPlace | null} pickup
 * @param {string | null} guest
 * @param {boolean} sending
 */
export function usePickupCheck(pickup, guest, sending) {
  const locale = useLocale();
  const { t } = locale;
  const follows = useAppSelector(selectPickupFollows);
  const doubt = useAppSelector(selectPickupDoubt);
  const coming = useFreshPosition(useIsFocused() && follows && !sending);
  const slow = useHasLasted(coming || null, LONGEST_WAIT);
  const [first] = useState(pickup);

  function warning() {
    if (!follows) return null;
    if (!pickup) return t('trip.locating');
    const place = placeName(locale, pickup);
    if (guest) return t(`pickup.forGuest.${doubt === 'LAST' ? doubt : 'HERE'}`, { place, name: guest });
    // A change of language changes the address too, but not its point.
    const hasMoved = !first || (pickup.address !== first.address && distanceKm(pickup, first) > 0);
    const reason = doubt ?? (slow ? 'COMING' : hasMoved && 'MOVED');
    return reason && t(`pickup.doubts.${reason}`, { place });
  }

  return { waiting: coming && !slow && !doubt, warning: warning() };
}
