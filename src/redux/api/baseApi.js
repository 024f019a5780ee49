/** @import { Action, PayloadAction } from '@reduxjs/toolkit' */
/** @import { MutationDefinition, QueryDefinition } from '@reduxjs/toolkit/query' */
/** @import { Problem } from '../../shared/types.js' */
import { isRejectedWithValue } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { callApi } from '../http.js';

/**
 * @template Argument, Reply
 * @typedef {QueryDefinition<Argument, typeof callApi, 'Quotes', Reply, 'api'>} Query
 */

/**
 * @template Argument, Reply
 * @typedef {MutationDefinition<Argument, typeof callApi, 'Quotes', Reply, 'api'>} Mutation
 */

/** Holds only the state of calls. What they return is kept by the slices, so nothing lingers here. */
export const baseApi = createApi({
  baseQuery: callApi,
  tagTypes: ['Quotes'],
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Options for a query that is made now, whatever is held, and for no one screen. */
export const AFRESH = { subscribe: false, forceRefetch: true };

/**
 * Matches any call that ended in a problem.
 * @param {Action} action
 * @returns {action is PayloadAction<Problem>}
 */
export const isRefusal = (action) => isRejectedWithValue(action);
