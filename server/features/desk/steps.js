// A browser cannot go back to the answer to a POST, and neither a cache nor an address should hold what staff typed.
// So each answer is kept with the session, and the browser is sent to fetch it.
/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Form, Task } from './acting.js' */
import { v7 as newId } from 'uuid';
import { UUID } from '../../platform/ids.js';
import { Problem } from '../../platform/problem.js';
import { iso } from '../../platform/time.js';
import { formOf } from '../pages/page.js';
import { auditRecords } from './audit.js';
import { tokenHashOf } from './signIn.js';
import { messageOf } from './typed.js';

/**
 * @typedef {(context: Context, request: FastifyRequest, form: Form) => Promise<Task>} TaskFor
 *
 * @typedef {object} Step With neither a preview nor a refusal, it is the form.
 * @property {Form} form
 * @property {ReturnType<Task['preview']>} [preview]
 * @property {{ status: number, message: string, field?: unknown }} [refusal]
 */

/** What a form says of the page that it began on. */
const CARRIED = ['seen', 'question'];

/** @param {FastifyRequest} request */
const pathOf = ({ url }) => url.split('?')[0];

/**
 * @param {Form} form
 * @param {string[]} names
 * @returns {Form}
 */
const only = (form, names) =>
  Object.fromEntries(Object.entries(form).filter(([name]) => names.includes(name)));

/** @param {FastifyRequest} request A ride's questions share a path, and each has its own steps. */
const subjectOf = (request) => `${pathOf(request)}?${formOf(request).question ?? ''}`;

/** @param {Task} task */
const namesIn = ({ fields }) => fields.map(({ name }) => name);

/**
 * Acts once, however often it is sent. The act's earlier steps are forgotten with it.
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {Task} task
 * @param {string} id
 */
const commit = ({ now }, request, task, id) =>
  task.commit(async (trx, particulars) => {
    await trx
      .deleteFrom('deskSteps')
      .where('tokenHash', '=', tokenHashOf(request))
      .where('path', '=', subjectOf(request))
      .execute();
    const added = trx
      .insertInto('audit')
      .values({ id, at: iso(now()), staff: request.staff, act: task.title, ...particulars })
      .onConflict((conflict) => conflict.doNothing());
    return (await added.returning('id').executeTakeFirst()) !== undefined;
  });

/**
 * @param {Context} context
 * @param {TaskFor} taskFor
 * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
 */
export const takeStep = (context, taskFor) => async (request, reply) => {
  const form = formOf(request);
  const task = await taskFor(context, request, form);

  /** @param {Omit<Step, 'form'>} answer */
  async function leadTo(answer) {
    const [id, path] = [newId(), pathOf(request)];
    const step = { form: only(form, namesIn(task)), ...answer };
    await context.db
      .insertInto('deskSteps')
      .values({ id, tokenHash: tokenHashOf(request), path: subjectOf(request), step })
      .execute();
    const query = new URLSearchParams({ ...only(form, CARRIED), step: id });
    return reply.redirect(`${path}?${query}`, 303);
  }

  if ('change' in form) return leadTo({});
  const { confirmation = '' } = form;
  try {
    if (!UUID.test(confirmation)) {
      // A plan has the whole ride in it too.
      const { button, effect, amount = 0, basis = '' } = task.preview();
      return leadTo({ preview: { button, effect, amount, basis } });
    }
    await commit(context, request, task, confirmation);
    return reply.redirect(`${task.back}?done=${confirmation}`, 303);
  } catch (error) {
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    return leadTo({
      refusal: { status: error.status, message: messageOf(error), field: error.details.field },
    });
  }
};

/**
 * A confirmation's id is its step's, and becomes its audit record's.
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {string} id
 */
async function findStep({ db }, request, id) {
  if (!UUID.test(id)) return {};
  const [kept, done] = await Promise.all([
    db
      .selectFrom('deskSteps')
      .select('step')
      .where('id', '=', id)
      .where('tokenHash', '=', tokenHashOf(request))
      .where('path', '=', subjectOf(request))
      .executeTakeFirst(),
    auditRecords(db).where('audit.id', '=', id).executeTakeFirst(),
  ]);
  return { step: /** @type {Step | undefined} */ (kept?.step), done };
}

/**
 * @param {Context} context
 * @param {TaskFor} taskFor
 * @returns {(request: FastifyRequest, reply: FastifyReply) => Promise<unknown>}
 */
export const showStep = (context, taskFor) => async (request, reply) => {
  const { step: id, ...query } = formOf(request);
  const { step, done } = id === undefined ? { step: { form: {} } } : await findStep(context, request, id);
  const { preview, refusal } = /** @type {Partial<Step>} */ (step ?? {});
  const form = /** @type {Form} */ ({ ...query, ...step?.form });
  const task = await taskFor(context, request, form);
  if (done || !step || (task.isOutdated && !preview && !refusal))
    return reply.view('desk/views/actOver', { ...task, done });

  return reply.code(refusal?.status ?? 200).view('desk/views/act', {
    ...task,
    path: pathOf(request),
    fields: task.fields.map((field) => ({ ...field, value: form[field.name] ?? field.value })),
    carried: only(form, CARRIED),
    confirm: preview && {
      ...preview,
      fields: { ...step.form, confirmation: id, agreed: preview.amount, basis: preview.basis },
    },
    problem: refusal?.message,
    faulty: refusal?.field,
    isOvertaken: refusal?.status === 409,
  });
};
