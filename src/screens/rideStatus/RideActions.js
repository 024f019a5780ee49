/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline } from '../../redux/selectors.js';
import { problemText } from '../../shared/problem.js';
import { canCancel, editProblem } from '../../shared/rules/changes.js';
import { layout } from '../../shared/theme.js';

/** @param {{ ride: Reservation, onCancel: () => void }} props */
export function RideActions({ ride, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  const now = useNow();
  const lock = canCancel(ride) ? editProblem(ride, now) : 'CANCEL_LOCKED';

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
          onPress={() => navigation.navigate('EditRide', { id: ride.id })}
          style={layout.fill}
        />
        <ActionButton
          kind="quiet"
          title={t('ride.cancel')}
          terms={[]}
          opensDialog
          disabled={!online || !canCancel(ride)}
          onPress={onCancel}
          style={layout.fill}
        />
      </View>
    </>
  );
}
