// Every act takes the same three steps: a form with a reason, a confirmation, and one commit with its audit record.
/** @import { Api, FastifyRequest } from 'fastify' */
/** @import { Context } from '../../context.js' */
/** @import { Database, Tables } from '../../platform/database/tables.js' */
/** @import { Ride } from '../rides/record.js' */
/** @import { Act, Field } from './acts/act.js' */
import { emailField } from '../../../src/shared/rules/inputs.js';
import { found, Problem } from '../../platform/problem.js';
import { repayDebt } from '../account/debts.js';
import { isInDoubt, readSnapshot } from '../payments/calls.js';
import { riderWithEmail } from '../riders/riders.js';
import { findRideAndRider, withRides } from '../rides/store.js';
import { ACTS } from './acts/all.js';
import { answerTask, toldTask } from './answering.js';
import { showStep, takeStep } from './steps.js';
import { idIn, REASON, reasonIn, refusal } from './typed.js';
import { money, summaryOf } from './words.js';

/**
 * @typedef {Record<string, string | undefined>} Form
 * @typedef {Pick<Tables['audit'], 'reason'> & Partial<Pick<Tables['audit'], 'amount' | 'currency' | 'userId' | 'rideId'>>} Particulars
 * @typedef {(trx: Database, particulars: Particulars) => Promise<boolean>} Recorder Gives false if this form has been acted on already.
 *
 * @typedef {object} Task
 * @property {string} title
 * @property {string} back Where it leads once it is done.
 * @property {(Field & { isLong?: boolean })[]} fields
 * @property {object} [ride]
 * @property {string} [quote]
 * @property {boolean} [isOutdated] What its form was opened on has changed since.
 * @property {() => { button: string, effect: string, amount?: number, basis?: string }} preview Refuses a form that will not do.
 * @property {(record: Recorder) => Promise<unknown>} commit
 */

const overtaken = () =>
  new Problem('VERSION_STALE', {
    message:
      'Nothing was done: this ride changed after you opened it, perhaps by a colleague. Look at it again first',
  });

/**
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {Form} form
 * @returns {Promise<Task>}
 */
async function rideTask(context, request, form) {
  const id = idIn(request.params);
  const name = Object(request.params).act;
  const act = found(Object.hasOwn(ACTS, name) ? ACTS[name] : null);
  const row = found(await findRideAndRider(context.db, id));

  /**
   * `seen` counts the desk's acts as of the page that this one began on, so two people cannot both act on what they saw.
   * @param {Ride} ride
   */
  const isOvertaken = (ride) => form.seen !== String(ride.deskActs) || !act.isOffered(ride, context.now());

  /** @param {Ride} ride */
  function planFor(ride) {
    if (isOvertaken(ride)) throw overtaken();
    return { ...act.plan(ride, form, context.now()), reason: reasonIn(form) };
  }

  return {
    title: act.title,
    back: `/desk/rides/${id}`,
    ride: summaryOf(row),
    isOutdated: isOvertaken(row.record),
    fields: [...(act.fields?.(row.record) ?? []), REASON],
    preview: () => planFor(row.record),
    commit: (record) =>
      withRides(context, async ({ trx, lockRide, save }) => {
        const ride = found(await lockRide(id));
        const {
          userId,
          bill: { fare },
        } = ride;
        const amount = Number(form.agreed) || 0;
        if (
          !(await record(trx, {
            reason: reasonIn(form),
            amount,
            currency: fare.currency,
            userId,
            rideId: id,
          }))
        )
          return;
        const plan = planFor(ride);
        if (plan.amount !== amount || (plan.basis ?? '') !== (form.basis ?? '')) throw overtaken();
        if (act.needsGatewayAtRest && (await readSnapshot(trx, id)).calls.some(isInDoubt)) {
          throw new Problem('VERSION_STALE', {
            message:
              'Nothing was done: a refund is with the gateway, and may yet reach the card. Look again in a few minutes',
          });
        }
        await save(ride, { ...plan.after, deskActs: ride.deskActs + 1 });
      }),
  };
}

/**
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {Form} form
 * @returns {Promise<Task>}
 */
async function debtTask({ db, now }, request, form) {
  const id = idIn(request.params);
  const debt = await db
    .selectFrom('debts')
    .select(['receiptNumber', 'amount', 'currency'])
    .where('id', '=', id)
    .executeTakeFirst();
  const gone = () =>
    new Problem('VERSION_STALE', { message: 'Nothing was done: this has been repaid already' });
  return {
    title: 'Mark as repaid another way',
    isOutdated: !debt,
    back: '/desk/audit',
    fields: [REASON],
    preview() {
      if (!debt) throw gone();
      reasonIn(form);
      return {
        button: `Record ${money(debt.amount, debt.currency)} as repaid`,
        effect: `The refund on receipt ${debt.receiptNumber} leaves the desk, and gets its credit note. No money moves, and nobody is emailed.`,
      };
    },
    commit: (record) =>
      db.transaction().execute(async (trx) => {
        const particulars = { reason: reasonIn(form), amount: debt?.amount, currency: debt?.currency };
        if ((await record(trx, particulars)) && !(await repayDebt(trx, id, now()))) throw gone();
      }),
  };
}

/**
 * @param {Context} context
 * @param {FastifyRequest} _request
 * @param {Form} form
 * @returns {Promise<Task>}
 */
async function liftTask({ db, limits }, _request, form) {
  function read() {
    if (!emailField.isValidSync(form.email ?? ''))
      throw refusal('Enter an email address such as name@example.com', 'email');
    return { email: emailField.cast(form.email), reason: reasonIn(form) };
  }
  return {
    title: 'Lift a sign-in limit',
    back: '/desk/audit',
    fields: [{ name: 'email', label: "The rider's email", value: '' }, REASON],
    preview: () => ({
      button: 'Lift the limit',
      effect: `${read().email} can ask for codes and try them again at once. So can anyone who is guessing at that account, so be sure of who is asking. No money moves.`,
    }),
    commit: (record) =>
      db.transaction().execute(async (trx) => {
        const { email, reason } = read();
        if (await record(trx, { reason, userId: (await riderWithEmail(trx, email))?.id }))
          await limits.lift(trx, email);
      }),
  };
}

/**
 * @param {Api} desk
 * @param {Context} context
 */
export function actRoutes(desk, context) {
  const tasks = {
    '/rides/:id/answer': answerTask,
    '/rides/:id/told': toldTask,
    '/rides/:id/:act': rideTask,
    '/debts/:id/repaid': debtTask,
    '/sign-in-limit': liftTask,
  };
  for (const [url, taskFor] of Object.entries(tasks)) {
    desk.get(url, { config: { desk: true } }, showStep(context, taskFor));
    desk.post(url, { config: { desk: true } }, takeStep(context, taskFor));
  }
}
