/** @import { Passkey, User } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

/** @typedef {{ options: object }} Challenge WebAuthn's options, as JSON. They work once. */

const PASSKEYS = '/me/passkeys';

/** @param {string} url */
const askFor = (url) => () => ({ method: 'POST', url, data: {} });

export const passkeysApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Challenge>} */
    signInChallenge: build.query({ query: askFor('/auth/passkey/options') }),
    /** @type {Mutation<{ credential: object, deviceKey?: string }, { token: string, user: User, deviceKey: string }>} */
    redeemPasskey: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/passkey', data }) }),
    /** @type {Query<void, { passkeys: Passkey[] }>} */
    passkeys: build.query({ query: () => ({ url: PASSKEYS }) }),
    /** @type {Mutation<void, Challenge>} */
    newPasskeyChallenge: build.mutation({ query: askFor(`${PASSKEYS}/options`) }),
    /** @type {Mutation<{ credential: object, name?: string }, Passkey>} */
    addPasskey: build.mutation({ query: (data) => ({ method: 'POST', url: PASSKEYS, data }) }),
    /** @type {Mutation<string, null>} */
    removePasskey: build.mutation({ query: (id) => ({ method: 'DELETE', url: `${PASSKEYS}/${id}` }) }),
  }),
});
