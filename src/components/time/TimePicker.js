import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatClock } from '../../shared/text/format.js';
import { colors, layout } from '../../shared/theme.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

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
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (/** @type {unknown} */ _event, /** @type {Date} */ date) =>
      onChange(date.toISOString().slice(11, 16)),
  });
  if (Platform.OS === 'ios') {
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
  const shown = formatClock(locale, value);
  return (
    <Tappable
      label={locale.t('schedule.timeLabel', { time: shown })}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !locale.hour12 })}
      style={[layout.field, styles.button]}
    >
      <Text variant="heading" figures>
        {shown}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
