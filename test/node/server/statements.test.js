import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { repaidAnotherWay, withGoodwill } from '../../../server/features/rides/bill/facts.js';
import { rowFor } from '../../../server/features/rides/consequences.js';
import { metAt } from '../../../server/features/rides/itinerary.js';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { fromDecimal } from '../../../src/shared/rules/money.js';
import { CHARGE_PARTS, SETTLEMENT_PARTS } from '../../../src/shared/rules/statement.js';
import { ok, refused } from '../../support/clients.js';
import { signInAtDesk, STAFF } from '../../support/desk.js';
import { completedRide } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** A paid ride with its pickup at that instant, in that zone. */
function rideAt({ user }, pickupAt, pickupTimezone = 'America/New_York') {
  const ride = completedRide({ userId: user.id, bookedAt: Date.parse(pickupAt), pickupAt });
  return {
    ...ride,
    schedule: {
      ...ride.schedule,
      timezone: pickupTimezone,
      pickupLocal: wallClockAt(pickupAt, pickupTimezone),
    },
  };
}

describe('monthly statements', () => {
  const stack = useStack({ env: { DESK_STAFF: STAFF[0] } });
  const seed = (rides) =>
    stack.db
      .insertInto('rides')
      .values(rides.map((ride) => rowFor(ride, Date.now())))
      .execute();
  const monthsOf = async (rider) => (await ok(rider.api('GET', '/me/statements'))).months;
  const statementOf = (rider, month) => ok(rider.api('GET', `/me/statements/${month}`));

  async function csvOf({ token }, month) {
    const reply = await fetch(`${stack.apiUrl}/me/statements/${month}/csv`, {
      headers: { authorization: `Bearer ${token}` },
    });
    assert.equal(reply.headers.get('content-type'), 'text/csv; charset=utf-8');
    return Buffer.from(await reply.arrayBuffer())
      .toString()
      .split('\r\n')
      .slice(0, -1);
  }

  test("a ride belongs to the month of its local pickup, and to nobody else's statement", async () => {
    const [rider, other] = [await stack.signUp(), await stack.signUp()];
    const rides = [
      rideAt(rider, '2024-12-31T10:00:00.000Z', 'Pacific/Kiritimati'),
      rideAt(rider, '2025-02-01T04:59:00.000Z'),
      rideAt(rider, '2025-03-31T15:00:00.000Z', 'Asia/Tokyo'),
      rideAt(rider, '2025-05-01T10:59:00.000Z', 'Pacific/Pago_Pago'),
    ];
    await seed(rides);
    assert.deepEqual(await monthsOf(rider), ['2025-04', '2025-01']);
    const idsIn = async (who, month) => (await statementOf(who, month)).rides.map(({ id }) => id);
    assert.deepEqual(await idsIn(rider, '2025-01'), [rides[0].id, rides[1].id]);
    assert.deepEqual(await idsIn(rider, '2025-04'), [rides[2].id, rides[3].id]);
    for (const month of ['2024-12', '2025-02', '2025-03', '2025-05'])
      assert.deepEqual(await idsIn(rider, month), []);

    assert.deepEqual([await monthsOf(other), await idsIn(other, '2025-01')], [[], []]);
    assert.equal((await csvOf(other, '2025-01')).length, 1);
    for (const month of ['2025-13', '2025-1', '0000-01', '2025-01-01'])
      await refused(rider.api('GET', `/me/statements/${month}`), 404, 'NOT_FOUND');
  });

  test("fees, refunds and unpaid amounts add up to what the gateway's ledger has", async () => {
    const [rider, desk] = [await stack.signUp(), await signInAtDesk(stack)];
    const toll = (amount) => ({ extras: [{ kind: 'TOLL', amount }] });
    async function driven(...events) {
      const ride = await rider.book();
      await stack.drive(ride, 'ASSIGNED', ...events);
      return ride;
    }
    await ok(rider.cancel(await rider.book({ pickupAt: stack.ahead(70 * DAY) })));
    await rider.book({ pickupAt: stack.ahead(40 * DAY) });
    assert.deepEqual(await monthsOf(rider), []);

    const refunded = await driven('ON_BOARD', 'COMPLETED');
    await desk.act(refunded, 'refund', { amount: '20.00' });
    const corrected = await driven('ON_BOARD', { status: 'COMPLETED', ...toll(900) });
    const cancelled = await driven();
    await ok(rider.cancel(cancelled, cancelled.fare.baseFare));
    const missed = await driven('ARRIVED');
    await stack.advance(20 * MINUTE);
    await stack.drive(missed, 'NO_SHOW');
    const unpaid = await driven('ON_BOARD', 'COMPLETED');
    await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline', ride: unpaid.id });
    await stack.drive(unpaid, toll(700));
    const charged = [refunded, corrected, cancelled, missed, unpaid];

    /** The rides may lie either side of a month's end. */
    async function checkedTotals() {
      await stack.drain();
      const statements = await Promise.all((await monthsOf(rider)).map((month) => statementOf(rider, month)));
      const rides = statements.flatMap((statement) => statement.rides);
      assert.deepEqual(rides.map(({ id }) => id).sort(), charged.map(({ id }) => id).sort());
      for (const ride of rides) {
        const moved = (await stack.money(ride)).map((line) => line.split(' '));
        const net = moved.map(
          ([how, amount]) => ({ captured: 1, refunded: -1 })[how] * fromDecimal(amount, 'USD') || 0,
        );
        assert.equal(ride.paid, sum(net));
        assert.equal(ride.total, sum(CHARGE_PARTS.map((part) => ride[part])));
        assert.equal(ride.paid, ride.total + sum(SETTLEMENT_PARTS.map((part) => ride[part])));
      }
      const totals = statements.flatMap((statement) => statement.totals);
      return ['rides', 'extras', 'cancellationFees', ...SETTLEMENT_PARTS].map((name) =>
        sum(totals.map((each) => each[name])),
      );
    }
    const fees = 2 * missed.fare.baseFare;
    assert.deepEqual(await checkedTotals(), [5, 1600, fees, -2000, 2000, -700]);
    await stack.advance(2 * DAY + HOUR);
    assert.deepEqual(await checkedTotals(), [5, 1600, fees, -2000, 0, -700]);
    await stack.fault({ service: 'braintree', operation: 'refund', mode: 'refuse', ride: corrected.id });
    await stack.drive(corrected, toll(600));
    assert.deepEqual(await checkedTotals(), [5, 1300, fees, -2000, 300, -700]);
  });

  test("the CSV totals each currency, keeps formulas as text, and follows the rider's language and region", async () => {
    const rider = await stack.signUp();
    const [dollars, yen] = [
      rideAt(rider, '2025-06-02T13:00:00.000Z'),
      rideAt(rider, '2025-06-03T00:30:00.000Z', 'Asia/Tokyo'),
    ];
    const fare = { baseFare: 3500, distanceFare: 6550, gratuity: 0, taxesFees: 0, total: 10050 };
    const priced = ({ bill, ...ride }, currency) => {
      const sales = [{ ...bill.sales[0], amount: fare.total, parts: { BASE_FARE: 3500, DISTANCE: 6550 } }];
      return { ...ride, bill: { ...bill, fare: { ...fare, currency }, sales } };
    };
    await seed([
      {
        ...repaidAnotherWay(withGoodwill(priced(dollars, 'USD'), 550), Date.now()),
        details: { ...dollars.details, passengerName: '@Grace; "G"' },
      },
      metAt(priced(yen, 'JPY'), { pickup: { ...yen.itinerary.pickup, address: '東京駅, 千代田区' } }),
    ]);
    await ok(rider.api('PATCH', `/reservations/${yen.id}/receipt`, { expenseReference: '=1+1' }));
    await ok(rider.api('PATCH', `/reservations/${dollars.id}/receipt`, { expenseReference: '004217' }));

    const [headings, first, second, ...totals] = await csvOf(rider, '2025-06');
    assert.match(headings, /^\ufeffDate,Time,.*,Refunds,Not yet refunded,Unpaid,Paid$/);
    assert.match(
      first,
      /^2025-06-02,09:00,America\/New_York,.*,"'@Grace; ""G""",.*,USD,100.50,.*,-5.50,0.00,0.00,95.00$/,
    );
    assert.match(first, /,'004217,Completed,/);
    assert.match(second, /^2025-06-03,09:30,Asia\/Tokyo,.*,'=1\+1,Completed,,"東京駅, 千代田区",/);
    assert.deepEqual(totals, [
      'Total,,,,,,,,,,,,,,JPY,10050,0,0,0,0,0,10050,0,0,0,10050',
      'Total,,,,,,,,,,,,,,USD,100.50,0.00,0.00,0.00,0.00,0.00,100.50,-5.50,0.00,0.00,95.00',
    ]);

    await ok(rider.api('PATCH', '/me', { language: 'es', phoneLocale: 'es-ES' }));
    const spanish = await csvOf(rider, '2025-06');
    assert.match(spanish[0], /^\ufeffFecha;Hora;/);
    assert.match(spanish.at(-1), /;"-5,50";"0,00";"0,00";"95,00"$/);
  });

  test('a month of more rides than are read at once is complete, though many share a pickup time', async () => {
    const rider = await stack.signUp();
    const rides = Array.from({ length: 520 }, (_, index) =>
      rideAt(rider, `2025-07-1${index % 3}T12:00:00.000Z`),
    );
    await seed(rides);
    const statement = await statementOf(rider, '2025-07');
    assert.deepEqual(statement.rides.map(({ id }) => id).sort(), rides.map(({ id }) => id).sort());
    assert.equal(statement.totals[0].paid, sum(rides.map(({ bill }) => bill.fare.total)));
    assert.equal((await csvOf(rider, '2025-07')).length, 1 + rides.length + 1);
  });
});
