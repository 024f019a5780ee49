import { SECOND } from '../../shared/rules/limits.js';
import { accountApi } from '../api/accountApi.js';
import { cardsApi } from '../api/cardsApi.js';
import { placesApi } from '../api/placesApi.js';
import { ridesApi } from '../api/ridesApi.js';
import { useAppSelector } from './useStore.js';

const RIDES_INTERVAL = 30 * SECOND;
const PAYMENTS_INTERVAL = 3 * SECOND;

const inBackground = { refetchOnFocus: true, skipPollingIfUnfocused: true, selectFromResult: () => ({}) };
const watching = { ...inBackground, pollingInterval: RIDES_INTERVAL };

/**
 * Loads everything that booking needs before it is asked for, and again whenever the app returns to
 * the foreground or the API comes back.
 */
export function useAccountSync() {
  const paymentsDown = useAppSelector((state) => state.connection.paymentsDown);

  accountApi.useProfileQuery(undefined, inBackground);
  placesApi.useSavedPlacesQuery(undefined, inBackground);
  cardsApi.useCardsQuery(undefined, inBackground);
  // A ride that was booked and ended elsewhere, or got extras, is in no other list.
  ridesApi.usePastRidesQuery(null, watching);
  ridesApi.useUpcomingRidesQuery(undefined, watching);
  cardsApi.usePaymentsStatusQuery(undefined, {
    ...inBackground,
    skip: !paymentsDown,
    pollingInterval: PAYMENTS_INTERVAL,
  });
}
