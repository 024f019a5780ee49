import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { colors, layout } from '../../shared/theme.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

/**
 * Picks a reading of the clock, `HH:mm`, that belongs to no zone. The system's picker is held in UTC
 * so that the phone's own clock changes cannot skip an hour.
 * @param {{ label: string, value: string, onChange: (value: string) => void }} props
 */
export function TimePicker({ label, value, onChange }) {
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
  return (
    <Tappable
      label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={[layout.field, styles.button]}
    >
      <Text variant="heading" figures>
        {value}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
