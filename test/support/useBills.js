import assert from 'node:assert/strict';
import { DAY, HOUR } from '../../src/shared/rules/limits.js';
import { fromDecimal, sumOf } from '../../src/shared/rules/money.js';
import { localeFor } from '../../src/shared/text/locale.js';
import { receiptOf } from '../../src/shared/text/receiptOf.js';
import { csvRows } from './accounts.js';
import { ok } from './clients.js';
import { signInAtDesk, STAFF } from './desk.js';
import { useStack } from './useStack.js';

export const extra = (kind, amount, more) => ({ extras: [{ kind, amount }], ...more });
export const toll = (amount, more) => extra('TOLL', amount, more);

/** A stack with staff, and the ways of reading a ride's money. */
export function useBills(env) {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join(), ...env } });
  let shift = null;

  /** Signs in again only when the working day is over, since codes are limited. */
  async function desk() {
    if (!shift || (await shift.open('/desk')).url !== '/desk') shift = await signInAtDesk(stack);
    return shift;
  }

  const rows = async (file, { charge }) =>
    (await csvRows(await desk(), file, Date.now(), stack.now())).filter(
      ({ receipt }) => receipt === charge.receiptNumber,
    );

  return Object.assign(stack, {
    desk,
    rows,
    async act(ride, name, typed) {
      const page = await (await desk()).act(ride, name, typed);
      await stack.drain();
      return page;
    },
    settle: () => stack.advance(2 * HOUR),
    decline: (ride, operation, more) =>
      stack.fault({ service: 'braintree', operation, mode: 'decline', ride: ride.id, ...more }),
    isListed: async (matter, text) => (await (await desk()).open(`/desk?only=${matter}`)).text.includes(text),
    receipt: async (rider, ride) => receiptOf(localeFor('en', 'en-US'), await rider.ride(ride)),

    /** The rider's mail about a ride, as subjects and texts. */
    async mailAbout({ email }, { reference }) {
      await stack.drain();
      return (await stack.mail(email)).filter(({ subject, text }) => (subject + text).includes(reference));
    },

    /** Once all has settled, the ledger, receipt, statement and export give this amount, and nothing hangs. */
    async assertPaid({ rider, ride }, amount) {
      await stack.advance(DAY / 8);
      const minor = (decimal) => fromDecimal(decimal, ride.fare.currency);
      const taken = (await stack.ledger(ride)).filter(({ status }) => /^(submitted|settled)/.test(status));
      const { charge } = await rider.ride(ride);
      const { rides } = await ok(rider.api('GET', `/me/statements/${ride.pickupLocal.slice(0, 7)}`));
      const statement = rides.find(({ id }) => id === ride.id);
      assert.deepEqual(
        {
          ledger: sumOf(
            taken.map((each) => ({ amount: minor(each.amount) * (each.type === 'sale' ? 1 : -1) })),
          ),
          receipt: sumOf(charge.payments) - sumOf(charge.refunds),
          statement: statement.total + statement.refunds,
          export: sumOf(
            (await rows('export', ride)).map(({ sale, refund }) => ({ amount: minor(sale) - minor(refund) })),
          ),
          hanging: [charge.due, charge.refundPending, statement.notYetRefunded],
        },
        { ledger: amount, receipt: amount, statement: amount, export: amount, hanging: [0, 0, 0] },
      );
    },
  });
}
