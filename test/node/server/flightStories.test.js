import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../src/shared/rules/limits.js';
import { isBeforeBoarding } from '../../../src/shared/rules/status.js';
import { useFlights } from '../../support/useFlights.js';

const FREE_WAITING = 15;
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const minutesLate = fc.oneof(fc.integer({ min: -100, max: 180 }), fc.integer({ min: 180, max: 36 * 60 }));
const minutesAfter = fc.constantFrom(15, 45, 120);

const story = fc.record({
  hasId: fc.boolean(),
  startsDown: fc.constantFrom(false, false, false, true),
  steps: fc.array(
    fc.oneof(
      { weight: 3, arbitrary: step('slip', { late: minutesLate, gateTimes: fc.boolean() }) },
      step('glitch'),
      step('cancel'),
      step('replace'),
      step('outage'),
      step('wait', { minutes: fc.integer({ min: 1, max: 90 }) }),
      step('editMinutes', { minutes: minutesAfter, withQuote: fc.boolean() }),
      step('editClass'),
    ),
    { minLength: 3, maxLength: 8 },
  ),
  ending: fc.constantFrom('NO_SHOW', 'COMPLETED', 'CANCELLED'),
  endsAfter: fc.integer({ min: -40, max: 100 }),
});

describe('whatever befalls a flight', () => {
  const { stack, aFlight, meeting } = useFlights();

  /** The flight as it really is, between its number's legs of the day before and the two days after. */
  async function realFlight() {
    const flight = await aFlight(DAY + 2 * HOUR);
    for (const days of [-1, 1, 2]) await aFlight((days + 1) * DAY + 2 * HOUR, { ident: flight.ident });
    const truth = { late: 0, cancelled: false, replacement: false, gateTimes: true };
    return { ...flight, truth, publish: (news) => flight.change(Object.assign(truth, news)) };
  }

  async function setOutage(isDown) {
    await stack.heal();
    if (isDown) await stack.fault({ service: 'aeroapi', mode: 'refuse', times: 1000 });
  }

  /** Gives what the ride cost beyond its fare, and the most minutes that the true landing lets be charged. */
  async function end(flight, { rider, ride, now }, { ending, endsAfter }) {
    await stack.drive(ride, 'ASSIGNED', 'ARRIVED');
    const endsAt = Math.max(Date.parse((await now()).pickupAt) + endsAfter * MINUTE, stack.now());
    while (stack.now() < endsAt - 1) await stack.travelTo(Math.min(endsAt, stack.now() + 12 * HOUR));
    const before = await now();
    if (ending === 'CANCELLED') await rider.cancel(ride, before.fare.baseFare);
    else if (ending === 'NO_SHOW') await stack.drive(ride, ending);
    else await stack.drive(ride, 'ON_BOARD', { status: ending, extras: [{ kind: 'WAITING', amount: 900 }] });
    const { cancelFee, charge } = await now();
    const sinceLanding = flight.truth.cancelled
      ? -Infinity
      : (stack.now() - flight.landing) / MINUTE - flight.truth.late;
    return { cancelFee, waited: charge.waitingMinutes ?? 0, sinceLanding };
  }

  test('its ride follows the chosen leg, and no fee arises that the true landing would not allow', async () => {
    const seen = { fees: 0, free: 0, edits: 0 };
    const property = fc.asyncProperty(story, async (told) => {
      await setOutage(false);
      const flight = await realFlight();
      const flightId = told.hasId ? (await flight.lookUp(await stack.signUp({ nonce: null }))).id : undefined;
      let [isDown, minutes] = [told.startsDown, 45];
      await setOutage(isDown);
      const booked = await meeting(flight, {
        minutes,
        minutesAfterLanding: minutes,
        flightId,
        events: ['CONFIRMED'],
      });
      const { now, edit, quoteId } = booked;

      const acts = {
        slip: ({ late, gateTimes }) => flight.publish({ late, gateTimes, cancelled: false }),
        glitch: () =>
          flight.change({
            ...flight.truth,
            fields: { estimated_in: '1970-01-01T00:00:00Z', estimated_on: null },
          }),
        cancel: () => flight.publish({ cancelled: true }),
        async replace() {
          if (!flight.truth.replacement) await flight.change({ cancelled: true });
          await flight.publish({ replacement: true, cancelled: false });
        },
        async outage() {
          await setOutage((isDown = !isDown));
          const retries = stack.db.selectFrom('flights').select('dueAt').where('number', '=', flight.ident);
          const retry = await retries
            .where(({ eb, or }) => or([eb('failures', '>', 0), eb('alertId', 'is', null)]))
            .where('dueAt', 'is not', null)
            .executeTakeFirst();
          if (retry && !isDown) await stack.travelTo(Math.max(stack.now(), Date.parse(retry.dueAt)));
        },
        wait: (wait) => stack.advance(wait.minutes * MINUTE),
        async editMinutes(wanted) {
          const pickupAt = new Date(
            Date.parse((await now()).pickupAt) + (wanted.minutes - minutes) * MINUTE,
          ).toISOString();
          const quote = wanted.withQuote && { quoteId: await quoteId({ pickupAt }) };
          const { status } = await edit({
            ...quote,
            flightNumber: flight.ident,
            minutesAfterLanding: wanted.minutes,
          });
          const hasLanding = (await now()).flight?.state === 'EXPECTED';
          assert.equal(status, quote || hasLanding || wanted.minutes === minutes ? 200 : 422);
          if (status === 200) minutes = wanted.minutes;
          seen.edits += 1;
        },
        async editClass() {
          const { status } = await edit({
            quoteId: await quoteId({ classCode: 'SUV', pickupAt: (await now()).pickupAt }),
          });
          assert.equal(status, 200);
        },
      };
      for (const each of told.steps) {
        await acts[each.kind](each);
        const { flight: followed, pickupAt, status } = await now();
        assert.ok(isBeforeBoarding(status));
        assert.ok(followed || told.startsDown);
        if (!followed) continue;
        assert.deepEqual([followed.scheduledAt, followed.minutesAfterLanding], [flight.at(0), minutes]);
        if (followed.state === 'EXPECTED')
          assert.equal(Date.parse(pickupAt) - Date.parse(followed.arrivalAt), minutes * MINUTE);
        if (!isDown && each.kind === 'slip') assert.equal(pickupAt, flight.at(each.late + minutes));
      }

      const { cancelFee, waited, sinceLanding } = await end(flight, booked, told);
      if (cancelFee > 0) assert.ok(sinceLanding >= (told.ending === 'NO_SHOW' ? FREE_WAITING : 0));
      assert.ok(waited <= Math.max(0, Math.ceil(sinceLanding - FREE_WAITING)));
      seen[cancelFee + waited > 0 ? 'fees' : 'free'] += 1;
    });
    await fc.assert(property, { seed: 20270105, numRuns: 26, endOnFailure: true });
    assert.ok(
      Object.values(seen).every((count) => count >= 3),
      JSON.stringify(seen),
    );
  });
});
