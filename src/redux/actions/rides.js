/** @import { AskBank } from '../../shared/bank.js' */
/** @import { Quote, Reservation } from '../../shared/rules/types.js' */
/** @import { RideChanges } from '../../shared/rideChanges.js' */
/** @import { QuotedTrip } from '../../shared/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
/** @import { Proof } from './withBank.js' */
import { isCardMissing } from '../../shared/problem.js';
import { conflicts, isApplied } from '../../shared/rideChanges.js';
import { ridesApi } from '../api/ridesApi.js';
import { atQuotedPrice } from './atQuotedPrice.js';
import { cardIsGone } from './cards.js';
import { withBank } from './withBank.js';

const api = ridesApi.endpoints;

/** Dispatch and payments raise a ride's version too, but not this often in a row. */
const MOST_VERSIONS = 4;

/**
 * Sends the changes on the version that the form opened on. If the ride has moved on, they go again
 * on its new version, unless they are in it already or would undo someone else's.
 * @param {Tools} tools
 * @param {Reservation} opened
 * @param {RideChanges} changes
 * @param {Proof} proof
 * @param {Quote} [quote]
 * @returns {Promise<Outcome<Reservation>>}
 */
export async function sendChanges(tools, opened, changes, proof, quote) {
  const edit = { ...changes, ...(quote && { quoteId: quote.id }) };
  let { version } = opened;
  for (let tries = 1; ; tries++) {
    const outcome = await tools.untilAnswered(api.editRide, { id: opened.id, version, ...edit, ...proof });
    const { problem } = outcome;
    if (problem && isCardMissing(problem)) return cardIsGone(tools);
    const current = problem?.code === 'VERSION_STALE' && problem.reservation;
    if (!current) return outcome;
    if (isApplied(current, edit)) return { result: current };
    if (conflicts(opened, current, edit) || tries === MOST_VERSIONS) return outcome;
    version = current.version;
  }
}

/**
 * @param {Reservation} opened The ride as the rider saw it when they began.
 * @param {RideChanges} changes Only what they changed.
 * @param {QuotedTrip | null} quoted For a new time, address or class.
 * @param {AskBank} askBank
 * @returns {Action<Reservation>}
 */
export const editRide = (opened, changes, quoted, askBank) => ({
  name: 'editRide',
  send: (tools) =>
    withBank(askBank, (proof) =>
      quoted
        ? atQuotedPrice(tools, quoted, (quote) => sendChanges(tools, opened, changes, proof, quote))
        : sendChanges(tools, opened, changes, proof),
    ),
});

/**
 * Moves a ride to this card, which then holds or pays whatever is due.
 * @param {Reservation} ride
 * @param {string} paymentMethodId
 * @param {AskBank} askBank
 * @returns {Action<Reservation>}
 */
export const changeRideCard = (ride, paymentMethodId, askBank) => ({
  name: 'changeRideCard',
  send: (tools) => withBank(askBank, (proof) => sendChanges(tools, ride, { paymentMethodId }, proof)),
});

/**
 * @param {string} id
 * @param {number} expectedFee
 * @returns {Action<Reservation>}
 */
export const cancelRide = (id, expectedFee) => ({
  name: 'cancelRide',
  send: ({ untilAnswered }) => untilAnswered(api.cancelRide, { id, expectedFee }),
});
