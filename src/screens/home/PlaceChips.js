/** @import { SavedPlace } from '../../shared/rules/types.js' */
/** @import { ChosenPlace } from '../../shared/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../components/Chips.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPlaces } from '../../redux/selectors.js';
import { space } from '../../shared/theme.js';

/**
 * One tap makes a saved place the drop-off.
 * @param {{ dropoff: ChosenPlace | null, onPick: (place: SavedPlace) => void }} props
 */
export function PlaceChips({ dropoff, onPick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useAppSelector(selectPlaces) ?? [];
  return (
    <Chips style={styles.strip}>
      {places.map((place) => (
        <Chip
          key={place.id}
          title={place.label}
          accessibilityHint={place.address}
          chosen={place.address === dropoff?.address}
          onPress={() => onPick(place)}
        />
      ))}
      <Chip icon="add-outline" title={t('places.add')} onPress={() => navigation.navigate('AddressSearch')} />
    </Chips>
  );
}

const styles = StyleSheet.create({ strip: { marginVertical: space.md } });
