import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/** @param {string} name */
export const readSecret = (name) => getItemAsync(name);

/**
 * The system may start the app while the phone is locked.
 * @param {string} name
 * @param {string} value
 */
export const writeSecret = (name, value) =>
  setItemAsync(name, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });

/** @param {string} name */
export const clearSecret = (name) => deleteItemAsync(name);
