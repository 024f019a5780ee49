/** @import { Reservation } from '../../shared/rules/types.js' */
import { useEffect, useEffectEvent } from 'react';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed } from '../events.js';
import { repeat } from '../repeat.js';
import { selectOnline, selectUnsettledQuoteId } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/**
 * Settles a Confirm whose outcome is unknown, from this launch or an earlier one. Withdrawing its
 * quote either returns the ride it booked or makes sure that it never books one.
 * @param {(ride: Reservation | null) => void} onSettled
 */
export function useConfirmRecovery(onSettled) {
  const dispatch = useAppDispatch();
  const quoteId = useAppSelector(selectUnsettledQuoteId);
  const online = useAppSelector(selectOnline);
  const settled = useEffectEvent(onSettled);

  useEffect(() => {
    if (!quoteId || !online) return;
    const stop = repeat(() => {
      const request = dispatch(ridesApi.endpoints.withdrawQuote.initiate(quoteId, { track: false }));
      request.then(({ data, error }) => {
        // A quote that the API has swept away booked nothing.
        const swept = error?.code === 'NOT_FOUND';
        if (!data && !swept) return;
        stop();
        if (swept) dispatch(confirmFailed({ outcomeKnown: true }));
        settled(data?.reservation ?? null);
      });
      return request;
    });
    return stop;
  }, [dispatch, quoteId, online]);
}
