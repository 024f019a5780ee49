import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFollowing } from '../../../server/features/flights/timing.js';
import { withFlight } from '../../../server/features/flights/following.js';
import { nextReadAt } from '../../../server/features/flights/pace.js';
import { deadlinesOf, feeToCancel, nextDeadline } from '../../../server/features/rides/deadlines.js';
import { movedTo } from '../../../server/features/rides/lifecycle.js';
import { withArrival } from '../../../server/features/rides/schedule.js';
import { DAY, MINUTE } from '../../../src/shared/rules/limits.js';
import { forAll } from '../../support/property.js';
import { bookedRide } from '../../support/seed.js';

const LANDING = Date.parse('2027-02-12T13:00:00Z');
const at = (minutes) => new Date(LANDING + minutes * MINUTE).toISOString();
const MOST_CALLS = 30;
const legOf = ({ late = 0, state = 'EXPECTED' }) => ({
  id: 'row',
  isCurrent: true,
  facts: { scheduledAt: at(0), arrivalAt: at(late), state, terminal: null },
});

const news = fc.record({
  after: fc.integer({ min: 0, max: 90 }),
  late: fc.integer({ min: -120, max: 600 }),
  state: fc.constantFrom('EXPECTED', 'EXPECTED', 'EXPECTED', 'LANDED', 'CANCELLED', 'DIVERTED'),
});

test('no run of flight news changes the price, costs a fee before the landing, brings a deadline before the booked one or leaves dispatch 10 minutes out', () => {
  forAll(fc.array(news), (changes) => {
    const booked = bookedRide({
      bookedAt: LANDING - DAY,
      pickupAt: at(30),
      details: { flightNumber: 'BA117' },
    });
    let ride = withArrival(movedTo(booked, 'CONFIRMED', LANDING - DAY), {
      followed: startFollowing(legOf({}), { pickupAt: at(30), minutesAfterLanding: null }),
    });
    const first = ride;
    let now = LANDING - 300 * MINUTE;
    for (const change of changes) {
      now += change.after * MINUTE;
      const [before, flight] = [ride, legOf(change)];
      ride = withFlight(before, flight, { markets: [], now });
      assert.deepEqual([ride.bill, ride.status], [booked.bill, 'CONFIRMED']);
      if (change.state !== 'LANDED') assert.equal(feeToCancel(ride, now), 0);
      for (const name of ['changeUntil', 'freeWaitingUntil'])
        assert.ok(deadlinesOf(ride)[name] >= deadlinesOf(first)[name]);
      assert.ok(nextDeadline(ride).at >= nextDeadline(first).at);
      assert.ok(nextDeadline(ride).at >= Math.min(nextDeadline(before).at, now + 60 * MINUTE));
      assert.ok(
        Math.abs(Date.parse(ride.schedule.pickupAt) - Date.parse(ride.schedule.toldPickupAt)) < 10 * MINUTE,
      );
      assert.equal(withFlight(ride, flight, { markets: [], now }), ride);
    }
  });
});

test('however a flight is delayed, reported or out of reach, its readings end, with a call left for its alert', () => {
  const turn = fc.record({ slip: fc.nat(120), hasNews: fc.boolean(), fails: fc.boolean() });
  forAll(
    fc.tuple(fc.nat(365 * 24 * 60), fc.array(turn, { minLength: 40, maxLength: 40 })),
    ([ahead, turns]) => {
      let [now, late] = [LANDING - ahead * MINUTE, 0];
      let flight = {
        calls: 0,
        mostCalls: MOST_CALLS,
        urgency: 0,
        failures: 0,
        triedAt: null,
        expectedAt: at(0),
        hasNews: false,
        isAtGate: false,
      };
      for (const { slip, hasNews, fails } of turns) {
        now = Math.max(now, nextReadAt(flight));
        if (now === Infinity) break;
        if (!fails) late += slip;
        const [calls, failures] = [flight.calls + 1, fails ? flight.failures + 1 : 0];
        flight = {
          ...flight,
          calls,
          failures,
          hasNews,
          triedAt: new Date(now).toISOString(),
          expectedAt: at(late),
        };
      }
      assert.ok(now === Infinity && flight.calls < MOST_CALLS);
      assert.ok(Date.parse(flight.triedAt) >= LANDING);
    },
  );
});
