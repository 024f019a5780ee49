/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RideMap } from '../../components/map/RideMap';
import { Text } from '../../components/Text.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectRouteIsStandIn } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { STALE_AFTER } from '../../shared/rules/approach.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { formatInstant } from '../../shared/text/format.js';
import { colors, layout, size, space } from '../../shared/theme.js';
import { BackAndHelp } from '../common/BackAndHelp.js';
import { useVehicle } from './useVehicle.js';

const COVER = { top: space.xl, bottom: space.sm };

/** @param {{ at: string, timezone: string }} props */
function LastUpdated({ at, timezone }) {
  const { t } = useTranslation();
  const locale = useLocale();
  if (useNow() - Date.parse(at) <= STALE_AFTER) return null;
  return (
    <Text variant="small" figures maxFontSizeMultiplier={1.3} style={styles.stale}>
      {t('ride.lastUpdated', { time: formatInstant(locale, at, timezone, 'clock') })}
    </Text>
  );
}

/** @param {{ ride: Reservation }} props */
export function TrackingMap({ ride }) {
  const vehicle = useVehicle(ride);
  const routeIsStandIn = useAppSelector(selectRouteIsStandIn);
  const room = useWindowDimensions().height - 300;
  // Until there is a car to watch, the day and the addresses matter more than the map. So does where to meet in an airport.
  const isFindingCar = ride.meeting && isBeforeBoarding(ride.status);
  const height = ride.assignment && !isFindingCar ? Math.max(144, room * 0.54) : Math.max(96, room * 0.34);
  return (
    <View style={[layout.ruleBelow, { height }]}>
      <RideMap
        pickup={ride.pickup}
        dropoff={ride.dropoff}
        route={ride.route}
        routeIsStandIn={routeIsStandIn}
        vehicle={vehicle}
        approaching={isBeforeBoarding(ride.status)}
        cover={COVER}
      />
      <BackAndHelp rideId={ride.id} />
      {vehicle && <LastUpdated at={vehicle.at} timezone={ride.pickupTimezone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    backgroundColor: colors.raised,
  },
});
