/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Draft } from '../../shared/trips.js' */
/** @import { CardPurpose, DraftName, RideDetails } from '../../shared/types.js' */
import { createSlice } from '@reduxjs/toolkit';
import { isCardRefusal } from '../../shared/problem.js';
import { USUAL_DETAILS } from '../../shared/rules/rideDetails.js';
import { placesApi } from '../api/placesApi.js';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent, signedOut } from '../events.js';

/**
 * @typedef {object} Drafts
 * @property {Partial<Draft>} booking What the rider has chosen for a new ride.
 * @property {Partial<Draft>} edit What they have changed of the trip of `editedId`, and nothing else.
 * @property {string | null} editedId
 * @property {RideDetails} details Of the new ride.
 * @property {Partial<Record<CardPurpose, string>>} cards The card chosen for each purpose.
 * @property {'ONWARD' | 'AT_HOME' | null} repeat Set while the new ride is a copy of an earlier one: on its way to
 *   Confirm, or brought to Home to be altered.
 * @property {boolean} declined A card has been refused for the new ride.
 * @property {boolean} confirming The Confirm screen is seeing to the pending Confirm.
 * @property {{ code: 'NOT_BOOKED' } | { code: 'PLACE_GONE', label: string } | null} news For Home, until the rider acts.
 */

/** @type {Drafts} */
const initialState = {
  booking: {},
  edit: {},
  editedId: null,
  details: USUAL_DETAILS,
  cards: {},
  repeat: null,
  declined: false,
  confirming: false,
  news: null,
};

/** @param {Drafts} state */
function clearBooking(state) {
  Object.assign(state, {
    booking: {},
    details: USUAL_DETAILS,
    repeat: null,
    declined: false,
    confirming: false,
    news: null,
  });
  delete state.cards.booking;
}

/**
 * What a copied ride brought, and Home does not show, belongs to that trip alone.
 * @param {Drafts} state
 */
function leaveRepeatedTrip(state) {
  Object.assign(state, { details: USUAL_DETAILS, repeat: null });
  delete state.cards.booking;
}

const rides = ridesApi.endpoints;

/** What the rider has chosen but not yet sent. It outlives the screens that fill it in. */
export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, /** @type {PayloadAction<{ draft: DraftName } & Partial<Draft>>} */ { payload }) {
      const { draft, ...changes } = payload;
      // A swap sets both ends, and is still the same journey.
      const goesElsewhere = draft === 'booking' && 'dropoff' in changes && !('pickup' in changes);
      if (state.repeat && goesElsewhere) leaveRepeatedTrip(state);
      Object.assign(state[draft], changes);
      state.news = null;
    },
    detailsChanged(state, /** @type {PayloadAction<Partial<RideDetails>>} */ { payload }) {
      Object.assign(state.details, payload);
    },
    cardChosen(state, /** @type {PayloadAction<{ purpose: CardPurpose, id?: string }>} */ { payload }) {
      state.cards[payload.purpose] = payload.id;
    },
    bookingRepeated(
      state,
      /** @type {PayloadAction<{ trip: Partial<Draft>, details: RideDetails, cardId: string }>} */ {
        payload,
      },
    ) {
      clearBooking(state);
      state.booking = payload.trip;
      state.details = payload.details;
      state.cards.booking = payload.cardId;
      state.repeat = 'ONWARD';
    },
    repeatBroughtHome(state) {
      if (state.repeat) state.repeat = 'AT_HOME';
    },
    backedOut(state) {
      if (state.repeat === 'ONWARD') clearBooking(state);
    },
    editStarted(state, /** @type {PayloadAction<string>} */ { payload }) {
      state.editedId = payload;
      state.edit = {};
      delete state.cards.edit;
    },
    confirmGivenUp(state) {
      state.news = { code: 'NOT_BOOKED' };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(confirmSent, (state) => {
        state.confirming = true;
        state.news = null;
      })
      .addCase(confirmFailed, (state) => {
        state.confirming = false;
      })
      .addMatcher(rides.book.matchFulfilled, clearBooking)
      .addMatcher(rides.book.matchRejected, (state, { payload }) => {
        state.declined ||= isCardRefusal(payload);
      })
      .addMatcher(rides.withdrawQuote.matchFulfilled, (state, { payload }) => {
        if (payload.reservation) clearBooking(state);
      })
      .addMatcher(placesApi.endpoints.savedPlaces.matchFulfilled, (state, { payload }) => {
        for (const end of /** @type {const} */ (['pickup', 'dropoff'])) {
          const { id, label } = state.booking[end] ?? {};
          if (!label || payload.places.some((place) => place.id === id)) continue;
          delete state.booking[end];
          state.news = { code: 'PLACE_GONE', label };
        }
      }),
});

export const {
  backedOut,
  bookingRepeated,
  cardChosen,
  confirmGivenUp,
  detailsChanged,
  draftChanged,
  editStarted,
  repeatBroughtHome,
} = drafts.actions;
