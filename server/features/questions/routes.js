/** @import { Api } from 'fastify' */
/** @import { Context } from '../../context.js' */
import Type from 'typebox';
import { TEXT_RULES } from '../../../src/shared/rules/inputs.js';
import { questionShape } from '../../../src/shared/rules/shapes/conversations.js';
import { shape, typed } from '../../../src/shared/rules/shapes/parts.js';
import { idInPath, ownIdInput } from '../../platform/http/fields.js';
import { ownedBy } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { findRide } from '../rides/store.js';
import { questionsOf } from './questions.js';

const LIST = {
  operationId: 'listQuestions',
  params: idInPath,
  response: { 200: shape({ questions: Type.Array(questionShape) }) },
};
const ASK = {
  operationId: 'askQuestion',
  params: idInPath,
  body: Type.Object({
    id: ownIdInput,
    kind: questionShape.properties.kind,
    text: typed(TEXT_RULES.question),
  }),
  response: { 200: questionShape },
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
