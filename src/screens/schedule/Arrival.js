/** @import { NoticeAction } from '../../components/Notice.js' */
/** @import { useArrival } from './useArrival.js' */
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chips.js';
import { LiveRegion } from '../../components/LiveRegion.js';
import { Notice } from '../../components/Notice.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { MINUTES_AFTER_LANDING } from '../../shared/flights.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { arrivalText, flightFacts, legText, overnightText, troubleText } from '../../shared/flightText.js';
import { addressOf, twoSentences } from '../../shared/text/format.js';
import { colors, layout, space } from '../../shared/theme.js';

/** @param {{ arrival: ReturnType<typeof useArrival>, timezone: string }} props */
function LegChoice({ arrival: { legs, flight, setLegId }, timezone }) {
  const locale = useLocale();
  const hasTwoOrigins = legs.some(({ origin }) => origin.code !== legs[0].origin.code);
  const question = locale.t('flight.whichLeg');
  return (
    <Section title={question}>
      <View style={styles.choices} role="radiogroup" aria-label={question}>
        {legs.map((leg) => (
          <Chip
            key={leg.id}
            style={styles.leg}
            role="radio"
            title={[legText(locale, leg, timezone), hasTwoOrigins && leg.origin.code]
              .filter(Boolean)
              .join(' · ')}
            chosen={leg === flight}
            aria-checked={leg === flight}
            onPress={() => setLegId(leg.id)}
          />
        ))}
      </View>
    </Section>
  );
}

/** @param {{ chosen: number, least: number, onChoose: (minutes: number) => void }} props */
function MinutesChoice({ chosen, least, onChoose }) {
  const { t } = useTranslation();
  const choices = [...new Set([...MINUTES_AFTER_LANDING, chosen])]
    .filter((minutes) => minutes >= least)
    .sort((a, b) => a - b);
  return (
    <Section title={t('flight.afterLanding')}>
      <View style={styles.choices} role="radiogroup" aria-label={t('flight.afterLanding')}>
        {choices.map((minutes) => (
          <Chip
            key={minutes}
            style={styles.choice}
            role="radio"
            title={t('flight.minutes', { minutes })}
            chosen={minutes === chosen}
            aria-checked={minutes === chosen}
            onPress={() => onChoose(minutes)}
          />
        ))}
      </View>
    </Section>
  );
}

/**
 * The flight's field, and under it what was found or why the rider must set the time. That would
 * be under the keyboard or the footer, so `onAnswer` is told once it has been laid out.
 * @param {{ arrival: ReturnType<typeof useArrival>, timezone: string, rideNow: NoticeAction | false,
 *   pickUpThere: NoticeAction | null, onAnswer: () => void }} props
 */
export function Arrival({ arrival, timezone, rideNow, pickUpThere, onAnswer }) {
  const locale = useLocale();
  const { t } = locale;
  const { field, lookup, legs, flight, landing, trouble, movedPickup } = arrival;
  if (!field.props) return null;
  const number = field.number ?? '';
  const lands = flight && arrivalText(locale, flight, timezone);
  const leaves = flight && overnightText(locale, flight, timezone);
  return (
    <View
      style={layout.stack}
      onLayout={() => (legs.length > 0 || trouble || field.props?.error) && onAnswer()}
    >
      <TextField {...field.props} onSubmitEditing={lookup.submit} />
      {lookup.looking && (
        <View style={layout.row}>
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text tone="muted" style={layout.shrink}>
            {t('flight.looking', { number })}
          </Text>
        </View>
      )}
      {legs.length > 1 && <LegChoice arrival={arrival} timezone={timezone} />}
      {flight && lands && (
        <LiveRegion message={lands}>
          <Text variant="action" figures>
            {lands}
          </Text>
          <Text variant="small" tone="muted">
            {flightFacts(locale, flight, number)}
          </Text>
          {leaves && (
            <Text variant="small" tone="muted" figures>
              {leaves}
            </Text>
          )}
        </LiveRegion>
      )}
      <Notice
        tone="accent"
        message={
          trouble &&
          twoSentences(locale, troubleText(locale, number, trouble), t(`flight.remedies.${trouble.reason}`))
        }
        action={
          pickUpThere ??
          (trouble?.reason === 'UNAVAILABLE' && { title: t('common.retry'), onPress: lookup.retry })
        }
      />
      {landing && (
        <MinutesChoice
          chosen={landing.minutesAfterLanding}
          least={arrival.leastMinutes}
          onChoose={arrival.setMinutes}
        />
      )}
      <Notice
        tone="accent"
        message={arrival.isPutBack && t('flight.soon', { minutes: landing?.minutesAfterLanding })}
        action={rideNow}
      />
      <Notice
        tone="accent"
        message={movedPickup && t('flight.pickupMoves', { place: addressOf(locale, movedPickup) })}
      />
    </View>
  );
}

// They wrap, since a strip that scrolls could hide the chosen one.
const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  leg: { flexGrow: 1 },
  choice: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: space.xs },
});
