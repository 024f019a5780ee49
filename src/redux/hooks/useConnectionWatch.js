import { useEffect } from 'react';
import { onNetworkChange } from '../../shared/device/network';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { SECOND } from '../../shared/rules/limits.js';
import { baseApi } from '../api/baseApi.js';
import { checkHealth } from '../api/checkHealth.js';
import { selectOnline } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

const PROBE_INTERVAL = 2 * SECOND;

/** Without this pause, one route that keeps failing while others answer would be refetched in a tight loop. */
const SETTLING_TIME = SECOND;

/** Asks the API whether it can be reached: when the network changes, and again and again while it cannot. */
export function useConnectionWatch() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const foreground = useForeground();
  const outages = useAppSelector((state) => state.connection.outages);

  useEffect(() => {
    if (!foreground) return;
    const probe = () => dispatch(checkHealth());
    if (online) probe();
    const timer = online ? undefined : setInterval(probe, PROBE_INTERVAL);
    const stopListening = onNetworkChange(probe);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [dispatch, online, foreground]);

  // These events are what `refetchOnReconnect` and `refetchOnFocus` answer to.
  useEffect(() => {
    if (!online || outages === 0) return;
    const timer = setTimeout(() => dispatch(baseApi.internalActions.onOnline()), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [dispatch, online, outages]);
  useEffect(() => {
    dispatch(foreground ? baseApi.internalActions.onFocus() : baseApi.internalActions.onFocusLost());
  }, [dispatch, foreground]);
}
