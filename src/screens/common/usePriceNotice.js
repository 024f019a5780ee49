/** @import { Offer } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../shared/rules/money.js';

/**
 * Says so when the price of the same trip changes before the rider's eyes.
 * @param {Offer | null} offer
 */
export function usePriceNotice(offer) {
  const { t } = useTranslation();
  const trip = offer && JSON.stringify([offer.trip, offer.quote.classCode]);
  const [first, setFirst] = useState({ trip, total: offer?.quote.total });
  if (offer && trip !== first.trip) setFirst({ trip, total: offer.quote.total });
  if (!offer || trip !== first.trip || offer.quote.total === first.total) return null;
  return t('confirm.repriced', { total: formatMoney(offer.quote.total, offer.quote.currency) });
}
