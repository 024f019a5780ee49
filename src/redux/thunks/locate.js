/** @import { Thunk } from '../store.js' */
import { currentPosition } from '../../shared/currentPosition.js';
import { distanceKm } from '../../shared/rules/trip.js';
import { placesApi } from '../api/placesApi.js';
import { located, locatingStarted } from '../slices/whereabouts.js';

const SAME_SPOT_KM = 0.05;

/**
 * Finds the rider's current address. After a refusal it does not ask again until the next launch.
 * @returns {Thunk<void>}
 */
export const locate = () => async (dispatch, getState) => {
  const { here, location, locating } = getState().whereabouts;
  if (locating || location === 'denied') return;
  dispatch(locatingStarted());
  const position = await currentPosition();
  if (typeof position === 'string') {
    dispatch(located({ here: null, denied: position === 'denied' }));
  } else if (here && distanceKm(here, position) < SAME_SPOT_KM) {
    dispatch(located({ here, denied: false }));
  } else {
    const { data } = await dispatch(placesApi.endpoints.placeAt.initiate(position, { track: false }));
    dispatch(located({ here: data?.place ?? null, denied: false }));
  }
};
