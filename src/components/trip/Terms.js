/** @import { CardFace, Fare } from '../../shared/rules/types.js' */
/** @import { Draft } from '../../shared/trips.js' */
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatMoney, twoSentences } from '../../shared/text/format.js';
import { holdText } from '../../shared/text/rideText.js';
import { Text } from '../Text.js';

/**
 * When the card is held and charged, and what can be added.
 * @param {{ when: Draft['when'], card: CardFace | undefined, freeMinutes: number, now: number }} props
 */
export function PaymentTerms({ when, card, freeMinutes, now }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Text variant="small" tone="muted">
      {twoSentences(locale, holdText(locale, when, card, now), t('terms.extras', { minutes: freeMinutes }))}
    </Text>
  );
}

/** @param {Draft['when']} when */
function cancellationTermsFor(when) {
  if (!when) return 'terms.cancelNow';
  if (when.flight?.landing?.freeToCancel) return 'terms.cancelFree';
  return when.flight?.typed ? 'terms.cancelFlight' : 'terms.cancelLater';
}

/** @param {{ when: Draft['when'], fare: Fare }} props */
export function CancellationTerms({ when, fare }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Text variant="small" tone="muted">
      {t(cancellationTermsFor(when), { fee: formatMoney(locale, fare.baseFare, fare.currency) })}
    </Text>
  );
}
