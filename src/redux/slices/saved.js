/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Guest, MarketFacts, PaymentMethod, Place, Reservation, SavedPlace, User } from '../../shared/rules/types.js' */
/** @import { ChosenPlace } from '../../shared/types.js' */
/** @import { Cancellations } from './cancellations.js' */
/** @import { HeldThread, Unsent } from './messages.js' */
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { ownPickupOf } from '../../shared/trips.js';
import { accountApi } from '../api/accountApi.js';
import { isRefusal } from '../api/baseApi.js';
import { cardsApi } from '../api/cardsApi.js';
import { guestsApi } from '../api/guestsApi.js';
import { paperworkApi } from '../api/paperworkApi.js';
import { placesApi } from '../api/placesApi.js';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent, deletionRefused, deletionSent, signedIn, signedOut } from '../events.js';
import { followCancellations } from './cancellations.js';
import { followMessages, messageReducers } from './messages.js';

/**
 * Everything that survives a restart. A change of shape needs a migration in `persistence.js`.
 *
 * @typedef {object} Saved
 * @property {User | null} owner
 * @property {Record<string, Reservation>} rides
 * @property {SavedPlace[] | null} places Null until first loaded.
 * @property {PaymentMethod[] | null} cards Null until first loaded.
 * @property {Guest[]} guests
 * @property {MarketFacts[]} markets
 * @property {Record<string, HeldThread>} threads By ride.
 * @property {Unsent[]} outbox Oldest first.
 * @property {ChosenPlace[]} recentPlaces
 * @property {Place | null} lastPickup
 * @property {string | null} pendingQuoteId The quote of a Confirm whose outcome is not known yet.
 * @property {Cancellations} cancellations
 * @property {boolean} deletionPending A request for deletion was sent, and its outcome is not known yet.
 * @property {string[]} seenCancellations The rides that ended early, and whose rider has been shown so.
 */

const RECENT_PLACES = 8;

/** @type {Saved} */
const initialState = {
  owner: null,
  rides: {},
  places: null,
  cards: null,
  guests: [],
  markets: [],
  threads: {},
  outbox: [],
  recentPlaces: [],
  lastPickup: null,
  pendingQuoteId: null,
  cancellations: {},
  deletionPending: false,
  seenCancellations: [],
};

/**
 * The markets are public, and Help needs them on Sign in.
 * @param {Saved} state
 */
const withoutRider = ({ markets }) => ({ ...initialState, markets });

/**
 * Replies can arrive in any order, so of two copies of a ride the higher version wins. At the same
 * version the API's copy wins over the disk's, which lacks the route's line and any newer fields.
 * @param {Saved} state
 * @param {(Reservation | null | undefined)[]} rides
 */
function mergeRides(state, rides) {
  for (const ride of rides) {
    if (!ride || ride.userId !== state.owner?.id) continue;
    const held = state.rides[ride.id];
    if (ride.version < held?.version) continue;
    // Polling would otherwise redraw and store every ride each time.
    if (JSON.stringify(ride) !== JSON.stringify(held)) state.rides[ride.id] = ride;
  }
}

/**
 * @param {Saved} state
 * @param {Reservation | null} ride What the pending Confirm turned out to have booked.
 */
function settleConfirm(state, ride) {
  state.pendingQuoteId = null;
  mergeRides(state, [ride]);
  if (ride) state.lastPickup = ownPickupOf(ride);
}

/**
 * @template {{ id: string }} Item
 * @param {Item[] | null} list
 * @param {Item} item
 */
const withItem = (list, item) =>
  list?.some(({ id }) => id === item.id)
    ? list.map((other) => (other.id === item.id ? item : other))
    : [...(list ?? []), item];

const account = accountApi.endpoints;
const cards = cardsApi.endpoints;
const places = placesApi.endpoints;
const rides = ridesApi.endpoints;

export const saved = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    ...messageReducers,
    placeUsed(state, /** @type {PayloadAction<ChosenPlace>} */ { payload }) {
      const others = state.recentPlaces.filter(({ address }) => address !== payload.address);
      state.recentPlaces = [payload, ...others].slice(0, RECENT_PLACES);
    },
    cancellationSeen(state, /** @type {PayloadAction<string>} */ { payload }) {
      const others = state.seenCancellations.filter((id) => id !== payload && id in state.rides);
      state.seenCancellations = [...others, payload];
    },
  },
  extraReducers(builder) {
    builder
      .addCase(signedIn, (state, { payload: { user } }) => ({
        ...(state.owner?.id === user.id ? state : withoutRider(state)),
        owner: user,
      }))
      .addCase(signedOut, withoutRider)
      .addCase(confirmSent, (state, { payload }) => {
        state.pendingQuoteId = payload;
      })
      .addCase(confirmFailed, (state, { payload }) => {
        if (payload.outcomeKnown) settleConfirm(state, null);
      })
      .addCase(deletionSent, (state) => {
        state.deletionPending = true;
      })
      .addMatcher(isAnyOf(deletionRefused, account.profile.matchFulfilled), (state) => {
        state.deletionPending = false;
      })
      .addMatcher(
        isAnyOf(
          account.profile.matchFulfilled,
          account.saveProfile.matchFulfilled,
          account.confirmEmail.matchFulfilled,
        ),
        (state, { payload }) => {
          state.owner = payload;
        },
      )
      .addMatcher(places.savedPlaces.matchFulfilled, (state, { payload }) => {
        state.places = payload.places;
      })
      .addMatcher(
        isAnyOf(places.savePlace.matchFulfilled, places.renamePlace.matchFulfilled),
        (state, { payload }) => {
          state.places = withItem(state.places, payload);
        },
      )
      .addMatcher(places.removePlace.matchFulfilled, (state, { meta }) => {
        state.places = (state.places ?? []).filter(({ id }) => id !== meta.arg.originalArgs);
      })
      .addMatcher(
        isAnyOf(
          cards.cards.matchFulfilled,
          cards.makeDefaultCard.matchFulfilled,
          cards.removeCard.matchFulfilled,
        ),
        (state, { payload }) => {
          state.cards = payload.paymentMethods;
        },
      )
      .addMatcher(cards.addCard.matchFulfilled, (state, { payload }) => {
        state.cards = withItem(state.cards, payload);
      })
      .addMatcher(guestsApi.endpoints.guests.matchFulfilled, (state, { payload }) => {
        state.guests = payload.guests;
      })
      .addMatcher(guestsApi.endpoints.forgetGuest.matchFulfilled, (state, { meta }) => {
        state.guests = state.guests.filter(({ id }) => id !== meta.arg.originalArgs);
      })
      .addMatcher(rides.markets.matchFulfilled, (state, { payload }) => {
        state.markets = payload.markets;
      })
      .addMatcher(rides.book.matchFulfilled, (state, { payload }) => settleConfirm(state, payload))
      .addMatcher(rides.withdrawQuote.matchFulfilled, (state, { payload }) =>
        settleConfirm(state, payload.reservation),
      )
      .addMatcher(
        isAnyOf(
          rides.editRide.matchFulfilled,
          rides.cancelRide.matchFulfilled,
          paperworkApi.endpoints.changeReceipt.matchFulfilled,
        ),
        (state, { payload }) => mergeRides(state, [payload]),
      )
      .addMatcher(rides.awaitRideNews.matchFulfilled, (state, { payload }) =>
        mergeRides(state, [payload.reservation]),
      )
      .addMatcher(rides.pastRides.matchFulfilled, (state, { payload }) =>
        mergeRides(state, payload.reservations),
      )
      .addMatcher(rides.upcomingRides.matchFulfilled, (state, { payload }) => {
        mergeRides(state, payload.reservations);
        for (const id of payload.goneIds) delete state.rides[id];
      })
      .addMatcher(isRefusal, (state, { payload }) =>
        mergeRides(state, [payload.reservation, ...(payload.reservations ?? [])]),
      );
    followCancellations(builder);
    followMessages(builder);
  },
});

export const { cancellationSeen, messageDiscarded, messageQueued, messageRefused, placeUsed, repliesRead } =
  saved.actions;
