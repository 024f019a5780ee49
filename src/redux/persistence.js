/** @import { Reservation } from '../shared/rules/types.js' */
/** @import { Saved } from './slices/saved.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';
import { needsAnotherCard } from '../shared/rides.js';
import { isRelayOpen } from '../shared/rules/relay.js';
import { MIGRATIONS } from './migrations.js';
import { pastOf, upcomingOf } from './rideOrder.js';
import { saved } from './slices/saved.js';

/** Keeps the stored record far below the 2 MB that Android can read back in one row. */
const STORED_PAST_RIDES = 200;

/**
 * Google allows a route's line to be kept for 30 days, and a closed app could not delete it in time.
 * @param {Reservation} ride
 */
const withoutLine = (ride) => ({ ...ride, route: ride.route && { ...ride.route, polyline: '' } });

/** @param {Saved['rides']} rides */
const ridesWorthStoring = (rides) =>
  Object.fromEntries(
    [
      ...upcomingOf(rides),
      ...pastOf(rides).filter((ride, place) => place < STORED_PAST_RIDES || needsAnotherCard(ride)),
    ].map((ride) => [ride.id, withoutLine(ride)]),
  );

/**
 * @param {Saved['threads']} threads
 * @param {unknown} _key
 * @param {Saved} state
 */
const openThreads = (threads, _key, { rides }) =>
  Object.fromEntries(
    Object.entries(threads).filter(([id]) => rides[id] && isRelayOpen(rides[id], Date.now())),
  );

export const createSavedReducer = () =>
  persistReducer(
    {
      key: saved.name,
      version: 3,
      migrate: createMigrate(MIGRATIONS),
      storage: AsyncStorage,
      transforms: [
        createTransform(ridesWorthStoring, null, { whitelist: ['rides'] }),
        createTransform(openThreads, null, { whitelist: ['threads'] }),
      ],
      // By default a slow disk is given up on after 5 s, and what it held is then overwritten.
      timeout: 0,
    },
    saved.reducer,
  );
