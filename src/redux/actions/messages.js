/** @import { Message } from '../../shared/rules/types.js' */
/** @import { Unsent } from '../slices/messages.js' */
/** @import { Action } from './perform.js' */
import { newId } from '../../shared/newId.js';
import { ridesApi } from '../api/ridesApi.js';
import { messageQueued } from '../slices/saved.js';

/**
 * Puts a message in the outbox, from which `useOutbox` sends it.
 * @param {string} rideId
 * @param {string} text
 * @param {number} now
 */
export const writeMessage = (rideId, text, now) =>
  messageQueued({ rideId, id: newId(), text, at: new Date(now).toISOString() });

/**
 * The API answers an id that it has seen with the message that it made.
 * @param {Unsent} message
 * @returns {Action<Message>}
 */
export const sendMessage = ({ rideId, id, text }) => ({
  name: 'sendMessage',
  send: ({ once }) => once(ridesApi.endpoints.sendMessage, { rideId, id, text }),
});
