// A backup is restored over rides that have ended, been corrected and been waived since. Nobody may pay more or
// less for it, though dispatch resends everything and nobody comes to the desk.
import { DAY, MINUTE } from '../../src/shared/rules/limits.js';
import { sumOf } from '../../src/shared/rules/money.js';
import { ok } from '../support/clients.js';
import { inParallel } from '../support/processes.js';
import { netOf } from './audit.js';
import { auditExport, documentsIn } from './auditAccounts.js';
import { namesOf } from './faults.js';

const AT_ONCE = 48;

async function ledgerByRide(world) {
  const ledger = await ok(world.sandbox('GET', '/transactions'));
  const byRide = new Map();
  for (const transaction of ledger) {
    const id = transaction.orderId.slice(0, 36);
    byRide.set(id, [...(byRide.get(id) ?? []), transaction]);
  }
  return { ledger, of: ({ id }) => byRide.get(id) ?? [] };
}

/**
 * `recent` are stories that have yet to begin, and `settleAndAudit` judges them before the restore.
 * Gives the faults, and how many rides waited for the desk.
 */
export async function restoreBackup(world, { earlier, recent, settleAndAudit }) {
  const each = (stories, act) => inParallel(stories.length, AT_ONCE, (index) => act(stories[index], index));
  await world.startShift();
  await each(recent, (story, index) => story.beginBeforeBackup(index % 2 === 0));
  await world.calm();
  const dump = world.backUp();

  const booked = recent.filter((story) => story.booked);
  await world.misbehave();
  await each(booked, (story) => story.goOnAfterBackup());
  const { faults } = await settleAndAudit([...earlier, ...recent]);
  await world.startShift();
  const [before, issued] = [await ledgerByRide(world), await documentsIn(world)];

  await world.restore(dump);
  await world.misbehave();
  await each(booked, (story) => story.resendAll());
  await world.calm();
  await world.advance(11 * MINUTE);
  const held = (await each(booked, (story) => story.read())).filter(
    ({ charge }) => charge.extrasInReview,
  ).length;
  for (const pause of [14 * DAY, DAY]) await world.advance(pause);

  const after = await ledgerByRide(world);
  const all = [...earlier.filter((story) => story.booked), ...booked];
  await each(all, async (story) => {
    const { status, charge } = await story.read();
    const paid = netOf(after.of(story));
    const found = {
      'a restore changed what was paid': paid !== netOf(before.of(story)),
      'restored receipt is not the ledger': paid !== sumOf(charge.payments) - sumOf(charge.refunds),
      'left hanging after a restore': charge.due + charge.refundPending > 0 || charge.extrasInReview,
      'restored ride never ended': booked.includes(story) && status !== 'COMPLETED',
      'hold left after a restore': after.of(story).some((transaction) => transaction.status === 'authorized'),
    };
    faults.push(
      ...namesOf(found).map(
        (name) =>
          `${name}: ${story.id} ${JSON.stringify([charge.lines, before.of(story), after.of(story)].map((list) => list.map(({ kind, type, status, amount }) => [kind ?? type, status, amount].join(' '))))}`,
      ),
    );
  });

  await world.startShift();
  const known = new Map(issued.map((row) => [row.number, row]));
  for (const { number, receipt, sale, refund } of await documentsIn(world)) {
    const old = known.get(number);
    if (old && String([old.receipt, old.sale, old.refund]) !== String([receipt, sale, refund]))
      faults.push(`number given again after a restore: ${number}`);
  }
  return { faults: [...faults, ...(await auditExport(world, after.ledger))], held };
}
