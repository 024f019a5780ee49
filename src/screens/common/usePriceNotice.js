/** @import { QuotedTrip } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatMoney } from '../../shared/text/format.js';

/**
 * Says so when the price of the same trip changes before the rider's eyes.
 * @param {QuotedTrip | null} quoted
 */
export function usePriceNotice(quoted) {
  const { t } = useTranslation();
  const locale = useLocale();
  const trip = quoted && JSON.stringify([quoted.trip, quoted.quote.classCode]);
  const [first, setFirst] = useState({ trip, total: quoted?.quote.total });
  if (quoted && trip !== first.trip) setFirst({ trip, total: quoted.quote.total });
  if (!quoted || trip !== first.trip || quoted.quote.total === first.total) return null;
  return t('confirm.repriced', { total: formatMoney(locale, quoted.quote.total, quoted.quote.currency) });
}
