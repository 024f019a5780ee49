/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { hasExpired } from '../../../src/shared/rules/cards.js';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { cardsOf, keepCard, riderCard, setDefaultCard } from '../cards/cards.js';
import { holdForRider, inTurn } from '../payments/holds.js';
import { lockRider } from '../riders/riders.js';
import { awaitsItsEnding } from '../rides/bill/balance.js';
import { paymentStatusOf } from '../rides/bill/charge.js';
import { extrasOpenSince } from '../rides/deadlines.js';
import { withCard } from '../rides/payment.js';
import { hasChargeableRide, unsettledRidesOf, withRides } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { editRide } from './edit.js';

const MOVED_AT_ONCE = 8;
// Leaves the last holds time to answer before the app stops waiting.
const LONGEST_MOVE = 45 * SECOND;

/**
 * @param {Database} db
 * @param {Card} card
 */
const dependentRides = async (db, card) =>
  (await unsettledRidesOf(db, card.userId)).filter((ride) => ride.payment.methodId === card.id);

/** @param {Ride} ride */
const isUpcoming = (ride) => isOpen(ride.status) && !awaitsItsEnding(ride);

/**
 * Each merchant account takes its own kinds of card, which only a hold shows. Moving the first ride tries the card on
 * that ride's account. On each other that has not taken it yet, a ride's fare is held and let go before anything moves.
 * @param {Context} context
 * @param {Payer} payer
 * @param {Ride[]} rides
 * @param {Card} card
 */
async function tryOnOtherAccounts(context, payer, [first, ...others], card) {
  const onCard = (await dependentRides(context.db, card)).filter(({ payment }) => payment.declines === 0);
  const tried = new Set(
    [...onCard, ...(first && isUpcoming(first) ? [first] : [])].map(({ market }) => market.merchantAccountId),
  );
  for (const ride of others.filter(isUpcoming)) {
    if (tried.has(ride.market.merchantAccountId)) continue;
    tried.add(ride.market.merchantAccountId);
    const { total: amount, currency } = ride.bill.fare;
    await inTurn(context, () =>
      holdForRider(
        context,
        { ride, card, payer, amount, currency, guard: {} },
        async ({ jobs, queueVoid }, hold) => {
          queueVoid(ride, hold.transactionId);
          return jobs.push({ name: 'settle', data: { rideId: ride.id } });
        },
      ),
    );
  }
}

/**
 * @param {Context} context
 * @param {Payer} payer
 * @param {Ride} ride
 * @param {Card} replacement
 * @param {boolean} provesCard A ride that needs no hold yet gets one all the same, to show that the card works.
 */
function moveRide(context, payer, ride, replacement, provesCard) {
  if (paymentStatusOf(ride) === 'FAILED' || (isUpcoming(ride) && (provesCard || ride.payment.hold))) {
    return editRide(context, payer, { id: ride.id }, { paymentMethodId: replacement.id });
  }
  // Nothing is held, or the hold is being captured; the replacement pays for whatever follows.
  return withRides(context, async ({ write, lockRide, save }) => {
    keepCard(write, replacement);
    const current = await lockRide(ride.id);
    if (current?.payment.methodId === ride.payment.methodId)
      await save(current, withCard(current, replacement));
  });
}

/**
 * Moves the soonest ride alone, so that a bad replacement changes nothing. If it stops part of the way,
 * its refusal says how many moved and which are left.
 * @param {Context} context
 * @param {Payer} payer
 * @param {Card} card
 * @param {Card} replacement
 */
async function moveRides(context, payer, card, replacement) {
  const stopAt = performance.now() + LONGEST_MOVE;
  const left = await dependentRides(context.db, card);
  let moved = 0;
  while (left.length > 0 && performance.now() < stopAt) {
    const isFirst = moved === 0;
    const results = await Promise.allSettled(
      left.splice(0, isFirst ? 1 : MOVED_AT_ONCE).map(async (ride) => {
        if (isFirst) await tryOnOtherAccounts(context, payer, [ride, ...left], replacement);
        return moveRide(context, payer, ride, replacement, isFirst);
      }),
    );
    moved += results.filter(({ status }) => status === 'fulfilled').length;
    const failure = results.find((result) => result.status === 'rejected')?.reason;
    if (!failure) continue;
    if (failure instanceof Problem && failure.code !== 'UNAVAILABLE') {
      Object.assign(failure.details, {
        moved,
        reservations: (await dependentRides(context.db, card)).map(reservationOf),
      });
    }
    throw failure;
  }
  return moved;
}

/**
 * @param {Context} context
 * @param {Payer} payer
 * @param {{ id: string, replacementId?: string }} request
 */
export async function removeCard(context, payer, { id, replacementId }) {
  const { db, jobs, now } = context;
  const { userId } = payer;
  const card = await riderCard(db, userId, id);
  const replacement =
    replacementId && replacementId !== id && (await riderCard(db, userId, replacementId, 'replacementId'));
  const moved = replacement ? await moveRides(context, payer, card, replacement) : 0;

  await jobs.commitWith(async (trx, queued) => {
    const rider = await lockRider(trx, userId);
    const left = await dependentRides(trx, card);
    if (left.length > 0) throw new Problem('CARD_IN_USE', { moved, reservations: left.map(reservationOf) });

    const others = (await cardsOf(trx, userId)).filter((other) => other.id !== id);
    const good = others.filter((other) => !hasExpired(other, now()));
    const heirId =
      [replacementId, rider.defaultPaymentMethodId, good.at(-1)?.id, others.at(-1)?.id].find((wanted) =>
        others.some((other) => other.id === wanted),
      ) ?? null;
    await trx
      .updateTable('cards')
      .set({ removedAt: iso(now()), replacementId: heirId })
      .where('id', '=', id)
      .where('removedAt', 'is', null)
      .execute();
    if (rider.defaultPaymentMethodId === id) await setDefaultCard(trx, userId, heirId);
    if (heirId) queued.push({ name: 'unvault', data: { token: card.processorToken } });
  });
}

/**
 * Forgets a removed card once no ride that ended before its removal can be charged any more.
 * @param {Context} context
 */
export async function purgeRemovedCards({ jobs, uptime, now }) {
  const since = extrasOpenSince(await uptime.beat(), now());
  await jobs.commitWith(async (trx, queued) => {
    const purged = await trx
      .deleteFrom('cards')
      .where('removedAt', 'is not', null)
      .where(
        sql`not ${hasChargeableRide('cards.userId', since, sql`"closedAt" <= "cards"."removedAt"`)}`.$castTo(),
      )
      .returning('processorToken as token')
      .execute();
    for (const data of purged) queued.push({ name: 'unvault', data });
  });
}
