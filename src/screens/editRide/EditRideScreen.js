/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Submit } from '../../components/actions/Submit.js';
import { BankSheet } from '../../components/cards/BankSheet.js';
import { CardPicker } from '../../components/cards/CardPicker.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { ClassList } from '../../components/trip/ClassList.js';
import { FlightLine } from '../../components/trip/FlightLine.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { RideDetailsFields } from '../../components/trip/RideDetailsFields.js';
import { CancellationTerms } from '../../components/trip/Terms.js';
import { TripFields } from '../../components/trip/TripFields.js';
import { TripLine } from '../../components/trip/TripLine.js';
import { WhenToggle } from '../../components/trip/WhenToggle.js';
import { useAppDispatch } from '../../redux/hooks/useStore.js';
import { editStarted } from '../../redux/slices/drafts.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { isCardRefusal } from '../../shared/problem.js';
import { formatMoney } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';
import { draftOf } from '../../shared/trips.js';
import { PassengerField } from '../common/passenger/PassengerField.js';
import { useLiveRide } from '../common/useLiveRide.js';
import { useRideEdit } from './useRideEdit.js';

/** @param {{ ride: Reservation } & Pick<ScreenProps<'EditRide'>, 'navigation'>} props */
function EditRide({ ride, navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const edit = useRideEdit(ride, () => {
    showMessage(t('edit.saved'));
    navigation.popTo('RideStatus', { id: ride.id });
  });
  const { action, draft, picker } = edit;
  const { market, pricing, retry, change, swap, chooseEnd, chooseTime } = edit.planner;
  // A flight that is followed sets the time, so the two are chosen together.
  const flightSetsTime = market?.followsFlights;
  function schedule() {
    // Now, tapped by mistake, loses neither the booked time nor its flight.
    if (!draft.when) change({ when: draftOf(ride).when });
    chooseTime();
  }
  const idle = action.phase === 'idle';
  const previous = formatMoney(locale, edit.ride.fare.total, edit.ride.fare.currency);
  const total = edit.fare && formatMoney(locale, edit.fare.total, edit.fare.currency);
  const repriced = total !== undefined && total !== previous;

  return (
    <Screen
      title={t('edit.title')}
      action={action}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice
            tone="accent"
            message={idle && edit.pickupWarning}
            action={{ title: t('pickup.change'), onPress: () => chooseEnd('pickup') }}
          />
          <Notice tone="accent" message={idle && edit.clash} />
          <Submit
            title={repriced ? t('edit.accept', { total }) : t('common.save')}
            terms={[
              total,
              { ...draft, when: draft.when?.instant },
              edit.card,
              edit.pickupWarning,
              edit.clash,
            ]}
            notice={edit.notice}
            remedy={
              retry ??
              ((picker.isGone || isCardRefusal(action.problem)) && {
                title: t('ride.changeCard'),
                onPress: picker.open,
              })
            }
            disabled={!edit.canSave}
            onPress={edit.save}
          >
            <Notice message={edit.priceNews} />
            {total && (
              <Text aria-live="polite" variant="small" tone={repriced ? 'accent' : 'muted'} figures centred>
                {repriced ? t('edit.newPrice', { total, previous }) : t('edit.samePrice', { total })}
              </Text>
            )}
          </Submit>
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
            onSchedule={schedule}
          />
        </View>
        <TripFields draft={draft} onChooseEnd={chooseEnd} onSwap={swap} onChooseTime={chooseTime} />
        {edit.flightField && flightSetsTime && (
          <Tappable onPress={chooseTime} style={[layout.ruleBelow, styles.flight]}>
            {edit.flightNumber ? (
              <FlightLine number={edit.flightNumber} when={draft.when} />
            ) : (
              <TripLine icon="airplane-outline" text={t('flight.add')} />
            )}
          </Tappable>
        )}
      </View>
      {edit.flightField && !flightSetsTime && <TextField {...edit.flightField} />}
      <CancellationTerms when={draft.when} fare={edit.fare ?? edit.ride.fare} />
      <ClassList
        classes={edit.classes}
        selected={draft.classCode}
        fares={edit.fares}
        pricing={pricing}
        onSelect={(classCode) => change({ classCode })}
      />
      <RideDetailsFields
        control={edit.control}
        classCode={draft.classCode}
        card={edit.card}
        onChooseCard={picker.open}
        passenger={<PassengerField control={edit.control} />}
      />
      <CardPicker {...picker.props} />
      <BankSheet {...edit.bank.props} />
      <DiscardGuard when={edit.changed} />
    </Screen>
  );
}

/** @param {ScreenProps<'EditRide'>} props */
export function EditRideScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const { ride, loading } = useLiveRide(id);
  const [started, setStarted] = useState(false);
  // The draft may still hold an earlier edit, which must not show for even one frame.
  useLayoutEffect(() => {
    dispatch(editStarted(id));
    setStarted(true);
  }, [dispatch, id]);
  if (!ride) return <MissingRide loading={loading} onBack={navigation.goBack} />;
  return started && <EditRide ride={ride} navigation={navigation} />;
}

const styles = StyleSheet.create({ flight: { paddingVertical: space.md } });
