import { useEffect, useReducer } from 'react';
import { Platform } from 'react-native';
import { onPushTokenChange, pushToken } from '../../shared/device/push';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { pushApi } from '../api/pushApi.js';
import { offerPush, readPushPermission } from '../pushPermission.js';
import { report } from '../report.js';
import { selectOnline } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/** Asks for permission after the first booking, and while there is one, gives the API this sign-in's token. */
export function usePushRegistration() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const foreground = useForeground();
  const timeToAsk = useAppSelector(({ offers }) => offers.hasBooked && !offers.pushAsked);
  const allowed = useAppSelector(({ settings }) => settings.pushPermission === 'on');
  const [tokenChanges, noteTokenChange] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (foreground) dispatch(readPushPermission());
  }, [dispatch, foreground]);

  useEffect(() => {
    if (timeToAsk) dispatch(offerPush());
  }, [dispatch, timeToAsk]);

  useEffect(() => (allowed ? onPushTokenChange(() => noteTokenChange()) : undefined), [allowed]);

  useEffect(() => {
    if (!allowed || !online) return;
    return report(async () => {
      const device = { token: await pushToken(), platform: Platform.OS };
      return dispatch(pushApi.endpoints.registerDevice.initiate(device, { track: false }));
    });
  }, [dispatch, allowed, online, tokenChanges]);
}
