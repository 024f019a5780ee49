/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chips.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets } from '../../redux/selectors.js';
import { bookingRepeated, repeatBroughtHome } from '../../redux/slices/drafts.js';
import { showAboveHome } from '../../shared/rides.js';
import { marketAt } from '../../shared/rules/markets.js';
import { detailsOf } from '../../shared/rules/rideDetails.js';
import { space } from '../../shared/theme.js';
import { ownPickupOf, returnTimes, reversed, timezoneOf } from '../../shared/trips.js';
import { useBackingOut } from './useBackingOut.js';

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
  useBackingOut();

  /**
   * @param {ReturnType<typeof reversed>} ends
   * @param {boolean} [isReturn]
   */
  function start(ends, isReturn) {
    dispatch(
      bookingRepeated({
        trip: { ...ends, classCode: ride.classCode },
        details: detailsOf(ride, { note: '', flightNumber: null }),
        cardId: ride.paymentMethodId,
      }),
    );
    // A pickup that is not served has no time worth choosing. Home asks for its prices, and says why there are none.
    const timezone = marketAt(markets, ends.pickup) && timezoneOf(ends.pickup);
    if (!timezone) {
      dispatch(repeatBroughtHome());
      return navigation.dispatch(showAboveHome([]));
    }
    navigation.navigate('Schedule', {
      draft: 'booking',
      timezone,
      onward: true,
      ...(isReturn && returnTimes(ride, timezone)),
    });
  }

  return (
    <View style={styles.buttons}>
      <Chip
        icon="return-down-back-outline"
        title={t('ride.return')}
        leads
        onPress={() => start(reversed(markets, ride), true)}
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
