/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { CardPicker } from '../../components/cards/CardPicker.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { ClassList } from '../../components/trip/ClassList.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { RideDetailsFields } from '../../components/trip/RideDetailsFields.js';
import { TripFields } from '../../components/trip/TripFields.js';
import { WhenToggle } from '../../components/trip/WhenToggle.js';
import { useLiveRide } from '../../redux/hooks/useLiveRide.js';
import { formatMoney } from '../../shared/rules/money.js';
import { layout } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';
import { useRideEdit } from './useRideEdit.js';

/** @param {{ ride: Reservation } & Pick<ScreenProps<'EditRide'>, 'navigation'>} props */
function EditRide({ ride, navigation }) {
  const { t } = useTranslation();
  const edit = useRideEdit(ride, () => {
    showMessage(t('edit.saved'));
    navigation.popTo('RideStatus', { id: ride.id });
  });
  const { draft, pricing, retry, change, chooseEnd, chooseTime } = edit.planner;
  const previous = formatMoney(ride.fare.total, ride.fare.currency);
  const total = edit.fare && formatMoney(edit.fare.total, edit.fare.currency);
  const repriced = total !== undefined && total !== previous;

  return (
    <Screen
      title={t('edit.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice message={edit.notice} action={retry} />
          {total && (
            <Text aria-live="polite" variant="small" tone={repriced ? 'accent' : 'muted'} figures centred>
              {repriced ? t('edit.newPrice', { total, previous }) : t('edit.samePrice', { total })}
            </Text>
          )}
          <Button
            title={repriced ? t('edit.accept', { total }) : t('common.save')}
            disabled={!edit.canSave}
            busy={edit.saving}
            onPress={edit.save}
          />
        </>
      }
    >
      <View>
        <View style={layout.spread}>
          <Text variant="label" tone="muted">
            {t('trip.when')}
          </Text>
          <WhenToggle
            scheduled={draft.when !== null}
            onNow={() => change({ when: null })}
            onSchedule={chooseTime}
          />
        </View>
        <TripFields draft={draft} onChooseEnd={chooseEnd} onChooseTime={chooseTime} />
      </View>
      <ClassList
        selected={draft.classCode}
        fares={edit.fares}
        pricing={pricing}
        onSelect={(classCode) => change({ classCode })}
      />
      <RideDetailsFields
        control={edit.control}
        classCode={draft.classCode}
        card={edit.card}
        onChooseCard={edit.picker.open}
      />
      <CardPicker {...edit.picker.props} />
      <DiscardGuard when={edit.changed} />
    </Screen>
  );
}

/** @param {ScreenProps<'EditRide'>} props */
export function EditRideScreen({ navigation, route }) {
  const ride = useLiveRide(route.params.id);
  return ride ? <EditRide ride={ride} navigation={navigation} /> : <MissingRide onBack={navigation.goBack} />;
}
