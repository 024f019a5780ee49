/** @import { SavedPlace } from '../../shared/rules/types.js' */
/** @import { ChosenPlace } from '../../shared/types.js' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../components/Chips.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPlaces } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { addressOf } from '../../shared/text/format.js';
import { space } from '../../shared/theme.js';

/**
 * One tap makes a saved place the drop-off.
 * @param {{ dropoff: ChosenPlace | null, onPick: (place: SavedPlace) => void }} props
 */
export function PlaceChips({ dropoff, onPick }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const places = useAppSelector(selectPlaces) ?? [];
  return (
    <Chips style={styles.strip}>
      {places.map((place) => (
        <Chip
          key={place.id}
          title={place.label}
          accessibilityHint={addressOf(locale, place)}
          chosen={place.address === dropoff?.address}
          onPress={() => onPick(place)}
        />
      ))}
      <Chip icon="add-outline" title={t('places.add')} onPress={() => navigation.navigate('AddressSearch')} />
    </Chips>
  );
}

const styles = StyleSheet.create({ strip: { marginVertical: space.md } });
