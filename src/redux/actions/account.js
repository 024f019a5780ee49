/** @import { Language } from '../../shared/rules/languages.js' */
/** @import { User } from '../../shared/rules/types.js' */
/** @import { ProfileChanges } from '../../shared/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
import { renamePasskeys } from '../../shared/device/passkeys';
import { readDeviceKey } from '../../shared/tokens.js';
import { accountApi } from '../api/accountApi.js';
import { deletionRefused, deletionSent } from '../events.js';
import { revokeAndSignOut, signOut, startSession } from '../session.js';
import { refused } from './perform.js';

const api = accountApi.endpoints;

/**
 * Sent once, since a repeat would mail a second code.
 * @param {string} email
 * @returns {Action<null>}
 */
export const sendCode = (email) => ({
  name: 'sendCode',
  send: async ({ once }) => once(api.sendCode, { email, deviceKey: await readDeviceKey() }),
});

/**
 * The last step of any sign-in.
 * @param {Tools['dispatch']} dispatch
 * @param {Parameters<typeof startSession>[0]} session
 * @returns {Promise<Outcome<void>>}
 */
export const keepSession = (dispatch, session) =>
  dispatch(startSession(session)).then(
    () => ({ result: undefined }),
    () => refused('KEYCHAIN_UNWRITABLE'),
  );

/**
 * Sent once, since a code works once.
 * @param {{ email: string, code: string }} proof
 * @returns {Action<void>}
 */
export const signIn = (proof) => ({
  name: 'signIn',
  async send({ once, dispatch }) {
    const { result, problem } = await once(api.redeemCode, { ...proof, deviceKey: await readDeviceKey() });
    return problem ? { problem } : keepSession(dispatch, result);
  },
});

/** @returns {Action<void>} */
export const leave = () => ({
  name: 'signOut',
  worksOffline: true,
  send: async ({ dispatch }) => ({ result: await dispatch(revokeAndSignOut()) }),
});

/**
 * @param {string[]} keepPasskeys
 * @returns {Action<null>}
 */
export const signOutElsewhere = (keepPasskeys) => ({
  name: 'signOutElsewhere',
  send: ({ untilAnswered }) => untilAnswered(api.signOutElsewhere, { keepPasskeys }),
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
 * @param {Language | null} language Null follows the phone.
 * @returns {Action<User>}
 */
export const chooseLanguage = (language) => ({
  name: 'chooseLanguage',
  send: ({ untilAnswered }) => untilAnswered(api.saveProfile, { language }),
});

/**
 * Sent once, as a sign-in's code is.
 * @param {string} email The new address.
 * @returns {Action<null>}
 */
export const sendEmailCode = (email) => ({
  name: 'sendEmailCode',
  send: ({ once }) => once(api.sendEmailCode, { email }),
});

/**
 * @param {{ email: string, code: string, keepPasskeys: string[] }} change
 * @returns {Action<User>}
 */
export const changeEmail = ({ email, ...proof }) => ({
  name: 'changeEmail',
  async send({ untilAnswered, getState }) {
    let outcome = await untilAnswered(api.confirmEmail, proof);
    if (outcome.problem?.code === 'CODE_EXPIRED') {
      // The code may have been used up by this very change, in a call whose reply was lost.
      const { result } = await untilAnswered(api.profile, undefined);
      if (result?.email === email) outcome = { result };
    }
    if (outcome.result) renamePasskeys(getState().connection.passkeyDomain ?? '', outcome.result);
    return outcome;
  },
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
