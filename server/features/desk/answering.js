// The desk's two ways to close a rider's question.
/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Form, Task } from './acting.js' */
import { found, Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { queueNotices } from '../mail/outbox.js';
import { NEEDS_ANSWER, questionsOf } from '../questions/questions.js';
import { noticesAbout } from '../rides/news.js';
import { findRideAndRider } from '../rides/store.js';
import { answerIn, idIn, REASON, reasonIn } from './typed.js';
import { summaryOf } from './words.js';

const answered = () =>
  new Problem('VERSION_STALE', { message: 'Nothing was sent: a colleague has answered this already' });

/**
 * @param {Database} db
 * @param {FastifyRequest} request
 * @param {Form} form
 */
async function questionIn(db, request, form) {
  const [rideId, id] = [idIn(request.params), idIn({ id: form.question })];
  const row = found(await findRideAndRider(db, rideId));
  const question = found(
    await questionsOf(db, rideId).select('bouncedAt').where('id', '=', id).executeTakeFirst(),
  );
  return {
    row,
    question,
    page: { back: `/desk/rides/${rideId}`, ride: summaryOf(row), quote: question.text },
    about: { userId: row.record.userId, rideId },
    /** @param {Database} trx */
    update: (trx) =>
      trx.updateTable('questions').where('rideId', '=', rideId).where('id', '=', id).returning('id'),
  };
}

/** @type {(context: Context, request: FastifyRequest, form: Form) => Promise<Task>} */
export async function answerTask({ db, jobs, now, topics }, request, form) {
  const { row, question, page, about, update } = await questionIn(db, request, form);
  const isAnswered = question.answer !== null && !question.bouncedAt;
  const hint = 'Sent as you write it, and shown in the app.';
  return {
    title: 'Answer by email',
    isOutdated: isAnswered,
    ...page,
    fields: [{ name: 'answer', label: 'Answer', value: question.answer ?? '', isLong: true, hint }],
    preview() {
      if (isAnswered) throw answered();
      answerIn(form);
      return { button: 'Send the answer', effect: `This goes to ${row.email}. No money moves.` };
    },
    commit: (record) =>
      jobs.commitWith(async (trx, queued) => {
        const answer = answerIn(form);
        if (!(await record(trx, { reason: answer, ...about }))) return;
        const open = update(trx).set({ answer, answeredAt: iso(now()), bouncedAt: null });
        if (!(await open.where(NEEDS_ANSWER).executeTakeFirst())) throw answered();
        const facts = { questionId: question.id, at: now() };
        await queueNotices(trx, queued, noticesAbout(topics, 'answer', row.record, facts));
      }),
  };
}

/** @type {(context: Context, request: FastifyRequest, form: Form) => Promise<Task>} */
export async function toldTask({ db }, request, form) {
  const { question, page, about, update } = await questionIn(db, request, form);
  return {
    title: 'Mark as told another way',
    isOutdated: !question.bouncedAt,
    ...page,
    fields: [REASON],
    preview() {
      if (!question.bouncedAt) throw answered();
      reasonIn(form);
      return {
        button: 'Mark as told',
        effect: 'The question leaves the desk. Nobody is emailed, and no money moves.',
      };
    },
    commit: (record) =>
      db.transaction().execute(async (trx) => {
        if (!(await record(trx, { reason: reasonIn(form), ...about }))) return;
        const told = update(trx).set({ bouncedAt: null }).where('bouncedAt', 'is not', null);
        if (!(await told.executeTakeFirst())) throw answered();
      }),
  };
}
