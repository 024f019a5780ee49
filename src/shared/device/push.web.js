// Pushes go to the phone apps only. In a browser a ride refreshes whenever its tab comes to the front.
/** @import { PushPermission } from '../types.js' */

const nothing = () => {};

export const preparePush = nothing;

/** @returns {Promise<PushPermission>} */
export const pushPermission = async () => 'unavailable';

export const askForPush = async () => false;

export const openPushSettings = nothing;

export const pushToken = () => Promise.reject(new Error('A browser has no push token'));

export const onPushTokenChange = () => nothing;

export const listenForPushes = () => nothing;
