import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = () => getItemAsync(KEY);

/** @param {string} token */
export const writeToken = (token) =>
  setItemAsync(KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });

export const clearToken = () => deleteItemAsync(KEY);
