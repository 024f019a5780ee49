/** @import { AskBank } from '../../shared/bank.js' */
/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { QuotedTrip } from '../../shared/types.js' */
/** @import { Booking } from '../api/ridesApi.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
import { isCardMissing, isOutcomeUnknown } from '../../shared/problem.js';
import { ridesApi } from '../api/ridesApi.js';
import { confirmFailed, confirmSent } from '../events.js';
import { cardChosen } from '../slices/drafts.js';
import { atQuotedPrice } from './atQuotedPrice.js';
import { cardIsGone } from './cards.js';
import { refused } from './perform.js';
import { withBank } from './withBank.js';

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
 * @param {Tools} tools
 * @param {Booking} booking
 * @returns {Promise<Outcome<Reservation>>}
 */
async function confirm(tools, booking) {
  const { once, inDoubt, dispatch, disk } = tools;
  dispatch(confirmSent(booking.quoteId));
  await disk.flush();
  const outcome = await once(api.book, booking);
  if (!outcome.problem) return outcome;
  if (isOutcomeUnknown(outcome.problem)) {
    inDoubt();
    return settleConfirm(booking.quoteId).send(tools);
  }
  dispatch(confirmFailed({ outcomeKnown: true }));
  if (!isCardMissing(outcome.problem)) return outcome;
  // Staying chosen, it keeps the next default from taking its place unasked.
  dispatch(cardChosen({ purpose: 'booking', id: booking.paymentMethodId }));
  return cardIsGone(tools);
}

/**
 * A quote that lapses while the rider answers their bank is renewed without asking the bank again.
 * @param {QuotedTrip} quoted
 * @param {Omit<Booking, 'quoteId'>} details
 * @param {AskBank} askBank
 * @returns {Action<Reservation>}
 */
export const book = (quoted, details, askBank) => ({
  name: 'book',
  send: (tools) =>
    withBank(askBank, (proof) =>
      atQuotedPrice(tools, quoted, ({ id }) => confirm(tools, { ...details, ...proof, quoteId: id })),
    ),
});
