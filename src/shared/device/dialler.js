import { Linking } from 'react-native';

/**
 * Opens the phone's dialler, which needs no permission. Rejects on a device that has none.
 * @param {string} number In E.164.
 */
export const dial = (number) => Linking.openURL(`tel:${number}`);
