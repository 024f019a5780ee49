/** @import { Quote, Reservation } from '../../shared/rules/types.js' */
/** @import { Problem, Trip } from '../../shared/types.js' */
/** @import { Booking } from '../api/ridesApi.js' */
/** @import { Thunk } from '../store.js' */
import { asProblem, isOutcomeUnknown } from '../../shared/problem.js';
import { isQuoteExpired } from '../../shared/rules/trip.js';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent } from '../events.js';
import { serverNow } from '../selectors.js';

/**
 * @typedef {object} Outcome
 * @property {Reservation} [ride]
 * @property {Problem} [problem]
 * @property {Quote} [renewed] The quote that took the place of an expired one.
 * @property {boolean} [repriced] The new quote has another total, so nothing was sent.
 */

/**
 * Notes the Confirm on disk first, so that even a crash cannot hide a ride that it booked.
 * @param {Booking} booking
 * @returns {Thunk<Outcome>}
 */
export const book = (booking) => async (dispatch, getState, disk) => {
  if (getState().saved.pendingQuoteId) return {};
  dispatch(confirmSent(booking.quoteId));
  await disk.flush();
  const { data, error } = await dispatch(ridesApi.endpoints.book.initiate(booking, { track: false }));
  if (!error) return { ride: data };
  dispatch(confirmFailed({ outcomeKnown: !isOutcomeUnknown(error) }));
  // An unknown outcome is not a failure to show: `useConfirmRecovery` finds out which it was.
  return isOutcomeUnknown(error) ? {} : { problem: asProblem(error) };
};

/**
 * @param {string} id
 * @param {Partial<Booking>} changes
 * @returns {Thunk<Outcome>}
 */
export const editRide = (id, changes) => async (dispatch, getState) => {
  const { version } = getState().saved.rides[id];
  const { data, error } = await dispatch(
    ridesApi.endpoints.editRide.initiate({ id, version, ...changes }, { track: false }),
  );
  return error ? { problem: asProblem(error) } : { ride: data };
};

/**
 * Sends a booking or an edit at the price the rider saw. A quote that has lapsed is renewed, and
 * goes ahead only if its total is the same.
 * @param {Trip} trip
 * @param {Quote} quote
 * @param {(quoteId: string) => Thunk<Outcome>} send
 * @returns {Thunk<Outcome>}
 */
export const atQuotedPrice = (trip, quote, send) => async (dispatch, getState) => {
  if (!isQuoteExpired(quote, serverNow(getState()))) {
    const outcome = await dispatch(send(quote.id));
    if (outcome.problem?.code !== 'QUOTE_EXPIRED' && outcome.problem?.code !== 'QUOTE_USED') return outcome;
  }
  const request = dispatch(ridesApi.endpoints.quotes.initiate(trip, { forceRefetch: true }));
  const { data, error } = await request;
  request.unsubscribe();
  const renewed = data?.quotes.find(({ classCode }) => classCode === quote.classCode);
  if (error || !renewed) return { problem: asProblem(error ?? { code: 'QUOTE_EXPIRED' }) };
  if (renewed.total !== quote.total || renewed.currency !== quote.currency)
    return { renewed, repriced: true };
  return { ...(await dispatch(send(renewed.id))), renewed };
};
