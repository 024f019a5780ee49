/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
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
import { namingGuest } from '../../shared/text/newsText.js';
import { amountDue } from '../../shared/text/rideText.js';

/**
 * @param {object} props
 * @param {Reservation} props.ride
 * @param {string} props.message
 * @param {'RideStatus' | 'Receipt' | 'Messages'} props.leadsTo
 */
function RideAlert({ ride, message, leadsTo }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const isMessage = leadsTo === 'Messages';
  return (
    <Notice
      tone={isMessage ? 'accent' : 'danger'}
      message={namingGuest(locale, ride, message)}
      action={{
        title: locale.t(isMessage ? 'home.read' : 'home.openRide'),
        onPress: () => navigation.navigate(leadsTo, { id: ride.id }),
      }}
    />
  );
}

/**
 * A chauffeur's message, until it is read; a lost flight, while its ride stands; a failed payment, until it is paid;
 * a ride that ended without the rider, until they have been shown why or it is long past.
 */
export function RideAlerts() {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow(HOUR);
  const unpaid = useAppSelector(selectUnpaidRide);
  const replied = useAppSelector(selectRideWithUnread);
  const stranded = useAppSelector(selectRideWithoutFlight);
  const ended = useAppSelector(selectUnseenCancellations).find(
    ({ pickupAt }) => Date.parse(pickupAt) + DAY > now,
  );
  return (
    <>
      {replied && <RideAlert ride={replied} leadsTo="Messages" message={t('home.replied')} />}
      {stranded && (
        <RideAlert ride={stranded} leadsTo="RideStatus" message={String(disruptionText(locale, stranded))} />
      )}
      {ended && (
        <RideAlert
          ride={ended}
          leadsTo="RideStatus"
          message={t(ended.status === 'NO_SHOW' ? 'home.noShow' : 'home.cancelled', {
            time: pickupTime(locale, ended),
          })}
        />
      )}
      {unpaid && (
        <RideAlert
          ride={unpaid}
          leadsTo={screenFor(unpaid)}
          message={t(unpaid.charge.needsAuthentication ? 'home.bankAsks' : 'home.paymentNeeded', {
            amount: amountDue(locale, unpaid),
          })}
        />
      )}
    </>
  );
}
