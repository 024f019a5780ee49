import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../shared/theme.js';
import { Text } from '../Text.js';

/** @param {{ distance: string, width: number, bottom: number }} props */
export function ScaleBar({ distance, width, bottom }) {
  return (
    <View aria-hidden style={[styles.scale, { bottom: bottom + space.md }]}>
      <Text variant="small" tone="muted" figures maxFontSizeMultiplier={1} style={styles.distance}>
        {distance}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.gutter },
  distance: { fontSize: 12 },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.muted },
});
