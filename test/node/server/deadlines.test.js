import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { ok, refused } from '../../support/clients.js';
import { useStack } from '../../support/useStack.js';

const at = (etaMinutes) => ({ lat: 40.75, lng: -73.98, heading: 28, etaMinutes });

describe('deadlines', () => {
  const stack = useStack();
  const feeFor = async (rider, ride) => (await rider.cancel(ride, 0)).body.fee ?? 0;

  /** Time passes with no sign of life from any server. */
  async function beDownFor(ms) {
    await stack.context.uptime.beat();
    await stack.db.transaction().execute(async (trx) => {
      await sql`update upkeep set "beatAt" = now() - interval '1 minute'`.execute(trx);
      stack.setClock(stack.now() + ms);
    });
    await stack.advance(0);
  }

  for (const [situation, events, minutes] of [
    [
      '15 minutes past its first ETA',
      [{ status: 'ASSIGNED' }, { position: at(6) }, { position: at(50) }],
      21,
    ],
    ['after 30 minutes with no ETA', ['ASSIGNED'], 30],
  ]) {
    test(`an on-demand car that has not come can be cancelled free ${situation}`, async () => {
      const { rider, ride, base, total } = await stack.booked({ events });
      await stack.advance((minutes - 1) * MINUTE);
      assert.equal(await feeFor(rider, ride), base);
      await stack.advance(MINUTE);
      await stack.drive(ride, { position: at(20) }, 'ARRIVED');
      assert.equal(await feeFor(rider, ride), 0);
      assert.deepEqual(await stack.money(ride), [`voided ${total}`]);
    });
  }

  test('a ride that is not boarded ends free 6 hours after the last word, and a position is word', async () => {
    const [silent, moving, boarded] = [
      await stack.booked(),
      await stack.booked(),
      await stack.booked({ events: ['ON_BOARD'] }),
    ];
    const statuses = () =>
      Promise.all([silent, moving, boarded].map(async ({ rider, ride }) => (await rider.ride(ride)).status));
    await stack.drive(moving.ride, { position: at(5) });
    await stack.advance(6 * HOUR - MINUTE);
    await stack.drive(moving.ride, { position: at(5) });
    assert.deepEqual(await statuses(), ['ASSIGNED', 'ASSIGNED', 'ON_BOARD']);
    await stack.advance(2 * MINUTE);
    assert.deepEqual(await statuses(), ['CANCELLED', 'ASSIGNED', 'ON_BOARD']);
    assert.deepEqual(await stack.money(silent.ride), [`voided ${silent.total}`]);
    assert.match(
      (await stack.mail(silent.rider.email)).at(-1).text,
      /heard nothing more[^]*not been charged/,
    );
    await stack.advance(6 * HOUR);
    assert.deepEqual(await statuses(), ['CANCELLED', 'CANCELLED', 'ON_BOARD']);
  });

  test('after 36 minutes down across a pickup, dispatch has 5 minutes to catch up', async () => {
    const [driven, forgotten] = [
      await stack.booked({ events: ['CONFIRMED'] }),
      await stack.booked({ events: ['CONFIRMED'] }),
    ];
    await beDownFor(36 * MINUTE);
    await stack.advance(4 * MINUTE);
    assert.equal((await forgotten.rider.ride(forgotten.ride)).status, 'CONFIRMED');
    await stack.drive(driven.ride, 'ASSIGNED', 'ON_BOARD');
    await stack.advance(MINUTE);
    assert.equal((await forgotten.rider.ride(forgotten.ride)).cancelReason, 'NO_CHAUFFEUR');
    await stack.drive(driven.ride, 'COMPLETED');
    assert.deepEqual(await stack.money(driven.ride), [`captured ${driven.total}`]);
  });

  test('a toll whose 24 hours ran out during an outage is taken while dispatch catches up', async () => {
    const { ride, total } = await stack.booked({ events: ['COMPLETED'] });
    await stack.advance(23 * HOUR);
    await beDownFor(2 * HOUR);
    await stack.drive(ride, { extras: [{ kind: 'TOLL', amount: 694 }] });
    assert.deepEqual(await stack.money(ride), [`captured ${total}`, 'captured 6.94']);
    await stack.advance(5 * MINUTE);
    await refused(stack.dispatch(ride, { extras: [{ kind: 'TOLL', amount: 900 }] }), 422, 'EXTRAS_TOO_LATE');
  });

  test('a rider whose free cancellation ran out during an outage has 5 minutes more', async () => {
    const [quick, slow, later] = [
      await stack.booked({ lead: 70 * MINUTE }),
      await stack.booked({ lead: 70 * MINUTE }),
      await stack.booked({ lead: 3 * HOUR }),
    ];
    await beDownFor(20 * MINUTE);
    assert.equal(await feeFor(quick.rider, quick.ride), 0);
    assert.deepEqual((await later.rider.ride(later.ride)).deadlines, later.ride.deadlines);
    await stack.advance(5 * MINUTE + 1000);
    assert.equal(await feeFor(slow.rider, slow.ride), slow.base);
  });

  test("a distant ride loses its route's line within 30 days, and keeps its distance", async () => {
    const { rider, ride } = await stack.booked({ lead: 60 * DAY, events: ['CONFIRMED'] });
    await stack.advance(29 * DAY);
    assert.deepEqual((await rider.ride(ride)).route, ride.route);
    await stack.advance(DAY - MINUTE);
    assert.deepEqual((await ok(rider.api('GET', `/reservations/${ride.id}`))).route, {
      ...ride.route,
      polyline: '',
    });
  });
});
