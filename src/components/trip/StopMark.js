/** @import { TripEnd } from '../../shared/types.js' */
import { StyleSheet, View } from 'react-native';
import { colors } from '../../shared/theme.js';

export const STOP_MARK_SIZE = 12;

/**
 * A ring for the pickup and a square for the drop-off, in lists and on maps alike.
 * @param {{ end: TripEnd }} props
 */
export function StopMark({ end }) {
  return <View style={[styles.mark, styles[end]]} />;
}

const styles = StyleSheet.create({
  mark: { width: STOP_MARK_SIZE, height: STOP_MARK_SIZE },
  pickup: {
    borderRadius: STOP_MARK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.ground,
  },
  dropoff: { borderRadius: 1, backgroundColor: colors.accent },
});
