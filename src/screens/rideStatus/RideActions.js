/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline } from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { problemText } from '../../shared/problem.js';
import { canCancel, editProblem } from '../../shared/rules/changes.js';
import { layout } from '../../shared/theme.js';
import { draftOf } from '../../shared/trips.js';
import { CancelDialog } from './CancelDialog.js';

/** @param {{ ride: Reservation }} props */
export function RideActions({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const now = useNow();
  const [cancelling, setCancelling] = useState(false);
  const lock = canCancel(ride) ? editProblem(ride, now) : 'CANCEL_LOCKED';

  function edit() {
    dispatch(draftChanged({ draft: 'edit', ...draftOf(ride) }));
    navigation.navigate('EditRide', { id: ride.id });
  }

  return (
    <>
      {lock && (
        <Text variant="small" tone="muted" centred maxFontSizeMultiplier={1.3}>
          {problemText(lock)}
        </Text>
      )}
      <View style={layout.row}>
        <Button
          kind="quiet"
          title={t('ride.edit')}
          disabled={!online || lock !== null}
          onPress={edit}
          style={layout.fill}
        />
        <Button
          kind="quiet"
          title={t('ride.cancel')}
          disabled={!online || !canCancel(ride)}
          onPress={() => setCancelling(true)}
          style={layout.fill}
        />
      </View>
      {cancelling && canCancel(ride) && (
        <CancelDialog ride={ride} now={now} online={online} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
