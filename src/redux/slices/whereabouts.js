/** @import { NoFix } from '../../shared/fix.js' */
/** @import { FoundPlace, VehiclePosition } from '../../shared/rules/types.js' */
import { createSlice } from '@reduxjs/toolkit';
import { placesApi } from '../api/placesApi.js';
import { ridesApi } from '../api/ridesApi.js';
import { riderMoved, signedOut } from '../events.js';

/**
 * @typedef {object} Sighting
 * @property {'finding' | 'found' | NoFix | 'unnamed' | 'nowhere'} location How the last look for the rider ended.
 *   The last two have a position, whose address could not be looked up, or which has none.
 * @property {FoundPlace | null} here Their address.
 * @property {string} [namedIn] Its language.
 * @property {'ROUGH' | 'OLD' | null} doubt Why they may not be there.
 */

/** @type {Sighting} */
const FINDING = { location: 'finding', here: null, doubt: null };

/** @type {Sighting & { vehicles: Record<string, VehiclePosition | null> }} */
const initialState = { ...FINDING, vehicles: {} };

/** Where the rider is, and the car of each ride. */
export const whereabouts = createSlice({
  name: 'whereabouts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(riderMoved, (state) => void Object.assign(state, FINDING))
      .addMatcher(placesApi.endpoints.findRider.matchFulfilled, (state, { payload }) => {
        Object.assign(state, payload);
      })
      .addMatcher(ridesApi.endpoints.awaitRideNews.matchFulfilled, (state, { payload, meta }) => {
        state.vehicles[meta.arg.originalArgs.id] = payload.position;
      }),
});
