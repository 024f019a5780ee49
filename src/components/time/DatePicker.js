/** @import { DateData } from 'react-native-calendars' */
/** @import { DayProps } from 'react-native-calendars/src/calendar/day' */
/** @import { CalendarHeaderProps } from 'react-native-calendars/src/calendar/header' */
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package's main entry would bundle its agenda, timeline and list views too.
import Calendar from 'react-native-calendars/src/calendar';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { capitalised, formatWallClock } from '../../shared/text/format.js';
import { colors, layout, size, space } from '../../shared/theme.js';
import { IconButton } from '../IconButton.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { firstWeekday } from './firstWeekday.js';

const THEME = { calendarBackground: colors.ground, weekVerticalMargin: 0 };

// The calendar's own `state` never disables the phone's today, which may be over at the pickup.
const Range = createContext({ earliest: '', latest: '' });

/**
 * 1 January 2023 was a Sunday.
 * @param {number} first
 */
const aWeekFrom = (first) => [0, 1, 2, 3, 4, 5, 6].map((day) => `2023-01-0${((first + day) % 7) + 1}T00:00`);

/** @param {CalendarHeaderProps} props */
function MonthHeader({ month, addMonth, disableArrowLeft, disableArrowRight }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <View style={[layout.row, styles.header]}>
        <Text aria-live="polite" variant="action" style={layout.fill}>
          {capitalised(formatWallClock(locale, `${month?.toString('yyyy-MM')}-01T00:00`, 'month'))}
        </Text>
        <IconButton
          icon="chevron-back-outline"
          label={t('schedule.previousMonth')}
          repeats
          disabled={disableArrowLeft}
          onPress={() => addMonth?.(-1)}
        />
        <IconButton
          icon="chevron-forward-outline"
          label={t('schedule.nextMonth')}
          repeats
          disabled={disableArrowRight}
          onPress={() => addMonth?.(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {aWeekFrom(firstWeekday(locale.tag)).map((day) => (
          <Text
            key={day}
            variant="label"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.3}
            style={layout.fill}
          >
            {formatWallClock(locale, day, 'weekday')}
          </Text>
        ))}
      </View>
    </>
  );
}

/** @param {Omit<DayProps, 'date'> & { date?: DateData }} props */
function Day({ date, marking, onPress }) {
  const locale = useLocale();
  const selected = Boolean(marking?.selected);
  const { earliest, latest } = useContext(Range);
  const disabled = !date || date.dateString < earliest || date.dateString > latest;
  return (
    <Tappable
      label={formatWallClock(locale, `${date?.dateString}T00:00`, 'date')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={[layout.target, styles.day, selected && styles.selected, disabled && styles.disabled]}
    >
      <Text tone={selected ? 'ground' : 'text'} figures maxFontSizeMultiplier={1.5}>
        {date?.day}
      </Text>
    </Tappable>
  );
}

/**
 * Dates are `YYYY-MM-DD`. It runs nearly edge to edge, so that seven thumb-sized days fit a small phone.
 * @param {{ value: string, earliest: string, latest: string, onChange: (value: string) => void }} props
 */
export function DatePicker({ value, earliest, latest, onChange }) {
  const locale = useLocale();
  const [month, setMonth] = useState(value.slice(0, 7));
  return (
    <Range value={{ earliest, latest }}>
      <Calendar
        current={value}
        firstDay={firstWeekday(locale.tag)}
        markedDates={{ [value]: { selected: true } }}
        disableArrowLeft={month <= earliest.slice(0, 7)}
        disableArrowRight={month >= latest.slice(0, 7)}
        onMonthChange={({ dateString }) => setMonth(dateString.slice(0, 7))}
        onDayPress={({ dateString }) => onChange(dateString)}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={THEME}
        style={styles.calendar}
      />
    </Range>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -space.gutter },
  header: { gap: 0, paddingLeft: 15 },
  weekdays: { flexDirection: 'row', paddingVertical: space.sm },
  day: { borderRadius: size.radius },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
});
