/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import {
  selectRideWithoutFlight,
  selectRideWithUnread,
  selectUnpaidRide,
  selectUnseenCancellations,
} from '../../redux/selectors.js';
import { disruptionText } from '../../shared/flightText.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { screenFor } from '../../shared/rides.js';
import { DAY, HOUR } from '../../shared/rules/limits.js';
import { pickupTime } from '../../shared/text/format.js';
import { amountDue } from '../../shared/text/rideText.js';

/** @param {{ ride: Reservation, message: string | null }} props */
function RideAlert({ ride, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate(screenFor(ride), { id: ride.id });
  return <Notice message={message} action={{ title: t('home.openRide'), onPress: open }} />;
}

/**
 * A chauffeur's message, until it is read; a lost flight, while its ride stands; a failed payment, until it is paid; a ride that was cancelled
 * for the rider, until it is opened or long past.
 */
export function RideAlerts() {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow(HOUR);
  const unpaid = useAppSelector(selectUnpaidRide);
  const navigation = useNavigation();
  const replied = useAppSelector(selectRideWithUnread);
  const stranded = useAppSelector(selectRideWithoutFlight);
  const cancelled = useAppSelector(selectUnseenCancellations).find(
    ({ pickupAt }) => Date.parse(pickupAt) + DAY > now,
  );
  return (
    <>
      {replied && (
        <Notice
          tone="accent"
          message={t('home.replied')}
          action={{
            title: t('home.read'),
            onPress: () => navigation.navigate('Messages', { id: replied.id }),
          }}
        />
      )}
      {stranded && <RideAlert ride={stranded} message={disruptionText(locale, stranded)} />}
      {cancelled && (
        <RideAlert ride={cancelled} message={t('home.cancelled', { time: pickupTime(locale, cancelled) })} />
      )}
      {unpaid && (
        <RideAlert
          ride={unpaid}
          message={t(unpaid.charge.needsAuthentication ? 'home.bankAsks' : 'home.paymentNeeded', {
            amount: amountDue(locale, unpaid),
          })}
        />
      )}
    </>
  );
}
