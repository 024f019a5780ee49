/** @import { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chips.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { DatePicker } from '../../components/time/DatePicker.js';
import { Title } from '../../components/Title.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { showAboveHome } from '../../shared/rides.js';
import { capitalised, localTime, placeName, zoneName } from '../../shared/text/format.js';
import { colors, layout, space } from '../../shared/theme.js';
import { useWayToConfirm } from '../common/useWayToConfirm.js';
import { Arrival } from './Arrival.js';
import { ClockFields } from './ClockFields.js';
import { useSchedule } from './useSchedule.js';

/** @param {ScreenProps<'Schedule'>} props */
export function ScheduleScreen({ navigation, route: { params } }) {
  const { timezone, onward } = params;
  const locale = useLocale();
  const { t } = locale;
  const [name, confirmParams] = useWayToConfirm();
  const schedule = useSchedule(params, () =>
    onward
      ? navigation.dispatch(showAboveHome([{ name, params: confirmParams ?? {} }]))
      : navigation.goBack(),
  );
  const { clock, arrival, instant, refusal, rideNow } = schedule;
  const { pickup, dropoff } = schedule.draft;
  const scroller = useRef(/** @type {KeyboardAwareScrollViewRef | null} */ (null));
  const clockFields = schedule.byClock && <ClockFields clock={clock} />;
  const showFlight = () => scroller.current?.scrollToEnd();

  function askForFlight() {
    showFlight();
    arrival.field.focus();
  }

  /** @param {string} date */
  function pickDay(date) {
    clock.setDate(date);
    if (arrival.canFollow) showFlight();
  }

  return (
    <Screen
      onBack={navigation.goBack}
      scroller={scroller}
      footer={
        <>
          {/* Below the calendar and the flight it would be out of sight, and its suggestion taken unseen. */}
          {arrival.canFollow && clockFields}
          <Notice message={refusal} />
          <Notice tone="accent" message={schedule.question} />
          {instant && !refusal && (
            <Text figures centred>
              {capitalised(localTime(locale, instant, timezone))}
            </Text>
          )}
          <Button
            title={t(onward ? 'schedule.continue' : 'schedule.confirm')}
            disabled={!instant || Boolean(refusal)}
            onPress={schedule.confirm}
          />
        </>
      }
    >
      <View>
        <View style={layout.spread}>
          <Title>{t('schedule.title')}</Title>
          {onward && rideNow && !arrival.isPutBack && <Button kind="link" {...rideNow} />}
        </View>
        {onward && pickup && dropoff && (
          <Text>
            {t('schedule.trip', {
              from: placeName(locale, pickup),
              to: placeName(locale, dropoff),
            })}
          </Text>
        )}
        <View style={layout.spread}>
          <Text variant="small" tone="muted" style={styles.note}>
            {arrival.canFollow
              ? t('flight.invitation')
              : t('schedule.zoneNote', { zone: zoneName(locale, timezone) })}
          </Text>
          {/* On most phones the flight's field starts out of sight, under the calendar. */}
          {arrival.canFollow && !schedule.draft.when?.flight && (
            <Chip
              icon="airplane-outline"
              title={t('flight.add')}
              leads
              style={styles.flight}
              onPress={askForFlight}
            />
          )}
        </View>
      </View>
      {!arrival.canFollow && clockFields}
      <DatePicker value={clock.date} {...schedule.days} onChange={pickDay} />
      <Arrival
        arrival={arrival}
        timezone={timezone}
        rideNow={rideNow}
        pickUpThere={schedule.pickUpThere}
        onAnswer={showFlight}
      />
      <DiscardGuard when={schedule.isUnsaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  flight: { paddingHorizontal: space.sm, borderColor: colors.accent },
});
