import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { useStack } from '../../support/useStack.js';

describe('"Close as completed"', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join() } });

  for (const status of ['ASSIGNED', 'ARRIVED']) {
    test(`is neither offered nor taken before the pickup time of a ride that is ${status}`, async () => {
      const { rider, ride, pickup, total } = await stack.booked({ lead: 2 * HOUR });
      const desk = await signInAtDesk(stack);
      await stack.travelTo(pickup - MINUTE, { freeze: true });
      await stack.drive(ride, status);
      const isOffered = async () =>
        (await desk.open(`/desk/rides/${ride.id}`)).text.includes('Close as completed');
      assert.equal(await isOffered(), false);

      // "Cancel free" confirms the same amount, so its form is all that closing would ask for.
      const { fields } = await desk.review(ride, 'cancel');
      const post = (form) => desk.open(`/desk/rides/${ride.id}/complete`, form);
      const [reviewed, confirmed] = [await post({ ...fields, confirmation: '' }), await post(fields)];
      assert.deepEqual(
        [reviewed.status, confirmed.status, await stack.money(ride), (await rider.ride(ride)).status],
        [409, 409, [`authorized ${total}`], status],
      );

      await stack.travelTo(pickup + MINUTE);
      assert.equal(await isOffered(), true);
      assert.match((await post(fields)).text, /Done: Close as completed/);
      assert.deepEqual(await stack.money(ride), [`captured ${total}`]);
    });
  }
});
