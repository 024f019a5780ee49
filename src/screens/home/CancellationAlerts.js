/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { selectCancellation, useCancellation } from '../../redux/hooks/useCancellations.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectUpcomingRides } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { pickupTime } from '../../shared/text/format.js';

/** @param {{ ride: Reservation }} props */
function CancellationAlert({ ride }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const stands = useCancellation(ride);
  const { id, passengerName: name } = ride;
  const words = { name, time: pickupTime(locale, ride) };
  return (
    <Notice
      tone={stands === 'MISSED' ? 'danger' : 'accent'}
      message={stands && locale.t(`cancel.${stands}.${name ? 'guest' : 'own'}`, words)}
      action={{ title: locale.t('home.openRide'), onPress: () => navigation.navigate('RideStatus', { id }) }}
    />
  );
}

/** The rides that the rider tried to cancel, and that may be booked still or are known to be. */
export function CancellationAlerts() {
  const rides = useAppSelector(
    (state) => selectUpcomingRides(state).filter((ride) => selectCancellation(state, ride)),
    shallowEqual,
  );
  return rides.map((ride) => <CancellationAlert key={ride.id} ride={ride} />);
}
