/** @import { ListenerMiddlewareInstance } from '@reduxjs/toolkit' */
import { isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from './api/accountApi.js';
import { baseApi } from './api/baseApi.js';
import { cardsApi } from './api/cardsApi.js';
import { guestsApi } from './api/guestsApi.js';
import { passkeysApi } from './api/passkeysApi.js';
import { placesApi } from './api/placesApi.js';
import { pushApi } from './api/pushApi.js';

const account = accountApi.endpoints;
const cards = cardsApi.endpoints;
const passkeys = passkeysApi.endpoints;
const places = placesApi.endpoints;

const CHANGES_TO = {
  profile: [account.saveProfile, account.confirmEmail],
  passkeys: [passkeys.addPasskey, passkeys.removePasskey],
  notifications: [pushApi.endpoints.saveNotifications],
  cards: [cards.addCard, cards.makeDefaultCard, cards.removeCard],
  guests: [guestsApi.endpoints.forgetGuest],
  savedPlaces: [places.savePlace, places.renamePlace, places.removePlace],
};

/**
 * Unlike a ride, the profile and the lists have no version. A slow read that set out before a change
 * would undo it on the screen, so it is started again.
 * @param {ListenerMiddlewareInstance} listeners
 */
export function restartStaleReads(listeners) {
  for (const [read, changes] of Object.entries(CHANGES_TO)) {
    listeners.startListening({
      matcher: isAnyOf(...changes.map(({ matchFulfilled }) => matchFulfilled)),
      async effect(_action, { dispatch }) {
        const running = dispatch(baseApi.util.getRunningQueriesThunk());
        const stale = running.find(({ queryCacheKey }) => queryCacheKey.startsWith(`${read}(`));
        if (!stale) return;
        stale.abort();
        await stale;
        stale.refetch();
      },
    });
  }
}
