import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { ridesApi } from '../api/ridesApi.js';
import { signedOut } from '../events.js';

/** `hasBooked` is not stored, so that an offer follows a booking and never a launch. */
const initialState = { hasBooked: false, pushAsked: false, passkeyOffered: false };

const { book, withdrawQuote } = ridesApi.endpoints;

/** What a rider is offered once, after their first booking on this phone: notifications, and then a passkey. */
const offers = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    pushAsked: (state) => ({ ...state, pushAsked: true }),
    passkeyOffered: (state) => ({ ...state, passkeyOffered: true }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(book.matchFulfilled, (state) => {
        state.hasBooked = true;
      })
      .addMatcher(withdrawQuote.matchFulfilled, (state, { payload }) => {
        if (payload.reservation) state.hasBooked = true;
      }),
});

export const { passkeyOffered, pushAsked } = offers.actions;

export const createOffersReducer = () =>
  persistReducer(
    { key: offers.name, storage: AsyncStorage, blacklist: ['hasBooked'], timeout: 0 },
    offers.reducer,
  );
