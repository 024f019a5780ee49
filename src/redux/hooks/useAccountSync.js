import { useEffect } from 'react';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { SECOND } from '../../shared/rules/limits.js';
import { accountApi } from '../api/accountApi.js';
import { cardsApi } from '../api/cardsApi.js';
import { placesApi } from '../api/placesApi.js';
import { ridesApi } from '../api/ridesApi.js';
import { selectOnline, selectUpcomingRides } from '../selectors.js';
import { locate } from '../thunks/locate.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

const RIDES_INTERVAL = 30 * SECOND;
const PAYMENTS_INTERVAL = 3 * SECOND;

const inBackground = { refetchOnFocus: true, skipPollingIfUnfocused: true, selectFromResult: () => ({}) };

/**
 * Loads everything that booking needs before it is asked for, and again whenever the app returns to
 * the foreground or the API comes back.
 */
export function useAccountSync() {
  const dispatch = useAppDispatch();
  const hasUpcoming = useAppSelector((state) => selectUpcomingRides(state).length > 0);
  const paymentsDown = useAppSelector((state) => state.connection.paymentsDown);
  const online = useAppSelector(selectOnline);
  const foreground = useForeground();

  accountApi.useProfileQuery(undefined, inBackground);
  placesApi.useSavedPlacesQuery(undefined, inBackground);
  cardsApi.useCardsQuery(undefined, inBackground);
  ridesApi.usePastRidesQuery(null, inBackground);
  ridesApi.useUpcomingRidesQuery(undefined, {
    ...inBackground,
    pollingInterval: hasUpcoming ? RIDES_INTERVAL : 0,
  });
  cardsApi.usePaymentsStatusQuery(undefined, {
    ...inBackground,
    skip: !paymentsDown,
    pollingInterval: PAYMENTS_INTERVAL,
  });

  useEffect(() => {
    if (foreground) dispatch(locate());
  }, [dispatch, foreground, online]);
}
