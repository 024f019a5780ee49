/** @import { SavedPlace } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Pending } from '../../components/Pending.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { renamePlace } from '../../redux/actions/places.js';
import { placesApi } from '../../redux/api/placesApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline, selectPlaces } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { addressOf } from '../../shared/text/format.js';
import { PlaceNameDialog } from '../common/PlaceNameDialog.js';
import { RemovePlaceDialog } from './RemovePlaceDialog.js';

/** @param {ScreenProps<'SavedPlaces'>} props */
export function SavedPlacesScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const online = useAppSelector(selectOnline);
  const places = useAppSelector(selectPlaces);
  const { error, refetch } = placesApi.useSavedPlacesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [removing, setRemoving] = useState(/** @type {SavedPlace | null} */ (null));
  const [renaming, setRenaming] = useState(/** @type {SavedPlace | null} */ (null));
  const full = (places?.length ?? 0) >= LIMITS.savedPlaces;
  return (
    <Screen
      title={t('places.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice tone="accent" message={full && problemText('TOO_MANY_PLACES')} />
          <Button
            title={t('places.add')}
            disabled={!online || full}
            onPress={() => navigation.navigate('AddressSearch')}
          />
        </>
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
            detail={addressOf(locale, place)}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('places.removeLabel', { label: place.label })}
                disabled={!online}
                onPress={() => setRemoving(place)}
              />
            }
            below={
              <Button
                kind="link"
                title={t('places.rename')}
                label={t('places.renameLabel', { label: place.label })}
                disabled={!online}
                onPress={() => setRenaming(place)}
              />
            }
          />
        ))}
      </View>
      {renaming && (
        <PlaceNameDialog
          title={t('places.renameTitle')}
          place={renaming}
          save={(label) => renamePlace(renaming.id, label)}
          onSaved={() => setRenaming(null)}
          onClose={() => setRenaming(null)}
        />
      )}
      {removing && <RemovePlaceDialog place={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}
