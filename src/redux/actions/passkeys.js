/** @import { Passkey } from '../../shared/rules/types.js' */
/** @import { Challenge } from '../api/passkeysApi.js' */
/** @import { State } from '../store.js' */
/** @import { Action } from './perform.js' */
import {
  createPasskey,
  deviceName,
  disownPasskey,
  presentPasskey,
  renamePasskeys,
} from '../../shared/device/passkeys';
import { readDeviceKey } from '../../shared/tokens.js';
import { AFRESH } from '../api/baseApi.js';
import { passkeysApi } from '../api/passkeysApi.js';
import { signOut } from '../session.js';
import { keepSession } from './account.js';
import { refused } from './perform.js';

const api = passkeysApi.endpoints;

const NOT_CREATED = /** @type {const} */ ({
  cancelled: 'PASSKEY_NOT_CREATED',
  exists: 'PASSKEY_EXISTS',
  failed: 'PASSKEY_CREATION_FAILED',
});

/**
 * @param {State} state
 * @param {{ id: string }} credential One that the server does not hold.
 */
const disown = ({ connection }, { id }) => disownPasskey(connection.passkeyDomain ?? '', id);

/**
 * Sent once, since a challenge works once.
 * @param {Challenge | undefined} ready A challenge fetched ahead, which saves a round trip.
 * @returns {Action<void>}
 */
export const signInWithPasskey = (ready) => ({
  name: 'signInWithPasskey',
  async send({ once, dispatch, getState }) {
    const challenge = ready ? { result: ready } : await once(api.signInChallenge, undefined);
    if (!challenge.result) return { problem: challenge.problem };
    const { credential, failure } = await presentPasskey(challenge.result.options);
    if (!credential) return refused(failure === 'cancelled' ? 'PASSKEY_NOT_USED' : 'PASSKEY_REFUSED');
    const { result, problem } = await once(api.redeemPasskey, {
      credential,
      deviceKey: await readDeviceKey(),
    });
    if (problem?.code === 'PASSKEY_UNKNOWN') disown(getState(), credential);
    if (problem) return { problem };
    // The address may have been changed on a device that could not tell this password manager.
    renamePasskeys(getState().connection.passkeyDomain ?? '', result.user);
    return keepSession(dispatch, result);
  },
});

/** @returns {Action<Passkey>} */
export const addPasskey = () => ({
  name: 'addPasskey',
  async send({ once, untilAnswered, getState }) {
    const challenge = await once(api.newPasskeyChallenge, undefined);
    if (challenge.problem) return { problem: challenge.problem };
    const { credential, failure } = await createPasskey(challenge.result.options);
    if (!credential) return refused(NOT_CREATED[failure]);
    const outcome = await untilAnswered(api.addPasskey, { credential, name: deviceName() });
    if (outcome.problem && outcome.problem.code !== 'ABORTED') disown(getState(), credential);
    return outcome.problem?.code === 'PASSKEY_REFUSED' ? refused(NOT_CREATED.failed) : outcome;
  },
});

/**
 * @param {Passkey} passkey
 * @returns {Action<unknown>}
 */
export const removePasskey = ({ id, signedInHere }) => ({
  name: 'removePasskey',
  async send({ untilAnswered, dispatch }) {
    const outcome = await untilAnswered(api.removePasskey, id);
    if (outcome.problem?.code === 'NOT_FOUND') return untilAnswered(api.passkeys, undefined);
    if (outcome.problem) return outcome;
    if (signedInHere) await dispatch(signOut('EXPIRED'));
    // Whoever it let in may have added another.
    else dispatch(api.passkeys.initiate(undefined, AFRESH));
    return outcome;
  },
});
