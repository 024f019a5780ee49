/** @import { Reservation } from '../../shared/rules/types.js' */
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { TripLine } from '../../components/trip/TripLine.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { hasWaitingDeadline, mayBeInTheAir } from '../../shared/rules/flights.js';
import { SECOND } from '../../shared/rules/limits.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { translated } from '../../shared/rules/translations.js';
import { timeBeside } from '../../shared/text/format.js';
import { colors, layout, size, space } from '../../shared/theme.js';

/** @param {{ ride: Reservation }} props */
function FreeWaiting({ ride }) {
  const { deadlines, status, pickupAt, pickupTimezone } = ride;
  const locale = useLocale();
  const now = useNow(5 * SECOND);
  const until = deadlines.freeWaitingUntil;
  if (!until || !hasWaitingDeadline(ride)) return null;
  const isPast = now > Date.parse(until);
  // It cannot run out before both the car and the flight are there.
  if (isPast && (status !== 'ARRIVED' || mayBeInTheAir(ride))) return null;
  const time = timeBeside(locale, until, pickupTimezone, pickupAt);
  return (
    <TripLine
      icon="hourglass-outline"
      text={locale.t(isPast ? 'meeting.freeEnded' : 'meeting.freeUntil', { time })}
    />
  );
}

/**
 * How to find the chauffeur in an airport, and how long they wait for nothing. In the street that is
 * said once the car is there.
 * @param {{ ride: Reservation }} props
 */
export function Meeting({ ride }) {
  const locale = useLocale();
  const { t } = locale;
  const { status } = ride;
  const meeting = translated(locale, ride.meeting);
  if (!isBeforeBoarding(status)) return null;
  if (!meeting) return status === 'ARRIVED' && <FreeWaiting ride={ride} />;
  return (
    <Section title={t('meeting.title')}>
      <View style={layout.stack}>
        <View>
          <Text variant="action">{`${meeting.airport} · ${meeting.terminal ?? t('meeting.noTerminal')}`}</Text>
          {meeting.instructions !== null && <Text>{meeting.instructions}</Text>}
        </View>
        {meeting.signName !== null && (
          <View accessible style={[layout.spread, styles.signLine]}>
            <Text variant="small" tone="muted">
              {t('meeting.sign')}
            </Text>
            <Text variant="action" style={styles.sign}>
              {meeting.signName}
            </Text>
          </View>
        )}
        <FreeWaiting ride={ride} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  signLine: { rowGap: space.xs },
  sign: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: size.radius,
  },
});
