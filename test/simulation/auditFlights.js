import assert from 'node:assert/strict';
import { MINUTE } from '../../src/shared/rules/limits.js';
import { isOpen } from '../../src/shared/rules/status.js';
import { eventually, ok } from '../support/clients.js';
import { inParallel } from '../support/processes.js';
import { namesOf } from './faults.js';

const MOST_CALLS = 30;
const WORTH_TELLING = 10 * MINUTE;
const LAPSES = ['NO_CHAUFFEUR', 'NO_WORD'];

/** What holds at any time, however much of the flight the servers have heard. Its price is audited as any ride's is. */
export function flightFaults(story, ride, atDispatch) {
  if (!story.flight) return {};
  const told = atDispatch?.ride;
  const isAwaited = isOpen(ride.status) && Boolean(told);
  return {
    'flight made a ride lapse': LAPSES.includes(ride.cancelReason),
    'flight made a ride cost a fee':
      ride.cancelFee > 0 || ride.charge.lines.some(({ kind }) => kind === 'WAITING'),
    'cancelling was not free': story.wasAskedFee,
    'dispatch has another time':
      isAwaited && Math.abs(Date.parse(told.pickupAt) - Date.parse(ride.pickupAt)) >= WORTH_TELLING,
    'dispatch has old news of the flight':
      isAwaited &&
      (told.flight?.state !== ride.flight?.state || told.meeting?.terminal !== ride.meeting?.terminal),
  };
}

function stalenessOf({ flight, gaps }, ride, now) {
  const { truth } = flight;
  if (!isOpen(ride.status)) return {};
  if (!ride.flight) return { 'flight not followed': true };
  if (flight.isLost()) return { 'lost flight not heard of': !ride.flight.freeToCancel };
  const { minutesAfterLanding } = ride.flight;
  const [pickup, wanted] = [Date.parse(ride.pickupAt), flight.arrival() + minutesAfterLanding * MINUTE];
  return {
    // A pickup is never moved into the past.
    'pickup has not followed its flight': pickup < wanted || pickup > Math.max(wanted, now + MINUTE),
    'time after landing never chosen': !gaps.includes(minutesAfterLanding) && !gaps.includes(null),
    'terminal has not followed its flight': ride.meeting.terminal !== `Terminal ${truth.terminal}`,
  };
}

/** Compares rides with what their flights have really done. A killed server's turn at a flight takes a while to run out. */
export async function awaitNews(world, stories) {
  let stale = stories.map((story) => ({ story }));
  async function look() {
    const found = await inParallel(stale.length, 16, async (index) => {
      const { story } = stale[index];
      return { story, names: namesOf(stalenessOf(story, await story.read(), world.now())) };
    });
    stale = found.filter(({ names }) => names.length > 0);
    assert.equal(stale.length, 0);
  }
  await eventually(look).catch((error) => assert.ok(stale[0]?.names, error));
  return stale.flatMap(({ story, names }) =>
    names.map((name) => `${name}: ${story.id} ${story.flight.fate}`),
  );
}

export async function auditFlightCalls(world, flights) {
  const counts = await inParallel(flights.length, 8, async (index) => {
    const calls = await ok(world.sandbox('GET', `/flights/calls?ident=${flights[index].numbers[0]}`));
    return calls.length;
  });
  return {
    most: Math.max(0, ...counts),
    faults: flights
      .filter((_, index) => counts[index] > MOST_CALLS)
      .map(({ numbers }) => `too many calls for a flight: ${numbers[0]}`),
  };
}
