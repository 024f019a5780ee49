/** @import { Action } from './perform.js' */
import { ridesApi } from '../api/ridesApi.js';

const api = ridesApi.endpoints;

/**
 * Gives the ride's link, which is the same for as long as it is shared.
 * @param {string} id
 * @returns {Action<{ url: string }>}
 */
export const shareRide = (id) => ({
  name: 'shareRide',
  send: ({ untilAnswered }) => untilAnswered(api.shareRide, id),
});

/**
 * @param {string} id
 * @returns {Action<unknown>}
 */
export const stopSharing = (id) => ({
  name: 'stopSharing',
  send: ({ untilAnswered }) => untilAnswered(api.stopSharing, id),
});
