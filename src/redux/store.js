/** @import { ThunkAction, UnknownAction } from '@reduxjs/toolkit' */
import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { baseApi } from './api/baseApi.js';
import { tokenRejected } from './events.js';
import { followLanguage } from './language.js';
import { createSavedReducer } from './persistence.js';
import { restoreSession, signOut } from './session.js';
import { connection } from './slices/connection.js';
import { drafts } from './slices/drafts.js';
import { createOffersReducer } from './slices/offers.js';
import { session } from './slices/session.js';
import { settings } from './slices/settings.js';
import { whereabouts } from './slices/whereabouts.js';
import { restartStaleReads } from './staleReads.js';

/**
 * @typedef {ReturnType<ReturnType<typeof createReducer>>} State
 * @typedef {{ flush: () => Promise<unknown> }} Disk `flush` resolves once the saved slice is written.
 * @typedef {ReturnType<typeof createStore>} AppStore
 */

/**
 * @template Result
 * @typedef {ThunkAction<Promise<Result>, State, Disk, UnknownAction>} Thunk
 */

const createReducer = () =>
  combineReducers({
    api: baseApi.reducer,
    connection: connection.reducer,
    drafts: drafts.reducer,
    offers: createOffersReducer(),
    saved: createSavedReducer(),
    session: session.reducer,
    settings: settings.reducer,
    whereabouts: whereabouts.reducer,
  });

/** Builds the store, then reads the disk and the keychain to learn who is signed in. */
export function createStore() {
  /** @type {Disk} */
  const disk = { flush: () => persistor.flush() };
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: createReducer(),
    middleware: (defaults) =>
      // These two development checks walk every stored ride on every action.
      defaults({ thunk: { extraArgument: disk }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  listeners.startListening({
    actionCreator: tokenRejected,
    effect: () => store.dispatch(signOut(store.getState().saved.deletionPending ? 'DELETED' : 'EXPIRED')),
  });
  restartStaleReads(listeners);
  followLanguage(store, listeners);
  return store;
}
