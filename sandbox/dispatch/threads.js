/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 */

/** @typedef {{ type: 'ride.message', reservationId: string, message: { id: string, text: string } }} RiderMessage */

/**
 * What riders have written to their chauffeurs.
 * @param {Context} context
 */
export function openThreads({ store }) {
  /** @type {Table<RiderMessage['message'][]>} */
  const threads = store.table('threads');
  /** @param {string} reservationId */
  const of = (reservationId) => threads.get(reservationId) ?? [];

  return {
    of,

    /**
     * Gives false for a repeat.
     * @param {RiderMessage} received
     */
    add({ reservationId, message: { id, text } }) {
      if (of(reservationId).some((known) => known.id === id)) return false;
      threads.set(reservationId, [...of(reservationId), { id, text }]);
      return true;
    },
  };
}
