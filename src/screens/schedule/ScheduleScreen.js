/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { DatePicker } from '../../components/time/DatePicker.js';
import { TimePicker } from '../../components/time/TimePicker';
import { Title } from '../../components/Title.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectDraft } from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { MINUTE, SECOND } from '../../shared/rules/limits.js';
import { instantsAt, wallClockAt } from '../../shared/rules/localTime.js';
import { MAX_LEAD, MIN_LEAD, pickupTimeProblem } from '../../shared/rules/trip.js';
import { capitalised, formatClock, localTime, zoneName } from '../../shared/text/format.js';
import { layout } from '../../shared/theme.js';
import { useFlightField } from '../common/useFlightField.js';
import { RepeatedTimeChoice } from './RepeatedTimeChoice.js';

const QUARTER_HOUR = 15 * MINUTE;

/**
 * A round time far enough ahead that it is still allowed when the rider comes to confirm.
 * @param {number} now
 */
const suggestedTime = (now) => (Math.ceil((now + MIN_LEAD) / QUARTER_HOUR) + 1) * QUARTER_HOUR;

/** @param {ScreenProps<'Schedule'>} props */
export function ScheduleScreen({ navigation, route }) {
  const { draft, timezone } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const now = useNow(10 * SECOND);
  const { when, pickup, flight } = useAppSelector((state) => selectDraft(state, draft));
  const current = when?.instant;
  const [wallClock, setWallClock] = useState(() => wallClockAt(current ?? suggestedTime(now), timezone));
  const [chosen, setChosen] = useState(current);
  const [typedFlight, setTypedFlight] = useState(flight?.typed ?? '');
  const flightField = useFlightField(pickup, typedFlight, setTypedFlight);

  const [date, time] = wallClock.split('T');
  const dateAt = (/** @type {number} */ at) => wallClockAt(at, timezone).split('T')[0];
  const instants = time ? instantsAt(wallClock, timezone) : [];
  const instant = instants.length === 1 ? instants[0] : instants.find((each) => each === chosen);
  const missing = instants.length === 0 && t(time ? 'schedule.skipped' : 'schedule.incomplete');
  const refusal = missing || problemText(pickupTimeProblem(instant ?? null, now));

  function confirm() {
    if (!instant || (flightField.props && !flightField.check())) return;
    const typed = flightField.number ?? '';
    const isNewFlight = pickup && typed !== (flight?.typed ?? '');
    dispatch(
      draftChanged({ draft, when: { instant, timezone }, ...(isNewFlight && { flight: { typed, pickup } }) }),
    );
    navigation.goBack();
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          <Notice message={refusal} />
          <Notice
            tone="accent"
            message={
              instants.length > 1 && !instant && t('schedule.repeated', { time: formatClock(locale, time) })
            }
          />
          {instant && !refusal && (
            <Text figures centred>
              {capitalised(localTime(locale, instant, timezone))}
            </Text>
          )}
          <Button title={t('schedule.confirm')} disabled={!instant || Boolean(refusal)} onPress={confirm} />
        </>
      }
    >
      <View>
        <Title>{t('schedule.title')}</Title>
        <Text tone="muted">{t('schedule.zoneNote', { zone: zoneName(locale, timezone) })}</Text>
      </View>
      <View style={layout.spread}>
        <Text aria-hidden variant="label" tone="muted">
          {t('schedule.time')}
        </Text>
        <TimePicker
          label={t('schedule.time')}
          value={time}
          onChange={(picked) => setWallClock(`${date}T${picked}`)}
        />
      </View>
      {instants.length > 1 && (
        <RepeatedTimeChoice
          time={formatClock(locale, time)}
          instants={instants}
          chosen={instant}
          onChoose={setChosen}
        />
      )}
      <DatePicker
        value={date}
        earliest={dateAt(now)}
        latest={dateAt(now + MAX_LEAD)}
        onChange={(picked) => setWallClock(`${picked}T${time}`)}
      />
      {flightField.props && <TextField {...flightField.props} />}
    </Screen>
  );
}
