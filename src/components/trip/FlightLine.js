/** @import { Draft } from '../../shared/trips.js' */
/** @import { Landing } from '../../shared/types.js' */
import { useLocale } from '../../shared/hooks/useLocale.js';
import { arrivalText, flightFacts } from '../../shared/flightText.js';
import { Text } from '../Text.js';
import { TripLine } from './TripLine.js';

/**
 * A trip's flight: its number alone or, where the pickup follows it, how it stands.
 * @param {{ number: string | null, landing: Landing | null, when: Draft['when'] }} props
 */
export function FlightLine({ number, landing, when }) {
  const locale = useLocale();
  const { t } = locale;
  if (!number) return null;
  return (
    <TripLine icon="airplane-outline" text={t('flight.named', { number })}>
      {landing && when && (
        <>
          <Text variant="small" figures>
            {arrivalText(locale, landing, when.timezone, when.instant)}
          </Text>
          <Text variant="small" tone="muted">
            {flightFacts(locale, landing, number)}
          </Text>
          {landing.state === 'EXPECTED' && (
            <Text variant="small" tone="muted">
              {t('flight.follows', { minutes: landing.minutesAfterLanding })}
            </Text>
          )}
        </>
      )}
    </TripLine>
  );
}
