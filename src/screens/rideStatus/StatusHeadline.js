/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../components/LiveRegion.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { formatMoney } from '../../shared/rules/money.js';
import { isAssignmentPending } from '../../shared/rules/status.js';
import { statusName } from '../../shared/text/format.js';
import { i18n } from '../../shared/text/i18n.js';
import { layout, space } from '../../shared/theme.js';
import { useVehicle } from './useVehicle.js';

/** @param {Reservation} ride */
function explanationOf(ride) {
  const { status, cancelReason, cancelFee, fare } = ride;
  if (isAssignmentPending(ride)) return i18n.t('ride.pendingHint');
  const hint = i18n.t(cancelReason ? `cancelReasons.${cancelReason}` : `ride.hints.${status}`);
  if (status !== 'CANCELLED' && status !== 'NO_SHOW') return hint;
  return `${hint} ${cancelFee > 0 ? i18n.t('ride.fee', { fee: formatMoney(cancelFee, fare.currency) }) : i18n.t('ride.noFee')}`;
}

/** @param {{ ride: Reservation }} props */
export function StatusHeadline({ ride }) {
  const { t } = useTranslation();
  const vehicle = useVehicle(ride);
  const status = statusName(ride);
  const explanation = explanationOf(ride);
  const eta = vehicle && ride.status !== 'ARRIVED' && t('ride.eta', { minutes: vehicle.etaMinutes });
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
            {t(ride.status === 'ON_BOARD' ? 'ride.toDropoff' : 'ride.toPickup')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { paddingTop: space.lg } });
