/** @import { IconName } from '../Icon.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { STOP_MARK_SIZE } from './StopMark.js';

const ICON_SIZE = 18;

/**
 * One fact of a trip, set to line up with its stops.
 * @param {{ icon: IconName, text: string }} props
 */
function TripLine({ icon, text }) {
  return (
    <View style={[layout.row, layout.shrink, styles.line]}>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} />
      </View>
      <Text figures style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** @param {{ time: string }} props */
export const PickupTime = ({ time }) => <TripLine icon="time-outline" text={capitalised(time)} />;

/** @param {{ name: string | null }} props */
export function GuestLine({ name }) {
  const { t } = useTranslation();
  return name ? <TripLine icon="person-outline" text={t('passenger.for', { name })} /> : null;
}

/** @param {{ number: string | null | undefined }} props */
export function FlightLine({ number }) {
  const { t } = useTranslation();
  return number ? <TripLine icon="airplane-outline" text={t('flight.named', { number })} /> : null;
}

const styles = StyleSheet.create({
  line: { gap: space.lg },
  icon: { marginHorizontal: (STOP_MARK_SIZE - ICON_SIZE) / 2 },
});
