/** @import { Reservation } from '../../shared/rules/types.js' */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chips.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets } from '../../redux/selectors.js';
import { bookingDropped, bookingRepeated } from '../../redux/slices/drafts.js';
import { showAboveHome } from '../../shared/rides.js';
import { marketAt } from '../../shared/rules/markets.js';
import { detailsOf } from '../../shared/rules/rideDetails.js';
import { space } from '../../shared/theme.js';
import { ownPickupOf, returnTime, reversed, timezoneOf } from '../../shared/trips.js';

/**
 * Starts a booking from a ride, either way round, with its class, passenger, card and counts. Its note
 * and its flight were for that day only. Coming back here drops that booking, so that the next one inherits none of it.
 * @param {{ ride: Reservation }} props
 */
export function BookAgain({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const markets = useAppSelector(selectMarkets);
  const isStarted = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isStarted.current) dispatch(bookingDropped());
      isStarted.current = false;
    }, [dispatch]),
  );

  /**
   * @param {ReturnType<typeof reversed>} ends
   * @param {string} [after] The pickup of the ride that this is the return of.
   */
  function start(ends, after) {
    dispatch(
      bookingRepeated({
        trip: { ...ends, classCode: ride.classCode },
        details: detailsOf(ride, { note: '', flightNumber: null }),
        cardId: ride.paymentMethodId,
      }),
    );
    // A pickup that is not served has no time worth choosing. Home asks for its prices, and says why there are none.
    const timezone = marketAt(markets, ends.pickup) && timezoneOf(ends.pickup);
    if (!timezone) return navigation.dispatch(showAboveHome([]));
    isStarted.current = true;
    navigation.navigate('Schedule', {
      draft: 'booking',
      timezone,
      onward: true,
      ...(after && { opensAt: returnTime(after, timezone) }),
    });
  }

  return (
    <View style={styles.buttons}>
      <Chip
        icon="return-down-back-outline"
        title={t('ride.return')}
        leads
        onPress={() => start(reversed(markets, ride), ride.pickupAt)}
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
