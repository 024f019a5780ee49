/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../components/LiveRegion.js';
import { useReveal } from '../../components/reveal.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { useCancellation } from '../../redux/hooks/useCancellations.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { minutesToGo, nextStopOf } from '../../shared/rules/approach.js';
import { isOpen } from '../../shared/rules/status.js';
import { statusExplanation } from '../../shared/text/rideText.js';
import { layout, space } from '../../shared/theme.js';
import { useStatusName } from '../common/useStatusName.js';
import { useVehicle } from './useVehicle.js';

/** @param {{ ride: Reservation }} props */
export function StatusHeadline({ ride }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const vehicle = useVehicle(ride);
  const status = useStatusName(ride);
  const inDoubt = useCancellation(ride) === 'UNKNOWN';
  const explanation = inDoubt ? t('cancel.UNKNOWN') : statusExplanation(locale, ride);
  // The usual steps of a ride do not move the page under the rider's thumb.
  const ref = useReveal((inDoubt || !isOpen(ride.status)) && status);
  const minutes = minutesToGo(ride.status, vehicle, useNow());
  const eta = minutes !== null && !inDoubt && t('ride.eta', { minutes });
  return (
    <View ref={ref} style={styles.headline}>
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
