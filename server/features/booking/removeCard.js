/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Card } from '../cards/cards.js' */
/** @import { Payer } from '../cards/payer.js' */
/** @import { Ride } from '../rides/record.js' */
import { sql } from 'kysely';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { cardsOf, keepCard, riderCard, setDefaultCard } from '../cards/cards.js';
import { lockRider } from '../riders/riders.js';
import { awaitsItsEnding, paymentStatusOf } from '../rides/charge.js';
import { extrasOpenSince } from '../rides/deadlines.js';
import { cardFields } from '../rides/lifecycle.js';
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
  (await unsettledRidesOf(db, card.userId)).filter((ride) => ride.paymentMethodId === card.id);

/**
 * @param {Context} context
 * @param {Payer} payer
 * @param {Ride} ride
 * @param {Card} replacement
 * @param {boolean} provesCard A ride that needs no hold yet gets one all the same, to show that the card works.
 */
function moveRide(context, payer, ride, replacement, provesCard) {
  const isUpcoming = isOpen(ride.status) && !awaitsItsEnding(ride);
  if (paymentStatusOf(ride) === 'FAILED' || (isUpcoming && (provesCard || ride.payment.hold))) {
    return editRide(context, payer, { id: ride.id }, { paymentMethodId: replacement.id });
  }
  // Nothing is held, or the hold is being captured; the replacement pays for whatever follows.
  return withRides(context, async ({ write, lockRide, save }) => {
    keepCard(write, replacement);
    const current = await lockRide(ride.id);
    if (current?.paymentMethodId === ride.paymentMethodId)
      await save(current, { ...current, ...cardFields(replacement) });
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
      left
        .splice(0, isFirst ? 1 : MOVED_AT_ONCE)
        .map((ride) => moveRide(context, payer, ride, replacement, isFirst)),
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
    const heirId =
      [replacementId, rider.defaultPaymentMethodId, others.at(-1)?.id].find((wanted) =>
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
