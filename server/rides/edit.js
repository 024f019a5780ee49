/** @import { Card } from '../cards/cards.js' */
/** @import { Context } from '../context.js' */
/** @import { PricedTrip } from '../quotes/store.js' */
/** @import { Hold, Ride } from './record.js' */
import { canChangeCard, editProblem } from '../../src/shared/rules/changes.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { partyProblem } from '../../src/shared/rules/vehicleClasses.js';
import { lockRider } from '../account/riders.js';
import { findCard } from '../cards/cards.js';
import { faceOf } from '../cards/face.js';
import { amountOwed, chargeOf } from '../payments/charge.js';
import { placeHold } from '../payments/holds.js';
import { holdCovers, NO_DECLINES, withPayment } from '../payments/plan.js';
import { ownedBy, Problem, refuseIf } from '../problem.js';
import { acceptQuote, findOffer, spendQuote } from '../quotes/store.js';
import { termsOf, tripFields } from './lifecycle.js';
import { findRide, withRides } from './store.js';
import { reservationOf } from './view.js';

/**
 * @typedef {{ quoteId?: string, paymentMethodId?: string, passengers?: number, bags?: number, note?: string }} Changes
 * @typedef {{ trip?: PricedTrip, card: Card, party: Pick<Ride, 'passengers' | 'bags' | 'note'> }} Edit
 */

/**
 * @param {Ride} ride
 * @param {Edit} edit
 * @param {number} now
 * @returns {Ride}
 */
function edited(ride, { trip, card, party }, now) {
  const onlyCard =
    !trip && party.passengers === ride.passengers && party.bags === ride.bags && party.note === ride.note;
  const paidBy = { paymentMethodId: card.id, card: faceOf(card) };
  if (onlyCard) {
    if (!canChangeCard({ status: ride.status, charge: chargeOf(ride) })) throw new Problem('CARD_LOCKED');
    return { ...ride, ...paidBy };
  }
  refuseIf(editProblem(termsOf(ride), now) ?? partyProblem((trip ?? ride).classCode, party));
  return {
    ...ride,
    ...(trip && tripFields(trip, now, ride)),
    ...party,
    ...paidBy,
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
async function readEdit({ db, now }, ride, changes) {
  const { quoteId = ride.quoteId, paymentMethodId = ride.paymentMethodId } = changes;
  const { passengers = ride.passengers, bags = ride.bags, note = ride.note } = changes;
  const edit = {
    card: ownedBy(await findCard(db, paymentMethodId), ride.userId),
    party: { passengers, bags, note },
  };
  if (quoteId === ride.quoteId) return edit;
  const trip = acceptQuote(ownedBy(await findOffer(db, quoteId), ride.userId), quoteId, now());
  if (await findRide(db, quoteId)) throw new Problem('QUOTE_USED');
  return { ...edit, trip };
}

/**
 * The new hold is taken before the old is let go, so a decline leaves the ride as it was.
 * @param {Context} context
 * @param {{ id: string, userId: string, version?: number }} target
 * @param {Changes} changes
 */
export const editRide = (context, { id, userId, version }, changes) =>
  // The quote's lock keeps it from booking a ride of its own meanwhile. Sorted, so that edits cannot deadlock.
  context.locks.acquire([...new Set([id, changes.quoteId ?? id])].sort(), async () => {
    const ride = ownedBy(await findRide(context.db, id), userId);
    if (version !== undefined && version !== ride.version) {
      throw new Problem('VERSION_STALE', { reservation: reservationOf(ride) });
    }
    const edit = await readEdit(context, ride, changes);
    const askedAt = context.now();
    const planned = edited(ride, edit, askedAt);

    /** @param {Hold} [hold] */
    const commit = (hold) =>
      withRides(context, async ({ trx, lockRide, save }) => {
        await lockRider(trx, userId);
        ownedBy(await findCard(trx, edit.card.id), userId);
        if (edit.trip) await spendQuote(trx, userId, edit.trip.id);
        // Dispatch may have moved the ride on while the gateway was answering.
        const current = await lockRide(id);
        const after = edited(current, edit, askedAt);
        return save(current, hold ? withPayment(after, { hold, ...NO_DECLINES }) : after);
      });

    if (!needsNewHold(ride, planned, changes)) return commit();
    await context.limits.spend('holdsPerRider', userId);
    const amount = isOpen(ride.status) ? planned.fare.total : amountOwed(ride);
    return placeHold(context, planned, { card: edit.card, amount, riderPresent: true }, commit);
  });
