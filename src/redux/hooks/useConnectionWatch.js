import { useEffect } from 'react';
import { onNetworkChange } from '../../shared/device/network';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { SECOND } from '../../shared/rules/limits.js';
import { accountApi } from '../api/accountApi.js';
import { AFRESH, baseApi } from '../api/baseApi.js';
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
  // Signing out aborts every call, and a launch's first question may be among them.
  const isSignedIn = useAppSelector((state) => state.session.token !== null);
  const outages = useAppSelector((state) => state.connection.outages);

  useEffect(() => {
    if (!foreground) return;
    const probe = () => dispatch(accountApi.endpoints.health.initiate(undefined, AFRESH));
    if (online) probe();
    const timer = online ? undefined : setInterval(probe, PROBE_INTERVAL);
    const stopListening = onNetworkChange(probe);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [dispatch, online, foreground, isSignedIn]);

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
