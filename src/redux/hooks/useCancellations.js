/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { State } from '../store.js' */
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { canCancel } from '../../shared/rules/changes.js';
import { ridesApi } from '../api/ridesApi.js';
import { TIMEOUTS } from '../http.js';
import { abortWith, repeat, retryDelay } from '../repeat.js';
import { selectOnline } from '../selectors.js';
import { cancellationNoted } from '../slices/cancellations.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/**
 * What the rider has to be told of their try to cancel this ride, beyond what its status says.
 * @param {State} state
 * @param {Reservation | undefined} ride
 */
export function selectCancellation({ saved }, ride) {
  const stands = ride && canCancel(ride) ? saved.cancellations[ride.id] : undefined;
  return stands === 'SENT' ? undefined : stands;
}

/** @param {Reservation | undefined} ride */
export const useCancellation = (ride) => useAppSelector((state) => selectCancellation(state, ride));

/**
 * Finds out how a cancellation ended that its dialog did not see to the end, in this launch or an earlier one. It reads
 * the ride and never repeats the request: by now the rider may have chosen to ride after all.
 */
export function useCancellationRecovery() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const ids = useAppSelector(
    ({ saved }) => Object.keys(saved.cancellations).filter((id) => saved.cancellations[id] === 'UNKNOWN'),
    shallowEqual,
  );

  useEffect(() => {
    if (!online) return;
    const stops = ids.map((id) => {
      // The last request may still be on its way, so an early reading can show only that it arrived.
      const finalFrom = Date.now() + TIMEOUTS.ordinary;
      let failures = 0;
      return repeat(async (signal) => {
        const wait = finalFrom - Date.now();
        const read = ridesApi.endpoints.awaitRideNews.initiate(
          { id, version: 0, after: 0 },
          { track: false },
        );
        const { data, error } = await abortWith(signal, dispatch(read));
        if (error && error.code !== 'NOT_FOUND') return retryDelay(failures++, TIMEOUTS.longPoll);
        const isBooked = Boolean(data?.reservation && canCancel(data.reservation));
        if (isBooked && wait > 0) return wait;
        const ending = data?.reservation?.status === 'CANCELLED' ? 'DONE' : undefined;
        dispatch(cancellationNoted({ id, stands: isBooked ? 'MISSED' : ending }));
        return null;
      });
    });
    return () => stops.forEach((stop) => stop());
  }, [dispatch, ids, online]);
}
