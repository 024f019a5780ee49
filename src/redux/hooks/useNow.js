import { useEffect, useState } from 'react';
import { SECOND } from '../../shared/rules/limits.js';
import { useAppSelector } from './useStore.js';

/**
 * The time by the API's clock, renewed every `interval` milliseconds.
 * @param {number} [interval]
 */
export function useNow(interval = SECOND) {
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return phoneTime + useAppSelector((state) => state.connection.clockOffset);
}
