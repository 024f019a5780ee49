import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** @param {() => void} listener */
function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
