import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { SECOND } from '../../shared/rules/limits.js';
import { AFRESH } from '../api/baseApi.js';
import { placesApi } from '../api/placesApi.js';
import { repeat } from '../repeat.js';
import { selectOnline } from '../selectors.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

const INTERVAL = 15 * SECOND;
/** Asking costs nothing while location is off, and the rider is waiting to see it come on. */
const INTERVAL_WHILE_OFF = 2 * SECOND;

/** Reads the position afresh, or joins a reading that is under way. */
export const locate = () => placesApi.endpoints.findRider.initiate(undefined, AFRESH);

/**
 * Keeps reading the rider's position for as long as it is `wanted`.
 * @param {boolean} wanted
 * @returns {boolean} Whether the first of those readings is still to come.
 */
export function useFreshPosition(wanted) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const foreground = useForeground();
  const { language } = useTranslation().i18n;
  const [read, setRead] = useState(false);

  useEffect(() => {
    if (!wanted || !foreground) return;
    const stop = repeat(async (signal) => {
      const { data } = await dispatch(locate());
      if (!signal.aborted) setRead(true);
      return data?.location === 'off' ? INTERVAL_WHILE_OFF : INTERVAL;
    });
    return () => {
      stop();
      setRead(false);
    };
  }, [dispatch, wanted, foreground, online, language]);

  return wanted && !read;
}
