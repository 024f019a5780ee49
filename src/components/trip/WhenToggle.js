import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, size } from '../../shared/theme.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

/** @param {{ scheduled: boolean, onNow: () => void, onSchedule: () => void }} props */
export function WhenToggle({ scheduled, onNow, onSchedule }) {
  const { t } = useTranslation();
  const choices = [
    { title: t('trip.now'), checked: !scheduled, onPress: onNow },
    { title: t('trip.schedule'), checked: scheduled, onPress: onSchedule },
  ];
  return (
    <View role="radiogroup" aria-label={t('trip.when')} style={styles.toggle}>
      {choices.map(({ title, checked, onPress }) => (
        <Tappable
          key={title}
          role="radio"
          label={title}
          aria-checked={checked}
          onPress={onPress}
          style={[layout.target, styles.choice, checked && styles.checked]}
        >
          <Text variant="action" tone={checked ? 'text' : 'muted'} style={styles.title}>
            {title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', borderRadius: size.radius, backgroundColor: colors.ground },
  choice: { paddingHorizontal: 14, borderWidth: 1, borderColor: 'transparent', borderRadius: size.radius },
  checked: { borderColor: colors.edge, backgroundColor: colors.raised },
  title: { fontSize: 15 },
});
