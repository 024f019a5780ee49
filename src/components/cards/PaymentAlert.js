/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { needsAnotherCard } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { Notice } from '../Notice.js';

/** @param {{ ride: Reservation, onPress: () => void, disabled: boolean, busy: boolean }} props */
export function PaymentAlert({ ride, ...action }) {
  const { t } = useTranslation();
  return (
    <Notice
      message={needsAnotherCard(ride) && t(isOpen(ride.status) ? 'ride.holdFailed' : 'ride.chargeFailed')}
      action={{ title: t('ride.changeCard'), ...action }}
    />
  );
}
