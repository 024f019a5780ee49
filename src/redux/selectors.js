/** @import { Point, Reservation } from '../shared/rules/types.js' */
/** @import { DraftName, Routes } from '../shared/types.js' */
/** @import { State } from './store.js' */
import { createSelector } from '@reduxjs/toolkit';
import { classesOf } from '../shared/rateCard.js';
import { airportAt } from '../shared/rules/airports.js';
import { LIMITS } from '../shared/rules/limits.js';
import { marketAt } from '../shared/rules/markets.js';
import { isRelayOpen } from '../shared/rules/relay.js';
import { BLANK_DRAFT, draftOf, withFlightInPlace, withLocalTime } from '../shared/trips.js';
import { pastOf, upcomingOf } from './rideOrder.js';
import { NO_THREAD } from './slices/messages.js';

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
export const selectCardsAreFull = (state) => (state.saved.cards?.length ?? 0) >= LIMITS.cards;

/** @param {State} state */
export const selectRouteIsStandIn = (state) => state.connection.standIns.routes;

/** @param {State} state */
export const selectPlaces = (state) => state.saved.places;

/** @param {State} state */
export const selectMarkets = (state) => state.saved.markets;

/**
 * @param {State} state
 * @param {Point | null} pickup
 */
export const selectMarketAt = (state, pickup) =>
  pickup ? marketAt(selectMarkets(state), pickup) : undefined;

/**
 * @param {State} state
 * @param {Point | null} point
 */
export const selectAirportAt = (state, point) => (point ? airportAt(selectMarkets(state), point) : undefined);

/** @param {State} state */
const selectRides = (state) => state.saved.rides;

export const selectUpcomingRides = createSelector([selectRides], upcomingOf);

export const selectPastRides = createSelector([selectRides], pastOf);

/**
 * @param {State} state
 * @param {string} rideId
 */
export const selectThread = (state, rideId) => state.saved.threads[rideId] ?? NO_THREAD;

/**
 * @param {State} state
 * @param {Reservation} ride
 */
export const selectHasUnread = (state, ride) =>
  ride.relay.lastReply > selectThread(state, ride.id).read && isRelayOpen(ride, serverNow(state));

/**
 * Until the rider chooses a pickup it is where they are or, once that is known to be out of reach,
 * where they were last picked up.
 * @param {State} state
 */
const selectUsualPickup = ({ whereabouts, saved }) =>
  whereabouts.here ?? (whereabouts.location === 'finding' ? null : saved.lastPickup);

/**
 * Whether the new ride's pickup is left to the app.
 * @param {State} state
 */
export const selectPickupFollows = (state) => !state.drafts.booking.pickup;

/**
 * Why the new ride's pickup, which the rider did not choose, may not be where they are.
 * @param {State} state
 */
export function selectPickupDoubt(state) {
  if (!selectPickupFollows(state) || !selectUsualPickup(state)) return null;
  return state.whereabouts.here ? state.whereabouts.doubt : 'LAST';
}

const selectBookingDraft = createSelector(
  [(/** @type {State} */ state) => state.drafts.booking, selectUsualPickup, selectMarkets],
  (chosen, usualPickup, markets) => {
    const pickup = chosen.pickup ?? usualPickup;
    // Only a class that the rider did not choose gives way to the market's first.
    const [{ code: classCode }] = classesOf(pickup ? marketAt(markets, pickup) : undefined, undefined);
    return withFlightInPlace(markets, withLocalTime({ ...BLANK_DRAFT, classCode, ...chosen, pickup }));
  },
);

/** The rider's changes lie over the ride as it is now, so that they undo nobody else's. */
const selectEditDraft = createSelector(
  [
    (/** @type {State} */ state) => state.drafts.edit,
    (/** @type {State} */ { saved, drafts }) => saved.rides[drafts.editedId ?? ''],
    selectMarkets,
  ],
  (changes, ride, markets) =>
    withFlightInPlace(markets, withLocalTime({ ...(ride ? draftOf(ride) : BLANK_DRAFT), ...changes })),
);

/**
 * @param {State} state
 * @param {DraftName} name
 */
export const selectDraft = (state, name) => (name === 'edit' ? selectEditDraft : selectBookingDraft)(state);

/**
 * Where a new card will be used: the pickup that it is for, or else the likeliest one.
 * @param {State} state
 * @param {Routes['AddCard']} cardIsFor
 */
export function selectPlaceOfUse(state, cardIsFor) {
  const forRide = selectRides(state)[cardIsFor?.rideId ?? ''];
  const drafted = selectDraft(state, cardIsFor?.purpose === 'edit' ? 'edit' : 'booking').pickup;
  const pickups = [
    forRide?.pickup,
    drafted?.served !== false && drafted,
    selectUpcomingRides(state).at(0)?.pickup,
    state.saved.lastPickup,
  ];
  return pickups.find(Boolean) || null;
}

/**
 * The quote of a Confirm that was sent and got no clear answer.
 * @param {State} state
 */
export const selectUnsettledQuoteId = ({ saved, drafts }) =>
  drafts.confirming ? null : saved.pendingQuoteId;
