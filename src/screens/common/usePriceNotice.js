/** @import { ActionState, QuotedTrip } from '../../shared/types.js' */
import { useState } from 'react';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { formatMoney } from '../../shared/text/format.js';

/**
 * Says so once the price of the same trip has changed before the rider's eyes: in place of the refusal if that
 * was for the price, and otherwise as news of its own, which no other trouble may hide. `accept` is for when the
 * rider goes ahead at the price shown.
 * @param {QuotedTrip | null} quoted
 * @param {ActionState} action
 */
export function usePriceNotice(quoted, { phase, problem }) {
  const locale = useLocale();
  const trip = quoted && JSON.stringify([quoted.trip, quoted.quote.classCode]);
  const total = quoted?.quote.total;
  const [shown, setShown] = useState({ trip, total, hasChanged: false });
  if (quoted && (trip !== shown.trip || total !== shown.total))
    setShown({ trip, total, hasChanged: trip === shown.trip });
  const text =
    quoted && shown.hasChanged && phase === 'idle'
      ? locale.t('confirm.repriced', {
          total: formatMoney(locale, quoted.quote.total, quoted.quote.currency),
        })
      : null;
  const accept = () => setShown({ ...shown, hasChanged: false });
  return problem?.code === 'PRICE_CHANGED' ? { asRefusal: text, accept } : { asNews: text, accept };
}
