/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useReveal } from '../../components/reveal.js';
import { useCancellation } from '../../redux/hooks/useCancellations.js';
import { useAppDispatch } from '../../redux/hooks/useStore.js';
import { cancellationNoted } from '../../redux/slices/cancellations.js';

/**
 * Says that a cancellation never arrived, until the rider cancels again or keeps the ride.
 * @param {{ ride: Reservation }} props
 */
export function MissedCancellation({ ride }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = useCancellation(ride) === 'MISSED' && t('cancel.MISSED');
  const keep = () => dispatch(cancellationNoted({ id: ride.id, stands: undefined }));
  return (
    <Notice ref={useReveal(message)} message={message} action={{ title: t('cancel.keep'), onPress: keep }} />
  );
}
