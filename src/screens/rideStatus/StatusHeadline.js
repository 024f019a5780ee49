/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../components/LiveRegion.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { minutesToGo, nextStopOf } from '../../shared/rules/approach.js';
import { statusName } from '../../shared/text/format.js';
import { statusExplanation } from '../../shared/text/rideText.js';
import { layout, space } from '../../shared/theme.js';
import { useVehicle } from './useVehicle.js';

/** @param {{ ride: Reservation }} props */
export function StatusHeadline({ ride }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const vehicle = useVehicle(ride);
  const status = statusName(locale, ride);
  const explanation = statusExplanation(locale, ride);
  const minutes = minutesToGo(ride.status, vehicle);
  const eta = minutes !== null && t('ride.eta', { minutes });
  return (
    <View style={styles.headline}>
      <View style={layout.spread}>
        <LiveRegion message={`${status}. ${explanation}`} style={layout.shrink}>
          <Title>{status}</Title>
        </LiveRegion>
        {eta && (
          <Text variant="title" tone="accent" figures>
            {eta}
          </Text>
        )}
      </View>
      <View style={layout.spread}>
        <Text variant="small" tone="muted" style={layout.shrink}>
          {explanation}
        </Text>
        {eta && (
          <Text variant="small" tone="muted">
            {t(nextStopOf(ride.status) === 'DROPOFF' ? 'ride.toDropoff' : 'ride.toPickup')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { paddingTop: space.lg } });
