/** @import { Saved } from './slices/saved.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer } from 'redux-persist';
import { pastOf, upcomingOf } from './rideOrder.js';
import { saved } from './slices/saved.js';

/** Keeps the stored record far below the 2 MB that Android can read back in one row. */
const STORED_PAST_RIDES = 200;

/** @param {Saved['rides']} rides */
const ridesWorthStoring = (rides) =>
  Object.fromEntries(
    [...upcomingOf(rides), ...pastOf(rides).slice(0, STORED_PAST_RIDES)].map((ride) => [ride.id, ride]),
  );

export const createSavedReducer = () =>
  persistReducer(
    {
      key: saved.name,
      version: 1,
      storage: AsyncStorage,
      transforms: [createTransform(ridesWorthStoring, null, { whitelist: ['rides'] })],
      // By default a slow disk is given up on after 5 s, and what it held is then overwritten.
      timeout: 0,
    },
    saved.reducer,
  );
