/** @import { User } from '../shared/rules/types.js' */
/** @import { Farewell } from './events.js' */
/** @import { Thunk } from './store.js' */
import { clearToken, readToken, retireToken, writeDeviceKey, writeToken } from '../shared/tokens.js';
import { baseApi } from './api/baseApi.js';
import { keychainUnreadable, signedIn, signedOut } from './events.js';

/**
 * The one way out: aborts the rider's requests and clears memory, disk and keychain. `callApi`
 * drops any reply that still arrives for them.
 * @param {Farewell | null} [farewell]
 * @returns {Thunk<void>}
 */
export const signOut =
  (farewell = null) =>
  async (dispatch, _getState, disk) => {
    const running = [
      ...dispatch(baseApi.util.getRunningQueriesThunk()),
      ...dispatch(baseApi.util.getRunningMutationsThunk()),
    ];
    for (const request of running) request.abort();
    dispatch(signedOut(farewell));
    dispatch(baseApi.util.resetApiState());
    // A token that stays behind counts for nothing without its owner's record.
    await Promise.allSettled([disk.flush(), clearToken()]);
  };

/**
 * Signs out at once, even offline. `useRevocation` tells the API when it can be reached.
 * @returns {Thunk<void>}
 */
export const revokeAndSignOut = () => async (dispatch, getState) => {
  const { token } = getState().session;
  // A keychain that fails must not keep the rider signed in.
  if (token) await retireToken(token).catch(() => {});
  await dispatch(signOut());
};

/**
 * @param {{ token: string, user: User, deviceKey?: string }} session
 * @returns {Thunk<void>}
 */
export const startSession =
  ({ deviceKey, ...session }) =>
  async (dispatch, _getState, disk) => {
    await writeToken(session.token);
    if (deviceKey) await writeDeviceKey(deviceKey);
    dispatch(signedIn(session));
    await disk.flush();
  };

/**
 * The iOS keychain outlives an uninstall, so a token counts only beside its owner's record on disk.
 * A keychain that cannot be read just now says nothing about that record, which stays.
 * @returns {Thunk<void>}
 */
export const restoreSession = () => async (dispatch, getState) => {
  const user = getState().saved.owner;
  const token = user && (await readToken().catch(() => undefined));
  if (token === undefined) dispatch(keychainUnreadable());
  else if (user && token) dispatch(signedIn({ token, user }));
  else await dispatch(signOut());
};
