/** @import { Guest } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

export const guestsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, { guests: Guest[] }>} */
    guests: build.query({ query: () => ({ url: '/me/guests' }) }),
    /** @type {Mutation<string, null>} */
    forgetGuest: build.mutation({ query: (id) => ({ method: 'DELETE', url: `/me/guests/${id}` }) }),
  }),
});
