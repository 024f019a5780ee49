import { createAsyncThunk } from '@reduxjs/toolkit';
import { callApi } from '../http.js';

/** @typedef {{ sandbox: boolean, standIns: { mail: boolean, search: boolean, routes?: boolean }, passkeyDomain?: string | null }} Health */

/**
 * Whether the API can be reached, and what it offers. It is none of `baseApi`'s calls, since a sign-out ends all of those,
 * and the sign-in screen needs this one's reply.
 */
export const checkHealth = createAsyncThunk(
  'connection/checkHealth',
  async (_none, context) => {
    const { data } = await callApi({ url: '/health' }, context);
    return /** @type {Health | undefined} */ (data);
  },
  {
    // One at a time, or an old one's timeout would overrule a newer one's answer.
    condition: (_none, { getState }) =>
      !(/** @type {{ connection: { isChecking: boolean } }} */ (getState()).connection.isChecking),
  },
);
