/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Hold, Ride } from '../rides/record.js' */
/** @import { RideTransaction } from '../rides/store.js' */
import { canChangeCard, editProblem } from '../../../src/shared/rules/changes.js';
import { detailsOf, haveSameDetails } from '../../../src/shared/rules/rideDetails.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { partyProblem } from '../../../src/shared/rules/vehicleClasses.js';
import { found, ownedBy, Problem, refuseIf } from '../../platform/problem.js';
import { keepCard, riderCard } from '../cards/cards.js';
import { rememberGuest } from '../guests/guests.js';
import { unchanged } from '../payments/calls.js';
import { holdForRider, inTurn, isRiderAtGateway } from '../payments/holds.js';
import { checkQuote, findQuote, spendQuote } from '../quotes/store.js';
import { amountOwed, awaitsItsEnding, chargeOf } from '../rides/charge.js';
import { termsOf } from '../rides/deadlines.js';
import { cardFields, quotedFields } from '../rides/lifecycle.js';
import { FRESH_START, withPayment } from '../rides/payment.js';
import { holdCovers } from '../rides/plan.js';
import { tokenFor } from '../rides/share.js';
import { findRideRow, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { checkedDetails } from './details.js';
import { editedKerb } from './kerb.js';

/**
 * @typedef {{ quoteId?: string, paymentMethodId?: string, minutesAfterLanding?: number | null } & Partial<RideDetails>} Changes
 * @typedef {{ quote?: StoredQuote, card: Card, details: RideDetails, kerb: Partial<import('../rides/lifecycle.js').Kerb> }} Edit
 */

/** @param {Ride} ride */
const stale = (ride) => new Problem('VERSION_STALE', { reservation: reservationOf(ride) });

/**
 * @param {Ride} one
 * @param {Ride} other
 */
const haveSameChoices = (one, other) =>
  one.quoteId === other.quoteId &&
  one.toldPickupAt === other.toldPickupAt &&
  one.meeting?.terminal === other.meeting?.terminal &&
  one.paymentMethodId === other.paymentMethodId &&
  haveSameDetails(one, other);

/**
 * @param {Ride} ride
 * @param {Edit} edit
 * @param {number} now
 * @returns {Ride}
 */
function edited(ride, { quote, card, details, kerb }, now) {
  if (awaitsItsEnding(ride)) throw new Problem('CARD_LOCKED');
  const paid = { ...ride, ...cardFields(card, ride) };
  if (!quote && haveSameDetails(ride, details)) {
    if (!canChangeCard({ status: ride.status, charge: chargeOf(ride) })) throw new Problem('CARD_LOCKED');
    return paid;
  }
  refuseIf(editProblem(termsOf(ride), now) ?? partyProblem((quote ?? ride).classCode, details));
  return {
    ...paid,
    ...(quote && quotedFields(quote, now, ride)),
    ...details,
    ...kerb,
    shareToken: tokenFor(details, ride),
    dispatchSequence: ride.dispatchSequence + 1,
  };
}

/**
 * @param {Ride} before
 * @param {Ride} after
 * @param {Changes} changes
 */
function needsNewHold(before, after, changes) {
  const { hold, declines } = before.payment;
  if (after.paymentMethodId !== before.paymentMethodId) return true;
  // Choosing the declined card again asks for another try.
  if (after.quoteId === before.quoteId) return declines > 0 && changes.paymentMethodId !== undefined;
  return (
    hold?.amount !== after.fare.total ||
    after.market.merchantAccountId !== before.market.merchantAccountId ||
    !holdCovers(hold, after.pickupAt)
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
  const { quoteId = ride.quoteId, paymentMethodId = ride.paymentMethodId } = changes;
  const card = await riderCard(db, ride.userId, paymentMethodId, 'paymentMethodId');
  const quote =
    quoteId === ride.quoteId
      ? undefined
      : checkQuote(ownedBy(await findQuote(db, quoteId), ride.userId), now());
  const trip = quote?.trip ?? { ...ride, pickupAt: ride.type === 'ON_DEMAND' ? null : ride.pickupAt };
  const details = checkedDetails(markets, detailsOf(ride, changes), trip.pickup, ride);
  const { userId } = ride;
  const { minutesAfterLanding } = changes;
  return {
    card,
    quote,
    details,
    kerb: await editedKerb(context, ride, { ...trip, ...details, userId, minutesAfterLanding }),
  };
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
      if (after.passengerName !== current.passengerName || after.passengerPhone !== current.passengerPhone)
        rememberGuest(write, after, askedAt);
      return save(current, hold ? withPayment(after, { hold, ...FRESH_START }) : after);
    }

    if (!needsNewHold(ride, planned, changes)) return withRides(context, commit);
    const amount = isOpen(ride.status) ? planned.fare.total : amountOwed(ride);
    const hasBankAsked = ride.payment.needsAuthentication && edit.card.id === ride.paymentMethodId;
    return holdForRider(
      context,
      { ride: planned, card: edit.card, amount, payer, hasBankAsked, guard: unchanged(row) },
      commit,
    );
  });
