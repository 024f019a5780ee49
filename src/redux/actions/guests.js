/** @import { Action } from './perform.js' */
import { guestsApi } from '../api/guestsApi.js';

const api = guestsApi.endpoints;

/**
 * @param {string} id
 * @returns {Action<unknown>}
 */
export const forgetGuest = (id) => ({
  name: 'forgetGuest',
  async send({ untilAnswered }) {
    const outcome = await untilAnswered(api.forgetGuest, id);
    return outcome.problem?.code === 'NOT_FOUND' ? untilAnswered(api.guests, undefined) : outcome;
  },
});
