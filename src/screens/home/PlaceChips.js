/** @import { SavedPlace } from '../../shared/rules/types.js' */
/** @import { ChosenPlace } from '../../shared/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPlaces } from '../../redux/selectors.js';
import { colors, layout, size, space } from '../../shared/theme.js';

/**
 * One tap makes a saved place the drop-off.
 * @param {{ dropoff: ChosenPlace | null, onPick: (place: SavedPlace) => void }} props
 */
export function PlaceChips({ dropoff, onPick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useAppSelector(selectPlaces) ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {places.map((place) => {
        const chosen = place.address === dropoff?.address;
        return (
          <Tappable
            key={place.id}
            label={place.label}
            accessibilityHint={place.address}
            onPress={() => onPick(place)}
            style={[layout.target, styles.chip, chosen && styles.chosen]}
          >
            <Text variant="small" tone={chosen ? 'accent' : 'text'}>
              {place.label}
            </Text>
          </Tappable>
        );
      })}
      <Tappable
        label={t('places.add')}
        onPress={() => navigation.navigate('AddressSearch')}
        style={[layout.target, styles.chip]}
      >
        <Icon name="add-outline" size={16} />
        <Text variant="small" tone="muted">
          {t('places.add')}
        </Text>
      </Tappable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  chip: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: size.radius,
  },
  chosen: { borderColor: colors.accent },
});
