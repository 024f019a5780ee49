/** @import { When } from '../../shared/trips.js' */
import { arrivalText, flightFacts, overnightText, troubleText } from '../../shared/flightText.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { twoSentences } from '../../shared/text/format.js';
import { Text } from '../Text.js';
import { TripLine } from './TripLine.js';

/** @param {{ number: string, when: When, isBooking: boolean }} props */
function FlightState({ number, when, isBooking }) {
  const locale = useLocale();
  const { t } = locale;
  const { landing, trouble } = when.flight ?? {};
  if (!landing) {
    return (
      <Text variant="small" tone="accent">
        {trouble
          ? twoSentences(locale, troubleText(locale, number, trouble), t('flight.notFollowed'))
          : t('flight.notFollowed')}
      </Text>
    );
  }
  const leaves = isBooking && overnightText(locale, landing, when.timezone);
  const isStale = landing.isCurrent === false;
  return (
    <>
      <Text variant="small" figures>
        {arrivalText(locale, landing, when.timezone, when.instant)}
      </Text>
      <Text variant="small" tone="muted">
        {flightFacts(locale, landing, number)}
      </Text>
      {leaves && (
        <Text variant="small" tone="muted" figures>
          {leaves}
        </Text>
      )}
      {landing.state === 'EXPECTED' && (
        <Text variant="small" tone={isStale ? 'accent' : 'muted'}>
          {isStale ? t('flight.stale') : t('flight.follows', { minutes: landing.minutesAfterLanding })}
        </Text>
      )}
    </>
  );
}

/**
 * A trip's flight and, given `when`, how it stands.
 * @param {{ number: string | null, when: When | null, isBooking?: boolean }} props
 *   `isBooking` adds the day that it leaves, to be checked against the ticket.
 */
export function FlightLine({ number, when, isBooking = false }) {
  const { t } = useLocale();
  if (!number) return null;
  return (
    <TripLine icon="airplane-outline" text={t('flight.named', { number })}>
      {when && <FlightState number={number} when={when} isBooking={isBooking} />}
    </TripLine>
  );
}
