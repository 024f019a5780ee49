/** @import { Reservation } from '../../shared/rules/types.js' */
import { useEffect, useEffectEvent } from 'react';
import { settleConfirm } from '../actions/booking.js';
import { perform } from '../actions/perform.js';
import { repeat, retryDelay } from '../repeat.js';
import { selectOnline, selectUnsettledQuoteId } from '../selectors.js';
import { confirmGivenUp } from '../slices/drafts.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/**
 * Settles a Confirm that its screen did not see to the end, in this launch or an earlier one.
 * @param {(ride: Reservation) => void} onBooked
 */
export function useConfirmRecovery(onBooked) {
  const dispatch = useAppDispatch();
  const quoteId = useAppSelector(selectUnsettledQuoteId);
  const online = useAppSelector(selectOnline);
  const booked = useEffectEvent(onBooked);

  useEffect(() => {
    if (!quoteId || !online) return;
    let failures = 0;
    return repeat(async (signal) => {
      const { result, problem } = await dispatch(perform(settleConfirm(quoteId), { signal }));
      if (result) booked(result);
      else if (problem.code === 'NOT_BOOKED') dispatch(confirmGivenUp());
      else return retryDelay(failures++);
      return null;
    });
  }, [dispatch, quoteId, online]);
}
