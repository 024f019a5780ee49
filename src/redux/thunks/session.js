/** @import { User } from '../../shared/rules/types.js' */
/** @import { Thunk } from '../store.js' */
import { clearToken, readToken, writeToken } from '../../shared/device/keychain';
import { baseApi } from '../api/baseApi.js';
import { signedIn, signedOut } from '../events.js';
import { authorization, http } from '../http.js';

/**
 * The one way out: aborts the rider's requests and clears memory, disk and keychain. `callApi`
 * drops any reply that still arrives for them.
 * @returns {Thunk<void>}
 */
export const signOut = () => async (dispatch, _getState, disk) => {
  const running = [
    ...dispatch(baseApi.util.getRunningQueriesThunk()),
    ...dispatch(baseApi.util.getRunningMutationsThunk()),
  ];
  for (const request of running) request.abort();
  dispatch(signedOut());
  dispatch(baseApi.util.resetApiState());
  await Promise.all([disk.flush(), clearToken()]);
};

/**
 * Signs out at once, even offline, and tells the API if it can be reached.
 * @returns {Thunk<void>}
 */
export const revokeAndSignOut = () => async (dispatch, getState) => {
  const revoking = http.delete('/auth/token', { headers: authorization(getState().session.token) });
  await Promise.allSettled([revoking, dispatch(signOut())]);
};

/**
 * @param {{ token: string, user: User }} session
 * @returns {Thunk<void>}
 */
export const startSession = (session) => async (dispatch, _getState, disk) => {
  await writeToken(session.token);
  dispatch(signedIn(session));
  await disk.flush();
};

/**
 * The iOS keychain outlives an uninstall, so a token counts only beside its owner's record on disk.
 * @returns {Thunk<void>}
 */
export const restoreSession = () => async (dispatch, getState) => {
  const user = getState().saved.owner;
  const token = user && (await readToken().catch(() => null));
  if (user && token) dispatch(signedIn({ token, user }));
  else await dispatch(signOut());
};
