/** @import { Place, Point } from '../../shared/rules/types.js' */
/** @import { ChosenPlace, ScreenProps } from '../../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Pending } from '../../components/Pending.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { savePlace } from '../../redux/actions/places.js';
import { placesApi } from '../../redux/api/placesApi.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectDraft } from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { placeUsed } from '../../redux/slices/saved.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { searchField } from '../../shared/rules/inputs.js';
import { addressOf } from '../../shared/text/format.js';
import { layout, size } from '../../shared/theme.js';
import { PlaceNameDialog } from '../common/PlaceNameDialog.js';
import { CurrentLocation } from './CurrentLocation.js';
import { KnownPlaces, useKnownPlaces } from './KnownPlaces.js';
import { SearchResults } from './SearchResults.js';
import { useWayOn } from './useWayOn.js';

const schema = object({ q: searchField });

/**
 * Fills one end of a draft trip or, opened with none, finds a place to save.
 * @param {ScreenProps<'AddressSearch'>} props
 */
export function AddressSearchScreen({ navigation, route: { params } }) {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const near = useAppSelector((state) => selectDraft(state, params?.draft ?? 'booking').pickup);
  const [asked, setAsked] = useState(/** @type {{ q: string } & Partial<Point> | null} */ (null));
  const {
    currentData: data,
    error,
    isFetching,
    refetch,
  } = placesApi.useSearchPlacesQuery(asked ?? skipToken, { refetchOnReconnect: false });
  const failure = asked && !isFetching ? error : undefined;
  const [saving, setSaving] = useState(/** @type {Place | null} */ (null));
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { q: '' },
  });
  const leave = useWayOn(params);
  const wasLedHere = params?.onward && params.end === 'dropoff';
  const forBooking = params?.draft === 'booking';
  const typed = useWatch({ control, name: 'q' });
  const known = useKnownPlaces(typed, params?.end, near, data?.places ?? []);
  const hasFound = data && data.places.length + data.tooBroad.length > 0;
  const submit = handleSubmit(({ q }) =>
    q === asked?.q ? refetch() : setAsked({ q, lat: near?.lat, lng: near?.lng }),
  );

  /** @param {string} text */
  function type(text) {
    setValue('q', text);
    clearErrors();
    setAsked(null);
  }

  /** @param {ChosenPlace | null} place Null leaves a new ride's pickup to follow the rider. */
  function pick(place) {
    if (!params) return setSaving(place);
    dispatch(draftChanged({ draft: params.draft, [params.end]: place }));
    leave(place);
  }

  return (
    <Screen title={t(params ? `trip.${params.end}` : 'places.add')} onBack={navigation.goBack}>
      {wasLedHere && near && (
        <Text tone="muted">{t('trip.labels.pickup', { address: addressOf(locale, near) })}</Text>
      )}
      <FormField
        control={control}
        name="q"
        label={t('search.field')}
        placeholder={t('search.example')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={() => submit()}
        after={
          <IconButton
            icon="search-outline"
            label={t('search.submit')}
            onPress={submit}
            style={[layout.field, styles.submit]}
          />
        }
      />
      {isFetching && !data && <Pending />}
      <Notice message={problemText(failure)} action={{ title: t('common.retry'), onPress: submit }} />
      {data && (hasFound || Object.values(known).flat().length === 0) && (
        <SearchResults
          {...data}
          forPickup={params?.end === 'pickup'}
          onPick={(place) => {
            dispatch(placeUsed(place));
            pick(place);
          }}
          onSave={params && setSaving}
        />
      )}
      {typed === '' && params?.end !== 'dropoff' && (
        <CurrentLocation exactOnly={!forBooking} onPick={(here) => pick(forBooking ? null : here)} />
      )}
      {/* A recent place came from a search, so it would be among the results twice. */}
      <KnownPlaces {...known} recent={hasFound ? [] : known.recent} onPick={pick} />
      {!asked && known.saved.length + known.recent.length === 0 && (
        <Text tone="muted">{t('search.hint')}</Text>
      )}
      {saving && (
        <PlaceNameDialog
          title={t('places.saveAs')}
          save={(label) => savePlace(saving, label)}
          place={saving}
          onClose={() => setSaving(null)}
          onSaved={() => {
            setSaving(null);
            if (!params) navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ submit: { width: size.control, paddingHorizontal: 0 } });
