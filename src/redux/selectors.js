/** @import { DraftName } from '../shared/types.js' */
/** @import { State } from './store.js' */
import { createSelector } from '@reduxjs/toolkit';
import { needsAnotherCard } from '../shared/rides.js';
import { localPickupTime } from '../shared/trips.js';
import { pastOf, upcomingOf } from './rideOrder.js';

/** @param {State} state */
export const selectOnline = (state) => state.connection.online;

/**
 * The time by the API's clock, which is the one that decides fees and deadlines.
 * @param {State} state
 */
export const serverNow = (state) => Date.now() + state.connection.clockOffset;

/** @param {State} state */
export const selectCards = (state) => state.saved.cards;

/** @param {State} state */
export const selectPlaces = (state) => state.saved.places;

/** @param {State} state */
const selectRides = (state) => state.saved.rides;

export const selectUpcomingRides = createSelector([selectRides], upcomingOf);

export const selectPastRides = createSelector([selectRides], pastOf);

export const selectUnpaidRide = createSelector([selectRides], (rides) =>
  Object.values(rides).find(needsAnotherCard),
);

/**
 * Until the rider chooses a pickup it is where they are or, once that is known to be out of reach,
 * where they were last picked up.
 * @param {State} state
 */
const selectUsualPickup = ({ whereabouts, saved }) =>
  whereabouts.here ?? (whereabouts.location === 'unknown' ? null : saved.lastPickup);

export const selectDraft = createSelector(
  [(/** @type {State} */ state, /** @type {DraftName} */ name) => state.drafts[name], selectUsualPickup],
  (draft, usualPickup) => {
    const pickup = draft.pickup ?? usualPickup;
    return { ...draft, pickup, when: localPickupTime({ pickup, when: draft.when }) };
  },
);

/**
 * The quote of a Confirm that was sent and got no clear answer.
 * @param {State} state
 */
export const selectUnsettledQuoteId = ({ saved, drafts }) =>
  drafts.confirming ? null : saved.pendingQuoteId;
