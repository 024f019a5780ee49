/** @import { Place } from '../../../src/shared/rules/types.js' */
/** @import { Database } from '../../platform/database/tables.js' */
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { found, Problem } from '../../platform/problem.js';
import { lockRider } from '../riders/riders.js';

/**
 * @param {Database} db
 * @param {string} userId
 */
export const listPlaces = (db, userId) =>
  db
    .selectFrom('savedPlaces')
    .select(['id', 'userId', 'label', 'address', 'lat', 'lng', 'timezone', 'countryCode'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();

/**
 * @param {{ label: string }[]} others
 * @param {string} wanted
 */
function refuseIfTaken(others, wanted) {
  if (others.some(({ label }) => label.toLowerCase() === wanted.toLowerCase())) {
    throw new Problem('LABEL_TAKEN', { field: 'label' });
  }
}

/**
 * @param {Database} db
 * @param {string} userId
 * @param {Place & { label: string }} place
 */
export const savePlace = (db, userId, place) =>
  db.transaction().execute(async (trx) => {
    await lockRider(trx, userId);
    const others = await listPlaces(trx, userId);
    refuseIfTaken(others, place.label);
    if (others.length >= LIMITS.savedPlaces) throw new Problem('TOO_MANY_PLACES');
    const saved = { ...place, id: newId(), userId };
    await trx.insertInto('savedPlaces').values(saved).execute();
    return saved;
  });

/**
 * @param {Database} db
 * @param {string} userId
 * @param {{ id: string, label: string }} change
 */
export const renamePlace = (db, userId, { id, label }) =>
  db.transaction().execute(async (trx) => {
    await lockRider(trx, userId);
    const places = await listPlaces(trx, userId);
    const place = found(places.find((each) => each.id === id));
    refuseIfTaken(
      places.filter((other) => other !== place),
      label,
    );
    await trx.updateTable('savedPlaces').set({ label }).where('id', '=', id).execute();
    return { ...place, label };
  });

/**
 * @param {Database} db
 * @param {string} userId
 * @param {string} id
 */
export const removePlace = async (db, userId, id) =>
  found(
    await db
      .deleteFrom('savedPlaces')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirst(),
  );
