import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

// The sweeper takes only what expired before now, so a clock stopped at the expiry leaves the session
// stored. Each test shows that it did, by going back a millisecond and using the session.
describe("a rider's sign-in that has expired, but has not been swept away", () => {
  const stack = useStack();
  const stopAt = (time) => stack.travelTo(time, { freeze: true });

  async function signedUp() {
    await stopAt(stack.now());
    return { rider: await stack.signUp(), expiry: stack.now() + 180 * DAY };
  }

  async function phoneOf(session) {
    const token = randomUUID();
    await ok(session.api('POST', '/me/devices', { token, platform: 'ios' }));
    return async () =>
      (await ok(stack.sandbox('GET', `/pushes?token=${token}`))).map(({ data }) => data.status);
  }

  test('is refused', async () => {
    const { rider, expiry } = await signedUp();
    await stopAt(expiry);
    await refused(rider.api('GET', '/me'), 401, 'UNAUTHENTICATED');

    await stopAt(expiry - 1);
    assert.equal((await rider.api('GET', '/me')).status, 200);
  });

  test("gets no push, while the rider's other phone does", async () => {
    const { rider, expiry } = await signedUp();
    await stopAt(expiry - 1);
    const [oldPhone, newPhone] = [await phoneOf(rider), await phoneOf(await stack.signIn(rider.email))];
    const ride = await rider.book();
    await stack.drive(ride, 'CONFIRMED');

    await stopAt(expiry);
    await stack.drive(ride, 'ASSIGNED');
    assert.deepEqual([await oldPhone(), await newPhone()], [['CONFIRMED'], ['CONFIRMED', 'ASSIGNED']]);

    await stopAt(expiry - 1);
    assert.equal((await rider.api('GET', '/me')).status, 200);
  });
});
