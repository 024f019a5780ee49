import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { sumOf } from '../../../src/shared/rules/money.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { useStack } from '../../support/useStack.js';

describe('what the desk gives back', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join() } });

  /** What the gateway has moved for the ride, in cents. `kind` is "captured" or "refunded". */
  async function moved(ride, kind) {
    const entries = (await stack.money(ride)).map((entry) => entry.split(' '));
    return sumOf(
      entries.filter(([is]) => is === kind).map(([, amount]) => ({ amount: Math.round(amount * 100) })),
    );
  }

  test('a second refund adds to one that is still waiting for settlement', async () => {
    const { rider, ride } = await stack.booked({ events: ['ASSIGNED', 'COMPLETED'] });
    const desk = await signInAtDesk(stack);
    await desk.act(ride, 'refund', { amount: '10' });
    await desk.act(ride, 'refund', { amount: '15' });
    assert.deepEqual(
      [await moved(ride, 'refunded'), (await rider.ride(ride)).charge.refundPending],
      [0, 2500],
    );

    await stack.advance(DAY + MINUTE);
    const { refunds, refundPending } = (await rider.ride(ride)).charge;
    assert.deepEqual([await moved(ride, 'refunded'), sumOf(refunds), refundPending], [2500, 2500, 0]);
  });

  test('a second waiver adds to the first, and neither debt is ever charged', async () => {
    const { rider, ride } = await stack.booked({ events: ['ASSIGNED', 'COMPLETED'] });
    const desk = await signInAtDesk(stack);
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline', ride: ride.id });
    for (const extra of [
      { kind: 'TOLL', amount: 700 },
      { kind: 'STOP', amount: 500 },
    ]) {
      await stack.drive(ride, { extras: [extra] });
      assert.equal((await rider.ride(ride)).charge.due, extra.amount);
      await desk.act(ride, 'write-off');
      await stack.drain();
    }

    await stack.heal();
    await stack.advance(2 * DAY);
    const { total, due } = (await rider.ride(ride)).charge;
    assert.deepEqual(
      [total, due, await moved(ride, 'captured'), await moved(ride, 'refunded')],
      [ride.fare.total, 0, ride.fare.total, 0],
    );
  });
});
