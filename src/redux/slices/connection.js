import { createSlice } from '@reduxjs/toolkit';
import { SECOND } from '../../shared/rules/limits.js';
import { isRefusal } from '../api/baseApi.js';
import { cardsApi } from '../api/cardsApi.js';
import { checkHealth } from '../api/checkHealth.js';
import { apiAnswered, apiUnreachable } from '../events.js';

/** Smaller differences come from latency and from the Date header's whole seconds. */
const CLOCK_NOISE = 3 * SECOND;

export const connection = createSlice({
  name: 'connection',
  initialState: {
    online: true,
    /** Counted, since another call can answer before any screen has seen `online` change. */
    outages: 0,
    isChecking: false,
    sandbox: false,
    standIns: { mail: false, search: false, routes: false },
    passkeyDomain: /** @type {string | null} */ (null),
    paymentsDown: false,
    clockOffset: 0,
  },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(apiAnswered, (state, { payload: { clockOffset } }) => {
        state.online = true;
        if (clockOffset !== null && Math.abs(clockOffset - state.clockOffset) > CLOCK_NOISE) {
          state.clockOffset = clockOffset;
        }
      })
      .addCase(apiUnreachable, (state) => {
        if (state.online) state.outages += 1;
        state.online = false;
      })
      .addCase(checkHealth.pending, (state) => {
        state.isChecking = true;
      })
      .addCase(checkHealth.fulfilled, (state, { payload }) => {
        if (!payload) return;
        state.sandbox = payload.sandbox;
        state.passkeyDomain = payload.passkeyDomain ?? null;
        Object.assign(state.standIns, { routes: false }, payload.standIns);
      })
      .addMatcher(checkHealth.settled, (state) => {
        state.isChecking = false;
      })
      .addMatcher(cardsApi.endpoints.paymentsStatus.matchFulfilled, (state) => {
        state.paymentsDown = false;
      })
      .addMatcher(isRefusal, (state, { payload }) => {
        if (payload.code === 'PAYMENTS_UNAVAILABLE') state.paymentsDown = true;
      }),
});
