import { useTranslation } from 'react-i18next';
import { problemText } from '../../shared/problem.js';
import { selectOnline, selectUnsettledQuoteId } from '../selectors.js';
import { useAppSelector } from './useStore.js';

/** Whether a ride may be booked just now and, where no banner says so already, why not. */
export function useBookingGate() {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const paymentsDown = useAppSelector((state) => state.connection.paymentsDown);
  const unsettled = useAppSelector(selectUnsettledQuoteId) !== null;
  return {
    open: online && !paymentsDown && !unsettled,
    reason: unsettled ? t('home.checking') : problemText(paymentsDown ? 'PAYMENTS_UNAVAILABLE' : null),
  };
}
