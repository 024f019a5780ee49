/** @import { User } from '../../shared/rules/types.js' */
/** @import { ProfileChanges } from '../../shared/types.js' */
/** @import { Action } from './perform.js' */
import { accountApi } from '../api/accountApi.js';
import { deletionRefused, deletionSent } from '../events.js';
import { revokeAndSignOut, signOut, startSession } from '../session.js';
import { refused } from './perform.js';

const api = accountApi.endpoints;

/**
 * Sent once, since a repeat would mail a second code and spoil the first.
 * @param {string} email
 * @returns {Action<null>}
 */
export const sendCode = (email) => ({ name: 'sendCode', send: ({ once }) => once(api.sendCode, { email }) });

/**
 * Sent once, since a code works once.
 * @param {{ email: string, code: string }} proof
 * @returns {Action<void>}
 */
export const signIn = (proof) => ({
  name: 'signIn',
  async send({ once, dispatch }) {
    const { result, problem } = await once(api.redeemCode, proof);
    if (problem) return { problem };
    return dispatch(startSession(result)).then(
      () => ({ result: undefined }),
      () => refused('KEYCHAIN_UNWRITABLE'),
    );
  },
});

/** @returns {Action<void>} */
export const leave = () => ({
  name: 'signOut',
  worksOffline: true,
  send: async ({ dispatch }) => ({ result: await dispatch(revokeAndSignOut()) }),
});

/**
 * @param {ProfileChanges} changes
 * @returns {Action<User>}
 */
export const saveProfile = (changes) => ({
  name: 'saveProfile',
  send: ({ untilAnswered }) => untilAnswered(api.saveProfile, changes),
});

/**
 * A request that went through has revoked the token, so whichever call next meets a 401 settles it.
 * @param {Record<string, number>} expectedFees
 * @returns {Action<unknown>}
 */
export const requestDeletion = (expectedFees) => ({
  name: 'requestDeletion',
  async send({ untilAnswered, dispatch, disk }) {
    dispatch(deletionSent());
    await disk.flush();
    const outcome = await untilAnswered(api.requestDeletion, { expectedFees });
    if (!outcome.problem) await dispatch(signOut('DELETED'));
    else if (outcome.problem.code !== 'ABORTED') dispatch(deletionRefused());
    return outcome;
  },
});
