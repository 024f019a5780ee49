/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Draft } from '../../shared/trips.js' */
/** @import { DraftName } from '../../shared/types.js' */
import { createSlice } from '@reduxjs/toolkit';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent, signedOut } from '../events.js';

/** @type {Draft} */
const blank = { pickup: null, dropoff: null, when: null, classCode: 'SEDAN' };

const initialState = { booking: blank, edit: blank, confirming: false };

/** The trip being booked and the one being edited, which Address search and Schedule fill in. */
export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, /** @type {PayloadAction<{ draft: DraftName } & Partial<Draft>>} */ { payload }) {
      const { draft, ...changes } = payload;
      Object.assign(state[draft], changes);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(confirmSent, (state) => {
        state.confirming = true;
      })
      .addCase(confirmFailed, (state) => {
        state.confirming = false;
      })
      .addMatcher(ridesApi.endpoints.book.matchFulfilled, (state) => {
        state.booking = blank;
        state.confirming = false;
      })
      .addMatcher(ridesApi.endpoints.withdrawQuote.matchFulfilled, (state, { payload }) => {
        if (payload.reservation) state.booking = blank;
      }),
});

export const { draftChanged } = drafts.actions;
