/** @import { Place, SavedPlace } from '../../shared/rules/types.js' */
/** @import { Action } from './perform.js' */
import { placesApi } from '../api/placesApi.js';
import { refused } from './perform.js';

const api = placesApi.endpoints;

/**
 * @param {Place} place
 * @param {string} label
 * @returns {Action<SavedPlace>}
 */
export const savePlace = (place, label) => ({
  name: 'savePlace',
  async send({ untilAnswered }) {
    const outcome = await untilAnswered(api.savePlace, { ...place, label });
    if (outcome.problem?.code !== 'LABEL_TAKEN') return outcome;
    // The name may have been taken by this very place, in a call whose reply was lost.
    const { result } = await untilAnswered(api.savedPlaces, undefined);
    const same = result?.places.find((saved) => saved.label === label && saved.address === place.address);
    return same ? { result: same } : outcome;
  },
});

/**
 * @param {string} id
 * @param {string} label
 * @returns {Action<SavedPlace>}
 */
export const renamePlace = (id, label) => ({
  name: 'renamePlace',
  async send({ once, untilAnswered }) {
    const outcome = await untilAnswered(api.renamePlace, { id, label });
    if (outcome.problem?.code !== 'NOT_FOUND') return outcome;
    await once(api.savedPlaces, undefined);
    return refused('PLACE_GONE');
  },
});

/**
 * @param {string} id
 * @returns {Action<unknown>}
 */
export const removePlace = (id) => ({
  name: 'removePlace',
  async send({ untilAnswered }) {
    const outcome = await untilAnswered(api.removePlace, id);
    return outcome.problem?.code === 'NOT_FOUND' ? untilAnswered(api.savedPlaces, undefined) : outcome;
  },
});
