import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatClock } from '../../shared/text/format.js';
import { colors, layout } from '../../shared/theme.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

/** Where the system's picker starts when there is no time yet. It cannot be empty. */
const NOON = '12:00';

/**
 * Picks a reading of the clock, `HH:mm`, that belongs to no zone. The system's picker is held in UTC
 * so that the phone's own clock changes cannot skip an hour. iOS's follows the phone's 12 or 24 hours by itself.
 * @param {{ label: string, value: string, onChange: (value: string) => void }} props
 */
export function TimePicker({ label, value, onChange }) {
  const locale = useLocale();
  const picker = /** @type {const} */ ({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value || NOON}:00Z`),
    onValueChange: (/** @type {unknown} */ _event, /** @type {Date} */ date) =>
      onChange(date.toISOString().slice(11, 16)),
  });
  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    );
  }
  const shown = value ? formatClock(locale, value) : locale.t('schedule.setTime');
  return (
    <Tappable
      label={locale.t('schedule.timeLabel', { time: shown })}
      onPress={() =>
        Platform.OS === 'ios'
          ? onChange(NOON)
          : DateTimePickerAndroid.open({ ...picker, is24Hour: !locale.hour12 })
      }
      style={[layout.field, styles.button]}
    >
      <Text variant="heading" figures>
        {shown}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
