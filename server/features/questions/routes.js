/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import { object } from 'yup';
import { questionField } from '../../../src/shared/rules/inputs.js';
import { idParams, ownIdField, textField } from '../../platform/http/input.js';
import { instant, listOf, oneOf, orNull, shape, text } from '../../platform/http/schemas.js';
import { ownedBy } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { findRide } from '../rides/store.js';
import { questionsOf } from './questions.js';

const KINDS = /** @type {const} */ (['LOST_ITEM', 'CHARGE']);
const questionReply = shape({
  id: text,
  kind: oneOf(KINDS),
  text,
  at: instant,
  answer: orNull(text),
  answeredAt: orNull(instant),
});

const LIST = { params: idParams, response: { 200: shape({ questions: listOf(questionReply) }) } };
const ASK = {
  params: idParams,
  body: object({ id: ownIdField, kind: textField.oneOf(KINDS).required(), text: questionField }),
  response: { 200: questionReply },
};

/**
 * @param {Api} api
 * @param {Context} context
 */
export function questionRoutes(api, { db, limits, now }) {
  api.get('/reservations/:id/questions', { schema: LIST }, async ({ userId, params }) => {
    const ride = ownedBy(await findRide(db, params.id), userId);
    return { questions: await questionsOf(db, ride.id).execute() };
  });

  api.post('/reservations/:id/questions', { schema: ASK }, async ({ userId, params, body }) => {
    const { id: rideId } = ownedBy(await findRide(db, params.id), userId);
    const asked = questionsOf(db, rideId).where('id', '=', body.id);
    const repeated = await asked.executeTakeFirst();
    if (repeated) return repeated;
    await limits.spend('questionsPerRider', userId);
    await db
      .insertInto('questions')
      .values({ rideId, ...body, at: iso(now()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return asked.executeTakeFirstOrThrow();
  });
}
