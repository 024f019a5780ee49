/** @import { AskBank } from '../../shared/bank.js' */
/** @import { Quote, Reservation } from '../../shared/rules/types.js' */
/** @import { RideChanges } from '../../shared/rideChanges.js' */
/** @import { QuotedTrip } from '../../shared/types.js' */
/** @import { Action, Outcome, Tools } from './perform.js' */
/** @import { Proof } from './withBank.js' */
import { isCardMissing } from '../../shared/problem.js';
import { conflicts, isApplied } from '../../shared/rideChanges.js';
import { needsAnotherCard } from '../../shared/rides.js';
import { SECOND } from '../../shared/rules/limits.js';
import { isOpen } from '../../shared/rules/status.js';
import { ridesApi } from '../api/ridesApi.js';
import { pause } from '../repeat.js';
import { cancellationNoted } from '../slices/cancellations.js';
import { atQuotedPrice } from './atQuotedPrice.js';
import { cardIsGone } from './cards.js';
import { refused } from './perform.js';
import { withBank } from './withBank.js';

const api = ridesApi.endpoints;

/** Dispatch and payments raise a ride's version too, but not this often in a row. */
const MOST_VERSIONS = 4;

/** How long a rider who pays is kept waiting for the capture. */
const CAPTURE_PATIENCE = 10 * SECOND;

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

/** @param {Reservation} ride */
const awaitsCapture = (ride) => !isOpen(ride.status) && ride.charge.due > 0 && !needsAnotherCard(ride);

/**
 * The API answers once the amount is held, and captures it afterwards, which the bank may still decline.
 * @param {Tools} tools
 * @param {Reservation} held
 * @returns {Promise<Outcome<Reservation>>}
 */
async function untilCaptured({ once }, held) {
  const waiting = new AbortController();
  const tooLong = pause(CAPTURE_PATIENCE, waiting.signal);
  let ride = held;
  let after = 0;
  while (awaitsCapture(ride)) {
    const poll = once(api.awaitRideNews, { id: ride.id, version: ride.version, after });
    const news = (await Promise.race([poll, tooLong]))?.result;
    if (!news) break;
    ride = news.reservation ?? ride;
    after = news.position?.sequence ?? after;
  }
  waiting.abort();
  return needsAnotherCard(ride) ? refused('CARD_DECLINED') : { result: ride };
}

/**
 * Moves a ride to this card, which then holds or pays whatever is due. A capture that is slow leaves that still due.
 * @param {Reservation} ride
 * @param {string} paymentMethodId
 * @param {AskBank} askBank
 * @returns {Action<Reservation>}
 */
export const changeRideCard = (ride, paymentMethodId, askBank) => ({
  name: 'changeRideCard',
  async send(tools) {
    const outcome = await withBank(askBank, (proof) => sendChanges(tools, ride, { paymentMethodId }, proof));
    return outcome.result && needsAnotherCard(ride) ? untilCaptured(tools, outcome.result) : outcome;
  },
});

/**
 * It is noted on disk first, so that even after a crash the ride does not pass for booked.
 * @param {string} id
 * @param {number} expectedFee
 * @returns {Action<Reservation>}
 */
export const cancelRide = (id, expectedFee) => ({
  name: 'cancelRide',
  async send({ untilAnswered, dispatch, getState, disk }) {
    const earlier = getState().saved.cancellations[id];
    dispatch(cancellationNoted({ id, stands: 'SENT' }));
    await disk.flush();
    const outcome = await untilAnswered(api.cancelRide, { id, expectedFee });
    const { problem } = outcome;
    // A refusal says nothing of an earlier try.
    const stands = problem && (problem.code === 'ABORTED' ? 'UNKNOWN' : earlier);
    if (getState().saved.owner) dispatch(cancellationNoted({ id, stands }));
    return outcome;
  },
});
