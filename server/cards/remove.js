/** @import { Context } from '../context.js' */
/** @import { Database } from '../database/tables.js' */
/** @import { Card } from './cards.js' */
import { canChangeCard } from '../../src/shared/rules/changes.js';
import { lockRider } from '../account/riders.js';
import { ownedBy, Problem } from '../problem.js';
import { editRide } from '../rides/edit.js';
import { changeRide } from '../rides/store.js';
import { reservationOf } from '../rides/view.js';
import { findCard, listCards, setDefaultCard } from './cards.js';
import { faceOf } from './face.js';

/**
 * @param {Database} db
 * @param {Card} card
 */
async function dependentRides(db, card) {
  const rows = await db
    .selectFrom('rides')
    .select('record')
    .where('userId', '=', card.userId)
    .where(({ not }) => not('settled'))
    .orderBy('pickupAt')
    .execute();
  return rows
    .filter(({ record }) => record.paymentMethodId === card.id)
    .map(({ record }) => reservationOf(record));
}

/**
 * @param {Context} context
 * @param {Card} card
 * @param {Card} replacement
 */
async function moveRides(context, card, replacement) {
  const paymentMethodId = replacement.id;
  for (const ride of await dependentRides(context.db, card)) {
    if (canChangeCard(ride))
      await editRide(context, { id: ride.id, userId: card.userId }, { paymentMethodId });
    // Its hold is being captured; the replacement pays for whatever that leaves.
    else
      await changeRide(context, ride.id, (current) => ({
        ...current,
        paymentMethodId,
        card: faceOf(replacement),
      }));
  }
}

/**
 * @param {Context} context
 * @param {{ userId: string, id: string, replacementId?: string }} request
 */
export async function removeCard(context, { userId, id, replacementId }) {
  const card = ownedBy(await findCard(context.db, id), userId);
  if (replacementId && replacementId !== id) {
    await moveRides(context, card, ownedBy(await findCard(context.db, replacementId), userId));
  }
  return context.jobs.commitWith(async (trx, jobs) => {
    const rider = await lockRider(trx, userId);
    const reservations = await dependentRides(trx, card);
    if (reservations.length > 0) throw new Problem('CARD_IN_USE', { reservations });

    await trx.deleteFrom('cards').where('id', '=', id).execute();
    jobs.push({ name: 'unvault', data: { token: card.processorToken } });
    const others = await listCards(trx, userId);
    const heir = others.find((other) => other.id === replacementId) ?? others.at(-1);
    if (heir && rider.defaultPaymentMethodId === id) await setDefaultCard(trx, userId, heir.id);
  });
}
