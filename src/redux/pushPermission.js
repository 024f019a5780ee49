/** @import { Thunk } from './store.js' */
import { askForPush, openPushSettings, pushPermission } from '../shared/device/push';
import { pushAsked } from './slices/offers.js';
import { pushPermissionRead } from './slices/settings.js';

/** @returns {Thunk<void>} */
export const readPushPermission = () => async (dispatch) => {
  dispatch(pushPermissionRead(await pushPermission().catch(() => /** @type {const} */ ('unavailable'))));
};

/**
 * Puts the system's question, if there is one to put.
 * @returns {Thunk<void>}
 */
export const offerPush = () => async (dispatch, getState) => {
  await dispatch(readPushPermission());
  if (getState().settings.pushPermission === 'off') {
    await askForPush().catch(() => {});
    await dispatch(readPushPermission());
  }
  dispatch(pushAsked());
};

/**
 * For a rider who has asked to. Once the system no longer puts its question, only its settings can.
 * @returns {Thunk<void>}
 */
export const turnOnPush = () => async (dispatch) => {
  if (!(await askForPush().catch(() => false))) return openPushSettings();
  dispatch(pushAsked());
  await dispatch(readPushPermission());
};
