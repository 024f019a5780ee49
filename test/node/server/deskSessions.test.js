import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR } from '../../../src/shared/rules/limits.js';
import { startSandbox } from '../../../sandbox/start.js';
import { scratchDatabase } from '../../support/database.js';
import { deskBrowser, signInAtDesk, STAFF } from '../../support/desk.js';
import { scratchDataDir } from '../../support/embedded.js';
import { startStack } from '../../support/stack.js';
import { useStack } from '../../support/useStack.js';

const SIGN_IN = '/desk/sign-in';
const landsOn = async (desk, path, form) => (await desk.open(path, form)).url;

describe('a sign-in at the desk', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF.join() } });

  test('is refused after 12 hours, before it has been swept away', async () => {
    const { rider, ride } = await stack.booked({ lead: 48 * HOUR, events: ['CONFIRMED'] });
    stack.setClock(stack.now(), true);
    const expiry = stack.now() + 12 * HOUR;
    const desk = await signInAtDesk(stack);
    const confirmation = await desk.review(ride, 'cancel');

    // The sweeper takes only what expired before now, so at this instant the session is still stored.
    stack.setClock(expiry, true);
    assert.equal(await landsOn(desk, `/desk/rides/${ride.id}`), SIGN_IN);
    assert.equal((await desk.submit(confirmation)).url, SIGN_IN);
    assert.equal((await rider.ride(ride)).status, 'CONFIRMED');

    stack.setClock(expiry - 1, true);
    assert.equal(await landsOn(desk, '/desk'), '/desk');
  });
});

/** Gives a function that starts the server again, on the same database, with another list of staff. */
async function restartable(t) {
  const { DATABASE_URL } = process.env;
  const { url, path, drop } = await (DATABASE_URL ? scratchDatabase(DATABASE_URL) : scratchDataDir());
  const sandbox = await startSandbox({ dispatch: 'manual' });
  let running;
  t.after(async () => {
    await running?.close();
    await sandbox.close();
    await drop();
  });
  return async (staff) => {
    await running?.close();
    running = await startStack({
      sandbox,
      env: { DATABASE_URL: url, DATA_DIR: path, DESK_STAFF: staff.join() },
    });
    return running;
  };
}

/** The same browser, at the restarted server's address. */
function carriedOver(desk, stack) {
  const browser = deskBrowser(stack);
  for (const [name, value] of desk.cookies) browser.cookies.set(name, value);
  return browser;
}

test('someone taken off DESK_STAFF loses their sign-in and gets no other, while a colleague keeps theirs', async (t) => {
  const [stays, leaves] = STAFF;
  const startWith = await restartable(t);
  const before = await startWith([stays, leaves]);
  const rider = await before.signUp();
  const ride = await rider.book({ pickupAt: before.ahead(48 * HOUR) });
  const signedIn = [await signInAtDesk(before, stays), await signInAtDesk(before, leaves)];
  const confirmation = await signedIn[1].review(ride, 'cancel');

  const after = await startWith([stays]);
  const [colleague, removed] = signedIn.map((desk) => carriedOver(desk, after));
  const page = `/desk/rides/${ride.id}`;
  assert.deepEqual([await landsOn(colleague, page), await landsOn(removed, page)], [page, SIGN_IN]);
  assert.equal((await removed.submit(confirmation)).url, SIGN_IN);
  assert.equal((await after.asRider({ token: rider.token }).ride(ride)).status, 'REQUESTED');

  const mailed = await after.mail(leaves);
  await removed.submit(await removed.open(SIGN_IN), { email: leaves });
  await after.drain();
  assert.deepEqual(await after.mail(leaves), mailed);
});
