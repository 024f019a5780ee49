/** @import { Stop, TripEnd } from '../../shared/types.js' */
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { addressLines, addressOf } from '../../shared/text/format.js';
import { colors, layout, space } from '../../shared/theme.js';
import { Text } from '../Text.js';
import { STOP_MARK_SIZE, StopMark } from './StopMark.js';

/** @param {{ end: TripEnd, place: Stop }} props */
function StopLine({ end, place }) {
  const locale = useLocale();
  const { t } = locale;
  const address = addressOf(locale, place);
  const { name, area } = addressLines(address);
  return (
    <View accessible role="group" aria-label={t(`trip.labels.${end}`, { address })} style={styles.stop}>
      <View style={styles.rail}>
        <StopMark end={end} />
        {end === 'pickup' && <View style={styles.thread} />}
      </View>
      <View style={[layout.fill, end === 'pickup' && styles.spaced]}>
        <Text>{name}</Text>
        {area !== '' && (
          <Text variant="small" tone="muted">
            {area}
          </Text>
        )}
      </View>
    </View>
  );
}

/**
 * Both ends of a trip, in full.
 * @param {{ pickup: Stop, dropoff: Stop }} props
 */
export function Stops({ pickup, dropoff }) {
  return (
    <View>
      <StopLine end="pickup" place={pickup} />
      <StopLine end="dropoff" place={dropoff} />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.lg },
  rail: { width: STOP_MARK_SIZE, alignItems: 'center', paddingTop: 6, gap: 6 },
  thread: { flex: 1, width: 1, backgroundColor: colors.edge },
  spaced: { paddingBottom: space.md },
});
