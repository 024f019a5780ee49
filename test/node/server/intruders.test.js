import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, test } from 'node:test';
import { lockRider } from '../../../server/features/riders/riders.js';
import { hashToken } from '../../../server/features/riders/tokens.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { QUOTAS } from '../../../server/platform/limits.js';
import { addPasskey, createAuthenticator, originOf, signInWithPasskey } from '../../support/authenticator.js';
import { eventually, fromNewNetwork, ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('an intruder', () => {
  const stack = useStack();
  const newAddress = () => `new-${randomUUID().slice(0, 8)}@example.com`;
  const isIn = async (rider) => (await rider.api('GET', '/me')).status === 200;
  const whoIsIn = (...riders) => Promise.all(riders.map(isIn));
  const passkeysOf = async (rider) => (await ok(rider.api('GET', '/me/passkeys'))).passkeys;
  const remove = (rider, { id }) => ok(rider.api('DELETE', `/me/passkeys/${id}`));
  const signOutElsewhere = (rider, body) => rider.api('POST', '/me/sign-out-elsewhere', body);
  const opensNothing = (key) => assert.rejects(signInWithPasskey(stack, key), /PASSKEY_UNKNOWN/);

  async function planted(rider, name) {
    const key = createAuthenticator();
    return { ...(await ok(addPasskey(stack, rider, key, name))), key };
  }
  async function codeToMove(rider, email) {
    await ok(rider.api('POST', '/me/email', { email }));
    return stack.lastCode(email);
  }
  const move = async (rider, email, choice) =>
    ok(rider.api('POST', '/me/email/confirm', { code: await codeToMove(rider, email), ...choice }));

  /** Whether the rider's phone can ask for a code once strangers can ask for no more. */
  async function isKnown({ deviceKey }, email) {
    const name = 'firstCodesPerEmail';
    await stack.context.limits.spend(name, [email, 'app'], QUOTAS[name].most).catch(() => {});
    const body = { email, deviceKey };
    return (await stack.api('POST', '/auth/code', { body, headers: fromNewNetwork() })).status === 204;
  }

  test('who planted a passkey loses token, pushes, long poll and change of email when it is removed', async () => {
    const { rider: owner, ride } = await stack.booked({ events: ['CONFIRMED'] });
    const theirs = await planted(await stack.signIn(owner.email));
    const email = newAddress();
    // As 0.2.0's app does it, with no choice of passkeys.
    await move(owner, email);
    const [intruder, tablet] = [await signInWithPasskey(stack, theirs.key), await stack.signIn(email)];
    const pushToken = randomUUID();
    await ok(intruder.api('POST', '/me/devices', { token: pushToken, platform: 'ios' }));
    const code = await codeToMove(intruder, newAddress());
    const poll = intruder.api(
      'GET',
      `/reservations/${ride.id}/live?version=${(await owner.ride(ride)).version}`,
    );
    await eventually(() => assert.equal(stack.context.watchers.watching(ride.id), 1));
    assert.equal(await isKnown(intruder, email), true);

    await remove(owner, theirs);
    assert.deepEqual(await whoIsIn(intruder, owner, tablet), [false, true, true]);
    await opensNothing(theirs.key);
    await refused(intruder.api('POST', '/me/email/confirm', { code }), 401, 'UNAUTHENTICATED');
    await stack.drive(ride, 'ASSIGNED');
    await refused(poll, 401, 'UNAUTHENTICATED');
    assert.deepEqual(await ok(stack.sandbox('GET', `/pushes?token=${pushToken}`)), []);
    assert.deepEqual([await isKnown(intruder, email), await isKnown(owner, email)], [false, true]);
    assert.equal((await ok(owner.api('GET', '/me'))).email, email);
  });

  test('loses every passkey that a change of email does not keep, even one planted meanwhile', async () => {
    const [owner, bystander] = [await stack.signIn(), await stack.signIn()];
    const [own, theirs, bystanders] = [await planted(owner), await planted(owner), await planted(bystander)];
    const intruder = await signInWithPasskey(stack, theirs.key);
    const spare = await planted(intruder);
    await move(owner, newAddress(), { keepPasskeys: [own.id, bystanders.id] });
    assert.deepEqual(await whoIsIn(intruder, owner, bystander), [false, true, true]);
    for (const { key } of [theirs, spare]) await opensNothing(key);
    assert.equal((await signInWithPasskey(stack, own.key)).user.id, owner.user.id);
    assert.equal((await signInWithPasskey(stack, bystanders.key)).user.id, bystander.user.id);
  });

  test(
    'cannot delete the account with a request that waited behind their eviction',
    { skip: !process.env.DATABASE_URL },
    async () => {
      const owner = await stack.signIn();
      const intruder = await stack.signIn(owner.email);
      const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      const { deletion } = await stack.db.transaction().execute(async (trx) => {
        const { id } = owner.user;
        await lockRider(trx, id);
        const deletion = intruder.api('POST', '/me/deletion');
        await eventually(async () => assert.ok((await waiting.execute(stack.db)).rows.length > 0));
        await trx
          .deleteFrom('sessions')
          .where('userId', '=', id)
          .where('tokenHash', '<>', hashToken(owner.token))
          .execute();
        return { deletion };
      });
      await refused(deletion, 401, 'UNAUTHENTICATED');
      assert.deepEqual(await whoIsIn(owner), [true]);
    },
  );

  test('loses nothing to a change of email that is refused', async () => {
    const [owner, other] = [await stack.signIn(), await stack.signUp({ nonce: null })];
    await planted(owner);
    const body = { code: await codeToMove(owner, other.email), keepPasskeys: [] };
    await refused(owner.api('POST', '/me/email/confirm', body), 409, 'EMAIL_TAKEN');
    assert.equal((await passkeysOf(owner)).length, 1);
  });

  test('is signed out from elsewhere, with the passkeys that are not kept, and nobody else is', async () => {
    const [owner, bystander] = [await stack.signIn(), await stack.signIn()];
    const [own, theirs] = [await planted(owner), await planted(owner), await planted(bystander)];
    const [byCode, byPasskey] = [await stack.signIn(owner.email), await signInWithPasskey(stack, own.key)];
    await ok(signOutElsewhere(owner));
    assert.deepEqual(await whoIsIn(byCode, byPasskey, owner, bystander), [false, false, true, true]);
    assert.equal((await passkeysOf(owner)).length, 2);
    assert.deepEqual([await isKnown(byCode, owner.email), await isKnown(owner, owner.email)], [false, true]);

    await ok(signOutElsewhere(owner, { keepPasskeys: [own.id] }));
    await opensNothing(theirs.key);
    assert.deepEqual([(await passkeysOf(owner)).length, (await passkeysOf(bystander)).length], [1, 1]);
  });

  test('cannot stay in by removing their own passkey, which the list marks', async () => {
    const owner = await stack.signIn();
    const [, theirs] = [await planted(owner), await planted(owner)];
    const intruder = await signInWithPasskey(stack, theirs.key);
    const marks = async (rider) => (await passkeysOf(rider)).map(({ signedInHere }) => signedInHere);
    assert.deepEqual([...(await marks(intruder)), ...(await marks(owner))], [false, true, false, false]);
    await remove(intruder, theirs);
    assert.deepEqual(await whoIsIn(intruder, owner), [false, true]);
  });

  test("has no passkey marked as the owner's, whatever it is called", async () => {
    const owner = await stack.signIn();
    const intruder = await stack.signIn(owner.email);
    const added = [await planted(owner, 'Linux'), await planted(intruder, 'Linux')];
    const marks = (passkeys) => passkeys.map(({ addedHere }) => addedHere);
    assert.deepEqual(marks(added), [true, true]);
    assert.deepEqual(marks(await passkeysOf(owner)), [true, false]);
    assert.deepEqual(marks(await passkeysOf(await stack.signIn(owner.email))), [false, false]);
  });

  test('unlike a rider who drops their own passkey while proving a new address', async () => {
    const { key } = await planted(await stack.signIn());
    const [rider, email] = [await signInWithPasskey(stack, key), newAddress()];
    await move(rider, email, { keepPasskeys: [] });
    assert.deepEqual([await passkeysOf(rider), await isKnown(rider, email)], [[], true]);
  });

  test('who signed in under 0.2.0, which did not note how, is out once a used passkey is removed', async () => {
    const [owner, bystander] = [await stack.signIn(), await stack.signIn()];
    const [unused, theirs] = [await planted(owner), await planted(owner)];
    const intruder = await signInWithPasskey(stack, theirs.key);
    await stack.db
      .updateTable('sessions')
      .set({ openedBy: null, passkeyId: null, deviceHash: null })
      .execute();
    await remove(owner, unused);
    assert.equal(await isIn(intruder), true);
    await remove(owner, theirs);
    assert.deepEqual(await whoIsIn(intruder, owner, bystander), [false, true, true]);
  });

  test('gains nothing by a request whose body arrives after they were put out', async () => {
    const owner = await stack.signIn();
    const intruder = await stack.signIn(owner.email);
    const { options } = await ok(intruder.api('POST', '/me/passkeys/options'));
    const own = await planted(owner);
    const held = [
      ['POST', '/me/passkeys', { credential: createAuthenticator().create(options, originOf(stack)) }],
      ['POST', '/me/email/confirm', { code: await codeToMove(intruder, newAddress()) }],
      ['POST', '/me/sign-out-elsewhere', {}],
      ['POST', '/me/deletion', {}],
      ['DELETE', `/me/passkeys/${own.id}`, {}],
    ].map(([method, path, body]) => {
      const text = JSON.stringify(body);
      const headers = {
        authorization: `Bearer ${intruder.token}`,
        'content-type': 'application/json',
        'content-length': text.length,
      };
      const call = request(stack.apiUrl + path, { method, headers });
      call.flushHeaders();
      const answered = once(call, 'response');
      return async () => {
        call.end(text);
        return (await answered)[0].resume().statusCode;
      };
    });
    await sleep(200);
    await ok(signOutElsewhere(owner));
    for (const finish of held) assert.equal(await finish(), 401);
    assert.deepEqual(
      [(await ok(owner.api('GET', '/me'))).email, (await passkeysOf(owner)).length],
      [owner.email, 1],
    );
  });

  test('who signs in just as their passkey is removed is not left in', async () => {
    const owner = await stack.signIn();
    for (let round = 0; round < 6; round += 1) {
      const theirs = await planted(owner);
      const [intruder] = await Promise.all([
        signInWithPasskey(stack, theirs.key).catch((error) => assert.match(error.message, /PASSKEY_UNKNOWN/)),
        sleep(round * 5).then(() => remove(owner, theirs)),
      ]);
      assert.ok(!intruder || !(await isIn(intruder)));
    }
  });

  test('and the owner cannot both be put out at once', async () => {
    const owner = await stack.signIn();
    const both = [owner, await stack.signIn(owner.email)];
    await Promise.all(both.map((rider) => signOutElsewhere(rider)));
    assert.deepEqual((await whoIsIn(...both)).sort(), [false, true]);
  });
});
