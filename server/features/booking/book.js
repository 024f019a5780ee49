/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Payer } from '../cards/payer.js' */
import { sql } from 'kysely';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { partyProblem } from '../../../src/shared/rules/vehicleClasses.js';
import { batchedById } from '../../platform/database/batched.js';
import { found, ownedBy, Problem, refuseIf } from '../../platform/problem.js';
import { keepCard, riderCard } from '../cards/cards.js';
import { rememberGuest } from '../guests/guests.js';
import { holdForRider, inTurn, isRiderAtGateway } from '../payments/holds.js';
import { checkQuote, findQuote, spending, spendQuote, unspent } from '../quotes/store.js';
import { customerOf } from '../riders/riders.js';
import { bookerOf } from '../rides/dispatchState.js';
import { newRide } from '../rides/lifecycle.js';
import { findRide } from '../rides/store.js';
import { checkedDetails } from './details.js';
import { meetingPlanFor } from './meetingPlan.js';

const findBooker = batchedById(async (db, ids) => {
  /** @type {import('kysely').RawBuilder<{ id: string, upcoming: number, phoneE164: string | null } & Parameters<typeof customerOf>[0]>} */
  const query = sql`
    select "id", "firstName", "lastName", "billingDetails", "phoneE164",
           (select count(*)::integer from "rides" where "userId" = "users"."id" and "open") as "upcoming"
    from "users" where "id" = any(${ids})`;
  return (await query.execute(db)).rows;
});

/**
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ quoteId: string, paymentMethodId: string, details: RideDetails, minutesAfterLanding?: number | null }} booking
 */
export const bookRide = (context, payer, { quoteId, paymentMethodId, details: given, minutesAfterLanding }) =>
  inTurn(context, async () => {
    const { db, now } = context;
    const { userId } = payer;
    const stored = await findQuote(db, quoteId);
    const booked = (!stored || stored.spent) && (await findRide(db, quoteId));
    if (booked) return ownedBy(booked, userId);

    const quote = checkQuote(ownedBy(stored, userId), now());
    const details = checkedDetails(context.markets, given, quote.trip.pickup);
    refuseIf(partyProblem(quote.classCode, details));
    const [card, booker] = await Promise.all([
      riderCard(db, userId, paymentMethodId, 'paymentMethodId'),
      findBooker(db, userId).then(found),
    ]);
    if (booker.upcoming >= LIMITS.upcomingRides) throw new Problem('TOO_MANY_RIDES');
    const plan = await meetingPlanFor(context, { ...quote.trip, ...details, userId, minutesAfterLanding });

    const ride = { id: quoteId, userId, market: quote.trip.market };
    const request = {
      ride,
      card,
      payer,
      amount: quote.fare.total,
      currency: quote.fare.currency,
      guard: unspent(quoteId),
      isNew: true,
    };
    return holdForRider(context, request, ({ write, save }, hold) => {
      keepCard(write, card);
      spendQuote(write, quote);
      rememberGuest(write, { userId, ...details }, now());
      return save(
        null,
        newRide(
          { quote, card, details, hold, plan, customer: customerOf(booker), booker: bookerOf(booker) },
          now(),
        ),
      );
    });
  });

/**
 * Gives the ride that the quote booked, or null, after which it never can.
 * @param {Context} context
 * @param {string} userId
 * @param {string} quoteId
 */
export const withdrawQuote = (context, userId, quoteId) =>
  inTurn(context, async () => {
    // A Confirm that is still at the gateway is what the rider asked for, so it is allowed to finish.
    if (await isRiderAtGateway(context, userId, quoteId)) return undefined;
    await spending(userId, quoteId).execute(context.db);
    const ride = await findRide(context.db, quoteId);
    return ride?.userId === userId ? ride : null;
  });
