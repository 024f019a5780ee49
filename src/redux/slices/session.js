import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../events.js';

/** @type {{ restored: boolean, token: string | null }} */
const initialState = { restored: false, token: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_state, { payload }) => ({ restored: true, token: payload.token }))
      .addCase(signedOut, () => ({ restored: true, token: null })),
});
