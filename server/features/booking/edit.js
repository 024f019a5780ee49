/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
/** @import { RideTransaction } from '../rides/store.js' */
import { canChangeCard, editProblem } from '../../../src/shared/rules/changes.js';
import { detailsOf, haveSameDetails } from '../../../src/shared/rules/rideDetails.js';
import { partyProblem } from '../../../src/shared/rules/vehicleClasses.js';
import { found, ownedBy, Problem, refuseIf } from '../../platform/problem.js';
import { keepCard, riderCard } from '../cards/cards.js';
import { rememberGuest } from '../guests/guests.js';
import { holdForRider, inTurn, isRiderAtGateway } from '../payments/holds.js';
import { checkQuote, findQuote, spendQuote } from '../quotes/store.js';
import { awaitsItsEnding, balanceOf } from '../rides/bill/balance.js';
import { chargeOf } from '../rides/bill/charge.js';
import { termsOf } from '../rides/deadlines.js';
import { metAt } from '../rides/itinerary.js';
import { requoted } from '../rides/lifecycle.js';
import { held, withCard, withFreshTries } from '../rides/payment.js';
import { holdCovers } from '../rides/plan.js';
import { rescheduled, withArrival } from '../rides/schedule.js';
import { tokenFor } from '../rides/share.js';
import { findRideRow, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { checkedDetails } from './details.js';
import { withNumberFromId } from './flightChoice.js';
import { replan } from './replan.js';

/**
 * @typedef {{ quoteId?: string, paymentMethodId?: string } & import('./flightChoice.js').FlightWish & Partial<RideDetails>} Changes
 * @typedef {{ quote?: StoredQuote, card: Card, details: RideDetails, plan: import('./replan.js').Replan | null }} Edit
 */

/** @param {Ride} ride */
const stale = (ride) => new Problem('VERSION_STALE', { reservation: reservationOf(ride) });

/**
 * @param {Ride} one
 * @param {Ride} other
 */
const haveSameChoices = (one, other) =>
  one.schedule.replans === other.schedule.replans &&
  one.schedule.toldPickupAt === other.schedule.toldPickupAt &&
  one.schedule.followed?.flight.state === other.schedule.followed?.flight.state &&
  one.itinerary.meeting?.terminal === other.itinerary.meeting?.terminal &&
  one.payment.methodId === other.payment.methodId &&
  haveSameDetails(one.details, other.details);

/**
 * @param {Ride} ride
 * @param {Edit} edit
 * @param {number} now
 * @returns {Ride}
 */
function edited(ride, { quote, card, details, plan }, now) {
  if (awaitsItsEnding(ride)) throw new Problem('CARD_LOCKED');
  const paid = withCard(ride, card);
  if (!plan && haveSameDetails(ride.details, details)) {
    if (!canChangeCard({ status: ride.status, charge: chargeOf(ride) })) throw new Problem('CARD_LOCKED');
    return paid;
  }
  refuseIf(editProblem(termsOf(ride), now) ?? partyProblem((quote ?? ride).classCode, details));
  const detailed = { ...paid, details: { ...ride.details, ...details }, shareToken: tokenFor(details, ride) };
  if (!plan) return detailed;
  const timed = withArrival(rescheduled(detailed, plan, now), plan.arrival);
  const planned = plan.where ? metAt(timed, plan.where) : timed;
  return quote ? requoted(planned, quote) : planned;
}

/**
 * @param {Ride} before
 * @param {Ride} after
 * @param {Changes} changes
 */
function needsNewHold(before, after, changes) {
  const { hold, declines, methodId } = before.payment;
  if (after.payment.methodId !== methodId) return true;
  // Choosing the declined card again asks for another try.
  if (after.quoteId === before.quoteId) return !hold && declines > 0 && changes.paymentMethodId !== undefined;
  return (
    hold?.amount !== after.bill.fare.total ||
    after.market.merchantAccountId !== before.market.merchantAccountId ||
    !holdCovers(hold, after.schedule.pickupAt)
  );
}

/**
 * @param {Context} context
 * @param {Ride} ride
 * @param {Changes} changes
 * @returns {Promise<Edit>}
 */
async function readEdit(context, ride, changes) {
  const { db, markets, now } = context;
  const { userId } = ride;
  const { pickup } = ride.itinerary;
  const {
    quoteId = ride.quoteId,
    paymentMethodId = ride.payment.methodId,
    flightId,
    minutesAfterLanding,
  } = changes;
  const card = await riderCard(db, userId, paymentMethodId, 'paymentMethodId');
  const quote =
    quoteId === ride.quoteId ? undefined : checkQuote(ownedBy(await findQuote(db, quoteId), userId), now());
  const given = detailsOf(ride.details, withNumberFromId(changes, ride.schedule.followed?.flight.id));
  const details = checkedDetails(markets, given, quote?.trip.pickup ?? pickup, { ...ride.details, pickup });
  const { flightNumber } = details;
  const plan = await replan(context, ride, { flightNumber, flightId, minutesAfterLanding }, quote);
  return { card, quote, details, plan };
}

/**
 * The new hold is taken before the old is let go, so a decline leaves the ride as it was.
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ id: string, version?: number }} target
 * @param {Changes} changes
 */
export const editRide = (context, payer, { id, version }, changes) =>
  inTurn(context, async () => {
    const { userId } = payer;
    // A repeat of an edit that is still at the gateway must see how that one ends.
    if (await isRiderAtGateway(context, userId, id)) return undefined;
    const row = found(await findRideRow(context.db, id));
    const ride = ownedBy(row.record, userId);
    if (version !== undefined && version !== ride.version) throw stale(ride);
    const edit = await readEdit(context, ride, changes);
    const askedAt = context.now();
    const planned = edited(ride, edit, askedAt);

    /** @type {(transaction: RideTransaction, hold?: Hold) => Promise<Ride>} */
    async function commit({ write, lockRide, save }, hold) {
      keepCard(write, edit.card);
      // Dispatch may have moved the ride on meanwhile, which the edit survives if the rules allow.
      const current = found(await lockRide(id));
      const isHoldAsJudged = hold || current.payment.hold?.transactionId === ride.payment.hold?.transactionId;
      if (!haveSameChoices(current, ride) || !isHoldAsJudged) throw stale(current);
      const after = edited(current, edit, askedAt);
      if (edit.quote) spendQuote(write, edit.quote);
      const { passengerName, passengerPhone } = current.details;
      if (edit.details.passengerName !== passengerName || edit.details.passengerPhone !== passengerPhone)
        rememberGuest(write, { userId, ...edit.details }, askedAt);
      return save(current, hold ? withFreshTries(held(after, hold)) : after);
    }

    if (!needsNewHold(ride, planned, changes)) return withRides(context, commit);
    const [amount, { currency }] = [balanceOf(planned).due, planned.bill.fare];
    const hasBankAsked = ride.payment.needsAuthentication && edit.card.id === ride.payment.methodId;
    return holdForRider(
      context,
      {
        ride: planned,
        card: edit.card,
        amount,
        currency,
        payer,
        hasBankAsked,
        guard: { revision: row.revision },
      },
      commit,
    );
  });
