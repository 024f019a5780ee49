import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../shared/theme.js';
import { Text } from '../Text.js';

/** @param {{ metres: number, width: number, bottom: number }} props */
export function ScaleBar({ metres, width, bottom }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.scale, { bottom: bottom + space.md }]}>
      <Text variant="small" tone="muted" figures maxFontSizeMultiplier={1} style={styles.distance}>
        {metres >= 1000
          ? t('map.kilometres', { distance: metres / 1000 })
          : t('map.metres', { distance: metres })}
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
