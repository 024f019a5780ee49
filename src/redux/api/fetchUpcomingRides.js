/** @import { BaseQueryApi } from '@reduxjs/toolkit/query' */
/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Problem } from '../../shared/types.js' */
/** @import { RidePage } from './ridesApi.js' */
import { needsAnotherCard } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { callApi } from '../http.js';

/**
 * Every ride that is upcoming or unpaid, and the fate of each stored ride that has left those lists.
 * @param {BaseQueryApi} context
 * @returns {Promise<{ data: { reservations: Reservation[], goneIds: string[] } } | { error: Problem }>}
 */
export async function fetchUpcomingRides(context) {
  const { saved } = /** @type {{ saved: { rides: Record<string, Reservation> } }} */ (context.getState());
  const unpaid = callApi({ url: '/reservations', params: { scope: 'unpaid' } }, context);
  /** @type {Reservation[]} */
  const reservations = [];
  /** @type {string | null} */
  let cursor = null;
  do {
    const reply = await callApi({ url: '/reservations', params: { scope: 'upcoming', cursor } }, context);
    if (reply.error) return { error: reply.error };
    const page = /** @type {RidePage} */ (reply.data);
    reservations.push(...page.reservations);
    cursor = page.nextCursor;
  } while (cursor);

  // The upcoming rides are worth having even if this list fails, which the next poll asks for again.
  const owing = /** @type {RidePage | undefined} */ ((await unpaid).data);
  reservations.push(...(owing?.reservations ?? []));

  const listed = new Set(reservations.map(({ id }) => id));
  const goneIds = [];
  for (const ride of Object.values(saved.rides)) {
    const { id } = ride;
    if (listed.has(id) || !(isOpen(ride.status) || needsAnotherCard(ride))) continue;
    const reply = await callApi({ url: `/reservations/${id}` }, context);
    if (reply.error?.code === 'NOT_FOUND') goneIds.push(id);
    else if (reply.error) return { error: reply.error };
    else reservations.push(/** @type {Reservation} */ (reply.data));
  }
  return { data: { reservations, goneIds } };
}
