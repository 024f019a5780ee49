/** @import { State } from '../../redux/store.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { abortWith, repeat } from '../../redux/repeat.js';
import { selectOnline } from '../../redux/selectors.js';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { hasThread } from '../../shared/rides.js';
import { SECOND } from '../../shared/rules/limits.js';

const RETRY_DELAY = 3 * SECOND;

/**
 * A ride and its messages, kept current by long poll for as long as the rider is looking at the screen.
 * @param {string} id
 */
export function useLiveRide(id) {
  const store = useStore();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const watching = useForeground() && focused;
  const ride = useAppSelector((state) => state.saved.rides[id]);
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    if (!online || !watching) return;
    return repeat(async (signal) => {
      const { saved, whereabouts } = /** @type {State} */ (store.getState());
      const known = saved.rides[id];
      const held = {
        id,
        version: known?.version ?? 0,
        after: whereabouts.vehicles[id]?.sequence ?? 0,
        ...(known && hasThread(known) && { thread: saved.threads[id]?.revision ?? 0 }),
      };
      const poll = dispatch(ridesApi.endpoints.awaitRideNews.initiate(held, { track: false }));
      const { error } = await abortWith(signal, poll);
      if (error?.code !== 'NOT_FOUND') return error ? RETRY_DELAY : 0;
      setRefused(true);
      return null;
    });
  }, [store, dispatch, id, online, watching]);

  // A link can name a ride that the phone does not hold yet.
  return { ride: /** @type {typeof ride | undefined} */ (ride), loading: online && !refused };
}
