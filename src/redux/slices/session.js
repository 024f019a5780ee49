/** @import { Farewell } from '../events.js' */
import { createSlice } from '@reduxjs/toolkit';
import { keychainUnreadable, signedIn, signedOut } from '../events.js';

/** @type {{ restored: boolean, token: string | null, farewell: Farewell | 'KEYCHAIN' | null }} */
const initialState = { restored: false, token: null, farewell: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_state, { payload }) => ({ restored: true, token: payload.token, farewell: null }))
      .addCase(signedOut, (_state, { payload }) => ({ restored: true, token: null, farewell: payload }))
      .addCase(keychainUnreadable, (state) => {
        state.restored = true;
        state.farewell = 'KEYCHAIN';
      }),
});
