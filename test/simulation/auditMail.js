// A mail that is sent again keeps its Message-ID, by which a mail program shows it once.
import { inParallel } from '../support/processes.js';
import { TAKEN } from './audit.js';
import { namesOf } from './faults.js';

const SAYS = {
  charged: /We have charged \D*([\d,.]*\d)/,
  withdrawn: /withdrawn a charge of \D*([\d,.]*\d)/,
  refunded: /([\d,.]*\d) is on its way back/,
};

/** What is left of `amounts` once each of `others` has been struck off once. */
const without = (amounts, others) =>
  others.reduce(
    (left, amount) => (left.includes(amount) ? left.toSpliced(left.indexOf(amount), 1) : left),
    amounts,
  );

function receiptFaults(mails, transactions) {
  const said = (pattern) =>
    mails.flatMap(({ text }) => pattern.exec(text)?.[1] ?? []).map((sum) => Number(sum.replaceAll(',', '')));
  const moved = (kind) =>
    transactions.filter(({ type }) => type === kind).map(({ amount }) => Number(amount));
  const [charged, withdrawn, refunded] = Object.values(SAYS).map(said);
  // Sales that were made together share an email.
  const cents = (amounts) => Math.round(100 * amounts.reduce((sum, amount) => sum + amount, 0));
  return {
    'emails of charges are not the ledger': cents(charged) - cents(withdrawn) !== cents(moved('sale')),
    'refund without its email': without(moved('credit'), refunded).length > 0,
    'email of a refund that was not made': without(refunded, moved('credit')).length > 0,
  };
}

/** Compares each rider's inbox with the gateway's ledger. */
export async function auditMail(world, riders, { rides, ledger }) {
  await world.deliverMail();
  const taken = new Map(rides.map(({ id }) => [id, []]));
  for (const transaction of ledger)
    if (TAKEN.includes(transaction.status)) taken.get(transaction.orderId.slice(0, 36))?.push(transaction);

  const totals = { sent: 0, repeated: 0, faults: [] };
  await inParallel(riders.length, 8, async (index) => {
    const { email, user } = riders[index];
    const inbox = await world.mail(email);
    const mails = [...new Map(inbox.map((mail) => [mail.messageId, mail])).values()];
    totals.sent += mails.length;
    totals.repeated += inbox.length - mails.length;
    for (const { id, charge } of rides.filter(({ userId }) => userId === user.id)) {
      const own = mails.filter(({ text }) => text.includes(charge.receiptNumber));
      totals.faults.push(...namesOf(receiptFaults(own, taken.get(id))).map((name) => `${name}: ${id}`));
    }
  });
  return totals;
}
