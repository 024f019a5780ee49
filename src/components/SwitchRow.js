import { StyleSheet, View } from 'react-native';
import { colors, layout, size, space } from '../shared/theme.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/**
 * A setting that is on or off. The whole row is the switch.
 * @param {{ title: string, detail?: string, on: boolean, disabled?: boolean, onChange: (on: boolean) => unknown }} props
 */
export function SwitchRow({ title, detail, on, disabled, onChange }) {
  return (
    <Tappable
      role="switch"
      label={detail ? `${title}\n${detail}` : title}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[layout.row, layout.ruleBelow, styles.row]}
    >
      <View style={layout.fill}>
        <Text>{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, paddingVertical: space.md },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: 14, borderColor: colors.edge },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.ground },
});
