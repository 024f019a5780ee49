/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { State } from '../store.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { ridesApi } from '../api/ridesApi.js';
import { repeat } from '../repeat.js';
import { selectOnline } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/**
 * A ride, kept current by long poll for as long as the rider is looking at the screen.
 * @param {string} id
 * @returns {Reservation | undefined}
 */
export function useLiveRide(id) {
  const store = useStore();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const foreground = useForeground();

  useEffect(() => {
    if (!online || !focused || !foreground) return;
    return repeat(() => {
      const { saved, whereabouts } = /** @type {State} */ (store.getState());
      const held = {
        id,
        version: saved.rides[id]?.version ?? 0,
        after: whereabouts.vehicles[id]?.sequence ?? 0,
      };
      return dispatch(ridesApi.endpoints.awaitRideNews.initiate(held, { track: false }));
    });
  }, [store, dispatch, id, online, focused, foreground]);

  return useAppSelector((state) => state.saved.rides[id]);
}
