/** @import { Reservation } from '../../shared/rules/types.js' */
import { useCancellation } from '../../redux/hooks/useCancellations.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { statusName } from '../../shared/text/format.js';

/**
 * A ride's status in words, unless a cancellation that got no answer has put it in doubt.
 * @param {Reservation | undefined} ride
 */
export function useStatusName(ride) {
  const locale = useLocale();
  const inDoubt = useCancellation(ride) === 'UNKNOWN';
  if (!ride) return '';
  return inDoubt ? locale.t('cancel.unconfirmed') : statusName(locale, ride);
}
