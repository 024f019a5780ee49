/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { isOpen, JOURNEY } from '../../shared/rules/status.js';
import { timeBeside } from '../../shared/text/format.js';
import { colors, layout, space } from '../../shared/theme.js';

/** @param {{ ride: Reservation }} props */
export function Timeline({ ride: { status, timeline, pickupTimezone, pickupAt } }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const steps = [...JOURNEY.filter((step) => timeline[step] && step !== status), status];
  const current = steps.length - 1;
  return (
    <>
      <View role="list">
        {steps.map((step, index) => {
          const at = timeline[step];
          return (
            <View key={step} role="listitem" accessible style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.thread, index === 0 && styles.hidden]} />
                <View style={[styles.dot, index === current && styles.current]} />
                <View style={[styles.thread, index === current && styles.hidden]} />
              </View>
              <View style={[layout.fill, layout.spread, styles.words]}>
                <Text tone={index === current ? 'accent' : 'text'}>{t(`statuses.${step}`)}</Text>
                {at && (
                  <Text variant="small" tone="muted" figures>
                    {timeBeside(locale, at, pickupTimezone, pickupAt)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
      {isOpen(status) && (
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.toCome}>
          {t(`ride.stepsAfter.${status}`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.lg },
  rail: { width: 12, alignItems: 'center' },
  thread: { flex: 1, width: 1, backgroundColor: colors.accent },
  dot: { width: 7, height: 7, borderRadius: 6, backgroundColor: colors.accent },
  toCome: { marginLeft: 12 + space.lg },
  current: { width: 11, height: 11 },
  hidden: { opacity: 0 },
  words: { paddingVertical: space.xs },
});
