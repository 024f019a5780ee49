import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '../../../src/shared/rules/limits.js';
import { call, fromNewNetwork, ok } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

const RIDER = { passengerName: null, passengerPhone: null };
const GRACE = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147' };
const ALAN = { passengerName: 'Alan Turing', passengerPhone: '+12125550148' };

const statusOf = async (url) => (await call(url, 'GET', { headers: fromNewNetwork() })).status;

describe('a share link', () => {
  const stack = useStack();

  for (const [change, from, to] of [
    ['a guest takes the place of the rider', RIDER, GRACE],
    ['one guest takes the place of another', GRACE, ALAN],
    ['the rider takes the place of a guest', GRACE, RIDER],
  ]) {
    test(`outlasts other edits, and ends when ${change}`, async () => {
      const rider = await stack.signUp();
      const ride = await rider.book({ pickupAt: stack.ahead(DAY) }, from);
      const share = async () => (await ok(rider.api('POST', `/reservations/${ride.id}/share`))).url;
      const first = await share();
      await ok(rider.edit(ride, { ...from, note: 'Side door' }));
      assert.equal(await statusOf(first), 200);

      await ok(rider.edit(ride, to));
      assert.deepEqual([await statusOf(first), await statusOf(`${first}/live`)], [404, 404]);

      await stack.drain();
      const { shareUrl: texted } = (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride;
      const second = await share();
      assert.deepEqual([await statusOf(second), texted], [200, to === RIDER ? null : second]);
    });
  }
});
