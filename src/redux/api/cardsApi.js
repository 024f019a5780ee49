/** @import { PaymentMethod, Point } from '../../shared/rules/types.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { TIMEOUTS } from '../http.js';
import { baseApi } from './baseApi.js';

/** @typedef {{ paymentMethods: PaymentMethod[] }} Cards */

const CARDS = '/me/payment-methods';
const timeout = TIMEOUTS.gateway;

export const cardsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Cards>} */
    cards: build.query({ query: () => ({ url: CARDS }) }),
    /** @type {Query<{ near?: Point }, { clientToken: string }>} */
    cardFormToken: build.query({
      query: (data) => ({ method: 'POST', url: `${CARDS}/client-token`, data, timeout }),
    }),
    /** @type {Mutation<{ nonce: string, near?: Point, deviceData?: string }, PaymentMethod>} */
    addCard: build.mutation({ query: (data) => ({ method: 'POST', url: CARDS, data, timeout }) }),
    /** @type {Mutation<string, Cards>} */
    makeDefaultCard: build.mutation({
      query: (id) => ({ method: 'POST', url: `${CARDS}/${id}/default`, data: {} }),
    }),
    /** @type {Mutation<{ id: string, replacementId?: string }, Cards>} */
    removeCard: build.mutation({
      query: ({ id, ...params }) => ({ method: 'DELETE', url: `${CARDS}/${id}`, params, timeout }),
    }),
    /** @type {Query<void, null>} */
    paymentsStatus: build.query({ query: () => ({ url: '/payments/status', timeout }) }),
  }),
});
