/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { QuotedTrip, RideDetails } from '../../shared/types.js' */
/** @import { Action } from './perform.js' */
import { isCardMissing, isOutcomeUnknown } from '../../shared/problem.js';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent } from '../events.js';
import { cardChosen } from '../slices/drafts.js';
import { atQuotedPrice } from './atQuotedPrice.js';
import { cardIsGone } from './cards.js';
import { refused } from './perform.js';

const api = ridesApi.endpoints;

/**
 * Finds out how a Confirm ended. Withdrawing its quote either returns the ride that it booked, or
 * makes sure that it never books one: a repeat might send a car long after the rider gave up.
 * @param {string} quoteId
 * @returns {Action<Reservation>}
 */
export const settleConfirm = (quoteId) => ({
  name: 'book',
  async send({ untilAnswered, dispatch }) {
    const { result, problem } = await untilAnswered(api.withdrawQuote, quoteId);
    if (result?.reservation) return { result: result.reservation };
    // A quote that the API has swept away booked nothing.
    const outcomeKnown = !problem || problem.code === 'NOT_FOUND';
    dispatch(confirmFailed({ outcomeKnown }));
    return refused(outcomeKnown ? 'NOT_BOOKED' : 'OUTCOME_UNKNOWN');
  },
});

/**
 * Notes the Confirm on disk first, so that even a crash cannot hide a ride that it booked.
 * @param {QuotedTrip} quoted
 * @param {RideDetails & { paymentMethodId: string }} details
 * @returns {Action<Reservation>}
 */
export const book = (quoted, details) => ({
  name: 'book',
  send: (tools) =>
    atQuotedPrice(tools, quoted, async ({ id: quoteId }) => {
      const { once, inDoubt, dispatch, disk } = tools;
      dispatch(confirmSent(quoteId));
      await disk.flush();
      const outcome = await once(api.book, { ...details, quoteId });
      if (!outcome.problem) return outcome;
      if (isOutcomeUnknown(outcome.problem)) {
        inDoubt();
        return settleConfirm(quoteId).send(tools);
      }
      dispatch(confirmFailed({ outcomeKnown: true }));
      if (!isCardMissing(outcome.problem)) return outcome;
      // Staying chosen, it keeps the next default from taking its place unasked.
      dispatch(cardChosen({ purpose: 'booking', id: details.paymentMethodId }));
      return cardIsGone(tools);
    }),
});
