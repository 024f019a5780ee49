/** @import { Assignment } from '../../shared/rules/types.js' */
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { carName } from '../../shared/text/format.js';
import { colors, layout, size, space } from '../../shared/theme.js';

/** @param {{ assignment: Assignment }} props */
export function Chauffeur({ assignment }) {
  const locale = useLocale();
  const { t } = locale;
  const { chauffeurFirstName: name, chauffeurPhotoUrl: photo } = assignment;
  return (
    <View style={[layout.ruleAbove, layout.ruleBelow, layout.stack, styles.chauffeur]}>
      <View style={layout.row}>
        <View style={[layout.target, styles.portrait]}>
          <Icon name="person-outline" size={24} />
          {photo !== null && (
            <Image
              source={photo}
              accessibilityLabel={t('ride.photo', { name })}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={layout.fill}>
          <Text variant="action">{name}</Text>
          <View style={[layout.row, styles.verified]}>
            <Icon name="shield-checkmark-outline" tone="accent" size={14} />
            <Text variant="small" tone="muted" style={layout.shrink}>
              {t('ride.verified')}
            </Text>
          </View>
        </View>
      </View>
      <View style={[layout.spread, styles.car]}>
        <Text style={layout.shrink}>{carName(locale, assignment)}</Text>
        <Text variant="action" tone="ground" figures style={styles.plate}>
          {assignment.plate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chauffeur: { paddingVertical: space.lg },
  portrait: { width: 52, height: 52, borderRadius: 26, overflow: 'hidden', backgroundColor: colors.raised },
  verified: { gap: 6 },
  car: { rowGap: space.sm },
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: size.radius,
    backgroundColor: colors.text,
  },
});
