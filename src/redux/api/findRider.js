/** @import { BaseQueryApi } from '@reduxjs/toolkit/query' */
/** @import { FoundPlace } from '../../shared/rules/types.js' */
/** @import { Sighting } from '../slices/whereabouts.js' */
import { currentPosition } from '../../shared/device/position';
import { doubtAbout } from '../../shared/fix.js';
import { distanceKm } from '../../shared/rules/trip.js';
import { riderMoved } from '../events.js';
import { callApi } from '../http.js';

const SAME_SPOT_METRES = 50;

/**
 * Reads the position, and asks for its address unless the rider is where they were.
 * @param {BaseQueryApi} context
 * @returns {Promise<Sighting>}
 */
export async function findRider(context) {
  const fix = await currentPosition();
  const { here } = /** @type {{ whereabouts: Sighting }} */ (context.getState()).whereabouts;
  if (fix === 'off') return { location: 'off', here: null, doubt: null };
  if (fix === 'lost') return { location: 'lost', here, doubt: here && 'OLD' };

  const doubt = doubtAbout(fix);
  const leeway = doubt === 'ROUGH' ? fix.accuracy : SAME_SPOT_METRES;
  if (here && distanceKm(here, fix) * 1000 < leeway) return { location: 'found', here, doubt };
  if (here) context.dispatch(riderMoved());

  const { data } = await callApi({ url: '/places/reverse', params: { lat: fix.lat, lng: fix.lng } }, context);
  const place = /** @type {{ place: FoundPlace | null } | undefined} */ (data)?.place;
  return place ? { location: 'found', here: place, doubt } : { location: 'lost', here: null, doubt: null };
}
