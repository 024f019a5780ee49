import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../shared/theme.js';
import { useActionScope } from '../actions/actionContext.js';
import { IconButton } from '../IconButton.js';
import { Text } from '../Text.js';

/** @param {{ name: 'passengers' | 'bags', value: number, least: number, most: number, onChange: (value: number) => void }} props */
export function Stepper({ name, value, least, most, onChange }) {
  const { t } = useTranslation();
  const { onInput } = useActionScope();
  /** @param {number} by */
  function step(by) {
    onInput();
    onChange(value + by);
  }
  return (
    <View style={[layout.spread, layout.ruleBelow, styles.stepper]}>
      <View>
        <Text>{t(`trip.${name}`)}</Text>
        <Text variant="small" tone="muted">
          {t('trip.upTo', { most })}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove-outline"
          label={t(`trip.fewer.${name}`)}
          repeats
          disabled={value <= least}
          onPress={() => step(-1)}
          style={styles.step}
        />
        <Text aria-live="polite" figures centred style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add-outline"
          label={t(`trip.more.${name}`)}
          repeats
          disabled={value >= most}
          onPress={() => step(1)}
          style={styles.step}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  step: { borderWidth: 1, borderColor: colors.edge },
  value: { minWidth: 44 },
});
