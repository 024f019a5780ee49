/** @import { BaseQueryApi } from '@reduxjs/toolkit/query' */
/** @import { FoundPlace, Point } from '../../shared/rules/types.js' */
/** @import { Sighting } from '../slices/whereabouts.js' */
import { currentPosition } from '../../shared/device/position';
import { doubtAbout } from '../../shared/fix.js';
import { distanceKm } from '../../shared/rules/trip.js';
import { i18n } from '../../shared/text/i18n.js';
import { riderMoved } from '../events.js';
import { callApi } from '../http.js';

const SAME_SPOT_METRES = 50;

/**
 * The place at a point: null if there is none, and undefined if the API could not say.
 * @param {Point} point
 * @param {BaseQueryApi} context
 */
async function placeAt({ lat, lng }, context) {
  const { data } = await callApi({ url: '/places/reverse', params: { lat, lng } }, context);
  return /** @type {{ place: FoundPlace | null } | undefined} */ (data)?.place;
}

/**
 * The same spot, with its address in the app's language if that can be had.
 * @param {Sighting} sighting
 * @param {BaseQueryApi} context
 */
async function renamed({ here, namedIn }, context) {
  const { language } = i18n;
  if (!here || namedIn === language) return { here, namedIn };
  const place = await placeAt(here, context);
  if (place === undefined) return { here, namedIn };
  return { here: { ...here, address: (place ?? here).address }, namedIn: language };
}

/**
 * Reads the position, and asks for its address unless the rider is where they were.
 * @param {BaseQueryApi} context
 * @returns {Promise<Sighting>}
 */
export async function findRider(context) {
  const fix = await currentPosition();
  const last = /** @type {{ whereabouts: Sighting }} */ (context.getState()).whereabouts;
  const { here } = last;
  if (fix === 'off') return { location: 'off', here: null, doubt: null };
  if (fix === 'lost') return { location: 'lost', doubt: here && 'OLD', ...(await renamed(last, context)) };

  const doubt = doubtAbout(fix);
  const leeway = doubt === 'ROUGH' ? fix.accuracy : SAME_SPOT_METRES;
  if (here && distanceKm(here, fix) * 1000 < leeway)
    return { location: 'found', doubt, ...(await renamed(last, context)) };
  if (here) context.dispatch(riderMoved());

  const namedIn = i18n.language;
  const place = await placeAt(fix, context);
  if (place) return { location: 'found', here: place, doubt, namedIn };
  return { location: place === null ? 'nowhere' : 'unnamed', here: null, doubt: null };
}
