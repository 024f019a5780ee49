import { StyleSheet, View } from 'react-native';
import { capitalised } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { STOP_MARK_SIZE } from './StopMark.js';

const CLOCK_SIZE = 18;

/**
 * When a trip starts, set to line up with its stops.
 * @param {{ time: string }} props
 */
export function PickupTime({ time }) {
  return (
    <View style={[layout.row, layout.shrink, styles.line]}>
      <View style={styles.clock}>
        <Icon name="time-outline" size={CLOCK_SIZE} />
      </View>
      <Text figures style={layout.shrink}>
        {capitalised(time)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.lg },
  clock: { marginHorizontal: (STOP_MARK_SIZE - CLOCK_SIZE) / 2 },
});
