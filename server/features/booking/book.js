/** @import { RideDetails } from '../../../src/shared/rules/rideDetails.js' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { StoredQuote } from '../quotes/store.js' */
/** @import { Rider } from '../riders/riders.js' */
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { partyProblem } from '../../../src/shared/rules/vehicleClasses.js';
import { batched } from '../../platform/database/batched.js';
import { run, statement } from '../../platform/database/statement.js';
import { found, ownedBy, Problem, refuseIf } from '../../platform/problem.js';
import { CARD_COLUMNS, keepCard, ownCard } from '../cards/cards.js';
import { rememberGuest } from '../guests/guests.js';
import { holdForRider, inTurn, isRiderAtGateway } from '../payments/holds.js';
import { checkQuote, QUOTE_COLUMNS, spending, spendQuote } from '../quotes/store.js';
import { customerOf } from '../riders/riders.js';
import { bookerOf } from '../rides/dispatchState.js';
import { newRide } from '../rides/lifecycle.js';
import { findRide } from '../rides/store.js';
import { checkedDetails } from './details.js';
import { meetingPlanFor } from './meetingPlan.js';

/**
 * @typedef {Pick<Rider, 'firstName' | 'lastName' | 'billingDetails' | 'phoneE164' | 'isForReview'> & { upcoming: number }} BookingRider
 * @typedef {{ quote: StoredQuote | null, card: Card | null, rider: BookingRider | null }} Booking
 */

/** @type {(db: Database, wanted: { quoteId: string, cardId: string, userId: string }) => Promise<Booking>} */
const readBooking = batched((db, wanted) =>
  run(
    db,
    statement`
      select
        (select row_to_json(quote) from (select ${QUOTE_COLUMNS} from "quotes" where "id" = "quoteId") quote) as "quote",
        (select row_to_json(card) from (select ${CARD_COLUMNS} from "cards" where "id" = "cardId") card) as "card",
        (select row_to_json(rider) from (
          select "firstName", "lastName", "billingDetails", "phoneE164", "isForReview",
                 (select count(*) from "rides" where "userId" = "users"."id" and "open") as "upcoming"
          from "users" where "id" = wanted."userId"
        ) rider) as "rider"
      from rows from (json_to_recordset(${JSON.stringify(wanted)}) as ("quoteId" uuid, "cardId" uuid, "userId" uuid))
           with ordinality as wanted
      order by ordinality`,
  ),
);

/**
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ quoteId: string, paymentMethodId: string, details: RideDetails } & import('./flightChoice.js').FlightWish} booking
 */
export const bookRide = (
  context,
  payer,
  { quoteId, paymentMethodId, details: given, flightId, minutesAfterLanding },
) =>
  inTurn(context, async () => {
    const { db, now } = context;
    const { userId } = payer;
    const read = await readBooking(db, { quoteId, cardId: paymentMethodId, userId });
    const stored = read.quote;
    const booked = (!stored || stored.spent) && (await findRide(db, quoteId));
    if (booked) return ownedBy(booked, userId);

    const quote = checkQuote(ownedBy(stored, userId), now());
    const { pickup, pickupAt, pickupTimezone } = quote.trip;
    const details = checkedDetails(context.markets, given, pickup);
    refuseIf(partyProblem(quote.classCode, details));
    const [card, booker] = [ownCard(read.card, userId, 'paymentMethodId'), found(read.rider)];
    if (booker.upcoming >= LIMITS.upcomingRides) throw new Problem('TOO_MANY_RIDES');
    const plan = await meetingPlanFor(context, {
      pickup,
      pickupAt,
      pickupTimezone,
      flightNumber: details.flightNumber,
      userId,
      flightId,
      minutesAfterLanding,
    });

    const ride = { id: quoteId, userId, market: quote.trip.market, itinerary: { pickup } };
    const request = {
      ride,
      card,
      payer,
      amount: quote.fare.total,
      currency: quote.fare.currency,
      guard: { quoteId },
      isNew: true,
    };
    return holdForRider(context, request, ({ write, save }, hold) => {
      keepCard(write, card);
      spendQuote(write, quote);
      rememberGuest(write, { userId, ...details }, now());
      return save(
        null,
        newRide(
          {
            quote,
            card,
            details,
            hold,
            plan,
            customer: customerOf(booker),
            booker: bookerOf(booker),
            isForReview: booker.isForReview,
          },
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
    await run(context.db, spending(userId, quoteId));
    const ride = await findRide(context.db, quoteId);
    return ride?.userId === userId ? ride : null;
  });
