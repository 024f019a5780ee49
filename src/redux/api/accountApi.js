/** @import { User } from '../../shared/rules/types.js' */
/** @import { ProfileChanges } from '../../shared/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<{ email: string, deviceKey?: string }, null>} */
    sendCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/code', data }) }),
    /** @type {Mutation<{ email: string, code: string, deviceKey?: string }, { token: string, user: User, deviceKey: string }>} */
    redeemCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/token', data }) }),
    /** @type {Mutation<{ keepPasskeys: string[] }, null>} */
    signOutElsewhere: build.mutation({
      query: (data) => ({ method: 'POST', url: '/me/sign-out-elsewhere', data }),
    }),
    /** @type {Query<void, User>} */
    profile: build.query({ query: () => ({ url: '/me' }) }),
    /** @type {Mutation<ProfileChanges | Partial<Pick<User, 'billingDetails'>> | { language: User['language'] | null }, User>} */
    saveProfile: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/me', data }) }),
    /**
     * Its reply is left unused: it goes beside the rider's own changes, and could overtake one.
     * @type {Mutation<{ phoneLocale: string }, unknown>}
     */
    reportLocale: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/me', data }) }),
    /** @type {Mutation<{ email: string }, null>} */
    sendEmailCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/me/email', data }) }),
    /** @type {Mutation<{ code: string, keepPasskeys: string[] }, User>} */
    confirmEmail: build.mutation({ query: (data) => ({ method: 'POST', url: '/me/email/confirm', data }) }),
    /** @type {Mutation<{ expectedFees: Record<string, number> }, unknown>} */
    requestDeletion: build.mutation({ query: (data) => ({ method: 'POST', url: '/me/deletion', data }) }),
  }),
});
