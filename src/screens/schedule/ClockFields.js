/** @import { useClockChoice } from './useClockChoice.js' */
import { View } from 'react-native';
import { Text } from '../../components/Text.js';
import { TimePicker } from '../../components/time/TimePicker';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatClock } from '../../shared/text/format.js';
import { layout } from '../../shared/theme.js';
import { RepeatedTimeChoice } from './RepeatedTimeChoice.js';

/** @param {{ clock: ReturnType<typeof useClockChoice> }} props */
export function ClockFields({ clock: { time, instants, instant, setTime, setInstant } }) {
  const locale = useLocale();
  const label = locale.t('schedule.time');
  return (
    <>
      <View style={layout.spread}>
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
        <TimePicker label={label} value={time} onChange={setTime} />
      </View>
      {instants.length > 1 && (
        <RepeatedTimeChoice
          time={formatClock(locale, time)}
          instants={instants}
          chosen={instant}
          onChoose={setInstant}
        />
      )}
    </>
  );
}
