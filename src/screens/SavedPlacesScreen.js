/** @import { SavedPlace } from '../shared/rules/types.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { Dialog } from '../components/Dialog.js';
import { EmptyState } from '../components/EmptyState.js';
import { IconButton } from '../components/IconButton.js';
import { Notice } from '../components/Notice.js';
import { Pending } from '../components/Pending.js';
import { Row } from '../components/Row.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { placesApi } from '../redux/api/placesApi.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { selectOnline, selectPlaces } from '../redux/selectors.js';
import { problemText } from '../shared/problem.js';

/** @param {{ place: SavedPlace, onClose: () => void }} props */
function RemovePlaceDialog({ place, onClose }) {
  const { t } = useTranslation();
  const [removePlace, { error, isLoading }] = placesApi.useRemovePlaceMutation();
  async function remove() {
    const reply = await removePlace(place.id);
    if (!reply.error) onClose();
  }
  return (
    <Dialog title={t('places.removeTitle', { label: place.label })} onClose={onClose}>
      <Text tone="muted">{place.address}</Text>
      <Notice message={problemText(error)} />
      <Button kind="danger" title={t('common.remove')} busy={isLoading} onPress={remove} />
      <Button title={t('common.keep')} onPress={onClose} />
    </Dialog>
  );
}

/** @param {ScreenProps<'SavedPlaces'>} props */
export function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const places = useAppSelector(selectPlaces);
  const { error, refetch } = placesApi.useSavedPlacesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [removing, setRemoving] = useState(/** @type {SavedPlace | null} */ (null));
  return (
    <Screen
      title={t('places.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          title={t('places.add')}
          disabled={!online}
          onPress={() => navigation.navigate('AddressSearch')}
        />
      }
    >
      {!places && <Pending error={error} onRetry={refetch} />}
      {places?.length === 0 && (
        <EmptyState icon="bookmark-outline" title={t('places.empty')} hint={t('places.emptyHint')} />
      )}
      <View>
        {places?.map((place) => (
          <Row
            key={place.id}
            icon="bookmark-outline"
            title={place.label}
            detail={place.address}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('places.removeLabel', { label: place.label })}
                disabled={!online}
                onPress={() => setRemoving(place)}
              />
            }
          />
        ))}
      </View>
      {removing && <RemovePlaceDialog place={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}
