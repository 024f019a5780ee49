/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { FoundPlace, VehiclePosition } from '../../shared/rules/types.js' */
import { createSlice } from '@reduxjs/toolkit';
import { ridesApi } from '../api/ridesApi.js';
import { signedOut } from '../events.js';

/**
 * @typedef {object} Whereabouts
 * @property {FoundPlace | null} here The rider's current address.
 * @property {'unknown' | 'asked' | 'denied'} location How the last look for it ended.
 * @property {boolean} locating
 * @property {Record<string, VehiclePosition | null>} vehicles By ride.
 */

/** @type {Whereabouts} */
const initialState = { here: null, location: 'unknown', locating: false, vehicles: {} };

export const whereabouts = createSlice({
  name: 'whereabouts',
  initialState,
  reducers: {
    locatingStarted(state) {
      state.locating = true;
    },
    located(state, /** @type {PayloadAction<{ here: FoundPlace | null, denied: boolean }>} */ { payload }) {
      state.here = payload.here;
      state.location = payload.denied ? 'denied' : 'asked';
      state.locating = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(ridesApi.endpoints.awaitRideNews.matchFulfilled, (state, { payload, meta }) => {
        state.vehicles[meta.arg.originalArgs.id] = payload.position;
      }),
});

export const { located, locatingStarted } = whereabouts.actions;
