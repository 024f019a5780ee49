import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { eventually, ok } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

describe('push', () => {
  const stack = useStack();
  async function register(rider, token = randomUUID()) {
    await ok(rider.api('POST', '/me/devices', { token, platform: 'ios' }));
    return token;
  }
  const pushesTo = (token) => ok(stack.sandbox('GET', `/pushes?token=${token}`));
  const statusesAt = async (token) => (await pushesTo(token)).map(({ data }) => data.status);
  async function scene(details, trip) {
    const rider = await stack.signUp();
    return { rider, token: await register(rider), ride: await rider.book(trip, details) };
  }
  async function stepThrough(ride, ...events) {
    for (const event of events) await stack.drive(ride, event);
  }

  test("follows a ride, with its car and plate at the kerb, and the chauffeur's words", async () => {
    const { rider, ride, token } = await scene();
    await stepThrough(ride, 'CONFIRMED', 'ASSIGNED', 'EN_ROUTE', 'ARRIVED', { message: 'By the door' });
    const { plate, vehicleModel } = (await rider.ride(ride)).assignment;
    await stepThrough(ride, 'ARRIVED', 'ON_BOARD', 'COMPLETED');
    const pushes = await pushesTo(token);
    assert.deepEqual(
      pushes.map(({ title, data }) => [title, data]),
      [
        ['Your ride is confirmed', 'CONFIRMED'],
        ['Your chauffeur is assigned', 'ASSIGNED'],
        ['Your chauffeur is on the way', 'EN_ROUTE'],
        ['Your chauffeur has arrived', 'ARRIVED'],
        ['Message from your chauffeur', 'ARRIVED'],
        ['Your ride is complete', 'COMPLETED'],
      ].map(([title, status]) => [title, { reservationId: ride.id, status }]),
    );
    assert.ok(pushes[3].body.includes(`${vehicleModel}, plate ${plate}`), pushes[3].body);
    assert.equal(pushes[4].body, 'By the door');
  });

  test("is in the rider's language, names a guest as typed, and leaves out the kinds that are off", async () => {
    const guest = { passengerName: 'Grace {{title}} $t(app.name)', passengerPhone: '+447400123456' };
    const { rider, ride, token } = await scene(guest);
    await ok(rider.api('PATCH', '/me', { language: 'es' }));
    await ok(rider.api('PATCH', '/me/notifications', { confirmed: false, cancelled: false }));
    const switches = await ok(rider.api('PATCH', '/me/notifications', { cancelled: true }));
    assert.deepEqual(
      Object.keys(switches).filter((kind) => !switches[kind]),
      ['confirmed'],
    );
    await stepThrough(ride, 'CONFIRMED', 'CANCELLED');
    assert.deepEqual(
      (await pushesTo(token)).map(({ title }) => title),
      [`${guest.passengerName}: Su viaje se ha cancelado`],
    );
  });

  test('tells of another chauffeur or car, and records it on the ride, also while the car arrives', async () => {
    const { rider, ride, token } = await scene();
    const car = (chauffeurFirstName, plate) => ({ assignment: { chauffeurFirstName, plate } });
    await stack.drive(ride, { status: 'ASSIGNED', ...car('Ana', 'A1') });
    await ok(rider.api('PATCH', '/me/notifications', { assigned: false, arrived: false }));
    await stepThrough(ride, car('Ana', 'A1'), car('Ana', 'A2'), { assignment: null });
    await stack.drive(ride, { status: 'ARRIVED', ...car('Ben', 'B1') });
    assert.deepEqual(
      (await pushesTo(token)).map(({ title }) => title),
      [
        'Your chauffeur is assigned',
        'Your car has changed',
        'Your chauffeur is changing',
        'Your chauffeur has changed',
      ],
    );
    assert.deepEqual(
      (await rider.ride(ride)).chauffeurChanges.map(
        ({ kind, chauffeurFirstName }) => `${kind} ${chauffeurFirstName}`,
      ),
      ['CAR Ana', 'CHAUFFEUR null', 'CHAUFFEUR Ben'],
    );
  });

  test('says nothing of a chauffeur until they are verified', async () => {
    const { ride, token } = await scene();
    await stepThrough(ride, { status: 'ASSIGNED', backgroundCheckVerified: false }, 'ARRIVED');
    assert.deepEqual(await pushesTo(token), []);
    await stack.drive(ride, { backgroundCheckVerified: true });
    assert.deepEqual(
      (await pushesTo(token)).map(({ title }) => title),
      ['Your chauffeur is assigned'],
    );
  });

  test('ends for a token with its sign-in, with deletion, with a newer token, and when another rider takes the phone', async () => {
    const { rider, ride, token: kept } = await scene();
    const [signedOut, lent, renewed] = [
      await stack.signIn(rider.email),
      await stack.signIn(rider.email),
      await stack.signIn(rider.email),
    ];
    const ended = [await register(signedOut), await register(lent), await register(renewed)];
    await ok(signedOut.api('DELETE', '/auth/token'));
    await register(await stack.signIn(), ended[1]);
    const fresh = await register(renewed);
    await stack.drive(ride, 'ON_BOARD', 'ASSIGNED');
    const other = await rider.book();
    await stack.drive(other, 'CONFIRMED');
    await ok(rider.api('POST', '/me/deletion'));
    await stack.drive(ride, 'COMPLETED');
    assert.deepEqual(await Promise.all([kept, fresh, ...ended].map(statusesAt)), [
      ['CONFIRMED'],
      ['CONFIRMED'],
      [],
      [],
      [],
    ]);
  });

  for (const [code, expected] of Object.entries({
    UNREGISTERED: [],
    INVALID_ARGUMENT: ['ASSIGNED'],
    SENDER_ID_MISMATCH: ['ASSIGNED'],
    THIRD_PARTY_AUTH_ERROR: ['ASSIGNED'],
    QUOTA_EXCEEDED: ['CONFIRMED', 'ASSIGNED'],
    UNAVAILABLE: ['CONFIRMED', 'ASSIGNED'],
    INTERNAL: ['CONFIRMED', 'ASSIGNED'],
  })) {
    test(`after ${code}, the phone gets ${expected.join(' and ') || 'nothing more'}`, async () => {
      const { ride, token } = await scene();
      await stack.fault({ service: 'fcm', mode: 'refuse', code, times: 1 });
      await stack.drive(ride, 'CONFIRMED');
      await stack.runDelayedJobs();
      await stack.drive(ride, 'ASSIGNED');
      assert.deepEqual(await statusesAt(token), expected);
    });
  }

  test('tries again only the phone that missed it', async () => {
    const { rider, ride, token } = await scene();
    const tablet = await register(await stack.signIn(rider.email));
    await stack.fault({ service: 'fcm', mode: 'refuse', times: 1 });
    await stack.drive(ride, 'CONFIRMED');
    await stack.runDelayedJobs();
    assert.deepEqual(await Promise.all([token, tablet].map(statusesAt)), [['CONFIRMED'], ['CONFIRMED']]);
  });

  test('after an outage sends no overtaken status, and nothing an hour old', async () => {
    const [quick, slow] = [await scene(), await scene({}, { pickupAt: stack.ahead(9 * HOUR) })];
    await stack.fault({ service: 'fcm', mode: 'refuse' });
    await stack.drive(slow.ride, 'CONFIRMED');
    await stack.drive(quick.ride, 'ASSIGNED');
    await stack.advance(HOUR + MINUTE);
    await stepThrough(quick.ride, 'EN_ROUTE', 'ARRIVED');
    await stack.heal();
    await stack.runDelayedJobs();
    assert.deepEqual([await statusesAt(quick.token), await statusesAt(slow.token)], [['ARRIVED'], []]);
  });

  test('that hangs holds up no payment', async () => {
    const { ride, token } = await scene();
    await stack.fault({ service: 'fcm', mode: 'stall', ms: 60_000, times: 1 });
    await ok(stack.dispatch(ride, { status: 'COMPLETED' }));
    await eventually(async () =>
      assert.equal((await stack.ledger(ride))[0].status, 'submitted_for_settlement'),
    );
    assert.deepEqual(await pushesTo(token), []);
  });
});
