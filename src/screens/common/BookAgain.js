/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chips.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets } from '../../redux/selectors.js';
import { bookingRepeated } from '../../redux/slices/drafts.js';
import { showAboveHome } from '../../shared/rides.js';
import { HOUR } from '../../shared/rules/limits.js';
import { marketAt } from '../../shared/rules/markets.js';
import { detailsOf } from '../../shared/rules/rideDetails.js';
import { space } from '../../shared/theme.js';
import { ownPickupOf, reversed, timezoneOf } from '../../shared/trips.js';

/** Only a first guess at a return's time, so that it does not open before the ride out. */
const LEAST_STAY = 4 * HOUR;

/**
 * Starts a booking from a ride, either way round, with its class, passenger, card and counts. Its note
 * and its flight were for that day only.
 * @param {{ ride: Reservation }} props
 */
export function BookAgain({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const markets = useAppSelector(selectMarkets);

  /**
   * @param {ReturnType<typeof reversed>} ends
   * @param {string} [opensAt]
   */
  function start(ends, opensAt) {
    dispatch(
      bookingRepeated({
        trip: { ...ends, classCode: ride.classCode },
        details: detailsOf(ride, { note: '', flightNumber: null }),
        cardId: ride.paymentMethodId,
      }),
    );
    // A pickup that is not served has no time worth choosing. Home asks for its prices, and says why there are none.
    const timezone = marketAt(markets, ends.pickup) && timezoneOf(ends.pickup);
    const params = { draft: 'booking', timezone, onward: true, ...(opensAt && { opensAt }) };
    navigation.dispatch(showAboveHome(timezone ? [{ name: 'Schedule', params }] : []));
  }

  const afterRide = new Date(Date.parse(ride.pickupAt) + LEAST_STAY).toISOString();
  return (
    <View style={styles.buttons}>
      <Chip
        icon="return-down-back-outline"
        title={t('ride.return')}
        leads
        onPress={() => start(reversed(markets, ride), afterRide)}
      />
      <Chip
        icon="repeat-outline"
        title={t('ride.again')}
        leads
        onPress={() => start({ pickup: ownPickupOf(ride), dropoff: ride.dropoff })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
